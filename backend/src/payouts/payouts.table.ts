import type { Destination } from '@partner/domain/contract/payouts';
import { METHOD_KINDS } from '@partner/domain/rules/payout-methods';
import { PAYOUT_STATUSES } from '@partner/domain/rules/payouts';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant, primaryId } from '../database/columns.ts';
import { partners } from '../partners/partners.table.ts';

const destinationColumns = () => ({
  partnerId: uuid()
    .notNull()
    .references(() => partners.id),
  kind: text({ enum: METHOD_KINDS }).notNull(),
  details: jsonb().$type<Omit<Destination, 'kind'>>().notNull(),
  /** The full account number, encrypted. */
  sealedAccount: text(),
});

export const payoutMethods = pgTable(
  'payout_methods',
  {
    id: primaryId(),
    ...destinationColumns(),
    isDefault: boolean().notNull(),
    /** When the destination was added or last changed. Choosing a default is no change. */
    changedAt: instant().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index().on(table.partnerId),
    uniqueIndex('one_default_method')
      .on(table.partnerId)
      .where(sql`is_default`),
  ],
);

export const payoutBatches = pgTable('payout_batches', {
  id: primaryId(),
  number: integer().notNull().unique().generatedByDefaultAsIdentity(),
  kind: text({ enum: METHOD_KINDS }).notNull(),
  count: integer().notNull(),
  total: bigint({ mode: 'number' }).notNull(),
  createdBy: text().notNull(),
  createdAt: instant().notNull(),
});

/** Each keeps its own copy of the destination, so editing or deleting the method never redirects it. */
export const payouts = pgTable(
  'payouts',
  {
    id: primaryId(),
    number: integer().notNull().generatedByDefaultAsIdentity({ startWith: 1001 }),
    ...destinationColumns(),
    methodId: uuid().notNull(),
    amount: bigint({ mode: 'number' }).notNull(),
    status: text({ enum: PAYOUT_STATUSES }).notNull().default('requested'),
    automatic: boolean().notNull(),
    /** The India day of a withdrawal, or the Monday of a settlement. */
    day: date().notNull(),
    /** The database came from a backup, so the bank may have paid this already. */
    held: boolean().notNull().default(false),
    newDestination: boolean().notNull().default(false),
    batchId: uuid().references(() => payoutBatches.id),
    reference: text(),
    failReason: text(),
    createdAt: instant().notNull(),
    processingAt: instant(),
    paidAt: instant(),
    failedAt: instant(),
  },
  (table) => [
    check('payout_is_positive', sql`amount > 0`),
    uniqueIndex('one_withdrawal_a_day_and_settlement_a_week')
      .on(table.partnerId, table.day, table.automatic)
      .where(sql`automatic or status <> 'failed'`),
    index().on(table.partnerId, table.createdAt, table.number),
    index().on(table.status, table.createdAt, table.number),
    index().on(table.batchId, table.status),
    index().on(table.createdAt, table.number),
  ],
);

/** One row a week. The cursor moves in the transaction that pays the partners before it. */
export const settlements = pgTable('settlements', {
  weekStart: date().primaryKey(),
  lastPartnerId: uuid(),
  finishedAt: instant(),
});

export const restores = pgTable('restores', { restoredAt: instant().primaryKey() });

export type MethodRow = typeof payoutMethods.$inferSelect;
export type PayoutRow = typeof payouts.$inferSelect;
