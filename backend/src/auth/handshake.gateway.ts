import { WebSocketGateway, type OnGatewayInit } from '@nestjs/websockets';
import type { Server, Socket } from 'socket.io';
import { toRefusal } from '../common/refusal.filter.ts';
import { STAFF_ROOM } from '../realtime/realtime.gateway.ts';
import { Sessions } from './sessions.service.ts';

@WebSocketGateway()
export class HandshakeGateway implements OnGatewayInit {
  constructor(private readonly sessions: Sessions) {}

  afterInit(server: Server): void {
    server.use((socket, next) => {
      this.admit(socket).then(
        () => next(),
        (error: unknown) => next(new Error(toRefusal(error).answer.code)),
      );
    });
  }

  private async admit(socket: Socket): Promise<void> {
    const caller = await this.sessions.identify(String(socket.handshake.auth.token));
    socket.data = { caller };
    await socket.join([caller.sessionId, caller.kind === 'staff' ? STAFF_ROOM : caller.id]);
  }
}
