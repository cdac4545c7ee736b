import type { FlagKind, OrderEventDetail, OrderEventKind } from '@partner/domain/contract/desk';
import type { IsoTime } from '@partner/domain/contract/fields';
import type { IssueBody } from '@partner/domain/contract/orders';
import type { Point } from '@partner/domain/rules/geo';
import { CATEGORIES, ORDER_STATUSES, type Stage } from '@partner/domain/rules/stages';
import { sql } from 'drizzle-orm';
import {
  bigint,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant, primaryId } from '../database/columns.ts';
import { partners } from '../partners/partners.table.ts';

export const orders = pgTable(
  'orders',
  {
    id: primaryId(),
    number: integer().notNull().unique().generatedByDefaultAsIdentity({ startWith: 1001 }),
    version: integer().notNull().default(1),
    status: text({ enum: ORDER_STATUSES }).notNull().default('offered'),
    category: text({ enum: CATEGORIES }).notNull(),
    itemsCount: integer().notNull(),
    note: text(),
    sellerName: text().notNull(),
    sellerPhone: text().notNull(),
    pickupAddress: text().notNull(),
    pickupArea: text().notNull(),
    pickupLat: doublePrecision().notNull(),
    pickupLng: doublePrecision().notNull(),
    customerName: text().notNull(),
    customerPhone: text().notNull(),
    dropAddress: text().notNull(),
    dropArea: text().notNull(),
    dropLat: doublePrecision().notNull(),
    dropLng: doublePrecision().notNull(),
    polyline: jsonb().$type<Point[]>(),
    tripM: integer().notNull(),
    /** The rates at creation, so a later change of settings never alters an order's pay. */
    basePay: integer().notNull(),
    perKm: integer().notNull(),
    pickupCodeVersion: integer().notNull().default(1),
    pickupCodeHash: text().notNull(),
    deliveryOtpVersion: integer().notNull().default(1),
    deliveryOtpHash: text().notNull(),
    /** Wrong tries at the next code. */
    wrongTries: integer().notNull().default(0),
    trackingHash: text().notNull().unique(),
    sellerHash: text().notNull().unique(),
    offerRound: integer().notNull().default(0),
    nextRoundAt: instant(),
    /** Since when it has waited for a partner. */
    queuedAt: instant().notNull(),
    /** Rejections from before this moment no longer count. */
    reofferedAt: instant(),
    endReason: text(),
    createdAt: instant().notNull(),
    updatedAt: instant().notNull(),
    endedAt: instant(),
  },
  (table) => [
    index().on(table.createdAt, table.number),
    index().on(table.status, table.createdAt, table.number),
    index('open_orders')
      .on(table.createdAt, table.number)
      .where(sql`ended_at is null`),
    index().on(table.customerPhone),
  ],
);

/** One partner's turn with an order. A released order gets another. */
export const assignments = pgTable(
  'assignments',
  {
    id: primaryId(),
    orderId: uuid()
      .notNull()
      .references(() => orders.id),
    partnerId: uuid()
      .notNull()
      .references(() => partners.id),
    acceptedAt: instant().notNull(),
    stageTimes: jsonb().$type<Partial<Record<Stage, IsoTime>>>().notNull().default({}),
    outcome: text({ enum: ['delivered', 'cancelled', 'failed', 'released'] }),
    endReason: text(),
    endedAt: instant(),
    /** The pickup code that this partner could have been told, for checking a late step. */
    pickupCodeHash: text(),
    earned: integer().notNull().default(0),
    earnedM: integer(),
    returnState: text({ enum: ['due', 'done'] }),
    returnedAt: instant(),
  },
  (table) => [
    uniqueIndex('one_winner_an_order')
      .on(table.orderId)
      .where(sql`outcome is distinct from 'released'`),
    uniqueIndex('one_active_order_a_partner')
      .on(table.partnerId)
      .where(sql`ended_at is null`),
    index().on(table.orderId, table.partnerId),
    index().on(table.partnerId, table.acceptedAt, table.id),
    index('returns_due')
      .on(table.partnerId)
      .where(sql`return_state = 'due'`),
  ],
);

export const orderEvents = pgTable(
  'order_events',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedByDefaultAsIdentity(),
    orderId: uuid()
      .notNull()
      .references(() => orders.id),
    kind: text().$type<OrderEventKind>().notNull(),
    partnerId: uuid().references(() => partners.id),
    staffName: text(),
    detail: jsonb().$type<OrderEventDetail>().notNull(),
    occurredAt: instant().notNull(),
    receivedAt: instant().notNull(),
  },
  (table) => [index().on(table.orderId)],
);

/** Something that staff must look at, open until they resolve it. */
export const orderFlags = pgTable(
  'order_flags',
  {
    id: primaryId(),
    orderId: uuid()
      .notNull()
      .references(() => orders.id),
    partnerId: uuid()
      .notNull()
      .references(() => partners.id),
    kind: text().$type<FlagKind>().notNull(),
    issue: text().$type<IssueBody['reason']>(),
    note: text(),
    proposedAmount: integer(),
    raisedAt: instant().notNull(),
    resolvedAt: instant(),
  },
  (table) => [
    uniqueIndex('one_open_flag_a_kind')
      .on(table.orderId, table.partnerId, table.kind)
      .where(sql`resolved_at is null`),
    index().on(table.orderId),
  ],
);

export type OrderRow = typeof orders.$inferSelect;
export type AssignmentRow = typeof assignments.$inferSelect;
