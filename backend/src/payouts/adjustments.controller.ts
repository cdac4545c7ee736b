import { Body, Controller, Post } from '@nestjs/common';
import { adjustmentBody, type AdjustmentBody, type EarningEntry } from '@partner/domain/contract/earnings';
import { Caller, ForStaff, type StaffCaller } from '../common/access.ts';
import { Idempotent, type Attempt } from '../common/idempotency.ts';
import { IdParam } from '../common/validation.ts';
import { Database } from '../database/database.ts';
import { Adjustments } from '../earnings/adjustments.service.ts';
import { rideOf } from '../orders/order-queries.ts';
import { orderCode } from '../orders/order-views.ts';

/** Not in earnings, because it reads orders and orders depend on earnings. */
@Controller('ops/partners/:id/adjustments')
@ForStaff('operations')
export class AdjustmentsController {
  constructor(
    private readonly adjustments: Adjustments,
    private readonly database: Database,
  ) {}

  @Post()
  async adjust(
    @Idempotent() attempt: Attempt,
    @Caller() staff: StaffCaller,
    @IdParam() partnerId: string,
    @Body({ schema: adjustmentBody }) { orderId, ...change }: AdjustmentBody,
  ): Promise<EarningEntry> {
    const ride = orderId ? await rideOf(this.database.db, partnerId, orderId) : undefined;
    const order = ride && { id: ride.order.id, code: orderCode(ride.order) };
    return this.adjustments.payOnce(attempt, staff, { partnerId, order, ...change });
  }
}
