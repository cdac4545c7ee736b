import { isDeepStrictEqual } from 'node:util';
import { Injectable } from '@nestjs/common';
import type { MethodBody, PayoutMethod } from '@partner/domain/contract/payouts';
import { maskAccount, MAX_METHODS } from '@partner/domain/rules/payout-methods';
import { and, asc, desc, eq } from 'drizzle-orm';
import { Clock } from '../common/clock.ts';
import { Idempotency, type Attempt } from '../common/idempotency.ts';
import { found, invalid, Refusal } from '../common/refusal.ts';
import { Database, only, type Db, type Tx } from '../database/database.ts';
import { Partners } from '../partners/partners.service.ts';
import { AccountVault } from './account-vault.ts';
import { NO_DETAILS } from './payout-view.ts';
import { payoutMethods, type MethodRow } from './payouts.table.ts';

const REQUIRED = {
  upi: ['upiId'],
  bank: ['accountNumber', 'holderName', 'ifsc'],
  wallet: ['walletPhone'],
} as const;

const methodView = (row: MethodRow): PayoutMethod => ({
  id: row.id,
  partnerId: row.partnerId,
  kind: row.kind,
  ...row.details,
  isDefault: row.isDefault,
  changedAt: row.changedAt.toISOString(),
});

/** Keeps the fields of the chosen kind only. */
function destinationOf(body: MethodBody) {
  const { kind } = body;
  const missing = REQUIRED[kind].filter((field) => !body[field]);
  if (missing.length > 0) throw invalid(Object.fromEntries(missing.map((field) => [field, 'required'])));
  const { accountNumber = null, ...details } = {
    ...NO_DETAILS,
    ...(Object.fromEntries(REQUIRED[kind].map((field) => [field, body[field]])) as {
      accountNumber?: string;
    }),
  };
  details.accountNumberMasked = accountNumber && maskAccount(accountNumber);
  if (kind === 'wallet') details.walletProvider = body.walletProvider ?? null;
  return { kind, details, accountNumber };
}

/** A partner who has any method has exactly one default. */
@Injectable()
export class PayoutMethods {
  constructor(
    private readonly clock: Clock,
    private readonly database: Database,
    private readonly idempotency: Idempotency,
    private readonly partners: Partners,
    private readonly vault: AccountVault,
  ) {}

  async list(partnerId: string): Promise<PayoutMethod[]> {
    return (await this.rows(this.database.db, partnerId)).map(methodView);
  }

  async get(db: Db, partnerId: string, id: string): Promise<MethodRow> {
    return found((await this.rows(db, partnerId)).filter((row) => row.id === id));
  }

  async add(attempt: Attempt, partnerId: string, body: MethodBody): Promise<PayoutMethod> {
    const id = await this.idempotency.once(
      attempt,
      async (tx) => (await this.insert(tx, partnerId, body)).id,
    );
    return methodView(await this.get(this.database.db, partnerId, id));
  }

  async insert(tx: Tx, partnerId: string, body: MethodBody, at = this.clock.now()): Promise<MethodRow> {
    const columns = this.columns(partnerId, destinationOf(body), at);
    await this.partners.lock(tx, partnerId);
    const saved = await this.rows(tx, partnerId);
    if (saved.length >= MAX_METHODS) throw new Refusal('too_many_methods');
    const isDefault = body.isDefault || saved.length === 0;
    if (isDefault) await this.clearDefault(tx, partnerId);
    return only(
      await tx
        .insert(payoutMethods)
        .values({ partnerId, ...columns, isDefault, createdAt: at })
        .returning(),
    );
  }

  change(partnerId: string, id: string, changes: Partial<MethodBody>): Promise<PayoutMethod> {
    return this.database.transaction(async (tx) => {
      await this.partners.lock(tx, partnerId);
      const row = await this.get(tx, partnerId, id);
      const before = { kind: row.kind, ...row.details, accountNumber: this.vault.open(row) };
      const after = destinationOf({ ...before, ...changes });
      const moved = !isDeepStrictEqual(after, destinationOf(before));
      if (changes.isDefault) await this.clearDefault(tx, partnerId);
      const updated = await tx
        .update(payoutMethods)
        .set({
          ...(moved ? this.columns(partnerId, after, this.clock.now()) : {}),
          isDefault: changes.isDefault || row.isDefault,
        })
        .where(eq(payoutMethods.id, id))
        .returning();
      return methodView(only(updated));
    });
  }

  /** The oldest remaining method takes over as the default. */
  remove(partnerId: string, id: string): Promise<PayoutMethod> {
    return this.database.transaction(async (tx) => {
      await this.partners.lock(tx, partnerId);
      const row = await this.get(tx, partnerId, id);
      await tx.delete(payoutMethods).where(eq(payoutMethods.id, id));
      const [first] = await this.rows(tx, partnerId);
      if (first)
        await tx.update(payoutMethods).set({ isDefault: true }).where(eq(payoutMethods.id, first.id));
      return methodView(row);
    });
  }

  private columns(
    partnerId: string,
    { kind, details, accountNumber }: ReturnType<typeof destinationOf>,
    at: Date,
  ) {
    return {
      kind,
      details,
      sealedAccount: accountNumber && this.vault.seal(partnerId, accountNumber),
      changedAt: at,
    };
  }

  private rows(db: Db, partnerId: string): Promise<MethodRow[]> {
    return db
      .select()
      .from(payoutMethods)
      .where(eq(payoutMethods.partnerId, partnerId))
      .orderBy(desc(payoutMethods.isDefault), asc(payoutMethods.createdAt), asc(payoutMethods.id));
  }

  private async clearDefault(tx: Tx, partnerId: string): Promise<void> {
    await tx
      .update(payoutMethods)
      .set({ isDefault: false })
      .where(and(eq(payoutMethods.partnerId, partnerId), eq(payoutMethods.isDefault, true)));
  }
}
