import { MINUTE } from '@partner/domain/rules/time';
import { expect, test } from 'vitest';
import { DROP, north, orderInput, PICKUP } from '../../test/actors.ts';
import { useService } from '../../test/service.ts';

const service = useService();

const dropAt = (metres) => ({ dropLat: north(PICKUP, metres).lat, dropLng: PICKUP.lng });
const correct = (order, changes) => service.admin.ok('PATCH', `/ops/orders/${order.id}`, changes);
const newest = async () => (await service.admin.get('/ops/orders?limit=1')).items[0]?.id;

test.each([
  [{ tripKm: 4 }, 4000, 5700],
  [{ tripKm: 4.001 }, 4001, 5780],
  [{ tripKm: 1.1 + 2.2 }, 3300, 5140],
  [{ tripKm: '৪.১' }, 4100, 5780],
  [{ tripKm: undefined, ...dropAt(2000) }, 2600, 4580],
  [
    { tripKm: null, ...dropAt(2000), polyline: [PICKUP, north(PICKUP, 2500), north(PICKUP, 2000)] },
    3000,
    4900,
  ],
])('%j is %i m and pays %i, as quoted', async (changes, tripM, payout) => {
  expect(await service.admin.post('/ops/orders/quote', orderInput(changes))).toMatchObject({ tripM, payout });
  expect(await service.admin.createOrder(changes)).toMatchObject({ tripM, payout });
});

test.each([
  [{ pickupLat: PICKUP.lng, pickupLng: PICKUP.lat }, 'pickupLat', 'swapped_coordinates'],
  [{ dropLat: 22.57 }, 'dropLat', 'outside_service_area'],
  [{ dropLng: undefined }, 'dropLng', 'required'],
  [{ sellerName: '  ' }, 'sellerName', 'required'],
  [{ customerName: 'a\u0000b' }, 'customerName', 'invalid'],
  [{ note: '\ud83d' }, 'note', 'invalid'],
  [{ dropAddress: 'x'.repeat(301) }, 'dropAddress', 'too_long'],
  [{ customerPhone: '12345' }, 'customerPhone', 'not_a_phone'],
  [{ itemsCount: 0 }, 'itemsCount', 'too_small'],
  [{ itemsCount: 1.5 }, 'itemsCount', 'not_whole'],
  [{ tripKm: '4,5' }, 'tripKm', 'ambiguous_comma'],
  [{ tripKm: 4000 }, 'tripKm', 'too_large'],
  [{ category: 'furniture' }, 'category', 'invalid'],
  [{ polyline: 'junk' }, 'polyline', 'not_a_route'],
])('%j is refused by field and changes nothing', async (changes, field, cause) => {
  const before = await newest();
  const { status, body } = await service.admin.send('POST', '/ops/orders', orderInput(changes));
  expect([status, body.causes[field], typeof body.fields[field]]).toEqual([400, cause, 'string']);
  expect(await newest()).toBe(before);
});

test('a retried creation makes one order', async () => {
  const create = () => service.admin.post('/ops/orders', orderInput(), { key: 'form-1' });
  const made = await Promise.all([create(), create(), create()]);
  expect(made.map(({ id }) => id)).toEqual(Array(3).fill(await newest()));
});

test('a correction can raise the pay but never lower it, and reaches the partner', async () => {
  const rider = await service.rider();
  const order = await service.admin.createOrder({ tripKm: 2 });
  await rider.carry(order, 'picked_up');
  expect(await correct(order, { note: 'Side door' })).toMatchObject({
    payout: 4100,
    dropLat: DROP.lat,
    dropArea: 'Narayanpur',
  });
  expect(await correct(order, { tripKm: 1, ...dropAt(500) })).toMatchObject({
    payout: 4100,
    dropArea: 'Mirchak',
  });
  const socket = await rider.connect();
  const moved = await correct(order, { ...dropAt(5000), reason: 'Customer moved' });
  expect(await socket.next('order:update')).toMatchObject({
    payout: 7700,
    note: 'Side door',
    ...dropAt(5000),
  });
  await rider.step(moved, 'at_drop');
  expect((await rider.step(order, 'delivered')).body.earned).toBe(7700);
  expect((await service.admin.send('PATCH', `/ops/orders/${order.id}`, { note: 'Too late' })).status).toBe(
    409,
  );
});

test('moving a waiting order’s pickup starts its offers again', async () => {
  const there = north(PICKUP, 9000);
  const [near, far] = [await service.rider(), await service.rider(there)];
  const { offers } = await correct(await service.admin.createOrder(), { pickupLat: there.lat });
  expect(offers).toMatchObject([
    { partnerId: near.id, closedReason: 'withdrawn' },
    { partnerId: far.id, state: 'pending' },
  ]);
});

test('new rates apply to new orders only', async () => {
  const old = await service.admin.createOrder();
  await service.admin.ok('PUT', '/ops/settings', { basePay: 2000, perKm: 1000 });
  expect([
    (await service.admin.createOrder()).payout,
    (await correct(old, { itemsCount: 2 })).payout,
  ]).toEqual([6000, 5700]);
  await service.admin.ok('PUT', '/ops/settings', { basePay: 2500, perKm: 800 });
});

test('sellers are remembered, and orders are found by code or customer’s number', async () => {
  const order = await service.admin.createOrder({ sellerName: '100% Sample', customerPhone: '9832055577' });
  expect((await service.admin.get('/ops/sellers?search=%25')).items).toMatchObject([
    { sellerName: '100% Sample', pickupLat: PICKUP.lat },
  ]);
  for (const search of [order.code.toLowerCase(), order.code.slice(4), '098320 55577']) {
    expect((await service.admin.get(`/ops/orders?search=${search}`)).items).toMatchObject([{ id: order.id }]);
  }
});

test('an order that nobody takes is flagged after five minutes', async () => {
  const order = await service.admin.createOrder();
  const flagged = async () =>
    (await service.admin.get('/ops/attention')).items.filter(({ orderId }) => orderId === order.id);
  await service.pass(4 * MINUTE);
  expect(await flagged()).toEqual([]);
  await service.pass(MINUTE + 1);
  expect(await flagged()).toMatchObject([{ kind: 'unaccepted', orderCode: order.code }]);
});
