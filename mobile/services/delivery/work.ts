import type { IssueBody, Order } from '@partner/domain/contract/orders';
import type { Point } from '@partner/domain/rules/geo';
import {
  isActive,
  needsCode,
  nextStage,
  STAGES,
  type OverrideReason,
  type Stage,
} from '@partner/domain/rules/stages';
import type { Delivery, Outcome, RefusedStep } from '../state';
import type { Stamp } from '../time/server-clock';

interface Queued {
  /** The Idempotency-Key. */
  key: string;
  orderId: string;
  /** Its order has ended. It is still sent, as evidence, and the answer changes nothing. */
  late?: true;
}

export interface QueuedStep extends Queued {
  kind: 'step';
  stage: Stage;
  code?: string;
  overrideReason?: OverrideReason;
  tapped: Stamp;
  fix: (Point & Stamp & { accuracyM: number | null; mocked: boolean }) | null;
  refusal?: RefusedStep;
}

export type Action = QueuedStep | (Queued & { kind: 'issue'; issue: IssueBody });

/** The order and its queue are one stored value, so that a crash cannot leave them disagreeing. */
export interface Work {
  order: Order | null;
  actions: Action[];
  outcome: Outcome | null;
  lastOrder: Order | null;
  returnOrder: Order | null;
}

export const NO_WORK: Work = { order: null, actions: [], outcome: null, lastOrder: null, returnOrder: null };

const isStep = (action: Action): action is QueuedStep => action.kind === 'step';

export const stepFor = ({ actions }: Work, stage: Stage | null): QueuedStep | undefined =>
  actions.filter(isStep).find((step) => !step.late && step.stage === stage);

export const without = (work: Work, key: string): Work => ({
  ...work,
  actions: work.actions.filter((action) => action.key !== key),
});

/** A step goes only when the server is ready for it, so those behind a refused one wait. Reports never do. */
export const nextToSend = ({ order, actions }: Work): Action | undefined =>
  actions.find(
    (action) =>
      !action.late &&
      (!isStep(action) || (!action.refusal && action.stage === nextStage(order?.status ?? ''))),
  );

/** `sendingKey` is the step whose answer is awaited. A code does not count as saved during that moment. */
export function project(work: Work, sendingKey: string | null): Delivery | null {
  const { order } = work;
  if (!order) return null;
  const counts = (step: QueuedStep | undefined) =>
    step !== undefined && !step.refusal && !(step.key === sendingKey && needsCode(step.stage));

  let status = order.status as Delivery['status'];
  let step = stepFor(work, nextStage(status));
  while (step && counts(step)) {
    status = step.stage;
    step = stepFor(work, nextStage(status));
  }
  return {
    order,
    status,
    next: nextStage(status),
    saved: STAGES.filter((stage) => counts(stepFor(work, stage))),
    sending: work.actions.some(({ key }) => key === sendingKey),
    refused: step?.refusal ?? null,
  };
}

function withProgress(work: Work, order: Order): Work {
  const reached = STAGES.indexOf(order.status as Stage);
  const isSpent = (step: QueuedStep) =>
    // A late step of this same order is from before it was released and won again.
    step.late || STAGES.indexOf(step.stage) <= reached || (step.refusal?.code === 'locked' && !order.locked);
  const actions = work.actions.filter(
    (action) => !(isStep(action) && action.orderId === order.id && isSpent(action)),
  );
  return { ...work, order, actions, outcome: work.order ? work.outcome : null };
}

/** Leaves the active order. `ended` is how the server last described it. */
export function withoutOrder(work: Work, ended: Order | null): Work {
  const isEvidence = (step: QueuedStep) =>
    ended?.status !== 'delivered' && !step.refusal && !ended?.timestamps[step.stage];
  const kept = work.actions.filter((action) => action.late || !isStep(action) || isEvidence(action));
  const lateSteps = STAGES.filter((stage) => stepFor({ ...work, actions: kept }, stage));
  const actions = kept.map((action): Action => ({ ...action, late: true }));
  return { ...work, order: null, actions, outcome: ended && { order: ended, lateSteps } };
}

/** Takes in the server's copy of an order: the active one, a new one when none is active, or an ended one. */
export function withOrder(work: Work, order: Order): Work {
  if (isActive(order.status)) return withProgress(work, order);
  const next = work.order?.id === order.id ? withoutOrder(work, order) : work;
  const isNewest = (order.timestamps.accepted ?? '') >= (next.lastOrder?.timestamps.accepted ?? '');
  const otherReturn = next.returnOrder?.id === order.id ? null : next.returnOrder;
  return {
    ...next,
    outcome: next.outcome?.order.id === order.id ? { ...next.outcome, order } : next.outcome,
    lastOrder: isNewest ? order : next.lastOrder,
    returnOrder: order.returnState === 'due' ? order : otherReturn,
  };
}

/** Until the order is read again, the refusal itself says what is known of the lock and the tries. */
export function withRefusal(work: Work, key: string, refusal: RefusedStep): Work {
  const { order } = work;
  if (!order || !work.actions.some((action) => action.key === key && !action.late)) return without(work, key);
  const locked = refusal.code === 'locked';
  return {
    ...work,
    order: { ...order, locked, attemptsLeft: locked ? 0 : (refusal.attemptsLeft ?? order.attemptsLeft) },
    actions: work.actions.map((action) => (action.key === key ? { ...action, refusal } : action)),
  };
}
