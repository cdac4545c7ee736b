import { jsonb, pgTable, text } from 'drizzle-orm/pg-core';

/** Only what staff have changed. Each value is wrapped, so that null is a value too. */
export const settings = pgTable('settings', {
  name: text().primaryKey(),
  stored: jsonb().$type<{ value: unknown }>().notNull(),
});
