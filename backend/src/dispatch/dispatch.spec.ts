import { HOUR, MINUTE, SECOND } from '@partner/domain/rules/time';
import { expect, test, vi } from 'vitest';
import { north, PICKUP } from '../../test/actors.ts';
import { useService } from '../../test/service.ts';

const service = useService();

async function ridersAt(...distances) {
  const riders = [];
  for (const metres of distances) riders.push(await service.rider(north(PICKUP, metres)));
  return riders;
}

const offersOf = async (order) => (await service.admin.order(order)).offers;
const ringing = async (order) =>
  (await offersOf(order)).filter(({ state }) => state === 'pending').map(({ partnerId }) => partnerId);
const ids = (riders) => riders.map(({ id }) => id);
const answer = (rider, offer, verb) => rider.send('POST', `/offers/${offer.id}/${verb}`);
const offerTo = async (rider) => (await rider.state()).offer;

test('the offer reaches the socket with areas, distances and the pay sum, and nothing personal', async () => {
  const [rider] = await ridersAt(3000);
  const socket = await rider.connect();
  const order = await service.admin.createOrder();
  const offer = await socket.next('offer:new');
  expect(offer).toMatchObject({
    orderId: order.id,
    category: 'grocery',
    itemsCount: 5,
    pickupArea: 'Mirchak',
    dropArea: 'Narayanpur',
    pickupDistanceM: 3000,
    tripKm: 4,
    basePay: 2500,
    distancePay: 3200,
    payout: 5700,
  });
  expect(JSON.stringify(offer)).not.toMatch(/Sample|98320555|gate|Lat/);
  const [made] = await offersOf(order);
  expect(Date.parse(made.expiresAt) - Date.parse(made.sentAt)).toBeCloseTo(30 * SECOND, -3);
});

test('rounds go nearest first: one, a second after 4 s, then two every 10 s', async () => {
  const riders = await ridersAt(100, 200, 300, 400, 500, 600, 700);
  const order = await service.admin.createOrder();
  expect(await ringing(order)).toEqual(ids(riders.slice(0, 1)));
  for (const [seconds, count] of [
    [0, 1],
    [4, 2],
    [4, 2],
    [6, 4],
    [10, 6],
  ]) {
    await service.pass(seconds * SECOND);
    expect(await ringing(order)).toEqual(ids(riders.slice(0, count)));
  }
});

test('only an approved, online, free partner with a fresh fix within 5 km is asked', async () => {
  const [stale] = await ridersAt(10);
  service.clock.advance(3 * MINUTE + SECOND);
  await stale.upload([stale.fix(PICKUP, 4 * MINUTE)]);
  const [busy] = await ridersAt(20);
  await busy.carry(await service.admin.createOrder(), 'accepted');
  const [offline, suspended, , edge] = await ridersAt(30, 40, 5001, 5000);
  await offline.setOnline(false);
  await service.admin.post(`/ops/partners/${suspended.id}/status`, { status: 'suspended', reason: 'Test' });

  const order = await service.admin.createOrder();
  await service.pass(15 * SECOND);
  expect(await ringing(order)).toEqual([edge.id]);
  expect((await suspended.send('PUT', '/partner/presence', { online: true })).body.code).toBe('not_approved');
});

test('waiting orders reach, oldest first, whoever comes online, comes near or becomes free', async () => {
  const orders = [
    await service.admin.createOrder(),
    await service.admin.createOrder(),
    await service.admin.createOrder(),
  ];
  const [first, far] = await ridersAt(100, 9000);
  await service.pass(0);
  await first.carry(orders[0], 'at_drop');
  await far.ping(north(PICKUP, 4000));
  await service.pass(0);
  expect((await offerTo(far)).orderId).toBe(orders[1].id);
  await far.accept();
  await first.step(orders[0], 'delivered');
  await service.pass(0);
  expect((await offerTo(first)).orderId).toBe(orders[2].id);
});

test('a rejection passes the order on at once, and for good unless staff re-offer it', async () => {
  const [near, next] = await ridersAt(100, 200);
  const order = await service.admin.createOrder();
  await answer(near, await offerTo(near), 'reject');
  expect(await ringing(order)).toEqual([next.id]);
  await answer(next, await offerTo(next), 'reject');
  await service.pass(2 * MINUTE);
  expect(await ringing(order)).toEqual([]);
  await service.admin.act(order, 'reoffer');
  expect(await ringing(order)).toEqual([near.id]);
});

test('an offer expires after 30 s, even before a sweep, and may come again after 60 s more', async () => {
  const [rider] = await ridersAt(100);
  const socket = await rider.connect();
  const order = await service.admin.createOrder();
  const offer = await socket.next('offer:new');
  await vi.waitFor(async () => expect((await offersOf(order))[0].seenAt).not.toBeNull(), 20_000);
  service.clock.advance(30 * SECOND);
  expect(await answer(rider, offer, 'accept')).toMatchObject({
    status: 410,
    body: { code: 'offer_expired' },
  });
  await service.pass(0);
  expect(await socket.next('offer:closed')).toEqual({ id: offer.id, reason: 'expired' });
  await service.pass(40 * SECOND);
  expect((await rider.ping()).offer).toBeNull();
  await service.pass(20 * SECOND);
  expect((await offersOf(order)).map(({ state }) => state)).toEqual(['expired', 'pending']);
});

