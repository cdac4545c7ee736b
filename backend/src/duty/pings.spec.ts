import { DAY, MINUTE, SECOND } from '@partner/domain/rules/time';
import { expect, test } from 'vitest';
import { north, PICKUP, Rider } from '../../test/actors.ts';
import { useService } from '../../test/service.ts';

const service = useService();

async function onTheRoad() {
  const rider = await service.rider();
  const order = await service.admin.createOrder();
  await rider.carry(order, 'accepted');
  const trail = async () => (await service.admin.get(`/ops/orders/${order.id}/pings`)).items;
  const marker = async () => (await service.nobody.get(`/track/${order.trackingToken}`)).position;
  return { rider, order, trail, marker };
}

const idsOf = (pings) => pings.map(({ id }) => id);

test('one bad ping of 12 fails nothing, and a resent batch is stored once, in order', async () => {
  const { rider, order, trail } = await onTheRoad();
  service.clock.advance(2 * MINUTE);
  const batch = Array.from({ length: 12 }, (_, index) =>
    rider.fix(north(PICKUP, index), (11 - index) * 10 * SECOND, { orderId: order.id }),
  );
  batch[2].lat = 'north';
  expect(await rider.upload(batch)).toMatchObject({ stored: 11, discarded: 1, order: { id: order.id } });
  expect(await rider.upload([...batch, batch[0]])).toMatchObject({ stored: 0, duplicates: 12, discarded: 1 });
  expect(idsOf(await trail())).toEqual(idsOf(batch.toSpliced(2, 1)));
});

test('a ping joins the order that it names, whether that is the one in hand or the one before', async () => {
  const { rider, order: earlier, trail } = await onTheRoad();
  await service.admin.act(earlier, 'cancel');
  const current = await service.admin.createOrder();
  await rider.carry(current, 'accepted');
  const [old, fresh] = [earlier, current].map(({ id }) => rider.fix(PICKUP, MINUTE, { orderId: id }));
  await rider.upload([old, fresh, rider.fix(PICKUP, MINUTE)]);
  expect(idsOf(await trail())).toEqual([old.id]);
  expect(idsOf((await service.admin.get(`/ops/orders/${current.id}/pings`)).items)).toEqual([fresh.id]);
});

test('100 m accuracy is kept; worse, missing or not positive is not', async () => {
  const rider = await service.rider();
  for (const [accuracyM, stored] of [
    [100, 1],
    [1e-60, 1],
    [100.1, 0],
    [undefined, 0],
    [0, 0],
    [-1, 0],
  ]) {
    expect((await rider.upload([rider.fix(PICKUP, 0, { accuracyM, speed: -1 })])).stored).toBe(stored);
  }
  expect(
    await rider.upload([null, 7, {}, rider.fix(PICKUP, 0, { recordedAt: '0001-01-01T00:00:00Z' })]),
  ).toMatchObject({ stored: 0, discarded: 4 });
  expect((await rider.send('POST', '/pings', { pings: Array(101).fill({}) })).body.causes).toEqual({
    pings: 'too_long',
  });
});

test('a ping dated next year, or a backlog after a fresh ping, neither moves nor freezes the marker', async () => {
  const { rider, marker } = await onTheRoad();
  service.clock.advance(10 * MINUTE);
  await rider.ping(north(PICKUP, 100));
  await rider.upload([rider.fix(north(PICKUP, 900), -365 * DAY), rider.fix(north(PICKUP, 800), 5 * MINUTE)]);
  expect(await marker()).toMatchObject(north(PICKUP, 100));
  service.clock.advance(10 * SECOND);
  await rider.ping(north(PICKUP, 200));
  expect(await marker()).toMatchObject(north(PICKUP, 200));
});

test.each([-10, 10])('a phone whose clock is %i minutes out counts as fresh', async (minutes) => {
  const rider = await service.partner();
  await rider.setOnline(true);
  const phoneTime = service.clock.after(minutes * MINUTE).toISOString();
  await rider.post('/pings', { sentAt: phoneTime, pings: [rider.fix(PICKUP, 0, { recordedAt: phoneTime })] });
  expect((await service.admin.createOrder()).offers).toMatchObject([{ partnerId: rider.id }]);
});

test('nothing taken off duty is stored, but a backlog from the shift is', async () => {
  const rider = await service.rider();
  service.clock.advance(5 * MINUTE);
  await rider.setOnline(false);
  service.clock.advance(MINUTE);
  expect(await rider.upload([rider.fix(PICKUP, 3 * MINUTE), rider.fix()])).toMatchObject({
    stored: 1,
    discarded: 1,
    online: false,
  });
});

test('a ping cannot be written into another partner’s trail', async () => {
  const { order, trail } = await onTheRoad();
  const other = await service.rider();
  expect((await other.upload([other.fix(PICKUP, 0, { orderId: order.id })])).stored).toBe(1);
  expect(await trail()).toEqual([]);
});

