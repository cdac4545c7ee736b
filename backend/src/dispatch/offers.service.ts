import { Injectable } from '@nestjs/common';
import type { Offer, OfferClosedReason } from '@partner/domain/contract/orders';
import type { RefusalCode } from '@partner/domain/refusals/catalog';
import { OFFER_LIFE_MS } from '@partner/domain/rules/dispatch';
import { and, eq, gt, isNull, sql } from 'drizzle-orm';
import { Clock } from '../common/clock.ts';
import { Idempotency, type Attempt } from '../common/idempotency.ts';
import { found, Refusal } from '../common/refusal.ts';
import { Database, only, type Db } from '../database/database.ts';
import { lockOrder } from '../orders/order-queries.ts';
import { OrderRecords } from '../orders/order-records.service.ts';
import { assignments, orders } from '../orders/orders.table.ts';
import { Partners } from '../partners/partners.service.ts';
import { recordContact } from '../trails/trails.ts';
import { Dispatcher } from './dispatcher.service.ts';
import { isPending, OfferRecords } from './offer-records.service.ts';
import { offers, type OfferRow } from './offers.table.ts';

const REFUSAL_AFTER: Partial<Record<OfferClosedReason, RefusalCode>> = {
  taken: 'order_taken',
  cancelled: 'order_cancelled',
};

const ownOffer = async (db: Db, partnerId: string, id: string): Promise<OfferRow> =>
  found(
    await db
      .select()
      .from(offers)
      .where(and(eq(offers.id, id), eq(offers.partnerId, partnerId))),
  );

/** The partner's side of an offer. */
@Injectable()
export class Offers {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly idempotency: Idempotency,
    private readonly partners: Partners,
    private readonly orders: OrderRecords,
    private readonly records: OfferRecords,
    private readonly dispatcher: Dispatcher,
  ) {}

  /** The pending offer for an HTTP answer. If the phone has not seen it yet, its 30 seconds start now. */
  async deliver(partnerId: string): Promise<Offer | null> {
    const { db } = this.database;
    const now = this.clock.now();
    const pending = and(eq(offers.partnerId, partnerId), isPending, gt(offers.expiresAt, now));
    const [row] = await db
      .select()
      .from(offers)
      .innerJoin(orders, eq(orders.id, offers.orderId))
      .where(pending);
    if (!row) return null;
    if (row.offers.seenAt) return this.records.view(row.offers, row.orders);
    await db
      .update(offers)
      .set({ seenAt: now, expiresAt: this.clock.after(OFFER_LIFE_MS) })
      .where(and(pending, isNull(offers.seenAt)));
    return this.deliver(partnerId);
  }

  /** Gives the order's id. */
  accept(attempt: Attempt, partnerId: string, offerId: string): Promise<string> {
    return this.idempotency.once(attempt, async (tx) => {
      const order = await lockOrder(tx, (await ownOffer(tx, partnerId, offerId)).orderId);
      const partner = await this.partners.lock(tx, partnerId);
      const now = this.clock.now();
      // Closing it is the claim: only one of accept, reject and expiry can take it out of pending.
      const live = sql`${eq(offers.id, offerId)} and ${gt(offers.expiresAt, now)}`;
      const mayWork = partner.status === 'approved' && partner.online;
      if (!mayWork || !(await this.records.close(tx, live, 'accepted'))) {
        const { closedReason } = await ownOffer(tx, partnerId, offerId);
        if (closedReason === 'accepted') return order.id;
        if (partner.status !== 'approved') throw new Refusal('not_approved');
        throw new Refusal(REFUSAL_AFTER[closedReason ?? 'expired'] ?? 'offer_expired');
      }
      await this.records.close(tx, eq(offers.orderId, order.id), 'taken');
      const assignment = only(
        await tx.insert(assignments).values({ orderId: order.id, partnerId, acceptedAt: now }).returning(),
      );
      await this.orders.saveRide(tx, { order, assignment }, { order: { status: 'accepted' } });
      await this.orders.log(tx, order.id, 'accepted', { partnerId });
      await recordContact(tx, partnerId, now);
      return order.id;
    });
  }

  /** Rejecting an offer that has already closed changes nothing. */
  async reject(partnerId: string, offerId: string): Promise<void> {
    await this.database.transaction(async (tx) => {
      const offer = await ownOffer(tx, partnerId, offerId);
      if (await this.records.close(tx, eq(offers.id, offer.id), 'rejected'))
        await this.dispatcher.makeRounds(tx);
    });
  }
}
