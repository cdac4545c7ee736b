import { Injectable, type CanActivate, type ExecutionContext } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { ACCESS, requestOf, type Access, type PartnerCaller, type StaffCaller } from '../common/access.ts';
import { Refusal } from '../common/refusal.ts';
import { Sessions } from './sessions.service.ts';

function admits(access: Access | undefined, caller: PartnerCaller | StaffCaller): boolean {
  if (access?.kind === 'staff') return caller.kind === 'staff' && access.roles.includes(caller.role);
  return access?.kind === 'signed-in' || access?.kind === caller.kind;
}

@Injectable()
export class AccessGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly sessions: Sessions,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    // A socket is checked at its handshake and dropped when its session ends.
    if (context.getType() !== 'http') return true;
    const marks = [context.getHandler(), context.getClass()];
    const access = this.reflector.getAllAndOverride<Access | undefined>(ACCESS, marks);
    if (access?.kind === 'public') return true;

    const request = requestOf(context);
    const token = request.headers.authorization?.replace(/^Bearer +/i, '') ?? '';
    const caller = await this.sessions.identify(
      token,
      access?.kind === 'partner' ? access.session : 'current',
    );
    if (!admits(access, caller)) throw new Refusal('forbidden');
    request.caller = caller;
    return true;
  }
}
