import { MINUTE, SECOND } from '@partner/domain/rules/time';
import { expect, test } from 'vitest';
import { north, PICKUP, wrongCode } from '../../test/actors.ts';
import { useService } from '../../test/service.ts';

const service = useService();

async function rideAt(status) {
  const rider = await service.rider();
  const order = await service.admin.createOrder();
  await rider.carry(order, status);
  return {
    rider,
    order,
    balance: async () => (await rider.get('/earnings')).balance,
    attention: async () => (await service.admin.order(order)).attention,
  };
}

/** Lets ten seconds pass for each distance north of the pickup, and gives the fixes unsent. */
function ride(rider, order, distances) {
  service.clock.advance(distances.length * 10 * SECOND + SECOND);
  return distances.map((metres, index) =>
    rider.fix(north(PICKUP, metres), (distances.length - index - 1) * 10 * SECOND + SECOND / 2, {
      orderId: order.id,
    }),
  );
}

const steady = (count) => Array.from({ length: count }, (_, index) => (index + 1) * 100);
const slipOf = (order) => `/slip/${new URL(order.sellerUrl).searchParams.get('t')}`;

test('before pickup nothing is paid, and an arrival earns a proposed adjustment that is paid once', async () => {
  const early = await rideAt('accepted');
  await service.admin.act(early.order, 'cancel');
  expect([await early.balance(), await early.attention()]).toEqual([0, []]);
  await early.rider.setOnline(false);

  const { rider, order, balance } = await rideAt('at_pickup');
  const socket = await rider.connect();
  const { attention } = await service.admin.act(order, 'cancel', { reason: 'Shop shut' });
  expect(await socket.next('order:update')).toMatchObject({
    status: 'cancelled',
    endReason: 'Shop shut',
    earned: 0,
    returnState: null,
  });
  expect(attention).toMatchObject([{ kind: 'wasted_trip', proposedAmount: 2500 }]);
  const pay = () =>
    service.admin.send('POST', `/ops/attention/${attention[0].flagId}/resolve`, {
      reason: 'Wasted trip',
      amount: 2500,
    });
  expect((await Promise.all([pay(), pay()])).map(({ status }) => status).sort()).toEqual([200, 409]);
  expect(await balance()).toBe(2500);
});

test.each(['cancel', 'fail'])(
  'to %s after pickup pays base plus the distance ridden, without GPS jumps',
  async (action) => {
    const { rider, order, balance } = await rideAt('picked_up');
    await rider.upload(ride(rider, order, [...steady(10), 30_000, 1000, 1030, 980, 1020]));
    await service.admin.act(order, action);
    expect(await balance()).toBe(2500 + 800);
    expect((await rider.get('/earnings/summary')).deliveriesToday).toBe(0);
  },
);

test('reaching the drop pays the whole trip, and more than the trip is paid and flagged', async () => {
  const atDrop = await rideAt('at_drop');
  await service.admin.act(atDrop.order, 'fail');
  expect([await atDrop.balance(), await atDrop.attention()]).toEqual([5700, []]);
  await atDrop.rider.setOnline(false);

  const { rider, order, balance, attention } = await rideAt('picked_up');
  await rider.upload(ride(rider, order, steady(50)));
  await service.admin.act(order, 'cancel');
  expect(await balance()).toBe(2500 + 4000);
  expect(await attention()).toMatchObject([{ kind: 'pay_review' }]);
});

test('late pings top the pay up once, never reduce it, and stop at the end', async () => {
  const { rider, order, balance } = await rideAt('picked_up');
  const queued = ride(rider, order, steady(20));
  await service.admin.act(order, 'cancel');
  expect(await balance()).toBe(2500);
  await rider.upload(queued.slice(0, 10));
  expect(await balance()).toBe(2500 + 800);
  await Promise.all([rider.upload(queued), rider.upload(queued)]);
  await rider.upload([rider.fix(PICKUP, 5 * SECOND, { orderId: order.id })]);
  await rider.upload(ride(rider, order, [2100, 2200, 2300]));
  expect(await balance()).toBe(2500 + 1600);
  expect(await rider.get(`/orders/${order.id}`)).toMatchObject({ earned: 4100, earnedM: 2000 });
});

