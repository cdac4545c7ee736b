import { customType, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant, primaryId } from '../database/columns.ts';
import { partners } from '../partners/partners.table.ts';

const bytea = customType<{ data: Buffer; driverData: Uint8Array }>({
  dataType: () => 'bytea',
  fromDriver: (bytes) => Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength),
});

/** Photos are rows, so that every process and every backup has them. */
export const images = pgTable(
  'images',
  {
    id: primaryId(),
    partnerId: uuid()
      .notNull()
      .references(() => partners.id),
    purpose: text({ enum: ['document', 'chat'] }).notNull(),
    jpeg: bytea().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.partnerId)],
);

export type ImagePurpose = (typeof images.$inferSelect)['purpose'];
