import type { Page } from '@partner/domain/contract/fields';
import type { Incentive } from '@partner/domain/contract/incentives';
import { currentIncentive, incentiveAdvancedAt } from '@partner/domain/rules/incentives';
import { MINUTE } from '@partner/domain/rules/time';
import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useServices } from '@/contexts/ServicesContext';
import { useServerNow } from '@/hooks/useServerNow';
import { IncentiveCard, IncentiveProgress } from './IncentiveCard';

function useSchemes(): Incentive[] {
  const { api } = useServices();
  const { data } = useQuery({
    queryKey: ['/incentives', 'current'],
    queryFn: () => api.get<Page<Incentive>>('/incentives', { current: 'true' }),
  });
  return data?.items ?? [];
}

export function CurrentIncentive() {
  const { navigate } = useNavigation();
  const current = currentIncentive(useSchemes(), useServerNow(MINUTE));
  if (!current) return null;
  // It may have started since it was loaded.
  return <IncentiveCard incentive={{ ...current, state: 'active' }} onPress={() => navigate('Incentives')} />;
}

export function AdvancedIncentive({ deliveredAt }: { deliveredAt: string }) {
  const incentive = incentiveAdvancedAt(useSchemes(), Date.parse(deliveredAt));
  return incentive && <IncentiveProgress incentive={incentive} />;
}
