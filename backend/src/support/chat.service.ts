import { Injectable } from '@nestjs/common';
import type { Page, PageQuery } from '@partner/domain/contract/fields';
import type { MessageBody, ThreadState } from '@partner/domain/contract/support';
import { parseMessage } from '@partner/domain/rules/support';
import { MINUTE } from '@partner/domain/rules/time';
import { and, eq, gt, sql } from 'drizzle-orm';
import type { PartnerCaller, StaffCaller } from '../common/access.ts';
import { Clock } from '../common/clock.ts';
import { DomainEvents } from '../common/domain-events.ts';
import { Idempotency, type Attempt } from '../common/idempotency.ts';
import { Limits, type Limit } from '../common/limits.ts';
import { Pager } from '../common/paging.ts';
import { found, invalid, Refusal } from '../common/refusal.ts';
import { Database, only, type Db, type Tx } from '../database/database.ts';
import { Images } from '../images/images.service.ts';
import type { Upload } from '../images/photo-upload.ts';
import { assignments } from '../orders/orders.table.ts';
import { Partners } from '../partners/partners.service.ts';
import { Realtime } from '../realtime/realtime.gateway.ts';
import { Audit } from '../staff/audit.service.ts';
import { partnerMessage, selectMessages, type StoredMessage } from './message-views.ts';
import { supportMessages, supportThreads } from './support.table.ts';

const MESSAGES: Limit = { name: 'support-messages', max: 60, windowMs: MINUTE };

type NewMessage = Omit<typeof supportMessages.$inferInsert, 'id' | 'number' | 'sentAt'>;

interface Draft extends MessageBody {
  image?: Upload;
}

@Injectable()
export class Chat {
  constructor(
    private readonly audit: Audit,
    private readonly clock: Clock,
    private readonly database: Database,
    private readonly idempotency: Idempotency,
    private readonly images: Images,
    private readonly limits: Limits,
    private readonly partners: Partners,
    private readonly realtime: Realtime,
    events: DomainEvents,
  ) {
    events.on('issueReported', async ({ tx, partnerId, orderId, reason, note }) => {
      await this.partners.lock(tx, partnerId);
      await this.append(tx, { partnerId, senderRole: 'partner', body: note ?? '', orderId, issue: reason });
    });
  }

  /** The one handler behind the partner's route, `support:send` and staff's replies. */
  async send(
    attempt: Attempt,
    sender: PartnerCaller | StaffCaller,
    partnerId: string,
    { body, orderId, image }: Draft,
  ): Promise<StoredMessage> {
    const parsed = parseMessage(body ?? '', { hasPhoto: image !== undefined });
    if (!parsed.ok) throw invalid({ body: parsed.cause });
    const photo = image && (await this.images.prepare(sender.id, image));

    const id = await this.idempotency.once(attempt, async (tx) => {
      if ((await this.partners.lock(tx, partnerId)).closedAt) throw new Refusal('account_closed');
      if (orderId) await this.requireOwnOrder(tx, partnerId, orderId);
      if (sender.kind === 'staff') {
        await this.audit.record(tx, sender, 'support.reply', partnerId);
      } else {
        await this.limits.spend(tx, MESSAGES, partnerId);
      }
      return this.append(tx, {
        partnerId,
        ...(sender.kind === 'staff'
          ? { senderRole: 'agent', author: sender.username }
          : { senderRole: 'partner', clientId: attempt?.key }),
        body: parsed.value,
        orderId,
        imageId: photo && (await this.images.store(tx, partnerId, 'chat', photo)),
      });
    });
    return this.stored(this.database.db, id);
  }

  /** Newest first. */
  async history<Item>(
    partnerId: string,
    query: PageQuery,
    view: (stored: StoredMessage) => Item,
  ): Promise<Page<Item>> {
    const pager = new Pager(query, supportMessages.sentAt, supportMessages.number);
    const rows = await selectMessages(this.database.db)
      .where(and(eq(supportMessages.partnerId, partnerId), pager.where))
      .orderBy(...pager.orderBy)
      .limit(pager.limit);
    return pager.page(rows, ({ message }) => [message.sentAt, message.number], view);
  }

  async state(partnerId: string): Promise<ThreadState> {
    const { db } = this.database;
    const [thread] = await db.select().from(supportThreads).where(eq(supportThreads.partnerId, partnerId));
    if (!thread) return { unread: 0, waitingSince: null };
    const unread = await db.$count(
      supportMessages,
      and(
        eq(supportMessages.partnerId, partnerId),
        gt(supportMessages.number, thread.readNumber),
        eq(supportMessages.senderRole, 'agent'),
      ),
    );
    return { unread, waitingSince: thread.waitingSince?.toISOString() ?? null };
  }

  /** Never moves back, nor past the last message, which would hide replies not yet written. */
  async markRead(partnerId: string, number: number): Promise<ThreadState> {
    const { readNumber, lastNumber } = supportThreads;
    await this.database.db
      .update(supportThreads)
      .set({ readNumber: sql`greatest(${readNumber}, least(${number}, ${lastNumber}))` })
      .where(eq(supportThreads.partnerId, partnerId));
    return this.state(partnerId);
  }

  /** The caller holds the partner's row lock, so numbers and times rise in the order of commit. */
  private async append(tx: Tx, message: NewMessage): Promise<string> {
    const { partnerId } = message;
    const now = this.clock.now();
    const waits = message.senderRole === 'partner';
    const thread = only(
      await tx
        .insert(supportThreads)
        .values({ partnerId, lastNumber: 1, lastMessageAt: now, waitingSince: waits ? now : null })
        .onConflictDoUpdate({
          target: supportThreads.partnerId,
          set: {
            lastNumber: sql`${supportThreads.lastNumber} + 1`,
            lastMessageAt: sql`greatest(${supportThreads.lastMessageAt}, excluded.last_message_at)`,
            waitingSince: waits
              ? sql`coalesce(${supportThreads.waitingSince}, excluded.waiting_since)`
              : null,
          },
        })
        .returning(),
    );
    const { id } = only(
      await tx
        .insert(supportMessages)
        .values({ ...message, number: thread.lastNumber, sentAt: thread.lastMessageAt })
        .returning({ id: supportMessages.id }),
    );
    this.realtime.toPartner(tx, partnerId, 'support:message', partnerMessage(await this.stored(tx, id)));
    this.realtime.toStaff(tx, 'support');
    return id;
  }

  private async stored(db: Db, id: string): Promise<StoredMessage> {
    return found(await selectMessages(db).where(eq(supportMessages.id, id)));
  }

  private async requireOwnOrder(tx: Tx, partnerId: string, orderId: string): Promise<void> {
    const theirs = and(eq(assignments.orderId, orderId), eq(assignments.partnerId, partnerId));
    found(await tx.select({ id: assignments.id }).from(assignments).where(theirs).limit(1));
  }
}
