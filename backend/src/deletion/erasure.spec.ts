import { DAY, HOUR, indiaWeek } from '@partner/domain/rules/time';
import { sql } from 'drizzle-orm';
import { beforeAll, describe, expect, it } from 'vitest';
import { PICKUP, Rider } from '../../test/actors.ts';
import { formWith, samplePhoto, threadOf } from '../../test/chat.ts';
import { useService } from '../../test/service.ts';
import { rowsOf } from '../database/database.ts';

const service = useService();
const JOB = 'erase-closed-accounts';

const PERSON = {
  name: 'Zubeida Erasmus',
  phone: '9832177731',
  dob: '1987-03-19',
  plate: 'WB66ZQ4821',
  pincode: '732142',
  latitude: '25.0081234',
  chat: 'my landlord changed the locks',
  upi: 'z.e.sample@okaxis',
  accountTail: '•7391',
  ifsc: 'SBIN0009876',
  wallet: '9832177732',
  passkey: 'sample-credential',
};
const NAMED = `Note about ${PERSON.name}, ${PERSON.phone}`;

/** The tables that may still hold the partner's id afterwards. A new table with that id fails until it is judged. */
const PSEUDONYMOUS = [
  'assignments',
  'audit_log',
  'idempotency_keys',
  'incentive_progress',
  'ledger',
  'order_events',
  'order_flags',
  'partners',
  'payouts',
  'settlements',
];

/** Every row of every table, as text. */
async function dump(): Promise<Record<string, string[]>> {
  const tables = await rowsOf<{ name: string }>(
    service.db,
    sql`select tablename as name from pg_tables where schemaname = 'public'`,
  );
  const all = {};
  for (const { name } of tables) {
    const rows = await rowsOf<{ row: string }>(
      service.db,
      sql`select to_jsonb(t)::text as row from ${sql.identifier(name)} t`,
    );
    all[name] = rows.map(({ row }) => row);
  }
  return all;
}

const tablesWith = (all: Record<string, string[]>, text: string) =>
  Object.keys(all).filter((table) => all[table].some((row) => row.includes(text)));

async function payOut(partner, methodId, outcome) {
  const { balance } = await partner.get('/earnings/summary');
  const payout = await partner.post('/payouts', { methodId, amount: balance });
  await service.admin.post(`/ops/payouts/${payout.id}/release`);
  await service.admin.post(`/ops/payouts/${payout.id}/status`, outcome);
}

/** Uses every feature, and names the partner in every box that takes free text. */
async function liveAFullLife(): Promise<Rider> {
  const { admin } = service;
  const photo = await samplePhoto();
  const rider = await new Rider(service.url).signIn(PERSON.phone);
  const { name, dob, pincode } = PERSON;
  await rider.ok('PUT', '/partner', {
    name,
    dob,
    pincode,
    vehicleType: 'scooter',
    vehicleNumber: 'WB 66 ZQ 4821',
  });
  for (const kind of ['id_proof', 'licence', 'selfie', 'bank_proof'])
    await rider.post('/documents', formWith({ kind }, 'file', photo));
  await admin.post(`/ops/partners/${rider.id}/status`, { status: 'approved' });
  await service.db.execute(sql`
    insert into passkeys (partner_id, credential_id, public_key, counter, device_name, created_at)
    values (${rider.id}, ${PERSON.passkey}, 'sample', 0, ${name}, now())`);

  const nextOrder = async (last) => {
    await rider.goOnline({ ...PICKUP, lat: Number(PERSON.latitude) });
    const order = await admin.createOrder({ note: NAMED });
    await rider.carry(order, last);
    await rider.upload([rider.fix(undefined, 0, { orderId: order.id })]);
    return order;
  };
  const delivered = await nextOrder('at_drop');
  await rider.post(`/orders/${delivered.id}/issues`, { reason: 'address_wrong', note: NAMED });
  await admin.ok('PATCH', `/ops/orders/${delivered.id}`, { dropAddress: 'Green gate', reason: NAMED });
  const [flag] = (await admin.order(delivered)).attention;
  await admin.post(`/ops/attention/${flag.flagId}/resolve`, { reason: NAMED, amount: 100_00 });
  await admin.act(delivered, 'confirm', { stage: 'delivered', reason: NAMED });
  await admin.act(await nextOrder('picked_up'), 'fail', { reason: NAMED });
  const handedBack = await nextOrder('accepted');
  await rider.post(`/orders/${handedBack.id}/hand-back`, { reason: NAMED });
  await admin.act(handedBack, 'cancel', { reason: NAMED });

  await rider.post('/support/messages', formWith({ body: PERSON.chat }, 'image', photo));
  await admin.post(`${threadOf(rider)}/messages`, formWith({ body: NAMED }, 'image', photo));
  await admin.post(`/ops/partners/${rider.id}/adjustments`, { amount: 20_00, reason: NAMED });
  await rider.post('/payout-methods', {
    kind: 'wallet',
    walletPhone: PERSON.wallet,
    walletProvider: 'Paytm',
  });
  const upi = await rider.post('/payout-methods', { kind: 'upi', upiId: PERSON.upi });
  const bank = await rider.post('/payout-methods', {
    kind: 'bank',
    accountNumber: '000123457391',
    holderName: name,
    ifsc: PERSON.ifsc,
  });
  await payOut(rider, upi.id, { status: 'failed', failReason: NAMED });
  await payOut(rider, bank.id, { status: 'paid', reference: '123456789012' });

  const [document] = (await rider.get('/documents')).items;
  await admin.post(`/ops/documents/${document.id}/review`, { state: 'rejected', rejectReason: NAMED });
  await admin.post('/ops/sign-in-codes', { phone: PERSON.phone });
  return rider;
}

