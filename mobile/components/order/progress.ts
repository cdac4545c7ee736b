import type { Order } from '@partner/domain/contract/orders';
import { dropOf, pickupOf, type Point } from '@partner/domain/rules/geo';
import { isBeforePickup, nextStage, STAGES, type Stage } from '@partner/domain/rules/stages';
import type { Delivery } from '@/services/state';

export interface Stop {
  kind: 'pickup' | 'drop';
  point: Point;
  name: string | null;
  address: string | null;
  area: string;
  phone: string | null;
}

export const sellerOf = (order: Order): Stop => ({
  kind: 'pickup',
  point: pickupOf(order),
  name: order.sellerName,
  address: order.pickupAddress,
  area: order.pickupArea,
  phone: order.sellerPhone,
});

export const customerOf = (order: Order): Stop => ({
  kind: 'drop',
  point: dropOf(order),
  name: order.customerName,
  address: order.dropAddress,
  area: order.dropArea,
  phone: order.customerPhone,
});

export const legOf = ({ status }: Delivery): Stop['kind'] => (isBeforePickup(status) ? 'pickup' : 'drop');

export const stopOn = (order: Order, leg: Stop['kind']): Stop =>
  leg === 'pickup' ? sellerOf(order) : customerOf(order);

export type StepState = 'confirmed' | 'saved' | 'refused' | 'current' | 'later';

/** Only the server's word makes a step `confirmed`. */
export function stepState(delivery: Delivery, stage: Stage): StepState {
  const awaited = nextStage(delivery.order.status);
  if (awaited === null || STAGES.indexOf(stage) < STAGES.indexOf(awaited)) return 'confirmed';
  if (delivery.refused?.stage === stage || (stage === awaited && delivery.order.locked)) return 'refused';
  if (delivery.saved.includes(stage)) return 'saved';
  return stage === delivery.next ? 'current' : 'later';
}
