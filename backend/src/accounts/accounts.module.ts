import { Module } from '@nestjs/common';
import { AuthModule } from '../auth/auth.module.ts';
import { PartnersModule } from '../partners/partners.module.ts';
import { StaffModule } from '../staff/staff.module.ts';
import { AppLinks } from './app-links.service.ts';
import { PasskeyChallenges } from './passkey-challenges.service.ts';
import { PasskeysController } from './passkeys.controller.ts';
import { Passkeys } from './passkeys.service.ts';
import { SignInCodes } from './sign-in-codes.service.ts';
import { SignInController } from './sign-in.controller.ts';
import { SmsGateway } from './sms-gateway.service.ts';
import { StaffCommands } from './staff-commands.service.ts';
import { StaffEditor } from './staff-editor.service.ts';
import { StaffSignInController } from './staff-sign-in.controller.ts';
import { StaffSignIn } from './staff-sign-in.service.ts';
import { StaffController } from './staff.controller.ts';

@Module({
  imports: [AuthModule, PartnersModule, StaffModule],
  controllers: [SignInController, PasskeysController, StaffSignInController, StaffController],
  providers: [
    AppLinks,
    PasskeyChallenges,
    Passkeys,
    SignInCodes,
    SmsGateway,
    StaffCommands,
    StaffEditor,
    StaffSignIn,
  ],
  exports: [SignInCodes],
})
export class AccountsModule {}