describe('erasure', () => {
  let rider, bystander, week, statement;
  let before: Record<string, string[]>, dayBefore: typeof before, after: typeof before;
  const statementTotals = () => service.admin.get(`/ops/statement/totals?week=${week}`);

  beforeAll(async () => {
    service.clock.set('2027-03-02T06:00:00Z');
    week = indiaWeek(service.clock.now());
    rider = await liveAFullLife();
    bystander = await service.rider();
    await bystander.carry(await service.admin.createOrder({ note: 'Ring twice' }));
    await bystander.post('/support/messages', formWith({ body: 'Still here' }, 'image', await samplePhoto()));
    statement = await statementTotals();
    before = await dump();

    await rider.post('/partner/deletion');
    service.clock.advance(30 * DAY - HOUR);
    await service.run(JOB);
    dayBefore = await dump();
    service.clock.advance(HOUR);
    await Promise.all([service.run(JOB), service.run(JOB)]);
    after = await dump();
  });

  it.each(Object.entries(PERSON))('leaves the %s in no table', (_, text) => {
    expect(tablesWith(before, text)).not.toEqual([]);
    expect(tablesWith(after, text)).toEqual([]);
  });

  it('waits the full 30 days', () => {
    expect(tablesWith(dayBefore, PERSON.chat)).toEqual(['support_messages']);
    expect(tablesWith(dayBefore, PERSON.dob)).toEqual(['partners']);
  });

  it('leaves the id only in the books, with no photo, document, trail or sealed account', () => {
    expect(tablesWith(before, rider.id)).toEqual(
      expect.arrayContaining(['images', 'documents', 'pings', 'positions']),
    );
    expect(tablesWith(after, rider.id).filter((table) => !PSEUDONYMOUS.includes(table))).toEqual([]);
    expect(after.payouts.map((row) => JSON.parse(row).sealed_account)).toEqual([null, null]);
  });

  it('keeps every amount, and the books reconcile', async () => {
    const figures = (rows) =>
      rows.map((row) => ({ ...JSON.parse(row), reason: null })).sort((a, b) => a.id.localeCompare(b.id));
    expect(figures(after.ledger)).toEqual(figures(before.ledger));
    expect(statement).toMatchObject({ partners: 2, unreconciled: 0 });
    expect(await statementTotals()).toEqual(statement);
  });

  it('touches nothing of another partner', () => {
    for (const table of [
      'partners',
      'images',
      'pings',
      'positions',
      'offers',
      'orders',
      'support_messages',
      'ledger',
    ]) {
      const theirs = (all) =>
        all[table].filter((row) => row.includes(bystander.id) || row.includes('Ring twice')).sort();
      expect(theirs(before), table).not.toEqual([]);
      expect(theirs(after), table).toEqual(theirs(before));
    }
  });

  it('lets the number register afresh', async () => {
    const returned = await new Rider(service.url).signIn(PERSON.phone);
    expect(await returned.get('/partner')).toMatchObject({ status: 'registering', name: null });
    expect((await returned.get('/earnings/summary')).balance).toBe(0);
  });

  it('keeps the means to pay while money that came after closing is owed', async () => {
    const partner = await service.partner({ name: 'Owed Money' });
    await partner.post('/payout-methods', { kind: 'upi', upiId: 'owed@okaxis' });
    await partner.post('/partner/deletion');
    await service.admin.post(`/ops/partners/${partner.id}/adjustments`, {
      amount: 30_00,
      reason: 'Return ride',
    });
    const nameAfterJob = async () => {
      await service.run(JOB);
      return (await service.admin.get(threadOf(partner))).name;
    };
    service.clock.advance(30 * DAY);
    expect(await nameAfterJob()).toBe('Owed Money');

    await service.run('settlement');
    expect(await nameAfterJob()).toBe('Owed Money');
    const [payout] = await rowsOf<{ id: string }>(
      service.db,
      sql`select id from payouts where partner_id = ${partner.id}`,
    );
    await service.admin.post(`/ops/payouts/${payout.id}/status`, {
      status: 'paid',
      reference: '123456789013',
    });
    expect(await nameAfterJob()).toBeNull();
    expect(tablesWith(await dump(), 'owed@okaxis')).toEqual([]);
  });
});
