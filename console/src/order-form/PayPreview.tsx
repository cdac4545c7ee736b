import type { DeskOrder } from '@partner/domain/contract/desk';
import type { PaySum } from '@partner/domain/contract/orders';
import { formatRupees } from '@partner/domain/rules/money';
import { payFor } from '@partner/domain/rules/pay';
import { useQuery } from '@tanstack/react-query';
import { api } from '@/lib/api';
import { ApiError } from '@/lib/http';
import { paySumText } from '@/orders/wording';
import { tripOf, valuesOf, type OrderValues } from './values';

/** A corrected order keeps the rates that it was offered at, and its trip can only grow. */
function afterCorrection(order: DeskOrder, quote: PaySum, values: OrderValues) {
  const sameTrip = JSON.stringify(tripOf(values)) === JSON.stringify(tripOf(valuesOf(order)));
  return { ...order, tripM: sameTrip ? order.tripM : Math.max(order.tripM, quote.tripM) };
}

function whyNoPay(error: Error | null, asked: boolean): string {
  if (error)
    return Object.values((error instanceof ApiError && error.answer?.fields) || {})[0] ?? error.message;
  return asked ? 'Working it out' : 'Shown once both pins are set and the trip’s fields are valid.';
}

export function PayPreview({ values, correcting }: { values: OrderValues; correcting?: DeskOrder }) {
  const trip = tripOf(values);
  const { data: quote, error } = useQuery({
    queryKey: ['quote', trip],
    queryFn: () => api.ask<PaySum>('/ops/orders/quote', trip),
    enabled: trip !== null,
    meta: { topics: ['settings'] },
  });
  const sum = quote && (correcting ? afterCorrection(correcting, quote, values) : quote);
  return (
    <div
      role="status"
      aria-label="Partner’s pay"
      className="flex min-h-12 items-center justify-between gap-4"
    >
      <div className="text-sm">
        <p className="font-medium">Partner’s pay</p>
        <p className={error ? 'text-bad' : 'text-muted'}>
          {sum ? paySumText(sum) : whyNoPay(error, trip !== null)}
        </p>
      </div>
      {sum && (
        <p className="text-3xl font-semibold text-brand tabular-nums">
          {formatRupees(payFor(sum.tripM, sum))}
        </p>
      )}
    </div>
  );
}
