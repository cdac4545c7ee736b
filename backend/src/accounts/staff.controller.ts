import { Body, Controller, Get, Patch, Post } from '@nestjs/common';
import type { Page } from '@partner/domain/contract/fields';
import {
  newStaffBody,
  staffChangesBody,
  type NewStaff,
  type StaffChanges,
  type StaffMember,
} from '@partner/domain/contract/staff';
import { Caller, ForStaff, type StaffCaller } from '../common/access.ts';
import { Idempotent, type Attempt } from '../common/idempotency.ts';
import { wholeList } from '../common/paging.ts';
import { IdParam } from '../common/validation.ts';
import { StaffAccounts } from '../staff/staff-accounts.service.ts';
import { StaffEditor } from './staff-editor.service.ts';

@Controller('ops/staff')
@ForStaff()
export class StaffController {
  constructor(
    private readonly accounts: StaffAccounts,
    private readonly editor: StaffEditor,
  ) {}

  @Get()
  async list(): Promise<Page<StaffMember>> {
    return wholeList(await this.accounts.list());
  }

  @Post()
  create(
    @Caller() admin: StaffCaller,
    @Idempotent() attempt: Attempt,
    @Body({ schema: newStaffBody }) member: NewStaff,
  ): Promise<StaffMember> {
    return this.editor.create(admin, member, attempt);
  }

  @Patch(':id')
  change(
    @Caller() admin: StaffCaller,
    @IdParam() id: string,
    @Body({ schema: staffChangesBody }) changes: StaffChanges,
  ): Promise<StaffMember> {
    return this.editor.change(admin, id, changes);
  }
}
