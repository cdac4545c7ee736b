import { Injectable } from '@nestjs/common';
import type { AccountClosed, DeletionBlocker, DeletionCheck } from '@partner/domain/contract/deletion';
import { DAY } from '@partner/domain/rules/time';
import { and, desc, eq, isNull } from 'drizzle-orm';
import { passkeys } from '../accounts/accounts.table.ts';
import { Sessions } from '../auth/sessions.service.ts';
import { Clock } from '../common/clock.ts';
import { Refusal } from '../common/refusal.ts';
import type { Db, Tx } from '../database/database.ts';
import { assignments } from '../orders/orders.table.ts';
import { Partners } from '../partners/partners.service.ts';
import { partners } from '../partners/partners.table.ts';
import { MoneyClosing } from '../payouts/money-closing.service.ts';
import { Realtime } from '../realtime/realtime.gateway.ts';
import { readSettings } from '../settings/settings.service.ts';
import { supportThreads } from '../support/support.table.ts';

@Injectable()
export class Closing {
  constructor(
    private readonly clock: Clock,
    private readonly money: MoneyClosing,
    private readonly partners: Partners,
    private readonly realtime: Realtime,
    private readonly sessions: Sessions,
  ) {}

  async check(db: Db, partnerId: string): Promise<DeletionCheck> {
    const { balance, payoutInProgress } = await this.money.standing(db, partnerId);
    const inHand = and(eq(assignments.partnerId, partnerId), isNull(assignments.endedAt));
    const blockers: DeletionBlocker[] = [];
    if (await db.$count(assignments, inHand)) blockers.push('order_in_progress');
    if (balance > 0) blockers.push('balance_unpaid');
    if (payoutInProgress) blockers.push('payout_in_progress');
    return { blockers, balance, erasureDays: (await readSettings(db)).erasureDays };
  }

  /** Closing a closed account changes nothing, so a request can be repeated. */
  async close(tx: Tx, partnerId: string): Promise<AccountClosed> {
    const partner = await this.partners.lock(tx, partnerId);
    const { blockers, erasureDays } = await this.check(tx, partnerId);
    const closedAt = partner.closedAt ?? this.clock.now();
    if (!partner.closedAt) {
      if (blockers[0]) throw new Refusal(blockers[0]);
      await this.sessions.end(tx, 'partnerId', partnerId);
      await tx.delete(passkeys).where(eq(passkeys.partnerId, partnerId));
      await this.partners.update(tx, partnerId, { closedAt });
      // Ends the shift and withdraws an offer, and a request already past the guard can start neither again.
      await this.partners.setStatus(tx, partnerId, 'suspended', partner.statusReason);
      await tx
        .update(supportThreads)
        .set({ waitingSince: null })
        .where(eq(supportThreads.partnerId, partnerId));
      this.realtime.toStaff(tx, 'support');
    }
    const eraseAfter = new Date(closedAt.getTime() + erasureDays * DAY);
    return { closedAt: closedAt.toISOString(), eraseAfter: eraseAfter.toISOString() };
  }

  /** Only for someone who has proved that the number is theirs: every answer says something about it. */
  async closeByPhone(tx: Tx, phone: string): Promise<AccountClosed> {
    const [account] = await tx
      .select({ id: partners.id })
      .from(partners)
      .where(eq(partners.phone, phone))
      // Nulls sort first here, so an open account comes before the number's closed ones.
      .orderBy(desc(partners.closedAt))
      .limit(1);
    if (!account) throw new Refusal('no_account');
    return this.close(tx, account.id);
  }
}
