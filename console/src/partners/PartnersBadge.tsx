import type { Page } from '@partner/domain/contract/fields';
import type { DeskPartner } from '@partner/domain/contract/partner';
import { useLive } from '@/lib/live';
import { CountBadge } from '@/ui/Chip';

const MOST_COUNTED = 99;

export function PartnersBadge() {
  const query = { status: 'pending', limit: MOST_COUNTED };
  const { data } = useLive<Page<DeskPartner>>('partners', '/ops/partners', { query });
  return <CountBadge count={data?.items.length ?? 0} />;
}
