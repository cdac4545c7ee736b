import { STAGES } from '@partner/domain/rules/stages';
import { MINUTE, SECOND } from '@partner/domain/rules/time';
import { expect, test } from 'vitest';
import { DROP, north, PICKUP, Rider, wrongCode } from '../../test/actors.ts';
import { useService } from '../../test/service.ts';

const service = useService();

async function rideAt(status, changes?) {
  const rider = await service.rider();
  const order = await service.admin.createOrder(changes);
  await rider.carry(order, status);
  return { rider, order };
}

const from = (point, changes = {}) => ({ position: { ...point, accuracyM: 10, ...changes } });
const ago = (ms) => new Date(Date.now() - ms).toISOString();

test('a delivery pays its sum once, and the customer’s details go when it ends', async () => {
  const { rider, order } = await rideAt('at_drop', { note: 'Ring twice' });
  expect((await rider.state()).activeOrder).toMatchObject({
    customerName: 'Sample Customer',
    note: 'Ring twice',
    dropLat: DROP.lat,
    attemptsLeft: 3,
  });

  const { body } = await rider.step(order, 'delivered');
  expect(body).toMatchObject({
    status: 'delivered',
    earned: 5700,
    customerName: null,
    customerPhone: null,
    dropAddress: null,
    note: null,
    dropLat: 25.04,
  });
  expect(await rider.state()).toMatchObject({ activeOrder: null, lastOrder: { id: order.id } });
  expect(await rider.get('/earnings')).toMatchObject({
    balance: 5700,
    entries: [{ amount: 5700, type: 'delivery', orderId: order.id }],
  });
});

test('every stage but the next is refused and pays nothing', async () => {
  const { rider, order } = await rideAt('accepted');
  for (const next of STAGES) {
    for (const stage of STAGES.filter((other) => other !== next)) {
      expect(await rider.step(order, stage)).toMatchObject({ status: 409, body: { code: 'wrong_stage' } });
    }
    expect((await rider.get('/earnings')).balance).toBe(0);
    expect((await rider.step(order, next)).body.status).toBe(next);
  }
  for (const stage of STAGES) expect((await rider.step(order, stage)).status).toBe(409);
  expect((await rider.get('/earnings')).balance).toBe(5700);
});

test('200 m passes, 201 m does not, and an override is logged with its distance', async () => {
  const { rider, order } = await rideAt('accepted');
  expect((await rider.step(order, 'at_pickup', from(north(PICKUP, 201)))).body).toMatchObject({
    code: 'too_far',
    distanceM: 201,
  });
  expect(
    (await rider.step(order, 'at_pickup', { ...from(north(PICKUP, 200)), overrideReason: 'no_gps' })).status,
  ).toBe(200);
  await rider.step(order, 'picked_up');
  expect(
    (await rider.step(order, 'at_drop', { ...from(north(DROP, 900)), overrideReason: 'wrong_pin' })).status,
  ).toBe(200);

  const overrides = (await service.admin.order(order)).events.filter((event) => event.overrideReason);
  expect(overrides).toMatchObject([{ kind: 'at_drop', overrideReason: 'wrong_pin', distanceM: 900 }]);
});

test.each([
  ['no fix', { position: null }],
  ['a fix from 61 s ago', from(PICKUP, { recordedAt: ago(61 * SECOND) })],
  ['a fix good to 101 m', from(PICKUP, { accuracyM: 101 })],
])('%s needs an override', async (_, changes) => {
  const { rider, order } = await rideAt('accepted');
  expect((await rider.step(order, 'at_pickup', changes)).body).toMatchObject({
    code: 'too_far',
    distanceM: null,
  });
});

test('a queued step keeps its tap time on a wrong phone clock, between the step before and its arrival', async () => {
  const { rider, order } = await rideAt('accepted');
  service.clock.advance(10 * MINUTE);
  const queued = (phoneAgoMs) => ({ occurredAt: ago(phoneAgoMs), sentAt: ago(0) });
  const timeOf = async (stage, changes) =>
    Date.parse((await rider.step(order, stage, changes)).body.timestamps[stage]);

  const arrived = await timeOf('at_pickup', {
    ...queued(6 * MINUTE),
    ...from(PICKUP, { recordedAt: ago(6 * MINUTE + 5 * SECOND) }),
  });
  expect(Math.round((service.clock.now().getTime() - arrived) / MINUTE)).toBe(6);
  expect(await timeOf('picked_up', queued(60 * MINUTE))).toBe(arrived);
  expect(await timeOf('at_drop', queued(-60 * MINUTE))).toBeLessThanOrEqual(service.clock.now().getTime());
});

