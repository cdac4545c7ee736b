import { Body, Controller, Get, HttpCode, Post } from '@nestjs/common';
import {
  otpRequestBody,
  otpVerifyBody,
  refreshBody,
  staffSignInBody,
  type OtpRequested,
  type StaffSession,
  type Tokens,
} from '@partner/domain/contract/auth';
import type { z } from 'zod';
import { Sessions } from '../auth/sessions.service.ts';
import { Caller, ForStaff, Public, type StaffCaller } from '../common/access.ts';
import { Refusal } from '../common/refusal.ts';
import { Config } from '../config/config.ts';
import { Database } from '../database/database.ts';
import { Partners } from '../partners/partners.service.ts';
import { StaffAccounts } from '../staff/staff-accounts.service.ts';

@Controller()
@Public()
export class SignInController {
  constructor(
    private readonly config: Config,
    private readonly database: Database,
    private readonly partners: Partners,
    private readonly sessions: Sessions,
    private readonly staff: StaffAccounts,
  ) {}

  @Post('auth/otp/request')
  @HttpCode(200)
  request(@Body({ schema: otpRequestBody }) _body: z.output<typeof otpRequestBody>): OtpRequested {
    return { via: this.config.mode === 'demo' ? 'demo' : 'office', resendInMs: 30_000 };
  }

  @Post('auth/otp/verify')
  @HttpCode(200)
  verify(@Body({ schema: otpVerifyBody }) body: z.output<typeof otpVerifyBody>): Promise<Tokens> {
    if (this.config.mode !== 'demo' || body.code !== '123456') throw new Refusal('wrong_code');
    return this.database.transaction(async (tx) =>
      this.sessions.openForPartner(tx, (await this.partners.findOrCreate(tx, body.phone)).id),
    );
  }

  @Post('auth/refresh')
  @HttpCode(200)
  refresh(@Body({ schema: refreshBody }) body: z.output<typeof refreshBody>): Promise<Tokens> {
    return this.sessions.refresh(body.refreshToken);
  }

  @Post('ops/auth/sign-in')
  @HttpCode(200)
  async staffSignIn(
    @Body({ schema: staffSignInBody }) body: z.output<typeof staffSignInBody>,
  ): Promise<StaffSession> {
    const { id, username, role } = await this.staff.check(body.username, body.password);
    return {
      token: await this.database.transaction((tx) => this.sessions.openForStaff(tx, id)),
      staff: { id, username, role },
    };
  }

  @Get('ops/auth/me')
  @ForStaff('operations', 'support')
  me(@Caller() { id, username, role }: StaffCaller): StaffSession['staff'] {
    return { id, username, role };
  }
}
