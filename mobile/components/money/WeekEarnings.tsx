import type { Earnings } from '@partner/domain/contract/earnings';
import { formatRupees } from '@partner/domain/rules/money';
import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { ValueRow } from '@/components/ui/ValueRow';
import { DayBars } from './DayBars';
import { EntryRow } from './EntryRow';
import { Section } from './Section';
import { ShowMore } from './ShowMore';

interface WeekEarningsProps {
  query: UseInfiniteQueryResult<InfiniteData<Earnings>>;
  past?: boolean;
  /** Between the sums and the entries. */
  children?: ReactNode;
}

export function WeekEarnings({ query, past, children }: WeekEarningsProps) {
  const { t } = useTranslation(['money', 'common']);
  const pages = query.data?.pages ?? [];
  const [week] = pages;
  if (!week?.entries.length) {
    return (
      <>
        <EmptyState
          icon="wallet-outline"
          title={t(past ? 'earnings.nonePast' : 'earnings.none')}
          text={past ? undefined : t('common:goOnlineForOrders')}
        />
        {children}
      </>
    );
  }
  return (
    <>
      <Section>
        <DayBars days={week.days} />
        <Card>
          <ValueRow label={t('earnings.basePay')} value={formatRupees(week.basePay)} />
          <ValueRow label={t('earnings.incentives')} value={formatRupees(week.incentives)} />
          <ValueRow label={t('earnings.adjustments')} value={formatRupees(week.adjustments)} />
          <ValueRow strong label={t('earnings.total')} value={formatRupees(week.earned)} />
        </Card>
      </Section>
      {children}
      <Section title={t('earnings.entries')} />
      {pages
        .flatMap(({ entries }) => entries)
        .map((entry) => (
          <EntryRow key={entry.id} entry={entry} />
        ))}
      <ShowMore query={query} />
    </>
  );
}
