import type { Destination, Tally } from '@partner/domain/contract/payouts';
import { formatRupees } from '@partner/domain/rules/money';
import type { MethodKind } from '@partner/domain/rules/payout-methods';
import { formatPhone } from '@partner/domain/rules/phone';
import Link from 'next/link';

export const KIND_LABELS: Record<MethodKind, string> = { upi: 'UPI', bank: 'Bank', wallet: 'Wallet' };

export const describeTally = ({ count, total }: Tally): string =>
  `${count} ${count === 1 ? 'payout' : 'payouts'}, ${formatRupees(total)}`;

export const destinationOf = ({ upiId, accountNumberMasked, walletPhone }: Destination): string =>
  upiId ?? accountNumberMasked ?? (walletPhone ? formatPhone(walletPhone) : 'Erased');

export function PartnerCell({ id, name, phone }: { id: string; name: string | null; phone: string }) {
  return (
    <>
      <Link className="link" href={`/partners/?id=${id}`}>
        {name ?? 'No name'}
      </Link>
      {phone && <div className="whitespace-nowrap text-muted">{formatPhone(phone)}</div>}
    </>
  );
}
