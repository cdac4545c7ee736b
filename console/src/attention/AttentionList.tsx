import type { AttentionItem } from '@partner/domain/contract/desk';
import { formatRupees } from '@partner/domain/rules/money';
import { ISSUES } from '@/orders/wording';
import { Ago } from '@/ui/Ago';
import { Chip } from '@/ui/Chip';
import { keyOf, KINDS } from './kinds';

const summaryOf = ({ issue, partnerName, proposedAmount }: AttentionItem) =>
  [issue && ISSUES[issue], partnerName, proposedAmount && `${formatRupees(proposedAmount)} proposed`]
    .filter(Boolean)
    .join(' · ');

interface Props {
  items: AttentionItem[];
  orderId: string | undefined;
  onChoose: (orderId: string) => void;
}

export function AttentionList({ items, orderId, onChoose }: Props) {
  return (
    <ul aria-label="Needs attention" className="divide-y">
      {items.map((item) => (
        <li key={keyOf(item)}>
          <button
            type="button"
            aria-current={item.orderId === orderId}
            onClick={() => onChoose(item.orderId)}
            className="w-full space-y-1 border-l-4 border-transparent px-4 py-3.5 text-left text-sm -outline-offset-2 hover:bg-page aria-current:border-brand aria-current:bg-tint"
          >
            <span className="flex flex-wrap items-center gap-x-3 gap-y-1">
              <b className="text-base font-semibold">{item.orderCode}</b>
              <Chip tone={KINDS[item.kind].tone}>{KINDS[item.kind].label}</Chip>
              <span className="ml-auto text-muted">
                <Ago at={item.since} />
              </span>
            </span>
            <span className="block wrap-anywhere text-muted">{summaryOf(item) || 'No partner yet'}</span>
          </button>
        </li>
      ))}
    </ul>
  );
}
