import fc from 'fast-check';
import { expect, test } from 'vitest';
import { travelledMetres } from './travelled.ts';

const fixAt = (northM, seconds, accuracyM = 10) => ({
  lat: 25 + northM / 111_195.08,
  lng: 88.14,
  accuracyM,
  at: seconds * 1000,
});
/** One fix every ten seconds, at these distances north of the start. */
const along = (metres, accuracyM?) =>
  travelledMetres(
    fixAt(0, 0),
    metres.map((northM, index) => fixAt(northM, (index + 1) * 10, accuracyM)),
  );
const steady = (count, stepM) => Array.from({ length: count }, (_, index) => (index + 1) * stepM);

test('a ride is its length, also when slow or when it turns back', () => {
  expect(along(steady(20, 100))).toBe(2000);
  expect(along(steady(100, 20))).toBe(2000);
  expect(
    along([...steady(10, 100), 1000, ...steady(10, 100).map((back) => 1000 - back)]),
  ).toBeGreaterThanOrEqual(1800);
});

test('a ride across a gap in the trail counts as the straight line', () => {
  expect(travelledMetres(fixAt(0, 0), [fixAt(3000, 600), fixAt(3100, 610)])).toBe(3100);
});

test('ten minutes of standing jitter add nothing', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: -70, max: 70 }), { minLength: 60, maxLength: 60 }), (jitter) => {
      expect(along(jitter)).toBe(0);
      expect(
        along(
          jitter.map((metres) => metres * 2.5),
          50,
        ),
      ).toBe(0);
    }),
    { seed: 3 },
  );
});

test('a 30 km jump adds nothing, wherever it comes and however long it lasts', () => {
  fc.assert(
    fc.property(fc.nat(20), fc.integer({ min: 1, max: 300 }), (start, length) => {
      const ride = steady(20, 100);
      const here = ride[start - 1] ?? 0;
      expect(along(ride.toSpliced(start, 0, ...Array(length).fill(30_000), here))).toBe(2000);
    }),
    { seed: 4 },
  );
});

test('an out-and-back spike at a believable speed adds nothing', () => {
  expect(along([0, 200, 0, 0])).toBe(0);
  expect(
    travelledMetres(fixAt(0, 0), [fixAt(330, 100), fixAt(270, 105), fixAt(20, 110), fixAt(10, 150)]),
  ).toBe(0);
});
