import { DAY, indiaDay, indiaWeek } from '@partner/domain/rules/time';
import { sql } from 'drizzle-orm';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { adjust, FAILED, funded, PAID, ride, toNextWeek } from '../../test/money.ts';
import { useService } from '../../test/service.ts';
import { rowsOf } from '../database/database.ts';

const service = useService();

const BONUS = 75_50;
const TARGET = 2;

const sum = (amounts: number[]) => amounts.reduce((total, amount) => total + amount, 0);

/** What the books should say, worked out from the policy alone. */
class Model {
  lines: { day: string; week: string; figure: string; amount: number }[] = [];
  payouts: { id: string; amount: number; manualDay: string | null; failed: boolean }[] = [];
  weeks = new Set([indiaWeek(service.clock.now())]);
  deliveriesThisWeek = 0;

  add(figure: string, amount: number) {
    const now = service.clock.now();
    this.lines.push({ day: indiaDay(now), week: indiaWeek(now), figure, amount });
  }

  total(keep: (line: Model['lines'][number]) => boolean = () => true) {
    return sum(this.lines.filter(keep).map(({ amount }) => amount));
  }

  earned(keep: (line: Model['lines'][number]) => boolean) {
    return this.total((line) => keep(line) && !['payouts', 'refunds'].includes(line.figure));
  }

  payOut({ id }: { id: string }, amount: number, manualDay: string | null) {
    this.payouts.push({ id, amount, manualDay, failed: false });
    this.add('payouts', -amount);
  }
}

const publishWeeklyBonus = (monday: string) =>
  service.admin.post('/ops/incentives', {
    title: 'Weekly',
    rule: 'deliveries_count',
    target: TARGET,
    bonus: BONUS,
    startsAt: service.clock.now(),
    endsAt: new Date(Date.parse(`${monday}T00:00+05:30`) + 7 * DAY),
  });

const payFor = (metres: number) => 2500 + 80 * Math.ceil(metres / 100);
const trip = (n: number) => 3500 + (n % 5000);

/** Each takes one random number, does the thing to the service and notes it in the model. */
const ACTIONS = {
  async deliver(rider, model: Model, n: number) {
    await ride(service, rider, { tripKm: (trip(n) / 1000).toFixed(3) });
    model.add('basePay', payFor(trip(n)));
    if (++model.deliveriesThisWeek === TARGET) model.add('incentives', BONUS);
  },
  async cancel(rider, model: Model, n: number) {
    const [stage, pay] = [
      ['accepted', 0],
      ['picked_up', payFor(0)],
      ['at_drop', payFor(4000)],
    ][n % 3] as [string, number];
    await service.admin.act(await ride(service, rider, {}, stage), 'cancel');
    model.add('basePay', pay);
  },
  async adjust(rider, model: Model, n: number) {
    const amount = (n % 60_000) - 10_000 || 1;
    await adjust(service.admin, rider, amount);
    model.add('adjustments', amount);
  },
  async withdraw(rider, model: Model, n: number) {
    const [amount, today] = [9000 + (n % 20_000), indiaDay(service.clock.now())];
    const allowed =
      amount >= 100_00 &&
      amount <= model.total() &&
      !model.payouts.some(({ manualDay, failed }) => manualDay === today && !failed);
    const { status, body } = await rider.withdraw(amount);
    expect(status === 201).toBe(allowed);
    if (allowed) model.payOut(body, amount, today);
  },
  async answer(_rider, model: Model, n: number) {
    const payout = model.payouts[n % model.payouts.length];
    if (!payout) return;
    const fails = n % 5 < 3;
    await service.admin.send('POST', `/ops/payouts/${payout.id}/status`, fails ? FAILED : PAID);
    if (fails && !payout.failed) model.add('refunds', payout.amount);
    payout.failed ||= fails;
  },
  async nextDay() {
    if (indiaWeek(service.clock.after(DAY)) === indiaWeek(service.clock.now())) service.clock.advance(DAY);
  },
  async monday(rider, model: Model, n: number) {
    const week = toNextWeek(service, 10);
    model.weeks.add(week);
    model.deliveriesThisWeek = 0;
    await publishWeeklyBonus(week);
    // As after downtime, something may happen in the new week before the settlement runs.
    await [ACTIONS.deliver, ACTIONS.adjust, ACTIONS.withdraw][n % 5]?.(rider, model, n);
    await service.run('settlement');
    const amount = Math.min(model.total(), model.total() - model.earned((line) => line.week === week));
    if (amount > 0) model.payOut((await rider.get('/payouts')).items[0], amount, null);
  },
};

async function expectBooks(rider, model: Model) {
  const balance = model.total();
  const [stored] = await rowsOf<{ total: number }>(
    service.db,
    sql`select coalesce(sum(amount), 0)::int as total from ledger where partner_id = ${rider.id}`,
  );
  expect(stored?.total).toBe(balance);
  const now = service.clock.now();
  expect(await rider.get('/earnings/summary')).toMatchObject({
    balance,
    earnedToday: model.earned(({ day }) => day === indiaDay(now)),
    earnedThisWeek: model.earned(({ week }) => week === indiaWeek(now)),
  });
  const payouts = (await rider.get('/payouts')).items.reverse();
  expect(payouts.map(({ amount, status }) => [amount, status === 'failed'])).toEqual(
    model.payouts.map(({ amount, failed }) => [amount, failed]),
  );

  for (const week of model.weeks) {
    const of = (figure: string) => model.total((line) => line.week === week && line.figure === figure);
    const sums = { basePay: of('basePay'), incentives: of('incentives'), adjustments: of('adjustments') };
    const [opening, closing] = [
      model.total((line) => line.week < week),
      model.total((line) => line.week <= week),
    ];
    const screen = await rider.get(`/earnings?week=${week}`);
    expect(screen).toMatchObject({ ...sums, balance, earned: sum(Object.values(sums)) });
    for (const { day, earned } of screen.days) expect(earned).toBe(model.earned((line) => line.day === day));
    expect(sum(screen.entries.map(({ amount }) => amount))).toBe(closing - opening);

    const { items } = await service.admin.get(`/ops/statement?week=${week}&search=${rider.phone.slice(3)}`);
    const row = {
      ...sums,
      opening,
      closing,
      payouts: 0 - of('payouts'),
      refunds: of('refunds'),
      reconciles: true,
    };
    expect(items).toMatchObject(opening === 0 && screen.entries.length === 0 ? [] : [row]);
  }
}

it("keeps the balance, the ledger's sum, the screens' totals and the statement equal through random weeks", async () => {
  const names = Object.keys(ACTIONS) as (keyof typeof ACTIONS)[];
  const action = fc.tuple(fc.constantFrom(...names, 'deliver', 'withdraw'), fc.noBias(fc.nat(1_000_000)));
  const figuresSeen = new Set<string>();
  const property = fc.asyncProperty(fc.array(action, { minLength: 25, maxLength: 35 }), async (actions) => {
    await publishWeeklyBonus(toNextWeek(service, 10));
    const [rider, model] = [await funded(service, 0), new Model()];
    for (const [name, n] of actions) await ACTIONS[name](rider, model, n);
    await expectBooks(rider, model);
    for (const { figure } of model.lines) figuresSeen.add(figure);
  });
  await fc.assert(property, { seed: 5, numRuns: Number(process.env.PROPERTY_RUNS ?? 6), endOnFailure: true });
  expect([...figuresSeen].sort()).toEqual(['adjustments', 'basePay', 'incentives', 'payouts', 'refunds']);
});
