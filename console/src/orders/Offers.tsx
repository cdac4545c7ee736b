import type { DeskOffer, DeskOrderDetail } from '@partner/domain/contract/desk';
import type { OfferClosedReason } from '@partner/domain/contract/orders';
import { OFFER_RADIUS_M } from '@partner/domain/rules/dispatch';
import { megaphoneOutline } from 'ionicons/icons';
import { useState } from 'react';
import { formatDistance, formatSeconds } from '@/lib/format';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Chip, type Tone } from '@/ui/Chip';
import { Empty } from '@/ui/States';
import { Table, type Column } from '@/ui/Table';
import { nameOf } from './wording';

const SHOWN_AT_FIRST = 8;

const OUTCOMES: Record<OfferClosedReason | 'pending', [string, Tone]> = {
  pending: ['Ringing', 'waiting'],
  accepted: ['Accepted', 'good'],
  rejected: ['Rejected', 'bad'],
  expired: ['Expired', 'neutral'],
  taken: ['Taken by another', 'neutral'],
  cancelled: ['Order cancelled', 'neutral'],
  withdrawn: ['Withdrawn', 'neutral'],
};

function outcomeOf(offer: DeskOffer) {
  const [label, tone] = OUTCOMES[offer.closedReason ?? offer.state];
  return <Chip tone={tone}>{label}</Chip>;
}

const COLUMNS: Column<DeskOffer>[] = [
  { header: 'Partner', cell: (offer) => nameOf(offer.partnerName) },
  { header: 'To pickup', cell: (offer) => formatDistance(offer.pickupDistanceM), right: true },
  {
    header: 'Sent',
    cell: (offer) => <span className="whitespace-nowrap">{formatSeconds(offer.sentAt)}</span>,
  },
  {
    header: 'Reached phone',
    cell: ({ seenAt, state }) => (seenAt || state === 'accepted' || state === 'rejected' ? 'Yes' : 'No'),
  },
  { header: 'Outcome', cell: outcomeOf },
];

export function Offers({ order }: { order: DeskOrderDetail }) {
  const [all, setAll] = useState(false);
  const offers = order.offers.toReversed();
  const more = !all && offers.length > SHOWN_AT_FIRST;
  return (
    <Card title="Offers" description="Latest first">
      <Table
        label="Offers"
        columns={COLUMNS}
        rows={more ? offers.slice(0, SHOWN_AT_FIRST) : offers}
        rowKey={({ id }) => id}
        empty={
          <Empty icon={megaphoneOutline} title="No offers made">
            {order.status === 'offered' &&
              `It goes out as soon as a free partner is online within ${OFFER_RADIUS_M / 1000} km of the pickup.`}
          </Empty>
        }
      />
      {more && (
        <Button small onClick={() => setAll(true)}>
          Show {offers.length - SHOWN_AT_FIRST} earlier
        </Button>
      )}
    </Card>
  );
}
