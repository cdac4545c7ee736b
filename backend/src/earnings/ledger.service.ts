import { Injectable } from '@nestjs/common';
import { indiaWeek } from '@partner/domain/rules/time';
import { desc, eq } from 'drizzle-orm';
import { Clock } from '../common/clock.ts';
import type { Db, Tx } from '../database/database.ts';
import { Partners } from '../partners/partners.service.ts';
import { Realtime } from '../realtime/realtime.gateway.ts';
import { ledger, type LedgerRow } from './ledger.table.ts';

export type Posting = Omit<
  typeof ledger.$inferInsert,
  'id' | 'line' | 'balanceAfter' | 'weekStart' | 'createdAt'
>;

/** The only writer of the ledger. */
@Injectable()
export class Ledger {
  constructor(
    private readonly clock: Clock,
    private readonly partners: Partners,
    private readonly realtime: Realtime,
  ) {}

  /** Gives null when the source was posted before. `at` is for sample history; real entries are dated now. */
  async post(tx: Tx, posting: Posting, at?: Date): Promise<LedgerRow | null> {
    await this.partners.lock(tx, posting.partnerId);
    const last = await this.lastLine(tx, posting.partnerId);
    // Never before the line above, or a clock set back over Monday midnight would reopen a closed week.
    const createdAt = new Date(Math.max((at ?? this.clock.now()).getTime(), last.createdAt.getTime()));
    const balance = last.balanceAfter + posting.amount;
    const [entry] = await tx
      .insert(ledger)
      .values({
        ...posting,
        line: last.line + 1,
        balanceAfter: balance,
        weekStart: indiaWeek(createdAt),
        createdAt,
      })
      .onConflictDoNothing({ target: ledger.source })
      .returning();
    if (entry) this.realtime.toPartner(tx, posting.partnerId, 'earnings:update', { balance });
    return entry ?? null;
  }

  async balance(db: Db, partnerId: string): Promise<number> {
    return (await this.lastLine(db, partnerId)).balanceAfter;
  }

  /** Lines up to this one never change, so reading only those gives figures that agree with each other. */
  async lastLine(db: Db, partnerId: string) {
    const [last] = await db
      .select({ line: ledger.line, balanceAfter: ledger.balanceAfter, createdAt: ledger.createdAt })
      .from(ledger)
      .where(eq(ledger.partnerId, partnerId))
      .orderBy(desc(ledger.line))
      .limit(1);
    return last ?? { line: 0, balanceAfter: 0, createdAt: new Date(0) };
  }
}
