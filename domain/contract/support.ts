import { z } from 'zod';
import type { PartnerStatus } from '../rules/partners.ts';
import { id, optionalText, pageQuery, text, type IsoTime } from './fields.ts';
import type { IssueBody } from './orders.ts';

export interface SupportMessage {
  id: string;
  /** A partner has one thread, so this is the partner's id. */
  threadId: string;
  /** Counts 1, 2, 3 in a thread: it gives the order and shows a gap. */
  number: number;
  senderRole: 'partner' | 'agent';
  body: string;
  imageUrl: string | null;
  orderId: string | null;
  orderCode: string | null;
  /** Set when "Report issue" wrote the message; `body` is then the partner's note. */
  issue: IssueBody['reason'] | null;
  /** The Idempotency-Key that it came with, by which a phone knows its own queued copy. */
  clientId: string | null;
  sentAt: IsoTime;
}

export interface DeskMessage extends SupportMessage {
  /** The staff username, which partners never see. */
  author: string | null;
}

declare module './events.ts' {
  interface PartnerEvents {
    'support:message': SupportMessage;
  }
}

/** JSON, or a form with the file `image`. `parseMessage` judges the text, since that depends on the photo. */
export const messageBody = z.object({
  body: optionalText(100_000),
  orderId: z.preprocess((value) => value || undefined, id.optional()),
});
export type MessageBody = z.output<typeof messageBody>;

/** `support:send` has no headers, so its Idempotency-Key comes as `clientId`. */
export const messageEvent = messageBody.extend({ clientId: text(200).optional() });

/** The newest message that the reader has seen. */
export const seenBody = z.object({ number: z.int32().min(1) });
export type SeenBody = z.output<typeof seenBody>;

/** `GET /support/thread` */
export interface ThreadState {
  unread: number;
  /** When the partner wrote the first message that is still unanswered. */
  waitingSince: IsoTime | null;
}

/** `waiting` comes longest wait first, and `answered` latest first. */
export const inboxQuery = pageQuery.extend({ state: z.enum(['waiting', 'answered']).default('waiting') });
export type InboxQuery = z.output<typeof inboxQuery>;

export interface InboxThread {
  partnerId: string;
  name: string | null;
  phone: string;
  waitingSince: IsoTime | null;
  lastMessage: DeskMessage;
}

/** `GET /ops/support/summary` */
export interface InboxSummary {
  waiting: number;
  /** The newest message in a waiting thread. The console sounds when this moves on. */
  latestAt: IsoTime | null;
}

/** `GET /ops/support/threads/:partnerId`, also for a partner who has not written yet. */
export interface ThreadDetail {
  partnerId: string;
  name: string | null;
  phone: string;
  status: PartnerStatus;
  statusReason: string | null;
  closed: boolean;
  waitingSince: IsoTime | null;
  activeOrderId: string | null;
}
