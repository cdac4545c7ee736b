import { mapboxTileTemplate } from '@partner/domain/rules/map-tiles';
import { useQuery } from '@tanstack/react-query';
import { useAppState } from '@/hooks/useAppState';
import { canDrawTiles } from './TileMap';

/** The tile address while tiles can be had. The native map reports no tile errors, so one is fetched to find out. */
export function useTiles(): string | null {
  const token = useAppState((state) => state.config?.mapboxToken);
  const hasSignal = useAppState((state) => state.connection !== 'disconnected');
  const template = token && hasSignal && canDrawTiles() ? mapboxTileTemplate(token) : null;
  const probe = useQuery({
    queryKey: ['tiles', token],
    queryFn: async () => template !== null && (await fetch(template.replace(/{[xyz]}/g, '0'))).ok,
    enabled: template !== null,
    meta: { persist: false },
  });
  return probe.data && !probe.isError ? template : null;
}
