import { Body, Controller, Get, HttpCode, Post } from '@nestjs/common';
import { staffSignInBody, type StaffSession } from '@partner/domain/contract/auth';
import { ownPasswordBody } from '@partner/domain/contract/staff';
import type { z } from 'zod';
import { Caller, ForStaff, Public, type StaffCaller } from '../common/access.ts';
import { StaffSignIn } from './staff-sign-in.service.ts';

@Controller('ops/auth')
@ForStaff('operations', 'support')
export class StaffSignInController {
  constructor(private readonly staffSignIn: StaffSignIn) {}

  @Post('sign-in')
  @Public()
  @HttpCode(200)
  signIn(@Body({ schema: staffSignInBody }) body: z.output<typeof staffSignInBody>): Promise<StaffSession> {
    return this.staffSignIn.signIn(body.username, body.password);
  }

  @Get('me')
  me(@Caller() { id, username, role }: StaffCaller): StaffSession['staff'] {
    return { id, username, role };
  }

  @Post('sign-out')
  @HttpCode(204)
  signOut(@Caller() staff: StaffCaller): Promise<void> {
    return this.staffSignIn.signOut(staff);
  }

  @Post('password')
  @HttpCode(200)
  changePassword(
    @Caller() staff: StaffCaller,
    @Body({ schema: ownPasswordBody }) body: z.output<typeof ownPasswordBody>,
  ): Promise<StaffSession> {
    return this.staffSignIn.changePassword(staff, body.currentPassword, body.password);
  }
}
