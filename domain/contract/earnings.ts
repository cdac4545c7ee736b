import { z } from 'zod';
import { MAX_ADJUSTMENT } from '../rules/payouts.ts';
import { mondayOf, type Day } from '../rules/time.ts';
import { day, decimal, id, optionalText, pageQuery, text, type IsoTime } from './fields.ts';

export const ENTRY_TYPES = ['delivery', 'incentive', 'adjustment', 'withdrawal'] as const;
export type EntryType = (typeof ENTRY_TYPES)[number];

export interface EarningEntry {
  id: string;
  partnerId: string;
  type: EntryType;
  amount: number;
  orderId: string | null;
  orderCode: string | null;
  payoutId: string | null;
  /** Staff's reason, a bonus's title, or why the order was cancelled. */
  reason: string | null;
  weekStart: Day;
  createdAt: IsoTime;
}

export const weekQuery = pageQuery.extend({
  week: day.pipe(z.string().refine((week) => mondayOf(week) === week, 'not_a_monday')).optional(),
});
export type WeekQuery = z.output<typeof weekQuery>;

export interface DayEarnings {
  day: Day;
  earned: number;
  deliveries: number;
}

/** The totals cover the whole week, whichever page of its entries is asked for. */
export interface Earnings {
  weekStart: Day;
  basePay: number;
  incentives: number;
  adjustments: number;
  /** The three above. Payouts and their refunds are not earnings. */
  earned: number;
  /** Payouts requested in the week, less refunds. */
  withdrawn: number;
  /** Today's balance, whichever week is asked for. */
  balance: number;
  /** Monday to Sunday. */
  days: DayEarnings[];
  /** Newest first. */
  entries: EarningEntry[];
  nextCursor: string | null;
}

export interface EarningsSummary {
  day: Day;
  earnedToday: number;
  deliveriesToday: number;
  earnedThisWeek: number;
  balance: number;
}

export const adjustmentAmount = decimal(0).pipe(
  z.number().min(-MAX_ADJUSTMENT).max(MAX_ADJUSTMENT).refine(Boolean, 'too_small'),
);

export const adjustmentBody = z.object({
  amount: adjustmentAmount,
  reason: text(300),
  /** An order that this partner accepted. */
  orderId: id.optional(),
});
export type AdjustmentBody = z.output<typeof adjustmentBody>;

/** `GET /ops/partners/:id/ledger`, newest first. */
export interface LedgerLine extends EarningEntry {
  balanceAfter: number;
  author: string | null;
}

export const statementQuery = weekQuery.extend({ search: optionalText(80) });
export type StatementQuery = z.output<typeof statementQuery>;

/** opening + basePay + incentives + adjustments - payouts + refunds = closing */
export interface StatementSums {
  opening: number;
  basePay: number;
  incentives: number;
  adjustments: number;
  payouts: number;
  refunds: number;
  closing: number;
}

export interface StatementRow extends StatementSums {
  partnerId: string;
  name: string | null;
  phone: string;
  deliveries: number;
  /** The week's entries, added to the opening balance, give the closing balance that the ledger recorded. */
  reconciles: boolean;
}

export interface StatementTotals extends StatementSums {
  weekStart: Day;
  partners: number;
  unreconciled: number;
}
