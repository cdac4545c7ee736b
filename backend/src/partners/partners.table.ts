import type { Partner } from '@partner/domain/contract/partner';
import { PARTNER_STATUSES, VEHICLE_TYPES } from '@partner/domain/rules/partners';
import { sql } from 'drizzle-orm';
import { boolean, date, index, pgTable, real, text, uniqueIndex } from 'drizzle-orm/pg-core';
import { instant, primaryId } from '../database/columns.ts';

export const partners = pgTable(
  'partners',
  {
    id: primaryId(),
    phone: text().notNull(),
    name: text(),
    dob: date(),
    vehicleType: text({ enum: VEHICLE_TYPES }),
    vehicleNumber: text(),
    pincode: text(),
    status: text({ enum: PARTNER_STATUSES }).notNull().default('registering'),
    statusReason: text(),
    statusChangedAt: instant(),
    online: boolean().notNull().default(false),
    offlineReason: text().$type<Partner['offlineReason']>(),
    /** Queued pings from before this moment were taken on duty, so they are still stored. */
    dutyEndedAt: instant(),
    rating: real(),
    createdAt: instant().notNull(),
    closedAt: instant(),
    erasedAt: instant(),
  },
  (table) => [
    index().on(table.createdAt, table.id),
    index().on(table.status, table.statusChangedAt, table.id),
    // A closed account keeps its number until erasure, and the number may join afresh meanwhile.
    uniqueIndex('one_open_account_a_phone')
      .on(table.phone)
      .where(sql`closed_at is null`),
  ],
);

export type PartnerRow = typeof partners.$inferSelect;
