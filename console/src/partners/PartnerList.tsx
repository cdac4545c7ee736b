import type { DeskPartner } from '@partner/domain/contract/partner';
import type { PartnerStatus } from '@partner/domain/rules/partners';
import { formatPhone } from '@partner/domain/rules/phone';
import Link from 'next/link';
import { useState } from 'react';
import { formatDate } from '@/lib/format';
import { usePaged } from '@/lib/live';
import { Ago } from '@/ui/Ago';
import { Card } from '@/ui/Card';
import { FilterChips, SearchBox, type Option } from '@/ui/Filters';
import { Page } from '@/ui/Page';
import { Empty } from '@/ui/States';
import { PagedTable, type Column } from '@/ui/Table';
import { nameOf, PartnerStatusChip, vehicleOf } from './labels';
import { SignInCodeButton } from './SignInCodeButton';

const FILTERS: Option<PartnerStatus | ''>[] = [
  { value: 'pending', label: 'Review queue' },
  { value: 'approved', label: 'Approved' },
  { value: 'registering', label: 'Registering' },
  { value: 'rejected', label: 'Rejected' },
  { value: 'suspended', label: 'Suspended' },
  { value: '', label: 'All' },
];

const COLUMNS: Column<DeskPartner>[] = [
  {
    header: 'Partner',
    cell: (partner) => (
      <Link className="link" href={`/partners/?id=${partner.id}`}>
        {nameOf(partner)}
      </Link>
    ),
  },
  { header: 'Phone', cell: ({ phone }) => <span className="whitespace-nowrap">{formatPhone(phone)}</span> },
  { header: 'Vehicle', cell: vehicleOf },
  { header: 'Home PIN code', cell: ({ pincode }) => pincode },
  { header: 'Status', cell: (partner) => <PartnerStatusChip partner={partner} /> },
];
const SUBMITTED: Column<DeskPartner> = {
  header: 'Submitted',
  cell: (partner) => <Ago at={partner.statusChangedAt} />,
};
const JOINED: Column<DeskPartner> = { header: 'Joined', cell: ({ createdAt }) => formatDate(createdAt) };

export function PartnerList() {
  const [status, setStatus] = useState<PartnerStatus | ''>('pending');
  const [search, setSearch] = useState('');
  const list = usePaged<DeskPartner>('partners', '/ops/partners', { status, search });
  const queue = status === 'pending';

  function searchEveryone(text: string) {
    // Someone who looks for a partner rarely knows their status.
    if (text && !search) setStatus('');
    setSearch(text);
  }

  return (
    <Page
      title="Partners"
      description={queue ? 'The longest wait is first.' : 'The newest is first.'}
      actions={<SignInCodeButton />}
    >
      <Card>
        <div className="flex flex-wrap items-center justify-between gap-3">
          <FilterChips label="Status" options={FILTERS} value={status} onChange={setStatus} />
          <SearchBox label="Name, phone or plate" onSearch={searchEveryone} />
        </div>
        <PagedTable
          label="Partners"
          list={list}
          columns={[...COLUMNS, queue ? SUBMITTED : JOINED]}
          rowKey={({ id }) => id}
          empty={
            queue && !search ? (
              <Empty title="Nobody is waiting for review">
                Partners appear here when they submit their documents.
              </Empty>
            ) : (
              <Empty title="No partner matches">Try another status, or fewer letters.</Empty>
            )
          }
        />
      </Card>
    </Page>
  );
}
