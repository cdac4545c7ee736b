import { formatRupees } from '@partner/domain/rules/money';
import { payFor, type Rates } from '@partner/domain/rules/pay';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { ValueRow } from '@/components/ui/ValueRow';
import { useFormat } from '@/hooks/useFormat';

interface PayCardProps {
  rates: Rates;
  metres: number;
  totalLabel: string;
  total: number;
}

export function PayCard({ rates, metres, totalLabel, total }: PayCardProps) {
  const { t } = useTranslation('money');
  const format = useFormat();
  return (
    <Card kind="grey">
      <ValueRow label={t('orders.base')} value={formatRupees(rates.basePay)} />
      <ValueRow
        label={t('orders.distance', {
          distance: format.paidDistance(metres),
          rate: formatRupees(rates.perKm),
        })}
        value={formatRupees(payFor(metres, rates) - rates.basePay)}
      />
      <ValueRow strong label={totalLabel} value={formatRupees(total)} />
    </Card>
  );
}
