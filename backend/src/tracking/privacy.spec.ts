import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { north, PICKUP, wrongCode } from '../../test/actors.ts';
import { useService } from '../../test/service.ts';
import { orders } from '../orders/orders.table.ts';

const service = useService();

const stringsIn = (value) =>
  value && typeof value === 'object'
    ? Object.values(value).flatMap(stringsIn)
    : typeof value === 'string'
      ? [value]
      : [];
const slipToken = (order) => new URL(order.sellerUrl).searchParams.get('t');

test('nothing that a partner hears holds a code, a hash, a link or another partner', async () => {
  const [winner, loser] = [await service.rider(), await service.rider(north(PICKUP, 500))];
  const sockets = [await winner.connect(), await loser.connect()];
  const order = await service.admin.createOrder();
  await service.pass(4000);
  const lost = await sockets[1].next('offer:new');
  await winner.carry(order, 'at_drop');
  await loser.send('POST', `/offers/${lost.id}/accept`);
  await winner.step(order, 'delivered', { code: wrongCode(order.deliveryOtp) });
  await winner.step(order, 'delivered');
  await sockets[0].next('earnings:update');
  const [row] = await service.db.select().from(orders).where(eq(orders.id, order.id));
  const hashes = [row.pickupCodeHash, row.deliveryOtpHash, row.trackingHash, row.sellerHash];

  for (const [rider, other] of [
    [winner, loser],
    [loser, winner],
  ]) {
    for (const path of ['/partner/state', '/orders', `/orders/${order.id}`, '/earnings', '/demo/guide'])
      await rider.send('GET', path);
    await rider.ping();
    const heard = JSON.stringify(rider.heard);
    for (const secret of [...hashes, order.trackingToken, slipToken(order), other.id, other.phone])
      expect(heard).not.toContain(secret);
    expect(heard).not.toMatch(/otp|pickupCode|hash/i);
    expect(
      stringsIn(rider.heard).filter((text) => [order.pickupCode, order.deliveryOtp].includes(text)),
    ).toEqual([]);
  }
  expect(JSON.stringify(loser.heard)).not.toContain('Sample Customer');
  expect(
    stringsIn(row).filter((text) =>
      [order.pickupCode, order.deliveryOtp, order.trackingToken].includes(text),
    ),
  ).toEqual([]);
});

test('another partner’s offer or order is a 404', async () => {
  const rider = await service.rider();
  const order = await service.admin.createOrder();
  const stranger = await service.partner({ online: true });
  for (const verb of ['accept', 'reject'])
    expect((await stranger.send('POST', `/offers/${order.offers[0].id}/${verb}`)).status).toBe(404);
  await rider.accept();
  expect((await stranger.send('GET', `/orders/${order.id}`)).status).toBe(404);
  expect((await stranger.step(order, 'at_pickup')).status).toBe(404);
  expect((await stranger.send('POST', `/orders/${order.id}/issues`, { reason: 'breakdown' })).status).toBe(
    404,
  );
  expect((await stranger.send('POST', `/orders/${order.id}/hand-back`)).status).toBe(404);
});

test.each(['delivered', 'cancelled', 'released'])(
  'the tracking link shows a position only from accept until it is %s',
  async (end) => {
    const rider = await service.rider();
    const order = await service.admin.createOrder();
    const page = () => service.nobody.get(`/track/${order.trackingToken}`);
    expect(await page()).toMatchObject({ status: 'offered', position: null, partner: null });
    await rider.carry(order, end === 'released' ? 'accepted' : 'at_drop');
    service.clock.advance(1000);
    await rider.ping(north(PICKUP, 300));
    expect(await page()).toMatchObject({ position: north(PICKUP, 300), deliveryOtp: order.deliveryOtp });

    if (end === 'delivered') await rider.step(order, 'delivered');
    else await service.admin.act(order, end === 'cancelled' ? 'cancel' : 'release');
    await rider.ping();
    expect(await page()).toMatchObject({
      position: null,
      partner: null,
      deliveryOtp: end === 'released' ? order.deliveryOtp : null,
    });
  },
);

test('each link opens only its own page and shows only its own code', async () => {
  const rider = await service.rider();
  const order = await service.admin.createOrder();
  await rider.carry(order, 'at_pickup');
  expect((await service.nobody.send('GET', `/track/${slipToken(order)}`)).status).toBe(404);
  expect((await service.nobody.send('GET', `/slip/${order.trackingToken}`)).status).toBe(404);
  const slip = await service.nobody.get(`/slip/${slipToken(order)}`);
  expect(slip).toMatchObject({ pickupCode: order.pickupCode, partner: { vehicleType: 'bicycle' } });
  expect(JSON.stringify(slip)).not.toMatch(/otp|Customer|position|\+91/i);
  expect(JSON.stringify(await service.nobody.get(`/track/${order.trackingToken}`))).not.toMatch(
    /pickupCode|\+91/,
  );
  await rider.step(order, 'picked_up');
  expect(await service.nobody.get(`/slip/${slipToken(order)}`)).toMatchObject({
    status: 'picked_up',
    pickupCode: null,
  });
});
