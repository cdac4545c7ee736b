'use client';

import type { IncentiveScheme } from '@partner/domain/contract/incentives';
import { formatRupees } from '@partner/domain/rules/money';
import { add, trophyOutline } from 'ionicons/icons';
import { useState } from 'react';
import { api } from '@/lib/api';
import { formatDateTime, sentenceCase } from '@/lib/format';
import { usePaged } from '@/lib/live';
import { SchemeDialog } from '@/money/SchemeDialog';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Chip } from '@/ui/Chip';
import { FormDialog } from '@/ui/FormDialog';
import { Page } from '@/ui/Page';
import { Empty } from '@/ui/States';
import { PagedTable, type Column } from '@/ui/Table';

const TONES = { upcoming: 'waiting', active: 'good', ended: 'neutral' } as const;

const COLUMNS: Column<IncentiveScheme>[] = [
  {
    header: 'Incentive',
    cell: ({ title, target, windows }) => (
      <>
        <div className="font-medium">{title}</div>
        <div className="text-muted">
          {target} {target === 1 ? 'delivery' : 'deliveries'}
          {windows.map(({ from, to }) => `, ${from}-${to}`)}
        </div>
      </>
    ),
  },
  {
    header: 'Runs',
    cell: ({ startsAt, endsAt }) =>
      `${formatDateTime(startsAt)} to ${formatDateTime(Date.parse(endsAt) - 1)}`,
  },
  { header: 'Status', cell: ({ state }) => <Chip tone={TONES[state]}>{sentenceCase(state)}</Chip> },
  { header: 'Bonus', right: true, cell: ({ bonus }) => formatRupees(bonus) },
  { header: 'Earned by', right: true, cell: ({ achieved, started }) => `${achieved} of ${started}` },
  { header: 'Cost so far', right: true, cell: ({ achieved, bonus }) => formatRupees(achieved * bonus) },
];

export default function IncentivesPage() {
  const list = usePaged<IncentiveScheme>(['payouts', 'orders'], '/ops/incentives');
  const [creating, setCreating] = useState(false);
  const [ending, setEnding] = useState<IncentiveScheme | null>(null);
  const endButton = (scheme: IncentiveScheme) =>
    scheme.state !== 'ended' && (
      <Button small variant="caution" onClick={() => setEnding(scheme)}>
        End now
      </Button>
    );

  return (
    <Page
      title="Incentives"
      description="A bonus is credited as soon as a partner reaches its target."
      actions={
        <Button variant="primary" icon={add} onClick={() => setCreating(true)}>
          New incentive
        </Button>
      }
    >
      <Card>
        <PagedTable
          list={list}
          label="Incentives"
          columns={[...COLUMNS, { header: 'Actions', right: true, cell: endButton }]}
          rowKey={({ id }) => id}
          empty={
            <Empty icon={trophyOutline} title="No incentives yet">
              Publish one to reward a number of deliveries, or deliveries in peak hours.
            </Empty>
          }
        />
      </Card>
      {creating && <SchemeDialog onClose={() => setCreating(false)} />}
      {ending && (
        <FormDialog
          danger
          title={`End “${ending.title}”`}
          description="Bonuses already earned stay. Partners who are short of the target get nothing."
          defaults={{}}
          submitLabel="End now"
          done="Incentive ended"
          onSubmit={() => api.post(`/ops/incentives/${ending.id}/end`)}
          onClose={() => setEnding(null)}
        />
      )}
    </Page>
  );
}
