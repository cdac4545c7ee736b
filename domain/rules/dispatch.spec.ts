import fc from 'fast-check';
import { expect, test } from 'vitest';
import { planRounds } from './dispatch.ts';
import { metresBetween } from './geo.ts';

const rounds = { secondOfferAfterS: 4, roundEveryS: 10, offersPerRound: 2 };
const point = fc.record({
  lat: fc.integer({ min: 0, max: 1500 }).map((n) => 25.4 + n / 1e4),
  lng: fc.integer({ min: 0, max: 1500 }).map((n) => 88 + n / 1e4),
});

test('each order, oldest first, gets its nearest free partners within 5 km, and nobody gets two offers', () => {
  const anOrder = fc.record({
    pickup: point,
    round: fc.nat(3),
    barred: fc.array(fc.nat(30).map(String)).map((ids) => new Set(ids)),
  });
  fc.assert(
    fc.property(
      fc.array(anOrder, { maxLength: 8 }),
      fc.array(point, { maxLength: 30, size: 'max' }),
      (due, points) => {
        const orders = due.map((order, index) => ({ ...order, id: String(index) }));
        let free = points.map((place, index) => ({ ...place, id: String(index) }));
        const plan = planRounds(orders, free, rounds);
        for (const { id, pickup, round, barred } of orders) {
          const offers = plan.find(({ orderId }) => orderId === id)?.offers ?? [];
          const reachable = free
            .filter((partner) => !barred.has(partner.id))
            .map((partner) => metresBetween(partner, pickup))
            .filter((metres) => metres <= 5000);
          expect(offers.map(({ pickupDistanceM }) => pickupDistanceM)).toEqual(
            reachable.sort((a, b) => a - b).slice(0, round < 2 ? 1 : 2),
          );
          const left = free.filter((partner) => !offers.some(({ partnerId }) => partnerId === partner.id));
          expect(free.length - left.length).toBe(offers.length);
          free = left;
        }
      },
    ),
    { seed: 5 },
  );
});
