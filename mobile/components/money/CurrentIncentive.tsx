import type { Page } from '@partner/domain/contract/fields';
import type { Incentive } from '@partner/domain/contract/incentives';
import { currentIncentive } from '@partner/domain/rules/incentives';
import { MINUTE } from '@partner/domain/rules/time';
import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useServices } from '@/contexts/ServicesContext';
import { useServerNow } from '@/hooks/useServerNow';
import { IncentiveCard, IncentiveProgress } from './IncentiveCard';

function LinkedCard({ incentive }: { incentive: Incentive }) {
  const { navigate } = useNavigation();
  return <IncentiveCard incentive={incentive} onPress={() => navigate('Incentives')} />;
}

export function CurrentIncentive({ compact }: { compact?: boolean }) {
  const { api } = useServices();
  const now = useServerNow(MINUTE);
  const { data } = useQuery({
    queryKey: ['/incentives', 'current'],
    queryFn: () => api.get<Page<Incentive>>('/incentives', { current: 'true' }),
  });
  const current = currentIncentive(data?.items ?? [], now);
  if (!current) return null;
  // It may have started since it was loaded.
  const incentive = { ...current, state: 'active' as const };
  return compact ? <IncentiveProgress incentive={incentive} /> : <LinkedCard incentive={incentive} />;
}
