import type { DeskOrderDetail } from '@partner/domain/contract/desk';
import { useState } from 'react';
import { api } from '@/lib/api';
import { Ago } from '@/ui/Ago';
import { CheckField } from '@/ui/Fields';
import { FormDialog, ReasonField } from '@/ui/FormDialog';
import { Notice } from '@/ui/Notice';
import { PhoneLink } from './PhoneLink';
import { nameOf } from './wording';

export function ReleaseDialog({ order, onClose }: { order: DeskOrderDetail; onClose: () => void }) {
  const { partner } = order;
  const [meantFor] = useState(order.partnerId);

  async function release(body: { reason: string; force: boolean }) {
    if (partner && partner.id !== meantFor)
      throw new Error('Another partner has taken this order meanwhile.');
    await api.post(`/ops/orders/${order.id}/release`, body);
  }

  return (
    <FormDialog
      title={`Release ${order.code}`}
      description="The order goes back on offer to other partners, and the seller’s slip gets a new pickup code."
      defaults={{ reason: '', force: false }}
      submitLabel="Release"
      done="Order released"
      onClose={onClose}
      onSubmit={release}
    >
      {partner?.silent && (
        <>
          <Notice tone="waiting">
            <b>{nameOf(partner.name)} is out of contact</b>
            {partner.contactAt && (
              <>
                , last heard from <Ago at={partner.contactAt} />
              </>
            )}
            . They may have collected the goods without signal. Call the partner on{' '}
            <PhoneLink phone={partner.phone} /> or the seller on <PhoneLink phone={order.sellerPhone} />{' '}
            first.
          </Notice>
          <CheckField
            name="force"
            label="I have checked, and want to release it anyway"
            required="Tick this to release the order."
          />
        </>
      )}
      <ReasonField hint="The partner reads this." />
    </FormDialog>
  );
}
