import type { DeskOrderDetail, DeskPartner } from '@partner/domain/contract/desk';
import { formatRupees } from '@partner/domain/rules/money';
import { formatVehicleNumber } from '@partner/domain/rules/registration';
import { isBeforePickup } from '@partner/domain/rules/stages';
import Link from 'next/link';
import { sentenceCase } from '@/lib/format';
import { useMay } from '@/lib/session';
import { Ago } from '@/ui/Ago';
import { Card } from '@/ui/Card';
import { CopyButton } from '@/ui/CopyButton';
import { Facts } from '@/ui/Facts';
import { ChatLink } from './ChatLink';
import { PhoneLink } from './PhoneLink';
import { itemsText, nameOf, paySumText } from './wording';

function PartnerCard({ partner }: { partner: DeskPartner }) {
  const { id, name, vehicleType, vehicleNumber, position, contactAt } = partner;
  const reviews = useMay('operations');
  return (
    <Card title="Partner" actions={<ChatLink partnerId={id} />}>
      <Facts
        facts={{
          Name: reviews ? (
            <Link href={`/partners/?id=${id}`} className="link">
              {nameOf(name)}
            </Link>
          ) : (
            nameOf(name)
          ),
          Phone: name !== null && <PhoneLink phone={partner.phone} />,
          Vehicle: vehicleType && `${sentenceCase(vehicleType)} ${formatVehicleNumber(vehicleNumber ?? '')}`,
          'Last position': position && <Ago at={position.recordedAt} />,
          'Last contact': contactAt && <Ago at={contactAt} />,
        }}
      />
    </Card>
  );
}

function SharedLink({ title, use, url }: { title: string; use: string; url: string }) {
  return (
    <div className="flex items-center justify-between gap-3 text-sm">
      <div>
        <a href={url} target="_blank" rel="noreferrer" className="link">
          {title}
        </a>
        <p className="text-muted">{use}</p>
      </div>
      <CopyButton text={url} label="Copy link" />
    </div>
  );
}

export function OrderDetails({ order }: { order: DeskOrderDetail }) {
  const awaitsPickup = order.status === 'offered' || isBeforePickup(order.status);
  return (
    <>
      <Card title="Links to share" description="Each link shows a code, so keep both from the partner.">
        <SharedLink title="Seller’s slip" use="Pickup code and who is coming" url={order.sellerUrl} />
        <SharedLink
          title="Customer’s tracking page"
          use="Delivery code and live map"
          url={order.trackingUrl}
        />
      </Card>
      {order.partner && <PartnerCard partner={order.partner} />}
      <Card title="Pickup">
        <Facts
          facts={{
            Seller: order.sellerName,
            Phone: <PhoneLink phone={order.sellerPhone} />,
            Address: `${order.pickupAddress}\n${order.pickupArea}`,
            'Pickup code': awaitsPickup && (
              <b className="font-semibold tracking-widest">{order.pickupCode}</b>
            ),
          }}
        />
      </Card>
      <Card title="Drop">
        <Facts
          facts={{
            Customer: order.customerName,
            Phone: <PhoneLink phone={order.customerPhone} />,
            Address: `${order.dropAddress}\n${order.dropArea}`,
          }}
        />
      </Card>
      <Card title="Goods and pay">
        <Facts
          facts={{
            Goods: `${sentenceCase(order.category)}, ${itemsText(order.itemsCount)}, prepaid`,
            Note: order.note,
            'Partner’s trip pay': `${formatRupees(order.payout)}\n${paySumText(order)}`,
          }}
        />
      </Card>
    </>
  );
}
