import { Injectable } from '@nestjs/common';
import type { OrderEventDetail, OrderEventKind } from '@partner/domain/contract/desk';
import { eq, isNull } from 'drizzle-orm';
import { Clock } from '../common/clock.ts';
import { only, type Tx } from '../database/database.ts';
import { Realtime } from '../realtime/realtime.gateway.ts';
import { partnerOrder, type Ride } from './order-views.ts';
import {
  assignments,
  orderEvents,
  orderFlags,
  orders,
  type AssignmentRow,
  type OrderRow,
} from './orders.table.ts';

/** Neither is set for the system or the seller. */
export interface Actor {
  partnerId?: string;
  staffName?: string;
}

type Flag = Pick<typeof orderFlags.$inferInsert, 'kind' | 'issue' | 'note' | 'proposedAmount'>;

/** Writes a locked order's rows, and tells its partner and the console once they are committed. */
@Injectable()
export class OrderRecords {
  constructor(
    private readonly clock: Clock,
    private readonly realtime: Realtime,
  ) {}

  async saveOrder(tx: Tx, order: OrderRow, changes: Partial<OrderRow>): Promise<OrderRow> {
    this.realtime.toStaff(tx, 'orders', 'attention');
    const next = { ...changes, version: order.version + 1, updatedAt: this.clock.now() };
    await tx.update(orders).set(next).where(eq(orders.id, order.id));
    return { ...order, ...next };
  }

  async saveRide(
    tx: Tx,
    ride: Ride,
    changes: { order?: Partial<OrderRow>; assignment?: Partial<AssignmentRow> },
  ): Promise<Ride> {
    const order = await this.saveOrder(tx, ride.order, changes.order ?? {});
    if (changes.assignment)
      await tx.update(assignments).set(changes.assignment).where(eq(assignments.id, ride.assignment.id));
    const saved = { order, assignment: { ...ride.assignment, ...changes.assignment } };
    this.realtime.toPartner(tx, ride.assignment.partnerId, 'order:update', partnerOrder(saved));
    return saved;
  }

  /** Adds to the order's timeline and gives the event's id. */
  async log(
    tx: Tx,
    orderId: string,
    kind: OrderEventKind,
    actor: Actor,
    detail: OrderEventDetail = {},
    occurredAt?: Date,
  ): Promise<string> {
    const receivedAt = this.clock.now();
    const event = { orderId, kind, ...actor, detail, occurredAt: occurredAt ?? receivedAt, receivedAt };
    return String(only(await tx.insert(orderEvents).values(event).returning({ id: orderEvents.id })).id);
  }

  /** A flag of the same kind that is still open is brought up to date instead. */
  async flag(
    tx: Tx,
    { orderId, partnerId }: { orderId: string; partnerId: string },
    flag: Flag,
  ): Promise<void> {
    this.realtime.toStaff(tx, 'orders', 'attention');
    await tx
      .insert(orderFlags)
      .values({ orderId, partnerId, ...flag, raisedAt: this.clock.now() })
      .onConflictDoUpdate({
        target: [orderFlags.orderId, orderFlags.partnerId, orderFlags.kind],
        targetWhere: isNull(orderFlags.resolvedAt),
        set: flag,
      });
  }

  /** Raised once a ride, or every further ping would undo staff's resolving it. */
  async flagMockedGps(tx: Tx, ride: { orderId: string; partnerId: string }): Promise<void> {
    const raised = await tx.select().from(orderFlags).where(eq(orderFlags.orderId, ride.orderId));
    if (raised.some((flag) => flag.kind === 'mocked_gps' && flag.partnerId === ride.partnerId)) return;
    await this.flag(tx, ride, { kind: 'mocked_gps' });
  }
}
