import { Injectable } from '@nestjs/common';
import type { StaffSession } from '@partner/domain/contract/auth';
import { Sessions } from '../auth/sessions.service.ts';
import type { StaffCaller } from '../common/access.ts';
import { invalid, Refusal } from '../common/refusal.ts';
import { Database } from '../database/database.ts';
import { Audit } from '../staff/audit.service.ts';
import { StaffAccounts } from '../staff/staff-accounts.service.ts';
import { StaffEditor } from './staff-editor.service.ts';

@Injectable()
export class StaffSignIn {
  constructor(
    private readonly database: Database,
    private readonly accounts: StaffAccounts,
    private readonly audit: Audit,
    private readonly editor: StaffEditor,
    private readonly sessions: Sessions,
  ) {}

  async signIn(username: string, password: string): Promise<StaffSession> {
    const account = await this.accounts.check(username, password);
    if (!account) throw new Refusal('wrong_password');
    return this.open(account);
  }

  signOut(staff: StaffCaller): Promise<void> {
    return this.database.transaction((tx) => this.sessions.end(tx, 'id', staff.sessionId));
  }

  /** Ends all the member's sessions and gives a new one. */
  async changePassword(staff: StaffCaller, currentPassword: string, password: string): Promise<StaffSession> {
    if (!(await this.accounts.check(staff.username, currentPassword))) {
      throw invalid({ currentPassword: 'not_your_password' });
    }
    return this.open(await this.editor.change(staff, staff.id, { password }));
  }

  private open({ id, username, role }: StaffSession['staff']): Promise<StaffSession> {
    return this.database.transaction(async (tx) => {
      await this.audit.record(tx, { username }, 'staff.sign_in', id);
      return { token: await this.sessions.openForStaff(tx, id), staff: { id, username, role } };
    });
  }
}
