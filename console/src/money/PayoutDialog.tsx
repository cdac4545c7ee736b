import type { PartnerFile } from '@partner/domain/contract/partner';
import type { DeskPayout, PayoutHold } from '@partner/domain/contract/payouts';
import { formatRupees } from '@partner/domain/rules/money';
import { useState } from 'react';
import { api } from '@/lib/api';
import { formatDateTime } from '@/lib/format';
import { useLive } from '@/lib/live';
import { ActionButton } from '@/ui/ActionButton';
import { Dialog } from '@/ui/Dialog';
import { Facts } from '@/ui/Facts';
import { Notice } from '@/ui/Notice';
import { PrivateImage } from '@/ui/PrivateImage';
import { Loaded } from '@/ui/States';
import { destinationOf, KIND_LABELS } from './labels';

const HOLDS: Record<PayoutHold, string> = {
  new_destination:
    'The destination was added or changed less than 24 hours before this payout. Compare it with the proof, or call the partner.',
  restored: 'The database was restored from a backup. Check that the bank has not paid this already.',
};

function BankProof({ partnerId }: { partnerId: string }) {
  const file = useLive<PartnerFile>('partners', `/ops/partners/${partnerId}`);
  return (
    <Loaded query={file}>
      {({ documents }) => {
        const proof = documents.find(({ kind }) => kind === 'bank_proof');
        // A proof that nobody has approved may have come from whoever changed the destination.
        if (proof?.state !== 'approved' || !proof.fileUrl)
          return <Notice tone="waiting">This partner has no approved bank proof.</Notice>;
        return (
          <PrivateImage
            src={proof.fileUrl}
            version={proof.updatedAt}
            alt="Approved bank proof"
            className="max-h-80 w-full rounded-xl border object-contain"
          />
        );
      }}
    </Loaded>
  );
}

export function PayoutDialog({ payout, onClose }: { payout: DeskPayout; onClose: () => void }) {
  const { destination, holds } = payout;
  const path = `/ops/payouts/${payout.id}`;
  const [account, setAccount] = useState<string>();
  const showAccount = async () =>
    setAccount((await api.post<{ accountNumber: string }>(`${path}/show-account`)).accountNumber);
  const when = (time: string | null) => time && formatDateTime(time);

  return (
    <Dialog wide title={`Payout ${payout.code}`} onClose={onClose}>
      <div className="space-y-4">
        {holds.map((hold) => (
          <Notice key={hold} tone="waiting">
            {HOLDS[hold]}
          </Notice>
        ))}
        <div className="grid items-start gap-4 sm:grid-cols-2">
          <Facts
            facts={{
              Partner: payout.partnerName,
              Amount: formatRupees(payout.amount),
              [KIND_LABELS[destination.kind]]: account ?? destinationOf(destination),
              Holder: destination.holderName,
              IFSC: destination.ifsc,
              Provider: destination.walletProvider,
              Requested: when(payout.createdAt),
              Processing: when(payout.processingAt),
              Paid: when(payout.paidAt),
              Failed: when(payout.failedAt),
            }}
          />
          <BankProof partnerId={payout.partnerId} />
        </div>
        <div className="flex flex-wrap justify-end gap-2">
          {destination.accountNumberMasked && !account && (
            <ActionButton action={showAccount}>Show account number</ActionButton>
          )}
          {holds.length > 0 && (
            <ActionButton
              variant="primary"
              action={() => api.post(`${path}/release`).then(onClose)}
              done="Payout released"
            >
              Release
            </ActionButton>
          )}
        </div>
      </div>
    </Dialog>
  );
}
