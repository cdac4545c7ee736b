import { Module } from '@nestjs/common';
import { AuthModule } from '../auth/auth.module.ts';
import { PartnersModule } from '../partners/partners.module.ts';
import { StaffModule } from '../staff/staff.module.ts';
import { SignInController } from './sign-in.controller.ts';

@Module({ imports: [AuthModule, PartnersModule, StaffModule], controllers: [SignInController] })
export class AccountsModule {}
