import type { Earnings } from '@partner/domain/contract/earnings';
import type { Day } from '@partner/domain/rules/time';
import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BalanceSummary } from '@/components/money/BalanceSummary';
import { RecentPayouts } from '@/components/money/RecentPayouts';
import { Section } from '@/components/money/Section';
import { WeekEarnings } from '@/components/money/WeekEarnings';
import { WeekPicker } from '@/components/money/WeekPicker';
import { Button } from '@/components/ui/Button';
import { TabHeader } from '@/components/ui/Header';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { SoftButton } from '@/components/ui/SoftButton';
import { usePages } from '@/hooks/usePages';

function PastWeek({ week }: { week: Day }) {
  const query = usePages<Earnings>('/earnings', { week });
  return (
    <QueryView flush query={query}>
      {() => <WeekEarnings past query={query} />}
    </QueryView>
  );
}

export function EarningsScreen() {
  const { t } = useTranslation(['money', 'common']);
  const { navigate } = useNavigation();
  const queries = useQueryClient();
  // Asked for without a date, so that the server says which week it is and a new week without signal still shows figures.
  const latest = usePages<Earnings>('/earnings');
  const [pastWeek, setPastWeek] = useState<Day | null>(null);

  return (
    <Screen
      flush
      header={
        <TabHeader
          title={t('common:tabs.Earnings')}
          right={
            <SoftButton
              kind="link"
              style={styles.policy}

              label={t('policy.title')}
              onPress={() => navigate('HowPayWorks')}
            />
          }
        />
      }
      action={latest.data && <Button label={t('withdraw.title')} onPress={() => navigate('Withdraw')} />}
      onRefresh={() => queries.invalidateQueries()}
    >
      <QueryView flush query={latest}>
        {({ pages: [current] }) =>
          current && (
            <>
              <BalanceSummary balance={current.balance} />
              <Section>
                <WeekPicker
                  week={pastWeek ?? current.weekStart}
                  latest={current.weekStart}
                  onPick={(week) => setPastWeek(week < current.weekStart ? week : null)}
                />
              </Section>
              {pastWeek ? (
                <PastWeek week={pastWeek} />
              ) : (
                <WeekEarnings query={latest}>
                  <RecentPayouts />
                </WeekEarnings>
              )}
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({ policy: { maxWidth: '45%', paddingHorizontal: 0 } });
