import { MINUTE, SECOND } from '@partner/domain/rules/time';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { DROP } from '../backend/test/actors.ts';
import type { Phone } from './phone.ts';
import { eventually, useWorld } from './use-world.ts';

const town = useWorld();
const CODE = '123456';

const count = ({ radio }: Phone, route: string) => radio.routes.filter((each) => each === route).length;

const loadEarnings = ({ app }: Phone) =>
  app.queryClient().fetchQuery({ queryKey: ['earnings'], queryFn: () => app.api.get('/earnings') });

describe('a session', () => {
  it('outlasts a token that expires under five calls, the task and a reconnect, with the first refresh reply lost', async () => {
    const { phone, partner } = await town.online();
    phone.radio.loseSocket();
    phone.pocket();
    town.service().clock.advance(16 * MINUTE);
    // The phone's clock hides the expiry, so the app learns of it only by refusals.
    phone.clockErrorMs = -16 * MINUTE;
    phone.steady = () => town.now() - 16 * MINUTE;
    phone.radio.fault = (route) =>
      route === 'POST /auth/refresh' && count(phone, route) === 1 ? 'reply_lost' : undefined;
    const calls = Array.from({ length: 5 }, () => phone.app.api.get('/earnings'));
    phone.gps.deliver();
    phone.setSignal(false);
    phone.setSignal(true);
    await Promise.allSettled(calls);
    await town.settle();
    phone.takeOut();
    await town.pass(5 * SECOND);

    expect(phone.state).toMatchObject({
      session: { status: 'signed_in' },
      connection: 'connected',
      queuedPings: 0,
    });
    expect(count(phone, 'POST /auth/refresh')).toBe(2);
    expect((await town.pingsOf(partner)).length).toBeGreaterThan(1);
  });

  it('renews a refused token once for all calls, which then succeed', async () => {
    const { phone } = await town.signedIn();
    phone.radio.fault = (route) =>
      route === 'GET /earnings' && count(phone, route) <= 5 ? 'stale_token' : undefined;
    const answers = await Promise.all(Array.from({ length: 5 }, () => phone.app.api.get('/earnings')));
    expect(answers).toMatchObject(Array(5).fill({ balance: 0 }));
    expect(count(phone, 'POST /auth/refresh')).toBe(1);
  });

  it('ends when the server refuses the refresh token', async () => {
    const { phone, partner } = await town.signedIn();
    await partner.post('/auth/sign-out');
    await expect(phone.app.api.get('/earnings')).rejects.toMatchObject({ code: 'unauthorized' });
    await eventually(() =>
      expect(phone.state.session).toEqual({ status: 'signed_out', reason: 'unauthorized' }),
    );
    expect(phone.secret).toBeNull();
  });

  it('takes an empty "200 OK" from a proxy for no answer, on every kind of call', async () => {
    const { phone, partner } = await town.onOrder();
    const { api, session, duty, delivery } = phone.app;
    const unreachable = (call: Promise<unknown>) =>
      expect(call).rejects.toMatchObject({ code: 'unreachable' });
    phone.radio.fault = () => 'empty';
    await unreachable(api.get('/earnings'));
    await unreachable(duty.goOffline());
    await unreachable(delivery.handBack());
    await unreachable(session.verifyCode(partner.phone, CODE));
    phone.radio.fault = (route) => (route === 'POST /auth/refresh' ? 'empty' : 'stale_token');
    await unreachable(api.get('/earnings'));
    expect(phone.state.session).toEqual({ status: 'signed_in', partnerId: partner.id });
  });

  it('gives a slow sign-in 10 s', async () => {
    const { phone } = await town.signedIn();
    phone.radio.fault = () => 'hangs';
    let failure: unknown;
    phone.app.session.requestCode('9832099999').catch((error: unknown) => (failure = error));
    await town.pass(9 * SECOND);
    expect(failure).toBeUndefined();
    await town.pass(SECOND);
    expect(failure).toMatchObject({ code: 'timeout' });
  });

  it('does not end during an order', async () => {
    const { phone } = await town.onOrder();
    expect(await phone.app.session.signOut()).toBe('order_in_progress');
    expect(phone.state.session.status).toBe('signed_in');
  });

  it('opens what was last loaded without signal', async () => {
    const { phone, partner } = await town.signedIn();
    await loadEarnings(phone);
    await town.pass(SECOND);
    phone.setSignal(false);
    await phone.launch();
    expect(phone.state.partner?.id).toBe(partner.id);
    await expect(loadEarnings(phone)).rejects.toMatchObject({ code: 'unreachable' });
    expect(phone.app.queryClient().getQueryData(['earnings'])).toMatchObject({ balance: 0 });
  });

  it('repeats a POST that got no answer under the same key, and a later one under a new key', async () => {
    const { phone, order } = await town.onOrder();
    const report = () => phone.app.api.post(`/orders/${order.id}/issues`, { reason: 'seller_closed' });
    const reports = async () =>
      (await town.admin().order(order)).events.filter(({ kind }) => kind === 'issue');
    phone.radio.fault = () => 'reply_lost';
    await expect(report()).rejects.toMatchObject({ code: 'unreachable' });
    phone.radio.fault = () => undefined;
    await report();
    expect(await reports()).toHaveLength(1);
    await report();
    expect(await reports()).toHaveLength(2);
  });
});

