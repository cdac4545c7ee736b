import type { StaffMember } from '@partner/domain/contract/staff';
import type { StaffRole } from '@partner/domain/rules/partners';
import { parseUsername } from '@partner/domain/rules/staff';
import { api } from '@/lib/api';
import { CheckField, SelectField, TextField } from '@/ui/Fields';
import type { Option } from '@/ui/Filters';
import { FormDialog } from '@/ui/FormDialog';
import { NewPasswordField } from './NewPasswordField';

const ROLES: Option<StaffRole>[] = [
  { value: 'support', label: 'Support: chat and help with orders' },
  { value: 'operations', label: 'Operations: dispatch, partners and payouts' },
  { value: 'admin', label: 'Admin: everything' },
];

export function NewStaffDialog({ onClose }: { onClose: () => void }) {
  return (
    <FormDialog
      title="Add a member"
      submitLabel="Add"
      done="Added"
      defaults={{ username: '', role: 'support', password: '' }}
      onSubmit={(member) => api.post('/ops/staff', member)}
      onClose={onClose}
    >
      <TextField name="username" label="Username" rule={parseUsername} autoCapitalize="off" />
      <SelectField name="role" label="Role" options={ROLES} />
      <NewPasswordField />
    </FormDialog>
  );
}

export function EditStaffDialog({ member, onClose }: { member: StaffMember; onClose: () => void }) {
  return (
    <FormDialog
      title={member.username}
      description="A new password, or disabling the account, signs this member out everywhere."
      submitLabel="Save"
      done="Saved"
      defaults={{ role: member.role, password: '', disabled: member.disabled }}
      onSubmit={({ password, ...changes }) =>
        api.patch(`/ops/staff/${member.id}`, password.trim() ? { ...changes, password } : changes)
      }
      onClose={onClose}
    >
      <SelectField name="role" label="Role" options={ROLES} />
      <NewPasswordField optional />
      <CheckField name="disabled" label="Disabled: cannot sign in" />
    </FormDialog>
  );
}
