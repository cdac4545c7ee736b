import { useQuery } from '@tanstack/react-query';
import { useServices } from '@/contexts/ServicesContext';
import type { ImageSource } from '@/services/types';

/** An expo-image source for a picture that the server shows only to its owner. */
export function useImageSource(url: string | null | undefined): ImageSource | null {
  const { api } = useServices();
  const { data } = useQuery({
    queryKey: ['image-source', url],
    queryFn: () => (url ? api.imageSource(url) : null),
    // It holds the access token, which must not reach plain storage or outlive its use.
    meta: { persist: false },
    gcTime: 0,
  });
  return data ?? null;
}
