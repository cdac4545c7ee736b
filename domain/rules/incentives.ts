import { latinDigits } from './digits.ts';
import { clean, refused, type Parsed } from './parsed.ts';
import { indiaClock, type Instant } from './time.ts';

export const INCENTIVE_RULES = ['deliveries_count', 'peak_hours'] as const;
export type IncentiveRule = (typeof INCENTIVE_RULES)[number];

export const MAX_WINDOWS = 6;
export const MAX_TARGET = 1000;

/** India time as HH:MM, from `from` up to but not including `to`. It may run past midnight. */
export interface PeakWindow {
  from: string;
  to: string;
}

function readTime(text: string): string | null {
  const [, hour, minute = '00', half] = /^(\d{1,2})(?:[:.]([0-5]\d))?(am|pm)?$/.exec(text) ?? [];
  // A bare "7" could be morning or evening.
  if (!hour || text === hour || Number(hour) > (half ? 12 : 24)) return null;
  const hours = half ? (Number(hour) % 12) + (half === 'pm' ? 12 : 0) : Number(hour) % 24;
  return `${String(hours).padStart(2, '0')}:${minute}`;
}

/** `12:00-14:00, 7pm to 10.30pm` */
export function parseWindows(text: string): Parsed<PeakWindow[]> {
  const parts = latinDigits(text).toLowerCase().replace(/\s/g, '').split(/[,;]/).filter(Boolean);
  if (parts.length === 0) return refused('required');
  if (parts.length > MAX_WINDOWS) return refused('too_long');
  const windows: PeakWindow[] = [];
  for (const part of parts) {
    const [from, to, ...rest] = part.split(/[-–—]|to/).map(readTime);
    if (!from || !to || from === to || rest.length > 0) return refused('not_a_window');
    windows.push({ from, to });
  }
  return clean(windows);
}

/** A scheme with no windows counts all day. */
export function inCountedHours(windows: readonly PeakWindow[], at: Instant): boolean {
  if (windows.length === 0) return true;
  const time = indiaClock(at).toISOString().slice(11, 16);
  return windows.some(({ from, to }) => (from < to ? time >= from && time < to : time >= from || time < to));
}

interface Standing {
  startsAt: string;
  endsAt: string;
  windows: readonly PeakWindow[];
  target: number;
  progress: number;
  achievedAt: string | null;
}

/** Unfinished schemes first, of those the ones that count at this hour, then by the deliveries to go. */
function runningAt<Scheme extends Standing>(schemes: readonly Scheme[], at: number): Scheme[] {
  const toGo = ({ target, progress }: Standing) => target - progress;
  const rank = (scheme: Standing) => (toGo(scheme) === 0 ? 2 : inCountedHours(scheme.windows, at) ? 0 : 1);
  return schemes
    .filter(({ startsAt, endsAt }) => Date.parse(startsAt) <= at && at < Date.parse(endsAt))
    .sort((a, b) => rank(a) - rank(b) || toGo(a) - toGo(b));
}

export const currentIncentive = <Scheme extends Standing>(
  schemes: readonly Scheme[],
  now: number,
): Scheme | undefined => runningAt(schemes, now)[0];

/** A scheme that this delivery counted for, above all one whose bonus it earned. */
export function incentiveAdvancedAt<Scheme extends Standing>(
  schemes: readonly Scheme[],
  deliveredAt: number,
): Scheme | undefined {
  const counted = runningAt(schemes, deliveredAt).filter(
    ({ windows, achievedAt }) =>
      inCountedHours(windows, deliveredAt) && (!achievedAt || Date.parse(achievedAt) >= deliveredAt),
  );
  return counted.find(({ achievedAt }) => achievedAt) ?? counted[0];
}
