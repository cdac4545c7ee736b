import type { Payout } from '@partner/domain/contract/payouts';
import { formatRupees } from '@partner/domain/rules/money';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { StatusChip } from '@/components/ui/Chip';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { space } from '@/theme';

export const PAYOUT_TONES = {
  requested: 'waiting',
  processing: 'moving',
  paid: 'good',
  failed: 'bad',
} as const;

export function PayoutRow({ payout }: { payout: Payout }) {
  const { t } = useTranslation('money');
  const format = useFormat();
  const { navigate } = useNavigation();
  return (
    <ListRow
      title={t(payout.automatic ? 'payout.automatic' : 'payout.manual')}
      subtitle={format.day(payout.createdAt)}
      right={<Text weight="bold">{formatRupees(payout.amount)}</Text>}
      onPress={() => navigate('PayoutDetail', { payoutId: payout.id })}
    >
      <StatusChip
        label={t(`payout.status.${payout.status}`)}
        tone={PAYOUT_TONES[payout.status]}
        style={styles.chip}
      />
    </ListRow>
  );
}

const styles = StyleSheet.create({ chip: { marginTop: space.xs } });
