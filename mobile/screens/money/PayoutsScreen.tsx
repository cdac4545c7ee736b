import { useTranslation } from 'react-i18next';
import { PagedList } from '@/components/money/PagedList';
import { PayoutRow } from '@/components/money/PayoutRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { usePayouts } from '@/hooks/usePayouts';

export function PayoutsScreen() {
  const { t } = useTranslation('money');
  const query = usePayouts();
  return (
    <Screen flush scroll={false} header={<Header title={t('payout.list')} />}>
      <PagedList
        query={query}
        keyOf={({ id }) => id}
        empty={<EmptyState icon="cash-outline" title={t('payout.none')} text={t('payout.noneText')} />}
      >
        {(payout) => <PayoutRow payout={payout} />}
      </PagedList>
    </Screen>
  );
}
