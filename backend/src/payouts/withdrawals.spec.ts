import { inspect } from 'node:util';
import { Logger } from '@nestjs/common';
import { sql } from 'drizzle-orm';
import { beforeAll, describe, expect, it, vi } from 'vitest';
import {
  balanceOf,
  BANK,
  FAILED,
  funded,
  PAID,
  payoutsOf,
  toNextWeek,
  UPI,
  WALLET,
} from '../../test/money.ts';
import { useService } from '../../test/service.ts';
import { rowsOf } from '../database/database.ts';

const service = useService();
beforeAll(() => void toNextWeek(service, 10));

const setStatus = ({ id }, change) => service.admin.send('POST', `/ops/payouts/${id}/status`, change);
const times = (count, work) =>
  Promise.all(Array.from({ length: count }, work)) as Promise<{ status: number; body }[]>;

describe('a withdrawal', () => {
  it('of ₹600 from ₹500 is refused, and one of ₹300 is requested and debited', async () => {
    const partner = await funded(service, 500_00);
    expect((await partner.withdraw(600_00)).body.causes).toEqual({ amount: 'above_balance' });
    expect((await partner.withdraw(99_99)).body.causes).toEqual({ amount: 'below_minimum' });
    expect((await partner.withdraw(100_00.5)).body.causes).toEqual({ amount: 'not_whole' });
    expect((await partner.withdraw(300_00)).body).toMatchObject({
      status: 'requested',
      amount: 300_00,
      automatic: false,
    });
    expect(await partner.get('/earnings')).toMatchObject({
      earned: 500_00,
      withdrawn: 300_00,
      balance: 200_00,
    });
  });

  it.each([300_00, 100_00])(
    'of %i paise from ₹500, sent ten times at once, gives one payout',
    async (amount) => {
      const partner = await funded(service, 500_00);
      const answers = await times(10, () => partner.withdraw(amount));
      expect(answers.map(({ status }) => status).filter((status) => ![400, 409].includes(status))).toEqual([
        201,
      ]);
      expect(await payoutsOf(partner)).toHaveLength(1);
      expect(await balanceOf(partner)).toBe(500_00 - amount);
    },
  );

  it('repeated with its key gives the same payout', async () => {
    const partner = await funded(service, 500_00);
    const answers = await times(3, () => partner.withdraw(500_00, { key: 'lost reply' }));
    const [payout] = await payoutsOf(partner);
    expect(answers.map(({ body }) => body.id)).toEqual([payout.id, payout.id, payout.id]);
  });

  it('is open to a suspended partner, and to nobody else by id', async () => {
    const partner = await funded(service, 500_00, UPI, { status: 'suspended' });
    const other = await funded(service, 500_00);
    const payout = (await partner.withdraw(100_00)).body;
    const answers = [
      await other.send('GET', `/payouts/${payout.id}`),
      await other.send('POST', '/payouts', { methodId: partner.methodId, amount: 100_00 }),
      await other.send('PUT', `/payout-methods/${partner.methodId}`, UPI),
      await other.send('DELETE', `/payout-methods/${partner.methodId}`),
    ];
    expect(payout.status).toBe('requested');
    expect(answers.map(({ status }) => status)).toEqual([404, 404, 404, 404]);
  });
});

describe('a payout', () => {
  it('failed many times is refunded once, and frees the day for another withdrawal', async () => {
    const partner = await funded(service, 500_00);
    const payout = (await partner.withdraw(300_00)).body;
    const socket = await partner.connect();
    await times(5, () => setStatus(payout, FAILED));
    await setStatus(payout, FAILED);
    expect(await socket.next('payout:update')).toMatchObject({ id: payout.id, ...FAILED });
    expect(await partner.get('/earnings')).toMatchObject({ earned: 500_00, withdrawn: 0, balance: 500_00 });
    expect((await setStatus(payout, PAID)).body.code).toBe('wrong_payout_status');
    expect((await partner.withdraw(300_00)).status).toBe(201);
  });

  it('needs a reference to be paid, lets it be corrected, and can still fail afterwards', async () => {
    const partner = await funded(service, 500_00);
    const payout = (await partner.withdraw(300_00)).body;
    expect((await setStatus(payout, { status: 'paid' })).body.causes).toEqual({ reference: 'required' });
    expect((await setStatus(payout, { status: 'failed' })).body.causes).toEqual({ failReason: 'required' });
    expect((await setStatus(payout, PAID)).body).toMatchObject(PAID);
    await setStatus(payout, { ...PAID, reference: '999988887777' });
    expect((await partner.get(`/payouts/${payout.id}`)).reference).toBe('999988887777');
    expect((await setStatus(payout, { status: 'processing' })).status).toBe(409);
    expect(await balanceOf(partner)).toBe(200_00);
    await setStatus(payout, FAILED);
    expect(await balanceOf(partner)).toBe(500_00);
  });

  it('keeps its destination when the method is edited and deleted', async () => {
    const partner = await funded(service, 500_00);
    await partner.withdraw(300_00);
    await partner.ok('PUT', `/payout-methods/${partner.methodId}`, { upiId: 'other@ybl' });
    await partner.ok('DELETE', `/payout-methods/${partner.methodId}`);
    expect((await payoutsOf(partner))[0].destination).toMatchObject(UPI);
  });
});

