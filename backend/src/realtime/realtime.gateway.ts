import { WebSocketGateway, WebSocketServer } from '@nestjs/websockets';
import type { PartnerEvents, StaffTopic } from '@partner/domain/contract/events';
import { SECOND } from '@partner/domain/rules/time';
import type { Server } from 'socket.io';
import type { Tx } from '../database/database.ts';

export const STAFF_ROOM = 'staff';
const ACKNOWLEDGE_WITHIN_MS = 10 * SECOND;
/** However busy the district is, a console reads a topic again at most this often. */
const STAFF_BURST_MS = 200;

/** Sends events. A socket is in the rooms named by its owner's id and its session's id. */
@WebSocketGateway({
  transports: ['websocket'],
  serveClient: false,
  pingInterval: 10 * SECOND,
  pingTimeout: 10 * SECOND,
  maxHttpBufferSize: 100_000,
})
export class Realtime {
  @WebSocketServer() private readonly server!: Server;
  private readonly changedTopics = new Set<StaffTopic>();

  toPartner<Event extends keyof PartnerEvents>(
    tx: Tx,
    partnerId: string,
    event: Event,
    payload: PartnerEvents[Event],
  ): void {
    tx.afterCommit(() => this.server.to(partnerId).emit(event, payload));
  }

  /** Resolves to whether a phone acknowledged the event. */
  reach<Event extends keyof PartnerEvents>(
    partnerId: string,
    event: Event,
    payload: PartnerEvents[Event],
  ): Promise<boolean> {
    return new Promise((resolve) => {
      const phones = this.server.to(partnerId).timeout(ACKNOWLEDGE_WITHIN_MS);
      phones.emit(event, payload, (_late: unknown, answers?: unknown[]) => resolve(Boolean(answers?.length)));
    });
  }

  toStaff(tx: Tx, ...topics: StaffTopic[]): void {
    tx.afterCommit(() => {
      if (this.changedTopics.size === 0) setTimeout(() => this.flushTopics(), STAFF_BURST_MS).unref();
      for (const topic of topics) this.changedTopics.add(topic);
    });
  }

  disconnect(tx: Tx, sessionId: string): void {
    tx.afterCommit(() => this.server.in(sessionId).disconnectSockets(true));
  }

  private flushTopics(): void {
    this.server.to(STAFF_ROOM).emit('ops:changed', [...this.changedTopics]);
    this.changedTopics.clear();
  }
}