test('the third wrong OTP locks the step, through a restart and a new sign-in', async () => {
  const { rider, order } = await rideAt('at_drop');
  const guess = (who) => who.step(order, 'delivered', { code: wrongCode(order.deliveryOtp) });
  expect(await guess(rider)).toMatchObject({ status: 422, body: { code: 'wrong_code', attemptsLeft: 2 } });
  await service.restart();
  const newPhone = await new Rider(service.url).signIn(rider.phone);
  expect((await guess(newPhone)).body.attemptsLeft).toBe(1);
  expect(await guess(newPhone)).toMatchObject({ status: 423, body: { code: 'locked' } });
  expect((await newPhone.step(order, 'delivered')).status).toBe(423);
  expect((await newPhone.state()).activeOrder).toMatchObject({ locked: true, attemptsLeft: 0 });
});

test('the fifth wrong pickup code locks, and earlier slips cost no OTP tries', async () => {
  const { rider, order } = await rideAt('at_pickup');
  const statuses = [];
  for (let tries = 0; tries < 5; tries++)
    statuses.push((await rider.step(order, 'picked_up', { code: wrongCode(order.pickupCode) })).status);
  expect(statuses).toEqual([422, 422, 422, 422, 423]);

  const { pickupCode } = await service.admin.act(order, 'unlock');
  expect((await rider.step(order, 'picked_up')).body).toMatchObject({ code: 'wrong_code', attemptsLeft: 4 });
  await rider.step(order, 'picked_up', { code: pickupCode });
  expect((await rider.step(order, 'at_drop')).body.attemptsLeft).toBe(3);
});

test('a replay or a malformed code spends no try, and Bengali digits are read', async () => {
  const { rider, order } = await rideAt('at_drop');
  const guess = (key) => rider.step(order, 'delivered', { code: wrongCode(order.deliveryOtp) }, { key });
  await guess('first');
  await guess('second');
  expect((await guess('first')).body.attemptsLeft).toBe(2);
  for (const code of ['12', 'abcd', '12345', '', undefined]) {
    expect(await rider.step(order, 'delivered', { code })).toMatchObject({
      status: 400,
      body: { fields: { code: expect.any(String) } },
    });
  }
  const code = [...order.deliveryOtp].map((digit) => '০১২৩৪৫৬৭৮৯'[digit]).join(' ');
  expect((await rider.step(order, 'delivered', { code }, { key: 'right' })).status).toBe(200);
  expect((await rider.step(order, 'delivered', { code }, { key: 'right' })).body.status).toBe('delivered');
});

test('a refusal that changed nothing is judged afresh under the same key', async () => {
  const { rider, order } = await rideAt('accepted');
  expect((await rider.step(order, 'picked_up', {}, { key: 'early' })).status).toBe(409);
  await rider.step(order, 'at_pickup');
  expect((await rider.step(order, 'picked_up', {}, { key: 'early' })).status).toBe(200);
});

test('history lists a partner’s own orders by India day, in pages', async () => {
  service.clock.set('2031-03-02T18:20:00Z');
  const rider = await service.rider();
  const ids = [];
  for (let count = 0; count < 3; count++) {
    await rider.ping();
    ids.unshift((await rider.carry(await service.admin.createOrder())).id);
    service.clock.advance(7 * MINUTE);
  }
  const listed = async (query) => (await rider.get(`/orders?${query}`)).items.map(({ id }) => id);
  expect(await listed('day=2031-03-03')).toEqual(ids.slice(0, 1));
  expect(await listed('day=2031-03-02')).toEqual(ids.slice(1));
  expect(await listed(`cursor=${(await rider.get('/orders?limit=2')).nextCursor}`)).toEqual(ids.slice(2));
});
