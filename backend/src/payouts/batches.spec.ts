import { sql } from 'drizzle-orm';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import {
  balanceOf,
  BANK,
  FAILED,
  funded,
  PAID,
  passADay,
  payoutsOf,
  toNextWeek,
  UPI,
  WALLET,
} from '../../test/money.ts';
import { useService } from '../../test/service.ts';
import { holdPayoutsAfterRestore } from './restore-hold.ts';

const service = useService();
beforeEach(() => void toNextWeek(service, 10));
afterEach(
  async () =>
    void (await service.db.execute(
      sql`update payouts set status = 'paid' where status in ('requested', 'processing')`,
    )),
);

const makeBatch = (kind, staff = service.admin) => staff.send('POST', '/ops/payout-batches', { kind });
const fileOf = async ({ id }, file = 'csv') =>
  String(await service.admin.get(`/ops/payout-batches/${id}/${file}`));
const listed = async (query) => (await service.admin.get(`/ops/payouts?${query}`)).items;

/** Payouts of ₹300.50 to methods that are more than a day old. */
async function readyPayouts(methods, details = {}) {
  const partners = await Promise.all(methods.map((method) => funded(service, 500_00, method, details)));
  passADay(service);
  const ready = [];
  for (const partner of partners) ready.push({ ...(await partner.withdraw(300_50)).body, partner });
  return ready;
}

it('gives each payout to one batch when several staff make one at once', async () => {
  const payouts = await readyPayouts([...Array(12).fill(UPI), BANK]);
  const staff = [service.admin, await service.staff('operations')];
  await Promise.all(staff.map((member) => member.get('/ops/payouts/overview')));
  const answers = await Promise.all([...staff, ...staff].map((member) => makeBatch('upi', member)));
  const batches = answers.filter(({ body }) => body.code !== 'nothing_to_batch').map(({ body }) => body);
  const files = await Promise.all(batches.map((batch) => fileOf(batch)));
  expect(
    files
      .join()
      .match(/PAY\d+/g)
      ?.sort(),
  ).toEqual(
    payouts
      .slice(0, 12)
      .map(({ code }) => code)
      .sort(),
  );
  expect(batches.reduce((sum, { total }) => sum + total, 0)).toBe(12 * 300_50);
  expect(await service.admin.get('/ops/payouts/overview')).toMatchObject({
    processing: { count: 12, total: 12 * 300_50 },
    ready: [{ kind: 'upi', count: 0 }, { kind: 'bank', count: 1, total: 300_50 }, { count: 0 }],
  });
});

it('tells of every payout in a large batch, and exports each once', async () => {
  const [{ id, partner }] = await readyPayouts([UPI]);
  await service.db.execute(sql`
    insert into payouts (partner_id, kind, details, method_id, amount, automatic, day, created_at)
    select partner_id, kind, details, method_id, amount, automatic, day - n, created_at
    from payouts, generate_series(1, 399) n where id = ${id}`);
  const told = [];
  (await partner.connect()).on(
    'payout:update',
    ({ code, status }) => status === 'processing' && told.push(code),
  );

  const batch = (await makeBatch('upi')).body;
  expect(batch).toMatchObject({ count: 400, open: 400, total: 400 * 300_50 });
  const exported = (await fileOf(batch)).match(/PAY\d+/g);
  expect(new Set(exported).size).toBe(400);
  await vi.waitFor(() => expect(told.sort()).toEqual(exported.sort()), { timeout: 30_000 });
});

it('exports Bengali names and leading zeros, the same at every download', async () => {
  const [{ code }] = await readyPayouts([BANK]);
  const batch = (await makeBatch('bank')).body;
  const file = await fileOf(batch);
  expect(file).toBe(
    '\ufeff"Name","Account","IFSC","Amount","Reference","Narration"\r\n' +
      `"রহিম শেখ","000123456789012","SBIN0001234",300.50,"${code}","Delivery earnings"\r\n`,
  );
  expect(await fileOf(batch)).toBe(file);
  expect(await fileOf(batch, 'record')).toContain('"রহিম শেখ","••••9012"');
  expect(
    (await (await service.staff('support')).send('GET', `/ops/payout-batches/${batch.id}/csv`)).status,
  ).toBe(403);
});

