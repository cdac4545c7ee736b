import type { OfferClosedReason } from '@partner/domain/contract/orders';
import { sql } from 'drizzle-orm';
import { boolean, index, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { instant, primaryId } from '../database/columns.ts';
import { orders } from '../orders/orders.table.ts';
import { partners } from '../partners/partners.table.ts';

export const offers = pgTable(
  'offers',
  {
    id: primaryId(),
    orderId: uuid()
      .notNull()
      .references(() => orders.id),
    partnerId: uuid()
      .notNull()
      .references(() => partners.id),
    state: text({ enum: ['pending', 'accepted', 'rejected', 'expired'] })
      .notNull()
      .default('pending'),
    closedReason: text().$type<OfferClosedReason>(),
    pickupDistanceM: integer().notNull(),
    sentAt: instant().notNull(),
    /** When the phone acknowledged it, or an HTTP answer first carried it. */
    seenAt: instant(),
    /** It ran out unseen, and is owed afresh at the partner's next heartbeat. */
    missed: boolean().notNull().default(false),
    expiresAt: instant().notNull(),
    closedAt: instant(),
  },
  (table) => [
    uniqueIndex('one_pending_offer_a_partner')
      .on(table.partnerId)
      .where(sql`state = 'pending'`),
    index('missed_offers')
      .on(table.partnerId)
      .where(sql`missed`),
    index().on(table.orderId),
  ],
);

export type OfferRow = typeof offers.$inferSelect;
