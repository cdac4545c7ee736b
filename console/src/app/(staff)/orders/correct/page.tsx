'use client';

import { useSearchParams } from 'next/navigation';
import { OrderForm } from '@/order-form/OrderForm';
import { OrderStatus } from '@/orders/OrderStatus';
import { useOrder } from '@/orders/use-order';
import { orderHref } from '@/orders/wording';
import { Page } from '@/ui/Page';
import { Loaded } from '@/ui/States';

export default function CorrectOrderPage() {
  const id = useSearchParams().get('id') || 'none';
  const query = useOrder(id);
  return (
    <Page
      title={`Correct ${query.data?.code ?? 'order'}`}
      status={query.data && <OrderStatus order={query.data} />}
      description="The partner sees the change at once. Pay can rise but never falls."
      back={{ href: orderHref(id), label: 'Back to the order' }}
    >
      <Loaded query={query}>{(order) => <OrderForm key={order.id} correcting={order} />}</Loaded>
    </Page>
  );
}