describe('payout methods', () => {
  const listOf = async (partner) => (await partner.get('/payout-methods')).items;
  const defaultsOf = async (partner) =>
    (await listOf(partner)).filter(({ isDefault }) => isDefault).map(({ kind }) => kind);

  it('always have one default', async () => {
    const partner = await funded(service, 0);
    const bank = await partner.post('/payout-methods', BANK);
    expect(await defaultsOf(partner)).toEqual(['upi']);
    const wallet = await partner.post('/payout-methods', { ...WALLET, isDefault: true });
    expect(await defaultsOf(partner)).toEqual(['wallet']);
    await Promise.all(
      [bank, wallet, bank].map(({ id }) => partner.ok('PUT', `/payout-methods/${id}`, { isDefault: true })),
    );
    await partner.ok('PUT', `/payout-methods/${bank.id}`, { isDefault: true });
    expect(await defaultsOf(partner)).toEqual(['bank']);
    await partner.ok('DELETE', `/payout-methods/${bank.id}`);
    expect(await defaultsOf(partner)).toEqual(['upi']);
  });

  it('name what is wrong, and number ten at most', async () => {
    const partner = await service.partner();
    const add = (body) => partner.send('POST', '/payout-methods', body);
    expect((await add({ kind: 'bank', ifsc: 'SBIN0001234' })).body.causes).toEqual({
      accountNumber: 'required',
      holderName: 'required',
    });
    expect((await add({ ...BANK, ifsc: 'SBIN1001234' })).body.causes).toEqual({ ifsc: 'not_an_ifsc' });
    expect((await add({ kind: 'upi', upiId: 'rahim' })).body.causes).toEqual({ upiId: 'not_a_upi_id' });
    await times(12, () => add(UPI));
    expect(await listOf(partner)).toHaveLength(10);
  });

  it('count as changed only when the destination is', async () => {
    const partner = await funded(service, 0, BANK);
    const change = async (body) =>
      (await partner.ok('PUT', `/payout-methods/${partner.methodId}`, body)).changedAt;
    const [{ changedAt }] = await listOf(partner);
    service.clock.advance(1000);
    expect(await change({ ...BANK, isDefault: true })).toBe(changedAt);
    expect(await change({ kind: 'bank', ifsc: BANK.ifsc })).toBe(changedAt);
    expect(await change({ accountNumber: `9${BANK.accountNumber}` })).not.toBe(changedAt);
  });
});

it('keeps a full account number out of answers, events, tables and logs', async () => {
  const logged = vi.spyOn(Logger.prototype, 'error').mockImplementation(() => {});
  const partner = await funded(service, 500_00, BANK);
  const socket = await partner.connect();
  const payout = (await partner.withdraw(300_00)).body;
  await socket.next('payout:update');
  await setStatus(payout, { status: 'failed', failReason: `A/c ${BANK.accountNumber} is closed` });
  expect((await socket.next('payout:update')).failReason).toBe('A/c ••••9012 is closed');
  for (const path of ['/payout-methods', '/payouts', '/earnings']) await partner.get(path);
  await partner.send('POST', '/payout-methods', { ...BANK, ifsc: 'wrong' });

  // A failed statement is logged with its parameters.
  await service.db.execute(sql`alter table payout_methods add constraint broken check (false) not valid`);
  expect((await partner.send('POST', '/payout-methods', BANK)).status).toBe(500);
  await service.db.execute(sql`alter table payout_methods drop constraint broken`);
  expect(logged).toHaveBeenCalled();

  const tables = ['payout_methods', 'payouts', 'ledger', 'audit_log'];
  const stored = await Promise.all(
    tables.map((table) => rowsOf(service.db, sql`select * from ${sql.identifier(table)}`)),
  );
  const everything = inspect([partner.heard, logged.mock.calls, stored], {
    depth: null,
    maxArrayLength: null,
    maxStringLength: null,
  });
  expect(everything).toContain('••••9012');
  expect(everything).not.toContain(BANK.accountNumber);
  expect(await service.admin.post(`/ops/payouts/${payout.id}/show-account`)).toEqual({
    accountNumber: BANK.accountNumber,
  });
  logged.mockRestore();
});
