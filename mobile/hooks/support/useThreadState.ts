import type { SupportMessage, ThreadState } from '@partner/domain/contract/support';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import { STATE_KEY, takeMessage } from './thread';

/** The unread count and the wait. It also keeps the loaded history current, whichever screen is in front. */
export function useThreadState(): ThreadState | undefined {
  const services = useServices();
  const client = useQueryClient();

  useEffect(() => {
    const take = (message: SupportMessage) => void takeMessage(client, message);
    const stops = [services.onEvent('support:message', take), services.messages.onSent(take)];
    return () => stops.forEach((stop) => stop());
  }, [services, client]);

  return useQuery({ queryKey: STATE_KEY, queryFn: () => services.api.get<ThreadState>('/support/thread') })
    .data;
}
