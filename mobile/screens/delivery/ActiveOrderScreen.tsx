import { useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { MapFrame } from '@/components/order/MapFrame';
import { OrderSheet } from '@/components/order/OrderSheet';
import { legOf } from '@/components/order/progress';
import { useAppState } from '@/hooks/useAppState';
import { useLeaveWhen } from '@/hooks/useLeaveWhen';

export function ActiveOrderScreen() {
  // Not the whole delivery: a step that is being sent would draw the map and the sheet again.
  const ride = useAppState(
    useShallow(({ delivery }) => delivery && { order: delivery.order, leg: legOf(delivery) }),
  );
  const summaryOpen = useAppState((state) => state.outcome !== null);
  // The map stays as it was behind the summary.
  const [last, setLast] = useState(ride);
  if (ride && ride !== last) setLast(ride);
  const mapped = ride ?? (summaryOpen ? last : null);
  useLeaveWhen(!mapped);

  if (!mapped) return null;
  return (
    <MapFrame key={mapped.order.id} {...mapped}>
      {ride && <OrderSheet {...ride} />}
    </MapFrame>
  );
}
