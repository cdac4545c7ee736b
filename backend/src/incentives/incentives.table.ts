import { INCENTIVE_RULES, type PeakWindow } from '@partner/domain/rules/incentives';
import { index, integer, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instant, primaryId } from '../database/columns.ts';
import { partners } from '../partners/partners.table.ts';

export const incentives = pgTable(
  'incentives',
  {
    id: primaryId(),
    title: text().notNull(),
    rule: text({ enum: INCENTIVE_RULES }).notNull(),
    target: integer().notNull(),
    bonus: integer().notNull(),
    windows: jsonb().$type<PeakWindow[]>().notNull(),
    startsAt: instant().notNull(),
    endsAt: instant().notNull(),
  },
  (table) => [index().on(table.endsAt, table.id)],
);

export const incentiveProgress = pgTable(
  'incentive_progress',
  {
    incentiveId: uuid()
      .notNull()
      .references(() => incentives.id, { onDelete: 'cascade' }),
    partnerId: uuid()
      .notNull()
      .references(() => partners.id),
    progress: integer().notNull(),
    achievedAt: instant(),
  },
  (table) => [primaryKey({ columns: [table.incentiveId, table.partnerId] })],
);

export type IncentiveRow = typeof incentives.$inferSelect;
