import { useEffect, useEffectEvent } from 'react';
import { useServices } from '@/contexts/ServicesContext';
import type { Notice } from '@/services/state';

export function useNotices(handler: (notice: Notice) => void): void {
  const services = useServices();
  const handle = useEffectEvent(handler);
  useEffect(() => services.onNotice((notice) => handle(notice)), [services]);
}
