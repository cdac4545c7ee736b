import { Injectable } from '@nestjs/common';
import { hash } from '@node-rs/argon2';
import type { NewStaff, StaffChanges, StaffMember } from '@partner/domain/contract/staff';
import { eq } from 'drizzle-orm';
import { Sessions } from '../auth/sessions.service.ts';
import { Clock } from '../common/clock.ts';
import { Idempotency, type Attempt } from '../common/idempotency.ts';
import { found, invalid, Refusal } from '../common/refusal.ts';
import { Database } from '../database/database.ts';
import { Audit } from '../staff/audit.service.ts';
import { isActiveAdmin, StaffAccounts, staffView } from '../staff/staff-accounts.service.ts';
import { staffAccounts } from '../staff/staff.table.ts';

/** Whom the audit log names: a staff member, or the command line. */
interface Author {
  username: string;
}

@Injectable()
export class StaffEditor {
  constructor(
    private readonly database: Database,
    private readonly accounts: StaffAccounts,
    private readonly audit: Audit,
    private readonly clock: Clock,
    private readonly idempotency: Idempotency,
    private readonly sessions: Sessions,
  ) {}

  async create(
    author: Author,
    { username, password, role }: NewStaff,
    attempt: Attempt = null,
  ): Promise<StaffMember> {
    const account = { username, role, passwordHash: await hash(password), createdAt: this.clock.now() };
    const id = await this.idempotency.once(attempt, async (tx) => {
      const [created] = await tx.insert(staffAccounts).values(account).onConflictDoNothing().returning();
      if (!created) throw invalid({ username: 'username_taken' });
      await this.audit.record(tx, author, 'staff.create', created.id, { username, role });
      return created.id;
    });
    return staffView(
      found(await this.database.db.select().from(staffAccounts).where(eq(staffAccounts.id, id))),
    );
  }

  /** A new password or disabling signs the member out everywhere. A new role applies to their next request. */
  async change(author: Author, id: string, { password, ...changes }: StaffChanges): Promise<StaffMember> {
    const passwordHash = password === undefined ? undefined : await hash(password);
    return this.database.transaction(async (tx) => {
      // Two admins who demote each other at once take turns here.
      const admins = await tx
        .select()
        .from(staffAccounts)
        .where(isActiveAdmin)
        .orderBy(staffAccounts.id)
        .for('no key update');
      const account = found(
        await tx
          .update(staffAccounts)
          .set({ id, passwordHash, ...changes })
          .where(eq(staffAccounts.id, id))
          .returning(),
      );
      if (admins.length > 0 && !(await this.accounts.hasAdmin(tx))) throw new Refusal('last_admin');
      if (passwordHash || changes.disabled) await this.sessions.end(tx, 'staffId', id);
      const detail = { username: account.username, ...changes, ...(passwordHash && { newPassword: true }) };
      await this.audit.record(tx, author, 'staff.change', id, detail);
      return staffView(account);
    });
  }
}
