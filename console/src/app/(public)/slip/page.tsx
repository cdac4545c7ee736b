'use client';

import type { Slip } from '@partner/domain/contract/tracking';
import { isOpen } from '@partner/domain/rules/stages';
import { ConfirmReturn } from '@/public/ConfirmReturn';
import { LinkedOrder } from '@/public/OrderParts';
import { SlipView } from '@/public/SlipView';
import { useLink } from '@/public/use-link';

export default function SlipPage() {
  const link = useLink<Slip>('slip', ({ status, returnState }) => !isOpen(status) && returnState !== 'due');
  return (
    <LinkedOrder link={link}>
      {(slip) => (
        <>
          <SlipView slip={slip} />
          {slip.returnState === 'due' && <ConfirmReturn slip={slip} link={link} />}
        </>
      )}
    </LinkedOrder>
  );
}
