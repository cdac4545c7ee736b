import { Body, Controller, Get, HttpCode, HttpStatus, Post, Query } from '@nestjs/common';
import type { Page } from '@partner/domain/contract/fields';
import {
  deskPayoutsQuery,
  payoutStatusBody,
  type DeskPayout,
  type DeskPayoutsQuery,
  type PayoutsOverview,
  type StatusChange,
} from '@partner/domain/contract/payouts';
import { Caller, ForStaff, type StaffCaller } from '../common/access.ts';
import { Idempotent, type Attempt } from '../common/idempotency.ts';
import { IdParam } from '../common/validation.ts';
import { PayoutDesk } from './payout-desk.service.ts';

@Controller('ops/payouts')
@ForStaff('operations')
export class PayoutDeskController {
  constructor(private readonly desk: PayoutDesk) {}

  @Get()
  list(@Query({ schema: deskPayoutsQuery }) query: DeskPayoutsQuery): Promise<Page<DeskPayout>> {
    return this.desk.list(query);
  }

  @Get('overview')
  overview(): Promise<PayoutsOverview> {
    return this.desk.overview();
  }

  @Post('release-restored')
  @HttpCode(HttpStatus.OK)
  releaseRestored(@Caller() staff: StaffCaller): Promise<PayoutsOverview> {
    return this.desk.releaseRestored(staff);
  }

  @Post(':id/status')
  @HttpCode(HttpStatus.OK)
  setStatus(
    @Idempotent() attempt: Attempt,
    @Caller() staff: StaffCaller,
    @IdParam() id: string,
    @Body({ schema: payoutStatusBody }) change: StatusChange,
  ): Promise<DeskPayout> {
    return this.desk.setStatus(attempt, staff, id, change);
  }

  @Post(':id/release')
  @HttpCode(HttpStatus.OK)
  release(@Caller() staff: StaffCaller, @IdParam() id: string): Promise<DeskPayout> {
    return this.desk.release(staff, id);
  }

  @Post(':id/show-account')
  @HttpCode(HttpStatus.OK)
  showAccount(
    @Caller() staff: StaffCaller,
    @IdParam() id: string,
  ): Promise<{ accountNumber: string | null }> {
    return this.desk.showAccount(staff, id);
  }
}
