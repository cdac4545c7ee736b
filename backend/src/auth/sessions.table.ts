import { sql } from 'drizzle-orm';
import { index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { instant, primaryId } from '../database/columns.ts';
import { partners } from '../partners/partners.table.ts';
import { staffAccounts } from '../staff/staff.table.ts';

export const sessions = pgTable(
  'sessions',
  {
    id: primaryId(),
    partnerId: uuid().references(() => partners.id),
    staffId: uuid().references(() => staffAccounts.id),
    refreshHash: text().unique(),
    createdAt: instant().notNull(),
    /** When the partner signed in on another phone. */
    replacedAt: instant(),
  },
  (table) => [
    index().on(table.partnerId),
    uniqueIndex('one_phone_a_partner')
      .on(table.partnerId)
      .where(sql`replaced_at is null`),
  ],
);
