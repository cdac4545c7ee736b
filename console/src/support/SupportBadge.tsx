import { useAlert } from '@/lib/alerts';
import { CountBadge } from '@/ui/Chip';

export function SupportBadge() {
  const waiting: string[] = [];
  useAlert('support', waiting);
  return <CountBadge count={waiting.length} />;
}
