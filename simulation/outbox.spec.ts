import { MINUTE, SECOND } from '@partner/domain/rules/time';
import { describe, expect, it } from 'vitest';
import { DROP, north, PICKUP, wrongCode } from '../backend/test/actors.ts';
import type { Phone } from './phone.ts';
import { FAULTS } from './radio.ts';
import { eventually, useWorld } from './use-world.ts';

const town = useWorld();

async function rideThrough(phone: Phone, pickupCode: string, deliveryOtp: string) {
  await phone.app.delivery.arrive();
  await phone.app.delivery.submitCode(pickupCode);
  await town.moveTo(phone, DROP);
  await phone.app.delivery.arrive();
  return phone.app.delivery.submitCode(deliveryOtp);
}

const eventsOf = async (order: { id: string }, kind: string) =>
  (await town.admin().order(order)).events.filter((event: { kind: string }) => event.kind === kind);

describe('steps', () => {
  it('are confirmed one by one with signal, and the pay shows at the end', async () => {
    const { phone, order } = await town.onOrder();
    expect(await rideThrough(phone, order.pickupCode, order.deliveryOtp)).toEqual({ status: 'confirmed' });
    expect(phone.state).toMatchObject({
      delivery: null,
      outcome: { order: { status: 'delivered', earned: 5700 } },
    });
    expect(phone.state.lastOrder?.id).toBe(order.id);
    expect(phone.notices).toEqual([]);
  });

  it('pass at 200 m, and at 201 m need a reason, which is logged', async () => {
    const { phone, order } = await town.onOrder({ position: north(PICKUP, 201) });
    expect(await phone.app.delivery.arrive()).toEqual({ status: 'too_far', distanceM: 201 });
    expect(phone.state.queuedActions).toBe(0);
    await phone.app.delivery.arrive('wrong_pin');
    await phone.app.delivery.submitCode(order.pickupCode);
    await town.moveTo(phone, north(DROP, 200));
    expect(await phone.app.delivery.arrive()).toEqual({ status: 'saved' });
    await town.settle();
    expect(phone.state.delivery?.order.status).toBe('at_drop');
    expect(await eventsOf(order, 'at_pickup')).toMatchObject([
      { overrideReason: 'wrong_pin', distanceM: 201 },
    ]);
  });

  it('show in the same turn as the tap, and a double tap takes one', async () => {
    const { phone } = await town.onOrder();
    const taps = [phone.app.delivery.arrive(), phone.app.delivery.arrive()];
    expect(phone.state).toMatchObject({ queuedActions: 1, delivery: { status: 'at_pickup', sending: true } });
    await Promise.all(taps);
  });

  it('finish a delivery without signal across a restart, and pay only once the server agrees', async () => {
    const { phone, order, partner } = await town.onOrder();
    phone.setSignal(false);
    expect(await rideThrough(phone, order.pickupCode, order.deliveryOtp)).toEqual({ status: 'saved' });
    const tappedAt = new Date(town.now()).toISOString();
    await phone.launch();
    expect(phone.state).toMatchObject({
      outcome: null,
      delivery: { next: null, order: { status: 'accepted' } },
    });
    expect(phone.state.delivery?.saved).toEqual(['at_pickup', 'picked_up', 'at_drop', 'delivered']);
    await town.pass(5 * MINUTE, 10 * SECOND);
    await town.regainSignal(phone);
    expect(phone.state).toMatchObject({
      queuedActions: 0,
      outcome: { order: { timestamps: { delivered: tappedAt } } },
    });
    expect((await partner.get('/earnings')).balance).toBe(5700);
  });

  it('wait behind an offline code that proves wrong, and replay once it passes', async () => {
    const { phone, order } = await town.onOrder();
    phone.setSignal(false);
    await rideThrough(phone, wrongCode(order.pickupCode), order.deliveryOtp);
    phone.pocket();
    await town.regainSignal(phone);
    expect(phone.ringing.has('order')).toBe(true);
    expect(phone.state.delivery).toMatchObject({
      next: 'picked_up',
      saved: ['at_drop', 'delivered'],
      refused: { code: 'wrong_code', attemptsLeft: 4, late: true },
    });
    phone.takeOut();
    await phone.app.delivery.reportIssue({ reason: 'step_refused' });
    await town.settle();
    expect(await eventsOf(order, 'issue')).toHaveLength(1);
    expect(phone.state.delivery?.refused?.sentToOffice).toBe(true);

    await phone.app.delivery.submitCode(order.pickupCode);
    expect(phone.state.outcome?.order).toMatchObject({ status: 'delivered', earned: 5700 });
  });

  it('replay when the office confirms the refused one', async () => {
    const { phone, order } = await town.onOrder();
    phone.setSignal(false);
    await rideThrough(phone, wrongCode(order.pickupCode), order.deliveryOtp);
    await town.regainSignal(phone);
    await town.admin().act(order, 'confirm', { stage: 'picked_up' });
    await eventually(() => expect(phone.state.outcome?.order.status).toBe('delivered'));
    expect(phone.notices).toEqual([{ kind: 'order_changed', change: 'confirmed_by_office' }]);
  });

  it('lock at the third wrong OTP, spend no try on a lost reply, and open when staff unlock', async () => {
    const { phone, order } = await town.onOrder();
    const wrong = wrongCode(order.deliveryOtp);
    expect(await rideThrough(phone, order.pickupCode, wrong)).toMatchObject({
      refusal: { attemptsLeft: 2, late: false },
    });
    phone.radio.fault = (route) => (route.endsWith('/stage') ? 'reply_lost' : undefined);
    await phone.app.delivery.submitCode(wrong);
    await town.pass(5 * SECOND);
    phone.radio.fault = () => undefined;
    await town.pass(10 * SECOND);
    expect(phone.state.delivery?.refused?.attemptsLeft).toBe(1);
    expect(await phone.app.delivery.submitCode(wrong)).toMatchObject({ refusal: { code: 'locked' } });
    await town.admin().act(order, 'unlock');
    await eventually(() =>
      expect(phone.state.delivery).toMatchObject({ refused: null, order: { locked: false } }),
    );
    const { deliveryOtp } = await town.admin().get(`/track/${order.trackingToken}`);
    expect(await phone.app.delivery.submitCode(deliveryOtp)).toEqual({ status: 'confirmed' });
  });

  it('count as saved after five seconds without an answer', async () => {
    const { phone, order } = await town.onOrder();
    await phone.app.delivery.arrive();
    await town.settle();
    phone.radio.loseSocket();
    phone.radio.fault = () => 'hangs';
    const result = phone.app.delivery.submitCode(order.pickupCode);
    await town.settle();
    await town.pass(4 * SECOND);
    expect(phone.state.delivery).toMatchObject({ next: 'picked_up', saved: [], sending: true });
    await town.pass(SECOND);
    expect(await result).toEqual({ status: 'saved' });
    expect(phone.state.delivery).toMatchObject({ next: 'at_drop', saved: ['picked_up'], sending: false });
  });

  it.each(FAULTS)('are confirmed once, with no second tap, after the fault "%s"', async (fault) => {
    const { phone, order } = await town.onOrder();
    phone.radio.loseSocket();
    phone.radio.fault = (route) => (route.endsWith('/stage') ? fault : undefined);
    await phone.app.delivery.arrive();
    await town.settle();
    phone.radio.fault = () => undefined;
    await town.pass(20 * SECOND, 5 * SECOND);
    expect(phone.state).toMatchObject({ queuedActions: 0, delivery: { order: { status: 'at_pickup' } } });
    expect(await eventsOf(order, 'at_pickup')).toHaveLength(1);
  });

  it('of a cancelled order are explained, kept as evidence, and hold up nothing', async () => {
    const { phone, order } = await town.onOrder();
    phone.setSignal(false);
    await phone.app.delivery.arrive();
    await phone.app.delivery.submitCode(order.pickupCode);
    await town.admin().act(order, 'cancel');
    phone.radio.fault = (route) => (route.endsWith(`${order.id}/stage`) ? 'unavailable' : undefined);
    await town.regainSignal(phone);
    expect(phone.state.outcome).toMatchObject({
      order: { status: 'cancelled' },
      lateSteps: ['at_pickup', 'picked_up'],
    });

    const next = await town.admin().createOrder();
    await eventually(() => expect(phone.state.offer).not.toBeNull());
    await phone.app.offers.accept();
    expect(await rideThrough(phone, next.pickupCode, next.deliveryOtp)).toEqual({ status: 'confirmed' });
    phone.radio.fault = () => undefined;
    await town.pass(30 * SECOND, 10 * SECOND);
    expect(phone.state.queuedActions).toBe(0);
    expect(await eventsOf(order, 'late_step')).toHaveLength(2);
  });

  it('are taken back, and never sent, when the phone cannot store them', async () => {
    const { phone, order } = await town.onOrder();
    phone.storage.failing = 'writes';
    await expect(phone.app.delivery.arrive()).rejects.toThrow('disk is full');
    await phone.app.refresh();
    expect(phone.state.delivery?.status).toBe('accepted');
    expect((await town.admin().order(order)).status).toBe('accepted');
  });

  it('survive a start on which storage cannot be read', async () => {
    const { phone } = await town.onOrder();
    phone.setSignal(false);
    await phone.app.delivery.arrive();
    phone.storage.failing = 'reads';
    await phone.launch();
    expect(phone.state.session.status).toBe('loading');
    phone.storage.failing = null;
    await town.pass(SECOND);
    expect(phone.state.delivery?.saved).toEqual(['at_pickup']);
  });
});

