import { Injectable } from '@nestjs/common';
import { and, eq } from 'drizzle-orm';
import type { Db, Tx } from '../database/database.ts';
import { Ledger } from '../earnings/ledger.service.ts';
import { isUnfinished, NO_DETAILS } from './payout-view.ts';
import { payoutMethods, payouts } from './payouts.table.ts';

/** What closing and erasing an account need of its money. */
@Injectable()
export class MoneyClosing {
  constructor(private readonly ledger: Ledger) {}

  /** Lock the partner first if the answer must hold. */
  async standing(
    db: Db,
    partnerId: string,
  ): Promise<{ balance: number; payoutInProgress: boolean; hasMethod: boolean }> {
    return {
      balance: await this.ledger.balance(db, partnerId),
      payoutInProgress: (await db.$count(payouts, and(eq(payouts.partnerId, partnerId), isUnfinished))) > 0,
      hasMethod: (await db.$count(payoutMethods, eq(payoutMethods.partnerId, partnerId))) > 0,
    };
  }

  /** Amounts, dates and bank references stay, so that the books still reconcile. */
  async erase(tx: Tx, partnerId: string): Promise<void> {
    await tx.delete(payoutMethods).where(eq(payoutMethods.partnerId, partnerId));
    await tx
      .update(payouts)
      .set({ details: NO_DETAILS, sealedAccount: null, failReason: null })
      .where(eq(payouts.partnerId, partnerId));
    await this.ledger.eraseReasons(tx, partnerId);
  }
}
