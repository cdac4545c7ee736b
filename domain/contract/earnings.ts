import { z } from 'zod';
import { mondayOf, type Day } from '../rules/time.ts';
import { day, decimal, id, text, type IsoTime } from './fields.ts';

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

export const weekQuery = z.object({
  week: day.pipe(z.string().refine((week) => mondayOf(week) === week, 'not_a_monday')).optional(),
});

export interface Earnings {
  weekStart: Day;
  basePay: number;
  incentives: number;
  adjustments: number;
  balance: number;
  entries: EarningEntry[];
}

export interface EarningsSummary {
  day: Day;
  earnedToday: number;
  deliveriesToday: number;
  earnedThisWeek: number;
  balance: number;
}

/** Up to ₹50,000 either way. */
export const adjustmentAmount = decimal(0).pipe(
  z.number().min(-5_000_000).max(5_000_000).refine(Boolean, 'too_small'),
);

export const adjustmentBody = z.object({
  amount: adjustmentAmount,
  reason: text(300),
  orderId: id.optional(),
});
