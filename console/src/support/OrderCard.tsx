import type { DeskOrderDetail } from '@partner/domain/contract/desk';
import Link from 'next/link';
import { useLive } from '@/lib/live';
import { Card } from '@/ui/Card';
import { Facts } from '@/ui/Facts';
import { Loaded } from '@/ui/States';

export function OrderCard({ title, orderId }: { title: string; orderId: string }) {
  const order = useLive<DeskOrderDetail>(['orders', 'attention'], `/ops/orders/${orderId}`);
  return (
    <Card title={title}>
      <Loaded query={order}>
        {({ code, sellerName, pickupArea, customerName, dropArea }) => (
          <Facts
            facts={{
              Order: (
                <Link className="link" href={`/orders/?id=${orderId}`}>
                  {code}
                </Link>
              ),
              From: `${sellerName}, ${pickupArea}`,
              To: `${customerName}, ${dropArea}`,
            }}
          />
        )}
      </Loaded>
    </Card>
  );
}
