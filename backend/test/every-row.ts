import { sql } from 'drizzle-orm';
import { rowsOf, type Db } from '../src/database/database.ts';

/** Every table's rows, read by another road than the backup's, in an order that is the same on both databases. */
export async function everyRow(db: Db) {
  return db.transaction(async (tx) => {
    await tx.execute(sql`set local timezone = 'UTC'`);
    const tables = await rowsOf<{ tablename: string }>(
      tx,
      sql`select tablename from pg_tables where schemaname = 'public'`,
    );
    const contents = {};
    for (const { tablename } of tables) {
      const rows = await rowsOf<{ row: object }>(
        tx,
        sql`select to_jsonb(t) as row from ${sql.identifier(tablename)} t order by t::text collate "C"`,
      );
      contents[tablename] = rows.map(({ row }) => row);
    }
    return contents;
  });
}
