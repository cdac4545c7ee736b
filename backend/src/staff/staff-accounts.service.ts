import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { hash, verify } from '@node-rs/argon2';
import type { StaffMember } from '@partner/domain/contract/staff';
import type { StaffRole } from '@partner/domain/rules/partners';
import { MINUTE } from '@partner/domain/rules/time';
import { and, asc, eq, TransactionRollbackError } from 'drizzle-orm';
import { Clock } from '../common/clock.ts';
import { Limits } from '../common/limits.ts';
import { Database, type Db } from '../database/database.ts';
import { staffAccounts, type StaffRow } from './staff.table.ts';

const WRONG_PASSWORDS = { name: 'wrong-passwords', max: 10, windowMs: 15 * MINUTE };

export const isActiveAdmin = and(eq(staffAccounts.role, 'admin'), eq(staffAccounts.disabled, false));

export const staffView = ({ id, username, role, disabled, createdAt }: StaffRow): StaffMember => ({
  id,
  username,
  role,
  disabled,
  createdAt: createdAt.toISOString(),
});

@Injectable()
export class StaffAccounts {
  /** Checked in place of an unknown user's hash, so that the answer takes as long. */
  private readonly decoyHash = hash(randomUUID());

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly limits: Limits,
  ) {}

  /** Leaves an existing account as it is. */
  async ensure(username: string, password: string, role: StaffRole): Promise<void> {
    const account = { username, role, passwordHash: await hash(password), createdAt: this.clock.now() };
    await this.database.db.insert(staffAccounts).values(account).onConflictDoNothing();
  }

  async list(): Promise<StaffMember[]> {
    const rows = await this.database.db.select().from(staffAccounts).orderBy(asc(staffAccounts.username));
    return rows.map(staffView);
  }

  async hasAdmin(db: Db = this.database.db): Promise<boolean> {
    return (await db.$count(staffAccounts, isActiveAdmin)) > 0;
  }

  /** Null for a wrong password. Past the limit even the right one is refused, or guessing could go on. */
  async check(username: string, password: string): Promise<StaffRow | null> {
    const { db } = this.database;
    const [account] = await db.select().from(staffAccounts).where(eq(staffAccounts.username, username));
    const matches = await verify(account?.passwordHash ?? (await this.decoyHash), password);
    // With the hash in the subject, a password that an admin resets starts with a full set of tries.
    const subject = `${username} ${account?.passwordHash ?? ''}`;
    if (!account || account.disabled || !matches) {
      await this.limits.spend(db, WRONG_PASSWORDS, subject);
      return null;
    }
    await this.requireTryLeft(subject);
    return account;
  }

  /** Spends a try and gives it back, so that right passwords never count. */
  private async requireTryLeft(subject: string): Promise<void> {
    try {
      await this.database.transaction(async (tx) => {
        await this.limits.spend(tx, WRONG_PASSWORDS, subject);
        throw new TransactionRollbackError();
      });
    } catch (error) {
      if (!(error instanceof TransactionRollbackError)) throw error;
    }
  }
}
