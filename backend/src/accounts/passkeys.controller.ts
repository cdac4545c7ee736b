import { Body, Controller, Delete, Get, HttpCode, Post } from '@nestjs/common';
import {
  passkeyEnrolBody,
  passkeyVerifyBody,
  type Passkey,
  type PasskeyEnrolBody,
  type PasskeyVerifyBody,
  type Tokens,
} from '@partner/domain/contract/auth';
import type { Page } from '@partner/domain/contract/fields';
import { Caller, ForPartner, Public, type PartnerCaller } from '../common/access.ts';
import { Idempotent, type Attempt } from '../common/idempotency.ts';
import { wholeList } from '../common/paging.ts';
import { IdParam } from '../common/validation.ts';
import { Passkeys } from './passkeys.service.ts';

@Controller()
@ForPartner()
export class PasskeysController {
  constructor(private readonly passkeys: Passkeys) {}

  @Post('auth/passkey/options')
  @Public()
  @HttpCode(200)
  signInOptions(): Promise<object> {
    return this.passkeys.signInOptions();
  }

  @Post('auth/passkey/verify')
  @Public()
  @HttpCode(200)
  signIn(@Body({ schema: passkeyVerifyBody }) body: PasskeyVerifyBody): Promise<Tokens> {
    return this.passkeys.signIn(body);
  }

  @Get('passkeys')
  async list(@Caller() partner: PartnerCaller): Promise<Page<Passkey>> {
    return wholeList(await this.passkeys.list(partner.id));
  }

  @Post('passkeys/options')
  @HttpCode(200)
  enrolOptions(@Caller() partner: PartnerCaller): Promise<object> {
    return this.passkeys.enrolOptions(partner.id);
  }

  @Post('passkeys')
  enrol(
    @Caller() partner: PartnerCaller,
    @Idempotent() attempt: Attempt,
    @Body({ schema: passkeyEnrolBody }) body: PasskeyEnrolBody,
  ): Promise<Passkey> {
    return this.passkeys.enrol(attempt, partner.id, body);
  }

  @Delete('passkeys/:id')
  @HttpCode(204)
  remove(@Caller() partner: PartnerCaller, @IdParam() id: string): Promise<void> {
    return this.passkeys.remove(partner.id, id);
  }
}
