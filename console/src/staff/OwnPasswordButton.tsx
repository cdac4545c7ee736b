import type { StaffSession } from '@partner/domain/contract/auth';
import { keyOutline } from 'ionicons/icons';
import { useState } from 'react';
import { api } from '@/lib/api';
import { session } from '@/lib/session';
import { Button } from '@/ui/Button';
import { TextField } from '@/ui/Fields';
import { FormDialog } from '@/ui/FormDialog';
import { NewPasswordField } from './NewPasswordField';

export function OwnPasswordButton() {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button small icon={keyOutline} title="Change my password" onClick={() => setOpen(true)}>
        <span className="sr-only">Change my password</span>
      </Button>
      {open && (
        <FormDialog
          title="Change my password"
          description="You stay signed in here and are signed out everywhere else."
          submitLabel="Change"
          done="Password changed"
          defaults={{ currentPassword: '', password: '' }}
          // `ask` reads nothing again afterwards, which it would do with the token that has just ended.
          onSubmit={async (values) => session.set(await api.ask<StaffSession>('/ops/auth/password', values))}
          onClose={() => setOpen(false)}
        >
          <TextField
            name="currentPassword"
            label="Current password"
            type="password"
            autoComplete="current-password"
          />
          <NewPasswordField />
        </FormDialog>
      )}
    </>
  );
}
