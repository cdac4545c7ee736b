import { Injectable } from '@nestjs/common';
import type { Slip, Tracking } from '@partner/domain/contract/tracking';
import { dropOf, pickupOf } from '@partner/domain/rules/geo';
import { isActive, isBeforePickup, isOpen } from '@partner/domain/rules/stages';
import { eq } from 'drizzle-orm';
import { Clock } from '../common/clock.ts';
import { found } from '../common/refusal.ts';
import { Database } from '../database/database.ts';
import { Endings } from '../orders/endings.service.ts';
import { OrderCodes } from '../orders/order-codes.service.ts';
import { selectOrders, type OrderWithPartner } from '../orders/order-queries.ts';
import { orderFacts } from '../orders/order-views.ts';
import { orders } from '../orders/orders.table.ts';
import { positionView } from '../trails/trails.ts';

/** What the customer and the seller see. The link is their only credential, and each shows only its own code. */
@Injectable()
export class PublicPages {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly codes: OrderCodes,
    private readonly endings: Endings,
  ) {}

  async tracking(token: string): Promise<Tracking> {
    const row = await this.find('trackingHash', token);
    const { order } = row;
    const open = isOpen(order.status);
    return {
      ...this.shared(row, open),
      deliveryOtp: open ? this.codes.code(order, 'delivered') : null,
      position: isActive(order.status) ? positionView(row.position) : null,
      route: open ? { pickup: pickupOf(order), drop: dropOf(order), polyline: order.polyline } : null,
    };
  }

  async slip(token: string): Promise<Slip> {
    const row = await this.find('sellerHash', token);
    const { order } = row;
    const returnState = row.assignment?.returnState ?? null;
    const awaitsPickup = order.status === 'offered' || isBeforePickup(order.status);
    return {
      ...this.shared(row, isOpen(order.status) || returnState === 'due'),
      pickupCode: awaitsPickup ? this.codes.code(order, 'picked_up') : null,
      returnState,
    };
  }

  async confirmReturn(token: string): Promise<Slip> {
    const { order } = await this.find('sellerHash', token);
    await this.database.transaction((tx) => this.endings.confirmReturn(tx, order.id));
    return this.slip(token);
  }

  private async find(link: 'trackingHash' | 'sellerHash', token: string): Promise<OrderWithPartner> {
    return found(await selectOrders(this.database.db, eq(orders[link], this.codes.linkHash(token))));
  }

  private shared({ order, assignment, partner }: OrderWithPartner, showPartner: boolean) {
    const { code, category, itemsCount, sellerName, dropArea, timestamps } = orderFacts(order, assignment);
    return {
      code,
      category,
      itemsCount,
      sellerName,
      dropArea,
      timestamps,
      status: order.status,
      partner:
        showPartner && partner
          ? { name: partner.name, vehicleType: partner.vehicleType, vehicleNumber: partner.vehicleNumber }
          : null,
      serverTime: this.clock.now().toISOString(),
    };
  }
}
