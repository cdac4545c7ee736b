import { Body, Controller, createParamDecorator, HttpCode, Post } from '@nestjs/common';
import { confirmBody, releaseBody } from '@partner/domain/contract/desk';
import { reasonBody } from '@partner/domain/contract/fields';
import type { z } from 'zod';
import { Caller, ForStaff, requestOf, type StaffCaller } from '../common/access.ts';
import { attemptOf } from '../common/idempotency.ts';
import { IdParam, recordId } from '../common/validation.ts';
import { Board } from './board.service.ts';
import { CustomerCodes } from './customer-codes.service.ts';
import { Interventions, type Intervention } from './interventions.service.ts';
import { LinkOrigin } from './link-origin.ts';

type Call = Omit<Intervention, 'reason'>;
type Reason = z.output<typeof reasonBody>;

const OnOrder = createParamDecorator((_: unknown, context): Call => {
  const request = requestOf(context);
  return {
    attempt: attemptOf(request),
    staff: request.caller as StaffCaller,
    orderId: recordId(request.params.id),
  };
});

/** Each action answers with the order as it then stands. */
@Controller('ops/orders/:id')
@ForStaff('operations')
export class InterventionsController {
  constructor(
    private readonly board: Board,
    private readonly act: Interventions,
    private readonly customerCodes: CustomerCodes,
  ) {}

  @Post('cancel')
  @HttpCode(200)
  async cancel(
    @OnOrder() call: Call,
    @Body({ schema: reasonBody }) body: Reason,
    @LinkOrigin() origin: string,
  ) {
    return this.board.order(await this.act.cancel({ ...call, ...body }), origin);
  }

  @Post('fail')
  @HttpCode(200)
  async fail(
    @OnOrder() call: Call,
    @Body({ schema: reasonBody }) body: Reason,
    @LinkOrigin() origin: string,
  ) {
    return this.board.order(await this.act.fail({ ...call, ...body }), origin);
  }

  @Post('reoffer')
  @HttpCode(200)
  async reoffer(
    @OnOrder() call: Call,
    @Body({ schema: reasonBody }) body: Reason,
    @LinkOrigin() origin: string,
  ) {
    return this.board.order(await this.act.reoffer({ ...call, ...body }), origin);
  }

  @Post('release')
  @HttpCode(200)
  async release(
    @OnOrder() call: Call,
    @Body({ schema: releaseBody }) body: z.output<typeof releaseBody>,
    @LinkOrigin() origin: string,
  ) {
    return this.board.order(await this.act.release({ ...call, ...body }, body.force ?? false), origin);
  }

  @Post('unlock')
  @HttpCode(200)
  @ForStaff('operations', 'support')
  async unlock(
    @OnOrder() call: Call,
    @Body({ schema: reasonBody }) body: Reason,
    @LinkOrigin() origin: string,
  ) {
    return this.board.order(await this.act.unlock({ ...call, ...body }, origin), origin);
  }

  @Post('confirm')
  @HttpCode(200)
  @ForStaff('operations', 'support')
  async confirm(
    @OnOrder() call: Call,
    @Body({ schema: confirmBody }) body: z.output<typeof confirmBody>,
    @LinkOrigin() origin: string,
  ) {
    return this.board.order(await this.act.confirm({ ...call, ...body }, body.stage), origin);
  }

  @Post('show-code')
  @HttpCode(200)
  @ForStaff('operations', 'support')
  showCode(@Caller() staff: StaffCaller, @IdParam() id: string, @LinkOrigin() origin: string) {
    return this.customerCodes.show(staff, id, origin);
  }
}
