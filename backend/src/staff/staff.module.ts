import { Module } from '@nestjs/common';
import { Audit } from './audit.service.ts';
import { StaffAccounts } from './staff-accounts.service.ts';

@Module({ providers: [Audit, StaffAccounts], exports: [Audit, StaffAccounts] })
export class StaffModule {}
