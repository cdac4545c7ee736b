import type { StaffTopic } from '@partner/domain/contract/events';
import { useEffect, useState } from 'react';
import { io } from 'socket.io-client';
import { readAgain } from './query-client';
import { expireSession } from './session';

const RETRY_MS = 5000;

export type Connection = 'connecting' | 'live' | 'lost';

/** Turns the server's change notices into fresh reads. Notices can be lost, so every connect reads everything. */
export function useRealtime(token: string | null): Connection {
  const [connection, setConnection] = useState<Connection>('connecting');

  useEffect(() => {
    if (!token) return;
    const socket = io({ transports: ['websocket'], auth: { token }, forceNew: true });
    socket.on('connect', () => {
      setConnection('live');
      void readAgain();
    });
    socket.on('ops:changed', (topics: StaffTopic[]) => void readAgain(topics));
    socket.on('disconnect', () => setConnection('lost'));
    socket.on('connect_error', (error) => {
      setConnection('lost');
      if (error.message === 'unauthorized') expireSession(token);
    });
    // Socket.IO does not come back by itself after the server has closed it, and some proxies pass no WebSocket.
    const fallback = setInterval(() => {
      if (socket.connected) return;
      if (!socket.active) socket.connect();
      void readAgain();
    }, RETRY_MS);
    return () => {
      clearInterval(fallback);
      socket.close();
    };
  }, [token]);

  return connection;
}
