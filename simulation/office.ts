import type { DeskOrderDetail } from '@partner/domain/contract/desk';
import type { Point } from '@partner/domain/rules/geo';
import type { CodeStage } from '@partner/domain/rules/stages';
import type { Codes } from './courier.ts';
import type { Dice } from './dice.ts';
import type { World } from './world.ts';

export type OfficeOrder = DeskOrderDetail & { deliveryOtp: string };

/** The staff, working through the console's routes. */
export class Office {
  readonly orders = new Map<string, OfficeOrder>();

  constructor(
    private readonly world: World,
    private readonly dice: Dice,
  ) {}

  codes: Codes = (orderId, stage) =>
    this.orders.get(orderId)?.[stage === 'picked_up' ? 'pickupCode' : 'deliveryOtp'] ?? '';

  async enter(pickup: Point, drop: Point) {
    const order = await this.world.service.admin.createOrder({
      pickupLat: pickup.lat,
      pickupLng: pickup.lng,
      dropLat: drop.lat,
      dropLng: drop.lng,
      tripKm: this.dice.between(5, 60) / 10,
    });
    this.orders.set(order.id, order);
  }

  /** The order may have moved on, and a refusal for that reason is part of the game. */
  async act(id: string, action: string, more = {}) {
    const { admin } = this.world.service;
    const { status, body } = await admin.send('POST', `/ops/orders/${id}/${action}`, {
      reason: 'Simulated',
      ...more,
    });
    if (status === 409) return;
    if (status >= 300) throw new Error(`${action}: ${status} ${JSON.stringify(body)}`);
    // A release or an unlock makes a new code.
    const { deliveryOtp } = await admin.get(`/track/${body.trackingToken}`);
    this.orders.set(id, { ...body, deliveryOtp: deliveryOtp ?? this.orders.get(id)?.deliveryOtp });
  }

  interfere(id: string) {
    return this.act(id, this.dice.pick(['cancel', 'cancel', 'fail', 'release']), { force: true });
  }

  freeLocked(id: string, stage: CodeStage) {
    return this.dice.chance(0.5) ? this.act(id, 'unlock') : this.act(id, 'confirm', { stage });
  }
}
