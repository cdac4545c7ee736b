import type { Order } from '@partner/domain/contract/orders';
import { formatRupees } from '@partner/domain/rules/money';
import { maskPhone } from '@partner/domain/rules/phone';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Fill, Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { ValueRow } from '@/components/ui/ValueRow';
import { useCall } from '@/hooks/useCall';
import { useFormat } from '@/hooks/useFormat';
import { colors } from '@/theme';
import { PaySum } from './PaySum';
import { customerOf, sellerOf } from './progress';
import { StopBadge } from './StopBadge';

/** Both stops and the pay, in the sheet when it is pulled up. */
export function OrderDetails({ order }: { order: Order }) {
  const { t } = useTranslation(['delivery', 'common']);
  const format = useFormat();
  const call = useCall();
  return (
    <>
      {[sellerOf(order), customerOf(order)].map(({ kind, name, address, area, phone }) => (
        <Row key={kind} style={styles.stop}>
          <StopBadge kind={kind} />
          <Fill>
            <Text variant="small" muted>
              {t(`offer.${kind}`)} · {format.area(area)}
            </Text>
            <Text variant="label">{name}</Text>
            <Text variant="small">{address}</Text>
            {phone && (
              <Text variant="small" muted>
                {maskPhone(phone)}
              </Text>
            )}
          </Fill>
          {phone && (
            <IconButton
              icon="call"
              color={colors.action}
              label={t(`details.call.${kind}`)}
              onPress={() => call(phone)}
            />
          )}
        </Row>
      ))}
      <ValueRow label={t('details.order')} value={order.code} />
      <ValueRow
        label={t(`common:category.${order.category}`)}
        value={t('common:items', { count: order.itemsCount })}
      />
      <ValueRow strong label={t('details.pay')} value={formatRupees(order.payout)} />
      <PaySum order={order} />
      <Text variant="small" muted>
        {t('details.prepaid')}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({ stop: { alignItems: 'flex-start' } });
