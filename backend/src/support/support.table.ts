import type { SupportMessage } from '@partner/domain/contract/support';
import { sql } from 'drizzle-orm';
import { index, integer, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { instant, primaryId } from '../database/columns.ts';
import { orders } from '../orders/orders.table.ts';
import { partners } from '../partners/partners.table.ts';

export const supportThreads = pgTable(
  'support_threads',
  {
    partnerId: uuid()
      .primaryKey()
      .references(() => partners.id),
    lastNumber: integer().notNull(),
    /** The newest message that the partner has seen. */
    readNumber: integer().notNull().default(0),
    lastMessageAt: instant().notNull(),
    waitingSince: instant(),
  },
  (table) => [
    index().on(table.lastMessageAt, table.partnerId),
    index('waiting_threads')
      .on(table.waitingSince, table.partnerId)
      .where(sql`waiting_since is not null`),
  ],
);

export const supportMessages = pgTable(
  'support_messages',
  {
    id: primaryId(),
    partnerId: uuid()
      .notNull()
      .references(() => partners.id),
    number: integer().notNull(),
    senderRole: text({ enum: ['partner', 'agent'] }).notNull(),
    author: text(),
    body: text().notNull(),
    imageId: uuid(),
    orderId: uuid().references(() => orders.id),
    issue: text().$type<SupportMessage['issue']>(),
    clientId: text(),
    sentAt: instant().notNull(),
  },
  (table) => [
    unique().on(table.partnerId, table.number),
    index().on(table.partnerId, table.sentAt, table.number),
  ],
);

export type MessageRow = typeof supportMessages.$inferSelect;
