import { dropOf, metresBetween, pickupOf, type Point } from './geo.ts';
import { isGoodAccuracy } from './pings.ts';
import { SECOND } from './time.ts';

export const STAGES = ['at_pickup', 'picked_up', 'at_drop', 'delivered'] as const;
export type Stage = (typeof STAGES)[number];

export const ACTIVE_STATUSES = ['accepted', 'at_pickup', 'picked_up', 'at_drop'] as const;
export const ORDER_STATUSES = ['offered', ...ACTIVE_STATUSES, 'delivered', 'cancelled', 'failed'] as const;
export type OrderStatus = (typeof ORDER_STATUSES)[number];

export const CATEGORIES = ['grocery', 'parcel', 'shopping'] as const;
export type Category = (typeof CATEGORIES)[number];

export const OVERRIDE_REASONS = ['wrong_pin', 'no_gps', 'met_elsewhere'] as const;
export type OverrideReason = (typeof OVERRIDE_REASONS)[number];

export const ISSUE_REASONS = ['customer_unavailable', 'seller_closed', 'address_wrong', 'breakdown'] as const;
export type IssueReason = (typeof ISSUE_REASONS)[number];

/** The stages that need a code, and the wrong tries that lock each. */
export const CODE_TRIES = { picked_up: 5, delivered: 3 } as const;
export type CodeStage = keyof typeof CODE_TRIES;
export type ArrivalStage = Exclude<Stage, CodeStage>;

export const ARRIVAL_RADIUS_M = 200;
const ARRIVAL_FIX_AGE_MS = 60 * SECOND;

export const needsCode = (stage: Stage): stage is CodeStage => stage in CODE_TRIES;

/** The only stage that may follow, or null when nobody is carrying the order. */
export const nextStage = (status: string): Stage | null =>
  STAGES[(ACTIVE_STATUSES as readonly string[]).indexOf(status)] ?? null;

export const isActive = (status: string): boolean => nextStage(status) !== null;

export const isOpen = (status: string): boolean => status === 'offered' || isActive(status);

export const isBeforePickup = (status: string): boolean => status === 'accepted' || status === 'at_pickup';

type Stops = Parameters<typeof pickupOf>[0] & Parameters<typeof dropOf>[0];

export const stopOf = (order: Stops, stage: Stage): Point =>
  stage === 'at_pickup' || stage === 'picked_up' ? pickupOf(order) : dropOf(order);

/**
 * The 200 m rule, the same on the phone (to warn at once, with or without signal) and on the server.
 * `distanceM` is null when there is no good fix from the minute around the tap.
 */
export function checkArrival(
  stop: Point,
  fix: (Point & { accuracyM?: number | null; ageMs: number }) | null | undefined,
): { near: boolean; distanceM: number | null } {
  if (!fix || !isGoodAccuracy(fix.accuracyM) || Math.abs(fix.ageMs) > ARRIVAL_FIX_AGE_MS) {
    return { near: false, distanceM: null };
  }
  const distanceM = metresBetween(fix, stop);
  return { near: distanceM <= ARRIVAL_RADIUS_M, distanceM };
}
