import type { InboxSummary } from '@partner/domain/contract/support';
import { useMemo, useState } from 'react';
import { useAlert } from '@/lib/alerts';
import { useLive } from '@/lib/live';
import { CountBadge } from '@/ui/Chip';

export function SupportBadge() {
  const summary = useLive<InboxSummary>('support', '/ops/support/summary').data;
  // Only ever moves on, because answering the newest thread brings an older time back, which is no news.
  const [latestAt, setLatestAt] = useState('');
  if (summary?.latestAt && summary.latestAt > latestAt) setLatestAt(summary.latestAt);
  const news = useMemo(() => (latestAt ? [latestAt] : []), [latestAt]);
  useAlert('support', news, summary?.waiting ?? 0);
  return <CountBadge count={summary?.waiting ?? 0} />;
}
