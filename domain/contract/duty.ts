import { z } from 'zod';
import { MAX_PINGS_PER_BATCH } from '../rules/pings.ts';
import { id, instant, latitude, longitude, type IsoTime } from './fields.ts';
import type { Offer, Order } from './orders.ts';
import type { Partner } from './partner.ts';

export const presenceBody = z.object({ online: z.boolean() });

export interface PartnerState {
  partner: Partner;
  offer: Offer | null;
  activeOrder: Order | null;
  /** The order that ended most recently, whatever its outcome. */
  lastOrder: Order | null;
  /** An order whose goods the partner still has to take back. */
  returnOrder: Order | null;
  serverTime: IsoTime;
}

export const ping = z.object({
  id,
  lat: latitude,
  lng: longitude,
  accuracyM: z.number(),
  speed: z.number().min(0).max(1000).nullish().catch(null),
  mocked: z.boolean().nullish(),
  orderId: id.nullish().catch(null),
  recordedAt: instant,
});
export type Ping = z.input<typeof ping>;

/** Each ping is judged by itself, so that a bad one never fails its batch. */
export const pingsBody = z.object({
  sentAt: instant.optional(),
  pings: z.array(z.unknown()).max(MAX_PINGS_PER_BATCH),
});

export interface PingsAnswer {
  stored: number;
  /** Stored by an earlier request. */
  duplicates: number;
  discarded: number;
  offer: Offer | null;
  /** When this or `online` differs from what the phone holds, it reads /partner/state. */
  order: { id: string; version: number } | null;
  online: boolean;
  serverTime: IsoTime;
}
