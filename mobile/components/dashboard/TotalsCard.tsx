import type { EarningsSummary } from '@partner/domain/contract/earnings';
import { formatRupees } from '@partner/domain/rules/money';
import { MINUTE } from '@partner/domain/rules/time';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BalanceCard } from '@/components/ui/BalanceCard';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/contexts/ServicesContext';
import { useFormat } from '@/hooks/useFormat';
import { useServerNow } from '@/hooks/useServerNow';
import { colors, space } from '@/theme';
import { totalsAt } from './totals';

export function TotalsCard() {
  const { t } = useTranslation(['dashboard', 'common']);
  const { api } = useServices();
  const format = useFormat();
  const now = useServerNow(MINUTE);
  const summary = useQuery({
    queryKey: ['earnings', 'summary'],
    queryFn: () => api.get<EarningsSummary>('/earnings/summary'),
  });
  const totals = summary.data && totalsAt(summary.data, now);
  const figures = [
    { label: t('deliveriesToday'), value: totals?.deliveriesToday },
    { label: t('thisWeek'), value: totals && formatRupees(totals.earnedThisWeek) },
  ];

  return (
    <BalanceCard label={t('earnedToday')} amount={totals?.earnedToday}>
      <Row wrap style={styles.figures}>
        {figures.map(({ label, value }) => (
          <View key={label} style={styles.figure}>
            <Text variant="small" muted>
              {label}
            </Text>
            <Text variant="title">{value ?? '–'}</Text>
          </View>
        ))}
      </Row>
      {summary.isError && (
        <Text variant="small" muted>
          {totals
            ? t('common:lastLoaded', { time: format.moment(summary.dataUpdatedAt) })
            : t('common:noSignalHelp')}
        </Text>
      )}
    </BalanceCard>
  );
}

const styles = StyleSheet.create({
  figures: { paddingTop: space.m, borderTopWidth: 1, borderTopColor: colors.border },
  figure: { flexGrow: 1 },
});
