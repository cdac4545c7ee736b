import { doublePrecision, index, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { instant } from '../database/columns.ts';

/** Each seller as last entered, for filling in the next order. */
export const sellers = pgTable(
  'sellers',
  {
    sellerName: text().notNull(),
    sellerPhone: text().notNull(),
    pickupAddress: text().notNull(),
    pickupArea: text().notNull(),
    pickupLat: doublePrecision().notNull(),
    pickupLng: doublePrecision().notNull(),
    usedAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.sellerPhone, table.sellerName] }), index().on(table.usedAt)],
);
