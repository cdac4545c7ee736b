import type { Order } from '@partner/domain/contract/orders';
import { formatRupees } from '@partner/domain/rules/money';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Fill, Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { colors } from '@/theme';

interface OrderCardProps {
  order: Order;
  caption: string;
  amount: number;
  onPress: () => void;
  children?: ReactNode;
}

export function OrderCard({ order, caption, amount, onPress, children }: OrderCardProps) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Card onPress={onPress}>
      {children}
      <Row>
        <Fill>
          <Text variant="small" muted>
            {caption}
          </Text>
          <Text variant="label">
            {t('trip', { from: format.area(order.pickupArea), to: format.area(order.dropArea) })}
          </Text>
        </Fill>
        {amount > 0 && (
          <Text variant="label" weight="bold" color={colors.action}>
            {formatRupees(amount)}
          </Text>
        )}
        <Icon name="chevron-forward" color={colors.secondary} />
      </Row>
    </Card>
  );
}
