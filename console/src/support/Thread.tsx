import type { Page } from '@partner/domain/contract/fields';
import type { DeskMessage, ThreadDetail } from '@partner/domain/contract/support';
import { formatPhone } from '@partner/domain/rules/phone';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { api } from '@/lib/api';
import { sentenceCase } from '@/lib/format';
import { useLive } from '@/lib/live';
import { OrderActions } from '@/orders/OrderActions';
import { PhoneLink } from '@/orders/PhoneLink';
import { ActionButton } from '@/ui/ActionButton';
import { Ago } from '@/ui/Ago';
import { Card } from '@/ui/Card';
import { Facts } from '@/ui/Facts';
import { Notice } from '@/ui/Notice';
import { Loaded } from '@/ui/States';
import { Messages } from './Messages';
import { ReplyForm } from './ReplyForm';

function PartnerCard({ thread }: { thread: ThreadDetail }) {
  return (
    <Card title="Partner">
      <Facts
        facts={{
          Phone: thread.phone ? <PhoneLink phone={thread.phone} /> : null,
          Status: thread.closed ? 'Closed' : sentenceCase(thread.status),
          Reason: thread.statusReason,
          Wrote: thread.waitingSince && <Ago at={thread.waitingSince} />,
        }}
      />
    </Card>
  );
}

export function Thread({ partnerId }: { partnerId: string }) {
  const path = `/ops/support/threads/${encodeURIComponent(partnerId)}`;
  const detail = useLive<ThreadDetail>(['support', 'partners', 'orders'], path);
  const history = useInfiniteQuery({
    queryKey: [path, 'messages'],
    queryFn: ({ pageParam }) => api.get<Page<DeskMessage>>(`${path}/messages`, { cursor: pageParam }),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    meta: { topics: ['support'] },
    select: ({ pages }) => pages.flatMap(({ items }) => items),
  });
  const [chosenOrderId, chooseOrder] = useState<string | null>(null);
  const linkedOrderId = chosenOrderId ?? history.data?.find(({ orderId }) => orderId)?.orderId;
  const newest = history.data?.[0];

  return (
    <Loaded query={detail}>
      {(thread) => (
        <div className="grid min-w-0 items-start gap-5 lg:grid-cols-[minmax(0,1fr)_22rem]">
          <Card
            flush
            title={thread.name ?? (thread.phone ? formatPhone(thread.phone) : 'Erased account')}
            actions={
              thread.waitingSince &&
              newest && (
                <ActionButton small action={() => api.post(`${path}/answered`, { number: newest.number })}>
                  No reply needed
                </ActionButton>
              )
            }
          >
            <Messages history={history} onOrder={chooseOrder} />
            <div className="border-t p-4">
              {thread.closed ? (
                <Notice tone="neutral">This account is closed, so a reply would reach nobody.</Notice>
              ) : (
                <ReplyForm path={`${path}/messages`} />
              )}
            </div>
          </Card>
          <div className="min-w-0 space-y-5">
            <PartnerCard thread={thread} />
            {linkedOrderId && (
              <Card title="Linked order">
                <OrderActions orderId={linkedOrderId} />
              </Card>
            )}
            {thread.activeOrderId && thread.activeOrderId !== linkedOrderId && (
              <Card title="Order in hand">
                <OrderActions orderId={thread.activeOrderId} />
              </Card>
            )}
          </div>
        </div>
      )}
    </Loaded>
  );
}
