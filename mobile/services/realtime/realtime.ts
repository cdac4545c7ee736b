import type { ErrorAnswer } from '@partner/domain/contract/fields';
import { REFUSALS } from '@partner/domain/refusals/catalog';
import { SECOND } from '@partner/domain/rules/time';
import { ApiError } from '../api/api-error';
import type { Link } from '../device';
import { pauseAfter } from '../outbox/lane';
import type { Scope } from '../scope';

/** The server sends a keep-alive every 10 s and waits as long for the reply. */
const SILENCE_MS = 22 * SECOND;
const OPEN_WITHIN_MS = 10 * SECOND;
/** Less than the time between two fixes on an order, so that the second already goes by HTTP. */
const ANSWER_WITHIN_MS = 9 * SECOND;

export type Realtime = ReturnType<typeof createRealtime>;

/** Keeps one socket open, by timers that the location task can run. */
export function createRealtime({ store, access, timers, device, emit }: Scope, onOpened: () => void) {
  let attempt: { link?: Link } | null = null;
  let failures = 0;
  let closed = false;
  const watchdog = timers.alarm(drop);
  const reconnect = timers.alarm(() => void connect());

  function hangUp() {
    const link = attempt?.link;
    attempt = null;
    watchdog.clear();
    reconnect.clear();
    link?.close();
  }

  function drop() {
    if (closed) return;
    hangUp();
    store.setState({ connection: 'disconnected' });
    reconnect.set(pauseAfter(++failures));
  }

  async function connect() {
    if (attempt || closed) return;
    reconnect.clear();
    const mine: { link?: Link } = {};
    attempt = mine;
    const token = await access.token().catch(() => null);
    if (attempt !== mine) return;
    if (!token) return drop();

    const whileMine =
      <Args extends unknown[]>(handle: (...args: Args) => void) =>
      (...args: Args) => {
        if (attempt === mine) handle(...args);
      };
    watchdog.set(OPEN_WITHIN_MS);
    mine.link = device.network.connect(token, {
      opened: whileMine(() => {
        failures = 0;
        watchdog.set(SILENCE_MS);
        store.setState({ connection: 'connected' });
        onOpened();
      }),
      alive: whileMine(() => watchdog.set(SILENCE_MS)),
      event: whileMine((name, payload) => emit('server', { name, payload })),
      closed: whileMine((reason) => {
        drop();
        access.refused(token, reason);
      }),
    });
  }

  return {
    drop,

    /** Tries now, without waiting out the pause. */
    revive: () => void connect(),

    /** The partner may be about to tap Accept, which must not be refused for a socket that died in a pocket. */
    reviveInFront() {
      if (store.getState().connection === 'disconnected') store.setState({ connection: 'connecting' });
      void connect();
    },

    async ask<T extends object>(event: string, body: object): Promise<T> {
      const asked = attempt;
      const answer = await new Promise<T | ErrorAnswer | null>((resolve) => {
        if (!asked?.link) return resolve(null);
        const cancel = timers.after(ANSWER_WITHIN_MS, () => resolve(null));
        (asked.link.ask(event, body) as Promise<T | ErrorAnswer>)
          .then(resolve, () => resolve(null))
          .finally(cancel);
      });
      if (answer && 'code' in answer) throw new ApiError(answer.code, REFUSALS[answer.code][0], answer);
      if (answer) return answer;
      if (attempt === asked) drop();
      throw new ApiError('unreachable');
    },

    close() {
      closed = true;
      hangUp();
    },
  };
}
