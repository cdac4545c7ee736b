import type { DeletionBlocker, DeletionCheck } from '@partner/domain/contract/deletion';
import { formatRupees } from '@partner/domain/rules/money';
import { MIN_WITHDRAWAL } from '@partner/domain/rules/payouts';
import { useNavigation } from '@react-navigation/native';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';

export function DeletionBlockers({ blockers, balance }: DeletionCheck) {
  const { t } = useTranslation('support');
  const { navigate } = useNavigation();
  const tooSmall = balance < MIN_WITHDRAWAL;

  const notices: Record<DeletionBlocker, ComponentProps<typeof Notice>> = {
    order_in_progress: {
      title: t('deletion.orderTitle'),
      text: t('deletion.orderText'),
      action: { label: t('deletion.openOrder'), onPress: () => navigate('ActiveOrder') },
    },
    balance_unpaid: {
      title: t('deletion.balanceTitle', { amount: formatRupees(balance) }),
      text: tooSmall
        ? t('deletion.smallBalanceText', { minimum: formatRupees(MIN_WITHDRAWAL) })
        : t('deletion.balanceText'),
      action: tooSmall
        ? { label: t('deletion.openMethods'), onPress: () => navigate('PayoutMethods') }
        : { label: t('deletion.withdraw'), onPress: () => navigate('Withdraw') },
    },
    payout_in_progress: {
      title: t('deletion.payoutTitle'),
      text: t('deletion.payoutText'),
      action: { label: t('deletion.openPayouts'), onPress: () => navigate('Payouts') },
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
