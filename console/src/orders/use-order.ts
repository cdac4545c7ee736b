import type { DeskOrderDetail, TrailPing } from '@partner/domain/contract/desk';
import type { Page } from '@partner/domain/contract/fields';
import { useQuery } from '@tanstack/react-query';
import { api } from '@/lib/api';
import { useLive } from '@/lib/live';

/** Polled as well, since a partner's position and silence change without a notice. */
export const useOrder = (id: string) =>
  useLive<DeskOrderDetail>(['orders', 'attention'], `/ops/orders/${encodeURIComponent(id)}`, {
    everyMs: 5000,
  });

async function readTrail(orderId: string): Promise<TrailPing[]> {
  const trail: TrailPing[] = [];
  let cursor: string | null = null;
  do {
    const page: Page<TrailPing> = await api.get(`/ops/orders/${orderId}/pings`, { cursor });
    trail.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return trail;
}

/** Read whole each time, because a backlog from a dead zone fills in the middle. */
export const useTrail = ({ id }: DeskOrderDetail) =>
  useQuery({
    queryKey: ['trail', id],
    queryFn: () => readTrail(id),
    refetchInterval: 10_000,
    meta: { topics: [] },
  });
