import { Body, Controller, Get, HttpCode, Post, Query } from '@nestjs/common';
import { handBackBody, issueBody, ordersQuery, stageBody, type Step } from '@partner/domain/contract/orders';
import type { z } from 'zod';
import { Caller, ForPartner, type PartnerCaller } from '../common/access.ts';
import { Idempotent, type Attempt } from '../common/idempotency.ts';
import { IdParam } from '../common/validation.ts';
import { PartnerOrders } from './partner-orders.service.ts';
import { Stages } from './stages.service.ts';

@Controller('orders')
@ForPartner()
export class OrdersController {
  constructor(
    private readonly orders: PartnerOrders,
    private readonly stages: Stages,
  ) {}

  @Get()
  history(
    @Caller() partner: PartnerCaller,
    @Query({ schema: ordersQuery }) query: z.output<typeof ordersQuery>,
  ) {
    return this.orders.history(partner.id, query);
  }

  @Get(':id')
  get(@Caller() partner: PartnerCaller, @IdParam() id: string) {
    return this.orders.get(partner.id, id);
  }

  @Post(':id/stage')
  @HttpCode(200)
  @ForPartner('queued')
  stage(
    @Idempotent() attempt: Attempt,
    @Caller() partner: PartnerCaller,
    @IdParam() id: string,
    @Body({ schema: stageBody }) step: Step,
  ) {
    return this.stages.take(attempt, partner.id, id, step);
  }

  @Post(':id/issues')
  @ForPartner('queued')
  reportIssue(
    @Idempotent() attempt: Attempt,
    @Caller() partner: PartnerCaller,
    @IdParam() id: string,
    @Body({ schema: issueBody }) issue: z.output<typeof issueBody>,
  ) {
    return this.orders.reportIssue(attempt, partner.id, id, issue);
  }

  @Post(':id/hand-back')
  @HttpCode(200)
  handBack(
    @Idempotent() attempt: Attempt,
    @Caller() partner: PartnerCaller,
    @IdParam() id: string,
    @Body({ schema: handBackBody }) body: z.output<typeof handBackBody>,
  ) {
    return this.orders.handBack(attempt, partner.id, id, body.reason ?? null);
  }
}
