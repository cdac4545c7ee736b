import { createRequire } from 'node:module';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { PgDialect, type PgSession } from 'drizzle-orm/pg-core';
import { OperatorError } from '../config/operator-error.ts';
import { only, rowsOf, type Db } from './database.ts';

// Both package.json files map #migrations, so this holds in the source and in the bundle.
const journal = createRequire(import.meta.url).resolve('#migrations/meta/_journal.json');
const location = { migrationsFolder: join(journal, '..', '..') };
const migrations = readMigrationFiles(location);

/** A database's format version is the stamp of its last migration, and 0 while it has no tables. */
export async function formatOf(db: Db): Promise<number> {
  const history = sql`select to_regclass('drizzle.__drizzle_migrations') is not null as kept`;
  if (!only(await rowsOf<{ kept: boolean }>(db, history)).kept) return 0;
  const last = sql`select coalesce(max(created_at), 0)::float8 as format from drizzle.__drizzle_migrations`;
  return only(await rowsOf<{ format: number }>(db, last)).format;
}

export function requireKnownFormat(format: number, holder: 'database' | 'archive'): void {
  if (format === 0 || migrations.some(({ folderMillis }) => folderMillis === format)) return;
  throw new OperatorError(
    `This ${holder} has format ${format}, which this version does not know. Use the version that wrote it, or a later one.`,
  );
}

/** Brings the tables up to a format, by default the newest. */
export async function migrate(db: Db, format = Infinity): Promise<void> {
  requireKnownFormat(await formatOf(db), 'database');
  const wanted = migrations.filter(({ folderMillis }) => folderMillis <= format);
  // Drizzle's migrator takes a session. This one, unlike the real one, can nest in a restore's transaction.
  const session = {
    execute: db.execute.bind(db),
    all: rowsOf.bind(null, db),
    transaction: db.transaction.bind(db),
  };
  await new PgDialect().migrate(wanted, session as unknown as PgSession, location);
}
