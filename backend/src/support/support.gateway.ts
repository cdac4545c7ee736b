import { SubscribeMessage, WebSocketGateway } from '@nestjs/websockets';
import { messageEvent } from '@partner/domain/contract/support';
import type { Socket } from 'socket.io';
import { validate } from '../common/validation.ts';
import { answerPartner } from '../realtime/partner-event.ts';
import { Chat } from './chat.service.ts';
import { partnerMessage } from './message-views.ts';

/** Shared with the HTTP route, so that a message may be retried over either. */
const ROUTE = 'POST /api/support/messages';

@WebSocketGateway()
export class SupportGateway {
  constructor(private readonly chat: Chat) {}

  @SubscribeMessage('support:send')
  send(socket: Socket, payload: unknown) {
    return answerPartner(socket, async (partner) => {
      const { clientId, ...draft } = validate(messageEvent, payload);
      const attempt = clientId ? { caller: partner.id, route: ROUTE, key: clientId } : null;
      return partnerMessage(await this.chat.send(attempt, partner, partner.id, draft));
    });
  }
}
