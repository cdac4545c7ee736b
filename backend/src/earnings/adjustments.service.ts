import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import type { EarningEntry } from '@partner/domain/contract/earnings';
import { eq } from 'drizzle-orm';
import { Idempotency, type Attempt } from '../common/idempotency.ts';
import { Refusal } from '../common/refusal.ts';
import { Database, only, type Tx } from '../database/database.ts';
import { Partners } from '../partners/partners.service.ts';
import { Realtime } from '../realtime/realtime.gateway.ts';
import { Audit } from '../staff/audit.service.ts';
import { entryView } from './earnings.service.ts';
import { Ledger } from './ledger.service.ts';
import { ledger } from './ledger.table.ts';

interface Adjustment {
  partnerId: string;
  amount: number;
  reason: string;
  order?: { id: string; code: string };
}

@Injectable()
export class Adjustments {
  constructor(
    private readonly audit: Audit,
    private readonly database: Database,
    private readonly idempotency: Idempotency,
    private readonly ledger: Ledger,
    private readonly partners: Partners,
    private readonly realtime: Realtime,
  ) {}

  /** A deduction may take the balance below zero; later earnings then cover it. */
  async pay(
    tx: Tx,
    staff: { username: string },
    { partnerId, amount, reason, order }: Adjustment,
  ): Promise<EarningEntry> {
    if ((await this.partners.lock(tx, partnerId)).erasedAt) throw new Refusal('partner_erased');
    const entry = await this.ledger.post(tx, {
      partnerId,
      type: 'adjustment',
      amount,
      source: `adjustment:${randomUUID()}`,
      orderId: order?.id,
      orderCode: order?.code,
      reason,
      author: staff.username,
    });
    if (!entry) throw new Error('A new adjustment was taken for a repeat');
    await this.audit.record(tx, staff, 'earnings.adjust', partnerId, { amount, entryId: entry.id });
    this.realtime.toStaff(tx, 'payouts');
    return entryView(entry);
  }

  async payOnce(
    attempt: Attempt,
    staff: { username: string },
    adjustment: Adjustment,
  ): Promise<EarningEntry> {
    const entryId = await this.idempotency.once(
      attempt,
      async (tx) => (await this.pay(tx, staff, adjustment)).id,
    );
    return entryView(only(await this.database.db.select().from(ledger).where(eq(ledger.id, entryId))));
  }
}
