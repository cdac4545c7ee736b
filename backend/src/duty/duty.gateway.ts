import { randomUUID } from 'node:crypto';
import { SubscribeMessage, WebSocketGateway } from '@nestjs/websockets';
import { pingsBody, presenceBody } from '@partner/domain/contract/duty';
import type { Socket } from 'socket.io';
import { validate } from '../common/validation.ts';
import { answerPartner } from '../realtime/partner-event.ts';
import { Pings } from './pings.service.ts';
import { Presence } from './presence.service.ts';

/** The socket also takes one bare fix, `{ lat, lng, accuracy, recordedAt }`. */
function asBatch(message: unknown): unknown {
  if (typeof message !== 'object' || !message || 'pings' in message) return message;
  const { accuracy, sentAt, ...fix } = message as Record<string, unknown>;
  return { sentAt, pings: [{ id: randomUUID(), accuracyM: accuracy, ...fix }] };
}

@WebSocketGateway()
export class DutyGateway {
  constructor(
    private readonly pings: Pings,
    private readonly presence: Presence,
  ) {}

  @SubscribeMessage('ping')
  ping(socket: Socket, message: unknown) {
    return answerPartner(socket, (partner) =>
      this.pings.receive(partner, validate(pingsBody, asBatch(message))),
    );
  }

  @SubscribeMessage('presence')
  setPresence(socket: Socket, message: unknown) {
    return answerPartner(socket, (partner) =>
      this.presence.set(partner.id, validate(presenceBody, message).online),
    );
  }
}
