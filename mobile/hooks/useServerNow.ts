import { useEffect, useState } from 'react';
import { useServices } from '@/contexts/ServicesContext';

/** The server's time, read afresh every `everyMs`. */
export function useServerNow(everyMs: number): number {
  const { clock } = useServices();
  const [now, setNow] = useState(clock.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(clock.now()), everyMs);
    return () => clearInterval(timer);
  }, [clock, everyMs]);
  return now;
}
