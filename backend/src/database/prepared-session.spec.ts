import { PGlite, type Transaction } from '@electric-sql/pglite';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { emptyCluster } from '../../test/test-database.ts';
import { ONE_PLAN } from './database.ts';
import { PreparedSession } from './prepared-session.ts';

let client: PGlite;
let session: PreparedSession;

const rowsOf = async (text: string, values?: unknown[]) => (await session.query(text, values)).rows;

beforeAll(async () => {
  client = await PGlite.create({ loadDataDir: await emptyCluster() });
  session = new PreparedSession(client);
  await session.query('create table seats (n int unique deferrable initially deferred)');
});
afterAll(() => client.close());

test("gives what PGlite's own query gives, however often it runs", async () => {
  const text =
    'select $1::int as n, $2::text as t, $3::jsonb as j, $4::bytea as b, $5::bool as yes, $6::int[] as list';
  for (let n = 0; n < 8; n += 1) {
    const values = [n, n % 2 ? null : "মালদা 'x'", { n }, Uint8Array.of(0, n, 255), n > 3, [n, 1]];
    for (const rowMode of ['array', 'object'] as const) {
      expect(await session.query(text, values, { rowMode })).toEqual(
        await client.query(text, values, { rowMode }),
      );
    }
  }
  const kept =
    'select (generic_plans + custom_plans)::int as runs from pg_prepared_statements where statement = $1';
  expect(await rowsOf(kept, [text])).toEqual([{ runs: 16 }]);
});

test('keeps one plan for a marked statement though its table grows, and for no other', async () => {
  await session.query('create table growing (n int)');
  const plain = 'select count(*)::int as found from growing where n = $1';
  const marked = `${ONE_PLAN} ${plain}`;
  for (let turn = 0; turn < 12; turn += 1) {
    if (turn === 6) await session.query('insert into growing select generate_series(1, 20000)');
    await session.query('analyze growing');
    for (const text of [marked, plain])
      expect(await rowsOf(text, [7])).toEqual([{ found: turn < 6 ? 0 : 1 }]);
  }
  const plansFor = 'select custom_plans::int as made from pg_prepared_statements where statement = $1';
  expect(await rowsOf(plansFor, [marked])).toEqual([{ made: 0 }]);
  expect(await rowsOf(plansFor, [plain])).toEqual([{ made: 11 }]);
});

test('reports a failure at any step, commit included, and carries on', async () => {
  await expect(rowsOf('select * from nowhere')).rejects.toMatchObject({ code: '42P01' });
  await expect(rowsOf('select $1::uuid', ['x'])).rejects.toMatchObject({ code: '22P02' });
  await expect(rowsOf('insert into seats values ($1), ($2)', [1, 1])).rejects.toMatchObject({
    code: '23505',
  });
  expect(await rowsOf('select * from seats')).toEqual([]);
});

test("keeps other callers' statements out of a transaction", async () => {
  let outside: Promise<unknown> | undefined;
  let leaked: Transaction | undefined;
  const failing = session.transaction(async (tx) => {
    leaked = tx;
    outside = rowsOf('insert into seats values ($1)', [2]);
    await Promise.all([3, 4].map((n) => tx.query('insert into seats values ($1)', [n])));
    throw new Error('Changed my mind');
  });
  await expect(failing).rejects.toThrow('Changed my mind');
  await outside;
  await expect(leaked?.query('insert into seats values ($1)', [5])).rejects.toThrow('closed');
  expect(await rowsOf('delete from seats returning n')).toEqual([{ n: 2 }]);
});

test('frees the statements that it no longer keeps', async () => {
  for (let n = 0; n < 600; n += 1) expect(await rowsOf(`select ${n} as n`)).toEqual([{ n }]);
  expect(await rowsOf('select count(*) < 300 as few from pg_prepared_statements')).toEqual([{ few: true }]);
});
