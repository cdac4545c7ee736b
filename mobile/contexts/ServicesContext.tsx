import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, useContext, type ReactNode } from 'react';
import { useStore } from 'zustand';
import type { Services } from '@/services/types';

const ServicesContext = createContext<Services | null>(null);

export function ServicesProvider({ services, children }: { services: Services; children?: ReactNode }) {
  const session = useStore(services.store, (state) => state.session);
  const client = useStore(services.store, services.queryClient);
  // A mounted query keeps the client it began with, so another partner gets a new tree.
  const owner = session.status === 'signed_in' ? session.partnerId : session.status;
  return (
    <ServicesContext.Provider value={services}>
      <QueryClientProvider key={owner} client={client}>
        {children}
      </QueryClientProvider>
    </ServicesContext.Provider>
  );
}

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useServices needs a ServicesProvider above it.');
  return services;
}
