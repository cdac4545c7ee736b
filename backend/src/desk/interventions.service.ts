import { Injectable } from '@nestjs/common';
import { isBeforePickup, needsCode, nextStage, type CodeStage } from '@partner/domain/rules/stages';
import { eq } from 'drizzle-orm';
import type { StaffCaller } from '../common/access.ts';
import { Clock } from '../common/clock.ts';
import { DomainEvents } from '../common/domain-events.ts';
import { Idempotency, type Attempt } from '../common/idempotency.ts';
import { Refusal } from '../common/refusal.ts';
import { only, type Tx } from '../database/database.ts';
import { Endings } from '../orders/endings.service.ts';
import { OrderCodes } from '../orders/order-codes.service.ts';
import { lockOrder, lockWithWinner, selectOrders } from '../orders/order-queries.ts';
import { OrderRecords, type Actor } from '../orders/order-records.service.ts';
import { attemptsLeft, type Ride } from '../orders/order-views.ts';
import { orders } from '../orders/orders.table.ts';
import { Stages } from '../orders/stages.service.ts';
import { Audit } from '../staff/audit.service.ts';
import { CustomerCodes } from './customer-codes.service.ts';
import { isSilent } from './desk-views.ts';

/** One staff member's action on one order. */
export interface Intervention {
  attempt: Attempt;
  staff: StaffCaller;
  orderId: string;
  reason: string;
}

async function lockActiveRide(tx: Tx, orderId: string): Promise<Ride> {
  const { order, assignment } = await lockWithWinner(tx, orderId);
  if (!assignment || assignment.outcome) throw new Refusal('wrong_stage');
  return { order, assignment };
}

@Injectable()
export class Interventions {
  constructor(
    private readonly clock: Clock,
    private readonly idempotency: Idempotency,
    private readonly events: DomainEvents,
    private readonly audit: Audit,
    private readonly codes: OrderCodes,
    private readonly records: OrderRecords,
    private readonly stages: Stages,
    private readonly endings: Endings,
    private readonly customerCodes: CustomerCodes,
  ) {}

  cancel(call: Intervention) {
    return this.audited('cancel', call, (tx, actor) =>
      this.endings.close(tx, call.orderId, 'cancelled', actor, call.reason),
    );
  }

  fail(call: Intervention) {
    return this.audited('fail', call, (tx, actor) =>
      this.endings.close(tx, call.orderId, 'failed', actor, call.reason),
    );
  }

  release(call: Intervention, force: boolean) {
    return this.audited('release', call, async (tx, actor) => {
      const ride = await lockActiveRide(tx, call.orderId);
      const silent = isSilent(only(await selectOrders(tx, eq(orders.id, call.orderId))), this.clock.now());
      if (silent && !force && isBeforePickup(ride.order.status)) throw new Refusal('partner_silent');
      await this.endings.release(tx, ride, actor, call.reason);
    });
  }

  /** Asks again, from the nearest, those who turned the order down. */
  reoffer(call: Intervention) {
    return this.audited('reoffer', call, async (tx, actor) => {
      const order = await lockOrder(tx, call.orderId);
      if (order.status !== 'offered') throw new Refusal('wrong_stage');
      const now = this.clock.now();
      await this.records.saveOrder(tx, order, {
        reofferedAt: now,
        queuedAt: now,
        offerRound: 0,
        nextRoundAt: now,
      });
      await this.records.log(tx, order.id, 'reoffered', actor, { reason: call.reason });
      await this.events.emitSerial('orderQueued', { tx, orderId: order.id, hadOffers: false });
    });
  }

  unlock(call: Intervention, origin: string) {
    return this.audited('unlock', call, async (tx, actor) => {
      const ride = await lockActiveRide(tx, call.orderId);
      const stage = nextStage(ride.order.status);
      if (!stage || !needsCode(stage) || attemptsLeft(ride.order) !== 0) throw new Refusal('not_locked');
      const { order } = await this.records.saveRide(tx, ride, {
        order: this.codes.renewed(ride.order, stage),
      });
      await this.records.log(tx, order.id, 'unlocked', actor, { stage, reason: call.reason });
      if (stage === 'delivered') await this.customerCodes.send(tx, order, origin);
    });
  }

  /** Stands in for a code. A dead phone cannot report its arrival either, so that step is taken too. */
  confirm(call: Intervention, stage: CodeStage) {
    return this.audited('confirm', call, async (tx, actor) => {
      for (const step of [stage === 'picked_up' ? 'at_pickup' : 'at_drop', stage] as const) {
        const ride = await lockActiveRide(tx, call.orderId);
        if (nextStage(ride.order.status) === step)
          await this.stages.advance(tx, ride, step, actor, { reason: call.reason }, this.clock.now());
        else if (step === stage) throw new Refusal('wrong_stage');
      }
    });
  }

  private audited(
    action: string,
    call: Intervention,
    work: (tx: Tx, actor: Actor) => Promise<void>,
  ): Promise<string> {
    const { attempt, staff, orderId, reason } = call;
    return this.idempotency.once(attempt, async (tx) => {
      await work(tx, { staffName: staff.username });
      await this.audit.record(tx, staff, `order.${action}`, orderId, { reason });
      return orderId;
    });
  }
}
