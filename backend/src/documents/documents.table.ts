import { DOCUMENT_KINDS } from '@partner/domain/rules/documents';
import { index, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { instant, primaryId } from '../database/columns.ts';
import { images } from '../images/images.table.ts';
import { partners } from '../partners/partners.table.ts';

/** A missing document has no row. */
export const documents = pgTable(
  'documents',
  {
    id: primaryId(),
    partnerId: uuid()
      .notNull()
      .references(() => partners.id),
    kind: text({ enum: DOCUMENT_KINDS }).notNull(),
    imageId: uuid()
      .notNull()
      .references(() => images.id, { onDelete: 'cascade' }),
    state: text({ enum: ['uploaded', 'approved', 'rejected'] }).notNull(),
    rejectReason: text(),
    updatedAt: instant().notNull(),
  },
  (table) => [unique().on(table.partnerId, table.kind), index().on(table.imageId)],
);

export type DocumentRow = typeof documents.$inferSelect;
