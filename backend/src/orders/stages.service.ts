import { HttpStatus, Injectable } from '@nestjs/common';
import type { OrderEventDetail } from '@partner/domain/contract/desk';
import type { Order, Step } from '@partner/domain/contract/orders';
import {
  checkArrival,
  needsCode,
  nextStage,
  stopOf,
  type CodeStage,
  type Stage,
} from '@partner/domain/rules/stages';
import { clockGap, DAY } from '@partner/domain/rules/time';
import { eq } from 'drizzle-orm';
import { Clock } from '../common/clock.ts';
import { DomainEvents } from '../common/domain-events.ts';
import { Idempotency, type Attempt, type Outcome } from '../common/idempotency.ts';
import { Limits } from '../common/limits.ts';
import { Refusal } from '../common/refusal.ts';
import { Database, only, type Tx } from '../database/database.ts';
import { Ledger } from '../earnings/ledger.service.ts';
import { recordContact } from '../trails/trails.ts';
import { OrderCodes } from './order-codes.service.ts';
import { lockRide, rideOf } from './order-queries.ts';
import { OrderRecords, type Actor } from './order-records.service.ts';
import { attemptsLeft, orderCode, partnerOrder, paySum, type Ride } from './order-views.ts';
import { orderEvents } from './orders.table.ts';

const LATE_STEPS = { name: 'late-steps', max: 10, windowMs: 365 * DAY };

/** The tap's time on the server's clock, kept between the step before and its arrival. */
function stepTime({ assignment }: Ride, step: Step, now: Date): Date {
  if (!step.occurredAt) return now;
  const previous = Math.max(
    assignment.acceptedAt.getTime(),
    ...Object.values(assignment.stageTimes).map(Date.parse),
  );
  const tapped = step.occurredAt.getTime() + clockGap(step.sentAt, now);
  return new Date(Math.min(Math.max(tapped, previous), now.getTime()));
}

/** The fix and the tap are on the same phone clock, so the fix's age needs no correction. */
function measure({ order }: Ride, { stage, position, occurredAt, sentAt }: Step, now: Date) {
  const tappedAt = occurredAt ?? sentAt ?? now;
  const ageMs = tappedAt.getTime() - (position?.recordedAt ?? tappedAt).getTime();
  return checkArrival(stopOf(order, stage), position && { ...position, ageMs });
}

