import { sql } from 'drizzle-orm';
import { boolean, doublePrecision, index, pgTable, primaryKey, real, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../database/columns.ts';

// Neither table has a foreign key: checking one would cost the busiest statement a lookup and a lock a row.
export const pings = pgTable(
  'pings',
  {
    partnerId: uuid().notNull(),
    id: uuid().notNull(),
    orderId: uuid(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    accuracyM: real().notNull(),
    speed: real(),
    mocked: boolean().notNull(),
    recordedAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.partnerId, table.id] }),
    index('order_trails')
      .on(table.orderId, table.recordedAt)
      .where(sql`order_id is not null`),
    index().on(table.recordedAt),
  ],
);

/** Each partner's latest good fix and last contact. */
export const positions = pgTable('positions', {
  partnerId: uuid().primaryKey(),
  lat: doublePrecision(),
  lng: doublePrecision(),
  fixAt: instant(),
  contactAt: instant().notNull(),
});

export type PositionRow = typeof positions.$inferSelect;
