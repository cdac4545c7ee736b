import { index, pgTable, primaryKey, smallint, text } from 'drizzle-orm/pg-core';
import { instant } from '../database/columns.ts';

export const idempotencyKeys = pgTable(
  'idempotency_keys',
  {
    caller: text().notNull(),
    route: text().notNull(),
    key: text().notNull(),
    status: smallint().notNull().default(0),
    recordId: text().notNull().default(''),
    createdAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.caller, table.route, table.key] }), index().on(table.createdAt)],
);
