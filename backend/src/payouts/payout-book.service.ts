import { Injectable } from '@nestjs/common';
import type { StatusChange } from '@partner/domain/contract/payouts';
import { maskAccount } from '@partner/domain/rules/payout-methods';
import { NEW_DESTINATION_MS } from '@partner/domain/rules/payouts';
import type { Day } from '@partner/domain/rules/time';
import { sql } from 'drizzle-orm';
import { giveWay } from '../database/give-way.ts';
import { Database, type Tx } from '../database/database.ts';
import { Ledger } from '../earnings/ledger.service.ts';
import { Realtime } from '../realtime/realtime.gateway.ts';
import { payoutView } from './payout-view.ts';
import { payouts, type MethodRow, type PayoutRow } from './payouts.table.ts';
import { restoredLately } from './restore-hold.ts';

const ANNOUNCED_PER_STEP = 100;

/** One parameter however many ids, so that the statement is prepared once. */
const isAmong = (ids: string[]) => sql`${payouts.id} in (select unnest(${sql.param(ids)}::uuid[]))`;

/** Banks quote the account in their reasons, and the partner reads the reason. */
const withoutAccounts = (reason: string) => reason.replace(/\d{9,}/g, maskAccount);

/** Every change to a payout, together with its ledger entry and its socket event. */
@Injectable()
export class PayoutBook {
  constructor(
    private readonly database: Database,
    private readonly ledger: Ledger,
    private readonly realtime: Realtime,
  ) {}

  /**
   * Debits different partners, whose rows the caller has locked and whose balances it has checked.
   * Leaves out one who already has a payout for that day.
   */
  async open(
    tx: Tx,
    requests: { method: MethodRow; amount: number }[],
    { automatic, day, at }: { automatic: boolean; day: Day; at: Date },
  ): Promise<PayoutRow[]> {
    if (requests.length === 0) return [];
    const held = await restoredLately(tx, at);
    const values = requests.map(
      ({ method: { id, partnerId, kind, details, sealedAccount, changedAt }, amount }) => ({
        partnerId,
        methodId: id,
        kind,
        details,
        sealedAccount,
        amount,
        automatic,
        day,
        held,
        newDestination: at.getTime() - changedAt.getTime() < NEW_DESTINATION_MS,
        createdAt: at,
      }),
    );
    const rows = await tx.insert(payouts).values(values).onConflictDoNothing().returning();
    const debits = rows.map(({ id, partnerId, amount }) => ({
      partnerId,
      type: 'withdrawal' as const,
      amount: -amount,
      source: `payout:${id}`,
      payoutId: id,
    }));
    await this.ledger.postEach(tx, debits, at);
    return this.announce(tx, rows);
  }

  /** The caller has locked these, and calls `announceEach` once it has committed. */
  async putInBatch(tx: Tx, ids: string[], batchId: string, at: Date): Promise<void> {
    await tx
      .update(payouts)
      .set({ status: 'processing', processingAt: at, batchId, held: false, newDestination: false })
      .where(isAmong(ids));
  }

  /** After a change to more payouts than one step should read. Each is told as it stands by then. */
  async announceEach(ids: string[]): Promise<void> {
    for (let start = 0; start < ids.length; start += ANNOUNCED_PER_STEP) {
      await giveWay();
      const step = isAmong(ids.slice(start, start + ANNOUNCED_PER_STEP));
      await this.database.transaction(async (tx) =>
        // Locked, so that this cannot overtake the news of a later change.
        this.announce(tx, await tx.select().from(payouts).where(step).orderBy(payouts.id).for('share')),
      );
    }
  }

  /** The caller has locked the rows and checked that they may move. A status given by staff ends any hold. */
  async move(tx: Tx, rows: { id: string }[], change: StatusChange, at: Date): Promise<PayoutRow[]> {
    const { status, reference } = change;
    const failReason = change.failReason && withoutAccounts(change.failReason);
    const outcome = {
      processing: { processingAt: at },
      paid: { paidAt: at, reference },
      failed: { failedAt: at, failReason },
    }[status];
    const moved = await this.update(tx, rows, { status, ...outcome, held: false, newDestination: false });
    if (status === 'failed') await this.refund(tx, moved, at);
    return moved;
  }

  async update(tx: Tx, rows: { id: string }[], changes: Partial<PayoutRow>): Promise<PayoutRow[]> {
    const ids = rows.map(({ id }) => id);
    return this.announce(tx, await tx.update(payouts).set(changes).where(isAmong(ids)).returning());
  }

  /** One at a time, because a partner may have two payouts in one batch. */
  private async refund(tx: Tx, rows: PayoutRow[], at: Date): Promise<void> {
    for (const { id, partnerId, amount, failReason } of rows) {
      const credit = { partnerId, amount, source: `refund:${id}`, payoutId: id, reason: failReason };
      await this.ledger.postEach(tx, [{ ...credit, type: 'withdrawal' }], at);
    }
  }

  private announce(tx: Tx, rows: PayoutRow[]): PayoutRow[] {
    for (const row of rows) this.realtime.toPartner(tx, row.partnerId, 'payout:update', payoutView(row));
    this.realtime.toStaff(tx, 'payouts');
    return rows;
  }
}
