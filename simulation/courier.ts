import type { Order } from '@partner/domain/contract/orders';
import { metresBetween, stepTowards } from '@partner/domain/rules/geo';
import { needsCode, stopOf, type CodeStage, type Stage } from '@partner/domain/rules/stages';
import { wrongCode } from '../backend/test/actors.ts';
import { ApiError } from '../mobile/services/api/api-error.ts';
import type { Delivery } from '../mobile/services/state.ts';
import type { Dice } from './dice.ts';
import type { Phone } from './phone.ts';

/** What the seller or the customer would read out. */
export type Codes = (orderId: string, stage: CodeStage) => string;

/** A partner who works only from what the app shows, and remembers what it promised. */
export class Courier {
  /** Steps that the app said it had saved, as `orderId stage`, each with the time its order was accepted. */
  readonly promised = new Map<string, string | undefined>();
  readonly wrongCodes = new Map<string, number>();
  /** Each order as the app last showed it. */
  readonly shown = new Map<string, Order>();
  /** The true time of each ping that the app stored. */
  readonly pings = new Map<string, number>();
  readonly complaints: string[] = [];
  mistakeRate = 0;
  private busyWith: unknown = null;

  constructor(
    readonly id: string,
    readonly phone: Phone,
    private readonly dice: Dice,
    private readonly codes: Codes,
  ) {
    phone.storage.onWrite = (key, value) => {
      if (!key.includes('/pings/')) return;
      for (const { id: pingId } of JSON.parse(value) as { id: string }[]) {
        if (!this.pings.has(pingId)) this.pings.set(pingId, phone.steady());
      }
    };
  }

  look() {
    const { outcome, delivery } = this.phone.state;
    for (const order of [outcome?.order, delivery?.order]) if (order) this.shown.set(order.id, order);
  }

  /** Rides on by `metres` and taps what is due. A tap may wait on simulated time, so it is not awaited. */
  act(metres: number) {
    const { app, state, gps } = this.phone;
    this.look();
    const { delivery } = state;
    const stop = delivery?.next && stopOf(delivery.order, delivery.next);
    if (stop) gps.position = stepTowards(gps.position, stop, metres);
    if (this.busyWith === app || state.session.status !== 'signed_in') return;

    if (state.outcome) app.delivery.acknowledgeOutcome();
    if (state.offer) this.tap(async () => (this.errs() ? app.offers.reject() : app.offers.accept()));
    else if (delivery?.next && stop && metresBetween(gps.position, stop) < 50)
      this.step(delivery, delivery.next);
    else if (state.partner?.online === false) this.tap(() => app.duty.goOnline({ disclosed: true }));
  }

  private errs() {
    return this.dice.chance(this.mistakeRate);
  }

  private step({ order, refused }: Delivery, stage: Stage) {
    const { delivery } = this.phone.app;
    const name = `${order.id} ${stage}`;
    if (order.locked) return;
    // Tapping again would hide the loss from the audit.
    if (!refused && this.promised.get(name) === order.timestamps.accepted) {
      this.complaints.push(`step ${name} was saved and is asked for again`);
    }
    this.tap(async () => {
      if (needsCode(stage)) {
        const right = this.codes(order.id, stage);
        // Someone who has misheard a code tends to go on doing so, which is how steps get locked.
        const isWrong = this.errs() || (refused && this.dice.chance(this.mistakeRate * 6));
        if (isWrong) this.wrongCodes.set(order.id, (this.wrongCodes.get(order.id) ?? 0) + 1);
        const { status } = await delivery.submitCode(isWrong ? wrongCode(right) : right);
        if (isWrong || status === 'refused') return;
      } else if ((await delivery.arrive(this.errs() ? 'no_gps' : undefined)).status !== 'saved') return;
      this.promised.set(name, order.timestamps.accepted);
    });
  }

  private tap(action: () => Promise<unknown>) {
    const { app } = this.phone;
    this.phone.takeOut();
    this.busyWith = app;
    void action()
      .catch((error: unknown) => error instanceof ApiError || this.complaints.push(String(error)))
      .then(() => this.busyWith === app && (this.busyWith = null));
  }
}
