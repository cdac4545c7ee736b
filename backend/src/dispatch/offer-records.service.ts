import { Injectable, Logger } from '@nestjs/common';
import type { Offer, OfferClosedReason } from '@partner/domain/contract/orders';
import { OFFER_LIFE_MS } from '@partner/domain/rules/dispatch';
import { and, eq, isNull, sql, type SQL } from 'drizzle-orm';
import { Clock } from '../common/clock.ts';
import { Database, type Tx } from '../database/database.ts';
import { paySum } from '../orders/order-views.ts';
import type { OrderRow } from '../orders/orders.table.ts';
import { Realtime } from '../realtime/realtime.gateway.ts';
import { offers, type OfferRow } from './offers.table.ts';

/** A literal, not a parameter, so that the planner can use the partial index. */
export const isPending = sql`${offers.state} = 'pending'`;

/** Opens and closes offers, and tells the phones. */
@Injectable()
export class OfferRecords {
  private readonly logger = new Logger(OfferRecords.name);

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly realtime: Realtime,
  ) {}

  /** Areas only: names, addresses and numbers come after accepting. */
  view(offer: OfferRow, order: OrderRow): Offer {
    return {
      ...paySum(order),
      id: offer.id,
      orderId: order.id,
      category: order.category,
      itemsCount: order.itemsCount,
      pickupArea: order.pickupArea,
      dropArea: order.dropArea,
      pickupDistanceM: offer.pickupDistanceM,
      expiresAt: offer.expiresAt.toISOString(),
      expiresInMs: Math.max(offer.expiresAt.getTime() - this.clock.now().getTime(), 0),
    };
  }

  async open(tx: Tx, order: OrderRow, to: Pick<OfferRow, 'partnerId' | 'pickupDistanceM'>[]): Promise<void> {
    const times = { sentAt: this.clock.now(), expiresAt: this.clock.after(OFFER_LIFE_MS) };
    const opened = await tx
      .insert(offers)
      .values(to.map((partner) => ({ ...partner, ...times, orderId: order.id })))
      .returning();
    this.realtime.toStaff(tx, 'orders');
    tx.afterCommit(() => {
      for (const offer of opened) this.ring(offer, order).catch((error: unknown) => this.logger.error(error));
    });
  }

  /** Closes the pending offers that match, and gives how many there were. */
  async close(tx: Tx, which: SQL, reason: OfferClosedReason): Promise<number> {
    const closed = await tx
      .update(offers)
      .set({
        state: reason === 'accepted' || reason === 'rejected' ? reason : 'expired',
        closedReason: reason,
        closedAt: this.clock.now(),
        missed: reason === 'expired' && isNull(offers.seenAt),
      })
      .where(and(isPending, which))
      .returning({ id: offers.id, partnerId: offers.partnerId });
    for (const { id, partnerId } of closed)
      this.realtime.toPartner(tx, partnerId, 'offer:closed', { id, reason });
    if (closed.length > 0) this.realtime.toStaff(tx, 'orders');
    return closed.length;
  }

  private async ring(offer: OfferRow, order: OrderRow): Promise<void> {
    if (!(await this.realtime.reach(offer.partnerId, 'offer:new', this.view(offer, order)))) return;
    await this.database.db
      .update(offers)
      .set({ seenAt: this.clock.now(), missed: false })
      .where(and(eq(offers.id, offer.id), isNull(offers.seenAt)));
  }
}
