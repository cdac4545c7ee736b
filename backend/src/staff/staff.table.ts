import { STAFF_ROLES } from '@partner/domain/rules/partners';
import { bigint, boolean, index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant, primaryId } from '../database/columns.ts';

export const staffAccounts = pgTable('staff_accounts', {
  id: primaryId(),
  username: text().notNull().unique(),
  passwordHash: text().notNull(),
  role: text({ enum: STAFF_ROLES }).notNull(),
  disabled: boolean().notNull().default(false),
  createdAt: instant().notNull(),
});

export type StaffRow = typeof staffAccounts.$inferSelect;

export const auditLog = pgTable(
  'audit_log',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedByDefaultAsIdentity(),
    username: text().notNull(),
    action: text().notNull(),
    subjectId: uuid(),
    detail: jsonb().$type<Record<string, unknown>>().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index().on(table.createdAt, table.id),
    index().on(table.subjectId),
    index().on(table.username, table.action, table.createdAt, table.id),
  ],
);
