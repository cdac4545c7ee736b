import type { LedgerLine } from '@partner/domain/contract/earnings';
import type { Page } from '@partner/domain/contract/fields';
import { formatRupees } from '@partner/domain/rules/money';
import Link from 'next/link';
import { useState } from 'react';
import { formatDateTime } from '@/lib/format';
import { useLive, usePaged } from '@/lib/live';
import { AdjustmentDialog } from '@/orders/AdjustmentDialog';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Empty } from '@/ui/States';
import { PagedTable, type Column } from '@/ui/Table';

const TYPES = { delivery: 'Order pay', incentive: 'Bonus', adjustment: 'Adjustment', withdrawal: 'Payout' };
const TOPICS = ['payouts', 'orders'] as const;
const PAGE = { limit: 10 };

const COLUMNS: Column<LedgerLine>[] = [
  { header: 'When', cell: ({ createdAt }) => formatDateTime(createdAt) },
  {
    header: 'Entry',
    cell: ({ type, amount, orderId, orderCode, reason, author }) => (
      <>
        {type === 'withdrawal' && amount > 0 ? 'Payout refunded' : TYPES[type]}{' '}
        {orderId && (
          <Link className="link" href={`/orders/?id=${orderId}`}>
            {orderCode}
          </Link>
        )}
        <div className="text-muted">{[reason, author && `by ${author}`].filter(Boolean).join(' · ')}</div>
      </>
    ),
  },
  {
    header: 'Amount',
    right: true,
    cell: ({ amount }) => <span className="whitespace-nowrap">{formatRupees(amount, { signed: true })}</span>,
  },
  {
    header: 'Balance',
    right: true,
    cell: ({ balanceAfter }) => <span className="whitespace-nowrap">{formatRupees(balanceAfter)}</span>,
  },
];

export function BalancePanel({ partnerId, partnerName }: { partnerId: string; partnerName: string | null }) {
  const path = `/ops/partners/${partnerId}/ledger`;
  const list = usePaged<LedgerLine>(TOPICS, path, PAGE);
  const newest = useLive<Page<LedgerLine>>(TOPICS, path, { query: PAGE }).data;
  const [adjusting, setAdjusting] = useState(false);
  return (
    <Card
      title={newest ? `Balance ${formatRupees(newest.items[0]?.balanceAfter ?? 0)}` : 'Balance'}
      actions={
        <Button small onClick={() => setAdjusting(true)}>
          Add adjustment
        </Button>
      }
    >
      <PagedTable
        list={list}
        label="Ledger"
        columns={COLUMNS}
        rowKey={({ id }) => id}
        empty={<Empty title="No earnings yet" />}
      />
      {adjusting && (
        <AdjustmentDialog
          partnerId={partnerId}
          partnerName={partnerName}
          onClose={() => setAdjusting(false)}
        />
      )}
    </Card>
  );
}
