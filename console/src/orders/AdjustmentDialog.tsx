import { formatRupees, parseRupees } from '@partner/domain/rules/money';
import { useWatch } from 'react-hook-form';
import { api } from '@/lib/api';
import { valueOf } from '@/lib/rules';
import { TextField } from '@/ui/Fields';
import { FormDialog, ReasonField } from '@/ui/FormDialog';
import { nameOf } from './wording';

/** Says in words what the typed amount will do. */
export function AmountField({ optional }: { optional?: boolean }) {
  const typed = parseRupees(useWatch({ name: 'amount' }));
  const paise = typed.ok ? typed.value : 0;
  const effect =
    paise > 0
      ? `Adds ${formatRupees(paise)} to their balance.`
      : `Takes ${formatRupees(-paise)} from their balance.`;
  const help = optional ? 'Leave it empty to pay nothing.' : 'A minus sign takes money back.';
  return (
    <TextField
      name="amount"
      label="Amount in rupees"
      rule={parseRupees}
      optional={optional}
      hint={paise ? effect : help}
    />
  );
}

interface Props {
  partnerId: string;
  partnerName: string | null;
  orderId?: string;
  onClose: () => void;
}

export function AdjustmentDialog({ partnerId, partnerName, orderId, onClose }: Props) {
  return (
    <FormDialog
      title={`Pay an adjustment to ${nameOf(partnerName)}`}
      defaults={{ amount: '', reason: '' }}
      submitLabel="Pay adjustment"
      done="Adjustment recorded"
      onClose={onClose}
      onSubmit={({ amount, reason }) =>
        api.post(`/ops/partners/${partnerId}/adjustments`, {
          amount: valueOf(parseRupees(amount)),
          reason,
          orderId,
        })
      }
    >
      <AmountField />
      <ReasonField hint="The partner reads this in Earnings." />
    </FormDialog>
  );
}
