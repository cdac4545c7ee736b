import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { openEmbeddedFolder } from '../../src/database/embedded-folder.ts';
import { PostgresDatabase } from '../../src/database/postgres.ts';
import { Staff } from '../actors.ts';
import { everyRow } from '../every-row.ts';
import { embeddedDemo, newFolder, newPostgres, run, start, tempFolder, type Target } from './command.ts';
import { ACCOUNT_NUMBER, Workload } from './workload.ts';

const PASSPHRASE = 'mango orchards of Malda';

async function backUp(source: Target): Promise<string> {
  const file = join(tempFolder(), 'backup.age');
  expect(await run(source, ['backup', file], PASSPHRASE)).toMatchObject({
    code: 0,
    stderr: expect.stringMatching(/Saved \d+ of/),
  });
  return file;
}

async function restore(file: string, target: Target): Promise<Target> {
  expect(await run(target, ['restore', file], PASSPHRASE)).toMatchObject({ code: 0 });
  return target;
}

async function contents({ data, env }: Target) {
  const database = env.DATABASE_URL
    ? new PostgresDatabase(env.DATABASE_URL)
    : await openEmbeddedFolder(join(data, 'database'));
  return everyRow(database.db).finally(() => database.close());
}

/** All that a restore may change: it holds unpaid payouts, and notes that it happened. */
const asRestored = (tables: Awaited<ReturnType<typeof contents>>) => ({
  ...tables,
  payouts: tables.payouts.map((payout) => ({ ...payout, held: payout.status === 'requested' })),
  restores: expect.arrayContaining([expect.anything()]),
});

const total = (rows) => rows.reduce((sum, { amount }) => sum + amount, 0);

test.for([
  ['the embedded database', 'PostgreSQL', embeddedDemo, newPostgres],
  ['PostgreSQL', 'the embedded database', newPostgres, newFolder],
] as const)('a backup of %s restores into %s', async ([, , makeSource, makeTarget]) => {
  const source = await makeSource();
  const service = await start(source);
  const work = await Workload.begin(service.url);
  await work.progress(60);

  // Taken amid deliveries, it holds one moment: nothing earlier missing, and nothing by halves.
  const earlier = work.books.flatMap(({ orders }) => orders.map(({ id }) => id));
  const acknowledged = work.acknowledged;
  const amidWork = await backUp(source);
  expect(work.acknowledged).toBeGreaterThan(acknowledged);
  await work.finish();
  expect([...work.failures]).toEqual([]);
  const moment = await contents(await restore(amidWork, await newPostgres()));
  const delivered = moment.orders.filter(({ status }) => status === 'delivered').map(({ id }) => id);
  expect(delivered).toEqual(expect.arrayContaining(earlier));
  const paidFor = moment.ledger.filter(({ type }) => type === 'delivery').map((entry) => entry.order_id);
  expect(paidFor.sort()).toEqual(delivered.sort());
  expect(total(moment.ledger) + total(moment.payouts.filter(({ status }) => status !== 'failed'))).toBe(
    delivered.length * 5700,
  );
  expect(readdirSync(source.data)).not.toContain('backup-copy');

  // Taken at rest, every table is equal.
  await service.stop();
  const file = await backUp(source);
  expect(statSync(file).mode & 0o777).toBe(0o600);
  const target = await restore(file, await makeTarget());
  const original = await contents(source);
  expect(original.images).toHaveLength(9);
  expect(await contents(target)).toEqual(asRestored(original));

  // The key came along: old sessions work and bank accounts can be read. Numbering carries on.
  const { url } = await start(target);
  work.urls = [url];
  await work.verify();
  const admin = await new Staff(url).signIn();
  const held = (await admin.get('/ops/payouts?status=held')).items;
  expect(held.map(({ holds }) => holds.includes('restored'))).toEqual([true, true, true]);
  for (const { id } of held) await admin.post(`/ops/payouts/${id}/release`);
  const batch = await admin.post('/ops/payout-batches', { kind: 'bank' });
  expect(String(await admin.get(`/ops/payout-batches/${batch.id}/csv`))).toContain(ACCOUNT_NUMBER);
  const { code } = await admin.createOrder();
  expect(original.orders.map((order) => order.code)).not.toContain(code);
});

test('restore refuses a wrong passphrase, a damaged archive and a target with data, and changes nothing', async () => {
  const source = await newPostgres();
  await run(source, ['staff', 'add', 'owner', '--role', 'admin'], 'a long password');
  const file = await backUp(source);
  const before = await contents(source);
  const whole = readFileSync(file);
  const refusal = (words: RegExp) => ({ code: 1, stderr: expect.stringMatching(words) });

  expect(await run(source, ['backup', file], PASSPHRASE)).toMatchObject(refusal(/exists already/));
  expect(await run(source, ['backup', `${file}2`], 'short')).toMatchObject(refusal(/at least 12/));
  expect(await run(newFolder(), ['backup', `${file}2`], PASSPHRASE)).toMatchObject(refusal(/no database/));
  expect(await run(source, ['restore', file], PASSPHRASE)).toMatchObject(refusal(/already holds data/));
  expect(await contents(source)).toEqual(before);

  const target = newFolder();
  expect(await run(target, ['restore', file], 'another passphrase')).toMatchObject(
    refusal(/passphrase is wrong/),
  );
  const flipped = Buffer.from(whole);
  flipped[whole.length - 40] ^= 1;
  for (const damaged of [flipped, whole.subarray(0, -1), Buffer.alloc(0)]) {
    writeFileSync(file, damaged);
    expect(await run(target, ['restore', file], PASSPHRASE)).toMatchObject(
      refusal(/is damaged, or is not a backup/),
    );
  }
  expect(existsSync(target.data)).toBe(false);
});
