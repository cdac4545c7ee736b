import { createParamDecorator, SetMetadata, type ExecutionContext } from '@nestjs/common';
import type { StaffRole } from '@partner/domain/rules/partners';
import type { Request } from 'express';

export interface PartnerCaller {
  kind: 'partner';
  id: string;
  sessionId: string;
}

export interface StaffCaller {
  kind: 'staff';
  id: string;
  sessionId: string;
  username: string;
  role: StaffRole;
}

export type CallerRequest = Request & { caller?: PartnerCaller | StaffCaller };

/**
 * `current`: the partner's one signed-in phone. `queued`: also the phone that it replaced, for a day.
 * `handler`: the handler's own statement checks the session, which saves the busiest route a query.
 */
export type SessionCheck = 'current' | 'queued' | 'handler';

export type Access =
  | { kind: 'public' }
  | { kind: 'signed-in' }
  | { kind: 'partner'; session: SessionCheck }
  | { kind: 'staff'; roles: StaffRole[] };

export const ACCESS = Symbol('access');

const allow = (access: Access) => SetMetadata(ACCESS, access);

// A route with none of these marks, on itself or its controller, is closed to everyone.
export const Public = () => allow({ kind: 'public' });
export const ForSignedIn = () => allow({ kind: 'signed-in' });
export const ForPartner = (session: SessionCheck = 'current') => allow({ kind: 'partner', session });
export const ForStaff = (...roles: Exclude<StaffRole, 'admin'>[]) =>
  allow({ kind: 'staff', roles: ['admin', ...roles] });

export const requestOf = (context: ExecutionContext) => context.switchToHttp().getRequest<CallerRequest>();

export const Caller = createParamDecorator((_: unknown, context) => requestOf(context).caller);
