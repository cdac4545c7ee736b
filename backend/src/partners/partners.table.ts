import type { Partner } from '@partner/domain/contract/partner';
import { PARTNER_STATUSES, VEHICLE_TYPES } from '@partner/domain/rules/partners';
import { boolean, date, index, pgTable, real, text } from 'drizzle-orm/pg-core';
import { instant, primaryId } from '../database/columns.ts';

export const partners = pgTable(
  'partners',
  {
    id: primaryId(),
    phone: text().notNull().unique(),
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
  (table) => [index().on(table.createdAt, table.id)],
);

export type PartnerRow = typeof partners.$inferSelect;
