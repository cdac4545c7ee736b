import { timestamp, uuid } from 'drizzle-orm/pg-core';

export const primaryId = () => uuid().primaryKey().defaultRandom();

/** Never defaulted to now(): every time comes from the injected Clock. */
export const instant = () => timestamp({ withTimezone: true, precision: 3 });
