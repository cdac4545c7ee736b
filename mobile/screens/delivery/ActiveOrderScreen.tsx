import { useState } from 'react';
import { MapFrame } from '@/components/order/MapFrame';
import { OrderSheet } from '@/components/order/OrderSheet';
import { currentStop } from '@/components/order/progress';
import { useAppState } from '@/hooks/useAppState';
import { useLeaveWhen } from '@/hooks/useLeaveWhen';

export function ActiveOrderScreen() {
  const delivery = useAppState((state) => state.delivery);
  const summaryOpen = useAppState((state) => state.outcome !== null);
  // The map stays as it was behind the summary.
  const [last, setLast] = useState(delivery);
  if (delivery && delivery !== last) setLast(delivery);
  const mapped = delivery ?? (summaryOpen ? last : null);
  useLeaveWhen(!mapped);

  if (!mapped) return null;
  return (
    <MapFrame key={mapped.order.id} order={mapped.order} leg={currentStop(mapped).kind}>
      {delivery && <OrderSheet delivery={delivery} />}
    </MapFrame>
  );
}
