'use client';

import { useRef, useState } from 'react';
import { BatchesCard } from '@/money/BatchesCard';
import { PayoutsCard, type PayoutFilter } from '@/money/PayoutsCard';
import { ReadyToPay } from '@/money/ReadyToPay';
import { Page } from '@/ui/Page';

export default function PayoutsPage() {
  const [filter, setFilter] = useState<PayoutFilter>('requested');
  const list = useRef<HTMLDivElement>(null);
  const show = (wanted: PayoutFilter) => {
    setFilter(wanted);
    list.current?.scrollIntoView();
  };
  return (
    <Page
      title="Payouts"
      description="Make a batch, upload its payment file to the bank, then record what the bank answers."
    >
      <ReadyToPay onShowHeld={() => show('held')} />
      <BatchesCard onShow={show} />
      <div ref={list} className="scroll-mt-24">
        <PayoutsCard filter={filter} onFilter={setFilter} />
      </div>
    </Page>
  );
}
