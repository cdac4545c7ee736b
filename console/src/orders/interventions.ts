import type { DeskOrderDetail } from '@partner/domain/contract/desk';
import { formatRupees } from '@partner/domain/rules/money';
import { isActive, isBeforePickup, isOpen } from '@partner/domain/rules/stages';
import {
  banOutline,
  checkmarkDoneOutline,
  closeCircleOutline,
  lockOpenOutline,
  megaphoneOutline,
} from 'ionicons/icons';
import { nameOf } from './wording';

/** An action that needs only a reason. It is fixed when its dialog opens, so it cannot turn into a later step. */
export interface Intervention {
  route: 'unlock' | 'confirm' | 'reoffer' | 'cancel' | 'fail';
  body?: { stage: 'picked_up' | 'delivered' };
  label: string;
  icon: string;
  consequence: string;
  done: string;
  /** The likely next step, shown as the main button. */
  urgent?: boolean;
  /** Ends the order; the partner reads the reason. */
  ends?: boolean;
}

function endingOf({ status }: DeskOrderDetail): string {
  if (status === 'offered') return 'Its offers are withdrawn. Nobody is paid.';
  if (status === 'accepted') return 'The partner is told at once. Nothing is paid before pickup.';
  if (status === 'at_pickup')
    return 'The partner has reached the seller, so pay for the wasted trip is proposed next.';
  const pay =
    status === 'at_drop' ? 'at least the full trip' : 'base pay plus the distance ridden since pickup';
  return `The partner is paid ${pay} and takes the goods back to the seller.`;
}

function confirmationOf({ status, payout, partnerName }: DeskOrderDetail): Intervention {
  const shared = { route: 'confirm', icon: checkmarkDoneOutline } as const;
  return isBeforePickup(status)
    ? {
        ...shared,
        body: { stage: 'picked_up' },
        label: 'Confirm pickup',
        consequence:
          'This stands in for the pickup code. First check with the seller that the partner has the goods.',
        done: 'Pickup confirmed',
      }
    : {
        ...shared,
        body: { stage: 'delivered' },
        label: 'Confirm delivery',
        consequence: `This stands in for the customer’s code and pays ${nameOf(partnerName)} ${formatRupees(payout)}. First check that the customer has the goods.`,
        done: 'Delivery confirmed',
      };
}

/** What can be done to the order as it stands. Support staff may only unlock and confirm. */
export function interventionsFor(order: DeskOrderDetail, dispatches: boolean): Intervention[] {
  const { status, locked } = order;
  const ending = { consequence: `${endingOf(order)} This cannot be undone.`, ends: true };
  const candidates: (Intervention | false)[] = [
    locked && {
      route: 'unlock',
      label: 'Unlock',
      icon: lockOpenOutline,
      consequence: `The old code stops working, and the partner gets fresh tries. The new code shows on the ${isBeforePickup(status) ? 'seller’s slip' : 'customer’s tracking page'}.`,
      done: 'Unlocked with a new code',
      urgent: true,
    },
    isActive(status) && confirmationOf(order),
    dispatches &&
      status === 'offered' && {
        route: 'reoffer',
        label: 'Re-offer',
        icon: megaphoneOutline,
        consequence: 'Offers start again from the nearest partner, including those who turned it down.',
        done: 'Offered again',
        urgent: order.attention.some(({ kind }) => kind === 'unaccepted'),
      },
    dispatches &&
      isActive(status) && {
        ...ending,
        route: 'fail',
        label: 'Mark as failed',
        icon: banOutline,
        done: 'Marked as failed',
      },
    dispatches &&
      isOpen(status) && {
        ...ending,
        route: 'cancel',
        label: 'Cancel order',
        icon: closeCircleOutline,
        done: 'Order cancelled',
      },
  ];
  return candidates.filter((candidate) => candidate !== false);
}
