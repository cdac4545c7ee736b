import { Injectable } from '@nestjs/common';
import type { Page } from '@partner/domain/contract/fields';
import type { InboxQuery, InboxSummary, InboxThread, ThreadDetail } from '@partner/domain/contract/support';
import { and, count, eq, isNotNull, isNull, lte, max } from 'drizzle-orm';
import type { StaffCaller } from '../common/access.ts';
import { Pager } from '../common/paging.ts';
import { found } from '../common/refusal.ts';
import { Database, only } from '../database/database.ts';
import { assignments, orders } from '../orders/orders.table.ts';
import { partners } from '../partners/partners.table.ts';
import { Realtime } from '../realtime/realtime.gateway.ts';
import { Audit } from '../staff/audit.service.ts';
import { deskMessage } from './message-views.ts';
import { supportMessages, supportThreads } from './support.table.ts';

const { partnerId: threadId, waitingSince, lastMessageAt, lastNumber } = supportThreads;

@Injectable()
export class Inbox {
  constructor(
    private readonly audit: Audit,
    private readonly database: Database,
    private readonly realtime: Realtime,
  ) {}

  async list(query: InboxQuery): Promise<Page<InboxThread>> {
    const waiting = query.state === 'waiting';
    const pager = new Pager(query, waiting ? waitingSince : lastMessageAt, threadId, {
      oldestFirst: waiting,
    });
    const rows = await this.database.db
      .select({
        thread: supportThreads,
        name: partners.name,
        phone: partners.phone,
        message: supportMessages,
        orderNumber: orders.number,
      })
      .from(supportThreads)
      .innerJoin(partners, eq(partners.id, threadId))
      .innerJoin(
        supportMessages,
        and(eq(supportMessages.partnerId, threadId), eq(supportMessages.number, lastNumber)),
      )
      .leftJoin(orders, eq(orders.id, supportMessages.orderId))
      .where(and(waiting ? isNotNull(waitingSince) : isNull(waitingSince), pager.where))
      .orderBy(...pager.orderBy)
      .limit(pager.limit);
    return pager.page(
      rows,
      ({ thread }) => [thread.waitingSince ?? thread.lastMessageAt, thread.partnerId],
      ({ thread, name, phone, ...last }) => ({
        partnerId: thread.partnerId,
        name,
        phone,
        waitingSince: thread.waitingSince?.toISOString() ?? null,
        lastMessage: deskMessage(last),
      }),
    );
  }

  async summary(): Promise<InboxSummary> {
    const { waiting, latestAt } = only(
      await this.database.db
        .select({ waiting: count(), latestAt: max(lastMessageAt) })
        .from(supportThreads)
        .where(isNotNull(waitingSince)),
    );
    return { waiting, latestAt: latestAt?.toISOString() ?? null };
  }

  async detail(partnerId: string): Promise<ThreadDetail> {
    const { partner, since, activeOrderId } = found(
      await this.database.db
        .select({ partner: partners, since: waitingSince, activeOrderId: assignments.orderId })
        .from(partners)
        .leftJoin(supportThreads, eq(threadId, partners.id))
        .leftJoin(assignments, and(eq(assignments.partnerId, partners.id), isNull(assignments.endedAt)))
        .where(eq(partners.id, partnerId)),
    );
    return {
      partnerId,
      name: partner.name,
      phone: partner.phone,
      status: partner.status,
      statusReason: partner.statusReason,
      closed: partner.closedAt !== null,
      waitingSince: since?.toISOString() ?? null,
      activeOrderId,
    };
  }

  /** For a message that needs no reply. A newer one than the agent saw keeps the thread waiting. */
  async markAnswered(staff: StaffCaller, partnerId: string, seenNumber: number): Promise<ThreadDetail> {
    await this.database.transaction(async (tx) => {
      const changed = await tx
        .update(supportThreads)
        .set({ waitingSince: null })
        .where(and(eq(threadId, partnerId), isNotNull(waitingSince), lte(lastNumber, seenNumber)))
        .returning();
      if (changed.length === 0) return;
      await this.audit.record(tx, staff, 'support.mark_answered', partnerId);
      this.realtime.toStaff(tx, 'support');
    });
    return this.detail(partnerId);
  }
}