describe('an order that ends otherwise', () => {
  it('is heard of in a pocket without a socket, with its pay and the way back', async () => {
    const { phone, order } = await town.onOrder();
    await phone.app.delivery.arrive();
    await phone.app.delivery.submitCode(order.pickupCode);
    phone.pocket();
    phone.radio.socketsBlocked = true;
    phone.radio.loseSocket();
    await town.admin().act(order, 'cancel');
    await town.pass(20 * SECOND, 10 * SECOND);
    expect(phone.state).toMatchObject({
      outcome: { order: { earned: 2500 } },
      returnOrder: { id: order.id },
    });
    expect(phone.ringing.has('order')).toBe(true);
    await town.admin().post(`/slip/${new URL(order.sellerUrl).searchParams.get('t')}/return`);
    await town.pass(MINUTE, 10 * SECOND);
    expect(phone.state.returnOrder).toBeNull();
  });

  it('shows the way back off duty, only while the app is open, and records nothing', async () => {
    const { phone, order, partner } = await town.onOrder();
    await phone.app.delivery.arrive();
    await phone.app.delivery.submitCode(order.pickupCode);
    await phone.app.duty.goOffline();
    await town.admin().act(order, 'cancel');
    await eventually(() => expect(phone.state.returnOrder).not.toBeNull());
    await town.settle();
    const [stored, sent] = [await town.pingsOf(partner), phone.radio.routes.length];
    phone.gps.position = DROP;
    await town.pass(MINUTE, 10 * SECOND);
    expect(phone.state.position).toMatchObject(DROP);
    expect([await town.pingsOf(partner), phone.radio.routes.length]).toEqual([stored, sent]);
    phone.pocket();
    await town.pass(MINUTE, 10 * SECOND);
    expect(phone.gps.intervalMs).toBeNull();
  });

  it('can be handed back and won again', async () => {
    const { phone, order } = await town.onOrder();
    await phone.app.delivery.handBack('Flat tyre');
    expect(phone.state.outcome?.order.status).toBe('released');
    await town.pass(SECOND);
    await town.admin().act(order, 'reoffer');
    await eventually(() => expect(phone.state.offer).not.toBeNull());
    await phone.app.offers.accept();
    await phone.app.refresh();
    expect(phone.state).toMatchObject({ outcome: null, delivery: { order: { id: order.id } } });
  });
});
