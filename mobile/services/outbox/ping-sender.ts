import type { Ping, PingsAnswer } from '@partner/domain/contract/duty';
import type { Realtime } from '../realtime/realtime';
import type { Scope } from '../scope';
import { createLane } from './lane';
import type { PingQueue, QueuedPing } from './ping-queue';

export type PingSender = ReturnType<typeof createPingSender>;

/** `expectAnswer` is called as a request leaves, and gives the function that takes its answer. */
export function createPingSender(
  { store, access, clock, checkClock, timers, device }: Scope,
  queue: PingQueue,
  realtime: Realtime,
  expectAnswer: () => (answer: PingsAnswer) => void,
) {
  let heartbeatDue = false;
  const publish = () => store.setState({ queuedPings: queue.size() });

  const toWire = ({ at, era, ...ping }: QueuedPing): Ping => ({
    ...ping,
    recordedAt: clock.isoOf({ at, era }),
  });

  function post(batch: QueuedPing[]): Promise<PingsAnswer> {
    const body = { sentAt: new Date(clock.now()).toISOString(), pings: batch.map(toWire) };
    const { connection, delivery } = store.getState();
    // The socket takes half the data, but may be dead without anyone knowing. On an order the next fix finds
    // that out in ten seconds. Idle in a pocket it would take a minute, and an offer would be missed.
    const bySocket =
      batch.length <= 1 && connection === 'connected' && (delivery !== null || device.isInFront());
    return bySocket ? realtime.ask('ping', body) : access.call({ method: 'POST', path: '/pings', body });
  }

  const lane = createLane(timers, async () => {
    if (queue.size() === 0 && !heartbeatDue) return 'done';
    await checkClock();
    heartbeatDue = false;
    const batch = queue.oldest();
    const take = expectAnswer();
    const answer = await clock.learnFrom(() => post(batch));
    queue.remove(batch);
    publish();
    take(answer);
    return 'more';
  });

  publish();
  return {
    lane,

    async record(ping: QueuedPing) {
      const stored = queue.append(ping);
      publish();
      await stored;
    },

    /** Sends what is queued, or an empty list, so that the answer can bring an offer. */
    beat(): Promise<void> {
      heartbeatDue = true;
      return lane.run();
    },
  };
}
