import { Injectable } from '@nestjs/common';
import { hash, verify } from '@node-rs/argon2';
import type { StaffRole } from '@partner/domain/rules/partners';
import { eq } from 'drizzle-orm';
import { Clock } from '../common/clock.ts';
import { Refusal } from '../common/refusal.ts';
import { Database } from '../database/database.ts';
import { staffAccounts } from './staff.table.ts';

@Injectable()
export class StaffAccounts {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  /** Leaves an existing account as it is. */
  async ensure(username: string, password: string, role: StaffRole): Promise<void> {
    const account = { username, role, passwordHash: await hash(password), createdAt: this.clock.now() };
    await this.database.db.insert(staffAccounts).values(account).onConflictDoNothing();
  }

  async check(username: string, password: string) {
    const [account] = await this.database.db
      .select()
      .from(staffAccounts)
      .where(eq(staffAccounts.username, username));
    if (!account || account.disabled || !(await verify(account.passwordHash, password)))
      throw new Refusal('wrong_password');
    return account;
  }
}
