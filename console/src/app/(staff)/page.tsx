'use client';

import type { DeskOrder } from '@partner/domain/contract/desk';
import { add, alertCircleOutline, cubeOutline, searchOutline } from 'ionicons/icons';
import { useState } from 'react';
import { useAttention } from '@/attention/kinds';
import { DispatchMap } from '@/dispatch/DispatchMap';
import { OrderList } from '@/dispatch/OrderList';
import { usePaged } from '@/lib/live';
import { useMay } from '@/lib/session';
import { createStore, useStore } from '@/lib/store';
import { LinkButton } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { FilterChips, SearchBox } from '@/ui/Filters';
import { Page } from '@/ui/Page';
import { Empty, Loaded } from '@/ui/States';
import { Pager } from '@/ui/Table';

const FILTERS = [
  { value: 'open', label: 'Open' },
  { value: 'offered', label: 'Waiting' },
  { value: 'active', label: 'On the road' },
  { value: 'delivered', label: 'Delivered' },
  { value: 'cancelled', label: 'Cancelled' },
  { value: 'failed', label: 'Failed' },
  { value: '', label: 'All' },
];

/** Outside the page, so that it is still chosen after a visit to an order. */
const chosenStatus = createStore('open');

function NoOrders({ searched }: { searched: boolean }) {
  return searched ? (
    <Empty icon={searchOutline} title="No order matches">
      Type the order’s number, or the customer’s whole phone number.
    </Empty>
  ) : (
    <Empty icon={cubeOutline} title="No orders here">
      They appear by themselves. Choose All to see earlier ones.
    </Empty>
  );
}

export default function DispatchPage() {
  const status = useStore(chosenStatus);
  const [search, setSearch] = useState('');
  const [pointedId, setPointedId] = useState<string | null>(null);
  const list = usePaged<DeskOrder>('orders', '/ops/orders', {
    ...(search ? { search } : { status }),
    limit: 100,
  });
  const troubles = useAttention().data?.items.length ?? 0;

  const actions = (
    <>
      {troubles > 0 && (
        <LinkButton variant="caution" icon={alertCircleOutline} href="/attention/">
          {troubles} {troubles === 1 ? 'needs' : 'need'} attention
        </LinkButton>
      )}
      {useMay('operations') && (
        <LinkButton variant="primary" icon={add} href="/orders/new/">
          New order
        </LinkButton>
      )}
    </>
  );

  return (
    <Page title="Dispatch" actions={actions}>
      <div className="grid grid-cols-1 gap-5 lg:h-[calc(100dvh-11rem)] lg:min-h-[28rem] lg:grid-cols-[25rem_minmax(0,1fr)]">
        <Card flush className="flex min-h-0 flex-col max-lg:order-last">
          <div className="space-y-3 border-b p-4">
            <SearchBox label="Order number or customer’s phone" onSearch={setSearch} />
            {search ? (
              <p className="text-sm text-muted">Searching orders of every status</p>
            ) : (
              <FilterChips label="Status" options={FILTERS} value={status} onChange={chosenStatus.set} />
            )}
          </div>
          <div className="relative min-h-0 grow overflow-y-auto">
            <Loaded query={list.result}>
              {({ items }) =>
                items.length > 0 ? (
                  <OrderList orders={items} onPoint={setPointedId} />
                ) : (
                  <NoOrders searched={search !== ''} />
                )
              }
            </Loaded>
          </div>
          <div className="border-t p-3 empty:hidden">
            <Pager list={list} />
          </div>
        </Card>
        <DispatchMap orders={list.result.data?.items} pointedId={pointedId} />
      </div>
    </Page>
  );
}
