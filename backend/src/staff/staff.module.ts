import { Module } from '@nestjs/common';
import { AuditController } from './audit.controller.ts';
import { Audit } from './audit.service.ts';
import { StaffAccounts } from './staff-accounts.service.ts';

@Module({
  controllers: [AuditController],
  providers: [Audit, StaffAccounts],
  exports: [Audit, StaffAccounts],
})
export class StaffModule {}
