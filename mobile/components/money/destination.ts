import type { Destination } from '@partner/domain/contract/payouts';
import type { MethodKind } from '@partner/domain/rules/payout-methods';
import { formatPhone } from '@partner/domain/rules/phone';
import type { IconName } from '@/components/ui/Icon';

export const KIND_ICONS: Record<MethodKind, IconName> = {
  upi: 'at-outline',
  bank: 'business-outline',
  wallet: 'wallet-outline',
};

/** An ID too long for one line may break before its handle, and not in mid-word. */
const breakable = (upiId: string | null) =>
  upiId && upiId.length > 20 ? upiId.replace('@', '\u200b@') : upiId;

/** What a partner knows a destination by. */
export const destinationName = ({ upiId, accountNumberMasked, walletPhone }: Destination): string =>
  breakable(upiId) ?? accountNumberMasked ?? (walletPhone ? formatPhone(walletPhone) : '');

export const destinationDetail = ({ holderName, ifsc, walletProvider }: Destination, kind: string): string =>
  [kind, holderName, ifsc, walletProvider].filter(Boolean).join(' · ');
