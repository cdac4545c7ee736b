import { DAY, indiaWeek, startOfIndiaDay } from '@partner/domain/rules/time';
import pg from 'pg';
import { expect, onTestFinished, test, vi } from 'vitest';
import * as seed from '../../../bench/harness/seed.ts';
import { Rider, Staff } from '../actors.ts';
import { Client } from '../client.ts';
import { newFolder, newPostgres, run, start } from './command.ts';
import { enrol } from './enrol.ts';
import { Workload } from './workload.ts';

const PATIENTLY = { timeout: 60_000 };

/** Started at the same moment on an empty database, each with a folder of its own. */
async function twoProcesses() {
  const target = await newPostgres();
  target.env.SECRET_KEY = 'ab'.repeat(32);
  const [first, second] = await Promise.all([start(target), start({ ...newFolder(), env: target.env })]);
  return { target, first, second };
}

test('offers, chat, tracking, uploads and limits work whichever process a client reaches', async () => {
  const { target, first, second } = await twoProcesses();
  const admin = await new Staff(first.url).signIn();
  const enrolled = await enrol(admin, '9832200001');
  const rider = Object.assign(new Rider(second.url), { token: enrolled.token, id: enrolled.id });
  onTestFinished(() => rider.disconnect());
  const socket = await rider.connect();
  await rider.goOnline();

  const order = await admin.createOrder();
  expect(await socket.next('offer:new')).toMatchObject({ orderId: order.id });
  // The partner has made no request since, so only the socket's acknowledgement can have set this.
  await vi.waitUntil(async () => (await admin.order(order)).offers[0].seenAt, PATIENTLY);

  await rider.carry(order, 'picked_up');
  await rider.ping({ lat: 25.02, lng: 88.15 });
  expect((await admin.get(`/track/${order.trackingToken}`)).position).toMatchObject({
    lat: 25.02,
    lng: 88.15,
  });

  const body = 'নীল গেট, স্কুলের পিছনে';
  await rider.post('/support/messages', { body: 'Where is the gate?' });
  await admin.post(`/ops/support/threads/${rider.id}/messages`, { body });
  await vi.waitUntil(() => rider.heard.some((event) => event?.body === body), PATIENTLY);

  const { fileUrl } = (await rider.get('/documents')).items.find(({ kind }) => kind === 'selfie');
  const path = fileUrl.replace('/api', '');
  expect((await rider.get(path)).equals(await admin.get(path))).toBe(true);

  const statuses = [];
  for (let guess = 0; guess < 11; guess += 1) {
    const stranger = new Client(guess % 2 ? first.url : second.url);
    statuses.push(
      (await stranger.send('POST', '/ops/auth/sign-in', { username: 'nobody', password: 'guess' })).status,
    );
  }
  expect(statuses.indexOf(429)).toBe(10);

  await run(target, ['staff', 'add', 'clerk', '--role', 'support'], 'a long password');
  const desk = await (await new Staff(second.url).signIn('clerk', 'a long password')).connect();
  expect((await run(target, ['staff', 'disable', 'clerk'])).code).toBe(0);
  await vi.waitUntil(() => desk.disconnected, PATIENTLY);
});

test('killing one of two processes loses nothing, and its partners carry on', async () => {
  const { first, second } = await twoProcesses();
  const work = await Workload.begin(first.url);
  work.urls = [first.url, second.url];
  await work.progress(80);
  await first.kill();
  await work.progress(40);
  await work.finish();
  await work.verify();
  expect([...work.failures]).toEqual([]);

  // The survivor still counts the dead process among those that must answer.
  const rider = Object.assign(work.books[0].rider, { url: second.url });
  onTestFinished(() => rider.disconnect());
  await rider.connect();
  const admin = await new Staff(second.url).signIn();
  const order = await admin.createOrder();
  await vi.waitUntil(async () => (await admin.order(order)).offers[0]?.seenAt, PATIENTLY);
});

test('two processes pay each partner once on Monday, though one is killed halfway', async () => {
  const PARTNERS = 500;
  const target = await newPostgres();
  await (await start(target)).stop();
  const books = new pg.Client(target.env.DATABASE_URL);
  await books.connect();
  onTestFinished(() => books.end());
  const until = new Date(startOfIndiaDay(indiaWeek(Date.now())).getTime() - DAY);
  for (const statement of [
    ...seed.partners(PARTNERS),
    ...seed.deliveries({ orders: PARTNERS, partners: PARTNERS, days: 2, until }),
    ...seed.ledger(seed.lastWeek()),
  ])
    await books.query(statement);
  const one = async (query) => (await books.query(query)).rows[0];

  // Both begin the week's settlement as they start. One lock holds them until both are up, and one stops them halfway.
  await books.query('delete from settlements');
  await books.query(`begin;
    select from partners where id = (select id from partners order by id offset ${PARTNERS / 2} limit 1) for update;
    savepoint both_up; lock settlements`);
  const [first] = await Promise.all([start(target), start(target)]);
  await books.query('rollback to both_up');
  await vi.waitUntil(
    async () => (await one('select count(*)::int from payouts')).count === PARTNERS / 2,
    PATIENTLY,
  );
  await first.kill();
  await books.query('commit');

  await vi.waitUntil(async () => (await one('select finished_at from settlements')).finished_at, PATIENTLY);
  expect(
    await one(`select count(*)::int as payouts, count(distinct partner_id)::int as partners,
      sum(amount)::int as total, (select sum(amount)::int from ledger) as owed from payouts`),
  ).toEqual({ payouts: PARTNERS, partners: PARTNERS, total: PARTNERS * seed.PAY_AN_ORDER, owed: 0 });
});
