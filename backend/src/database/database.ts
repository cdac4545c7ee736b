import type { SQL } from 'drizzle-orm';
import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core';

/** Runs queries: the pool, or one transaction. */
export type Db = PgDatabase<PgQueryResultHKT>;

/** Inside a transaction use only this: on the embedded database the outer `db` would wait for ever. */
export type Tx = Db & {
  /** For socket events and texts, which must not announce what may still roll back. */
  afterCommit(effect: () => void): void;
};

const DEADLOCK = '40P01';
const DEADLOCK_TRIES = 3;

/** The SQLSTATE or system code of a driver error, which Drizzle wraps. */
export function errorCode(error: unknown): string | undefined {
  const { code, cause } = (error ?? {}) as { code?: string; cause?: unknown };
  return code ?? (cause ? errorCode(cause) : undefined);
}

/** Rows of hand-written SQL. Cast counts and sums to int or float8: `pg` returns bigint as a string. */
export async function rowsOf<Row>(db: Db, query: SQL): Promise<Row[]> {
  return ((await db.execute(query)) as { rows: Row[] }).rows;
}

/**
 * Begins a statement that is slow to plan and whose best plan is the same for any values. Left to choose, the
 * embedded database plans a statement afresh on every call once its tables have outgrown its first plans.
 */
export const ONE_PLAN = '/* one plan */';

/** The row that an insert or update of one known row returns. */
export function only<Row>([row]: Row[]): Row {
  if (!row) throw new Error('Expected a row');
  return row;
}

export abstract class Database {
  abstract readonly db: Db;

  /** Whether the process stands still while a statement runs. */
  abstract readonly blocking: boolean;

  abstract migrate(): Promise<void>;

  abstract close(): Promise<void>;

  async transaction<T>(work: (tx: Tx) => Promise<T>, triesLeft = DEADLOCK_TRIES): Promise<T> {
    const effects: (() => void)[] = [];
    const afterCommit = (effect: () => void) => void effects.push(effect);
    let result: T;
    try {
      result = await this.db.transaction((tx) => work(Object.assign(tx, { afterCommit })));
    } catch (error) {
      if (errorCode(error) === DEADLOCK && triesLeft > 1) return this.transaction(work, triesLeft - 1);
      throw error;
    }
    for (const effect of effects) effect();
    return result;
  }
}
