'use client';

import type { Page as List } from '@partner/domain/contract/fields';
import type { StaffMember } from '@partner/domain/contract/staff';
import { add } from 'ionicons/icons';
import { useState } from 'react';
import { formatDate, sentenceCase } from '@/lib/format';
import { useLive } from '@/lib/live';
import { EditStaffDialog, NewStaffDialog } from '@/staff/StaffDialogs';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Chip } from '@/ui/Chip';
import { Page } from '@/ui/Page';
import { Loaded } from '@/ui/States';
import { Table, type Column } from '@/ui/Table';

export default function StaffPage() {
  const staff = useLive<List<StaffMember>>([], '/ops/staff');
  const [open, setOpen] = useState<StaffMember | 'new' | null>(null);
  const close = () => setOpen(null);

  const columns: Column<StaffMember>[] = [
    { header: 'Username', cell: ({ username }) => <span className="font-medium">{username}</span> },
    { header: 'Role', cell: ({ role }) => sentenceCase(role) },
    {
      header: 'Status',
      cell: ({ disabled }) => (
        <Chip tone={disabled ? 'neutral' : 'good'}>{disabled ? 'Disabled' : 'Active'}</Chip>
      ),
    },
    { header: 'Added', cell: ({ createdAt }) => formatDate(createdAt) },
    {
      header: 'Change',
      right: true,
      cell: (member) => (
        <Button small aria-label={`Edit ${member.username}`} onClick={() => setOpen(member)}>
          Edit
        </Button>
      ),
    },
  ];

  return (
    <Page
      title="Staff"
      description="Give each person their own account, so that the audit log names them."
      actions={
        <Button variant="primary" icon={add} onClick={() => setOpen('new')}>
          Add a member
        </Button>
      }
    >
      <Card>
        <Loaded query={staff}>
          {({ items }) => <Table label="Staff" columns={columns} rows={items} rowKey={({ id }) => id} />}
        </Loaded>
      </Card>
      {open === 'new' && <NewStaffDialog onClose={close} />}
      {open && open !== 'new' && <EditStaffDialog member={open} onClose={close} />}
    </Page>
  );
}
