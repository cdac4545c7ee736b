import { Body, Controller, Delete, Get, Post, Put, Query } from '@nestjs/common';
import { pageQuery, type Page, type PageQuery } from '@partner/domain/contract/fields';
import {
  methodBody,
  methodChanges,
  withdrawalBody,
  type MethodBody,
  type Payout,
  type PayoutMethod,
  type WithdrawalBody,
} from '@partner/domain/contract/payouts';
import { Caller, ForPartner, type PartnerCaller } from '../common/access.ts';
import { Idempotent, type Attempt } from '../common/idempotency.ts';
import { wholeList } from '../common/paging.ts';
import { IdParam } from '../common/validation.ts';
import { PayoutMethods } from './methods.service.ts';
import { Withdrawals } from './withdrawals.service.ts';

@Controller()
@ForPartner()
export class PayoutsController {
  constructor(
    private readonly methods: PayoutMethods,
    private readonly withdrawals: Withdrawals,
  ) {}

  @Get('payout-methods')
  async listMethods(@Caller() partner: PartnerCaller): Promise<Page<PayoutMethod>> {
    return wholeList(await this.methods.list(partner.id));
  }

  @Post('payout-methods')
  addMethod(
    @Idempotent() attempt: Attempt,
    @Caller() partner: PartnerCaller,
    @Body({ schema: methodBody }) body: MethodBody,
  ): Promise<PayoutMethod> {
    return this.methods.add(attempt, partner.id, body);
  }

  @Put('payout-methods/:id')
  changeMethod(
    @Caller() partner: PartnerCaller,
    @IdParam() id: string,
    @Body({ schema: methodChanges }) changes: Partial<MethodBody>,
  ): Promise<PayoutMethod> {
    return this.methods.change(partner.id, id, changes);
  }

  @Delete('payout-methods/:id')
  removeMethod(@Caller() partner: PartnerCaller, @IdParam() id: string): Promise<PayoutMethod> {
    return this.methods.remove(partner.id, id);
  }

  @Post('payouts')
  withdraw(
    @Idempotent() attempt: Attempt,
    @Caller() partner: PartnerCaller,
    @Body({ schema: withdrawalBody }) body: WithdrawalBody,
  ): Promise<Payout> {
    return this.withdrawals.request(attempt, partner.id, body);
  }

  @Get('payouts')
  list(
    @Caller() partner: PartnerCaller,
    @Query({ schema: pageQuery }) query: PageQuery,
  ): Promise<Page<Payout>> {
    return this.withdrawals.list(partner.id, query);
  }

  @Get('payouts/:id')
  get(@Caller() partner: PartnerCaller, @IdParam() id: string): Promise<Payout> {
    return this.withdrawals.get(partner.id, id);
  }
}
