import type { DeskOrder, DeskPartner } from '@partner/domain/contract/desk';
import { SILENT_AFTER_MS } from '@partner/domain/rules/dispatch';
import { isActive } from '@partner/domain/rules/stages';
import type { OrderWithPartner } from '../orders/order-queries.ts';
import { orderFacts } from '../orders/order-views.ts';
import { positionView } from '../trails/trails.ts';

export const isSilent = ({ order, position }: OrderWithPartner, now: Date): boolean =>
  isActive(order.status) && now.getTime() - (position?.contactAt.getTime() ?? 0) > SILENT_AFTER_MS;

export const deskOrder = ({ order, assignment, partner }: OrderWithPartner): DeskOrder => ({
  ...orderFacts(order, assignment),
  status: order.status,
  partnerId: partner?.id ?? null,
  partnerName: partner?.name ?? null,
  sellerPhone: order.sellerPhone,
  customerName: order.customerName,
  customerPhone: order.customerPhone,
  dropAddress: order.dropAddress,
  note: order.note,
});

export function deskPartner(row: OrderWithPartner, now: Date): DeskPartner | null {
  if (!row.partner) return null;
  const { id, name, phone, vehicleType, vehicleNumber } = row.partner;
  // An old order's page must not follow its partner around.
  const live = isActive(row.order.status) ? row.position : null;
  const contactAt = live?.contactAt.toISOString() ?? null;
  return {
    id,
    name,
    phone,
    vehicleType,
    vehicleNumber,
    position: positionView(live),
    contactAt,
    silent: isSilent(row, now),
  };
}
