import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { PGlite } from '@electric-sql/pglite';
import pg from 'pg';
import type { Database } from '../src/database/database.ts';
import { EmbeddedDatabase } from '../src/database/embedded.ts';
import { PostgresDatabase } from '../src/database/postgres.ts';

const ROOT = join(import.meta.dirname, '../..');

/** Creating a cluster takes seconds and loading one a fraction of that, so it is made once an install. */
export async function emptyCluster(): Promise<Blob> {
  const install = createHash('sha256').update(await readFile(join(ROOT, 'package-lock.json')));
  const file = join(ROOT, 'node_modules/.cache', `empty-cluster-${install.digest('hex').slice(0, 12)}.tar`);
  if (!existsSync(file)) {
    const engine = await PGlite.create();
    const draft = `${file}.${randomUUID()}`;
    await mkdir(dirname(file), { recursive: true });
    await writeFile(draft, Buffer.from(await (await engine.dumpDataDir('none')).arrayBuffer()));
    await rename(draft, file);
    await engine.close();
  }
  return new Blob([await readFile(file)]);
}

/** Makes an empty database on that server and gives its URL. */
export async function createPostgresDatabase(serverUrl: string): Promise<string> {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const client = new pg.Client(serverUrl);
  await client.connect();
  await client.query(`create database ${name}`).finally(() => client.end());
  return new URL(name, serverUrl).href;
}

/** With no tables: in memory, or on the throwaway server that scripts/with-postgres.js starts. */
export async function openBlankDatabase(): Promise<Database> {
  const serverUrl = process.env.TEST_DATABASE_URL;
  if (serverUrl) return new PostgresDatabase(await createPostgresDatabase(serverUrl));
  return EmbeddedDatabase.start(async () => ({ loadDataDir: await emptyCluster() }));
}

export async function openTestDatabase(): Promise<Database> {
  const database = await openBlankDatabase();
  await database.migrate();
  return database;
}
