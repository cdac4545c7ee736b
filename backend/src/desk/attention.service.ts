import { Injectable } from '@nestjs/common';
import type { AttentionItem, resolveBody } from '@partner/domain/contract/desk';
import { SILENT_AFTER_MS, UNACCEPTED_AFTER_MS } from '@partner/domain/rules/dispatch';
import { ACTIVE_STATUSES } from '@partner/domain/rules/stages';
import { and, eq, gt, inArray, isNull, lt, or } from 'drizzle-orm';
import type { z } from 'zod';
import type { StaffCaller } from '../common/access.ts';
import { Clock } from '../common/clock.ts';
import { Idempotency, type Attempt } from '../common/idempotency.ts';
import { found, Refusal } from '../common/refusal.ts';
import { Database } from '../database/database.ts';
import { Adjustments } from '../earnings/adjustments.service.ts';
import { lockOrder, selectOrders, type OrderWithPartner } from '../orders/order-queries.ts';
import { OrderRecords } from '../orders/order-records.service.ts';
import { attemptsLeft, orderCode } from '../orders/order-views.ts';
import { orderFlags, orders } from '../orders/orders.table.ts';
import { partners } from '../partners/partners.table.ts';
import { Realtime } from '../realtime/realtime.gateway.ts';
import { Audit } from '../staff/audit.service.ts';
import { positions } from '../trails/trails.table.ts';
import { isSilent } from './desk-views.ts';

/** Of each sort. More appear as staff work through these. */
const SHOWN = 500;

function troublesOf(row: OrderWithPartner, now: Date): AttentionItem[] {
  const { order, partner, position } = row;
  const since = {
    unaccepted: order.status === 'offered' && order.queuedAt,
    locked: attemptsLeft(order) === 0 && order.updatedAt,
    partner_silent: isSilent(row, now) && position?.contactAt,
  };
  const about = {
    orderId: order.id,
    orderCode: orderCode(order),
    partnerId: partner?.id ?? null,
    partnerName: partner?.name ?? null,
  };
  return (Object.keys(since) as (keyof typeof since)[]).flatMap((kind) => {
    const time = since[kind];
    return time
      ? {
          ...about,
          kind,
          flagId: null,
          issue: null,
          note: null,
          proposedAmount: null,
          since: time.toISOString(),
        }
      : [];
  });
}

@Injectable()
export class Attention {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly idempotency: Idempotency,
    private readonly realtime: Realtime,
    private readonly audit: Audit,
    private readonly records: OrderRecords,
    private readonly adjustments: Adjustments,
  ) {}

  /** Longest waiting first, for all orders or one. */
  async list(orderId?: string): Promise<AttentionItem[]> {
    const { db } = this.database;
    const ofOrder = orderId ? eq(orders.id, orderId) : undefined;
    const unaccepted = and(
      eq(orders.status, 'offered'),
      lt(orders.queuedAt, this.clock.after(-UNACCEPTED_AFTER_MS)),
    );
    const stuck = and(
      inArray(orders.status, ACTIVE_STATUSES),
      or(gt(orders.wrongTries, 0), lt(positions.contactAt, this.clock.after(-SILENT_AFTER_MS))),
    );
    const troubled = await selectOrders(db, and(ofOrder, isNull(orders.endedAt), or(unaccepted, stuck)))
      .orderBy(orders.createdAt)
      .limit(SHOWN);
    const flagged = await db
      .select({ flag: orderFlags, number: orders.number, partnerName: partners.name })
      .from(orderFlags)
      .innerJoin(orders, eq(orders.id, orderFlags.orderId))
      .innerJoin(partners, eq(partners.id, orderFlags.partnerId))
      .where(and(ofOrder, isNull(orderFlags.resolvedAt)))
      .orderBy(orderFlags.raisedAt)
      .limit(SHOWN);
    const flags = flagged.map(({ flag, number, partnerName }): AttentionItem => {
      const { id, raisedAt, resolvedAt: _open, ...facts } = flag;
      return {
        ...facts,
        flagId: id,
        orderCode: orderCode({ number }),
        partnerName,
        since: raisedAt.toISOString(),
      };
    });
    const now = this.clock.now();
    return [...troubled.flatMap((row) => troublesOf(row, now)), ...flags].sort((a, b) =>
      a.since.localeCompare(b.since),
    );
  }

  async resolve(
    attempt: Attempt,
    staff: StaffCaller,
    flagId: string,
    { reason, amount }: z.output<typeof resolveBody>,
  ): Promise<void> {
    await this.idempotency.once(attempt, async (tx) => {
      const { orderId, partnerId, kind } = found(
        await tx.select().from(orderFlags).where(eq(orderFlags.id, flagId)),
      );
      if (staff.role === 'support' && (amount || kind !== 'issue')) throw new Refusal('forbidden');
      const order = await lockOrder(tx, orderId);
      const resolved = await tx
        .update(orderFlags)
        .set({ resolvedAt: this.clock.now() })
        .where(and(eq(orderFlags.id, flagId), isNull(orderFlags.resolvedAt)))
        .returning();
      // Two staff may answer one flag, and it must not be paid twice.
      if (resolved.length === 0) throw new Refusal('already_resolved');
      if (amount)
        await this.adjustments.pay(tx, staff, {
          partnerId,
          amount,
          reason,
          order: { id: orderId, code: orderCode(order) },
        });
      await this.records.log(tx, orderId, 'resolved', { staffName: staff.username }, { reason, amount });
      await this.audit.record(tx, staff, 'order.resolve', orderId, { kind, reason, amount });
      this.realtime.toStaff(tx, 'orders', 'attention');
      return flagId;
    });
  }
}
