import { Body, Controller, HttpCode, Post } from '@nestjs/common';
import {
  otpRequestBody,
  otpVerifyBody,
  refreshBody,
  type IssuedCode,
  type OtpRequested,
  type Tokens,
} from '@partner/domain/contract/auth';
import type { z } from 'zod';
import { Sessions } from '../auth/sessions.service.ts';
import { Caller, ForStaff, Public, type StaffCaller } from '../common/access.ts';
import { Idempotent, type Attempt } from '../common/idempotency.ts';
import { SignInCodes } from './sign-in-codes.service.ts';

@Controller()
export class SignInController {
  constructor(
    private readonly codes: SignInCodes,
    private readonly sessions: Sessions,
  ) {}

  @Post('auth/otp/request')
  @Public()
  @HttpCode(200)
  request(@Body({ schema: otpRequestBody }) body: z.output<typeof otpRequestBody>): Promise<OtpRequested> {
    return this.codes.request(body.phone);
  }

  @Post('auth/otp/verify')
  @Public()
  @HttpCode(200)
  verify(
    @Idempotent() attempt: Attempt,
    @Body({ schema: otpVerifyBody }) body: z.output<typeof otpVerifyBody>,
  ): Promise<Tokens> {
    return this.codes.verify(attempt, body.phone, body.code);
  }

  @Post('auth/refresh')
  @Public()
  @HttpCode(200)
  refresh(@Body({ schema: refreshBody }) body: z.output<typeof refreshBody>): Promise<Tokens> {
    return this.sessions.refresh(body.refreshToken);
  }

  @Post('ops/sign-in-codes')
  @ForStaff()
  issue(
    @Caller() admin: StaffCaller,
    @Body({ schema: otpRequestBody }) body: z.output<typeof otpRequestBody>,
  ): Promise<IssuedCode> {
    return this.codes.issue(admin, body.phone);
  }
}
