import type { Partner } from '@partner/domain/contract/partner';
import { useState } from 'react';
import { useAppState } from './useAppState';

/** For screens that exist only while someone is signed in. They render once more as the session ends. */
export function usePartner(): Partner {
  const current = useAppState((state) => state.partner);
  const [first] = useState(current);
  const partner = current ?? first;
  if (!partner) throw new Error('This screen needs a signed-in partner');
  return partner;
}
