import type { DeskMessage, SupportMessage } from '@partner/domain/contract/support';
import { eq } from 'drizzle-orm';
import type { Db } from '../database/database.ts';
import { imageUrl } from '../images/images.service.ts';
import { orderCode } from '../orders/order-views.ts';
import { orders } from '../orders/orders.table.ts';
import { supportMessages, type MessageRow } from './support.table.ts';

export interface StoredMessage {
  message: MessageRow;
  orderNumber: number | null;
}

export const selectMessages = (db: Db) =>
  db
    .select({ message: supportMessages, orderNumber: orders.number })
    .from(supportMessages)
    .leftJoin(orders, eq(orders.id, supportMessages.orderId));

export const partnerMessage = ({ message, orderNumber }: StoredMessage): SupportMessage => ({
  id: message.id,
  threadId: message.partnerId,
  number: message.number,
  senderRole: message.senderRole,
  body: message.body,
  imageUrl: message.imageId && imageUrl(message.imageId),
  orderId: message.orderId,
  orderCode: orderNumber === null ? null : orderCode({ number: orderNumber }),
  issue: message.issue,
  clientId: message.clientId,
  sentAt: message.sentAt.toISOString(),
});

export const deskMessage = (stored: StoredMessage): DeskMessage => ({
  ...partnerMessage(stored),
  author: stored.message.author,
});
