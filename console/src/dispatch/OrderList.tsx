import type { DeskOrder } from '@partner/domain/contract/desk';
import { formatRupees } from '@partner/domain/rules/money';
import Link from 'next/link';
import { OrderStatus } from '@/orders/OrderStatus';
import { orderHref } from '@/orders/wording';
import { Ago } from '@/ui/Ago';

export function OrderList({
  orders,
  onPoint,
}: {
  orders: DeskOrder[];
  onPoint: (id: string | null) => void;
}) {
  return (
    <ul aria-label="Orders" className="divide-y" onMouseLeave={() => onPoint(null)}>
      {orders.map((order) => (
        <li key={order.id}>
          <Link
            href={orderHref(order.id)}
            prefetch={false}
            onMouseEnter={() => onPoint(order.id)}
            onFocus={() => onPoint(order.id)}
            className="block space-y-1 px-4 py-3 text-sm -outline-offset-2 hover:bg-page active:bg-fill"
          >
            <span className="flex flex-wrap items-center gap-x-2.5 gap-y-1">
              <b className="text-base font-semibold">{order.code}</b>
              <OrderStatus order={order} />
              <b className="ml-auto font-semibold tabular-nums">{formatRupees(order.payout)}</b>
            </span>
            <span className="block wrap-anywhere">
              {order.pickupArea} <span className="text-muted">to</span> {order.dropArea}
            </span>
            <span className="flex justify-between gap-3 text-muted">
              <span className="wrap-anywhere">
                {[order.sellerName, order.partnerName].filter(Boolean).join(' · ')}
              </span>
              <Ago at={order.createdAt} />
            </span>
          </Link>
        </li>
      ))}
    </ul>
  );
}
