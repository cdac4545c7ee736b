import { Injectable } from '@nestjs/common';
import { pickupOf } from '@partner/domain/rules/geo';
import { cancelledMetres, payFor } from '@partner/domain/rules/pay';
import { isActive, isBeforePickup, isOpen } from '@partner/domain/rules/stages';
import { travelledMetres } from '@partner/domain/rules/travelled';
import { and, eq, sql } from 'drizzle-orm';
import { Clock } from '../common/clock.ts';
import { DomainEvents } from '../common/domain-events.ts';
import { Refusal } from '../common/refusal.ts';
import type { Tx } from '../database/database.ts';
import { Ledger } from '../earnings/ledger.service.ts';
import { fixesOf } from '../trails/trails.ts';
import { OrderCodes } from './order-codes.service.ts';
import { lockRide, lockWithWinner } from './order-queries.ts';
import { OrderRecords, type Actor } from './order-records.service.ts';
import { orderCode, paySum, type Ride } from './order-views.ts';
import { orderFlags } from './orders.table.ts';

/** Every way in which a ride ends short of delivery, and what each pays. */
@Injectable()
export class Endings {
  constructor(
    private readonly clock: Clock,
    private readonly events: DomainEvents,
    private readonly records: OrderRecords,
    private readonly codes: OrderCodes,
    private readonly ledger: Ledger,
  ) {}

  async close(
    tx: Tx,
    orderId: string,
    outcome: 'cancelled' | 'failed',
    actor: Actor,
    reason: string,
  ): Promise<void> {
    const { order, assignment } = await lockWithWinner(tx, orderId);
    if (!isOpen(order.status)) throw new Refusal('wrong_stage');
    const end = { endReason: reason, endedAt: this.clock.now() };
    let amount: number | undefined;
    if (!assignment) {
      await this.records.saveOrder(tx, order, { status: outcome, ...end });
      await this.events.emitSerial('orderCancelled', { tx, orderId });
    } else {
      const ride: Ride = { order, assignment: { ...assignment, outcome, ...end } };
      const pay = await this.payForDistance(tx, ride);
      const returnState = isBeforePickup(order.status) ? null : 'due';
      await this.records.saveRide(tx, ride, {
        order: { status: outcome, ...end },
        assignment: { outcome, ...end, returnState, ...pay },
      });
      await this.proposeWastedTrip(tx, ride);
      amount = pay?.earned;
    }
    await this.records.log(tx, orderId, outcome, actor, { reason, amount });
  }

  /** Puts a locked ride's order back in the queue, with a pickup code that its old partner cannot know. */
  async release(tx: Tx, ride: Ride, actor: Actor, reason: string | null): Promise<void> {
    const { order, assignment } = ride;
    if (assignment.outcome || !isActive(order.status)) throw new Refusal('wrong_stage');
    if (!isBeforePickup(order.status)) throw new Refusal('already_picked_up');
    const now = this.clock.now();
    await this.records.saveRide(tx, ride, {
      order: {
        status: 'offered',
        queuedAt: now,
        offerRound: 0,
        nextRoundAt: null,
        ...this.codes.renewed(order, 'picked_up'),
      },
      assignment: {
        outcome: 'released',
        endedAt: now,
        endReason: reason,
        pickupCodeHash: order.pickupCodeHash,
      },
    });
    await this.proposeWastedTrip(tx, ride);
    await this.records.log(tx, order.id, 'released', actor, { reason });
    await this.events.emitSerial('orderQueued', { tx, orderId: order.id, hadOffers: false });
  }

  /** Pings that arrive after the end may show a longer ride. */
  async topUp(tx: Tx, partnerId: string, orderId: string): Promise<void> {
    const ride = await lockRide(tx, partnerId, orderId);
    const pay = await this.payForDistance(tx, ride);
    if (!pay) return;
    await this.records.saveRide(tx, ride, { assignment: pay });
    const amount = pay.earned - ride.assignment.earned;
    await this.records.log(tx, orderId, 'topped_up', {}, { amount });
    // What late steps proposed is now partly paid.
    await tx
      .update(orderFlags)
      .set({ proposedAmount: sql`nullif(greatest(${orderFlags.proposedAmount} - ${amount}, 0), 0)` })
      .where(
        and(
          eq(orderFlags.orderId, orderId),
          eq(orderFlags.partnerId, partnerId),
          eq(orderFlags.kind, 'pay_review'),
        ),
      );
  }

  async confirmReturn(tx: Tx, orderId: string): Promise<void> {
    const { order, assignment } = await lockWithWinner(tx, orderId);
    if (!assignment?.returnState) throw new Refusal('wrong_stage');
    if (assignment.returnState === 'done') return;
    await this.records.saveRide(
      tx,
      { order, assignment },
      { assignment: { returnState: 'done', returnedAt: this.clock.now() } },
    );
    await this.records.log(tx, orderId, 'returned', {});
    // The way back is taken to be as long as the way out.
    const proposedAmount = Math.max(assignment.earned - order.basePay, 0) || null;
    await this.records.flag(tx, assignment, { kind: 'return_ride', proposedAmount });
  }

  /** Pays whatever a ride that was cut short after pickup is still owed. Null when that is nothing. */
  private async payForDistance(tx: Tx, { order, assignment }: Ride) {
    const { stageTimes, endedAt, outcome, partnerId } = assignment;
    if (!stageTimes.picked_up || !endedAt || outcome === 'delivered') return null;
    const start = { ...pickupOf(order), accuracyM: 0, at: Date.parse(stageTimes.picked_up) };
    const travelledM = travelledMetres(start, await fixesOf(tx, assignment, new Date(start.at), endedAt));
    const earnedM = cancelledMetres({
      travelledM,
      tripM: order.tripM,
      reachedDrop: Boolean(stageTimes.at_drop),
    });
    const earned = payFor(earnedM, order);
    if (earned <= assignment.earned) return null;
    await this.ledger.post(tx, {
      partnerId,
      type: 'delivery',
      amount: earned - assignment.earned,
      source: `cancellation:${order.id}:${earned}`,
      orderId: order.id,
      orderCode: orderCode(order),
      reason: assignment.endReason,
    });
    if (earned > paySum(order).payout) await this.records.flag(tx, assignment, { kind: 'pay_review' });
    return { earned, earnedM };
  }

  private async proposeWastedTrip(tx: Tx, { order, assignment }: Ride): Promise<void> {
    if (order.status === 'at_pickup')
      await this.records.flag(tx, assignment, { kind: 'wasted_trip', proposedAmount: order.basePay });
  }
}
