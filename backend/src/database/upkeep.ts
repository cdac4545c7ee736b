import { open, readdir, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import { giveWay } from './give-way.ts';
import { rowsOf, type Db } from './database.ts';
import { unlessGone } from './durable-fs.ts';

/** What a PostgreSQL server's background processes do, which the embedded engine lacks. */
export class Upkeep {
  private flushedAt = Date.now();

  constructor(
    private readonly db: Db,
    private readonly folder: string,
  ) {}

  async run(): Promise<void> {
    await this.vacuum();
    await this.flushTables();
    await this.db.execute(sql`checkpoint`);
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
      await giveWay();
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
    const names = await readdir(tables, { recursive: true });
    await Promise.all(names.map((name) => flush(join(tables, name)).catch(unlessGone)));
  }
}
