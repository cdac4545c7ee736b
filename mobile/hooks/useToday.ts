import { indiaDay, MINUTE, type Day } from '@partner/domain/rules/time';
import { useSyncExternalStore } from 'react';
import { useServices } from '@/contexts/ServicesContext';

function everyMinute(check: () => void) {
  const timer = setInterval(check, MINUTE);
  return () => clearInterval(timer);
}

/** The day in India by the server's clock, whatever the phone's clock and zone say. */
export function useToday(): Day {
  const { clock } = useServices();
  return useSyncExternalStore(everyMinute, () => indiaDay(clock.now()));
}
