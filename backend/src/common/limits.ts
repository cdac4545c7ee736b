import { Injectable } from '@nestjs/common';
import { HOUR } from '@partner/domain/rules/time';
import { lt, lte, sql } from 'drizzle-orm';
import { Database, only, type Db } from '../database/database.ts';
import { Clock } from './clock.ts';
import { Keys } from './keys.ts';
import { limitWindows } from './limits.table.ts';
import { prune } from './prune.ts';
import { Refusal } from './refusal.ts';
import { Scheduler } from './scheduler.ts';

export interface Limit {
  name: string;
  max: number;
  windowMs: number;
}

/** Counts in the database, so a limit holds across restarts and processes. */
@Injectable()
export class Limits {
  constructor(
    private readonly clock: Clock,
    private readonly keys: Keys,
    database: Database,
    scheduler: Scheduler,
  ) {
    scheduler.every('prune-limits', HOUR, () =>
      prune(database.db, limitWindows, lt(limitWindows.endsAt, clock.now())),
    );
  }

  /** Refuses with 429 past the limit. A use inside a transaction is given back if that rolls back. */
  async spend(db: Db, { name, max, windowMs }: Limit, subject = ''): Promise<void> {
    const now = this.clock.now();
    const over = lte(limitWindows.endsAt, now);
    const window = only(
      await db
        .insert(limitWindows)
        // Hashed, because a subject may be a phone number.
        .values({ key: this.keys.hash('limit', name, subject), used: 1, endsAt: this.clock.after(windowMs) })
        .onConflictDoUpdate({
          target: limitWindows.key,
          set: {
            used: sql`case when ${over} then 1 else ${limitWindows.used} + 1 end`,
            endsAt: sql`case when ${over} then excluded.ends_at else ${limitWindows.endsAt} end`,
          },
        })
        .returning(),
    );
    if (window.used > max) {
      throw new Refusal('too_many_requests', { retryAfterMs: window.endsAt.getTime() - now.getTime() });
    }
  }
}