it('exports no text that a spreadsheet would run', async () => {
  const [{ id, code }] = await readyPayouts([{ ...WALLET, walletProvider: '@SUM(1,2)' }], { name: '+1+cmd' });
  const batch = (await makeBatch('wallet')).body;
  await service.admin.post(`/ops/payouts/${id}/status`, { status: 'failed', failReason: '=1+1\n"x"' });
  expect(await fileOf(batch, 'record')).toContain(
    `"'+1+cmd","9832012345","'@SUM(1,2)",300.50,"${code}","failed",,"'=1+1\n""x"""`,
  );
});

it('marks the rest of a batch paid, and leaves a refunded payout out of it and its payment file', async () => {
  const [bounced, sent] = await readyPayouts([UPI, UPI]);
  const batch = (await makeBatch('upi')).body;
  await service.admin.post(`/ops/payouts/${bounced.id}/status`, FAILED);
  expect((await fileOf(batch)).match(/PAY\d+/g)).toEqual([sent.code]);
  expect(await service.admin.post(`/ops/payout-batches/${batch.id}/status`, PAID)).toMatchObject({
    count: 2,
    open: 0,
    failed: 1,
  });
  expect(await payoutsOf(sent.partner)).toMatchObject([PAID]);
  expect(await listed(`search=${bounced.code.toLowerCase()}`)).toMatchObject([
    { ...FAILED, batchNumber: batch.number },
  ]);
});

it('refunds a failed batch once, also to a partner with two payouts in it', async () => {
  const payouts = await readyPayouts(Array(11).fill(UPI));
  passADay(service);
  await payouts[0].partner.withdraw(100_00);
  const batch = (await makeBatch('upi')).body;
  await Promise.all([1, 2].map(() => service.admin.post(`/ops/payout-batches/${batch.id}/status`, FAILED)));
  for (const { partner } of payouts) expect(await balanceOf(partner)).toBe(500_00);
});

it('holds a payout to a destination under a day old until staff release it', async () => {
  const partner = await funded(service, 500_00);
  passADay(service);
  await partner.ok('PUT', `/payout-methods/${partner.methodId}`, { upiId: 'new@ybl' });
  const payout = (await partner.withdraw(300_00)).body;
  passADay(service);
  expect((await makeBatch('upi')).body.code).toBe('nothing_to_batch');
  expect(await listed('status=held')).toMatchObject([
    { id: payout.id, inReview: true, holds: ['new_destination'] },
  ]);
  await service.admin.post(`/ops/payouts/${payout.id}/release`);
  expect((await makeBatch('upi')).body).toMatchObject({ count: 1, total: 300_00 });
});

it('holds unfinished and new payouts after a restore until staff release them', async () => {
  const [sending, waiting] = await readyPayouts([UPI, WALLET]);
  const batch = (await makeBatch('upi')).body;
  expect(await holdPayoutsAfterRestore(service.db, service.clock.now())).toBe(2);
  passADay(service);
  await waiting.partner.withdraw(100_00);
  await (await funded(service, 500_00, WALLET)).withdraw(100_00);
  expect(await fileOf(batch)).not.toContain(sending.code);
  expect((await makeBatch('wallet')).body.code).toBe('nothing_to_batch');

  expect(await service.admin.post('/ops/payouts/release-restored')).toMatchObject({
    restored: 0,
    held: { count: 1 },
  });
  expect(await fileOf(batch)).toContain(sending.code);
  expect((await makeBatch('wallet')).body.count).toBe(2);
  expect((await sending.partner.withdraw(100_00)).body.inReview).toBe(false);
});
