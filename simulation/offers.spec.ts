import { MINUTE, SECOND } from '@partner/domain/rules/time';
import { describe, expect, it } from 'vitest';
import { north, PICKUP } from '../backend/test/actors.ts';
import type { Phone } from './phone.ts';
import { eventually, useWorld } from './use-world.ts';

const town = useWorld();
const msLeft = ({ state, app }: Phone) => (state.offer?.deadline ?? NaN) - app.clock.now();

describe('the countdown', () => {
  it.each([10 * MINUTE, -10 * MINUTE])(
    'is right, and pings are fresh, with the clock %i ms out',
    async (clockErrorMs) => {
      const { phone, partner } = await town.offered({ clockErrorMs });
      expect((await town.pingsOf(partner)).map(({ at }) => at)).toEqual([town.now()]);
      expect(msLeft(phone)).toBe(30 * SECOND);
      await town.pass(29 * SECOND);
      expect(msLeft(phone)).toBe(SECOND);
      await town.pass(SECOND);
      expect(phone.state.offer).toBeNull();
      expect(phone.notices).toEqual([{ kind: 'offer_closed', reason: 'expired' }]);
      expect(phone.ringing.size).toBe(0);
    },
  );

  it('is right after timers were paused for 20 s, and ends on time without signal', async () => {
    const { phone } = await town.offered();
    phone.setSignal(false);
    phone.pocket();
    await town.pass(20 * SECOND, 20 * SECOND);
    phone.takeOut();
    expect(msLeft(phone)).toBe(10 * SECOND);
    await town.pass(10 * SECOND);
    expect(phone.state.offer).toBeNull();
  });

  it('is unmoved by a clock that is set back', async () => {
    const { phone } = await town.offered();
    phone.clockErrorMs = -10 * MINUTE;
    expect(msLeft(phone)).toBe(30 * SECOND);
  });

  it('carries on after the app is reopened', async () => {
    const { phone } = await town.offered();
    phone.kill();
    await town.pass(12 * SECOND, 12 * SECOND);
    await phone.launch();
    expect(msLeft(phone)).toBe(18 * SECOND);
  });
});

describe('losing an offer', () => {
  async function twoOffered() {
    const loser = await town.online({ position: north(PICKUP, 500) });
    const winner = await town.offered();
    await town.pass(4 * SECOND);
    await eventually(() => expect(loser.phone.state.offer).not.toBeNull());
    return { ...winner, loser: loser.phone };
  }

  it('says "Order taken" once to the slower of two who accept', async () => {
    const { phone, loser } = await twoOffered();
    const results = await Promise.all([phone.app.offers.accept(), loser.app.offers.accept()]);
    expect(results.toSorted()).toEqual(['accepted', 'closed']);
    await town.settle();
    expect([...phone.notices, ...loser.notices]).toEqual([{ kind: 'offer_closed', reason: 'taken' }]);
  });

  it.each(['another partner accepts', 'staff cancel'])(
    'clears on reconnect when %s while the socket is down',
    async (what) => {
      const { phone, loser, order } = await twoOffered();
      loser.setSignal(false);
      await (what === 'staff cancel' ? town.admin().act(order, 'cancel') : phone.app.offers.accept());
      const sent = loser.radio.routes.length;
      expect(await loser.app.offers.accept()).toBe('not_connected');
      expect(loser.radio.routes).toHaveLength(sent);
      expect(loser.state.offer).not.toBeNull();
      loser.setSignal(true);
      await town.settle();
      expect(loser.state.offer).toBeNull();
      expect(loser.ringing.size).toBe(0);
    },
  );

  it('refuses a partner who was suspended with the offer showing', async () => {
    const { phone, partner } = await town.offered();
    phone.radio.loseSocket();
    await town.admin().post(`/ops/partners/${partner.id}/status`, { status: 'suspended', reason: 'Papers' });
    expect(await phone.app.offers.accept()).toBe('not_approved');
    await town.settle();
    expect(phone.state).toMatchObject({ offer: null, delivery: null, partner: { status: 'suspended' } });
    expect(phone.gps.intervalMs).toBeNull();
  });

  it('keeps a rejected offer away when the rejection is lost, and sends it again', async () => {
    const { phone, order } = await town.offered();
    phone.radio.fault = () => 'dropped';
    phone.app.offers.reject();
    await town.settle();
    phone.radio.fault = () => undefined;
    await phone.app.refresh();
    await town.settle();
    expect(phone.state.offer).toBeNull();
    expect((await town.admin().order(order)).offers).toMatchObject([{ state: 'rejected' }]);
  });
});

