import type { PublicConfig } from '@partner/domain/contract/settings';
import { formatRupees } from '@partner/domain/rules/money';
import { payFor } from '@partner/domain/rules/pay';
import { MIN_WITHDRAWAL } from '@partner/domain/rules/payouts';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { PayCard } from '@/components/money/PayCard';
import { Section } from '@/components/money/Section';
import { Header } from '@/components/ui/Header';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/contexts/ServicesContext';

const EXAMPLE_METRES = 4000;
const TOPICS = ['cancelled', 'rejecting', 'extras', 'monday', 'withdrawing'] as const;

export function HowPayWorksScreen() {
  const { t } = useTranslation('money');
  const { api } = useServices();
  const query = useQuery({
    queryKey: ['/config'],
    queryFn: () => api.get<PublicConfig>('/config'),
    staleTime: 0,
  });
  return (
    <Screen flush header={<Header title={t('policy.title')} />}>
      <QueryView flush query={query}>
        {(rates) => (
          <>
            <Section title={t('policy.delivery')}>
              <Text>
                {t('policy.deliveryText', {
                  base: formatRupees(rates.basePay),
                  perKm: formatRupees(rates.perKm),
                })}
              </Text>
              <Text muted>{t('policy.example')}</Text>
              <PayCard
                rates={rates}
                metres={EXAMPLE_METRES}
                totalLabel={t('orders.onDelivery')}
                total={payFor(EXAMPLE_METRES, rates)}
              />
            </Section>
            {TOPICS.map((topic) => (
              <Section key={topic} title={t(`policy.${topic}`)}>
                <Text>{t(`policy.${topic}Text`, { minimum: formatRupees(MIN_WITHDRAWAL) })}</Text>
              </Section>
            ))}
            <Section />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
