import type { AttentionItem } from '@partner/domain/contract/desk';
import { formatRupees, parseRupees } from '@partner/domain/rules/money';
import { api } from '@/lib/api';
import { valueOf } from '@/lib/rules';
import { useMay } from '@/lib/session';
import { AmountField } from '@/orders/AdjustmentDialog';
import { nameOf } from '@/orders/wording';
import { FormDialog, ReasonField } from '@/ui/FormDialog';
import { titleOf } from './kinds';

const paiseOf = (typed: string) => (typed.trim() && valueOf(parseRupees(typed))) || undefined;

export function ResolveDialog({ item, onClose }: { item: AttentionItem; onClose: () => void }) {
  const pays = useMay('operations');
  return (
    <FormDialog
      title={titleOf(item)}
      description={`${nameOf(item.partnerName)} on ${item.orderCode}. Resolving takes it off the list and leaves the order as it is.`}
      defaults={{ amount: pays && item.proposedAmount ? formatRupees(item.proposedAmount) : '', reason: '' }}
      submitLabel="Resolve"
      done="Resolved"
      onClose={onClose}
      onSubmit={({ amount, reason }) =>
        api.post(`/ops/attention/${item.flagId}/resolve`, { reason, amount: paiseOf(amount) })
      }
    >
      {pays && <AmountField optional />}
      <ReasonField hint={pays ? 'With an amount, the partner reads this in Earnings.' : undefined} />
    </FormDialog>
  );
}
