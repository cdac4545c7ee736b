import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import { afterAll, afterEach, beforeAll, describe, expect, test, vi } from 'vitest';
import { only, rowsOf, type Database } from './database.ts';
import { openEmbeddedFolder } from './embedded-folder.ts';
import { isOutage } from './outage.ts';
import { Upkeep } from './upkeep.ts';

describe.skipIf(process.env.TEST_DATABASE_URL)('the embedded database on disk', () => {
  let folder: string;
  let database: Database;
  const ask = async (query) => only(await rowsOf<{ value: unknown }>(database.db, query)).value;

  beforeAll(async () => {
    folder = join(fs.mkdtempSync(join(tmpdir(), 'partner-test-')), 'database');
    database = await openEmbeddedFolder(folder);
    await database.db.execute(sql`create table notes (id int)`);
  });
  afterEach(() => void vi.restoreAllMocks());
  afterAll(async () => {
    await database.close();
    fs.rmSync(join(folder, '..'), { recursive: true });
  });

  test('a commit flushes the log before it is answered', async () => {
    const segment = await ask(sql`select pg_walfile_name(pg_current_wal_insert_lsn()) as value`);
    const fsync = vi.spyOn(fs, 'fsyncSync');
    await database.transaction(async (tx) => {
      await tx.execute(sql`insert into notes values (1)`);
      fsync.mockClear();
    });
    const flushed = fsync.mock.calls.map(([descriptor]) => fs.fstatSync(descriptor).ino);
    expect(flushed).toContain(fs.statSync(join(folder, 'pg_wal', String(segment))).ino);
  });

  test('upkeep clears dead rows and takes a checkpoint', async () => {
    await database.db.execute(sql`insert into notes select generate_series(100, 5000)`);
    await database.db.execute(sql`delete from notes where id >= 100`);
    const written = await ask(sql`select pg_current_wal_insert_lsn()::text as value`);
    await new Upkeep(database.db, folder).run();
    expect(await ask(sql`select pg_relation_size('notes')::int as value`)).toBeLessThanOrEqual(8192);
    expect(
      await ask(sql`select redo_lsn >= ${written}::text::pg_lsn as value from pg_control_checkpoint()`),
    ).toBe(true);
  });

  test('a commit whose flush fails is not acknowledged, and the database starts again', async () => {
    await database.db.execute(sql`insert into notes values (2)`);
    vi.spyOn(fs, 'fsyncSync').mockImplementationOnce(() => {
      throw Object.assign(new Error('I/O error'), { code: 'EIO' });
    });
    await expect(
      database.transaction((tx) => tx.execute(sql`insert into notes values (3)`)),
    ).rejects.toSatisfy(isOutage);
    expect(await ask(sql`select count(*)::int as value from notes where id = 2`)).toBe(1);
  });
});
