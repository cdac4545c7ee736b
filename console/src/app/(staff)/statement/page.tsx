'use client';

import { STATEMENT_FIGURES } from '@partner/domain/rules/statement';
import type { StatementRow, StatementSums, StatementTotals } from '@partner/domain/contract/earnings';
import { formatRupees } from '@partner/domain/rules/money';
import { indiaWeek, shiftDay, type Day } from '@partner/domain/rules/time';
import { chevronBack, chevronForward, downloadOutline } from 'ionicons/icons';
import { useState } from 'react';
import { api } from '@/lib/api';
import { formatDate } from '@/lib/format';
import { useLive, usePaged } from '@/lib/live';
import { PartnerCell } from '@/money/labels';
import { ActionButton } from '@/ui/ActionButton';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Chip } from '@/ui/Chip';
import { SearchBox } from '@/ui/Filters';
import { Notice } from '@/ui/Notice';
import { Page } from '@/ui/Page';
import { Empty, Loaded } from '@/ui/States';
import { PagedTable, Table, type Column } from '@/ui/Table';

const FIGURES: Column<StatementSums>[] = STATEMENT_FIGURES.map(({ name, label }) => ({
  header: label,
  right: true,
  cell: (row) => <span className="whitespace-nowrap">{formatRupees(row[name])}</span>,
}));

const COLUMNS: Column<StatementRow>[] = [
  {
    header: 'Partner',
    cell: ({ partnerId, name, phone, reconciles }) => (
      <>
        <PartnerCell id={partnerId} name={name} phone={phone} />
        {!reconciles && <Chip tone="bad">Does not reconcile</Chip>}
      </>
    ),
  },
  { header: 'Deliveries', right: true, cell: ({ deliveries }) => deliveries },
  ...FIGURES,
];

function Totals({ week }: { week: Day }) {
  // No topic: adding up every partner is too heavy to repeat at each payout.
  const query = useLive<StatementTotals>([], '/ops/statement/totals', { query: { week } });
  return (
    <Card
      title="All partners"
      description="Opening, plus pay, incentives and adjustments, less payouts, plus refunds, equals closing."
    >
      <Loaded query={query}>
        {(totals) => (
          <>
            <Table label="Totals" columns={FIGURES} rows={[totals]} rowKey={() => week} />
            {totals.unreconciled > 0 ? (
              <Notice tone="bad">
                Balances that do not match their entries: {totals.unreconciled}. Stop paying and call your
                engineer.
              </Notice>
            ) : (
              <Notice tone="good">Every balance reconciles. Partners checked: {totals.partners}.</Notice>
            )}
          </>
        )}
      </Loaded>
    </Card>
  );
}

export default function StatementPage() {
  const [thisWeek] = useState(() => indiaWeek(Date.now()));
  const [week, setWeek] = useState(thisWeek);
  const [search, setSearch] = useState('');
  const list = usePaged<StatementRow>([], '/ops/statement', { week, search });

  return (
    <Page
      title="Weekly statement"
      status={week === thisWeek && <Chip tone="moving">So far</Chip>}
      description={`${formatDate(week)} to ${formatDate(shiftDay(week, 6))}`}
      actions={
        <>
          <Button icon={chevronBack} aria-label="Earlier week" onClick={() => setWeek(shiftDay(week, -7))} />
          <Button
            icon={chevronForward}
            aria-label="Later week"
            disabled={week === thisWeek}
            onClick={() => setWeek(shiftDay(week, 7))}
          />
          <ActionButton icon={downloadOutline} action={() => api.download(`/ops/statement/csv?week=${week}`)}>
            Download CSV
          </ActionButton>
        </>
      }
    >
      <Totals week={week} />
      <Card title="Each partner" actions={<SearchBox label="Name or phone" onSearch={setSearch} />}>
        <PagedTable
          list={list}
          label="Statement"
          columns={COLUMNS}
          rowKey={({ partnerId }) => partnerId}
          empty={
            <Empty title="Nothing to show">A partner is listed for a week with a balance or an entry.</Empty>
          }
        />
      </Card>
    </Page>
  );
}
