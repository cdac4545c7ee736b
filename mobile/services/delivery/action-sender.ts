import type { Order, StageBody } from '@partner/domain/contract/orders';
import { isRefusal, receipt, type ApiError } from '../api/api-error';
import { ignore } from '../ignore';
import { createLane } from '../outbox/lane';
import type { Scope } from '../scope';
import type { OrderBook } from './order-book';
import { nextToSend, without, withRefusal, type Action, type QueuedStep } from './work';

export type ActionSender = ReturnType<typeof createActionSender>;

/** Replays the queue. What is left of ended orders has its own lane, so that it holds nothing up. */
export function createActionSender(
  { api, clock, checkClock, timers }: Scope,
  book: OrderBook,
  readState: () => void,
) {
  let replaced = false;
  const onTheirWay = new Set<string>();

  function bodyOf({ stage, code, overrideReason, tapped, fix }: QueuedStep): StageBody {
    return {
      stage,
      code,
      overrideReason,
      position: fix && {
        lat: fix.lat,
        lng: fix.lng,
        accuracyM: fix.accuracyM,
        mocked: fix.mocked,
        recordedAt: clock.isoOf(fix),
      },
      occurredAt: clock.isoOf(tapped),
      sentAt: new Date(clock.now()).toISOString(),
    };
  }

  async function post(action: Action): Promise<Order> {
    const { orderId, key } = action;
    if (action.kind === 'issue') return api.post(`/orders/${orderId}/issues`, action.issue, { key });
    await checkClock();
    return api.post<Order>(`/orders/${orderId}/stage`, bodyOf(action), { key });
  }

  async function takeRefusal(step: QueuedStep, { code, attemptsLeft, distanceM }: ApiError) {
    // The order moved on or ended. Its new state explains that, where an error message could not.
    if (code === 'wrong_stage' || code === 'not_found') await book.read(step.orderId);
    const late = book.sendingKey() !== step.key;
    const refusal = { stage: step.stage, code, late, sentToOffice: false };
    book.set(
      withRefusal(book.get(), step.key, {
        ...refusal,
        attemptsLeft: attemptsLeft ?? null,
        distanceM: distanceM ?? null,
      }),
    );
    const { order } = book.get();
    if (late && order?.id === step.orderId) book.alertInPocket(order);
    readState();
  }

  async function send(action: Action) {
    try {
      book.take(receipt(await post(action)));
    } catch (error) {
      if (!isRefusal(error)) throw error;
      if (action.kind === 'step' && !action.late && !replaced) return takeRefusal(action, error);
    }
    book.set(without(book.get(), action.key));
  }

  const laneFor = (pick: () => Action | undefined) =>
    createLane(timers, async () => {
      await book.saved().catch(ignore);
      const action = pick();
      if (!action || onTheirWay.has(action.key)) return 'done';
      onTheirWay.add(action.key);
      try {
        await send(action);
      } finally {
        onTheirWay.delete(action.key);
        // The order may have ended meanwhile, which moves this action to the other lane.
        if (!action.late && book.get().actions.some(({ late }) => late)) lateLane.kick();
      }
      return 'more';
    });

  const lane = laneFor(() => {
    const work = book.get();
    // A replaced phone cannot read the order or show a refusal, so it hands over all that it has.
    return nextToSend(work) ?? (replaced ? work.actions.find(({ late }) => !late) : undefined);
  });
  const lateLane = laneFor(() => book.get().actions.find(({ late }) => late));

  return {
    lane,
    lateLane,
    markReplaced() {
      replaced = true;
    },
  };
}
