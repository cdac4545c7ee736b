import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { bytes, instant, primaryId } from '../database/columns.ts';
import { partners } from '../partners/partners.table.ts';

/** Photos are rows, so that every process and every backup has them. */
export const images = pgTable(
  'images',
  {
    id: primaryId(),
    partnerId: uuid()
      .notNull()
      .references(() => partners.id),
    purpose: text({ enum: ['document', 'chat'] }).notNull(),
    jpeg: bytes().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.partnerId)],
);

export type ImagePurpose = (typeof images.$inferSelect)['purpose'];
