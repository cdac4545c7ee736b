import type { Destination, Payout, PayoutHold } from '@partner/domain/contract/payouts';
import { inArray, sql } from 'drizzle-orm';
import { payouts, type PayoutRow } from './payouts.table.ts';

export const NO_DETAILS: Omit<Destination, 'kind'> = {
  upiId: null,
  accountNumberMasked: null,
  holderName: null,
  ifsc: null,
  walletPhone: null,
  walletProvider: null,
};

export const PAYOUT_PREFIX = 'PAY';
export const payoutCode = ({ number }: PayoutRow): string => `${PAYOUT_PREFIX}${number}`;

export const isUnfinished = inArray(payouts.status, ['requested', 'processing']);
export const isHeld = sql<boolean>`(${payouts.held} or ${payouts.newDestination})`;

export const holdsOf = (row: PayoutRow): PayoutHold[] => [
  ...(row.newDestination ? (['new_destination'] as const) : []),
  ...(row.held ? (['restored'] as const) : []),
];

export const payoutView = (row: PayoutRow): Payout => ({
  id: row.id,
  code: payoutCode(row),
  partnerId: row.partnerId,
  methodId: row.methodId,
  amount: row.amount,
  status: row.status,
  automatic: row.automatic,
  destination: { kind: row.kind, ...row.details },
  inReview: holdsOf(row).length > 0,
  reference: row.reference,
  failReason: row.failReason,
  createdAt: row.createdAt.toISOString(),
  processingAt: row.processingAt?.toISOString() ?? null,
  paidAt: row.paidAt?.toISOString() ?? null,
  failedAt: row.failedAt?.toISOString() ?? null,
});
