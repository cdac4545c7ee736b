import type { Point } from '@partner/domain/rules/geo';
import { sql } from 'drizzle-orm';
import { afterAll, afterEach, beforeAll, expect, vi } from 'vitest';
import { PICKUP } from '../backend/test/actors.ts';
import { rowsOf } from '../backend/src/database/database.ts';
import { Phone } from './phone.ts';
import { createWorld, type World } from './world.ts';

/** Waits for a socket event to land. No simulated time passes. */
export const eventually = (check: () => unknown) => vi.waitFor(check, { timeout: 20_000, interval: 5 });

/** One world for a spec file, and the steps that most tests begin with. */
export function useWorld() {
  let world: World;
  const phones: Phone[] = [];
  beforeAll(async () => void (world = await createWorld()));
  afterEach(async () => {
    for (const phone of phones.splice(0)) phone.kill();
    world.inhabitants.clear();
    await world.settle();
    await world.service.db.execute(sql`update partners set online = false`);
    await world.service.db.execute(sql`update offers set state = 'expired' where state = 'pending'`);
    await world.service.db.execute(sql`update orders set status = 'cancelled' where status = 'offered'`);
  });
  afterAll(() => world.service.close());

  async function signedIn({ position = PICKUP as Point, clockErrorMs = 0 } = {}) {
    const partner = await world.service.partner();
    const phone = Object.assign(new Phone(world, position), { clockErrorMs });
    phones.push(phone);
    await phone.launch();
    await phone.signIn(partner);
    return { phone, partner };
  }

  async function online(options?: Parameters<typeof signedIn>[0]) {
    const rider = await signedIn(options);
    expect(await rider.phone.app.duty.goOnline({ disclosed: true })).toBe('online');
    await world.settle();
    return rider;
  }

  async function offered(options?: Parameters<typeof signedIn>[0]) {
    const rider = await online(options);
    const order = await world.service.admin.createOrder();
    await eventually(() => expect(rider.phone.state.offer?.orderId).toBe(order.id));
    await world.settle();
    return { ...rider, order };
  }

  async function onOrder(options?: Parameters<typeof signedIn>[0]) {
    const rider = await offered(options);
    expect(await rider.phone.app.offers.accept()).toBe('accepted');
    await world.settle();
    return rider;
  }

  return {
    signedIn,
    online,
    offered,
    onOrder,
    service: () => world.service,
    admin: () => world.service.admin,
    now: () => world.now(),
    settle: () => world.settle(),
    pass: (ms: number, stepMs?: number) => world.pass(ms, stepMs),

    /** A partner's stored pings, oldest first. */
    async pingsOf({ id }: { id: string }) {
      const query = sql`select id, (extract(epoch from recorded_at) * 1000)::float8 as at from pings where partner_id = ${id} order by 2`;
      return rowsOf<{ id: string; at: number }>(world.service.db, query);
    },

    async regainSignal(phone: Phone) {
      phone.setSignal(true);
      await world.settle();
    },

    async moveTo(phone: Phone, position: Point) {
      phone.gps.position = position;
      await world.pass(10_000, 5000);
    },
  };
}
