import { SECOND } from '@partner/domain/rules/time';
import type { Progress } from '../backup/archive.ts';

const REPORT_EVERY_MS = 2 * SECOND;

/** Whole lines, which read as well in a scheduled job's log as on a terminal. */
export function reportProgress(verb: string): Progress {
  let reportedAt = performance.now();
  return (done, total) => {
    if (done < total && performance.now() < reportedAt + REPORT_EVERY_MS) return;
    reportedAt = performance.now();
    console.error(`${verb} ${done} of ${total} rows`);
  };
}
