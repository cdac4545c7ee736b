import { Injectable } from '@nestjs/common';
import { indiaWeek, type Day } from '@partner/domain/rules/time';
import { and, desc, eq, gte, inArray, isNotNull, ne, sql } from 'drizzle-orm';
import { Clock } from '../common/clock.ts';
import type { Db, Tx } from '../database/database.ts';
import { partners } from '../partners/partners.table.ts';
import { Realtime } from '../realtime/realtime.gateway.ts';
import { ledger, type LedgerRow } from './ledger.table.ts';

export type Posting = Omit<
  typeof ledger.$inferInsert,
  'id' | 'line' | 'balanceAfter' | 'weekStart' | 'createdAt'
>;

const NO_LINE = { line: 0, balanceAfter: 0, createdAt: new Date(0) };

/** The only writer of the ledger. */
@Injectable()
export class Ledger {
  constructor(
    private readonly clock: Clock,
    private readonly realtime: Realtime,
  ) {}

  /** Gives null when the source was posted before. */
  async post(tx: Tx, posting: Posting): Promise<LedgerRow | null> {
    return (await this.postEach(tx, [posting]))[0] ?? null;
  }

  /** Gives the new entries. Each posting is for a different partner; `at` is now unless history is being seeded. */
  async postEach(tx: Tx, postings: Posting[], at?: Date): Promise<LedgerRow[]> {
    if (postings.length === 0) return [];
    const partnerIds = postings.map(({ partnerId }) => partnerId);
    await this.lock(tx, partnerIds);
    const lastLines = await this.lastLines(tx, partnerIds);
    const now = at ?? this.clock.now();
    const rows = postings.map((posting) => {
      const last = lastLines.get(posting.partnerId) ?? NO_LINE;
      // Never before the line above, or a clock set back over Monday midnight would reopen a closed week.
      const createdAt = last.createdAt > now ? last.createdAt : now;
      const balanceAfter = last.balanceAfter + posting.amount;
      return { ...posting, line: last.line + 1, balanceAfter, weekStart: indiaWeek(createdAt), createdAt };
    });
    const entries = await tx
      .insert(ledger)
      .values(rows)
      .onConflictDoNothing({ target: ledger.source })
      .returning();
    for (const { partnerId, balanceAfter } of entries) {
      this.realtime.toPartner(tx, partnerId, 'earnings:update', { balance: balanceAfter });
    }
    return entries;
  }

  async balance(db: Db, partnerId: string): Promise<number> {
    return (await this.lastLine(db, partnerId)).balanceAfter;
  }

  /** Lines up to this one never change, so reading only those gives figures that agree with each other. */
  async lastLine(db: Db, partnerId: string): Promise<typeof NO_LINE> {
    return (await this.lastLines(db, [partnerId])).get(partnerId) ?? NO_LINE;
  }

  /** Locks the partners, so that the figures hold until the transaction ends. */
  async standings(tx: Tx, partnerIds: string[], since: Day) {
    await this.lock(tx, partnerIds);
    const lastLines = await this.lastLines(tx, partnerIds);
    const sums = await tx
      .select({ partnerId: ledger.partnerId, earned: sql`sum(${ledger.amount})`.mapWith(Number) })
      .from(ledger)
      .where(
        and(
          inArray(ledger.partnerId, partnerIds),
          gte(ledger.weekStart, since),
          ne(ledger.type, 'withdrawal'),
        ),
      )
      .groupBy(ledger.partnerId);
    const earned = new Map(sums.map((sum) => [sum.partnerId, sum.earned]));
    return [...lastLines.values()].map(({ partnerId, balanceAfter }) => ({
      partnerId,
      balance: balanceAfter,
      earnedSince: earned.get(partnerId) ?? 0,
    }));
  }

  /** A reason is free text and may name people. No figure changes. */
  async eraseReasons(tx: Tx, partnerId: string): Promise<void> {
    await tx
      .update(ledger)
      .set({ reason: null })
      .where(and(eq(ledger.partnerId, partnerId), isNotNull(ledger.reason)));
  }

  /** In id order, so that two writers of several partners cannot deadlock. */
  private async lock(tx: Tx, partnerIds: string[]): Promise<void> {
    await tx
      .select({ id: partners.id })
      .from(partners)
      .where(inArray(partners.id, partnerIds))
      .orderBy(partners.id)
      .for('no key update');
  }

  private async lastLines(db: Db, partnerIds: string[]) {
    const last = db
      .select({ line: ledger.line, balanceAfter: ledger.balanceAfter, createdAt: ledger.createdAt })
      .from(ledger)
      .where(eq(ledger.partnerId, partners.id))
      .orderBy(desc(ledger.line))
      .limit(1)
      .as('last');
    const rows = await db
      .select({
        partnerId: partners.id,
        line: last.line,
        balanceAfter: last.balanceAfter,
        createdAt: last.createdAt,
      })
      .from(partners)
      .crossJoinLateral(last)
      .where(inArray(partners.id, partnerIds));
    return new Map(rows.map((row) => [row.partnerId, row]));
  }
}
