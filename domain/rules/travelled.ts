import { metresBetween, type Point } from './geo.ts';
import { SECOND } from './time.ts';

export interface Fix extends Point {
  accuracyM: number;
  /** Milliseconds since the epoch. */
  at: number;
}

const TOP_SPEED_M_S = 22;
const SMALLEST_MOVE_M = 75;
const SPIKE_MS = 30 * SECOND;
const SPIKE_FIXES = 6;

/** The metres between two fixes, or 0 when GPS jitter could explain them. */
function moveBetween(from: Fix, to: Fix): number {
  const metres = metresBetween(from, to);
  return metres >= Math.max(SMALLEST_MOVE_M, 4 * from.accuracyM, 4 * to.accuracyM) ? metres : 0;
}

/** A leap that the next fix, or one soon after, mostly takes back. */
function isSpike(before: Fix, fix: Fix, following: readonly Fix[]): boolean {
  const leap = moveBetween(before, fix);
  return following.some(
    (next, index) => (index === 0 || next.at - fix.at <= SPIKE_MS) && metresBetween(before, next) < leap / 2,
  );
}

/** The distance really ridden along `fixes` (oldest first), starting from `start`. */
export function travelledMetres(start: Fix, fixes: readonly Fix[]): number {
  let total = 0;
  let counted = start;
  let previous = start;
  for (const [index, fix] of fixes.entries()) {
    if (isSpike(previous, fix, fixes.slice(index + 1, index + 1 + SPIKE_FIXES))) continue;
    const jumped = moveBetween(previous, fix) > (TOP_SPEED_M_S * (fix.at - previous.at)) / SECOND;
    const move = moveBetween(counted, fix);
    // Measuring goes on from where a jump landed, or the jump would be paid once enough time had passed.
    if (move > 0) counted = fix;
    if (!jumped) total += move;
    previous = fix;
  }
  return total;
}
