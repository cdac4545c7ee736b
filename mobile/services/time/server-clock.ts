import { SECOND } from '@partner/domain/rules/time';
import mitt from 'mitt';
import { ApiError, receipt } from '../api/api-error';
import type { TimeSource } from '../device';
import type { Stored } from '../storage/shelf';

const LEAP_MS = 20 * SECOND;
const NOTABLE_ERROR_MS = 5 * SECOND;
const SLOWEST_USEFUL_ANSWER_MS = 20 * SECOND;
const REMEMBERED = 50;

/** An era is a stretch of time in which the phone's clock was not seen to leap. */
export interface Stamp {
  at: number;
  era: number;
}

export interface ClockRecord {
  offset: number;
  era: number;
  /** Eras begun since the server last told the time. A restart's leap is the gap since `latest`, if any. */
  unchecked: { era: number; leap: number }[];
  corrections: { from: number; to: number; by: number }[];
  /** The estimate at the last stamp or check, which a restart must not fall behind. */
  latest: number;
}

export const NEW_CLOCK: ClockRecord = { offset: 0, era: 0, unchecked: [], corrections: [], latest: 0 };

/** Shares an error among the leaps that could have caused it, the closest fit first. */
function blame(unchecked: ClockRecord['unchecked'], era: number, by: number) {
  const misfit = ({ leap }: { leap: number }) => Math.abs(leap + by);
  const shares: { from: number; by: number }[] = [];
  let rest = by;
  for (const { era: from, leap } of [...unchecked].reverse().sort((a, b) => misfit(a) - misfit(b))) {
    if (leap === 0 || rest > -LEAP_MS) continue;
    const share = leap + rest > -LEAP_MS ? rest : -leap;
    shares.push({ from, by: share });
    rest -= share;
  }
  return rest === 0 ? shares : [...shares, { from: unchecked[0]?.era ?? era, by: rest }];
}

export type ServerClock = ReturnType<typeof createServerClock>;

/**
 * Estimates the server's time. A leap forward may be sleep or a changed clock, and only the server can tell
 * which. So queued work carries its era, and is corrected afterwards if that era proves wrong.
 */
export function createServerClock(time: TimeSource, record: Stored<ClockRecord>) {
  const events = mitt<{ corrected: number }>();
  const change = (part: Partial<ClockRecord>) => record.set({ ...record.get(), ...part });
  let lead = time.wall() - time.steady();

  function beginEra(leap: number) {
    const era = record.get().era + 1;
    change({ era, unchecked: [...record.get().unchecked, { era, leap }].slice(-REMEMBERED) });
  }

  function now() {
    const wall = time.wall();
    const leap = wall - time.steady() - lead;
    lead += leap;
    if (leap < -SECOND) change({ offset: record.get().offset - leap });
    else if (leap > LEAP_MS) beginEra(leap);
    return Math.round(wall + record.get().offset);
  }

  function correct(by: number) {
    const { offset, era, unchecked, corrections } = record.get();
    change({ offset: offset + by, latest: time.wall() + offset + by });
    if (Math.abs(by) < NOTABLE_ERROR_MS) return;
    const added = blame(unchecked, era, by).map((share) => ({ ...share, to: era }));
    change({ era: era + 1, corrections: [...corrections, ...added].slice(-REMEMBERED) });
    events.emit('corrected', by);
  }

  return {
    now,

    /** The clock may have been set back while the app was closed. Time must not run backwards under queued work. */
    restarted() {
      const { offset, latest } = record.get();
      const gap = latest && now() - latest;
      change({ offset: offset - Math.min(gap, 0) });
      beginEra(Math.max(gap, 0));
    },

    onCorrected(handler: (byMs: number) => void) {
      events.on('corrected', handler);
      return () => events.off('corrected', handler);
    },

    isChecked() {
      now();
      return record.get().unchecked.length === 0;
    },

    stamp(at = now()): Stamp {
      change({ latest: now() });
      return { at, era: record.get().era };
    },

    /** Never in the future, where the server would discard it. */
    isoOf({ at, era }: Stamp): string {
      const applying = record.get().corrections.filter(({ from, to }) => from <= era && era <= to);
      return new Date(
        Math.min(
          applying.reduce((sum, { by }) => sum + by, at),
          now(),
        ),
      ).toISOString();
    },

    /** Some phones date a fix by their own clock and some by the satellites'. The nearer reading is meant. */
    timeOfFix(timestamp: number): number {
      const present = now();
      const byPhone = timestamp + record.get().offset;
      const nearer = Math.abs(present - byPhone) <= Math.abs(present - timestamp) ? byPhone : timestamp;
      return Math.round(Math.min(nearer, present));
    },

    /** Makes a call whose answer tells the server's time, and learns from it. */
    async learnFrom<Answer extends { serverTime: string }>(call: () => Promise<Answer>): Promise<Answer> {
      const askedAt = time.wall();
      const answer = receipt(await call());
      const took = time.wall() - askedAt;
      const age = now() - Date.parse(answer.serverTime);
      if (Number.isNaN(age)) throw new ApiError('unreachable');
      if (took < 0 || took > SLOWEST_USEFUL_ANSWER_MS) return answer;
      // The server read its clock at some moment of the call, so any estimate within that span may be right.
      if (age < 0 || age > took) correct(Math.round(took / 2 - age));
      if (record.get().unchecked.length > 0) change({ unchecked: [], latest: now() });
      return answer;
    },
  };
}
