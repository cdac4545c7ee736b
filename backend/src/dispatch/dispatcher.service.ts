import { Injectable } from '@nestjs/common';
import { EXPIRED_REST_MS, planRounds } from '@partner/domain/rules/dispatch';
import { pickupOf } from '@partner/domain/rules/geo';
import { and, eq, inArray, lte, sql } from 'drizzle-orm';
import { Clock } from '../common/clock.ts';
import { DomainEvents } from '../common/domain-events.ts';
import { Scheduler } from '../common/scheduler.ts';
import { Database, rowsOf, type Tx } from '../database/database.ts';
import { orders, type OrderRow } from '../orders/orders.table.ts';
import { readSettings } from '../settings/settings.service.ts';
import { freePartners } from './free-partners.ts';
import { isPending, OfferRecords } from './offer-records.service.ts';
import { offers } from './offers.table.ts';

const SWEEP_MS = 400;

const isWaiting = sql`${orders.status} = 'offered'`;

/** Decides who hears of which order, and when. The rows are the jobs, so a restart loses no round. */
@Injectable()
export class Dispatcher {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly records: OfferRecords,
    events: DomainEvents,
    scheduler: Scheduler,
  ) {
    scheduler.every('dispatch', SWEEP_MS, () => this.sweep());
    events.on('orderQueued', async ({ tx, orderId, hadOffers }) => {
      if (hadOffers) await records.close(tx, eq(offers.orderId, orderId), 'withdrawn');
      await this.makeRounds(tx);
    });
    events.on('orderCancelled', async ({ tx, orderId }) => {
      await records.close(tx, eq(offers.orderId, orderId), 'cancelled');
    });
    events.on('partnerLeftDuty', async ({ tx, partnerId }) => {
      await records.close(tx, eq(offers.partnerId, partnerId), 'withdrawn');
    });
  }

  /** Makes every round that is due, oldest order first. */
  async makeRounds(tx: Tx): Promise<void> {
    await this.takeTurn(tx);
    const due = await tx
      .select()
      .from(orders)
      .where(this.isDue())
      .orderBy(orders.createdAt, orders.number)
      .for('no key update', { skipLocked: true });
    if (due.length === 0) return;
    const free = await freePartners(tx, due.map(pickupOf), this.clock.now());
    if (free.length === 0) return;
    const barred = await this.barredPartners(tx, due);
    const candidates = due.map((order) => ({
      id: order.id,
      pickup: pickupOf(order),
      round: order.offerRound,
      barred: new Set(barred.get(order.id)),
    }));
    const rounds = new Map(
      planRounds(candidates, free, await readSettings(tx)).map((round) => [round.orderId, round]),
    );
    for (const order of due) {
      const round = rounds.get(order.id);
      if (!round) continue;
      await this.records.open(tx, order, round.offers);
      await tx
        .update(orders)
        .set({ offerRound: order.offerRound + 1, nextRoundAt: this.clock.after(round.nextRoundInMs) })
        .where(eq(orders.id, order.id));
    }
  }

  /** At a heartbeat: an offer that ran out without reaching the phone is made afresh, outside the rounds. */
  async makeGoodMissed(tx: Tx, partnerId: string): Promise<void> {
    await this.takeTurn(tx);
    const missed = and(eq(offers.partnerId, partnerId), sql`${offers.missed}`);
    const offeredAgain = sql`exists (select from offers later where later.order_id = offers.order_id
      and later.partner_id = offers.partner_id and later.sent_at > offers.sent_at)`;
    const owed = tx
      .select({ id: offers.orderId })
      .from(offers)
      .where(and(missed, sql`not ${offeredAgain}`));
    const waiting = await tx
      .select()
      .from(orders)
      .where(and(isWaiting, inArray(orders.id, owed)))
      .orderBy(orders.createdAt)
      .for('no key update', { skipLocked: true });
    await tx.update(offers).set({ missed: false }).where(missed);
    if (waiting.length === 0) return;
    const free = await freePartners(tx, waiting.map(pickupOf), this.clock.now(), partnerId);
    const candidates = waiting.map((order) => ({
      id: order.id,
      pickup: pickupOf(order),
      round: 0,
      barred: new Set<string>(),
    }));
    const [round] = planRounds(candidates, free, await readSettings(tx));
    const order = waiting.find(({ id }) => id === round?.orderId);
    if (order && round) await this.records.open(tx, order, round.offers);
  }

  private async sweep(): Promise<void> {
    const { db } = this.database;
    const overdue = db
      .select({ id: offers.id })
      .from(offers)
      .where(and(isPending, lte(offers.expiresAt, this.clock.now())));
    const work = await rowsOf(
      db,
      sql`select 1 where exists ${overdue} or exists (select from ${orders} where ${this.isDue()})`,
    );
    if (work.length === 0) return;
    await this.database.transaction(async (tx) => {
      await this.takeTurn(tx);
      await this.records.close(
        tx,
        inArray(offers.id, overdue.for('update', { skipLocked: true })),
        'expired',
      );
      await this.makeRounds(tx);
    });
  }

  /** One dispatcher at a time across all processes, so that two orders never choose the same partner. */
  private async takeTurn(tx: Tx): Promise<void> {
    await tx.execute(sql`select pg_advisory_xact_lock(hashtext('dispatch'))`);
  }

  private isDue() {
    const ringing = sql`exists (select from offers o where o.order_id = orders.id and o.state = 'pending')`;
    return sql`${isWaiting} and (${lte(orders.nextRoundAt, this.clock.now())} or not ${ringing})`;
  }

  /** Who turned each order down, gave it back, or has only just let it run out. */
  private async barredPartners(tx: Tx, due: OrderRow[]): Promise<Map<string, string[]>> {
    const rows = await tx
      .select({ orderId: offers.orderId, partnerIds: sql<string[]>`json_agg(${offers.partnerId})` })
      .from(offers)
      .innerJoin(orders, eq(orders.id, offers.orderId))
      .where(
        and(
          inArray(
            offers.orderId,
            due.map(({ id }) => id),
          ),
          sql`(${orders.reofferedAt} is null or ${offers.closedAt} > ${orders.reofferedAt})`,
          sql`(${offers.closedReason} in ('rejected', 'accepted')
            or ${offers.closedReason} = 'expired' and ${offers.expiresAt} > ${this.clock.after(-EXPIRED_REST_MS).toISOString()})`,
        ),
      )
      .groupBy(offers.orderId);
    return new Map(rows.map(({ orderId, partnerIds }) => [orderId, partnerIds]));
  }
}
