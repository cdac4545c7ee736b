import type { INestApplication } from '@nestjs/common';
import { IoAdapter } from '@nestjs/platform-socket.io';
import { createAdapter } from '@socket.io/postgres-adapter';
import type { Server, ServerOptions } from 'socket.io';
import { createPool } from '../database/postgres.ts';
import type { ServiceLog } from './log.ts';

/** One connection listens and one publishes, so events leave in the order in which they were made. */
const RELAY_CONNECTIONS = 2;

/** On PostgreSQL, events reach a socket whichever process holds it. */
export class Sockets extends IoAdapter {
  server!: Server;

  constructor(
    app: INestApplication,
    private readonly databaseUrl: string | undefined,
    private readonly log: ServiceLog,
  ) {
    super(app);
  }

  override createIOServer(port: number, options?: ServerOptions): Server {
    const errorHandler = (error: Error) => this.log.error(error, 'socket relay');
    const adapter =
      this.databaseUrl && createAdapter(createPool(this.databaseUrl, RELAY_CONNECTIONS), { errorHandler });
    this.server = super.createIOServer(port, adapter ? { ...options, adapter } : options) as Server;
    return this.server;
  }
}
