import { Injectable } from '@nestjs/common';
import type { Page } from '@partner/domain/contract/fields';
import type {
  DeskPayout,
  DeskPayoutsQuery,
  PayoutsOverview,
  StatusChange,
  Tally,
} from '@partner/domain/contract/payouts';
import { compact } from '@partner/domain/rules/digits';
import { METHOD_KINDS } from '@partner/domain/rules/payout-methods';
import { NEXT_STATUSES } from '@partner/domain/rules/payouts';
import { and, count, eq, sql, type SQL } from 'drizzle-orm';
import type { StaffCaller } from '../common/access.ts';
import { Clock } from '../common/clock.ts';
import { Idempotency, type Attempt } from '../common/idempotency.ts';
import { Pager } from '../common/paging.ts';
import { found, Refusal } from '../common/refusal.ts';
import { Database, type Tx } from '../database/database.ts';
import { partnerMatches } from '../partners/partner-search.ts';
import { partners } from '../partners/partners.table.ts';
import { Audit } from '../staff/audit.service.ts';
import { AccountVault } from './account-vault.ts';
import { PayoutBook } from './payout-book.service.ts';
import { holdsOf, isHeld, isUnfinished, PAYOUT_PREFIX, payoutView } from './payout-view.ts';
import { payoutBatches, payouts, restores, type PayoutRow } from './payouts.table.ts';

type Joined = { payout: PayoutRow } & Pick<DeskPayout, 'partnerName' | 'partnerPhone' | 'batchNumber'>;

const deskView = ({ payout, ...rest }: Joined): DeskPayout => ({
  ...payoutView(payout),
  ...rest,
  holds: holdsOf(payout),
});

const tally = (groups: Tally[]): Tally => ({
  count: groups.reduce((sum, group) => sum + group.count, 0),
  total: groups.reduce((sum, group) => sum + group.total, 0),
});

function filterOf({ status, batchId, search }: DeskPayoutsQuery): SQL | undefined {
  const number = new RegExp(`^${PAYOUT_PREFIX}(\\d{1,9})$`, 'i').exec(compact(search ?? ''))?.[1];
  return and(
    status === 'held' ? and(isUnfinished, isHeld) : status && eq(payouts.status, status),
    batchId ? eq(payouts.batchId, batchId) : undefined,
    number ? eq(payouts.number, Number(number)) : partnerMatches(search),
  );
}

/** What staff do with single payouts. */
@Injectable()
export class PayoutDesk {
  constructor(
    private readonly audit: Audit,
    private readonly book: PayoutBook,
    private readonly clock: Clock,
    private readonly database: Database,
    private readonly idempotency: Idempotency,
    private readonly vault: AccountVault,
  ) {}

  async list(query: DeskPayoutsQuery): Promise<Page<DeskPayout>> {
    const pager = new Pager(query, payouts.createdAt, payouts.number);
    const rows = await this.joined(and(filterOf(query), pager.where))
      .orderBy(...pager.orderBy)
      .limit(pager.limit);
    return pager.page(rows, ({ payout }) => [payout.createdAt, payout.number], deskView);
  }

  async overview(): Promise<PayoutsOverview> {
    const { status, kind, held, newDestination } = payouts;
    const groups = await this.database.db
      .select({
        status,
        kind,
        held,
        newDestination,
        count: count(),
        total: sql`sum(${payouts.amount})`.mapWith(Number),
      })
      .from(payouts)
      .where(isUnfinished)
      .groupBy(status, kind, held, newDestination);
    const waiting = groups.filter((group) => group.held || group.newDestination);
    const ready = groups.filter((group) => group.status === 'requested' && !waiting.includes(group));
    return {
      ready: METHOD_KINDS.map((each) => ({
        kind: each,
        ...tally(ready.filter((group) => group.kind === each)),
      })),
      held: tally(waiting),
      restored: tally(groups.filter((group) => group.held)).count,
      processing: tally(groups.filter((group) => group.status === 'processing')),
    };
  }

  /** Giving a payout its present status again changes nothing, except that it corrects a bank reference. */
  async setStatus(
    attempt: Attempt,
    staff: StaffCaller,
    id: string,
    change: StatusChange,
  ): Promise<DeskPayout> {
    await this.idempotency.once(attempt, async (tx) => {
      const payout = await this.lock(tx, id);
      const { status, reference } = change;
      if (NEXT_STATUSES[payout.status].includes(status))
        await this.book.move(tx, [payout], change, this.clock.now());
      else if (status !== payout.status) throw new Refusal('wrong_payout_status');
      else if (status === 'paid') await this.book.update(tx, [payout], { reference });
      await this.audit.record(tx, staff, 'payout.status', id, {
        from: payout.status,
        status,
        amount: payout.amount,
      });
      return id;
    });
    return this.get(id);
  }

  async release(staff: StaffCaller, id: string): Promise<DeskPayout> {
    await this.database.transaction(async (tx) => {
      const payout = await this.lock(tx, id);
      await this.book.update(tx, [payout], { held: false, newDestination: false });
      await this.audit.record(tx, staff, 'payout.release', id, { holds: holdsOf(payout) });
    });
    return this.get(id);
  }

  /** Staff have checked the restored books against the bank. A new destination still needs its own release. */
  async releaseRestored(staff: StaffCaller): Promise<PayoutsOverview> {
    const released = await this.database.transaction(async (tx) => {
      await tx.delete(restores);
      const rows = await tx
        .update(payouts)
        .set({ held: false })
        .where(and(isUnfinished, eq(payouts.held, true)))
        .returning({ id: payouts.id });
      await this.audit.record(tx, staff, 'payout.release_restored', null, { count: rows.length });
      return rows;
    });
    await this.book.announceEach(released.map(({ id }) => id));
    return this.overview();
  }

  showAccount(staff: StaffCaller, id: string): Promise<{ accountNumber: string | null }> {
    return this.database.transaction(async (tx) => {
      const payout = await this.lock(tx, id);
      await this.audit.record(tx, staff, 'payout.show_account', id);
      return { accountNumber: this.vault.open(payout) };
    });
  }

  private async get(id: string): Promise<DeskPayout> {
    return deskView(found(await this.joined(eq(payouts.id, id))));
  }

  private async lock(tx: Tx, id: string): Promise<PayoutRow> {
    return found(await tx.select().from(payouts).where(eq(payouts.id, id)).for('update'));
  }

  private joined(where: SQL | undefined) {
    return this.database.db
      .select({
        payout: payouts,
        partnerName: partners.name,
        partnerPhone: partners.phone,
        batchNumber: payoutBatches.number,
      })
      .from(payouts)
      .innerJoin(partners, eq(partners.id, payouts.partnerId))
      .leftJoin(payoutBatches, eq(payoutBatches.id, payouts.batchId))
      .where(where);
  }
}