test('heartbeats that share a commit each get their own answer', async () => {
  const riders = await Promise.all([1, 2, 3, 4, 5, 6].map(() => service.rider()));
  const answers = await Promise.all(
    riders.map((rider, index) => rider.upload(Array.from({ length: index * 20 }, () => rider.fix()))),
  );
  expect(answers.map(({ stored }) => stored)).toEqual([0, 20, 40, 60, 80, 100]);
});

test('the socket’s ping and presence are the same handlers', async () => {
  const { rider, trail } = await onTheRoad();
  const socket = await rider.connect();
  const recordedAt = new Date().toISOString();
  service.clock.advance(MINUTE);
  expect(
    await socket.emitWithAck('ping', { ...PICKUP, accuracy: 9, recordedAt, sentAt: recordedAt }),
  ).toMatchObject({ stored: 1 });
  expect(await socket.emitWithAck('ping', { sentAt: recordedAt, pings: [rider.fix()] })).toMatchObject({
    stored: 1,
  });
  expect(await trail()).toHaveLength(2);
  expect(await socket.emitWithAck('ping', 'junk')).toMatchObject({ code: 'invalid' });
  expect(await socket.emitWithAck('presence', { online: false })).toMatchObject({ online: false });
  expect(await (await service.admin.connect()).emitWithAck('presence', { online: true })).toMatchObject({
    code: 'forbidden',
  });
});

test('more than 30,000 pings in a minute are refused until the next, for that partner alone', async () => {
  const [rider, other] = [await service.rider(), await service.rider()];
  const flood = () => rider.send('POST', '/pings', { pings: Array(100).fill(null) });
  service.clock.advance(MINUTE);
  const answers = await Promise.all(Array.from({ length: 301 }, flood));
  expect(answers.filter(({ status }) => status !== 200)).toMatchObject([
    { body: { code: 'too_many_requests' } },
  ]);
  expect((await other.ping()).stored).toBe(1);
  service.clock.advance(MINUTE);
  expect((await rider.ping()).stored).toBe(1);
});

test('mocked GPS is flagged once a ride', async () => {
  const { rider, order } = await onTheRoad();
  const mock = () => rider.upload([rider.fix(PICKUP, 0, { mocked: true, orderId: order.id })]);
  await mock();
  const { attention } = await service.admin.order(order);
  expect(attention).toMatchObject([{ kind: 'mocked_gps', partnerId: rider.id }]);
  await service.admin.post(`/ops/attention/${attention[0].flagId}/resolve`, { reason: 'Checked' });
  await mock();
  expect((await service.admin.order(order)).attention).toEqual([]);
});

test('a replaced phone is dropped, and may upload its queue for a day without moving the marker', async () => {
  const { rider, order, marker } = await onTheRoad();
  const socket = await rider.connect();
  const dropped = new Promise((resolve) => socket.once('disconnect', resolve));
  const newPhone = await new Rider(service.url).signIn(rider.phone);
  await dropped;
  await expect(rider.connect()).rejects.toThrow('session_replaced');
  expect((await rider.send('GET', '/partner/state')).body.code).toBe('session_replaced');

  service.clock.advance(DAY - MINUTE);
  expect((await rider.ping(north(PICKUP, 700))).stored).toBe(1);
  expect(await marker()).toMatchObject(PICKUP);
  expect((await rider.step(order, 'at_pickup')).status).toBe(200);
  service.clock.advance(2 * MINUTE);
  expect((await rider.send('POST', '/pings', { pings: [] })).status).toBe(401);
  expect((await rider.step(order, 'picked_up')).status).toBe(401);
  expect((await newPhone.step(order, 'picked_up')).status).toBe(200);
});

test('signing out ends the token, the refresh token and the socket', async () => {
  const rider = await service.rider();
  const socket = await rider.connect();
  await Promise.all([
    new Promise((resolve) => socket.once('disconnect', resolve)),
    rider.post('/auth/sign-out'),
  ]);
  expect((await rider.send('POST', '/pings', { pings: [] })).status).toBe(401);
  expect((await rider.send('POST', '/auth/refresh', { refreshToken: rider.refreshToken })).status).toBe(401);
  expect((await service.admin.createOrder()).offers).toEqual([]);
});

test('trails and idempotency keys are pruned after 30 days', async () => {
  const { rider, order, trail } = await onTheRoad();
  await rider.upload([rider.fix(PICKUP, 0, { orderId: order.id })]);
  const replay = async () => (await rider.step(order, 'at_pickup', {}, { key: 'old' })).status;
  await replay();
  for (const [days, pings, status] of [
    [29, 1, 200],
    [2, 0, 409],
  ]) {
    service.clock.advance(days * DAY);
    await service.run('prune-pings');
    await service.run('prune-idempotency-keys');
    expect([(await trail()).length, await replay()]).toEqual([pings, status]);
  }
});
