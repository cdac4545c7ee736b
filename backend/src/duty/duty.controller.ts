import { Body, Controller, Get, HttpCode, Post, Put } from '@nestjs/common';
import { pingsBody, presenceBody } from '@partner/domain/contract/duty';
import type { z } from 'zod';
import { Caller, ForPartner, type PartnerCaller } from '../common/access.ts';
import { Pings } from './pings.service.ts';
import { Presence } from './presence.service.ts';

@Controller()
@ForPartner()
export class DutyController {
  constructor(
    private readonly pings: Pings,
    private readonly presence: Presence,
  ) {}

  @Post('pings')
  @HttpCode(200)
  @ForPartner('handler')
  ping(@Caller() partner: PartnerCaller, @Body({ schema: pingsBody }) body: z.output<typeof pingsBody>) {
    return this.pings.receive(partner, body);
  }

  @Get('partner/state')
  state(@Caller() partner: PartnerCaller) {
    return this.presence.state(partner.id);
  }

  @Put('partner/presence')
  setPresence(
    @Caller() partner: PartnerCaller,
    @Body({ schema: presenceBody }) body: z.output<typeof presenceBody>,
  ) {
    return this.presence.set(partner.id, body.online);
  }

  @Post('auth/sign-out')
  @HttpCode(200)
  async signOut(@Caller() partner: PartnerCaller) {
    await this.presence.signOut(partner);
    return {};
  }
}
