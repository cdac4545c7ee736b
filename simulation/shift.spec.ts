import { sql } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { FAULTS } from './radio.ts';
import { simulateShift } from './shift.ts';

it.each([1, 2, 3])('loses no step, ping or rupee in a shift of bad weather, seed %i', async (seed) => {
  const { violations, mishaps } = await simulateShift({ seed, deliveries: 20 });
  expect(violations).toEqual([]);
  const everyKind = [...FAULTS, 'dead_zone', 'dead_socket', 'pocketed', 'app_restart', 'server_restart'];
  expect(Object.keys(mishaps)).toEqual(expect.arrayContaining(everyKind));
});

it('notices a lost ping, a lost step and a second payment', async () => {
  const { violations } = await simulateShift({
    seed: 4,
    deliveries: 2,
    partners: 2,
    async sabotage({ service: { db } }) {
      await db.execute(sql`delete from pings where id = (select id from pings limit 1)`);
      await db.execute(sql`delete from order_events where kind = 'at_drop'`);
      await db.execute(sql`insert into ledger (partner_id, line, type, amount, balance_after, source, order_id, week_start, created_at)
        select partner_id, 999, type, amount, 0, 'again', order_id, week_start, created_at from ledger where completes_delivery limit 1`);
    },
  });
  for (const damage of [/ping .* is missing/, /at_drop was saved and is missing/, /in 2 entries/]) {
    expect(violations).toContainEqual(expect.stringMatching(damage));
  }
});