test('when the nearest phone is dead the next one gets the order', async () => {
  const [, next] = await ridersAt(100, 200);
  const order = await service.admin.createOrder();
  await service.pass(4 * SECOND);
  expect((await next.accept()).id).toBe(order.id);
});

test.each([20, 50])(
  'an offer that never reached the phone gets a full 30 s at a heartbeat %i s later, once',
  async (seconds) => {
    const [rider] = await ridersAt(100);
    await service.admin.createOrder();
    await service.pass(seconds * SECOND);
    const { offer, serverTime } = await rider.upload([]);
    expect(Date.parse(offer.expiresAt) - Date.parse(serverTime)).toBeGreaterThan(25 * SECOND);
    await service.pass(20 * SECOND);
    expect((await rider.ping()).offer).toMatchObject({ id: offer.id, expiresAt: offer.expiresAt });
    await service.pass(10 * SECOND);
    expect((await rider.ping()).offer).toBeNull();
  },
);

test('a missed offer is not made again once the order is gone', async () => {
  const [rider] = await ridersAt(100);
  const order = await service.admin.createOrder();
  await service.pass(31 * SECOND);
  await service.admin.act(order, 'cancel');
  expect((await rider.ping()).offer).toBeNull();
});

test('the loser hears "Order taken", a cancellation is told apart, and the winner may repeat itself', async () => {
  const [winner, loser] = await ridersAt(100, 200);
  const order = await service.admin.createOrder();
  await service.pass(4 * SECOND);
  const [won, lost] = [await offerTo(winner), await offerTo(loser)];
  for (let taps = 0; taps < 2; taps++)
    expect((await answer(winner, won, 'accept')).body).toMatchObject({ id: order.id, status: 'accepted' });
  expect(await answer(loser, lost, 'accept')).toMatchObject({
    status: 409,
    body: { code: 'order_taken', message: 'Order taken' },
  });
  expect(await offerTo(loser)).toBeNull();

  const second = await service.admin.createOrder();
  const cancelled = await offerTo(loser);
  await service.admin.act(second, 'cancel');
  expect((await answer(loser, cancelled, 'accept')).body.code).toBe('order_cancelled');
  expect(await offerTo(loser)).toBeNull();
});

test('a partner suspended with an offer showing cannot accept it, but may finish an order in hand', async () => {
  const [carrying] = await ridersAt(100);
  const inHand = await service.admin.createOrder();
  await carrying.carry(inHand, 'at_drop');
  const [rider] = await ridersAt(100);
  await service.admin.createOrder();
  const offer = await offerTo(rider);
  for (const { id } of [rider, carrying])
    await service.admin.post(`/ops/partners/${id}/status`, { status: 'suspended', reason: 'Test' });
  expect(await answer(rider, offer, 'accept')).toMatchObject({ status: 403, body: { code: 'not_approved' } });
  expect((await carrying.step(inHand, 'delivered')).body.earned).toBe(5700);
});

test('a partner standing still for ten minutes stays eligible', async () => {
  const [rider] = await ridersAt(100);
  for (let minutes = 0; minutes < 10; minutes++) {
    service.clock.advance(MINUTE);
    await rider.ping();
  }
  expect(await ringing(await service.admin.createOrder())).toEqual([rider.id]);
});

test('only two hours without contact set an idle partner offline, with the reason', async () => {
  const [carrying] = await ridersAt(100);
  await carrying.carry(await service.admin.createOrder(), 'accepted');
  const [idle] = await ridersAt(100);
  for (const [ms, online] of [
    [2 * HOUR - MINUTE, true],
    [2 * MINUTE, false],
  ]) {
    service.clock.advance(ms);
    await service.run('end-silent-shifts');
    expect((await idle.state()).partner).toMatchObject({
      online,
      offlineReason: online ? null : 'no_contact',
    });
  }
  expect((await carrying.state()).partner.online).toBe(true);
});

test('going offline during an order means after this delivery, and signing out waits for it', async () => {
  const [rider] = await ridersAt(100);
  const order = await service.admin.createOrder();
  await rider.carry(order, 'at_drop');
  await rider.setOnline(false);
  expect((await rider.ping()).stored).toBe(1);
  expect((await rider.send('POST', '/auth/sign-out')).body.code).toBe('order_in_progress');
  await rider.step(order, 'delivered');
  expect(await ringing(await service.admin.createOrder())).toEqual([]);
  expect((await rider.send('POST', '/auth/sign-out')).status).toBe(200);
});
