import type { AttentionItem } from '@partner/domain/contract/desk';
import { formatRupees } from '@partner/domain/rules/money';
import { useMay } from '@/lib/session';
import { Ago } from '@/ui/Ago';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';
import { KINDS, titleOf } from './kinds';

export function Trouble({ item, onResolve }: { item: AttentionItem; onResolve: () => void }) {
  const { tone, advice } = KINDS[item.kind];
  const mayResolve = useMay('operations') || item.kind === 'issue';
  return (
    <Notice tone={tone}>
      <div className="flex flex-wrap items-center justify-between gap-x-4 gap-y-2">
        <div className="min-w-0 grow basis-56">
          <p>
            <b className="font-semibold">{titleOf(item)}</b> · <Ago at={item.since} />
          </p>
          {item.note && <p className="whitespace-pre-line">“{item.note}”</p>}
          <p>
            {advice} {item.proposedAmount !== null && `Proposed: ${formatRupees(item.proposedAmount)}.`}
          </p>
        </div>
        {item.flagId && mayResolve && (
          <Button small onClick={onResolve}>
            {item.proposedAmount === null ? 'Resolve' : 'Settle pay'}
          </Button>
        )}
      </div>
    </Notice>
  );
}
