import { degreesAround, metresBetween, type Point } from './geo.ts';
import { MINUTE, SECOND } from './time.ts';

export const OFFER_RADIUS_M = 5000;
export const OFFER_LIFE_MS = 30 * SECOND;
/** A partner who let an offer run out is not asked about that order again for this long. */
export const EXPIRED_REST_MS = MINUTE;
export const UNACCEPTED_AFTER_MS = 5 * MINUTE;
/** A partner on an order pings every ten seconds, so this is a long silence. */
export const SILENT_AFTER_MS = 2 * MINUTE;

export interface Rounds {
  secondOfferAfterS: number;
  roundEveryS: number;
  offersPerRound: number;
}

/** An order whose next round is due. */
export interface DueOrder {
  id: string;
  pickup: Point;
  /** Rounds made so far. */
  round: number;
  /** Partners who may not be offered it just now. */
  barred: ReadonlySet<string>;
}

export interface FreePartner extends Point {
  id: string;
}

export interface PlannedRound {
  orderId: string;
  offers: { partnerId: string; pickupDistanceM: number }[];
  nextRoundInMs: number;
}

/**
 * Orders choose in the order given, each its nearest free partners, and a partner gets one offer at most.
 * An order that finds nobody makes no round, so it stays due for whoever comes near.
 */
export function planRounds(
  orders: readonly DueOrder[],
  partners: readonly FreePartner[],
  rounds: Rounds,
): PlannedRound[] {
  const reach = degreesAround(OFFER_RADIUS_M);
  const free = new Map(partners.map((partner) => [partner.id, partner]));
  return orders.flatMap(({ id, pickup, round, barred }) => {
    const offers = [...free.values()]
      .filter(({ lat, lng }) => Math.abs(lat - pickup.lat) <= reach && Math.abs(lng - pickup.lng) <= reach)
      .map((partner) => ({ partnerId: partner.id, pickupDistanceM: metresBetween(partner, pickup) }))
      .filter(({ partnerId, pickupDistanceM }) => pickupDistanceM <= OFFER_RADIUS_M && !barred.has(partnerId))
      .sort((a, b) => a.pickupDistanceM - b.pickupDistanceM)
      .slice(0, round < 2 ? 1 : rounds.offersPerRound);
    for (const { partnerId } of offers) free.delete(partnerId);
    const nextRoundInMs = (round === 0 ? rounds.secondOfferAfterS : rounds.roundEveryS) * SECOND;
    return offers.length > 0 ? [{ orderId: id, offers, nextRoundInMs }] : [];
  });
}
