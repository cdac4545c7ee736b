import { Injectable } from '@nestjs/common';
import { settlementAmount } from '@partner/domain/rules/payouts';
import { indiaWeek, SECOND, type Day } from '@partner/domain/rules/time';
import { and, eq, gt, inArray, isNull } from 'drizzle-orm';
import { Clock } from '../common/clock.ts';
import { Scheduler } from '../common/scheduler.ts';
import { Database, type Tx } from '../database/database.ts';
import { giveWay } from '../database/give-way.ts';
import { Ledger } from '../earnings/ledger.service.ts';
import { PayoutBook } from './payout-book.service.ts';
import { payoutMethods, settlements, type PayoutRow } from './payouts.table.ts';

export const PARTNERS_PER_STEP = 25;
const CHECK_EVERY_MS = 15 * SECOND;

const isDefault = eq(payoutMethods.isDefault, true);

/** Pays last week's balances, once a week. Any process may take the next step, so a stopped run is resumed. */
@Injectable()
export class Settlement {
  constructor(
    private readonly book: PayoutBook,
    private readonly clock: Clock,
    private readonly database: Database,
    private readonly ledger: Ledger,
    scheduler: Scheduler,
  ) {
    scheduler.every('settlement', CHECK_EVERY_MS, () => this.run());
  }

  async run(): Promise<void> {
    const weekStart = indiaWeek(this.clock.now());
    await this.database.db.insert(settlements).values({ weekStart }).onConflictDoNothing();
    while (await this.database.transaction((tx) => this.step(tx, weekStart))) await giveWay();
  }

  async settle(tx: Tx, partnerIds: string[], weekStart: Day, at: Date): Promise<PayoutRow[]> {
    const standings = await this.ledger.standings(tx, partnerIds, weekStart);
    // Read after the lock, so that a method edited or deleted meanwhile is seen.
    const methods = await tx
      .select()
      .from(payoutMethods)
      .where(and(inArray(payoutMethods.partnerId, partnerIds), isDefault));
    const requests = standings.flatMap(({ partnerId, balance, earnedSince }) => {
      const method = methods.find((row) => row.partnerId === partnerId);
      const amount = settlementAmount(balance, earnedSince);
      return method && amount > 0 ? [{ method, amount }] : [];
    });
    return this.book.open(tx, requests, { automatic: true, day: weekStart, at });
  }

  /** Gives whether partners remain. */
  private async step(tx: Tx, weekStart: Day): Promise<boolean> {
    const thisWeek = eq(settlements.weekStart, weekStart);
    const [run] = await tx
      .select()
      .from(settlements)
      .where(and(thisWeek, isNull(settlements.finishedAt)))
      .for('update', { skipLocked: true });
    if (!run) return false;
    const next = await tx
      .select({ partnerId: payoutMethods.partnerId })
      .from(payoutMethods)
      .where(and(isDefault, run.lastPartnerId ? gt(payoutMethods.partnerId, run.lastPartnerId) : undefined))
      .orderBy(payoutMethods.partnerId)
      .limit(PARTNERS_PER_STEP);
    const partnerIds = next.map(({ partnerId }) => partnerId);
    const now = this.clock.now();
    await this.settle(tx, partnerIds, weekStart, now);
    const more = partnerIds.length === PARTNERS_PER_STEP;
    await tx
      .update(settlements)
      .set({ lastPartnerId: partnerIds.at(-1), finishedAt: more ? null : now })
      .where(thisWeek);
    return more;
  }
}
