import { sql } from 'drizzle-orm';
import { rowsOf, type Db } from '../database/database.ts';
import { formatOf } from '../database/migrations.ts';
import { ARCHIVE_FORMAT, rowsIn, writeArchive, type Batch, type Manifest, type Progress } from './archive.ts';
import { listTables, useExactText, type Table } from './tables.ts';

const ROWS_A_BATCH = 2000;
const FILES_A_BATCH = 4;

async function* batchesOf(tx: Db, { name, columns }: Table): AsyncGenerator<Batch> {
  const texts = sql.join(
    columns.map((column) => sql`${sql.identifier(column.name)}::text`),
    sql`, `,
  );
  const size = columns.some(({ type }) => type === 'bytea') ? FILES_A_BATCH : ROWS_A_BATCH;
  await tx.execute(
    sql`declare source no scroll cursor for select to_json(array[${texts}]) as cells from ${sql.identifier(name)}`,
  );
  for (;;) {
    const rows = await rowsOf<{ cells: Batch['rows'][number] }>(tx, sql.raw(`fetch ${size} from source`));
    if (rows.length === 0) break;
    yield { table: name, rows: rows.map(({ cells }) => cells) };
  }
  await tx.execute(sql`close source`);
}

async function describe(tx: Db, tables: Table[], secret: Buffer): Promise<Manifest> {
  const counted: Manifest['tables'] = [];
  for (const { name, columns } of tables) {
    counted.push({
      name,
      columns: columns.map((column) => column.name),
      rows: await tx.$count(sql`${sql.identifier(name)}`),
    });
  }
  return {
    archiveFormat: ARCHIVE_FORMAT,
    databaseFormat: await formatOf(tx),
    createdAt: new Date().toISOString(),
    secretKey: secret.toString('hex'),
    tables: counted,
    sequences: await rowsOf(
      tx,
      sql`select sequencename::text as name, last_value::text as value
          from pg_sequences where schemaname = 'public' and last_value is not null`,
    ),
  };
}

/** Writes every table as it stood at one moment. On PostgreSQL that blocks no writer. */
export function backUp(
  db: Db,
  {
    file,
    passphrase,
    secret,
    progress,
  }: { file: string; passphrase: string; secret: Buffer; progress: Progress },
): Promise<Manifest> {
  return db.transaction(
    async (tx) => {
      await useExactText(tx);
      const tables = await listTables(tx);
      const manifest = await describe(tx, tables, secret);
      async function* entries() {
        yield manifest;
        let done = 0;
        for (const table of tables) {
          for await (const batch of batchesOf(tx, table)) {
            yield batch;
            progress((done += batch.rows.length), rowsIn(manifest));
          }
        }
      }
      await writeArchive(file, passphrase, entries());
      return manifest;
    },
    { isolationLevel: 'repeatable read', accessMode: 'read only' },
  );
}
