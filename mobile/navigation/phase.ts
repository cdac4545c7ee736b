import type { AppState } from '@/services/state';
import type { Phase } from './types';

/** Null until it is known who holds the phone. */
export function phaseOf({ session, partner, delivery, outcome, returnOrder }: AppState): Phase | null {
  if (session.status === 'signed_out') return 'signed_out';
  if (!partner) return null;
  // A new review lets the order in hand finish, and a suspended partner keeps Earnings and Support.
  const hasOrder = Boolean(delivery ?? outcome ?? returnOrder);
  return hasOrder || partner.status === 'approved' || partner.status === 'suspended' ? 'working' : 'joining';
}
