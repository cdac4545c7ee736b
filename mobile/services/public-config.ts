import type { PublicConfig } from '@partner/domain/contract/settings';
import { MINUTE } from '@partner/domain/rules/time';
import type { Http } from './api/http';
import { createLane } from './outbox/lane';
import type { Stored } from './storage/shelf';
import type { ServerClock } from './time/server-clock';
import type { Timers } from './time/timers';

const FRESH_FOR_MS = 10 * MINUTE;

/** Reads the service's configuration, which is also the cheapest way to ask it for the time. */
export function createConfigReader(
  parts: { http: Http; clock: ServerClock; timers: Timers; record: Stored<PublicConfig | null> },
  onRead: (config: PublicConfig, isFirst: boolean) => void,
) {
  const { http, clock, timers, record } = parts;
  let freshUntil = 0;

  async function read() {
    const config = await clock.learnFrom(() => http<PublicConfig>({ method: 'GET', path: '/config' }));
    const isFirst = record.get()?.demo !== config.demo;
    freshUntil = clock.now() + FRESH_FOR_MS;
    record.set(config);
    onRead(config, isFirst);
  }

  const lane = createLane(timers, async () => {
    if (clock.now() >= freshUntil || !clock.isChecked()) await read();
    return 'done';
  });

  return {
    readConfig: lane.run,
    checkClock: async () => (clock.isChecked() ? undefined : lane.run()),
  };
}
