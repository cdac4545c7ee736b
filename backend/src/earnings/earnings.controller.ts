import { Controller, Get, Query } from '@nestjs/common';
import {
  weekQuery,
  type Earnings,
  type EarningsSummary,
  type LedgerLine,
  type WeekQuery,
} from '@partner/domain/contract/earnings';
import { pageQuery, type Page, type PageQuery } from '@partner/domain/contract/fields';
import { Caller, ForPartner, ForStaff, type PartnerCaller } from '../common/access.ts';
import { IdParam } from '../common/validation.ts';
import { Database } from '../database/database.ts';
import { EarningsReader } from './earnings.service.ts';

@Controller()
export class EarningsController {
  constructor(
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
}
