import { SECOND } from '@partner/domain/rules/time';
import { ApiError } from '../api/api-error';
import { ignore } from '../ignore';
import type { Timers } from '../time/timers';

const LONGEST_PAUSE_MS = 30 * SECOND;

/** The jitter keeps a district of phones from returning in the same instant after an outage. */
export const pauseAfter = (failures: number): number =>
  Math.min(LONGEST_PAUSE_MS, SECOND * 2 ** (failures - 1)) * (0.75 + Math.random() / 4);

/** Runs `work` until it answers that nothing is left: one run at a time, and again later after a failure. */
export function createLane(timers: Timers, work: () => Promise<'more' | 'done'>) {
  const retry = timers.alarm(() => {
    told = null;
    kick();
  });
  let running: Promise<void> | null = null;
  let wanted = false;
  let failures = 0;
  let closed = false;
  /** The server asked for a pause, which even a new tap must respect. */
  let told: ApiError | null = null;

  async function drain() {
    // Lets `running` be set first, in case the work kicks its own lane.
    await Promise.resolve();
    try {
      while (wanted && !closed) {
        wanted = false;
        if ((await work()) === 'more') wanted = true;
        failures = 0;
      }
    } catch (error) {
      const askedMs = error instanceof ApiError && error.retryAfterMs;
      if (askedMs) told = error;
      if (!closed) retry.set(askedMs || pauseAfter(++failures));
      throw error;
    } finally {
      running = null;
    }
  }

  /** Settles when the work is done or has failed once. */
  function run(): Promise<void> {
    if (told) return Promise.reject(told);
    retry.clear();
    wanted = true;
    return (running ??= drain());
  }

  function kick() {
    run().catch(ignore);
  }

  return {
    run,
    kick,
    close() {
      closed = true;
      retry.clear();
    },
  };
}
