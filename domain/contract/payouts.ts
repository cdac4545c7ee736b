import { z } from 'zod';
import { parseAllottedMobile } from '../rules/allotted-mobile.ts';
import {
  MAX_PROVIDER_LENGTH,
  METHOD_KINDS,
  parseAccountNumber,
  parseBankReference,
  parseHolderName,
  parseIfsc,
  parseUpiId,
  type MethodKind,
} from '../rules/payout-methods.ts';
import { PAYOUT_STATUSES, type PayoutStatus } from '../rules/payouts.ts';
import { decimal, id, optionalText, pageQuery, typed, type IsoTime } from './fields.ts';

declare module './events.ts' {
  interface PartnerEvents {
    'payout:update': Payout;
  }
}

/** Where money goes, as a partner may see it. Fields of the other kinds are null. */
export interface Destination {
  kind: MethodKind;
  upiId: string | null;
  accountNumberMasked: string | null;
  holderName: string | null;
  ifsc: string | null;
  walletPhone: string | null;
  walletProvider: string | null;
}

export interface PayoutMethod extends Destination {
  id: string;
  partnerId: string;
  isDefault: boolean;
  changedAt: IsoTime;
}

export const methodBody = z.object({
  kind: z.enum(METHOD_KINDS),
  upiId: typed(parseUpiId).nullish(),
  accountNumber: typed(parseAccountNumber).nullish(),
  holderName: typed(parseHolderName).nullish(),
  ifsc: typed(parseIfsc).nullish(),
  walletPhone: typed(parseAllottedMobile).nullish(),
  walletProvider: optionalText(MAX_PROVIDER_LENGTH),
  isDefault: z.boolean().optional(),
});
export type MethodBody = z.output<typeof methodBody>;

/** A field that is left out keeps its value. */
export const methodChanges = methodBody.partial();

export interface Payout {
  id: string;
  /** Our own reference, which the payment file carries to the bank. */
  code: string;
  partnerId: string;
  methodId: string;
  amount: number;
  status: PayoutStatus;
  /** Made by the Monday settlement. */
  automatic: boolean;
  destination: Destination;
  /** Staff must check it before it joins a payment batch. */
  inReview: boolean;
  reference: string | null;
  failReason: string | null;
  createdAt: IsoTime;
  processingAt: IsoTime | null;
  paidAt: IsoTime | null;
  failedAt: IsoTime | null;
}

export const withdrawalBody = z.object({ methodId: id, amount: decimal(0) });
export type WithdrawalBody = z.output<typeof withdrawalBody>;

export type PayoutHold = 'new_destination' | 'restored';

export interface DeskPayout extends Payout {
  partnerName: string | null;
  partnerPhone: string;
  batchNumber: number | null;
  holds: PayoutHold[];
}

export const deskPayoutsQuery = pageQuery.extend({
  /** `held` is every unfinished payout that waits for a release. */
  status: z.enum([...PAYOUT_STATUSES, 'held']).optional(),
  batchId: id.optional(),
  search: optionalText(80),
});
export type DeskPayoutsQuery = z.output<typeof deskPayoutsQuery>;

const statusChange = <Status extends PayoutStatus>(statuses: [Status, ...Status[]]) =>
  z
    .object({
      status: z.enum(statuses),
      reference: typed(parseBankReference).nullish(),
      failReason: optionalText(300),
    })
    .refine((body) => body.status !== 'paid' || body.reference, { path: ['reference'], message: 'required' })
    .refine((body) => body.status !== 'failed' || body.failReason, {
      path: ['failReason'],
      message: 'required',
    });

export const payoutStatusBody = statusChange(['processing', 'paid', 'failed']);
export type StatusChange = z.output<typeof payoutStatusBody>;

export const batchStatusBody = statusChange(['paid', 'failed']);

export interface Tally {
  count: number;
  total: number;
}

export interface PayoutsOverview {
  ready: (Tally & { kind: MethodKind })[];
  held: Tally;
  /** How many of the held ones a restore holds. */
  restored: number;
  processing: Tally;
}

export const batchBody = z.object({ kind: z.enum(METHOD_KINDS) });

export interface PayoutBatch extends Tally {
  id: string;
  number: number;
  kind: MethodKind;
  /** Its payouts that are still processing, and those that failed; the rest are paid. */
  open: number;
  failed: number;
  createdBy: string;
  createdAt: IsoTime;
}
