import type { Offer, OfferClosedReason, Order } from './orders.ts';
import type { Partner } from './partner.ts';

/** What a partner's socket receives. Events are hints and can be lost. A feature's contract adds its own. */
export interface PartnerEvents {
  /** Sent with an acknowledgement callback, which the phone calls at once. */
  'offer:new': Offer;
  'offer:closed': { id: string; reason: OfferClosedReason };
  'order:update': Order;
  'partner:update': Partner;
  /** The ledger has a new entry. */
  'earnings:update': { balance: number };
}

/** A staff socket receives `ops:changed` with the topics to read again. */
export type StaffTopic = 'orders' | 'attention' | 'partners' | 'payouts' | 'support' | 'settings';
