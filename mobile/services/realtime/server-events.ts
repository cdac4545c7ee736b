import type { Emitter } from 'mitt';
import type { AppEvents } from '../scope';
import type { Services, Unsubscribe } from '../types';

export function listen<Name extends keyof AppEvents>(
  events: Emitter<AppEvents>,
  name: Name,
  handler: (payload: AppEvents[Name]) => void,
): Unsubscribe {
  events.on(name, handler);
  return () => events.off(name, handler);
}

/** Gives the socket's events the types that the contract promises. */
export const serverEvents =
  (events: Emitter<AppEvents>): Services['onEvent'] =>
  (event, handler) =>
    listen(events, 'server', ({ name, payload }) => {
      if (name === event) handler(payload as Parameters<typeof handler>[0]);
    });
