import { boolean, pgTable, text } from 'drizzle-orm/pg-core';

/** One row, written by the first command that opens the database. */
export const installation = pgTable('installation', {
  single: boolean().primaryKey().default(true),
  mode: text().$type<'demo' | 'serve'>().notNull(),
  keyFingerprint: text().notNull(),
});
