import type { INestApplication } from '@nestjs/common';
import { IoAdapter } from '@nestjs/platform-socket.io';
import { createAdapter } from '@socket.io/postgres-adapter';
import type { Pool } from 'pg';
import type { Server, ServerOptions } from 'socket.io';
import { createPool } from '../database/postgres.ts';
import type { ServiceLog } from './log.ts';

/** One connection listens and one publishes, so events leave in the order in which they were made. */
const RELAY_CONNECTIONS = 2;

/** On PostgreSQL, events reach a socket whichever process holds it. */
export class Sockets extends IoAdapter {
  server!: Server;
  private readonly relay: Pool | undefined;

  constructor(
    app: INestApplication,
    databaseUrl: string | undefined,
    private readonly log: ServiceLog,
  ) {
    super(app);
    this.relay = databaseUrl ? createPool(databaseUrl, RELAY_CONNECTIONS) : undefined;
  }

  override createIOServer(port: number, options?: ServerOptions): Server {
    const errorHandler = (error: Error) => this.log.error(error, 'socket relay');
    const adapter = this.relay && createAdapter(this.relay, { errorHandler });
    this.server = super.createIOServer(port, adapter ? { ...options, adapter } : options) as Server;
    return this.server;
  }

  /** This query queues behind the events still to be published, which the other processes must get first. */
  async stop(): Promise<void> {
    await this.relay?.query('select 1').catch((error: Error) => this.log.error(error, 'socket relay'));
    await this.server.close();
  }
}
