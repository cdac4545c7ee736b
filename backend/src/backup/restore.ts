import { sql } from 'drizzle-orm';
import { OperatorError } from '../config/operator-error.ts';
import { rowsOf, type Db } from '../database/database.ts';
import { formatOf, migrate } from '../database/migrations.ts';
import { holdPayoutsAfterRestore } from '../payouts/restore-hold.ts';
import { rowsIn, type Archive, type Batch, type Progress } from './archive.ts';
import { listTables, useExactText, type Table } from './tables.ts';

const notEmpty = () =>
  new OperatorError('The target already holds data. Restore into a new --data folder or an empty database.');

export async function requireEmpty(db: Db): Promise<void> {
  for (const { name } of await listTables(db)) {
    if ((await rowsOf(db, sql`select 1 from ${sql.identifier(name)} limit 1`)).length > 0) throw notEmpty();
  }
}

async function insert(tx: Db, table: Table, names: string[], { rows }: Batch): Promise<void> {
  const typeOf = (name: string) => table.columns.find((column) => column.name === name)?.type ?? 'text';
  const columns = sql.join(
    names.map((name) => sql.identifier(name)),
    sql`, `,
  );
  const values = sql.raw(names.map((name, place) => `(cells ->> ${place})::${typeOf(name)}`).join(', '));
  await tx.execute(
    sql`insert into ${sql.identifier(table.name)} (${columns}) overriding system value
        select ${values} from jsonb_array_elements(${JSON.stringify(rows)}::text::jsonb) as cells`,
  );
}

/** Rows then load in any order, and putting the references back checks them all. */
async function withoutReferences(tx: Db, tables: Table[], load: () => Promise<void>): Promise<void> {
  const references = await rowsOf<{ drop: string; add: string }>(
    tx,
    sql`select format('alter table %s drop constraint %I', conrelid::regclass, conname) as drop,
          format('alter table %s add constraint %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid)) as add
        from pg_constraint where contype = 'f' and connamespace = 'public'::regnamespace`,
  );
  for (const { drop } of references) await tx.execute(sql.raw(drop));
  for (const { name } of tables)
    await tx.execute(sql`alter table ${sql.identifier(name)} disable trigger user`);
  await load();
  for (const { name } of tables)
    await tx.execute(sql`alter table ${sql.identifier(name)} enable trigger user`);
  for (const { add } of references) await tx.execute(sql.raw(add));
}

async function loadRows(
  tx: Db,
  tables: Table[],
  { manifest, batches }: Archive,
  progress: Progress,
): Promise<void> {
  let done = 0;
  for await (const batch of batches) {
    const table = tables.find(({ name }) => name === batch.table);
    const names = manifest.tables.find(({ name }) => name === batch.table)?.columns;
    // A table that no migration makes is somebody else's, kept in the same database.
    if (table && names) await insert(tx, table, names, batch);
    progress((done += batch.rows.length), rowsIn(manifest));
  }
  if (done !== rowsIn(manifest)) throw new OperatorError('The archive is damaged: rows are missing.');
  for (const { name, value } of manifest.sequences) {
    await tx.execute(sql`select setval(to_regclass(quote_ident(${name})), ${value}::text::bigint)`);
  }
}

/**
 * Loads an archive into an empty database, whole or not at all, at the format that wrote it and then
 * brought up to date. Gives how many unpaid payouts were held.
 */
export async function restore(db: Db, archive: Archive, progress: Progress): Promise<number> {
  const { databaseFormat } = archive.manifest;
  await requireEmpty(db);
  if ((await formatOf(db)) > databaseFormat) throw notEmpty();
  await migrate(db, databaseFormat);
  const held = await db.transaction(async (tx) => {
    await useExactText(tx);
    const tables = await listTables(tx);
    await withoutReferences(tx, tables, async () => {
      // Again, now that the tables are locked against a service started meanwhile.
      await requireEmpty(tx);
      await loadRows(tx, tables, archive, progress);
    });
    await migrate(tx);
    return holdPayoutsAfterRestore(tx, new Date());
  });
  await db.execute(sql`analyze`);
  return held;
}
