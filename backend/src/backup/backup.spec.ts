import { randomBytes } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import { expect, onTestFinished, test } from 'vitest';
import journal from '../../migrations/meta/_journal.json' with { type: 'json' };
import { everyRow } from '../../test/every-row.ts';
import { openBlankDatabase, openTestDatabase } from '../../test/test-database.ts';
import { rowsOf, type Db } from '../database/database.ts';
import { formatOf, migrate } from '../database/migrations.ts';
import { readArchive } from './archive.ts';
import { backUp } from './back-up.ts';
import { restore } from './restore.ts';

const progress = () => undefined;

async function open(opening = openTestDatabase): Promise<Db> {
  const database = await opening();
  onTestFinished(() => database.close());
  return database.db;
}

async function archiveOf(db: Db) {
  const folder = mkdtempSync(join(tmpdir(), 'partner-test-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const file = join(folder, 'backup.age');
  await backUp(db, { file, passphrase: 'passphrase', secret: randomBytes(32), progress });
  return readArchive(file, 'passphrase');
}

test('a table added later comes back with every value exact, whole or not at all', async () => {
  const [source, target] = [await open(), await open()];
  for (const db of [source, target]) {
    await db.execute(sql`create table oddities (
      id int primary key generated always as identity, next int references oddities, words text, tags text[],
      share float8, accuracy real, paise bigint, extra jsonb, photo bytea, at timestamptz,
      twice int generated always as (id * 2) stored)`);
  }
  await source.execute(sql`insert into oddities (next, words, tags, share, accuracy, paise, extra, photo, at) values
    (2, ${'মালদা 🛵\n"\\\u2028'}, '{a,NULL,"b,c"}', 0.1::float8 + 0.2::float8, 12.3, 9007199254740993, 'null',
     ${randomBytes(300_000)}, '2026-01-04 23:59:59.999999+05:30'),
    (1, '', '{}', 1e-300, null, null, null, '', null)`);
  await source.execute(
    sql`insert into oddities (words) select repeat('ক', n % 50) from generate_series(1, 300) n`,
  );
  const exactly = (db: Db) => rowsOf(db, sql`select oddities::text from oddities order by id`);
  const { manifest, batches } = await archiveOf(source);
  const all = [];
  for await (const batch of batches) all.push(batch);
  const archiveWith = (some) => ({
    manifest,
    batches: (async function* () {
      yield* some;
    })(),
  });

  await expect(restore(target, archiveWith(all.slice(0, -1)), progress)).rejects.toThrow('rows are missing');
  expect(Object.values(await everyRow(target)).flat()).toEqual([]);

  await restore(target, archiveWith(all), progress);
  expect(await exactly(target)).toEqual(await exactly(source));
  expect(await rowsOf(target, sql`insert into oddities default values returning id`)).toEqual([{ id: 303 }]);
  await expect(target.execute(sql`insert into oddities (next) values (999)`)).rejects.toMatchObject({
    cause: { code: '23503' },
  });
});

test('an archive of an earlier format is brought up to date, and a later format is refused', async () => {
  const [first, last] = [journal.entries[0].when, journal.entries.at(-1).when];
  const [source, target] = [await open(openBlankDatabase), await open(openBlankDatabase)];
  await migrate(source, first);
  await source.execute(sql`insert into installation (mode, key_fingerprint) values ('serve', 'print')`);
  const archive = await archiveOf(source);
  expect(archive.manifest.databaseFormat).toBe(first);

  await restore(target, archive, progress);
  expect(await formatOf(target)).toBe(last);
  expect((await everyRow(target)).installation).toEqual((await everyRow(source)).installation);
  expect(
    await rowsOf(target, sql`select tgenabled from pg_trigger where tgname = 'ledger_is_append_only'`),
  ).toEqual([{ tgenabled: 'O' }]);

  await target.execute(
    sql`insert into drizzle.__drizzle_migrations (hash, created_at) values ('later', ${last + 1})`,
  );
  await expect(migrate(target)).rejects.toThrow('this version does not know');
});
