'use client';

import { useSearchParams } from 'next/navigation';
import { OrderForm } from '@/order-form/OrderForm';
import { useOrder } from '@/orders/use-order';
import { Page } from '@/ui/Page';
import { Loaded } from '@/ui/States';

function CopyOf({ id }: { id: string }) {
  return <Loaded query={useOrder(id)}>{(order) => <OrderForm key={order.id} copying={order} />}</Loaded>;
}

export default function NewOrderPage() {
  const from = useSearchParams().get('from');
  return (
    <Page
      title="New order"
      description="It is offered to the nearest partner as soon as you create it."
      back={{ href: '/', label: 'Back to Dispatch' }}
    >
      {from ? <CopyOf id={from} /> : <OrderForm />}
    </Page>
  );
}
