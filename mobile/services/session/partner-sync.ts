import type { PartnerState, PingsAnswer } from '@partner/domain/contract/duty';
import type { Partner } from '@partner/domain/contract/partner';
import type { OrderBook } from '../delivery/order-book';
import type { Offers } from '../offers/offers';
import { createLane } from '../outbox/lane';
import type { Scope } from '../scope';

/** Keeps the partner, the offer and the order as the server has them. Socket events only make that quicker. */
export async function openPartnerSync(
  { store, shelf, api, clock, timers }: Scope,
  book: OrderBook,
  offers: Offers,
) {
  const record = shelf.value<Partner | null>('partner', null);
  await record.load();
  store.setState({ partner: record.get() });
  let revision = 0;

  function setPartner(partner: Partner) {
    revision++;
    record.set(partner);
    store.setState({ partner });
  }

  const lane = createLane(timers, async () => {
    const asked = revision;
    const [takeOrders, takeOffer] = [book.expectState(), offers.expectAnswer()];
    const state = await clock.learnFrom(() => api.get<PartnerState>('/partner/state'));
    if (asked === revision) setPartner(state.partner);
    await takeOrders(state);
    takeOffer(state.offer);
    return 'done';
  });

  return {
    lane,
    setPartner,

    /** A heartbeat's answer is all that a pocketed phone hears. */
    expectHeartbeat() {
      const takeOffer = offers.expectAnswer();
      return ({ offer, order, online }: PingsAnswer) => {
        const known = book.get().order;
        const differs = known?.id !== order?.id || (order?.version ?? 0) > (known?.version ?? 0);
        // The answer says nothing of goods on their way back to the seller.
        const isReturning = book.get().returnOrder !== null;
        if (differs || isReturning || online !== record.get()?.online) lane.kick();
        // An offer that has become the order was won, and must not be reported as withdrawn.
        if (!order) takeOffer(offer);
      };
    },
  };
}
