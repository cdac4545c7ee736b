import type { PartnerFile } from '@partner/domain/contract/partner';
import { formatPhone } from '@partner/domain/rules/phone';
import { formatBirthDate } from '@partner/domain/rules/registration';
import Link from 'next/link';
import { formatDateTime } from '@/lib/format';
import { useLive } from '@/lib/live';
import { useMay } from '@/lib/session';
import { BalancePanel } from '@/money/BalancePanel';
import { Card } from '@/ui/Card';
import { Facts } from '@/ui/Facts';
import { Notice } from '@/ui/Notice';
import { Page } from '@/ui/Page';
import { Loaded } from '@/ui/States';
import { DocumentReview } from './DocumentReview';
import { nameOf, PartnerStatusChip, vehicleOf } from './labels';
import { SignInCodeButton } from './SignInCodeButton';
import { StatusActions } from './StatusActions';

function Details({ partner }: { partner: PartnerFile }) {
  const admin = useMay();
  return (
    <Card title="Details">
      <Facts
        facts={{
          Name: partner.name,
          'Date of birth': partner.dob && formatBirthDate(partner.dob),
          Phone: partner.phone ? formatPhone(partner.phone) : null,
          Vehicle: vehicleOf(partner),
          'Home PIN code': partner.pincode,
          Duty: partner.status === 'approved' && (partner.online ? 'Online' : 'Offline'),
          Joined: formatDateTime(partner.createdAt),
          'Status since': formatDateTime(partner.statusChangedAt),
          Closed: partner.closedAt && formatDateTime(partner.closedAt),
        }}
      />
      {admin && (
        <p className="flex flex-wrap gap-x-4 gap-y-2 text-sm">
          <Link className="link" href={`/support/?partner=${partner.id}`}>
            Support chat
          </Link>
          <Link className="link" href={`/audit/?subject=${partner.id}`}>
            Staff actions
          </Link>
        </p>
      )}
      {!partner.closedAt && <SignInCodeButton phone={partner.phone} />}
    </Card>
  );
}

export function PartnerPage({ id }: { id: string }) {
  const file = useLive<PartnerFile>('partners', `/ops/partners/${encodeURIComponent(id)}`);
  const { data } = file;
  return (
    <Page
      title={data ? nameOf(data) : 'Partner'}
      back={{ href: '/partners/', label: 'Back to partners' }}
      status={data && <PartnerStatusChip partner={data} />}
      actions={data && !data.closedAt && <StatusActions partner={data} />}
    >
      <Loaded query={file}>
        {(partner) => (
          <>
            {partner.statusReason && <Notice tone="waiting">Reason given: {partner.statusReason}</Notice>}
            <div className="grid items-start gap-5 lg:grid-cols-[22rem_minmax(0,1fr)]">
              <div className="min-w-0 lg:sticky lg:top-20">
                <Details partner={partner} />
              </div>
              <div className="grid gap-5 md:grid-cols-2">
                {partner.documents.map((document) => (
                  <DocumentReview key={document.kind} partner={partner} document={document} />
                ))}
              </div>
            </div>
            <BalancePanel partnerId={partner.id} partnerName={partner.name} />
          </>
        )}
      </Loaded>
    </Page>
  );
}
