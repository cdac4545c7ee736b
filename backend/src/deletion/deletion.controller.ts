import { Body, Controller, Get, HttpCode, Post } from '@nestjs/common';
import { otpVerifyBody } from '@partner/domain/contract/auth';
import type { AccountClosed, DeletionCheck } from '@partner/domain/contract/deletion';
import type { z } from 'zod';
import { SignInCodes } from '../accounts/sign-in-codes.service.ts';
import { Caller, ForPartner, Public, type PartnerCaller } from '../common/access.ts';
import { Idempotent, type Attempt } from '../common/idempotency.ts';
import { Database } from '../database/database.ts';
import { Closing } from './closing.service.ts';

@Controller()
export class DeletionController {
  constructor(
    private readonly closing: Closing,
    private readonly codes: SignInCodes,
    private readonly database: Database,
  ) {}

  @Get('partner/deletion')
  @ForPartner()
  check(@Caller() partner: PartnerCaller): Promise<DeletionCheck> {
    return this.closing.check(this.database.db, partner.id);
  }

  @Post('partner/deletion')
  @ForPartner()
  @HttpCode(200)
  close(@Caller() partner: PartnerCaller): Promise<AccountClosed> {
    return this.database.transaction((tx) => this.closing.close(tx, partner.id));
  }

  /** For the public page. The sign-in code proves the number before anything is looked up. */
  @Post('deletion-requests')
  @Public()
  @HttpCode(200)
  closeWithCode(
    @Idempotent() attempt: Attempt,
    @Body({ schema: otpVerifyBody }) { phone, code }: z.output<typeof otpVerifyBody>,
  ): Promise<AccountClosed> {
    return this.codes.redeem(attempt, phone, code, (tx) => this.closing.closeByPhone(tx, phone));
  }
}
