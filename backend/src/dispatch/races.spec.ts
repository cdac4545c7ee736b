import { randomUUID } from 'node:crypto';
import { newOrderBody } from '@partner/domain/contract/desk';
import { OFFER_LIFE_MS } from '@partner/domain/rules/dispatch';
import { and, eq, isNull } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { DROP, orderInput, wrongCode } from '../../test/actors.ts';
import { useService } from '../../test/service.ts';
import { Interventions } from '../desk/interventions.service.ts';
import { OrderEntry } from '../desk/order-entry.service.ts';
import { OrderCodes } from '../orders/order-codes.service.ts';
import { assignments, orders } from '../orders/orders.table.ts';
import { Stages } from '../orders/stages.service.ts';
import { offers } from './offers.table.ts';
import { Offers } from './offers.service.ts';

const ROUNDS = 200;
const service = useService();

// The racing calls go straight to the services: over HTTP they would arrive one after another.
const outcomes = async (calls) =>
  (await Promise.allSettled(calls))
    .map((call) => (call.status === 'fulfilled' ? 'ok' : (call.reason.answer?.code ?? call.reason)))
    .sort();
const times = (count, value) => Array(count).fill(value);
const accept = (offer) => service.app.get(Offers).accept(null, offer.partnerId, offer.id);
const step = (rider, order, stage, code?, key?) =>
  service.app.get(Stages).take(key ? { caller: rider.id, route: order.id, key } : null, rider.id, order.id, {
    stage,
    code,
    position: { ...DROP, accuracyM: 5 },
  });
const pending = () => service.db.select().from(offers).where(eq(offers.state, 'pending'));
const offerRow = (order, partnerId) => ({
  orderId: order.id,
  partnerId,
  pickupDistanceM: 0,
  sentAt: service.clock.now(),
  expiresAt: service.clock.after(OFFER_LIFE_MS),
});
const staff = { username: 'admin' };
const newOrder = async () => ({
  id: await service.app.get(OrderEntry).create(null, staff, newOrderBody.parse(orderInput()), service.url),
});
const intervene = (action, { id }, more?) =>
  service.app.get(Interventions)[action]({ attempt: null, staff, orderId: id, reason: 'Test' }, more);
const rowOf = async ({ id }) => (await service.db.select().from(orders).where(eq(orders.id, id)))[0];
const offersOf = ({ id }) => service.db.select().from(offers).where(eq(offers.orderId, id));
const codeOf = async (order) => service.app.get(OrderCodes).code(await rowOf(order), 'delivered');

test('20 simultaneous accepts give one winner', async () => {
  const riders = await Promise.all(times(20, null).map(() => service.partner({ online: true })));
  for (let round = 0; round < ROUNDS; round++) {
    const order = await newOrder();
    const made = await service.db
      .insert(offers)
      .values(riders.map(({ id }) => offerRow(order, id)))
      .returning();
    expect(await outcomes(made.map(accept))).toEqual(['ok', ...times(19, 'order_taken')]);
    expect((await offersOf(order)).filter(({ state }) => state === 'accepted')).toHaveLength(1);
    await intervene('cancel', order);
  }
});

test('one partner never holds two orders or two offers', async () => {
  const rider = await service.rider();
  const held = () =>
    service.db
      .select()
      .from(assignments)
      .where(and(eq(assignments.partnerId, rider.id), isNull(assignments.endedAt)));
  for (let round = 0; round < ROUNDS; round++) {
    if (round % 50 === 0) await rider.ping();
    const both = await Promise.all([newOrder(), newOrder()]);
    const made = await pending();
    expect(made).toHaveLength(1);
    await Promise.all([accept(made[0]), service.run('dispatch'), service.run('dispatch')]);
    expect([(await held()).length, (await pending()).length]).toEqual([1, 0]);
    await Promise.all(both.map((order) => intervene('cancel', order)));
  }
});

test('the database itself refuses a second winner, a second order and a second offer', async () => {
  const [first, second] = [await service.partner(), await service.partner()];
  const [order, other] = [await newOrder(), await newOrder()];
  const assign = ({ id }, rider) =>
    service.db.insert(assignments).values({ orderId: id, partnerId: rider.id, acceptedAt: new Date() });
  const broken = (constraint) => ({ cause: { constraint } });
  await assign(order, first);
  await expect(assign(order, second)).rejects.toMatchObject(broken('one_winner_an_order'));
  await expect(assign(other, first)).rejects.toMatchObject(broken('one_active_order_a_partner'));
  await expect(
    service.db.insert(offers).values([offerRow(order, second.id), offerRow(other, second.id)]),
  ).rejects.toMatchObject(broken('one_pending_offer_a_partner'));
});

test('accept against expiry ends in one state', async () => {
  const rider = await service.rider();
  const seen = new Set();
  for (let round = 0; round < ROUNDS; round++) {
    await rider.ping();
    const order = await newOrder();
    const [offer] = await pending();
    const accepting = outcomes([accept(offer)]);
    // The deadline passes before, during or after the accept.
    if (round % 4 === 3) await accepting;
    else if (round % 4 > 0) await new Promise((resolve) => setTimeout(resolve, round % 7));
    service.clock.advance(OFFER_LIFE_MS);
    const [[outcome]] = await Promise.all([accepting, service.run('dispatch')]);
    await service.run('dispatch');
    expect([outcome, (await rowOf(order)).status, (await offersOf(order))[0].state]).toBeOneOf([
      ['ok', 'accepted', 'accepted'],
      ['offer_expired', 'offered', 'expired'],
    ]);
    seen.add(outcome);
    await intervene('cancel', order);
  }
  expect(seen.size).toBe(2);
});

test('ten simultaneous wrong OTPs spend three tries, and a repeated Delivered pays once', async () => {
  const rider = await service.rider();
  for (let round = 0; round < ROUNDS; round++) {
    if (round % 50 === 0) await rider.ping();
    const order = await newOrder();
    await accept((await pending())[0]);
    await intervene('confirm', order, 'picked_up');
    await step(rider, order, 'at_drop');

    const guesses = times(10, wrongCode(await codeOf(order))).map((code) =>
      step(rider, order, 'delivered', code),
    );
    expect(await outcomes(guesses)).toEqual([...times(8, 'locked'), 'wrong_code', 'wrong_code']);
    expect((await rowOf(order)).wrongTries).toBe(3);
    await intervene('unlock', order, service.url);

    const deliveryOtp = await codeOf(order);
    const sameKey = round % 2 === 0;
    const repeats = times(4, null).map(() =>
      step(rider, order, 'delivered', deliveryOtp, sameKey ? 'retry' : randomUUID()),
    );
    expect(await outcomes(repeats)).toEqual(['ok', ...times(3, sameKey ? 'ok' : 'wrong_stage')]);
  }
  expect((await rider.get('/earnings/summary')).balance).toBe(ROUNDS * 5700);
});

test('a delivery racing a cancellation pays for one of them', async () => {
  const rider = await service.rider();
  for (let round = 0; round < 20; round++) {
    await rider.ping();
    const order = await service.admin.createOrder();
    await rider.carry(order, 'at_drop');
    const answers = await Promise.all([
      rider.step(order, 'delivered'),
      service.admin.send('POST', `/ops/orders/${order.id}/cancel`, { reason: 'Test' }),
    ]);
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
  }
  expect((await rider.get('/earnings/summary')).balance).toBe(20 * 5700);
});
