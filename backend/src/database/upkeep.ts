import { copyFile, mkdir, open, readdir, readFile, rm, stat, statfs } from 'node:fs/promises';
import { join } from 'node:path';
import { setImmediate as yieldToRequests } from 'node:timers/promises';
import { Mutex } from 'async-mutex';
import { sql } from 'drizzle-orm';
import { OperatorError } from '../common/operator-error.ts';
import { errorCode, only, rowsOf, type Db } from './database.ts';

const CONTROL_FILE = join('global', 'pg_control');
const LOG_FOLDER = 'pg_wal';
const SPARE_BYTES = 100e6;

/** The engine deletes temporary files as it goes. */
function unlessGone(error: unknown): void {
  if (errorCode(error) !== 'ENOENT') throw error;
}

/** What a PostgreSQL server's background processes do, which the embedded engine lacks. */
export class Upkeep {
  private readonly turn = new Mutex();
  private flushedAt = 0;

  constructor(
    private readonly db: Db,
    private readonly folder: string,
  ) {}

  run(): Promise<void> {
    return this.turn.runExclusive(async () => {
      await this.vacuum();
      await this.flushTables();
      await this.db.execute(sql`checkpoint`);
    });
  }

  /**
   * Copies the folder while it is being written. The log is copied last and no checkpoint happens
   * meanwhile, so opening the copy replays it to one consistent moment, as after a power cut.
   */
  copyTo(target: string): Promise<void> {
    return this.turn.runExclusive(async () => {
      await rm(target, { recursive: true, force: true });
      await this.requireRoomForCopy();
      await mkdir(target, { mode: 0o700 });
      await mkdir(join(target, 'global'));
      await copyFile(join(this.folder, CONTROL_FILE), join(target, CONTROL_FILE));
      await this.copyFolder('', target, [CONTROL_FILE, LOG_FOLDER]);
      await this.copyFolder(LOG_FOLDER, target, []);
      const controlIn = (folder: string) => readFile(join(folder, CONTROL_FILE));
      if (!(await controlIn(target)).equals(await controlIn(this.folder))) {
        throw new OperatorError('The database restarted while it was being copied. Try again.');
      }
    });
  }

  /** A backup must not be what fills the disk. */
  private async requireRoomForCopy(): Promise<void> {
    const { bytes } = only(
      await rowsOf<{ bytes: number }>(
        this.db,
        sql`select (pg_database_size(current_database()) + (select sum(size) from pg_ls_waldir()))::float8 as bytes`,
      ),
    );
    const { bavail, bsize } = await statfs(this.folder);
    const wanted = bytes + SPARE_BYTES;
    if (bavail * bsize > wanted) return;
    throw new OperatorError(
      `A backup of the running service needs ${Math.ceil(wanted / 1e6)} MB free beside its data.`,
    );
  }

  private async copyFolder(path: string, target: string, except: string[]): Promise<void> {
    await mkdir(join(target, path), { recursive: true });
    const entries = await readdir(join(this.folder, path), { withFileTypes: true });
    // By name, which is the order in which log segments are written.
    for (const entry of entries.sort((a, b) => (a.name < b.name ? -1 : 1))) {
      const child = join(path, entry.name);
      if (except.includes(child)) continue;
      if (entry.isDirectory()) await this.copyFolder(child, target, except);
      else await copyFile(join(this.folder, child), join(target, child)).catch(unlessGone);
    }
  }

  /** Autovacuum's rule, one table at a time. */
  private async vacuum(): Promise<void> {
    await this.db.execute(sql`select pg_stat_force_next_flush()`);
    const due = await rowsOf<{ name: string; dead: boolean }>(
      this.db,
      sql`select c.relname as name, s.n_dead_tup > 50 + c.reltuples * 0.2 as dead
          from pg_stat_user_tables s join pg_class c on c.oid = s.relid
          where s.schemaname = 'public'
            and (s.n_dead_tup > 50 + c.reltuples * 0.2 or s.n_mod_since_analyze > 50 + c.reltuples * 0.1)`,
    );
    for (const { name, dead } of due) {
      await this.db.execute(sql`${dead ? sql`vacuum analyze` : sql`analyze`} ${sql.identifier(name)}`);
      await yieldToRequests();
    }
  }

  /** Flushed here, off the main thread, so that the checkpoint's own blocking flush has little left. */
  private async flushTables(): Promise<void> {
    const since = this.flushedAt;
    this.flushedAt = Date.now();
    const flush = async (path: string) => {
      const state = await stat(path);
      if (!state.isFile() || state.mtimeMs < since) return;
      const file = await open(path, 'r+');
      await file.sync().finally(() => file.close());
    };
    const tables = join(this.folder, 'base');
    for (const name of await readdir(tables, { recursive: true }))
      await flush(join(tables, name)).catch(unlessGone);
  }
}
