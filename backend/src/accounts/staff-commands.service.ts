import { Injectable } from '@nestjs/common';
import {
  newStaffBody,
  staffChangesBody,
  type StaffChanges,
  type StaffMember,
} from '@partner/domain/contract/staff';
import { found } from '../common/refusal.ts';
import { validate } from '../common/validation.ts';
import { StaffAccounts } from '../staff/staff-accounts.service.ts';
import { StaffEditor } from './staff-editor.service.ts';

/** No username may hold a space, so nobody can pass for this author in the audit log. */
const SHELL = { username: 'command line' };

/** What `partner-earnings staff` does, by username and with no staff member signed in. */
@Injectable()
export class StaffCommands {
  constructor(
    private readonly accounts: StaffAccounts,
    private readonly editor: StaffEditor,
  ) {}

  list(): Promise<StaffMember[]> {
    return this.accounts.list();
  }

  async add(username: string, password: string, role: string): Promise<StaffMember> {
    return this.editor.create(SHELL, validate(newStaffBody, { username, password, role }));
  }

  /** Also enables the account and gives it a full set of tries. */
  resetPassword(username: string, password: string): Promise<StaffMember> {
    return this.change(username, { password, disabled: false });
  }

  disable(username: string): Promise<StaffMember> {
    return this.change(username, { disabled: true });
  }

  private async change(username: string, changes: StaffChanges): Promise<StaffMember> {
    const { id } = found(
      (await this.list()).filter((member) => member.username === username.trim().toLowerCase()),
    );
    return this.editor.change(SHELL, id, validate(staffChangesBody, changes));
  }
}
