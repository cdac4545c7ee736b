import type { CustomerCode, DeskOrderDetail } from '@partner/domain/contract/desk';
import { chatboxOutline, eyeOutline } from 'ionicons/icons';
import { useState } from 'react';
import { api } from '@/lib/api';
import { ActionButton } from '@/ui/ActionButton';
import { LinkButton } from '@/ui/Button';
import { CopyButton } from '@/ui/CopyButton';
import { Dialog } from '@/ui/Dialog';
import { PhoneLink } from './PhoneLink';

/** Asked for on each click and never cached, so that every look is in the audit log and shows the current code. */
export function ShowCode({ order }: { order: DeskOrderDetail }) {
  const [shown, show] = useState<CustomerCode | null>(null);
  return (
    <>
      <ActionButton
        small
        icon={eyeOutline}
        action={async () => show(await api.post(`/ops/orders/${order.id}/show-code`))}
      >
        Customer’s code and text
      </ActionButton>
      {shown && (
        <Dialog
          title="Customer’s code"
          description={
            <>
              Give it only to the customer, on <PhoneLink phone={order.customerPhone} />, and never to the
              partner. This look is in the audit log.
            </>
          }
          onClose={() => show(null)}
        >
          <div className="space-y-4">
            <p className="rounded-xl bg-tint py-4 text-center text-4xl font-semibold tracking-[0.3em] text-brand-deep">
              {shown.deliveryOtp}
            </p>
            <p className="rounded-xl bg-fill p-4 text-sm wrap-anywhere whitespace-pre-line">{shown.text}</p>
            <div className="flex flex-wrap justify-end gap-2">
              <LinkButton
                small
                icon={chatboxOutline}
                href={`sms:${order.customerPhone}?body=${encodeURIComponent(shown.text)}`}
              >
                Open in messages
              </LinkButton>
              <CopyButton text={shown.text} label="Copy text" />
            </div>
          </div>
        </Dialog>
      )}
    </>
  );
}
