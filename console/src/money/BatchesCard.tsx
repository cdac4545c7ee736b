import type { PayoutBatch } from '@partner/domain/contract/payouts';
import { formatRupees } from '@partner/domain/rules/money';
import { downloadOutline } from 'ionicons/icons';
import { useState } from 'react';
import { api } from '@/lib/api';
import { formatDateTime } from '@/lib/format';
import { usePaged } from '@/lib/live';
import { ActionButton } from '@/ui/ActionButton';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Chip } from '@/ui/Chip';
import { Empty } from '@/ui/States';
import { PagedTable, type Column } from '@/ui/Table';
import { KIND_LABELS } from './labels';
import { OutcomeDialog, type Outcome } from './OutcomeDialog';

const pathOf = ({ id }: PayoutBatch) => `/ops/payout-batches/${id}`;

function Progress({ batch: { count, open, failed } }: { batch: PayoutBatch }) {
  const paid = count - open - failed;
  return (
    <div className="flex flex-wrap gap-1">
      {open > 0 && <Chip tone="moving">{open} processing</Chip>}
      {paid > 0 && <Chip tone="good">{paid} paid</Chip>}
      {failed > 0 && <Chip tone="bad">{failed} failed</Chip>}
    </div>
  );
}

export function BatchesCard({ onShow }: { onShow: (batch: PayoutBatch) => void }) {
  const list = usePaged<PayoutBatch>('payouts', '/ops/payout-batches', { limit: 6 });
  const [outcome, setOutcome] = useState<Outcome | null>(null);

  const mark = (batch: PayoutBatch, status: Outcome['status']) =>
    setOutcome({
      status,
      path: pathOf(batch),
      name: `batch ${batch.number}`,
      description: `This marks the ${batch.open} still processing. First mark singly any that had another outcome.`,
    });

  const actions = (batch: PayoutBatch) => (
    <div className="flex flex-wrap justify-end gap-2">
      {batch.open > 0 && (
        <>
          <ActionButton small icon={downloadOutline} action={() => api.download(`${pathOf(batch)}/csv`)}>
            Payment file
          </ActionButton>
          <Button small onClick={() => mark(batch, 'paid')}>
            Mark paid
          </Button>
          <Button small variant="caution" onClick={() => mark(batch, 'failed')}>
            Mark failed
          </Button>
        </>
      )}
      <ActionButton small icon={downloadOutline} action={() => api.download(`${pathOf(batch)}/record`)}>
        Record
      </ActionButton>
    </div>
  );

  const columns: Column<PayoutBatch>[] = [
    {
      header: 'Batch',
      cell: (batch) => (
        <>
          <button type="button" className="link min-h-6 whitespace-nowrap" onClick={() => onShow(batch)}>
            Batch {batch.number} · {KIND_LABELS[batch.kind]}
          </button>
          <div className="text-muted">
            {formatDateTime(batch.createdAt)} by {batch.createdBy}
          </div>
        </>
      ),
    },
    { header: 'Count', right: true, cell: ({ count }) => count },
    { header: 'Total', right: true, cell: ({ total }) => formatRupees(total) },
    { header: 'Status', cell: (batch) => <Progress batch={batch} /> },
    { header: 'Actions', right: true, cell: actions },
  ];

  return (
    <Card
      title="Batches"
      description="Upload a payment file to the bank as it is. Saving it from a spreadsheet can drop an account's leading zeros."
    >
      <PagedTable
        list={list}
        label="Batches"
        columns={columns}
        rowKey={({ id }) => id}
        empty={<Empty title="No batches yet">Make one from the payouts that are ready.</Empty>}
      />
      {outcome && <OutcomeDialog {...outcome} onClose={() => setOutcome(null)} />}
    </Card>
  );
}
