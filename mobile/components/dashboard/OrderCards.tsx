import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StatusChip } from '@/components/ui/Chip';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { useAppState } from '@/hooks/useAppState';
import { useFormat } from '@/hooks/useFormat';
import { OrderCard } from './OrderCard';

export function ActiveOrderCard() {
  const { t } = useTranslation(['dashboard', 'delivery']);
  const navigation = useNavigation();
  const delivery = useAppState((state) => state.delivery);
  if (!delivery) return null;
  const { order, next, saved, refused } = delivery;
  const stuck = order.locked || refused?.late;
  return (
    <OrderCard
      order={order}
      caption={t('activeOrder', { code: order.code })}
      amount={order.payout}
      onPress={() => navigation.navigate('ActiveOrder')}
    >
      <Row wrap>
        {stuck ? (
          <StatusChip tone="bad" icon="alert-circle" label={t('needsYou')} />
        ) : (
          next && <StatusChip tone="moving" icon="bicycle" label={t(`next.${next}`)} />
        )}
        {saved.length > 0 && (
          <StatusChip
            tone="waiting"
            icon="time"
            label={t('delivery:signal.saved', { count: saved.length })}
          />
        )}
      </Row>
    </OrderCard>
  );
}

export function ReturnCard() {
  const { t } = useTranslation('delivery');
  const navigation = useNavigation();
  const order = useAppState((state) => state.returnOrder);
  if (!order) return null;
  return (
    <Notice
      icon="arrow-undo"
      title={order.code}
      text={t('outcome.takeBack', { seller: order.sellerName })}
      action={{ label: t('outcome.showWayBack'), onPress: () => navigation.navigate('ReturnRide') }}
    />
  );
}

export function LastOrderCard() {
  const { t } = useTranslation(['dashboard', 'common']);
  const navigation = useNavigation();
  const format = useFormat();
  const order = useAppState((state) => state.lastOrder);
  if (!order) return null;
  const what = order.status === 'delivered' ? t('lastDelivery') : t(`common:status.${order.status}`);
  const when = format.moment(order.timestamps[order.status] ?? order.createdAt);
  return (
    <OrderCard
      order={order}
      caption={`${what} · ${when}`}
      amount={order.earned}
      onPress={() => navigation.navigate('OrderDetail', { orderId: order.id })}
    />
  );
}
