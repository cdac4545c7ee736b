import type { DeskPayout, PayoutBatch } from '@partner/domain/contract/payouts';
import { formatRupees } from '@partner/domain/rules/money';
import { NEXT_STATUSES, PAYOUT_STATUSES } from '@partner/domain/rules/payouts';
import { useState } from 'react';
import { formatDateTime, sentenceCase } from '@/lib/format';
import { usePaged } from '@/lib/live';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Chip } from '@/ui/Chip';
import { FilterChips, SearchBox } from '@/ui/Filters';
import { Empty } from '@/ui/States';
import { PagedTable, type Column } from '@/ui/Table';
import { destinationOf, KIND_LABELS, PartnerCell } from './labels';
import { OutcomeDialog, type Outcome } from './OutcomeDialog';
import { PayoutDialog } from './PayoutDialog';

const TONES = { requested: 'waiting', processing: 'moving', paid: 'good', failed: 'bad' } as const;
const FILTERS = ['held', ...PAYOUT_STATUSES] as const;

/** A status, or one batch. */
export type PayoutFilter = (typeof FILTERS)[number] | PayoutBatch;

const COLUMNS: Column<DeskPayout>[] = [
  {
    header: 'Partner',
    cell: (payout) => (
      <PartnerCell id={payout.partnerId} name={payout.partnerName} phone={payout.partnerPhone} />
    ),
  },
  {
    header: 'Destination',
    cell: ({ destination }) => (
      <>
        {destinationOf(destination)}
        <div className="text-muted">{KIND_LABELS[destination.kind]}</div>
      </>
    ),
  },
  { header: 'Amount', right: true, cell: ({ amount }) => formatRupees(amount) },
  {
    header: 'Status',
    cell: ({ status, holds, reference, failReason, batchNumber }) => (
      <>
        <div className="flex flex-wrap gap-1">
          <Chip tone={TONES[status]}>{sentenceCase(status)}</Chip>
          {holds.length > 0 && <Chip tone="bad">Held</Chip>}
        </div>
        <div className="text-muted">
          {[batchNumber && `Batch ${batchNumber}`, failReason ?? reference].filter(Boolean).join(' · ')}
        </div>
      </>
    ),
  },
];

export function PayoutsCard({
  filter,
  onFilter,
}: {
  filter: PayoutFilter;
  onFilter: (filter: PayoutFilter) => void;
}) {
  const [search, setSearch] = useState('');
  const [opened, setOpened] = useState<DeskPayout | null>(null);
  const [outcome, setOutcome] = useState<Outcome | null>(null);
  const batch = typeof filter === 'string' ? null : filter;
  const status = typeof filter === 'string' ? filter : null;
  const list = usePaged<DeskPayout>('payouts', '/ops/payouts', { status, batchId: batch?.id, search });

  const mark = (payout: DeskPayout, next: Outcome['status']) =>
    NEXT_STATUSES[payout.status].includes(next) && (
      <Button
        small
        variant={next === 'failed' ? 'caution' : 'secondary'}
        onClick={() =>
          setOutcome({
            status: next,
            path: `/ops/payouts/${payout.id}`,
            name: payout.code,
            description: `${formatRupees(payout.amount)} to ${destinationOf(payout.destination)}`,
          })
        }
      >
        Mark {next}
      </Button>
    );

  const columns: Column<DeskPayout>[] = [
    {
      header: 'Payout',
      cell: (payout) => (
        <>
          <button type="button" className="link min-h-6" onClick={() => setOpened(payout)}>
            {payout.code}
          </button>
          <div className="text-muted">
            {payout.automatic ? 'Settlement' : 'Withdrawal'}, {formatDateTime(payout.createdAt)}
          </div>
        </>
      ),
    },
    ...COLUMNS,
    {
      header: 'Actions',
      right: true,
      cell: (payout) => (
        <div className="flex flex-wrap justify-end gap-2">
          {payout.holds.length > 0 && (
            <Button small variant="primary" onClick={() => setOpened(payout)}>
              Review
            </Button>
          )}
          {mark(payout, 'paid')}
          {mark(payout, 'failed')}
        </div>
      ),
    },
  ];

  return (
    <Card title={batch ? `Payouts in batch ${batch.number}` : 'Payouts by status'}>
      <div className="flex flex-wrap items-center justify-between gap-3">
        <FilterChips
          label="Status"
          options={FILTERS.map((value) => ({ value, label: sentenceCase(value) }))}
          value={status ?? ''}
          onChange={(value) => value && onFilter(value)}
        />
        <SearchBox label="Name, phone or payout" onSearch={setSearch} />
      </div>
      <PagedTable
        list={list}
        label="Payouts"
        columns={columns}
        rowKey={({ id }) => id}
        empty={
          <Empty title="No payouts here">
            Balances become payouts every Monday, and when a partner withdraws.
          </Empty>
        }
      />
      {opened && <PayoutDialog payout={opened} onClose={() => setOpened(null)} />}
      {outcome && <OutcomeDialog {...outcome} onClose={() => setOutcome(null)} />}
    </Card>
  );
}
