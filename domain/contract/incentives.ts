import { z } from 'zod';
import {
  INCENTIVE_RULES,
  MAX_TARGET,
  MAX_WINDOWS,
  type IncentiveRule,
  type PeakWindow,
} from '../rules/incentives.ts';
import { MAX_ADJUSTMENT } from '../rules/payouts.ts';
import { decimal, instant, pageQuery, text, type IsoTime } from './fields.ts';

interface IncentiveTerms {
  id: string;
  title: string;
  rule: IncentiveRule;
  target: number;
  bonus: number;
  /** Empty unless the rule is `peak_hours`. */
  windows: PeakWindow[];
  startsAt: IsoTime;
  endsAt: IsoTime;
  state: 'upcoming' | 'active' | 'ended';
}

export interface Incentive extends IncentiveTerms {
  /** Stops at the target. */
  progress: number;
  /** When the bonus was credited. */
  achievedAt: IsoTime | null;
}

export interface IncentiveScheme extends IncentiveTerms {
  /** Partners with at least one counted delivery, and those paid the bonus. */
  started: number;
  achieved: number;
}

/** `current` leaves out the schemes that have ended. */
export const incentivesQuery = pageQuery.extend({ current: z.stringbool().optional() });
export type IncentivesQuery = z.output<typeof incentivesQuery>;

const time = z.iso.time({ precision: -1 });
const peakWindow = z.object({ from: time, to: time }).refine(({ from, to }) => from !== to, 'not_a_window');

export const incentiveBody = z
  .object({
    title: text(80),
    rule: z.enum(INCENTIVE_RULES),
    target: decimal(0).pipe(z.number().min(1).max(MAX_TARGET)),
    bonus: decimal(0).pipe(z.number().min(1).max(MAX_ADJUSTMENT)),
    windows: z.array(peakWindow).max(MAX_WINDOWS).default([]),
    startsAt: instant,
    endsAt: instant,
  })
  .refine(({ rule, windows }) => rule !== 'peak_hours' || windows.length > 0, {
    path: ['windows'],
    message: 'required',
  });
export type IncentiveBody = z.input<typeof incentiveBody>;
export type NewIncentive = z.output<typeof incentiveBody>;
