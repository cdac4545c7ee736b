'use client';

import type { Tracking } from '@partner/domain/contract/tracking';
import { isOpen } from '@partner/domain/rules/stages';
import { LinkedOrder } from '@/public/OrderParts';
import { EndedTracking, OpenTracking } from '@/public/TrackingView';
import { useLink } from '@/public/use-link';

export default function TrackingPage() {
  const link = useLink<Tracking>('track', ({ status }) => !isOpen(status));
  return (
    <LinkedOrder link={link}>
      {(order) =>
        order.route ? (
          <OpenTracking order={order} route={order.route} ageMs={link.ageMs} />
        ) : (
          <EndedTracking order={order} />
        )
      }
    </LinkedOrder>
  );
}
