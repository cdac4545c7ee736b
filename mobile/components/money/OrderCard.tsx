import { formatRupees } from '@partner/domain/rules/money';
import { isActive } from '@partner/domain/rules/stages';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { StatusChip } from '@/components/ui/Chip';
import { Fill, Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import type { PastOrder } from '@/hooks/useOrderHistory';
import { colors, type Tone } from '@/theme';

const TONES: Partial<Record<PastOrder['status'], Tone>> = {
  delivered: 'good',
  cancelled: 'bad',
  failed: 'bad',
  released: 'neutral',
};

export function OrderCard({ order, onPress }: { order: PastOrder; onPress?: () => void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const pay = isActive(order.status) ? order.payout : order.earned;
  return (
    <Card onPress={onPress}>
      <Text variant="label">
        {t('trip', { from: format.area(order.pickupArea), to: format.area(order.dropArea) })}
      </Text>
      <Text variant="small" muted>
        {format.moment(order.timestamps.accepted ?? order.createdAt)} · {order.code}
      </Text>
      <Row>
        <Fill>
          <StatusChip label={t(`status.${order.status}`)} tone={TONES[order.status] ?? 'moving'} />
        </Fill>
        <Text variant="title" color={order.earned > 0 ? colors.action : colors.secondary}>
          {formatRupees(pay)}
        </Text>
      </Row>
    </Card>
  );
}
