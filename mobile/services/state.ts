import type { Offer, Order } from '@partner/domain/contract/orders';
import type { Partner } from '@partner/domain/contract/partner';
import type { PublicConfig } from '@partner/domain/contract/settings';
import type { DemoGuide } from '@partner/domain/contract/demo';
import type { Point } from '@partner/domain/rules/geo';
import type { Stage } from '@partner/domain/rules/stages';
import type { ErrorCode } from './api/api-error';

export type Session =
  | { status: 'loading' }
  /** `reason` is set when the server, not the partner, ended the session. */
  | { status: 'signed_out'; reason: 'session_replaced' | 'unauthorized' | null }
  | { status: 'signed_in'; partnerId: string };

export interface LiveOffer extends Offer {
  /** On `clock.now()`. */
  deadline: number;
  accepting: boolean;
}

export interface RefusedStep {
  stage: Stage;
  code: ErrorCode;
  attemptsLeft: number | null;
  distanceM: number | null;
  /** The partner had already been told "saved" and carried on. */
  late: boolean;
  sentToOffice: boolean;
}

/** The active order with the phone's queued steps laid over it. */
export interface Delivery {
  /** As the server last confirmed it. `order.locked` and `order.attemptsLeft` are about its next step. */
  order: Order;
  /** Where the partner is, counting saved steps. */
  status: 'accepted' | Stage;
  /** The step for the main button. Null once Delivered is saved and waits for the server. */
  next: Stage | null;
  /** Steps stored on the phone and not yet confirmed, including those that wait behind a refused one. */
  saved: Stage[];
  /** A step was just tapped and its answer is expected in a moment: too early to warn about signal. */
  sending: boolean;
  /** The server turned `next` down. Taking that step again replaces it, and the later ones then replay. */
  refused: RefusedStep | null;
}

/** An order that ended, shown until the partner acknowledges it. */
export interface Outcome {
  order: Order;
  /** Steps that were still queued when staff ended it. The server keeps them for a pay review. */
  lateSteps: Stage[];
}

export interface Fix extends Point {
  accuracyM: number | null;
  speed: number | null;
  mocked: boolean;
  /** On `clock.now()`. */
  at: number;
}

/** These keep the partner offline. `location_blocked` is a denial that only the phone's settings can undo. */
export type LocationProblem =
  'location_denied' | 'location_blocked' | 'approximate_location' | 'location_off';

export type ReadinessProblem =
  | LocationProblem
  | 'stale_gps'
  | 'weak_gps'
  | 'alerts_muted'
  | 'background_denied'
  | 'battery_saver'
  | 'battery_restricted'
  | 'tracking_gap';

export interface Preferences {
  alertSound: boolean;
  alertVibration: boolean;
}

export interface QueuedMessage {
  /** Also its Idempotency-Key. */
  id: string;
  body: string;
  orderId: string | null;
  imageUri: string | null;
  writtenAt: number;
  /** `waiting` is retried by itself; `refused` stays until it is retried or discarded. */
  state: 'sending' | 'waiting' | 'refused';
  refusal: ErrorCode | null;
}

/** Everything here belongs to the signed-in partner and is reset when they leave. */
export interface PartnerSlice {
  /** Null until the first answer after a first sign-in. Later starts read it from storage. */
  partner: Partner | null;
  /** `connecting` is only the first try after a start or a return to the app. */
  connection: 'connecting' | 'connected' | 'disconnected';
  /** Where the online toggle is heading while the permissions and the server are asked. */
  switching: 'online' | 'offline' | null;
  offer: LiveOffer | null;
  delivery: Delivery | null;
  outcome: Outcome | null;
  /** The order that ended most recently, however it ended. */
  lastOrder: Order | null;
  /** Goods to take back to the seller. It clears when the seller confirms. */
  returnOrder: Order | null;
  /** The latest fix while on duty or taking goods back, however weak. */
  position: Fix | null;
  /** Gravest first. */
  readiness: ReadinessProblem[];
  queuedActions: number;
  queuedPings: number;
  messages: QueuedMessage[];
  /** Set only in the demo with samples, where the position is simulated. */
  demo: { codes: DemoGuide['codes']; riding: boolean } | null;
}

export interface AppState extends PartnerSlice {
  session: Session;
  config: PublicConfig | null;
  preferences: Preferences;
}

/** Something to say once, as a toast. */
export type Notice =
  | { kind: 'offer_closed'; reason: 'taken' | 'expired' | 'cancelled' | 'withdrawn' }
  | { kind: 'order_changed'; change: 'details' | 'unlocked' | 'confirmed_by_office' | 'returned' }
  | { kind: 'test_alert'; title: string; body: string };
