import type { IssueBody, PaySum } from '@partner/domain/contract/orders';
import { formatRupees } from '@partner/domain/rules/money';
import { paidKm } from '@partner/domain/rules/pay';
import type { OrderStatus, OverrideReason } from '@partner/domain/rules/stages';
import type { Tone } from '@/ui/Chip';

export const STATUSES: Record<OrderStatus, { label: string; tone: Tone }> = {
  offered: { label: 'Waiting', tone: 'waiting' },
  accepted: { label: 'Accepted', tone: 'moving' },
  at_pickup: { label: 'At pickup', tone: 'moving' },
  picked_up: { label: 'Picked up', tone: 'moving' },
  at_drop: { label: 'At drop', tone: 'moving' },
  delivered: { label: 'Delivered', tone: 'good' },
  cancelled: { label: 'Cancelled', tone: 'neutral' },
  failed: { label: 'Failed', tone: 'bad' },
};

export const ISSUES: Record<IssueBody['reason'], string> = {
  customer_unavailable: 'Customer unavailable',
  seller_closed: 'Seller closed',
  address_wrong: 'Address wrong',
  breakdown: 'Breakdown or accident',
  step_refused: 'A step saved without signal was refused',
};

export const OVERRIDES: Record<OverrideReason, string> = {
  wrong_pin: 'the pin is in the wrong place',
  no_gps: 'GPS is not working',
  met_elsewhere: 'they met somewhere else',
};

export const paySumText = ({ basePay, tripM, perKm }: Pick<PaySum, 'basePay' | 'tripM' | 'perKm'>): string =>
  `${formatRupees(basePay)} base + ${paidKm(tripM)} km × ${formatRupees(perKm)}`;

export const itemsText = (count: number): string => `${count} ${count === 1 ? 'item' : 'items'}`;

/** A partner's name is gone once their account is erased. */
export const nameOf = (name: string | null): string => name ?? 'Former partner';

export const orderHref = (id: string): string => `/orders/?id=${id}`;
