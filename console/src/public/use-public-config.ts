import type { PublicConfig } from '@partner/domain/contract/settings';
import { useEffect } from 'react';
import { http } from '@/lib/http';
import { createStore, useStore } from '@/lib/store';

const config = createStore<PublicConfig | null>(null);
let asked = false;

/** Read once. A page works without it, with a sketch for a map and no helpline. */
export function usePublicConfig(): PublicConfig | null {
  useEffect(() => {
    if (asked) return;
    asked = true;
    http<PublicConfig>('/config').then(config.set, () => (asked = false));
  }, []);
  return useStore(config);
}
