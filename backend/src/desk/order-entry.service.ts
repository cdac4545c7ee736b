import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import type { correctionBody, NewOrder, TripInput } from '@partner/domain/contract/desk';
import { isOpen } from '@partner/domain/rules/stages';
import type { z } from 'zod';
import type { StaffCaller } from '../common/access.ts';
import { Clock } from '../common/clock.ts';
import { DomainEvents } from '../common/domain-events.ts';
import { Idempotency, type Attempt } from '../common/idempotency.ts';
import { Refusal } from '../common/refusal.ts';
import { Database, only, type Tx } from '../database/database.ts';
import { OrderCodes } from '../orders/order-codes.service.ts';
import { lockWithWinner } from '../orders/order-queries.ts';
import { OrderRecords } from '../orders/order-records.service.ts';
import { paySum } from '../orders/order-views.ts';
import { orders, type OrderRow } from '../orders/orders.table.ts';
import { Realtime } from '../realtime/realtime.gateway.ts';
import { readSettings } from '../settings/settings.service.ts';
import { Audit } from '../staff/audit.service.ts';
import { CustomerCodes } from './customer-codes.service.ts';
import { sellers } from './sellers.table.ts';
import { planTrip } from './trips.ts';

type Correction = Omit<z.output<typeof correctionBody>, 'reason'>;

/** The columns that a correction really changes. The trip, and so the pay, can only grow. */
function changesFor(
  order: OrderRow,
  { tripKm, polyline, pickupArea, dropArea, ...details }: Correction,
  roadFactor: number,
) {
  const next = { ...order, ...details };
  const pickupMoved = next.pickupLat !== order.pickupLat || next.pickupLng !== order.pickupLng;
  const dropMoved = next.dropLat !== order.dropLat || next.dropLng !== order.dropLng;
  const moved = pickupMoved || dropMoved;
  const trip = planTrip(
    { ...next, tripKm, polyline: polyline === undefined && !moved ? order.polyline : polyline },
    roadFactor,
  );
  const wanted: Partial<OrderRow> = {
    ...details,
    polyline: trip.polyline,
    tripM: moved || tripKm || polyline ? Math.max(order.tripM, trip.tripM) : order.tripM,
    pickupArea: pickupArea ?? (pickupMoved || pickupArea === null ? trip.pickupArea : order.pickupArea),
    dropArea: dropArea ?? (dropMoved || dropArea === null ? trip.dropArea : order.dropArea),
  };
  const differs = ([name, value]: [string, unknown]) =>
    JSON.stringify(value) !== JSON.stringify(order[name as keyof OrderRow]);
  return { moved, changes: Object.fromEntries(Object.entries(wanted).filter(differs)) as Partial<OrderRow> };
}

@Injectable()
export class OrderEntry {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly idempotency: Idempotency,
    private readonly events: DomainEvents,
    private readonly realtime: Realtime,
    private readonly audit: Audit,
    private readonly codes: OrderCodes,
    private readonly records: OrderRecords,
    private readonly customerCodes: CustomerCodes,
  ) {}

  async quote(input: TripInput) {
    const settings = await readSettings(this.database.db);
    const { tripM, pickupArea, dropArea } = planTrip(input, settings.roadFactor);
    return { ...paySum({ ...settings, tripM }), pickupArea, dropArea };
  }

  /** The first offer is made in the same transaction. Gives the order's id. */
  create(attempt: Attempt, staff: StaffCaller, input: NewOrder, origin: string): Promise<string> {
    return this.idempotency.once(attempt, async (tx) => {
      const { basePay, perKm, roadFactor } = await readSettings(tx);
      const trip = planTrip(input, roadFactor);
      const id = randomUUID();
      const now = this.clock.now();
      const areas = {
        pickupArea: input.pickupArea ?? trip.pickupArea,
        dropArea: input.dropArea ?? trip.dropArea,
      };
      const times = { queuedAt: now, createdAt: now, updatedAt: now };
      const order = only(
        await tx
          .insert(orders)
          .values({ ...input, ...trip, ...areas, ...times, ...this.codes.first(id), id, basePay, perKm })
          .returning(),
      );
      await this.rememberSeller(tx, order);
      await this.records.log(tx, id, 'created', { staffName: staff.username });
      await this.audit.record(tx, staff, 'order.create', id);
      await this.customerCodes.send(tx, order, origin);
      await this.events.emitSerial('orderQueued', { tx, orderId: id, hadOffers: false });
      this.realtime.toStaff(tx, 'orders');
      return id;
    });
  }

  correct(
    staff: StaffCaller,
    id: string,
    { reason, ...correction }: z.output<typeof correctionBody>,
    origin: string,
  ): Promise<void> {
    return this.database.transaction(async (tx) => {
      const { order, assignment } = await lockWithWinner(tx, id);
      if (!isOpen(order.status)) throw new Refusal('wrong_stage');
      const { changes, moved } = changesFor(order, correction, (await readSettings(tx)).roadFactor);
      const fields = Object.keys(changes);
      if (fields.length === 0) return;
      // An offer already ringing describes the old trip, so the rounds start again.
      const requeue = moved && !assignment;
      const saved = assignment
        ? (await this.records.saveRide(tx, { order, assignment }, { order: changes })).order
        : await this.records.saveOrder(tx, order, requeue ? { ...changes, offerRound: 0 } : changes);
      if (fields.some((name) => /^(seller|pickup)/.test(name))) await this.rememberSeller(tx, saved);
      await this.records.log(tx, id, 'corrected', { staffName: staff.username }, { reason, fields });
      await this.audit.record(tx, staff, 'order.correct', id, { reason, fields });
      if (changes.customerPhone) await this.customerCodes.send(tx, saved, origin);
      if (requeue) await this.events.emitSerial('orderQueued', { tx, orderId: id, hadOffers: true });
    });
  }

  private async rememberSeller(tx: Tx, order: OrderRow): Promise<void> {
    const { sellerName, sellerPhone, pickupAddress, pickupArea, pickupLat, pickupLng } = order;
    const place = { pickupAddress, pickupArea, pickupLat, pickupLng, usedAt: this.clock.now() };
    await tx
      .insert(sellers)
      .values({ sellerName, sellerPhone, ...place })
      .onConflictDoUpdate({ target: [sellers.sellerPhone, sellers.sellerName], set: place });
  }
}
