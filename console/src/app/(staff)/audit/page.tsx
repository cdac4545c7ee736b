'use client';

import type { AuditEntry } from '@partner/domain/contract/staff';
import Link from 'next/link';
import { useSearchParams } from 'next/navigation';
import { useState } from 'react';
import { formatDateTime, sentenceCase } from '@/lib/format';
import { usePaged } from '@/lib/live';
import { LinkButton } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { SearchBox } from '@/ui/Filters';
import { Page } from '@/ui/Page';
import { Empty } from '@/ui/States';
import { PagedTable, type Column } from '@/ui/Table';

/** The kind of record that an action is about, where that record has a page. */
const SUBJECTS: Record<string, 'partner' | 'order'> = {
  partner: 'partner',
  document: 'partner',
  earnings: 'partner',
  support: 'partner',
  order: 'order',
};

function Subject({ entry: { action, subjectId } }: { entry: AuditEntry }) {
  const kind = SUBJECTS[action.split('.')[0] ?? ''];
  const shortId = subjectId?.slice(0, 8);
  if (!kind || !subjectId) return shortId;
  return (
    <Link className="link whitespace-nowrap" href={`/${kind}s/?id=${subjectId}`}>
      {sentenceCase(kind)} {shortId}
    </Link>
  );
}

const describe = (detail: AuditEntry['detail']) =>
  Object.entries(detail)
    .map(([name, value]) => `${name}: ${typeof value === 'string' ? value : JSON.stringify(value)}`)
    .join(', ');

const COLUMNS: Column<AuditEntry>[] = [
  {
    header: 'When',
    cell: ({ createdAt }) => <span className="whitespace-nowrap">{formatDateTime(createdAt)}</span>,
  },
  { header: 'Who', cell: ({ username }) => username },
  { header: 'Action', cell: ({ action }) => sentenceCase(action.replace('.', ': ')) },
  { header: 'Record', cell: (entry) => <Subject entry={entry} /> },
  { header: 'Detail', cell: ({ detail }) => describe(detail) },
];

export default function AuditPage() {
  const subjectId = useSearchParams().get('subject');
  const [search, setSearch] = useState('');
  const list = usePaged<AuditEntry>([], '/ops/audit', { search, subjectId });
  return (
    <Page
      title="Audit log"
      description={`${subjectId ? 'Staff actions on one record' : 'Every staff action'}, newest first. Amounts are in paise.`}
      actions={subjectId && <LinkButton href="/audit/">Show all records</LinkButton>}
    >
      <Card>
        <SearchBox label="Username or action" onSearch={setSearch} />
        <PagedTable
          label="Audit log"
          list={list}
          columns={COLUMNS}
          rowKey={({ id }) => String(id)}
          empty={<Empty title="No action matches">Search for a username, or a word such as approve.</Empty>}
        />
      </Card>
    </Page>
  );
}
