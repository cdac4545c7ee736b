import { MINUTE, shiftDay } from '@partner/domain/rules/time';
import { sql } from 'drizzle-orm';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { adjust, balanceOf, FAILED, funded, ride, toNextWeek } from '../../test/money.ts';
import { useService } from '../../test/service.ts';

const service = useService();
afterEach(() => void vi.unstubAllEnvs());

describe.each(['UTC', 'America/Los_Angeles', 'Pacific/Kiritimati'])('on a server in %s', (zone) => {
  it('puts Sunday 23:59 and Monday 00:01 India time in different weeks, and allows a withdrawal in each', async () => {
    vi.stubEnv('TZ', zone);
    toNextWeek(service, 1);
    const rider = await funded(service, 500_00);
    const monday = toNextWeek(service, -1 / 60);
    await ride(service, rider);
    expect((await rider.withdraw(100_00)).status).toBe(201);
    expect((await rider.withdraw(100_00)).body.code).toBe('withdrawn_today');

    service.clock.advance(2 * MINUTE);
    await ride(service, rider, { tripKm: '4.001' });
    expect((await rider.withdraw(100_00)).status).toBe(201);

    const [before, after] = [
      await rider.get(`/earnings?week=${shiftDay(monday, -7)}`),
      await rider.get('/earnings'),
    ];
    expect(before).toMatchObject({ basePay: 57_00, adjustments: 500_00, earned: 557_00, withdrawn: 100_00 });
    expect(before.days[6]).toEqual({ day: shiftDay(monday, -1), earned: 57_00, deliveries: 1 });
    expect(after).toMatchObject({ weekStart: monday, basePay: 57_80, earned: 57_80, balance: 414_80 });
    expect(await rider.get('/earnings/summary')).toEqual({
      day: monday,
      earnedToday: 57_80,
      deliveriesToday: 1,
      earnedThisWeek: 57_80,
      balance: 414_80,
    });
  });
});

it('never reopens a week when the server clock is set back', async () => {
  const partner = await service.partner();
  const monday = toNextWeek(service, 0.01);
  await adjust(service.admin, partner, 10_00);
  service.clock.advance(-5 * MINUTE);
  expect((await adjust(service.admin, partner, 20_00)).weekStart).toBe(monday);
  service.clock.advance(5 * MINUTE);
});

it("pages a week's entries, newest first, with the whole week's totals on every page", async () => {
  const partner = await service.partner();
  for (const amount of [1, 2, 3]) await adjust(service.admin, partner, amount);
  const first = await partner.get('/earnings?limit=2');
  const second = await partner.get(`/earnings?limit=2&cursor=${first.nextCursor}`);
  expect([...first.entries, ...second.entries].map(({ amount }) => amount)).toEqual([3, 2, 1]);
  expect(second).toMatchObject({ adjustments: 6, nextCursor: null });
  expect((await partner.send('GET', '/earnings?week=2027-01-05')).body.causes).toEqual({
    week: 'not_a_monday',
  });
  expect((await partner.send('GET', '/earnings?cursor=x')).body.causes).toEqual({ cursor: 'invalid' });
});

describe('an adjustment', () => {
  it('is paid once for one key, shows its reason to the partner and its author to staff', async () => {
    const rider = await service.partner();
    const order = await ride(service, rider);
    const path = `/ops/partners/${rider.id}/adjustments`;
    const body = { amount: -7_50, reason: 'ভুল হিসাব', orderId: order.id };
    await Promise.all([1, 2, 3].map(() => service.admin.post(path, body, { key: 'once' })));
    expect((await rider.get('/earnings')).entries[0]).toMatchObject({ ...body, orderCode: order.code });
    const { items } = await service.admin.get(`/ops/partners/${rider.id}/ledger`);
    expect(items).toMatchObject([{ author: 'admin', balanceAfter: 49_50 }, { balanceAfter: 57_00 }]);
  });

  it("can name an order that paid nothing, but not another partner's", async () => {
    const [rider, other] = [await service.partner(), await service.partner()];
    const order = await service.admin.act(await ride(service, rider, {}, 'at_pickup'), 'cancel');
    const send = ({ id }) =>
      service.admin.send('POST', `/ops/partners/${id}/adjustments`, {
        amount: 25_00,
        reason: 'Ride',
        orderId: order.id,
      });
    expect((await send(rider)).body.orderCode).toBe(order.code);
    expect((await send(other)).status).toBe(404);
  });

  it('needs an amount in whole paise, a reason and the operations role', async () => {
    const partner = await service.partner();
    const send = (staff, body) => staff.send('POST', `/ops/partners/${partner.id}/adjustments`, body);
    expect((await send(service.admin, { amount: 0, reason: ' ' })).body.causes).toEqual({
      amount: 'too_small',
      reason: 'required',
    });
    expect((await send(service.admin, { amount: 10.5, reason: 'x' })).body.causes).toEqual({
      amount: 'not_whole',
    });
    expect((await send(await service.staff('support'), { amount: 100, reason: 'x' })).status).toBe(403);
    expect(await balanceOf(partner)).toBe(0);
  });
});

describe('the weekly statement', () => {
  it('carries a balance from opening to closing, and exports text that cannot run as a formula', async () => {
    const partner = await funded(service, 500_00, undefined, { name: '=HYPERLINK("x")' });
    const week = toNextWeek(service, 10);
    await ride(service, partner);
    await adjust(service.admin, partner, -7_50);
    await service.admin.post(`/ops/payouts/${(await partner.withdraw(300_00)).body.id}/status`, FAILED);
    await partner.withdraw(120_00);

    const { items } = await service.admin.get(`/ops/statement?week=${week}&search=${partner.phone.slice(3)}`);
    expect(items).toMatchObject([
      {
        opening: 500_00,
        basePay: 57_00,
        adjustments: -7_50,
        payouts: 420_00,
        refunds: 300_00,
        closing: 429_50,
        reconciles: true,
      },
    ]);
    expect(String(await service.admin.get(`/ops/statement/csv?week=${week}`))).toContain(
      `"'=HYPERLINK(""x"")","${partner.phone.slice(3)}","1",500.00,57.00,0.00,-7.50,420.00,300.00,429.50,"yes"\r\n`,
    );
  });

  it('reports a balance that its entries do not explain', async () => {
    const partner = await funded(service, 100_00);
    expect((await service.admin.get('/ops/statement/totals')).unreconciled).toBe(0);
    await service.db.execute(sql`
      insert into ledger (partner_id, line, type, amount, balance_after, source, week_start, created_at)
      select partner_id, 2, type, 1, 999, 'stray', week_start, created_at from ledger where partner_id = ${partner.id}`);
    expect((await service.admin.get('/ops/statement/totals')).unreconciled).toBe(1);
  });
});
