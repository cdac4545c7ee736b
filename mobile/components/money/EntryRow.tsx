import type { EarningEntry } from '@partner/domain/contract/earnings';
import { formatRupees } from '@partner/domain/rules/money';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { colors } from '@/theme';

function titleKey({ type, amount, orderCode }: EarningEntry) {
  if (type === 'withdrawal' && amount > 0) return 'refund';
  return type === 'adjustment' && orderCode ? 'adjustmentFor' : type;
}

export function EntryRow({ entry }: { entry: EarningEntry }) {
  const { t } = useTranslation('money');
  const format = useFormat();
  const navigation = useNavigation();
  const { type, amount, orderId, payoutId, reason } = entry;

  function opener() {
    if (orderId) return () => navigation.navigate('OrderDetail', { orderId });
    if (payoutId) return () => navigation.navigate('PayoutDetail', { payoutId });
    return type === 'incentive' ? () => navigation.navigate('Incentives') : undefined;
  }

  const earnedColor = amount < 0 ? colors.danger : colors.action;
  return (
    <ListRow
      title={t(`entry.${titleKey(entry)}`, { code: entry.orderCode })}
      subtitle={format.moment(entry.createdAt)}
      onPress={opener()}
      right={
        <Text weight="bold" color={type === 'withdrawal' ? colors.text : earnedColor}>
          {formatRupees(amount, { signed: true })}
        </Text>
      }
    >
      {reason ? <Text variant="small">{reason}</Text> : null}
    </ListRow>
  );
}
