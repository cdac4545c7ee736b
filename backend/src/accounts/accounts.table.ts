import { bigint, index, pgTable, primaryKey, smallint, text, uuid } from 'drizzle-orm/pg-core';
import { instant, primaryId } from '../database/columns.ts';
import { partners } from '../partners/partners.table.ts';

/** A number has at most one texted code and one from the office, so asking for a text never voids the office's. */
export const signInCodes = pgTable(
  'sign_in_codes',
  {
    phoneHash: text().notNull(),
    via: text({ enum: ['sms', 'office'] }).notNull(),
    codeHash: text().notNull(),
    triesLeft: smallint().notNull(),
    /** The request that used the code. Only that one may repeat, when its answer was lost. */
    usedBy: text(),
    resendAt: instant().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.phoneHash, table.via] })],
);

export const passkeys = pgTable(
  'passkeys',
  {
    id: primaryId(),
    partnerId: uuid()
      .notNull()
      .references(() => partners.id),
    credentialId: text().notNull().unique(),
    publicKey: text().notNull(),
    counter: bigint({ mode: 'number' }).notNull(),
    deviceName: text(),
    createdAt: instant().notNull(),
    lastUsedAt: instant(),
  },
  (table) => [index().on(table.partnerId)],
);
