import { setImmediate as nextTurn } from 'node:timers/promises';
import { startService } from '../backend/test/start-service.ts';

/** The backend's clock and the phones' true time. It stands still until it is moved. */
class SimulatedClock {
  ms = Date.now();
  now = () => new Date(this.ms);
  after = (span: number) => new Date(this.ms + span);
  advance = (span: number) => void (this.ms += span);
}

export type World = Awaited<ReturnType<typeof createWorld>>;

/** The real backend on loopback, with simulated time. Requests take none of it. */
export async function createWorld(config = {}) {
  const clock = new SimulatedClock();
  const service = await startService({ clock: clock as never, config });
  const inhabitants = new Set<{ tick(): void }>();
  const underWay = new Set<Promise<unknown>>();

  /** Waits until no request is under way. Socket events are not tracked, so it also lets a few turns go by. */
  async function settle() {
    for (let quiet = 0; quiet < 4; quiet++) {
      if (underWay.size > 0) quiet = 0;
      await Promise.allSettled(underWay);
      await nextTurn();
    }
  }

  return {
    service,
    inhabitants,
    settle,
    now: () => clock.ms,

    track<T>(work: Promise<T>): Promise<T> {
      const forget = () => underWay.delete(work);
      underWay.add(work);
      work.then(forget, forget);
      return work;
    },

    async pass(ms: number, stepMs = 1000) {
      for (let left = ms; left > 0; left -= stepMs) {
        await service.pass(Math.min(left, stepMs));
        await settle();
        for (const inhabitant of inhabitants) inhabitant.tick();
        await settle();
      }
    },
  };
}
