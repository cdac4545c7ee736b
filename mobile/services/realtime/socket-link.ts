import { io } from 'socket.io-client';
import type { Link, LinkListener } from '../device';

/** The library's own reconnection is off: it runs on timers, which Android freezes, and gives up on a refusal. */
export function connectSocket(origin: string, token: string, listener: LinkListener): Link {
  const socket = io(origin, {
    transports: ['websocket'],
    auth: { token },
    reconnection: false,
    forceNew: true,
  });
  socket.on('connect', listener.opened);
  socket.on('connect_error', (error) => listener.closed(error.message));
  socket.on('disconnect', (reason) => listener.closed(reason));
  socket.io.on('ping', listener.alive);
  socket.onAny((name: string, payload: unknown, acknowledge?: () => void) => {
    acknowledge?.();
    listener.event(name, payload);
  });
  return { ask: (event, body) => socket.emitWithAck(event, body), close: () => void socket.disconnect() };
}
