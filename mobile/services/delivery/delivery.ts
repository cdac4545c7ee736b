import type { Order } from '@partner/domain/contract/orders';
import { checkArrival, needsCode, STAGES, stopOf, type Stage } from '@partner/domain/rules/stages';
import { SECOND } from '@partner/domain/rules/time';
import { receipt } from '../api/api-error';
import type { Scope } from '../scope';
import type { CodeResult, Services } from '../types';
import type { ActionSender } from './action-sender';
import type { OrderBook } from './order-book';
import { stepFor, without, type Action, type QueuedStep } from './work';

/** How long a partner at a door is kept waiting before the step counts as saved. */
const ANSWER_WITHIN_MS = 5 * SECOND;

/** What the partner can do to the active order. */
export function createDelivery(
  { store, api, clock, timers, device }: Scope,
  book: OrderBook,
  sender: ActionSender,
): Services['delivery'] {
  let submission: Promise<CodeResult> | null = null;

  /** Shows the action at once, and takes it back if it cannot be stored. */
  async function enqueue(action: Action, replaces?: Action) {
    const { actions } = book.get();
    const put = (from: Action, to: Action) =>
      book.get().actions.map((each) => (each.key === from.key ? to : each));
    book.set({ ...book.get(), actions: replaces ? put(replaces, action) : [...actions, action] });
    try {
      await book.saved();
    } catch (error) {
      book.set(
        replaces ? { ...book.get(), actions: put(action, replaces) } : without(book.get(), action.key),
      );
      throw error;
    }
  }

  async function takeStep(order: Order, stage: Stage, extra: Pick<QueuedStep, 'code' | 'overrideReason'>) {
    const { position, connection } = store.getState();
    const refused = stepFor(book.get(), stage);
    const hasFollowers = STAGES.slice(STAGES.indexOf(stage) + 1).some((later) => stepFor(book.get(), later));
    // A correction keeps its place in time, or it would come after the steps that followed it.
    const { tapped, fix } =
      refused && hasFollowers && needsCode(stage)
        ? refused
        : { tapped: clock.stamp(), fix: position && { ...position, ...clock.stamp(position.at) } };
    const key = device.newId();
    book.setSendingKey(connection === 'disconnected' ? null : key);
    await enqueue({ kind: 'step', key, orderId: order.id, stage, tapped, fix, ...extra }, refused);
    return key;
  }

  async function awaitAnswer(key: string) {
    if (book.sendingKey() !== key) return sender.lane.kick();
    await timers.within(ANSWER_WITHIN_MS, sender.lane.run());
    if (book.sendingKey() !== key) return;
    book.setSendingKey(null);
    book.set(book.get());
  }

  async function submit(order: Order, stage: Stage, code: string): Promise<CodeResult> {
    await awaitAnswer(await takeStep(order, stage, { code }));
    const { delivery, outcome } = store.getState();
    if (delivery?.refused) return { status: 'refused', refusal: delivery.refused };
    return { status: (delivery ?? outcome)?.order.timestamps[stage] ? 'confirmed' : 'saved' };
  }

  return {
    async arrive(overrideReason) {
      const { delivery, position } = store.getState();
      // A second tap finds the arrival already saved.
      if (!delivery?.next || needsCode(delivery.next)) return { status: 'saved' };
      const fix = position && { ...position, ageMs: clock.now() - position.at };
      const { near, distanceM } = checkArrival(stopOf(delivery.order, delivery.next), fix);
      if (!near && !overrideReason) return { status: 'too_far', distanceM };
      void awaitAnswer(await takeStep(delivery.order, delivery.next, { overrideReason }));
      return { status: 'saved' };
    },

    async submitCode(code) {
      const { delivery } = store.getState();
      if (submission) return submission;
      if (!delivery?.next || !needsCode(delivery.next)) return { status: 'saved' };
      submission = submit(delivery.order, delivery.next, code).finally(() => (submission = null));
      return submission;
    },

    async reportIssue(issue) {
      const { order } = book.get();
      if (!order) return;
      await enqueue({ kind: 'issue', key: device.newId(), orderId: order.id, issue });
      if (issue.reason === 'step_refused') {
        const actions = book
          .get()
          .actions.map((action) =>
            action.kind === 'step' && action.refusal
              ? { ...action, refusal: { ...action.refusal, sentToOffice: true } }
              : action,
          );
        book.set({ ...book.get(), actions });
      }
      sender.lane.kick();
    },

    async handBack(reason) {
      const { order } = book.get();
      if (!order) return;
      // A queued pickup must reach the server first, which then refuses to take the order back.
      await sender.lane.run();
      book.take(receipt(await api.post<Order>(`/orders/${order.id}/hand-back`, { reason })));
    },

    acknowledgeOutcome: () => book.set({ ...book.get(), outcome: null }),
  };
}
