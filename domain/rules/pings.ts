import { MINUTE, SECOND } from './time.ts';

export const PING_EVERY_MS = { onOrder: 10 * SECOND, idle: 60 * SECOND };
export const MAX_PINGS_PER_BATCH = 100;
export const MAX_ACCURACY_M = 100;
/** A partner whose last good fix is older than this gets no offers. */
export const FRESH_FIX_MS = 3 * MINUTE;

export const isGoodAccuracy = (accuracyM: number | null | undefined): accuracyM is number =>
  typeof accuracyM === 'number' && accuracyM > 0 && accuracyM <= MAX_ACCURACY_M;