describe('a shared phone', () => {
  it("shows and sends nothing of the last partner's, and keeps their queue for their return", async () => {
    const { phone, partner: first } = await town.online();
    await loadEarnings(phone);
    phone.setSignal(false);
    await town.pass(2 * MINUTE, 20 * SECOND);
    await phone.app.messages.send({ body: 'For the office only' });
    expect(await phone.app.session.signOut()).toBe('signed_out');
    expect(phone.gps.intervalMs).toBeNull();

    phone.setSignal(true);
    const second = await town.service().partner();
    await phone.signIn(second);
    await phone.app.duty.goOnline({ disclosed: true });
    await town.settle();
    expect(phone.state).toMatchObject({ partner: { id: second.id }, messages: [], queuedPings: 0 });
    expect(phone.app.queryClient().getQueryCache().getAll()).toEqual([]);
    expect(await town.pingsOf(second)).toHaveLength(1);
    expect(await town.pingsOf(first)).toHaveLength(1);
    expect((await second.get('/support/messages')).items).toEqual([]);

    await phone.app.session.signOut();
    await phone.app.session.verifyCode(first.phone, CODE);
    await town.settle();
    expect((await town.pingsOf(first)).length).toBeGreaterThanOrEqual(3);
    expect(await phone.app.api.get('/support/messages')).toMatchObject({
      items: [{ body: 'For the office only' }],
    });
  });

  it('holds nothing of a deleted account', async () => {
    const { phone, partner } = await town.online();
    phone.setSignal(false);
    phone.photos.set('picked', Buffer.from('photo'));
    await phone.app.messages.send({ body: 'Goodbye', imageUri: 'picked' });
    await town.pass(MINUTE, MINUTE);
    await phone.app.session.erase();
    expect(JSON.stringify([...phone.storage.items, phone.secret])).not.toContain(partner.id);
    expect([...phone.photos.keys()]).toEqual(['picked']);
  });
});

describe('a replaced phone', () => {
  it('signs out, and still hands over the delivery that it made without signal', async () => {
    const { phone, partner, order } = await town.onOrder();
    phone.setSignal(false);
    await phone.app.delivery.arrive();
    await phone.app.delivery.submitCode(order.pickupCode);
    await town.moveTo(phone, DROP);
    await phone.app.delivery.arrive();
    await phone.app.delivery.submitCode(order.deliveryOtp);
    await partner.signIn(partner.phone);

    phone.radio.fault = (route) => (route.endsWith('/stage') ? 'dropped' : undefined);
    phone.setSignal(true);
    await town.settle();
    expect(phone.state).toMatchObject({
      session: { reason: 'session_replaced' },
      delivery: null,
      partner: null,
    });
    phone.radio.fault = () => undefined;
    await phone.launch();
    expect(phone.state.session.status).toBe('signed_out');
    expect((await partner.get('/earnings')).balance).toBe(5700);
    expect(phone.secret).toBeNull();
  });
});

describe('chat', () => {
  it('keeps a photo across a restart, sends it once despite a lost reply, and lets others past a refused one', async () => {
    const { phone, partner } = await town.signedIn();
    const photo = await sharp({ create: { width: 400, height: 400, channels: 3, background: 'green' } })
      .jpeg()
      .toBuffer();
    phone.photos.set('photo', photo).set('text', Buffer.from('not a photo'));
    phone.setSignal(false);
    await phone.app.messages.send({ body: 'Broken', imageUri: 'text' });
    await phone.app.messages.send({ body: 'দোকান বন্ধ', imageUri: 'photo' });
    phone.photos.delete('photo');
    await phone.launch();
    expect(phone.state.messages.map(({ state }) => state)).toEqual(['waiting', 'waiting']);

    const tries = count(phone, 'POST /support/messages');
    phone.radio.fault = (route) => (count(phone, route) === tries + 2 ? 'reply_lost' : undefined);
    phone.setSignal(true);
    await town.pass(10 * SECOND);
    expect(phone.state.messages).toMatchObject([{ body: 'Broken', state: 'refused' }]);
    expect((await partner.get('/support/messages')).items).toMatchObject([
      { body: 'দোকান বন্ধ', imageUrl: expect.any(String) },
    ]);
  });
});
