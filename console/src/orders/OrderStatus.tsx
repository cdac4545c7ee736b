import type { DeskOrder } from '@partner/domain/contract/desk';
import { arrowUndo, lockClosed } from 'ionicons/icons';
import { Chip } from '@/ui/Chip';
import { STATUSES } from './wording';

export function OrderStatus({ order }: { order: Pick<DeskOrder, 'status' | 'locked' | 'returnState'> }) {
  const { tone, label } = STATUSES[order.status];
  return (
    <span className="inline-flex flex-wrap gap-1.5">
      <Chip tone={tone}>{label}</Chip>
      {order.locked && (
        <Chip tone="bad" icon={lockClosed}>
          Locked
        </Chip>
      )}
      {order.returnState === 'due' && (
        <Chip tone="waiting" icon={arrowUndo}>
          Return due
        </Chip>
      )}
    </span>
  );
}
