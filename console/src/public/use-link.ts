import { useEffect, useState } from 'react';
import { useNow } from '@/lib/clock';
import { http, isRefusal } from '@/lib/http';

const POLL_MS = 3000;
/** One lost reply is not worth a warning. */
const STALE_AFTER_MS = 10_000;

interface Reading<T> {
  data?: T;
  /** By this phone's clock, which is only ever compared with itself. */
  receivedAt: number;
  failure?: 'unknown_link' | 'unreachable';
}

export interface LinkState<T> extends Omit<Reading<T>, 'receivedAt'> {
  path: string;
  /** How long ago the server last answered. */
  ageMs: number;
  stale: boolean;
  /** Shows the answer to an action, in place of any read that began before it. */
  replace: (data: T) => void;
}

/** Polls the record behind this page's link while the page is in view, until `isFinal`. */
export function useLink<T>(route: 'track' | 'slip', isFinal: (data: T) => boolean): LinkState<T> {
  // A messaging app may add the sentence's full stop or bracket to a link.
  const token = /^[\w-]+/.exec(new URLSearchParams(location.search).get('t') ?? '')?.[0];
  const path = `/${route}/${token ?? 'none'}`;
  const [reading, setReading] = useState<Reading<T>>({ receivedAt: 0 });
  const [round, setRound] = useState(0);
  const final = reading.failure === 'unknown_link' || (reading.data !== undefined && isFinal(reading.data));

  useEffect(() => {
    if (final) return;
    let current = true;
    let timer: number | undefined;
    async function read() {
      try {
        const data = await http<T>(path);
        if (current) setReading({ data, receivedAt: Date.now() });
      } catch (error) {
        const gone = isRefusal(error, 'not_found');
        if (current)
          setReading((last) =>
            gone ? { receivedAt: 0, failure: 'unknown_link' } : { ...last, failure: 'unreachable' },
          );
      }
      if (current) timer = window.setTimeout(() => document.hidden || read(), POLL_MS);
    }
    const restart = () => document.hidden || setRound((count) => count + 1);
    void read();
    document.addEventListener('visibilitychange', restart);
    addEventListener('online', restart);
    return () => {
      current = false;
      clearTimeout(timer);
      document.removeEventListener('visibilitychange', restart);
      removeEventListener('online', restart);
    };
  }, [path, final, round]);

  const ageMs = Math.max(0, useNow(1000) - reading.receivedAt);
  return {
    ...reading,
    path,
    ageMs,
    stale: !final && ageMs > STALE_AFTER_MS,
    replace(data) {
      setReading({ data, receivedAt: Date.now() });
      setRound((count) => count + 1);
    },
  };
}
