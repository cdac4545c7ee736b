import type { Point } from '@partner/domain/rules/geo';
import { MINUTE, SECOND } from '@partner/domain/rules/time';
import { sql } from 'drizzle-orm';
import { rowsOf } from '../backend/src/database/database.ts';
import { PICKUP } from '../backend/test/actors.ts';
import { audit, disagreements } from './audit.ts';
import { Courier } from './courier.ts';
import { createDice } from './dice.ts';
import { Office } from './office.ts';
import { Phone } from './phone.ts';
import { createWeather, type Tally } from './weather.ts';
import { createWorld } from './world.ts';

const TICK_MS = 5 * SECOND;
const METRES_A_TICK = 100;
/** Trips are a few hundred metres, so that a run spends its time on steps and not on riding. */
const TOWN_RADIUS_MICRODEGREES = 2500;
const INTERFERE_EVERY_MS = 12 * MINUTE;
const SERVER_RESTART_EVERY_MS = 30 * MINUTE;
const GIVE_UP_AFTER_MS = 30 * MINUTE;

export interface ShiftPlan {
  seed: number;
  deliveries: number;
  partners?: number;
  /** Runs just before the audit, for checking that the audit notices damage. */
  sabotage?(world: Awaited<ReturnType<typeof createWorld>>): Promise<unknown>;
}

/** Runs partners and staff through bad weather until enough orders are delivered, lets it clear, and audits. */
export async function simulateShift({ seed, deliveries, partners = 8, sabotage }: ShiftPlan) {
  const dice = createDice(seed);
  const world = await createWorld({ mode: 'serve' });
  const { service } = world;
  const office = new Office(world, dice.fork());
  const mishaps: Tally = {};
  const count = (mishap: string) => (mishaps[mishap] = (mishaps[mishap] ?? 0) + 1);
  const offset = () => dice.between(-TOWN_RADIUS_MICRODEGREES, TOWN_RADIUS_MICRODEGREES) / 1e6;
  const somewhere = (): Point => ({ lat: PICKUP.lat + offset(), lng: PICKUP.lng + offset() });

  const openOrders = () =>
    rowsOf<{ id: string; status: string }>(
      service.db,
      sql`select id, status from orders where ended_at is null order by number`,
    );
  const delivered = async () =>
    (
      await rowsOf<{ n: number }>(
        service.db,
        sql`select count(*)::int as n from orders where status = 'delivered'`,
      )
    )[0]?.n ?? 0;

  const couriers: Courier[] = [];
  const scene = { world, office, couriers };

  async function work() {
    for (const courier of couriers) courier.act(METRES_A_TICK);
    await world.settle();
    for (const { phone } of couriers) {
      const order = phone.state.delivery?.order;
      if (!order?.locked) continue;
      count('locked');
      await office.freeLocked(order.id, order.status === 'at_pickup' ? 'picked_up' : 'delivered');
    }
    await world.pass(TICK_MS, TICK_MS);
  }

  async function restartServer() {
    count('server_restart');
    await service.restart();
  }

  try {
    while (couriers.length < partners) {
      const partner = await service.partner();
      const phone = Object.assign(new Phone(world, somewhere()), {
        clockErrorMs: dice.pick([-10, 0, 10]) * MINUTE,
      });
      couriers.push(
        Object.assign(new Courier(partner.id, phone, dice.fork(), office.codes), { mistakeRate: 0.1 }),
      );
      await phone.launch();
      await phone.signIn(partner);
    }
    const skies = couriers.map(({ phone }) => createWeather(phone, dice.fork(), mishaps));
    const startedAt = world.now();

    for (let done = 0, progressAt = startedAt; done < deliveries;) {
      const open = await openOrders();
      for (let waiting = open.length; waiting < partners; waiting++)
        await office.enter(somewhere(), somewhere());
      for (const { id } of open.filter(() => dice.chance(TICK_MS / INTERFERE_EVERY_MS))) {
        count('staff_ended');
        await office.interfere(id);
      }
      const isHalfWay = done >= deliveries / 2 && !mishaps.server_restart;
      if (isHalfWay || dice.chance(TICK_MS / SERVER_RESTART_EVERY_MS)) await restartServer();
      for (const sky of skies) await sky.pass(TICK_MS);
      await work();
      const now = await delivered();
      if (now > done) [done, progressAt] = [now, world.now()];
      if (world.now() - progressAt > GIVE_UP_AFTER_MS) break;
    }

    for (const sky of skies) sky.clear();
    for (const courier of couriers) courier.mistakeRate = 0;
    await world.pass(3 * MINUTE, TICK_MS);
    const midway = await disagreements(
      scene,
      (await openOrders()).map(({ id }) => id),
    );

    const healedAt = world.now();
    for (let open = await openOrders(); open.length > 0; open = await openOrders()) {
      if (world.now() - healedAt > GIVE_UP_AFTER_MS) break;
      for (const { id, status } of open) if (status === 'offered') await office.act(id, 'cancel');
      await work();
    }
    await world.pass(2 * MINUTE, TICK_MS);

    await sabotage?.(world);
    const violations = [...midway, ...(await audit(scene))];
    const total = await delivered();
    if (total < deliveries) violations.push(`work stalled at ${total} deliveries`);
    return {
      seed,
      partners,
      orders: office.orders.size,
      deliveries: total,
      pings: couriers.reduce((sum, { pings }) => sum + pings.size, 0),
      simulatedMinutes: Math.round((world.now() - startedAt) / MINUTE),
      mishaps,
      violations,
    };
  } finally {
    for (const { phone } of couriers) phone.kill();
    await service.close();
  }
}
