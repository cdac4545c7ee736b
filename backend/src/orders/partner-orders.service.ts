import { Injectable } from '@nestjs/common';
import type { PartnerState } from '@partner/domain/contract/duty';
import type { Page } from '@partner/domain/contract/fields';
import type { issueBody, Order, ordersQuery } from '@partner/domain/contract/orders';
import { HOUR, shiftDay, startOfIndiaDay } from '@partner/domain/rules/time';
import { and, eq, gte, lt, sql, type SQL } from 'drizzle-orm';
import type { z } from 'zod';
import { DomainEvents } from '../common/domain-events.ts';
import { Idempotency, type Attempt } from '../common/idempotency.ts';
import { Limits } from '../common/limits.ts';
import { Pager } from '../common/paging.ts';
import { Database } from '../database/database.ts';
import { Endings } from './endings.service.ts';
import { lockRide, rideOf, selectRides } from './order-queries.ts';
import { OrderRecords } from './order-records.service.ts';
import { partnerOrder } from './order-views.ts';
import { assignments } from './orders.table.ts';

const ISSUE_REPORTS = { name: 'issue-reports', max: 60, windowMs: HOUR };

@Injectable()
export class PartnerOrders {
  constructor(
    private readonly database: Database,
    private readonly idempotency: Idempotency,
    private readonly limits: Limits,
    private readonly events: DomainEvents,
    private readonly records: OrderRecords,
    private readonly endings: Endings,
  ) {}

  async get(partnerId: string, orderId: string): Promise<Order> {
    return partnerOrder(await rideOf(this.database.db, partnerId, orderId));
  }

  /** An order belongs to the day on which it was accepted. */
  async history(partnerId: string, { day, ...query }: z.output<typeof ordersQuery>): Promise<Page<Order>> {
    const { acceptedAt, id } = assignments;
    const pager = new Pager(query, acceptedAt, id, { size: 30 });
    const onDay = day
      ? and(gte(acceptedAt, startOfIndiaDay(day)), lt(acceptedAt, startOfIndiaDay(shiftDay(day, 1))))
      : undefined;
    const rides = await selectRides(
      this.database.db,
      and(eq(assignments.partnerId, partnerId), onDay, pager.where),
    )
      .orderBy(...pager.orderBy)
      .limit(pager.limit);
    return pager.page(rides, ({ assignment }) => [assignment.acceptedAt, assignment.id], partnerOrder);
  }

  /** One statement, so that an order which ends meanwhile is either active or last, never both or neither. */
  async current(partnerId: string): Promise<Pick<PartnerState, 'activeOrder' | 'lastOrder' | 'returnOrder'>> {
    const newest = (condition: SQL) =>
      sql`(select id from assignments where partner_id = ${partnerId} and ${condition} order by accepted_at desc limit 1)`;
    const wanted = [sql`ended_at is null`, sql`ended_at is not null`, sql`return_state = 'due'`].map(newest);
    const rides = await selectRides(this.database.db, sql`${assignments.id} in ${wanted}`);
    const views = rides
      .sort((a, b) => +b.assignment.acceptedAt - +a.assignment.acceptedAt)
      .map((ride) => ({ ...ride.assignment, view: partnerOrder(ride) }));
    return {
      activeOrder: views.find(({ endedAt }) => !endedAt)?.view ?? null,
      lastOrder: views.find(({ endedAt }) => endedAt)?.view ?? null,
      returnOrder: views.find(({ returnState }) => returnState === 'due')?.view ?? null,
    };
  }

  /** Taken for an ended order too, since a report may have waited in the phone's queue. */
  async reportIssue(
    attempt: Attempt,
    partnerId: string,
    orderId: string,
    { reason, note = null }: z.output<typeof issueBody>,
  ): Promise<Order> {
    await this.idempotency.once(attempt, async (tx) => {
      const { assignment } = await lockRide(tx, partnerId, orderId);
      await this.limits.spend(tx, ISSUE_REPORTS, partnerId);
      await this.records.flag(tx, assignment, { kind: 'issue', issue: reason, note });
      await this.events.emitSerial('issueReported', { tx, partnerId, orderId, reason, note });
      return this.records.log(tx, orderId, 'issue', { partnerId }, { issue: reason, reason: note });
    });
    return this.get(partnerId, orderId);
  }

  async handBack(
    attempt: Attempt,
    partnerId: string,
    orderId: string,
    reason: string | null,
  ): Promise<Order> {
    await this.idempotency.once(attempt, async (tx) => {
      await this.endings.release(tx, await lockRide(tx, partnerId, orderId), { partnerId }, reason);
      return orderId;
    });
    return this.get(partnerId, orderId);
  }
}
