import { sql } from 'drizzle-orm';
import { rowsOf, type Db } from '../database/database.ts';

export interface Table {
  name: string;
  columns: { name: string; type: string }[];
}

/** Read from the catalogue, so that a table added later is backed up without a change here. */
export function listTables(db: Db): Promise<Table[]> {
  return rowsOf<Table>(
    db,
    sql`select c.relname::text as name,
          json_agg(json_build_object('name', a.attname, 'type', format_type(a.atttypid, a.atttypmod))
                   order by a.attnum) as columns
        from pg_class c join pg_attribute a on a.attrelid = c.oid
        where c.relnamespace = 'public'::regnamespace and c.relkind = 'r'
          and a.attnum > 0 and not a.attisdropped and a.attgenerated = ''
        group by c.relname order by c.relname`,
  );
}

/** Values travel as PostgreSQL's own text for them. These settings make it exact and the same everywhere. */
export async function useExactText(tx: Db): Promise<void> {
  const settings = {
    datestyle: 'ISO',
    timezone: 'UTC',
    extra_float_digits: '3',
    bytea_output: 'hex',
    statement_timeout: '0',
  };
  for (const [name, value] of Object.entries(settings))
    await tx.execute(sql`select set_config(${name}, ${value}, true)`);
}
