import type { Offer, OfferClosedReason, Order } from '@partner/domain/contract/orders';
import { isRefusal, receipt, type ErrorCode } from '../api/api-error';
import { ignore } from '../ignore';
import type { Scope } from '../scope';
import type { LiveOffer } from '../state';
import type { AcceptResult } from '../types';

const REASON_OF: Partial<Record<ErrorCode, OfferClosedReason>> = {
  order_taken: 'taken',
  order_cancelled: 'cancelled',
  offer_expired: 'expired',
};

export type Offers = ReturnType<typeof createOffers>;

export function createOffers(
  { store, api, clock, timers, alerts, emit }: Scope,
  effects: { takeOrder(order: Order): void; readState(): void; reconnect(): void },
) {
  /** Rises with every change, so that an answer which set out before it cannot undo it. */
  let revision = 0;
  let rejectedId: string | null = null;
  let acceptance: Promise<AcceptResult> | null = null;
  const current = () => store.getState().offer;

  const expiry = timers.alarm(() => {
    const offer = current();
    // While an accept is on its way, only the server knows whether it was in time.
    if (offer && !offer.accepting) close(offer.id, 'expired');
  });

  function put(offer: LiveOffer) {
    store.setState({ offer });
    expiry.set(offer.deadline - clock.now());
  }

  function close(id: string, reason: OfferClosedReason) {
    revision++;
    if (current()?.id !== id) return;
    expiry.clear();
    store.setState({ offer: null });
    alerts.dismiss('offer');
    if (reason !== 'accepted' && reason !== 'rejected') emit('notice', { kind: 'offer_closed', reason });
  }

  const sendRejection = (id: string) => void api.post(`/offers/${id}/reject`).catch(ignore);

  function show(offer: Offer) {
    if (offer.id === rejectedId) return sendRejection(offer.id);
    const shown = current();
    if (store.getState().delivery) return effects.readState();
    // The time remaining is too long if the message was held up, and the end is wrong if the clock is.
    const byRemaining = clock.now() + offer.expiresInMs;
    const deadline = clock.isChecked() ? Math.min(byRemaining, Date.parse(offer.expiresAt)) : byRemaining;
    if (shown?.id === offer.id && shown.expiresAt === offer.expiresAt) {
      return put({ ...shown, ...offer, deadline: Math.min(shown.deadline, deadline) });
    }
    if (deadline <= clock.now()) return;
    revision++;
    put({ ...offer, deadline, accepting: shown?.id === offer.id && shown.accepting });
    if (shown?.id !== offer.id) alerts.ring({ ...offer, kind: 'offer' });
  }

  async function sendAcceptance({ id }: LiveOffer): Promise<AcceptResult> {
    try {
      effects.takeOrder(receipt(await api.post<Order>(`/offers/${id}/accept`)));
      close(id, 'accepted');
      return 'accepted';
    } catch (error) {
      effects.readState();
      if (isRefusal(error)) {
        const barred = error.code === 'not_approved';
        close(id, barred ? 'rejected' : (REASON_OF[error.code] ?? 'withdrawn'));
        return barred ? 'not_approved' : 'closed';
      }
      const offer = current();
      if (offer?.id === id) put({ ...offer, accepting: false });
      return store.getState().delivery ? 'accepted' : 'unreachable';
    } finally {
      acceptance = null;
    }
  }

  const stops = [
    clock.onCorrected(() => {
      const offer = current();
      if (offer) put({ ...offer, deadline: Date.parse(offer.expiresAt) });
    }),
    store.subscribe(({ delivery, offer }) => delivery && offer && close(offer.id, 'accepted')),
  ];

  return {
    show,

    closed({ id, reason }: { id: string; reason: OfferClosedReason }) {
      // The order closes an accepted offer, so that the Dashboard never flashes between the two.
      if (reason !== 'accepted') close(id, reason);
      else if (!acceptance) effects.readState();
    },

    /** Call as a request leaves, and give the result the offer in its answer. */
    expectAnswer() {
      const asked = revision;
      return (offer: Offer | null) => {
        const shown = current();
        if (asked !== revision || shown?.accepting) return;
        if (offer) show(offer);
        else if (shown) close(shown.id, shown.deadline <= clock.now() ? 'expired' : 'withdrawn');
      };
    },

    async accept(): Promise<AcceptResult> {
      const offer = current();
      if (acceptance) return acceptance;
      if (!offer) return 'closed';
      if (store.getState().connection === 'disconnected') {
        effects.reconnect();
        return 'not_connected';
      }
      put({ ...offer, accepting: true });
      alerts.dismiss('offer');
      return (acceptance = sendAcceptance(offer));
    },

    reject() {
      const offer = current();
      if (!offer || offer.accepting) return;
      rejectedId = offer.id;
      close(offer.id, 'rejected');
      sendRejection(offer.id);
    },

    stop() {
      for (const stop of stops) stop();
      expiry.clear();
      alerts.dismiss('offer');
    },
  };
}
