import { SECOND } from '@partner/domain/rules/time';
import { drizzle } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import { Database, errorCode, type Db, type Tx } from './database.ts';
import { migrate } from './migrations.ts';
import { rootCause, Unreachable } from './outage.ts';

const QUERY_CONNECTIONS = 20;

/**
 * Drizzle, when BEGIN fails, and the Socket.IO adapter never hand back a connection that died.
 * Left alone, a few restarts of PostgreSQL would use up the pool for good.
 */
function reclaimWhenLost(client: pg.PoolClient, borrowed: Set<pg.PoolClient>): void {
  // Its queries fail with the same error, and whoever made them reports it.
  client.on('error', () => undefined);
  client.on('end', () => {
    if (!borrowed.has(client)) return;
    client.release(true);
    client.release = () => undefined;
  });
}

export function createPool(url: string, max: number): pg.Pool {
  const pool = new pg.Pool({
    connectionString: url,
    max,
    application_name: 'partner-earnings',
    connectionTimeoutMillis: 10 * SECOND,
    idleTimeoutMillis: 60 * SECOND,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10 * SECOND,
    // The server frees the row locks of a process whose machine vanished.
    idle_in_transaction_session_timeout: 60 * SECOND,
  });
  const borrowed = new Set<pg.PoolClient>();
  pool.on('acquire', (client) => borrowed.add(client));
  pool.on('release', (_error, client) => borrowed.delete(client));
  pool.on('connect', (client) => reclaimWhenLost(client, borrowed));
  // The pool drops an idle connection that fails, and the next query reports the outage.
  pool.on('error', () => undefined);
  return pool;
}

export class PostgresDatabase extends Database {
  readonly db: Db;
  readonly blocking = false;
  private readonly pool: pg.Pool;

  constructor(readonly url: string) {
    super();
    this.pool = createPool(url, QUERY_CONNECTIONS);
    this.db = drizzle(this.pool, { casing: 'snake_case' });
  }

  /** Drizzle wraps a query's errors, but not that of borrowing a connection for a transaction. */
  override transaction<T>(work: (tx: Tx) => Promise<T>, triesLeft?: number): Promise<T> {
    let began = false;
    const noteStart = (tx: Tx) => ((began = true), work(tx));
    return super.transaction(noteStart, triesLeft).catch((error: Error) => {
      throw began ? error : new Unreachable(rootCause(error).message || errorCode(error));
    });
  }

  /** Processes that start together take turns. */
  async migrate(): Promise<void> {
    const client = await this.pool.connect();
    try {
      await client.query(`select pg_advisory_lock(hashtext('partner-earnings migrations'))`);
      await migrate(drizzle(client));
    } finally {
      client.release(true);
    }
  }

  close(): Promise<void> {
    return this.pool.end();
  }
}
