import type { PartnerFile, PartnerStatusBody } from '@partner/domain/contract/partner';
import { needsPhoto } from '@partner/domain/rules/documents';
import { useState } from 'react';
import { api } from '@/lib/api';
import { Button } from '@/ui/Button';
import { FormDialog, ReasonDialog } from '@/ui/FormDialog';
import { nameOf } from './labels';

const REFUSING = {
  rejected: {
    verb: 'Reject',
    done: 'Rejected',
    effect: 'They can correct their details or photos and submit again.',
  },
  suspended: {
    verb: 'Suspend',
    done: 'Suspended',
    effect: 'They go offline at once, may finish an order in hand, and keep their earnings and support.',
  },
};

export function StatusActions({ partner }: { partner: PartnerFile }) {
  // Holds the file as it was at the click, so that the decision is refused if the partner changes it meanwhile.
  const [deciding, setDeciding] = useState<{ status: PartnerStatusBody['status']; seen: PartnerFile } | null>(
    null,
  );
  const open = (status: PartnerStatusBody['status']) => () => setDeciding({ status, seen: partner });
  const close = () => setDeciding(null);
  const decide = (body: PartnerStatusBody) => api.post(`/ops/partners/${partner.id}/status`, body);

  const { status, documents } = partner;
  const approve = status === 'suspended' ? 'Reinstate' : 'Approve';
  const incomplete = partner.name === null || documents.some(needsPhoto);
  const undecided = documents.filter(({ required, state }) => required && state === 'uploaded').length;

  return (
    <>
      {status !== 'approved' && incomplete && (
        <p className="text-sm text-muted">Approval waits for the partner’s photos.</p>
      )}
      {status !== 'suspended' && (
        <Button variant="caution" onClick={open('suspended')}>
          Suspend partner
        </Button>
      )}
      {(status === 'pending' || (status === 'suspended' && incomplete)) && (
        <Button variant="caution" onClick={open('rejected')}>
          Reject partner
        </Button>
      )}
      {status !== 'approved' && (
        <Button variant="primary" disabled={incomplete} onClick={open('approved')}>
          {approve} partner
        </Button>
      )}
      {deciding?.status === 'approved' && (
        <FormDialog
          title={`${approve} ${nameOf(partner)}?`}
          description={`They can go online at once.${undecided ? ` This also approves the documents that you have not decided on (${undecided}).` : ''}`}
          submitLabel={approve}
          done="Approved"
          defaults={{}}
          onSubmit={() => decide({ status: 'approved', version: deciding.seen.version })}
          onClose={close}
        />
      )}
      {deciding && deciding.status !== 'approved' && (
        <ReasonDialog
          danger
          title={`${REFUSING[deciding.status].verb} ${nameOf(partner)}?`}
          description={REFUSING[deciding.status].effect}
          hint="The partner reads this as you write it."
          submitLabel={REFUSING[deciding.status].verb}
          done={REFUSING[deciding.status].done}
          onSubmit={(reason) => decide({ status: deciding.status, reason })}
          onClose={close}
        />
      )}
    </>
  );
}
