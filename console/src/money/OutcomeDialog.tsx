import { parseBankReference } from '@partner/domain/rules/payout-methods';
import { api } from '@/lib/api';
import { TextField } from '@/ui/Fields';
import { FormDialog, ReasonDialog } from '@/ui/FormDialog';

export interface Outcome {
  status: 'paid' | 'failed';
  /** The payout's or the batch's route. */
  path: string;
  name: string;
  description: string;
}

export function OutcomeDialog({
  status,
  path,
  name,
  description,
  onClose,
}: Outcome & { onClose: () => void }) {
  const frame = {
    title: `Mark ${name} ${status}`,
    description,
    submitLabel: `Mark ${status}`,
    done: `Marked ${status}`,
    onClose,
  };
  const send = (fields: object) => api.post(`${path}/status`, { status, ...fields });
  if (status === 'failed') {
    return (
      <ReasonDialog
        {...frame}
        danger
        field="failReason"
        hint="The partner reads this. The money returns to their balance, and that cannot be undone."
        onSubmit={(failReason) => send({ failReason })}
      />
    );
  }
  return (
    <FormDialog {...frame} defaults={{ reference: '' }} onSubmit={send}>
      <TextField
        name="reference"
        label="Bank reference"
        rule={parseBankReference}
        hint="The UTR from the bank. The partner sees it."
      />
    </FormDialog>
  );
}
