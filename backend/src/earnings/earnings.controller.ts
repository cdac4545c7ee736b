import { Body, Controller, Get, Post, Query } from '@nestjs/common';
import {
  adjustmentBody,
  weekQuery,
  type AdjustmentBody,
  type EarningEntry,
  type Earnings,
  type EarningsSummary,
  type LedgerLine,
  type WeekQuery,
} from '@partner/domain/contract/earnings';
import { pageQuery, type Page, type PageQuery } from '@partner/domain/contract/fields';
import { Caller, ForPartner, ForStaff, type PartnerCaller, type StaffCaller } from '../common/access.ts';
import { Idempotent, type Attempt } from '../common/idempotency.ts';
import { IdParam } from '../common/validation.ts';
import { Database } from '../database/database.ts';
import { Adjustments } from './adjustments.service.ts';
import { EarningsReader } from './earnings.service.ts';

@Controller()
export class EarningsController {
  constructor(
    private readonly adjustments: Adjustments,
    private readonly database: Database,
    private readonly earnings: EarningsReader,
  ) {}

  @Get('earnings')
  @ForPartner()
  week(@Caller() partner: PartnerCaller, @Query({ schema: weekQuery }) query: WeekQuery): Promise<Earnings> {
    return this.earnings.week(partner.id, query);
  }

  @Get('earnings/summary')
  @ForPartner()
  summary(@Caller() partner: PartnerCaller): Promise<EarningsSummary> {
    return this.earnings.summary(this.database.db, partner.id);
  }

  @Get('ops/partners/:id/ledger')
  @ForStaff('operations')
  ledger(@IdParam() id: string, @Query({ schema: pageQuery }) query: PageQuery): Promise<Page<LedgerLine>> {
    return this.earnings.forStaff(id, query);
  }

  @Post('ops/partners/:id/adjustments')
  @ForStaff('operations')
  adjust(
    @Idempotent() attempt: Attempt,
    @Caller() staff: StaffCaller,
    @IdParam() id: string,
    @Body({ schema: adjustmentBody }) body: AdjustmentBody,
  ): Promise<EarningEntry> {
    return this.adjustments.request(attempt, staff, id, body);
  }
}
