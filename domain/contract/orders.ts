import { z } from 'zod';
import { parseCode } from '../rules/digits.ts';
import type { Point } from '../rules/geo.ts';
import {
  ISSUE_REASONS,
  needsCode,
  OVERRIDE_REASONS,
  STAGES,
  type Category,
  type OrderStatus,
} from '../rules/stages.ts';
import { day, instant, latitude, longitude, optionalText, pageQuery, typed, type IsoTime } from './fields.ts';

/** payout = basePay + distancePay, in paise. Show the kilometres with `paidKm(tripM)`. */
export interface PaySum {
  tripM: number;
  tripKm: number;
  perKm: number;
  basePay: number;
  distancePay: number;
  payout: number;
}

export interface Offer extends PaySum {
  id: string;
  orderId: string;
  category: Category;
  itemsCount: number;
  pickupArea: string;
  dropArea: string;
  pickupDistanceM: number;
  expiresAt: IsoTime;
  expiresInMs: number;
}

export type OfferClosedReason = 'accepted' | 'rejected' | 'expired' | 'taken' | 'cancelled' | 'withdrawn';

/** `released`: the order went back to the queue, by staff or by the partner's own hand. */
export type PartnerOrderStatus = Exclude<OrderStatus, 'offered'> | 'released';

export interface OrderFacts extends PaySum {
  id: string;
  code: string;
  /** Rises with every change, so a client can drop an older copy that arrives late. */
  version: number;
  category: Category;
  itemsCount: number;
  sellerName: string;
  pickupAddress: string;
  pickupArea: string;
  pickupLat: number;
  pickupLng: number;
  dropArea: string;
  dropLat: number;
  dropLng: number;
  polyline: Point[] | null;
  /** Whether the next step is locked, and its remaining tries if it takes a code. */
  locked: boolean;
  attemptsLeft: number | null;
  /** Cancelled or failed after pickup: the goods go back to the seller, who confirms it. */
  returnState: 'due' | 'done' | null;
  endReason: string | null;
  timestamps: Partial<Record<OrderStatus | 'released' | 'returned', IsoTime>>;
  createdAt: IsoTime;
}

/** An order as its partner sees it. Once it ends, the nullable details go and the drop point is coarse. */
export interface Order extends OrderFacts {
  status: PartnerOrderStatus;
  partnerId: string;
  sellerPhone: string | null;
  customerName: string | null;
  customerPhone: string | null;
  dropAddress: string | null;
  note: string | null;
  /** What the ledger has paid for the ride, and the metres in that sum; 0 and null until then. */
  earned: number;
  earnedM: number | null;
}

export const stageBody = z
  .object({
    stage: z.enum(STAGES),
    code: typed((code) => parseCode(code, 4)).nullish(),
    position: z
      .object({
        lat: latitude,
        lng: longitude,
        accuracyM: z.number().nullish(),
        recordedAt: instant.optional(),
        mocked: z.boolean().optional(),
      })
      .nullish(),
    overrideReason: z.enum(OVERRIDE_REASONS).nullish(),
    occurredAt: instant.optional(),
    sentAt: instant.optional(),
  })
  .refine((step) => !needsCode(step.stage) || step.code, { path: ['code'], message: 'required' });
export type StageBody = z.input<typeof stageBody>;
export type Step = z.output<typeof stageBody>;

export const issueBody = z.object({
  /** `step_refused` is "Send to office" for a queued step that the server turned down. */
  reason: z.enum([...ISSUE_REASONS, 'step_refused']),
  note: optionalText(500),
});
export type IssueBody = z.input<typeof issueBody>;

export const handBackBody = z.object({ reason: optionalText(300) }).default({});

export const ordersQuery = pageQuery.extend({ day: day.optional() });
