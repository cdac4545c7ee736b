import { performance } from 'node:perf_hooks';
import { setTimeout as sleep } from 'node:timers/promises';

const QUIET_MS = 2;
const LONGEST_WAIT_MS = 100;

/**
 * Call between the steps of a long job. The embedded database blocks the process while a statement runs, so this
 * waits until requests have left it a quiet moment, but not so long that the job would never end.
 */
export async function giveWay(longestMs = LONGEST_WAIT_MS): Promise<void> {
  const until = performance.now() + Math.min(longestMs, LONGEST_WAIT_MS);
  let busy;
  do {
    const before = performance.eventLoopUtilization();
    await sleep(QUIET_MS);
    busy = performance.eventLoopUtilization(before).utilization > 0.5;
  } while (busy && performance.now() < until);
}