test('the goods go back until the seller confirms on the slip', async () => {
  const { rider, order, attention } = await rideAt('at_drop');
  expect((await service.nobody.send('POST', `${slipOf(order)}/return`)).status).toBe(409);
  await service.admin.act(order, 'fail');
  expect((await rider.state()).returnOrder).toMatchObject({
    id: order.id,
    sellerPhone: '+919832055501',
    customerPhone: null,
  });
  for (let taps = 0; taps < 2; taps++)
    expect((await service.nobody.post(`${slipOf(order)}/return`)).returnState).toBe('done');
  expect((await rider.state()).returnOrder).toBeNull();
  expect(await attention()).toMatchObject([{ kind: 'return_ride', proposedAmount: 3200 }]);
});

test('steps queued for a cancelled order are refused, kept as evidence and ask for a pay review', async () => {
  const { rider, order, balance, attention } = await rideAt('accepted');
  await service.admin.act(order, 'cancel');
  for (const stage of ['at_pickup', 'picked_up', 'at_drop', 'delivered', 'delivered']) {
    expect((await rider.step(order, stage, {}, { key: stage })).body.code).toBe('wrong_stage');
  }
  const { status, events } = await service.admin.order(order);
  expect(events.filter(({ kind }) => kind === 'late_step').map(({ codeMatched }) => codeMatched)).toEqual([
    undefined,
    true,
    undefined,
    true,
  ]);
  expect([status, await balance()]).toEqual(['cancelled', 0]);
  expect(await attention()).toMatchObject([{ kind: 'pay_review', proposedAmount: 5700 }]);
});

test.each([
  { ended: 'accepted', action: 'cancel', late: ['at_pickup'], returnState: null },
  { ended: 'accepted', action: 'cancel', late: ['at_pickup', 'picked_up'], returnState: 'due' },
  { ended: 'at_pickup', action: 'cancel', late: ['picked_up', 'at_drop', 'delivered'], returnState: null },
  { ended: 'at_pickup', action: 'release', late: ['picked_up'], returnState: null },
  { ended: 'picked_up', action: 'cancel', late: ['at_drop'], returnState: 'due' },
  { ended: 'picked_up', action: 'fail', late: ['at_drop', 'delivered'], returnState: null },
])('after $action at $ended, late steps $late leave the return $returnState', async (told) => {
  const { rider, order } = await rideAt(told.ended);
  await service.admin.act(order, told.action);
  for (const stage of told.late) await rider.step(order, stage);
  const { lastOrder, returnOrder } = await rider.state();
  expect(lastOrder.returnState).toBe(told.returnState);
  expect(returnOrder?.id).toBe(told.returnState ? order.id : undefined);
  expect((await service.nobody.get(slipOf(order))).returnState).toBe(told.returnState);
});

test('a late delivery calls off no return with a wrong code, and undoes none that the seller confirmed', async () => {
  const { rider, order } = await rideAt('at_drop');
  await service.admin.act(order, 'cancel');
  await rider.step(order, 'delivered', { code: wrongCode(order.deliveryOtp) });
  expect((await rider.get(`/orders/${order.id}`)).returnState).toBe('due');
  await service.nobody.post(`${slipOf(order)}/return`);
  await rider.step(order, 'delivered');
  expect((await rider.get(`/orders/${order.id}`)).returnState).toBe('done');
});

test('the return of a late pickup goes to staff, with no negative amount proposed', async () => {
  const { rider, order, attention } = await rideAt('at_pickup');
  await service.admin.act(order, 'cancel');
  await rider.step(order, 'picked_up');
  await service.nobody.post(`${slipOf(order)}/return`);
  expect((await attention()).find(({ kind }) => kind === 'return_ride').proposedAmount).toBeNull();
});

