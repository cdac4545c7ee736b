import { MINUTE, SECOND } from '@partner/domain/rules/time';
import { describe, expect, it } from 'vitest';
import { PICKUP } from '../backend/test/actors.ts';
import { eventually, useWorld } from './use-world.ts';

const town = useWorld();

describe('pings', () => {
  const gaps = (pings: { at: number }[]) =>
    new Set(pings.slice(1).map(({ at }, index) => at - pings[index]!.at));

  it('queue for two minutes without signal: of 12 the third is invalid, 11 are stored and the queue empties', async () => {
    const { phone, partner } = await town.onOrder();
    const before = (await town.pingsOf(partner)).length;
    phone.setSignal(false);
    for (let ping = 1; ping <= 12; ping++)
      await town.moveTo(phone, ping === 3 ? { lat: 125, lng: 88 } : PICKUP);
    expect(phone.state.queuedPings).toBe(12);
    await town.regainSignal(phone);
    expect(phone.state.queuedPings).toBe(0);
    expect(await town.pingsOf(partner)).toHaveLength(before + 11);
    expect([...phone.storage.items.keys()].filter((key) => key.includes('pings'))).toEqual([]);
  });

  it('are thinned to one in 10 s on a phone that reports every second, and stop off duty', async () => {
    const { phone, partner, order } = await town.onOrder();
    phone.gps.forcedIntervalMs = SECOND;
    await town.pass(MINUTE);
    expect(gaps((await town.pingsOf(partner)).slice(3))).toEqual(new Set([10 * SECOND]));
    await phone.app.duty.goOffline();
    expect(phone.gps.intervalMs).toBe(10 * SECOND);
    await town.admin().act(order, 'cancel');
    await eventually(() => expect(phone.gps.intervalMs).toBeNull());
    phone.setSignal(false);
    phone.gps.deliver();
    await town.settle();
    expect(phone.state.queuedPings).toBe(0);
  });

  it.each([
    [10 * MINUTE, 'running'],
    [-10 * MINUTE, 'running'],
    [10 * MINUTE, 'closed'],
    [-10 * MINUTE, 'closed'],
  ])('keep their true times when the clock is moved %i ms with the app %s', async (errorMs, app) => {
    const { phone, partner } = await town.onOrder();
    phone.setSignal(false);
    await town.pass(30 * SECOND, 10 * SECOND);
    if (app === 'closed') phone.kill();
    phone.clockErrorMs = errorMs;
    if (app === 'closed') await phone.launch();
    await town.pass(30 * SECOND, 10 * SECOND);
    await town.regainSignal(phone);
    const times = new Set((await town.pingsOf(partner)).map(({ at }) => (town.now() - at) / SECOND));
    expect([...times]).toEqual([60, 50, 40, 30, 20, 10, 0]);
  });

  it('outlast a Wi-Fi portal and a request that hangs while timers are frozen', async () => {
    const { phone, partner } = await town.onOrder();
    const before = (await town.pingsOf(partner)).length;
    phone.pocket();
    phone.radio.socketsBlocked = true;
    phone.radio.loseSocket();
    for (const fault of ['portal', 'hangs', undefined] as const) {
      phone.radio.fault = () => fault;
      await town.pass(20 * SECOND, 10 * SECOND);
    }
    expect(phone.state.queuedPings).toBe(0);
    expect(await town.pingsOf(partner)).toHaveLength(before + 6);
  });
});
