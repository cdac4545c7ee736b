import { Injectable } from '@nestjs/common';
import type { Page, PageQuery } from '@partner/domain/contract/fields';
import type { PayoutBatch, StatusChange } from '@partner/domain/contract/payouts';
import type { MethodKind } from '@partner/domain/rules/payout-methods';
import { MAX_BATCH_SIZE, type PayoutStatus } from '@partner/domain/rules/payouts';
import { and, eq, not, type SQL } from 'drizzle-orm';
import type { StaffCaller } from '../common/access.ts';
import { Clock } from '../common/clock.ts';
import { Idempotency, type Attempt } from '../common/idempotency.ts';
import { Pager } from '../common/paging.ts';
import { found, Refusal } from '../common/refusal.ts';
import { Database, only, type Tx } from '../database/database.ts';
import { giveWay } from '../database/give-way.ts';
import { Audit } from '../staff/audit.service.ts';
import { PayoutBook } from './payout-book.service.ts';
import { isHeld } from './payout-view.ts';
import { payoutBatches, payouts, type PayoutRow } from './payouts.table.ts';

/** A failure also writes the ledger, so it takes smaller steps. */
const MARKED_PER_STEP = { paid: 100, failed: 10 };

type Counted = { batch: typeof payoutBatches.$inferSelect; open: number; failed: number };

const batchView = ({ batch, ...counts }: Counted): PayoutBatch => ({
  ...batch,
  ...counts,
  createdAt: batch.createdAt.toISOString(),
});

@Injectable()
export class Batches {
  constructor(
    private readonly audit: Audit,
    private readonly book: PayoutBook,
    private readonly clock: Clock,
    private readonly database: Database,
    private readonly idempotency: Idempotency,
  ) {}

  async list(query: PageQuery): Promise<Page<PayoutBatch>> {
    const pager = new Pager(query, payoutBatches.createdAt, payoutBatches.number, { size: 10 });
    const rows = await this.counted(pager.where)
      .orderBy(...pager.orderBy)
      .limit(pager.limit);
    return pager.page(rows, ({ batch }) => [batch.createdAt, batch.number], batchView);
  }

  async get(id: string): Promise<PayoutBatch> {
    return batchView(found(await this.counted(eq(payoutBatches.id, id))));
  }

  /** Takes the oldest ready payouts of a kind. Those that a colleague is taking at this moment are skipped. */
  async make(attempt: Attempt, staff: StaffCaller, kind: MethodKind): Promise<PayoutBatch> {
    let ready: Pick<PayoutRow, 'id' | 'amount'>[] = [];
    const id = await this.idempotency.once(attempt, async (tx) => {
      ready = await tx
        .select({ id: payouts.id, amount: payouts.amount })
        .from(payouts)
        .where(and(eq(payouts.status, 'requested'), eq(payouts.kind, kind), not(isHeld)))
        .orderBy(payouts.createdAt, payouts.number)
        .limit(MAX_BATCH_SIZE)
        .for('update', { skipLocked: true });
      if (ready.length === 0) throw new Refusal('nothing_to_batch');
      const batch = await this.gather(tx, staff.username, kind, ready, this.clock.now());
      await this.audit.record(tx, staff, 'batch.make', batch.id, {
        kind,
        count: batch.count,
        total: batch.total,
      });
      return batch.id;
    });
    await this.book.announceEach(ready.map((payout) => payout.id));
    return this.get(id);
  }

  async gather(
    tx: Tx,
    createdBy: string,
    kind: MethodKind,
    rows: Pick<PayoutRow, 'id' | 'amount'>[],
    at: Date,
  ) {
    const total = rows.reduce((sum, row) => sum + row.amount, 0);
    const batch = only(
      await tx
        .insert(payoutBatches)
        .values({ kind, count: rows.length, total, createdBy, createdAt: at })
        .returning(),
    );
    await this.book.putInBatch(
      tx,
      rows.map(({ id }) => id),
      batch.id,
      at,
    );
    return batch;
  }

  /** Marks the payouts that are still processing, so repeating it finishes an interrupted run and no more. */
  async setStatus(
    staff: StaffCaller,
    id: string,
    change: StatusChange & { status: 'paid' | 'failed' },
  ): Promise<PayoutBatch> {
    await this.get(id);
    const step = async (tx: Tx) => {
      const rows = await tx
        .select({ id: payouts.id })
        .from(payouts)
        .where(and(eq(payouts.batchId, id), eq(payouts.status, 'processing')))
        .limit(MARKED_PER_STEP[change.status])
        .for('update');
      if (rows.length === 0) return false;
      await this.book.move(tx, rows, change, this.clock.now());
      return true;
    };
    // Recorded first, so that an interrupted run still names its author.
    await this.audit.record(this.database.db, staff, 'batch.status', id, { status: change.status });
    while (await this.database.transaction(step)) await giveWay();
    return this.get(id);
  }

  private counted(where: SQL | undefined) {
    const { db } = this.database;
    const having = (status: PayoutStatus) =>
      db.$count(payouts, and(eq(payouts.batchId, payoutBatches.id), eq(payouts.status, status)));
    return db
      .select({ batch: payoutBatches, open: having('processing'), failed: having('failed') })
      .from(payoutBatches)
      .where(where);
  }
}