test.each([[['at_drop']], [['at_drop', 'delivered']]])(
  'after late steps %j, a pay review proposes only what late pings have not paid',
  async (late) => {
    const { rider, order, balance, attention } = await rideAt('picked_up');
    const queued = ride(rider, order, steady(10));
    await service.admin.act(order, 'cancel');
    for (const stage of late) await rider.step(order, stage);
    await rider.upload(queued);
    expect(await attention()).toMatchObject([
      { kind: 'pay_review', proposedAmount: 5700 - (await balance()) },
    ]);
    expect(await balance()).toBe(3300);
  },
);

test('a handed-back order goes to another partner with a new pickup code, out of the first one’s sight', async () => {
  const { rider, order } = await rideAt('at_pickup');
  const next = await service.rider(north(PICKUP, 900));
  expect((await rider.post(`/orders/${order.id}/hand-back`)).status).toBe('released');
  await next.carry(order, 'at_pickup');
  expect((await next.step(order, 'picked_up')).body.code).toBe('wrong_code');
  expect((await rider.step(order, 'picked_up')).status).toBe(409);
  const { pickupCode } = await service.nobody.get(slipOf(order));
  expect((await next.step(order, 'picked_up', { code: pickupCode })).status).toBe(200);
  expect((await next.send('POST', `/orders/${order.id}/hand-back`)).body.code).toBe('already_picked_up');

  const view = await rider.get(`/orders/${order.id}`);
  expect(view).toMatchObject({ status: 'released', partnerId: rider.id, customerName: null });
  expect(view.timestamps.picked_up).toBeUndefined();
  expect((await rider.send('POST', `/orders/${order.id}/hand-back`)).body.code).toBe('wrong_stage');
});

test('releasing a silent partner’s order needs a second, forced request', async () => {
  const { order, attention } = await rideAt('accepted');
  service.clock.advance(3 * MINUTE);
  expect(await attention()).toMatchObject([{ kind: 'partner_silent' }]);
  expect(
    (await service.admin.send('POST', `/ops/orders/${order.id}/release`, { reason: 'No answer' })).body.code,
  ).toBe('partner_silent');
  expect(await service.admin.act(order, 'release', { force: true })).toMatchObject({
    status: 'offered',
    partnerId: null,
    attention: [],
  });
});

test('staff confirm a locked delivery for full pay, and the audit log has it', async () => {
  const { rider, order, attention } = await rideAt('at_drop');
  for (let tries = 0; tries < 3; tries++)
    await rider.step(order, 'delivered', { code: wrongCode(order.deliveryOtp) });
  expect(await attention()).toMatchObject([{ kind: 'locked' }]);
  expect(
    (
      await service.admin.send('POST', `/ops/orders/${order.id}/confirm`, {
        reason: 'Stale page',
        stage: 'picked_up',
      })
    ).status,
  ).toBe(409);
  await service.admin.act(order, 'confirm', { stage: 'delivered', reason: 'Customer called' });
  expect(await rider.get('/earnings/summary')).toMatchObject({ balance: 5700, deliveriesToday: 1 });
  expect((await service.admin.get('/ops/audit')).items[0]).toMatchObject({
    username: 'admin',
    action: 'order.confirm',
    detail: { reason: 'Customer called' },
  });
});

test('a reported issue alerts the console once', async () => {
  const { rider, order, attention } = await rideAt('at_pickup');
  const socket = await service.admin.connect();
  for (let sends = 0; sends < 2; sends++)
    await rider.post(
      `/orders/${order.id}/issues`,
      { reason: 'seller_closed', note: 'শাটার নামানো' },
      { key: 'once' },
    );
  while (!(await socket.next('ops:changed')).includes('attention'));
  expect(await attention()).toMatchObject([{ kind: 'issue', issue: 'seller_closed', note: 'শাটার নামানো' }]);
  expect((await service.admin.order(order)).events.filter(({ kind }) => kind === 'issue')).toHaveLength(1);
});
