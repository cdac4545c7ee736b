import type { PublicConfig } from '@partner/domain/contract/settings';
import { useQuery } from '@tanstack/react-query';
import { http } from './http';

/** The service's public settings, and how far its clock is ahead of this computer's. */
export const useConfig = () =>
  useQuery({
    queryKey: ['config'],
    queryFn: async () => {
      const config = await http<PublicConfig>('/config');
      return { ...config, clockGapMs: Date.parse(config.serverTime) - Date.now() };
    },
    meta: { topics: ['settings'] },
    staleTime: 600_000,
  }).data;
