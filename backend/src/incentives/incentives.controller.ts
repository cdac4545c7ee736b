import { Body, Controller, Get, HttpCode, HttpStatus, Post, Query } from '@nestjs/common';
import { pageQuery, type Page, type PageQuery } from '@partner/domain/contract/fields';
import {
  incentiveBody,
  incentivesQuery,
  type IncentivesQuery,
  type Incentive,
  type IncentiveScheme,
  type NewIncentive,
} from '@partner/domain/contract/incentives';
import { Caller, ForPartner, ForStaff, type PartnerCaller, type StaffCaller } from '../common/access.ts';
import { Idempotent, type Attempt } from '../common/idempotency.ts';
import { IdParam } from '../common/validation.ts';
import { Incentives } from './incentives.service.ts';

@Controller()
export class IncentivesController {
  constructor(private readonly incentives: Incentives) {}

  @Get('incentives')
  @ForPartner()
  mine(
    @Caller() partner: PartnerCaller,
    @Query({ schema: incentivesQuery }) query: IncentivesQuery,
  ): Promise<Page<Incentive>> {
    return this.incentives.forPartner(partner.id, query);
  }

  @Get('ops/incentives')
  @ForStaff('operations')
  list(@Query({ schema: pageQuery }) query: PageQuery): Promise<Page<IncentiveScheme>> {
    return this.incentives.forStaff(query);
  }

  @Post('ops/incentives')
  @ForStaff('operations')
  create(
    @Idempotent() attempt: Attempt,
    @Caller() staff: StaffCaller,
    @Body({ schema: incentiveBody }) body: NewIncentive,
  ): Promise<IncentiveScheme> {
    return this.incentives.create(attempt, staff, body);
  }

  @Post('ops/incentives/:id/end')
  @ForStaff('operations')
  @HttpCode(HttpStatus.NO_CONTENT)
  end(@Idempotent() attempt: Attempt, @Caller() staff: StaffCaller, @IdParam() id: string): Promise<void> {
    return this.incentives.end(attempt, staff, id);
  }
}
