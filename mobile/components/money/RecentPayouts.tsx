import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { SoftButton } from '@/components/ui/SoftButton';
import { usePayouts } from '@/hooks/usePayouts';
import { PayoutRow } from './PayoutRow';
import { Section } from './Section';

const SHOWN = 2;

export function RecentPayouts() {
  const { t } = useTranslation('money');
  const { navigate } = useNavigation();
  const payouts = usePayouts().data?.pages[0]?.items ?? [];
  if (payouts.length === 0) return null;
  return (
    <>
      <Section title={t('payout.list')} />
      {payouts.slice(0, SHOWN).map((payout) => (
        <PayoutRow key={payout.id} payout={payout} />
      ))}
      {payouts.length > SHOWN && (
        <SoftButton kind="link" label={t('payout.all')} onPress={() => navigate('Payouts')} />
      )}
    </>
  );
}
