import { setTimeout as sleep } from 'node:timers/promises';

const PAUSE_MS = 15;

/**
 * Call between the steps of a long job. The embedded database runs one statement at a time, and a pause lets a
 * request run all of its statements where a bare yield would let it run one.
 */
export const giveWay = (): Promise<void> => sleep(PAUSE_MS);
