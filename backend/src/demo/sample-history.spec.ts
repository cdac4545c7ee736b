import { shiftDay } from '@partner/domain/rules/time';
import { expect, it } from 'vitest';
import { toNextWeek } from '../../test/money.ts';
import { useService } from '../../test/service.ts';
import { seedHistory } from './sample-history.ts';

const service = useService();

it.each([
  ['Monday morning', 0.1],
  ['Sunday night', 167],
])('gives sample partners a past that reconciles, on %s', async (_, hours) => {
  const monday = toNextWeek(service, hours);
  const partners = await Promise.all(Array.from({ length: 7 }, () => service.partner()));
  await seedHistory(
    service.app,
    partners.map(({ id }) => id),
  );
  await service.run('settlement');

  const [newcomer] = partners;
  const lastWeek = await newcomer.get(`/earnings?week=${shiftDay(monday, -7)}`);
  const orders = await Promise.all(
    lastWeek.entries
      .filter(({ orderId }) => orderId)
      .map(({ orderId }) => newcomer.get(`/orders/${orderId}`)),
  );
  expect(orders).toHaveLength(20);
  expect(orders.reduce((total, { earned }) => total + earned, 0)).toBe(lastWeek.basePay);
  expect(lastWeek.incentives).toBeGreaterThan(0);
  expect((await newcomer.get('/payouts')).items).toMatchObject([
    { status: 'requested', amount: lastWeek.earned, inReview: false },
    { status: 'paid' },
  ]);
  expect(await newcomer.get('/earnings/summary')).toMatchObject({ earnedToday: 0 });
  expect((await newcomer.get('/incentives?current=true')).items[0]).toMatchObject({ state: 'active' });
  expect((await service.admin.get(`/ops/statement/totals?week=${shiftDay(monday, -7)}`)).unreconciled).toBe(
    0,
  );
});
