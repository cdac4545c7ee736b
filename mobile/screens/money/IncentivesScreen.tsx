import type { Page } from '@partner/domain/contract/fields';
import type { Incentive } from '@partner/domain/contract/incentives';
import { useTranslation } from 'react-i18next';
import { IncentiveCard } from '@/components/money/IncentiveCard';
import { Section } from '@/components/money/Section';
import { ShowMore } from '@/components/money/ShowMore';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { usePages } from '@/hooks/usePages';

const STATES = ['active', 'upcoming', 'ended'] as const;

export function IncentivesScreen() {
  const { t } = useTranslation('money');
  const query = usePages<Page<Incentive>>('/incentives');
  const incentives = query.data?.pages.flatMap(({ items }) => items) ?? [];

  const group = (state: Incentive['state']) => {
    const latestFirst = incentives.filter((incentive) => incentive.state === state);
    if (latestFirst.length === 0) return null;
    return (
      <Section key={state} title={t(`incentives.state.${state}`)}>
        {(state === 'ended' ? latestFirst : latestFirst.reverse()).map((incentive) => (
          <IncentiveCard key={incentive.id} incentive={incentive} />
        ))}
      </Section>
    );
  };

  return (
    <Screen flush header={<Header title={t('incentives.title')} />} onRefresh={query.refetch}>
      <QueryView
        flush
        query={query}
        isEmpty={() => incentives.length === 0}
        empty={
          <EmptyState icon="trophy-outline" title={t('incentives.none')} text={t('incentives.noneText')} />
        }
      >
        {() => (
          <>
            {STATES.map(group)}
            <ShowMore query={query} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
