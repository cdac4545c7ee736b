import type { AttentionItem, DeskOrderDetail } from '@partner/domain/contract/desk';
import { isBeforePickup, isOpen } from '@partner/domain/rules/stages';
import { cashOutline, createOutline, swapHorizontalOutline } from 'ionicons/icons';
import Link from 'next/link';
import { useState } from 'react';
import { keyOf } from '@/attention/kinds';
import { ResolveDialog } from '@/attention/ResolveDialog';
import { Trouble } from '@/attention/Trouble';
import { api } from '@/lib/api';
import { useMay } from '@/lib/session';
import { Button, LinkButton } from '@/ui/Button';
import { Facts } from '@/ui/Facts';
import { ReasonDialog } from '@/ui/FormDialog';
import { Loaded } from '@/ui/States';
import { AdjustmentDialog } from './AdjustmentDialog';
import { ChatLink } from './ChatLink';
import { interventionsFor, type Intervention } from './interventions';
import { OrderStatus } from './OrderStatus';
import { PhoneLink } from './PhoneLink';
import { ReleaseDialog } from './ReleaseDialog';
import { ShowCode } from './ShowCode';
import { useOrder } from './use-order';
import { nameOf, orderHref } from './wording';

/** Each dialog keeps what it was opened for, whatever happens to the order meanwhile. */
type Opened =
  | { kind: 'intervention'; action: Intervention }
  | { kind: 'resolve'; item: AttentionItem }
  | { kind: 'adjust'; partnerId: string; partnerName: string | null }
  | { kind: 'release' };

function OpenDialog({
  order,
  opened,
  onClose,
}: {
  order: DeskOrderDetail;
  opened: Opened;
  onClose: () => void;
}) {
  if (opened.kind === 'release') return <ReleaseDialog order={order} onClose={onClose} />;
  if (opened.kind === 'resolve') return <ResolveDialog item={opened.item} onClose={onClose} />;
  if (opened.kind === 'adjust') return <AdjustmentDialog {...opened} orderId={order.id} onClose={onClose} />;
  const { route, body, label, done, ends } = opened.action;
  // What an ending costs changes as the partner rides on.
  const { consequence } =
    interventionsFor(order, true).find((action) => action.label === label) ?? opened.action;
  return (
    <ReasonDialog
      title={`${label}: ${order.code}`}
      description={consequence}
      hint={ends ? 'The partner reads this.' : undefined}
      submitLabel={label}
      danger={ends}
      done={done}
      onClose={onClose}
      onSubmit={(reason) => api.post(`/ops/orders/${order.id}/${route}`, { ...body, reason })}
    />
  );
}

/** What is wrong with an order, and everything that the signed-in role may do to it. */
export function ActionPanel({ order }: { order: DeskOrderDetail }) {
  const dispatches = useMay('operations');
  const [opened, open] = useState<Opened | null>(null);
  const { partnerId, partnerName, status } = order;
  const actions = interventionsFor(order, dispatches);
  const buttonFor = (action: Intervention) => (
    <Button
      key={action.route}
      small
      icon={action.icon}
      variant={action.urgent ? 'primary' : action.ends ? 'caution' : 'secondary'}
      onClick={() => open({ kind: 'intervention', action })}
    >
      {action.label}
    </Button>
  );

  return (
    <div className="space-y-3">
      {order.attention.map((item) => (
        <Trouble key={keyOf(item)} item={item} onResolve={() => open({ kind: 'resolve', item })} />
      ))}
      <div role="group" aria-label="Order actions" className="flex flex-wrap gap-2">
        {actions.filter(({ ends }) => !ends).map(buttonFor)}
        {isOpen(status) && <ShowCode order={order} />}
        {dispatches && isOpen(status) && (
          <LinkButton small icon={createOutline} href={`/orders/correct/?id=${order.id}`}>
            Correct address
          </LinkButton>
        )}
        {dispatches && isBeforePickup(status) && (
          <Button small icon={swapHorizontalOutline} onClick={() => open({ kind: 'release' })}>
            Release
          </Button>
        )}
        {dispatches && partnerId && (
          <Button small icon={cashOutline} onClick={() => open({ kind: 'adjust', partnerId, partnerName })}>
            Pay adjustment
          </Button>
        )}
        {actions.filter(({ ends }) => ends).map(buttonFor)}
      </div>
      {opened && <OpenDialog order={order} opened={opened} onClose={() => open(null)} />}
    </div>
  );
}

const contact = (name: string, phone: string) => (
  <>
    {name} <PhoneLink phone={phone} />
  </>
);

/** An order in brief, with whom to call and its actions, for placing beside a chat or a list. */
export function OrderActions({ orderId, chatLink }: { orderId: string; chatLink?: boolean }) {
  return (
    <Loaded query={useOrder(orderId)}>
      {(order) => (
        <div key={order.id} className="space-y-4">
          <div className="flex flex-wrap items-center gap-3">
            <Link href={orderHref(order.id)} className="link text-lg">
              {order.code}
            </Link>
            <OrderStatus order={order} />
            {chatLink && order.partnerId && <ChatLink partnerId={order.partnerId} />}
          </div>
          <Facts
            facts={{
              Trip: `${order.pickupArea} to ${order.dropArea}`,
              Seller: contact(order.sellerName, order.sellerPhone),
              Customer: contact(order.customerName, order.customerPhone),
              Partner: order.partner && contact(nameOf(order.partner.name), order.partner.phone),
            }}
          />
          <ActionPanel order={order} />
        </div>
      )}
    </Loaded>
  );
}
