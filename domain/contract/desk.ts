import { z } from 'zod';
import type { Point } from '../rules/geo.ts';
import type { VehicleType } from '../rules/partners.ts';
import { parseContactPhone } from '../rules/phone.ts';
import {
  CATEGORIES,
  ORDER_STATUSES,
  type OrderStatus,
  type OverrideReason,
  type Stage,
} from '../rules/stages.ts';
import { adjustmentAmount } from './earnings.ts';
import {
  decimal,
  latitude,
  longitude,
  optionalText,
  pageQuery,
  reasonBody,
  text,
  typed,
  type IsoTime,
} from './fields.ts';
import type { IssueBody, OfferClosedReason, OrderFacts } from './orders.ts';

const routePoint = z.union([
  z.object({ lat: latitude, lng: longitude }),
  z.tuple([latitude, longitude]).transform(([lat, lng]) => ({ lat, lng })),
]);

export const quoteBody = z.object({
  pickupLat: latitude,
  pickupLng: longitude,
  dropLat: latitude,
  dropLng: longitude,
  /** Parsed to metres. A computed JSON number carries float noise, so it is cut to the metre first. */
  tripKm: z
    .preprocess(
      (km) => (typeof km === 'number' ? km.toFixed(3) : km),
      decimal(3).pipe(z.number().min(1).max(200_000)),
    )
    .nullish(),
  /** An encoded polyline (precision 5) or its points. */
  polyline: z.union([z.string().max(20_000), z.array(routePoint).max(2000)]).nullish(),
});
export type TripInput = z.output<typeof quoteBody>;

export const newOrderBody = quoteBody.extend({
  category: z.enum(CATEGORIES),
  sellerName: text(100),
  sellerPhone: typed(parseContactPhone),
  pickupAddress: text(300),
  pickupArea: optionalText(60),
  customerName: text(100),
  customerPhone: typed(parseContactPhone),
  dropAddress: text(300),
  dropArea: optionalText(60),
  itemsCount: decimal(0).pipe(z.number().min(1).max(999)),
  note: optionalText(500),
});
export type NewOrder = z.output<typeof newOrderBody>;

export const correctionBody = newOrderBody.partial().extend({ reason: optionalText(300) });

export const deskOrdersQuery = pageQuery.extend({
  status: z.enum([...ORDER_STATUSES, 'open', 'active']).optional(),
  /** An order's code, or the customer's phone number. */
  search: text(40).optional(),
});

export const sellersQuery = z.object({ search: optionalText(100) });

/** `force` releases an order although its partner is out of contact (409 `partner_silent` otherwise). */
export const releaseBody = reasonBody.extend({ force: z.boolean().optional() });

/** Names the step, so that a click on a stale page cannot confirm the next one. */
export const confirmBody = reasonBody.extend({ stage: z.enum(['picked_up', 'delivered']) });

/** `amount` pays an adjustment to the flagged partner in the same transaction. */
export const resolveBody = reasonBody.extend({ amount: adjustmentAmount.optional() });

export interface Position extends Point {
  recordedAt: IsoTime;
}

export interface DeskPartner {
  id: string;
  name: string | null;
  phone: string;
  vehicleType: VehicleType | null;
  vehicleNumber: string | null;
  position: Position | null;
  contactAt: IsoTime | null;
  silent: boolean;
}

export interface DeskOrder extends OrderFacts {
  status: OrderStatus;
  partnerId: string | null;
  partnerName: string | null;
  sellerPhone: string;
  customerName: string;
  customerPhone: string;
  dropAddress: string;
  note: string | null;
}

export type OrderEventKind =
  | Exclude<OrderStatus, 'offered'>
  | 'created'
  | 'corrected'
  | 'reoffered'
  | 'released'
  | 'returned'
  | 'wrong_code'
  | 'locked'
  | 'unlocked'
  | 'issue'
  | 'resolved'
  | 'late_step'
  | 'topped_up';

export interface OrderEventDetail {
  stage?: Stage;
  reason?: string | null;
  issue?: IssueBody['reason'];
  overrideReason?: OverrideReason | null;
  distanceM?: number | null;
  mocked?: boolean;
  attemptsLeft?: number;
  /** For a late step: whether its code was the right one. */
  codeMatched?: boolean;
  amount?: number;
  fields?: string[];
}

export interface OrderEvent extends OrderEventDetail {
  id: string;
  kind: OrderEventKind;
  /** A staff username, the partner's name, or null for the system or the seller. */
  by: string | null;
  occurredAt: IsoTime;
  receivedAt: IsoTime;
}

export interface DeskOffer {
  id: string;
  partnerId: string;
  partnerName: string | null;
  state: 'pending' | 'accepted' | 'rejected' | 'expired';
  closedReason: OfferClosedReason | null;
  pickupDistanceM: number;
  sentAt: IsoTime;
  seenAt: IsoTime | null;
  expiresAt: IsoTime;
}

/** `wasted_trip` and `return_ride` propose an adjustment. */
export type FlagKind = 'issue' | 'pay_review' | 'mocked_gps' | 'wasted_trip' | 'return_ride';

export interface AttentionItem {
  /** Null for the three kinds that clear by themselves and cannot be resolved by hand. */
  flagId: string | null;
  kind: FlagKind | 'unaccepted' | 'locked' | 'partner_silent';
  orderId: string;
  orderCode: string;
  partnerId: string | null;
  partnerName: string | null;
  issue: IssueBody['reason'] | null;
  note: string | null;
  proposedAmount: number | null;
  since: IsoTime;
}

export interface DeskOrderDetail extends DeskOrder {
  pickupCode: string;
  trackingToken: string;
  trackingUrl: string;
  sellerUrl: string;
  offerExpiresAt: IsoTime | null;
  partner: DeskPartner | null;
  offers: DeskOffer[];
  events: OrderEvent[];
  attention: AttentionItem[];
}

/** The answer of the audited "show code". */
export interface CustomerCode {
  deliveryOtp: string;
  text: string;
}

export interface TrailPing extends Position {
  id: string;
  partnerId: string;
  accuracyM: number;
  speed: number | null;
  mocked: boolean;
}

export interface LivePartner extends Position {
  id: string;
  name: string | null;
  state: 'idle' | 'busy' | 'stale';
}

export type Seller = Pick<
  DeskOrder,
  'sellerName' | 'sellerPhone' | 'pickupAddress' | 'pickupArea' | 'pickupLat' | 'pickupLng'
>;