@Injectable()
export class Stages {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly idempotency: Idempotency,
    private readonly limits: Limits,
    private readonly events: DomainEvents,
    private readonly records: OrderRecords,
    private readonly codes: OrderCodes,
    private readonly ledger: Ledger,
  ) {}

  async take(attempt: Attempt, partnerId: string, orderId: string, step: Step): Promise<Order> {
    const arrivedAt = this.clock.now();
    const { status, recordId } = await this.idempotency.outcomeOf(attempt, async (tx) => {
      const ride = await lockRide(tx, partnerId, orderId);
      const { outcome } = ride.assignment;
      return outcome && outcome !== 'delivered'
        ? this.keepLateStep(tx, ride, step, arrivedAt)
        : this.judge(tx, ride, step, arrivedAt);
    });
    const { db } = this.database;
    await recordContact(db, partnerId, arrivedAt);
    if (status === HttpStatus.OK) return partnerOrder(await rideOf(db, partnerId, orderId));
    if (status === HttpStatus.CONFLICT) throw new Refusal('wrong_stage');
    const { detail } = only(
      await db
        .select()
        .from(orderEvents)
        .where(eq(orderEvents.id, Number(recordId))),
    );
    throw new Refusal(status === HttpStatus.LOCKED ? 'locked' : 'wrong_code', {
      attemptsLeft: detail.attemptsLeft,
    });
  }

  /** Moves a locked ride on to its next stage. A delivery is paid in the same transaction. */
  async advance(
    tx: Tx,
    ride: Ride,
    stage: Stage,
    actor: Actor,
    detail: OrderEventDetail,
    at: Date,
  ): Promise<string> {
    const { order, assignment } = ride;
    const moved = { status: stage, wrongTries: 0 };
    const stageTimes = { ...assignment.stageTimes, [stage]: at.toISOString() };
    if (stage !== 'delivered') {
      await this.records.saveRide(tx, ride, { order: moved, assignment: { stageTimes } });
      return this.records.log(tx, order.id, stage, actor, detail, at);
    }
    const { partnerId } = assignment;
    const endedAt = this.clock.now();
    const amount = paySum(order).payout;
    await this.records.saveRide(tx, ride, {
      order: { ...moved, endedAt },
      assignment: { stageTimes, outcome: 'delivered', endedAt, earned: amount, earnedM: order.tripM },
    });
    const source = `delivery:${order.id}`;
    await this.ledger.post(tx, {
      partnerId,
      type: 'delivery',
      amount,
      source,
      completesDelivery: true,
      orderId: order.id,
      orderCode: orderCode(order),
    });
    await this.events.emitSerial('deliveryConfirmed', { tx, partnerId, orderId: order.id, tappedAt: at });
    return this.records.log(tx, order.id, stage, actor, { ...detail, amount }, at);
  }

  private async judge(tx: Tx, ride: Ride, step: Step, now: Date): Promise<Outcome> {
    const { order, assignment } = ride;
    const { stage, overrideReason, position } = step;
    if (stage !== nextStage(order.status)) throw new Refusal('wrong_stage');
    const { near, distanceM } = measure(ride, step, now);
    const detail: OrderEventDetail = { distanceM, mocked: position?.mocked };
    const at = stepTime(ride, step, now);
    if (needsCode(stage)) {
      if (attemptsLeft(order) === 0) throw new Refusal('locked', { attemptsLeft: 0 });
      if (!this.codeMatches(ride, stage, step)) return this.spendTry(tx, ride, stage, at);
    } else if (!near) {
      if (!overrideReason) throw new Refusal('too_far', { distanceM });
      detail.overrideReason = overrideReason;
    }
    if (position?.mocked) await this.records.flagMockedGps(tx, assignment);
    const recordId = await this.advance(tx, ride, stage, { partnerId: assignment.partnerId }, detail, at);
    return { status: HttpStatus.OK, recordId };
  }

  private codeMatches({ order, assignment }: Ride, stage: CodeStage, { code }: Step): boolean {
    const hash =
      stage === 'delivered' ? order.deliveryOtpHash : (assignment.pickupCodeHash ?? order.pickupCodeHash);
    return this.codes.matches(order.id, stage, code ?? '', hash);
  }

  private async spendTry(tx: Tx, ride: Ride, stage: CodeStage, at: Date): Promise<Outcome> {
    const { order, assignment } = await this.records.saveRide(tx, ride, {
      order: { wrongTries: ride.order.wrongTries + 1 },
    });
    const left = attemptsLeft(order) ?? 0;
    const actor = { partnerId: assignment.partnerId };
    const recordId = await this.records.log(
      tx,
      order.id,
      'wrong_code',
      actor,
      { stage, attemptsLeft: left },
      at,
    );
    if (left > 0) return { status: HttpStatus.UNPROCESSABLE_ENTITY, recordId };
    await this.records.log(tx, order.id, 'locked', {}, { stage });
    return { status: HttpStatus.LOCKED, recordId };
  }

  /** The partner worked on without signal while staff ended the ride. That stands, but the work may be owed pay. */
  private async keepLateStep(tx: Tx, ride: Ride, step: Step, now: Date): Promise<Outcome> {
    const { order, assignment } = ride;
    const { stage, overrideReason } = step;
    if (assignment.stageTimes[stage]) throw new Refusal('wrong_stage');
    // A 429 would make the phone retry a step that can never pass.
    await this.limits.spend(tx, LATE_STEPS, assignment.id).catch((error: unknown) => {
      throw error instanceof Refusal ? new Refusal('wrong_stage') : error;
    });
    const codeMatched = needsCode(stage) ? this.codeMatches(ride, stage, step) : undefined;
    const detail = { stage, overrideReason, codeMatched, distanceM: measure(ride, step, now).distanceM };
    const recordId = await this.records.log(
      tx,
      order.id,
      'late_step',
      { partnerId: assignment.partnerId },
      detail,
      stepTime(ride, step, now),
    );
    const worth = stage === 'at_drop' || stage === 'delivered' ? paySum(order).payout : order.basePay;
    await this.records.flag(tx, assignment, {
      kind: 'pay_review',
      proposedAmount: Math.max(worth - assignment.earned, 0) || null,
    });
    if (codeMatched) await this.followGoods(tx, ride, stage);
    return { status: HttpStatus.CONFLICT, recordId };
  }

  /** A right code shows who has the goods, which staff could not know when they ended the order. */
  private async followGoods(tx: Tx, ride: Ride, stage: Stage): Promise<void> {
    const { outcome, returnState } = ride.assignment;
    // The slip of a released order serves its next partner, so it cannot confirm this one's return.
    if (outcome === 'released' || returnState === 'done') return;
    await this.records.saveRide(tx, ride, {
      assignment: { returnState: stage === 'picked_up' ? 'due' : null },
    });
  }
}
