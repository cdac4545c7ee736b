import { Body, Controller, Get, HttpCode, Patch, Post, Query } from '@nestjs/common';
import {
  correctionBody,
  deskOrdersQuery,
  newOrderBody,
  quoteBody,
  resolveBody,
  sellersQuery,
  type NewOrder,
  type TripInput,
} from '@partner/domain/contract/desk';
import { pageQuery, type PageQuery } from '@partner/domain/contract/fields';
import type { z } from 'zod';
import { Caller, ForStaff, type StaffCaller } from '../common/access.ts';
import { Idempotent, type Attempt } from '../common/idempotency.ts';
import { wholeList } from '../common/paging.ts';
import { IdParam } from '../common/validation.ts';
import { Attention } from './attention.service.ts';
import { Board } from './board.service.ts';
import { LinkOrigin } from './link-origin.ts';
import { OrderEntry } from './order-entry.service.ts';

@Controller('ops')
@ForStaff('operations', 'support')
export class DeskController {
  constructor(
    private readonly board: Board,
    private readonly entry: OrderEntry,
    private readonly attention: Attention,
  ) {}

  @Get('orders')
  orders(@Query({ schema: deskOrdersQuery }) query: z.output<typeof deskOrdersQuery>) {
    return this.board.orders(query);
  }

  @Post('orders')
  @ForStaff('operations')
  async create(
    @Idempotent() attempt: Attempt,
    @Caller() staff: StaffCaller,
    @Body({ schema: newOrderBody }) order: NewOrder,
    @LinkOrigin() origin: string,
  ) {
    return this.board.order(await this.entry.create(attempt, staff, order, origin), origin);
  }

  @Post('orders/quote')
  @HttpCode(200)
  @ForStaff('operations')
  quote(@Body({ schema: quoteBody }) trip: TripInput) {
    return this.entry.quote(trip);
  }

  @Get('orders/:id')
  order(@IdParam() id: string, @LinkOrigin() origin: string) {
    return this.board.order(id, origin);
  }

  @Patch('orders/:id')
  @ForStaff('operations')
  async correct(
    @Caller() staff: StaffCaller,
    @IdParam() id: string,
    @Body({ schema: correctionBody }) correction: z.output<typeof correctionBody>,
    @LinkOrigin() origin: string,
  ) {
    await this.entry.correct(staff, id, correction, origin);
    return this.board.order(id, origin);
  }

  @Get('orders/:id/pings')
  trail(@IdParam() id: string, @Query({ schema: pageQuery }) query: PageQuery) {
    return this.board.trail(id, query);
  }

  @Get('live')
  async live() {
    return wholeList(await this.board.livePartners());
  }

  @Get('sellers')
  @ForStaff('operations')
  async sellers(@Query({ schema: sellersQuery }) query: z.output<typeof sellersQuery>) {
    return wholeList(await this.board.sellers(query.search));
  }

  @Get('attention')
  async needsAttention() {
    return wholeList(await this.attention.list());
  }

  @Post('attention/:id/resolve')
  @HttpCode(200)
  async resolve(
    @Idempotent() attempt: Attempt,
    @Caller() staff: StaffCaller,
    @IdParam() id: string,
    @Body({ schema: resolveBody }) body: z.output<typeof resolveBody>,
  ) {
    await this.attention.resolve(attempt, staff, id, body);
    return {};
  }
}
