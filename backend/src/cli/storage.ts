import { createHash, randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { sql } from 'drizzle-orm';
import { OperatorError } from '../config/operator-error.ts';
import type { Config } from '../config/config.ts';
import { readEnvironment, type Environment } from '../config/environment.ts';
import { only, type Database, type Db } from '../database/database.ts';
import { openEmbeddedFolder } from '../database/embedded-folder.ts';
import { installation } from '../database/installation.table.ts';
import { rootCause } from '../database/outage.ts';
import { PostgresDatabase } from '../database/postgres.ts';
import { DataFolder } from './data-folder.ts';

type Identity = Pick<Config, 'mode' | 'secret'>;

const fingerprintOf = (key: Buffer) => createHash('sha256').update('fingerprint').update(key).digest('hex');

/** The database and the key that a command was pointed at. */
export class Storage {
  readonly environment: Environment = readEnvironment(process.env);
  readonly folder: DataFolder;

  constructor(path: string) {
    this.folder = new DataFolder(path);
  }

  requireDatabase(): void {
    if (this.environment.DATABASE_URL || existsSync(this.folder.database)) return;
    throw new OperatorError(
      `There is no database in ${this.folder.path}. Check --data, or set DATABASE_URL.`,
    );
  }

  /** Null while another process holds the embedded database. */
  async tryOpen(): Promise<Database | null> {
    const url = this.environment.DATABASE_URL;
    if (!url) return this.folder.lock('database') ? openEmbeddedFolder(this.folder.database) : null;
    try {
      const database = new PostgresDatabase(url);
      await database.db.execute(sql`select 1`);
      return database;
    } catch (error) {
      const { message, code } = rootCause(error as Error) as NodeJS.ErrnoException;
      throw new OperatorError(`Cannot use the database at DATABASE_URL: ${message || code}`);
    }
  }

  async open(): Promise<Database> {
    const database = await this.tryOpen();
    if (database) return database;
    throw new OperatorError(
      `${this.folder.path} is in use by another process. Stop that one, or choose another folder with --data. Several processes need DATABASE_URL.`,
    );
  }

  key(): Buffer | null {
    const { SECRET_KEY } = this.environment;
    return SECRET_KEY ? Buffer.from(SECRET_KEY, 'hex') : this.folder.readKey();
  }

  /** A new database takes this mode and this key, which is made now if there is none. */
  async claim(db: Db, mode: Config['mode']): Promise<Identity> {
    if ((await db.$count(installation)) === 0) {
      const key = this.key() ?? this.folder.keepKey(randomBytes(32));
      await db
        .insert(installation)
        .values({ mode, keyFingerprint: fingerprintOf(key) })
        .onConflictDoNothing();
    }
    return this.identify(db);
  }

  /** With another key every code would be wrong and every bank account unreadable, so it is refused. */
  async identify(db: Db): Promise<Identity> {
    const made = only(await db.select().from(installation));
    const secret = this.key();
    if (secret && fingerprintOf(secret) === made.keyFingerprint) return { mode: made.mode, secret };
    throw new OperatorError(
      `This database was made with another secret key. Put that key in ${this.folder.keyFile}, or in SECRET_KEY, which comes first.`,
    );
  }
}
