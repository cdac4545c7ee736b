import type { Order } from '@partner/domain/contract/orders';
import { formatRupees } from '@partner/domain/rules/money';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { ValueRow } from '@/components/ui/ValueRow';
import { useFormat } from '@/hooks/useFormat';

/** What the ledger paid once it has, and what was promised until then. */
export function PaySum({ order }: { order: Order }) {
  const { t } = useTranslation('delivery');
  const format = useFormat();
  const distance = format.paidDistance(order.earnedM ?? order.tripM);
  return (
    <Card kind="grey">
      <ValueRow label={t('pay.base')} value={formatRupees(order.basePay)} />
      <ValueRow
        label={`${distance} × ${formatRupees(order.perKm)}`}
        value={formatRupees(order.earned > 0 ? order.earned - order.basePay : order.distancePay)}
      />
    </Card>
  );
}
