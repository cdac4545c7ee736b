import type { PartnerState } from '@partner/domain/contract/duty';
import type { Order } from '@partner/domain/contract/orders';
import { isActive, nextStage } from '@partner/domain/rules/stages';
import { isRefusal } from '../api/api-error';
import type { Scope } from '../scope';
import type { Notice } from '../state';
import { NO_WORK, project, stepFor, withOrder, withoutOrder, type Work } from './work';

type Change = Extract<Notice, { kind: 'order_changed' }>['change'];

const DETAILS = [
  'pickupAddress',
  'pickupLat',
  'pickupLng',
  'dropAddress',
  'dropLat',
  'dropLng',
  'sellerPhone',
  'customerPhone',
  'note',
] as const;

/** What staff or the seller did to an order, as opposed to what the partner did. */
function changeByOthers(work: Work, order: Order): Change | null {
  if (work.returnOrder?.id === order.id && order.returnState === 'done') return 'returned';
  const known = work.order;
  if (known?.id !== order.id || !isActive(order.status)) return null;
  if (known.status !== order.status) {
    const own = stepFor(work, nextStage(known.status));
    return own && !own.refusal ? null : 'confirmed_by_office';
  }
  if (known.locked && !order.locked) return 'unlocked';
  return DETAILS.some((field) => known[field] !== order[field]) ? 'details' : null;
}

export type OrderBook = Awaited<ReturnType<typeof openOrderBook>>;

/** Holds the partner's work, and merges in the server's copies in whatever order they arrive. */
export async function openOrderBook(
  { store, shelf, api, device, alerts, emit }: Scope,
  effects: { readState(): void; changed(): void; ended(): void },
) {
  const record = shelf.value('work', NO_WORK);
  await record.load();
  const versions = new Map<string, number>();
  let sendingKey: string | null = null;
  let revision = 0;

  function publish() {
    const work = record.get();
    const { outcome, lastOrder, returnOrder, actions } = work;
    store.setState({
      delivery: project(work, sendingKey),
      outcome,
      lastOrder,
      returnOrder,
      queuedActions: actions.length,
    });
  }

  function set(work: Work) {
    record.set(work);
    publish();
  }

  function alertInPocket({ code }: Order) {
    if (!device.isInFront()) alerts.ring({ kind: 'order', code });
  }

  function take(order: Order) {
    const work = record.get();
    const known = work.order;
    const newest = known?.id === order.id ? known.version : (versions.get(order.id) ?? 0);
    if (order.version < newest) return;
    if (isActive(order.status) && known?.id !== order.id) {
      // The earlier order's outcome must be learnt first.
      if (known) return effects.readState();
      if (order.version === versions.get(order.id)) return;
    }
    versions.set(order.id, order.version);
    revision++;
    const change = changeByOthers(work, order);
    const hasEnded = known?.id === order.id && !isActive(order.status);
    set(withOrder(work, order));
    if (change) emit('notice', { kind: 'order_changed', change });
    if (change || (hasEnded && order.status !== 'delivered')) alertInPocket(order);
    if (hasEnded) effects.ended();
    // The goods of an earlier order may still be due back.
    if (change === 'returned') effects.readState();
    effects.changed();
  }

  async function read(id: string) {
    try {
      take(await api.get<Order>(`/orders/${id}`));
    } catch (error) {
      if (!isRefusal(error) || error.code !== 'not_found') throw error;
      if (record.get().order?.id === id) set(withoutOrder(record.get(), null));
      effects.changed();
    }
  }

  publish();
  return {
    get: record.get,
    saved: record.saved,
    set,
    take,
    read,
    alertInPocket,
    sendingKey: () => sendingKey,

    /** Takes effect with the next `set`. */
    setSendingKey(key: string | null) {
      sendingKey = key;
    },

    /** Call as a request for the partner's state leaves, and give the result its answer. */
    expectState() {
      const asked = revision;
      return async ({ activeOrder, lastOrder, returnOrder }: PartnerState) => {
        const isCurrent = asked === revision;
        // An order that was released and won again is both, under one version.
        if (lastOrder && lastOrder.id !== activeOrder?.id) take(lastOrder);
        const knownId = record.get().order?.id;
        if (knownId && knownId !== activeOrder?.id) await read(knownId);
        if (activeOrder) take(activeOrder);
        if (returnOrder) take(returnOrder);
        else if (isCurrent && record.get().returnOrder && record.get().returnOrder?.id !== knownId) {
          set({ ...record.get(), returnOrder: null });
        }
      };
    },
  };
}
