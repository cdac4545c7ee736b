import { useAlert } from '@/lib/alerts';
import { CountBadge } from '@/ui/Chip';
import { keyOf, useAttention } from './kinds';

export function AttentionBadge() {
  const waiting = useAttention().data?.items.map(keyOf);
  useAlert('attention', waiting);
  return <CountBadge count={waiting?.length ?? 0} />;
}
