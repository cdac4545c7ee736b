import { ENTRY_TYPES } from '@partner/domain/contract/earnings';
import { bigint, boolean, date, index, integer, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { instant, primaryId } from '../database/columns.ts';
import { partners } from '../partners/partners.table.ts';

/** Append-only: a trigger refuses updates and deletes. */
export const ledger = pgTable(
  'ledger',
  {
    id: primaryId(),
    partnerId: uuid()
      .notNull()
      .references(() => partners.id),
    /** Counts 1, 2, 3 for each partner, so two writers can never build on the same balance. */
    line: integer().notNull(),
    type: text({ enum: ENTRY_TYPES }).notNull(),
    amount: bigint({ mode: 'number' }).notNull(),
    /** The sum of this line and all before it. */
    balanceAfter: bigint({ mode: 'number' }).notNull(),
    /** Names what is being paid, so that it is paid once. */
    source: text().notNull().unique(),
    /** False for the pay of a cancelled order. */
    completesDelivery: boolean().notNull().default(false),
    orderId: uuid(),
    orderCode: text(),
    payoutId: uuid(),
    reason: text(),
    author: text(),
    weekStart: date().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    unique().on(table.partnerId, table.line),
    index().on(table.partnerId, table.weekStart, table.line),
  ],
);

export type LedgerRow = typeof ledger.$inferSelect;
