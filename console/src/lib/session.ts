import type { StaffSession } from '@partner/domain/contract/auth';
import type { StaffRole } from '@partner/domain/rules/partners';
import { createSavedStore, useStore } from './store';

/** An expired session keeps its pages mounted under the sign-in dialog, so that nothing typed is lost. */
export const session = createSavedStore<(StaffSession & { expired?: boolean }) | null>('session', null);

/** Names the token, so that a late refusal of an old one does not end its successor. */
export function expireSession(token: string | undefined): void {
  const current = session.get();
  if (current && current.token === token && !current.expired) session.set({ ...current, expired: true });
}

export const useStaff = (): StaffSession['staff'] | undefined => useStore(session)?.staff;

/** An admin has every role. This only hides what the server would refuse. */
export const hasRole = (staff: StaffSession['staff'] | undefined, roles: StaffRole[]): boolean =>
  staff !== undefined && (staff.role === 'admin' || roles.includes(staff.role));

export const useMay = (...roles: StaffRole[]): boolean => hasRole(useStaff(), roles);
