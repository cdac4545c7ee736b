import { MapFrame } from '@/components/order/MapFrame';
import { OrderSheet } from '@/components/order/OrderSheet';
import { currentStop } from '@/components/order/progress';
import { useAppState } from '@/hooks/useAppState';
import { useLeaveWhen } from '@/hooks/useLeaveWhen';

export function ActiveOrderScreen() {
  const delivery = useAppState((state) => state.delivery);
  // The map stays behind the summary until that is acknowledged.
  const order = useAppState((state) => state.delivery?.order ?? state.outcome?.order);
  useLeaveWhen(!order);

  if (!order) return null;
  const endedOn = order.timestamps.picked_up ? 'drop' : 'pickup';
  return (
    <MapFrame key={order.id} order={order} leg={delivery ? currentStop(delivery).kind : endedOn}>
      {delivery && <OrderSheet delivery={delivery} />}
    </MapFrame>
  );
}
