import type { Order, OrderFacts, PartnerOrderStatus, PaySum } from '@partner/domain/contract/orders';
import { payFor, type Rates } from '@partner/domain/rules/pay';
import { CODE_TRIES, needsCode, nextStage } from '@partner/domain/rules/stages';
import type { AssignmentRow, OrderRow } from './orders.table.ts';

/** An order with one partner's turn at it. */
export interface Ride {
  order: OrderRow;
  assignment: AssignmentRow;
}

export const orderCode = ({ number }: { number: number }): string => `MLD-${number}`;

export function paySum({ tripM, basePay, perKm }: Rates & { tripM: number }): PaySum {
  const payout = payFor(tripM, { basePay, perKm });
  return { tripM, tripKm: tripM / 1000, perKm, basePay, distancePay: payout - basePay, payout };
}

/** Null unless the order's next stage takes a code. */
export function attemptsLeft(order: Pick<OrderRow, 'status' | 'wrongTries'>): number | null {
  const stage = nextStage(order.status);
  return stage && needsCode(stage) ? CODE_TRIES[stage] - order.wrongTries : null;
}

function timestamps(order: OrderRow, assignment: AssignmentRow | null): OrderFacts['timestamps'] {
  const offered = order.createdAt.toISOString();
  if (!assignment) return { offered, ...(order.endedAt && { [order.status]: order.endedAt.toISOString() }) };
  const { acceptedAt, stageTimes, outcome, endedAt, returnedAt } = assignment;
  return {
    offered,
    accepted: acceptedAt.toISOString(),
    ...(outcome && { [outcome]: endedAt?.toISOString() }),
    ...stageTimes,
    ...(returnedAt && { returned: returnedAt.toISOString() }),
  };
}

export function orderFacts(order: OrderRow, assignment: AssignmentRow | null): OrderFacts {
  const tries = assignment?.outcome ? null : attemptsLeft(order);
  return {
    ...paySum(order),
    id: order.id,
    code: orderCode(order),
    version: order.version,
    category: order.category,
    itemsCount: order.itemsCount,
    sellerName: order.sellerName,
    pickupAddress: order.pickupAddress,
    pickupArea: order.pickupArea,
    pickupLat: order.pickupLat,
    pickupLng: order.pickupLng,
    dropArea: order.dropArea,
    dropLat: order.dropLat,
    dropLng: order.dropLng,
    polyline: order.polyline,
    locked: tries === 0,
    attemptsLeft: tries,
    returnState: assignment?.returnState ?? null,
    endReason: (assignment ?? order).endReason,
    timestamps: timestamps(order, assignment),
    createdAt: order.createdAt.toISOString(),
  };
}

/** About a kilometre: enough for a history row, and not the customer's door. */
const coarse = (degrees: number) => Math.round(degrees * 100) / 100;

export function partnerOrder({ order, assignment }: Ride): Order {
  const view: Order = {
    ...orderFacts(order, assignment),
    status: assignment.outcome ?? (order.status as PartnerOrderStatus),
    partnerId: assignment.partnerId,
    sellerPhone: order.sellerPhone,
    customerName: order.customerName,
    customerPhone: order.customerPhone,
    dropAddress: order.dropAddress,
    note: order.note,
    earned: assignment.earned,
    earnedM: assignment.earnedM,
  };
  if (!assignment.outcome) return view;
  return {
    ...view,
    sellerPhone: assignment.returnState === 'due' ? order.sellerPhone : null,
    customerName: null,
    customerPhone: null,
    dropAddress: null,
    note: null,
    dropLat: coarse(order.dropLat),
    dropLng: coarse(order.dropLng),
    polyline: null,
  };
}
