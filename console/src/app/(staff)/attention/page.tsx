'use client';

import { checkmarkCircleOutline } from 'ionicons/icons';
import { useRef, useState } from 'react';
import { AttentionList } from '@/attention/AttentionList';
import { useAttention } from '@/attention/kinds';
import { OrderActions } from '@/orders/OrderActions';
import { Card } from '@/ui/Card';
import { Page } from '@/ui/Page';
import { Empty, Loaded } from '@/ui/States';

export default function AttentionPage() {
  const query = useAttention();
  const panel = useRef<HTMLDivElement>(null);
  // The choice moves only by a click, so a list that changes never puts another order under the pointer.
  const [orderId, setOrderId] = useState<string>();
  const first = query.data?.items[0];
  if (!orderId && first) setOrderId(first.orderId);

  function choose(id: string) {
    setOrderId(id);
    panel.current?.scrollIntoView({ block: 'nearest' });
  }

  return (
    <Page title="Needs attention" description="Longest waiting first">
      <div
        className={`grid grid-cols-1 items-start gap-5 ${orderId ? 'lg:grid-cols-[26rem_minmax(0,1fr)]' : ''}`}
      >
        <Card flush>
          <Loaded query={query}>
            {({ items }) =>
              items.length > 0 ? (
                <AttentionList items={items} orderId={orderId} onChoose={choose} />
              ) : (
                <Empty icon={checkmarkCircleOutline} title="Nothing needs attention">
                  Keep a console tab open. It chimes when something does.
                </Empty>
              )
            }
          </Loaded>
        </Card>
        {orderId && (
          <div ref={panel} className="max-lg:order-first lg:sticky lg:top-22">
            <Card>
              <OrderActions orderId={orderId} chatLink />
            </Card>
          </div>
        )}
      </div>
    </Page>
  );
}
