import { Injectable } from '@nestjs/common';
import type { Page, PageQuery } from '@partner/domain/contract/fields';
import type { Payout, WithdrawalBody } from '@partner/domain/contract/payouts';
import { checkWithdrawal } from '@partner/domain/rules/payouts';
import { indiaDay } from '@partner/domain/rules/time';
import { and, eq } from 'drizzle-orm';
import { Clock } from '../common/clock.ts';
import { Idempotency, type Attempt } from '../common/idempotency.ts';
import { Pager } from '../common/paging.ts';
import { found, invalid, Refusal } from '../common/refusal.ts';
import { Database } from '../database/database.ts';
import { Ledger } from '../earnings/ledger.service.ts';
import { Partners } from '../partners/partners.service.ts';
import { PayoutMethods } from './methods.service.ts';
import { PayoutBook } from './payout-book.service.ts';
import { payoutView } from './payout-view.ts';
import { payouts } from './payouts.table.ts';

@Injectable()
export class Withdrawals {
  constructor(
    private readonly book: PayoutBook,
    private readonly clock: Clock,
    private readonly database: Database,
    private readonly idempotency: Idempotency,
    private readonly ledger: Ledger,
    private readonly methods: PayoutMethods,
    private readonly partners: Partners,
  ) {}

  async request(attempt: Attempt, partnerId: string, { methodId, amount }: WithdrawalBody): Promise<Payout> {
    const id = await this.idempotency.once(attempt, async (tx) => {
      await this.partners.lock(tx, partnerId);
      const method = await this.methods.get(tx, partnerId, methodId);
      const checked = checkWithdrawal(amount, await this.ledger.balance(tx, partnerId));
      if (!checked.ok) throw invalid({ amount: checked.cause });
      const at = this.clock.now();
      const [payout] = await this.book.open(tx, [{ method, amount }], {
        automatic: false,
        day: indiaDay(at),
        at,
      });
      if (!payout) throw new Refusal('withdrawn_today');
      return payout.id;
    });
    return this.get(partnerId, id);
  }

  async get(partnerId: string, id: string): Promise<Payout> {
    const mine = and(eq(payouts.id, id), eq(payouts.partnerId, partnerId));
    return payoutView(found(await this.database.db.select().from(payouts).where(mine)));
  }

  async list(partnerId: string, query: PageQuery): Promise<Page<Payout>> {
    const pager = new Pager(query, payouts.createdAt, payouts.number);
    const rows = await this.database.db
      .select()
      .from(payouts)
      .where(and(eq(payouts.partnerId, partnerId), pager.where))
      .orderBy(...pager.orderBy)
      .limit(pager.limit);
    return pager.page(rows, (row) => [row.createdAt, row.number], payoutView);
  }
}
