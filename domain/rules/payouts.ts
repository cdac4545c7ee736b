import { parseRupees } from './money.ts';
import { clean, refused, type Parsed } from './parsed.ts';
import { DAY } from './time.ts';

export const PAYOUT_STATUSES = ['requested', 'processing', 'paid', 'failed'] as const;
export type PayoutStatus = (typeof PAYOUT_STATUSES)[number];

export const MIN_WITHDRAWAL = 100_00;
export const MAX_ADJUSTMENT = 50_000_00;
export const MAX_BATCH_SIZE = 1000;
/** A destination newer than this stays out of payment batches until staff release it. */
export const NEW_DESTINATION_MS = DAY;

/** A paid payout can still fail, because banks return money. A failed one was refunded, so it is final. */
export const NEXT_STATUSES: Record<PayoutStatus, PayoutStatus[]> = {
  requested: ['processing', 'paid', 'failed'],
  processing: ['paid', 'failed'],
  paid: ['failed'],
  failed: [],
};

export function checkWithdrawal(paise: number, balance: number): Parsed<number> {
  if (paise < MIN_WITHDRAWAL) return refused('below_minimum');
  return paise > balance ? refused('above_balance') : clean(paise);
}

export function parseWithdrawal(text: string, balance: number): Parsed<number> {
  const amount = parseRupees(text);
  return amount.ok ? checkWithdrawal(amount.value, balance) : amount;
}

/**
 * What Monday pays: the balance less what the new week has earned. A deduction in the new week lowers the
 * balance but never raises the payout above it.
 */
export const settlementAmount = (balance: number, earnedThisWeek: number): number =>
  Math.max(0, balance - Math.max(0, earnedThisWeek));

/** Rupees as a bank's file or a form field wants them: 1200.50. */
export const plainRupees = (paise: number): string =>
  `${paise < 0 ? '-' : ''}${Math.trunc(Math.abs(paise) / 100)}.${String(Math.abs(paise) % 100).padStart(2, '0')}`;
