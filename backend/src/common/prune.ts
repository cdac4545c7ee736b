import { sql, type SQL } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import { rowsOf, type Db } from '../database/database.ts';
import { giveWay } from '../database/give-way.ts';

const ROWS_PER_STATEMENT = 2000;

/** Deletes in small statements, because the embedded database blocks the process while one runs. */
export async function prune(db: Db, table: PgTable, where: SQL): Promise<void> {
  const statement = sql`
    with gone as (
      delete from ${table} where ctid = any(array(
        select ctid from ${table} where ${where} limit ${ROWS_PER_STATEMENT} for update skip locked))
      returning 1)
    select 1 from gone limit 1`;
  while ((await rowsOf(db, statement)).length > 0) await giveWay();
}
