import { setTimeout as sleep } from 'node:timers/promises';
import { DAY } from '@partner/domain/rules/time';
import { eq, sql } from 'drizzle-orm';
import { beforeEach, expect, it } from 'vitest';
import { adjust, balanceOf, FAILED, funded, payoutsOf, toNextWeek, UPI, WALLET } from '../../test/money.ts';
import { useService } from '../../test/service.ts';
import type { Tx } from '../database/database.ts';
import { PayoutMethods } from './methods.service.ts';
import { PayoutBook } from './payout-book.service.ts';
import { payouts } from './payouts.table.ts';
import { PARTNERS_PER_STEP, Settlement } from './settlement.service.ts';

const service = useService();
const settle = () => service.run('settlement');
const amountsOf = async (partner) => (await payoutsOf(partner)).map(({ amount }) => amount);
const crowd = (count, amount) => Promise.all(Array.from({ length: count }, () => funded(service, amount)));

beforeEach(async () => {
  toNextWeek(service, 10);
  await settle();
});

it("pays last week's balance, however small, to the default method and keeps the new week's", async () => {
  const partner = await funded(service, 57_80);
  await partner.post('/payout-methods', { ...WALLET, isDefault: true });
  const monday = toNextWeek(service, -0.01);
  await settle();
  expect(await amountsOf(partner)).toEqual([]);

  service.clock.set(`${monday}T00:00:01+05:30`);
  await adjust(service.admin, partner, 200_00);
  await settle();
  expect(await payoutsOf(partner)).toMatchObject([
    { amount: 57_80, automatic: true, status: 'requested', destination: { kind: 'wallet' } },
  ]);
  expect((await partner.withdraw(200_00)).status).toBe(201);
});

it('pays once when it runs twice at once, again after a restart, and after the payout failed', async () => {
  const partner = await funded(service, 500_00);
  toNextWeek(service);
  await Promise.all([settle(), settle()]);
  await service.admin.post(`/ops/payouts/${(await payoutsOf(partner))[0].id}/status`, FAILED);
  await service.restart();
  await settle();
  // The payouts' own unique key holds even without the record of the run.
  await service.db.execute(sql`delete from settlements`);
  await settle();
  expect(await amountsOf(partner)).toEqual([500_00]);
  expect(await balanceOf(partner)).toBe(500_00);

  toNextWeek(service);
  await settle();
  expect(await balanceOf(partner)).toBe(0);
});

it('carries a balance over without a method, and catches up after weeks of downtime', async () => {
  const partner = await service.partner();
  await adjust(service.admin, partner, 300_00);
  toNextWeek(service);
  await settle();
  await partner.post('/payout-methods', UPI);
  await adjust(service.admin, partner, 40_00);
  expect(await balanceOf(partner)).toBe(340_00);
  service.clock.advance(17 * DAY);
  await settle();
  expect(await amountsOf(partner)).toEqual([340_00]);
});

it('never pays more than the balance after a deduction', async () => {
  const [partly, wholly] = await crowd(2, 500_00);
  toNextWeek(service);
  await adjust(service.admin, partly, -100_00);
  await adjust(service.admin, wholly, -600_00);
  await settle();
  expect([await amountsOf(partly), await amountsOf(wholly)]).toEqual([[400_00], []]);
});

it('resumes a run that died between a payout and its debit, and pays everyone once', async () => {
  const partners = await crowd(PARTNERS_PER_STEP + 5, 123_45);
  const last = partners
    .map(({ id }) => id)
    .sort()
    .at(-1);
  const monday = toNextWeek(service);
  const paidSoFar = () => service.db.$count(payouts, eq(payouts.day, monday));
  await service.db.execute(
    sql.raw(`alter table ledger add constraint dies check (partner_id <> '${last}') not valid`),
  );
  await expect(settle()).rejects.toThrow();
  expect(await paidSoFar()).toBeGreaterThan(0);
  expect(await paidSoFar()).toBeLessThan(partners.length);

  await service.db.execute(sql`alter table ledger drop constraint dies`);
  await service.restart();
  await settle();
  for (const partner of partners)
    expect([await amountsOf(partner), await balanceOf(partner)]).toEqual([[123_45], 0]);
});

/** Starts `second` while the transaction of `first` is written and not yet committed. */
async function overlap<T>(first: (tx: Tx) => Promise<unknown>, second: () => Promise<T>): Promise<T> {
  const { started } = await service.database.transaction(async (tx) => {
    await first(tx);
    const started = second();
    await sleep(500);
    return { started };
  });
  return started;
}

it('leaves nothing to a withdrawal that arrives while it is paying', async () => {
  const partner = await funded(service, 500_00);
  const monday = toNextWeek(service);
  expect(await balanceOf(partner)).toBe(500_00);
  const { body } = await overlap(
    (tx) => service.app.get(Settlement).settle(tx, [partner.id], monday, service.clock.now()),
    () => partner.withdraw(300_00),
  );
  expect(body.causes).toEqual({ amount: 'above_balance' });
  expect([await amountsOf(partner), await balanceOf(partner)]).toEqual([[500_00], 0]);
});

it('pays only the rest when it meets a withdrawal that is under way', async () => {
  const partner = await funded(service, 500_00);
  const day = toNextWeek(service);
  const method = await service.app.get(PayoutMethods).get(service.db, partner.id, partner.methodId);
  const when = { automatic: false, day, at: service.clock.now() };
  await overlap((tx) => service.app.get(PayoutBook).open(tx, [{ method, amount: 300_00 }], when), settle);
  expect([await amountsOf(partner), await balanceOf(partner)]).toEqual([[200_00, 300_00], 0]);
});