describe('reaching a partner', () => {
  it('passes over a dead phone to the next', async () => {
    (await town.online()).phone.kill();
    const { phone } = await town.online({ position: north(PICKUP, 2000) });
    await town.admin().createOrder();
    await town.pass(4 * SECOND);
    await eventually(() => expect(msLeft(phone)).toBe(30 * SECOND));
  });

  it('keeps one eligible who stands still for 10 minutes with the phone in a pocket', async () => {
    const { phone, partner } = await town.online();
    phone.pocket();
    await town.pass(10 * MINUTE, 10 * SECOND);
    expect(await town.pingsOf(partner)).toHaveLength(11);
    await town.admin().createOrder();
    await eventually(() => expect(phone.ringing.get('offer')).toMatchObject({ payout: 5700 }));
  });

  it.each([10, 50])(
    'gives a pocketed phone with a dead socket a full 30 s at a heartbeat %i s later',
    async (seconds) => {
      const { phone } = await town.online();
      phone.pocket();
      await town.pass(MINUTE - seconds * SECOND, 10 * SECOND);
      phone.radio.socketsBlocked = true;
      phone.radio.loseSocket();
      await town.admin().createOrder();
      await town.pass(seconds * SECOND, 10 * SECOND);
      expect(msLeft(phone)).toBe(30 * SECOND);
      expect(phone.ringing.has('offer')).toBe(true);

      phone.takeOut();
      expect(await phone.app.offers.accept()).toBe('accepted');
    },
  );

  it('revives a dead socket from the location task while timers are frozen', async () => {
    const { phone } = await town.online();
    phone.pocket();
    phone.radio.loseSocket();
    await town.pass(MINUTE, 10 * SECOND);
    expect(phone.state.connection).toBe('connected');
    await town.admin().createOrder();
    await eventually(() => expect(phone.ringing.has('offer')).toBe(true));
  });

  it('opens the order when the reply to Accept is lost', async () => {
    const { phone, order } = await town.offered();
    phone.radio.loseSocket();
    phone.radio.fault = (route) => (route.endsWith('/accept') ? 'reply_lost' : undefined);
    const accepting = phone.app.offers.accept();
    expect(phone.state.offer?.accepting).toBe(true);
    await accepting;
    await town.settle();
    expect(phone.state).toMatchObject({ offer: null, delivery: { order: { id: order.id } } });
    expect(phone.notices).toEqual([]);
  });
});

describe('going online', () => {
  it('explains first, asks in order, and asks for the background only once', async () => {
    const { phone } = await town.signedIn();
    expect(await phone.app.duty.goOnline()).toBe('needs_disclosure');
    expect(phone.prompts).toEqual([]);
    await phone.app.duty.goOnline({ disclosed: true });
    await town.settle();
    expect(phone.prompts.splice(0)).toEqual(['location', 'notifications', 'service', 'background']);
    await phone.app.duty.goOffline();
    expect(await phone.app.duty.goOnline()).toBe('online');
    await town.settle();
    expect(phone.prompts).not.toContain('background');
  });

  it.each(['location_denied', 'approximate_location', 'location_off'] as const)(
    'stays off with %s',
    async (problem) => {
      const { phone, partner } = await town.signedIn();
      phone.gps.problem = problem;
      expect(await phone.app.duty.goOnline({ disclosed: true })).toBe(problem);
      expect((await partner.state()).partner.online).toBe(false);
      expect(phone.state).toMatchObject({ switching: null, readiness: [problem] });
    },
  );

  it('ends when the permission is taken away', async () => {
    const { phone, partner } = await town.online();
    phone.pocket();
    phone.gps.problem = 'location_blocked';
    phone.takeOut();
    await town.settle();
    expect((await partner.state()).partner.online).toBe(false);
  });

  it('names what would cost offers, gravest first, and opens the setting', async () => {
    const { phone, partner } = await town.online();
    Object.assign(phone, { muted: true, batteryProblems: ['battery_saver'] });
    Object.assign(phone.gps, { accuracyM: 101, backgroundGranted: false });
    const before = phone.radio.routes.length;
    await town.pass(2 * MINUTE, 10 * SECOND);
    expect(phone.state.readiness).toEqual(['weak_gps', 'alerts_muted', 'background_denied', 'battery_saver']);
    expect(await town.pingsOf(partner)).toHaveLength(1);
    expect(phone.radio.routes.slice(before)).toEqual(['socket ping', 'socket ping']);
    await phone.app.readiness.fix('alerts_muted');
    expect(phone.prompts.slice(-2)).toEqual(['notifications', 'settings for alerts_muted']);
  });

  it('notices silence from the GPS, and a gap after the app was killed', async () => {
    const { phone } = await town.online();
    phone.gps.intervalMs = null;
    await town.pass(3 * MINUTE, 10 * SECOND);
    expect(phone.state.readiness).toEqual(['stale_gps']);
    phone.kill();
    await town.pass(5 * MINUTE, 5 * MINUTE);
    await phone.launch();
    expect(phone.state.readiness).toEqual(['tracking_gap']);
  });
});
