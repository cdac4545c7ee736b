import { MINUTE, SECOND } from '@partner/domain/rules/time';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { AndroidStorage } from '../../../simulation/android-storage';
import { createShelf } from '../storage/shelf';
import { createServerClock, NEW_CLOCK, type Stamp } from './server-clock';

function setUp(errorMs = 0) {
  const phone = { truth: Date.UTC(2027, 0, 4), errorMs, sleptMs: 0 };
  const time = {
    wall: () => phone.truth + phone.errorMs,
    steady: () => phone.truth - phone.sleptMs,
    after: () => () => undefined,
  };
  const record = createShelf(new AndroidStorage(), 'phone').value('clock', NEW_CLOCK);
  const clock = createServerClock(time, record);
  const reopen = () => Object.assign(clock, createServerClock(time, record)).restarted();
  const ask = (outMs = 0, backMs = 0) =>
    clock.learnFrom(async () => {
      const serverTime = new Date((phone.truth += outMs)).toISOString();
      phone.truth += backMs;
      return { serverTime };
    });
  const sleep = (ms: number) =>
    Object.assign(phone, { truth: phone.truth + ms, sleptMs: phone.sleptMs + ms });
  return { phone, clock, ask, sleep, reopen, timeOf: (stamp: Stamp) => Date.parse(clock.isoOf(stamp)) };
}

it('tells a sleep from a changed clock, and corrects only the work stamped after the change', async () => {
  const { phone, clock, ask, sleep, timeOf } = setUp();
  await ask();
  const stamps: [Stamp, number][] = [];
  for (const happen of [
    () => 0,
    () => sleep(3 * MINUTE),
    () => (phone.errorMs = 10 * MINUTE),
    () => sleep(MINUTE),
  ]) {
    happen();
    stamps.push([clock.stamp(), phone.truth]);
  }
  expect(clock.isChecked()).toBe(false);
  await ask();
  expect(stamps.map(([stamp, truth]) => timeOf(stamp) - truth)).toEqual([0, 0, 0, 0]);
  expect(clock.now()).toBe(phone.truth);
});

it('keeps a good estimate through a slow, lopsided answer', async () => {
  const { phone, clock, ask } = setUp(10 * MINUTE);
  await ask();
  await ask(100, 14 * SECOND);
  expect(clock.now()).toBe(phone.truth);
});

it('dates a fix rightly whether the phone or the satellites stamped it, and never in the future', async () => {
  const { phone, clock, ask } = setUp(10 * MINUTE);
  await ask();
  const takenAt = phone.truth - 3 * SECOND;
  expect(clock.timeOfFix(takenAt + 10 * MINUTE)).toBe(takenAt);
  expect(clock.timeOfFix(takenAt)).toBe(takenAt);
  expect(clock.timeOfFix(Date.UTC(2028, 0, 4))).toBe(phone.truth);
});

it('dates queued work rightly through any clock changes and restarts without signal', async () => {
  const step = fc.record({ errorMinutes: fc.constantFrom(-10, 0, 10), restart: fc.boolean() });
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 1, maxLength: 6 }), async (steps) => {
      const { phone, clock, ask, reopen, timeOf } = setUp();
      reopen();
      await ask();
      const stamps = steps.map(({ errorMinutes, restart }) => {
        phone.errorMs = errorMinutes * MINUTE;
        if (restart) reopen();
        return clock.stamp();
      });
      const takenAt = phone.truth;
      phone.truth += MINUTE;
      await ask();
      expect(stamps.map((stamp) => timeOf(stamp) - takenAt)).toEqual(steps.map(() => 0));
    }),
    { seed: 6, numRuns: 500 },
  );
});
