import type { PartnerDocument, PartnerFile, ReviewBody } from '@partner/domain/contract/partner';
import type { DocumentKind, DocumentState } from '@partner/domain/rules/documents';
import { useState } from 'react';
import { api } from '@/lib/api';
import { sentenceCase } from '@/lib/format';
import { ActionButton } from '@/ui/ActionButton';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Chip, type Tone } from '@/ui/Chip';
import { ReasonDialog } from '@/ui/FormDialog';
import { PrivateImage } from '@/ui/PrivateImage';

const KINDS: Record<DocumentKind, { name: string; check: string }> = {
  id_proof: {
    name: 'Identity proof',
    check: 'Check the name, birth date and address. Reject an unmasked Aadhaar number.',
  },
  licence: { name: 'Driving licence', check: 'Check the name, the vehicle class and the expiry date.' },
  selfie: { name: 'Selfie', check: 'Check the face against the identity proof.' },
  bank_proof: { name: 'Bank or UPI proof', check: 'Check that the account is in the same name.' },
};

const STATE_TONES: Record<DocumentState, Tone> = {
  missing: 'waiting',
  uploaded: 'moving',
  approved: 'good',
  rejected: 'bad',
};

export function DocumentReview({ partner, document }: { partner: PartnerFile; document: PartnerDocument }) {
  const { id, kind, state, required, fileUrl, rejectReason } = document;
  const { name, check } = KINDS[kind];
  // The version at the click, so that a photo which arrives while the reason is typed is not rejected unseen.
  const [rejecting, setRejecting] = useState<string | null>(null);
  const review = (body: ReviewBody) => api.post(`/ops/documents/${id}/review`, body);

  return (
    <Card
      title={name}
      actions={
        required ? (
          <Chip tone={STATE_TONES[state]}>{sentenceCase(state)}</Chip>
        ) : (
          <Chip tone="neutral">Not needed</Chip>
        )
      }
    >
      {fileUrl ? (
        <>
          <PrivateImage src={fileUrl} alt={name} className="h-56 w-full rounded-xl bg-fill object-contain" />
          <p className={`text-sm wrap-anywhere ${rejectReason ? 'text-bad' : 'text-muted'}`}>
            {rejectReason ?? check}
          </p>
        </>
      ) : (
        <p className="text-sm text-muted">{required ? 'No photo.' : 'A cyclist needs no licence.'}</p>
      )}
      {fileUrl && !partner.closedAt && (
        <div className="flex flex-wrap justify-end gap-2">
          {state !== 'rejected' && (
            <Button small variant="caution" onClick={() => setRejecting(partner.version)}>
              Reject
            </Button>
          )}
          {state !== 'approved' && (
            <ActionButton small action={() => review({ state: 'approved', version: partner.version })}>
              Approve
            </ActionButton>
          )}
        </div>
      )}
      {rejecting && (
        <ReasonDialog
          danger
          title={`Reject: ${name}`}
          description={required && 'The partner gets no orders until they send a new photo and are approved.'}
          hint="The partner reads this as you write it. Say what to do, in Bengali if you can."
          field="rejectReason"
          submitLabel="Reject document"
          onSubmit={(reason) => review({ state: 'rejected', rejectReason: reason, version: rejecting })}
          onClose={() => setRejecting(null)}
        />
      )}
    </Card>
  );
}
