import type { DeletionBlocker, DeletionCheck } from '@partner/domain/contract/deletion';
import { formatRupees } from '@partner/domain/rules/money';
import { MIN_WITHDRAWAL } from '@partner/domain/rules/payouts';
import { useNavigation } from '@react-navigation/native';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useAppState } from '@/hooks/useAppState';
import { phaseOf } from '@/navigation/phase';

export function DeletionBlockers({ blockers, balance }: DeletionCheck) {
  const { t } = useTranslation('support');
  const { navigate } = useNavigation();
  const hasTabs = useAppState((state) => phaseOf(state) === 'working');

  // A partner whose details are back in review has no tabs, so the office sorts it out.
  const open = (label: string, screen: 'Home' | 'Earnings') =>
    hasTabs
      ? { label, onPress: () => navigate('Tabs', { screen }, { pop: true }) }
      : { label: t('deletion.askSupport'), onPress: () => navigate('SupportChat') };
  const toEarnings = open(t('deletion.openEarnings'), 'Earnings');

  const notices: Record<DeletionBlocker, ComponentProps<typeof Notice>> = {
    order_in_progress: {
      title: t('deletion.orderTitle'),
      text: t('deletion.orderText'),
      action: open(t('deletion.openOrder'), 'Home'),
    },
    balance_unpaid: {
      title: t('deletion.balanceTitle', { amount: formatRupees(balance) }),
      text:
        balance < MIN_WITHDRAWAL
          ? t('deletion.smallBalanceText', { minimum: formatRupees(MIN_WITHDRAWAL) })
          : t('deletion.balanceText'),
      action: toEarnings,
    },
    payout_in_progress: {
      title: t('deletion.payoutTitle'),
      text: t('deletion.payoutText'),
      action: toEarnings,
    },
  };

  return (
    <>
      <Text role="heading" variant="title">
        {t('deletion.blocked')}
      </Text>
      {blockers.map((blocker) => (
        <Notice key={blocker} {...notices[blocker]} />
      ))}
    </>
  );
}
