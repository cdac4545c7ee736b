import { Injectable } from '@nestjs/common';
import type { StatusChange } from '@partner/domain/contract/payouts';
import { maskAccount } from '@partner/domain/rules/payout-methods';
import { NEW_DESTINATION_MS } from '@partner/domain/rules/payouts';
import type { Day } from '@partner/domain/rules/time';
import { inArray } from 'drizzle-orm';
import type { Tx } from '../database/database.ts';
import { Ledger } from '../earnings/ledger.service.ts';
import { Realtime } from '../realtime/realtime.gateway.ts';
import { payoutView } from './payout-view.ts';
import { payouts, type MethodRow, type PayoutRow } from './payouts.table.ts';
import { restoredLately } from './restore-hold.ts';

/** Banks quote the account in their reasons, and the partner reads the reason. */
const withoutAccounts = (reason: string) => reason.replace(/\d{9,}/g, maskAccount);

/** Every change to a payout, together with its ledger entry and its socket event. */
@Injectable()
export class PayoutBook {
  constructor(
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

  /** The caller has locked the rows and checked that they may move. A status given by staff ends any hold. */
  async move(
    tx: Tx,
    rows: { id: string }[],
    change: StatusChange & { batchId?: string },
    at: Date,
  ): Promise<PayoutRow[]> {
    const { status, batchId, reference } = change;
    const failReason = change.failReason && withoutAccounts(change.failReason);
    const outcome = {
      processing: { processingAt: at, batchId },
      paid: { paidAt: at, reference },
      failed: { failedAt: at, failReason },
    }[status];
    const moved = await this.update(tx, rows, { status, ...outcome, held: false, newDestination: false });
    if (status === 'failed') await this.refund(tx, moved, at);
    return moved;
  }

  async update(tx: Tx, rows: { id: string }[], changes: Partial<PayoutRow>): Promise<PayoutRow[]> {
    const ids = rows.map(({ id }) => id);
    return this.announce(
      tx,
      await tx.update(payouts).set(changes).where(inArray(payouts.id, ids)).returning(),
    );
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
