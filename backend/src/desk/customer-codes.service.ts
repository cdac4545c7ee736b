import { Injectable } from '@nestjs/common';
import type { CustomerCode } from '@partner/domain/contract/desk';
import { isOpen } from '@partner/domain/rules/stages';
import type { StaffCaller } from '../common/access.ts';
import { DomainEvents } from '../common/domain-events.ts';
import { Refusal } from '../common/refusal.ts';
import { Database, type Tx } from '../database/database.ts';
import { OrderCodes } from '../orders/order-codes.service.ts';
import { lockOrder } from '../orders/order-queries.ts';
import { orderCode } from '../orders/order-views.ts';
import type { OrderRow } from '../orders/orders.table.ts';
import { Audit } from '../staff/audit.service.ts';

/** The two ways in which the code reaches a customer who cannot open the tracking page. */
@Injectable()
export class CustomerCodes {
  constructor(
    private readonly database: Database,
    private readonly events: DomainEvents,
    private readonly codes: OrderCodes,
    private readonly audit: Audit,
  ) {}

  send(tx: Tx, order: OrderRow, origin: string): Promise<void> {
    return this.events.emitSerial('customerCodeIssued', {
      tx,
      phone: order.customerPhone,
      ...this.facts(order, origin),
    });
  }

  show(staff: StaffCaller, orderId: string, origin: string): Promise<CustomerCode> {
    return this.database.transaction(async (tx) => {
      const order = await lockOrder(tx, orderId);
      if (!isOpen(order.status)) throw new Refusal('wrong_stage');
      await this.audit.record(tx, staff, 'order.show_code', orderId);
      const { orderCode, deliveryOtp, trackingUrl } = this.facts(order, origin);
      const text = [
        `অর্ডার ${orderCode}: জিনিস হাতে পেলে ডেলিভারি পার্টনারকে কোড ${deliveryOtp} বলুন।`,
        `Order ${orderCode}: tell the delivery partner code ${deliveryOtp} once you have the goods.`,
        trackingUrl,
      ].join('\n');
      return { deliveryOtp, text };
    });
  }

  private facts(order: OrderRow, origin: string) {
    return {
      orderCode: orderCode(order),
      deliveryOtp: this.codes.code(order, 'delivered'),
      trackingUrl: this.codes.url(origin, order.id, 'track'),
    };
  }
}
