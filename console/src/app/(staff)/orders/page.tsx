'use client';

import { duplicateOutline } from 'ionicons/icons';
import { useSearchParams } from 'next/navigation';
import { useMay } from '@/lib/session';
import { Offers } from '@/orders/Offers';
import { ActionPanel } from '@/orders/OrderActions';
import { OrderDetails } from '@/orders/OrderDetails';
import { OrderMap } from '@/orders/OrderMap';
import { OrderStatus } from '@/orders/OrderStatus';
import { Timeline } from '@/orders/Timeline';
import { useOrder } from '@/orders/use-order';
import { LinkButton } from '@/ui/Button';
import { Page } from '@/ui/Page';
import { Loaded } from '@/ui/States';

export default function OrderPage() {
  const query = useOrder(useSearchParams().get('id') || 'none');
  const dispatches = useMay('operations');
  const shown = query.data;
  return (
    <Page
      title={shown?.code ?? 'Order'}
      status={shown && <OrderStatus order={shown} />}
      description={shown && `${shown.pickupArea} to ${shown.dropArea}`}
      back={{ href: '/', label: 'Back to Dispatch' }}
      actions={
        shown &&
        dispatches && (
          <LinkButton icon={duplicateOutline} href={`/orders/new/?from=${shown.id}`}>
            Copy as new order
          </LinkButton>
        )
      }
    >
      <Loaded query={query}>
        {(order) => (
          <div key={order.id} className="space-y-5">
            <ActionPanel order={order} />
            <div className="grid grid-cols-1 items-start gap-5 lg:grid-cols-[minmax(0,1fr)_24rem]">
              <div className="space-y-5">
                <OrderMap order={order} />
                <Timeline events={order.events} />
                <Offers order={order} />
              </div>
              <div className="space-y-5">
                <OrderDetails order={order} />
              </div>
            </div>
          </div>
        )}
      </Loaded>
    </Page>
  );
}
