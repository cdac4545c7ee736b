import type { PartnerEvents } from '@partner/domain/contract/events';
import { useEffect, useEffectEvent } from 'react';
import { useServices } from '@/contexts/ServicesContext';

/** Events can be lost. Queries make up for that: all are read again when the socket reconnects. */
export function useServerEvent<E extends keyof PartnerEvents>(
  event: E,
  handler: (payload: PartnerEvents[E]) => void,
): void {
  const services = useServices();
  const handle = useEffectEvent(handler);
  useEffect(() => services.onEvent(event, (payload) => handle(payload)), [services, event]);
}
