import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { openTestDatabase } from '../../test/test-database.ts';
import type { Database } from '../database/database.ts';
import { EngineStopped } from '../database/outage.ts';
import { ServiceLog } from './log.ts';

const PRIVATE = ['4821', '304958671234', 'asha@okbank', 'Zm9vYmFyXy1aYWJjZGVmZw', 'Asha Mandal'];

let database: Database;
beforeAll(async () => void (database = await openTestDatabase()));
afterAll(() => database.close());

function logged(...errors: unknown[]) {
  const lines = [];
  const log = new ServiceLog('warn', { write: (line) => lines.push(JSON.parse(line)) });
  for (const error of errors) log.error(error, 'Request');
  return lines.map(({ msg, code, stack }) => ({ msg, code, stack }));
}

test('a failed query is logged with its cause and place, and none of its values', async () => {
  const values = PRIVATE.join('\n    at ');
  const queries = [sql`select ${values}::uuid`, sql`insert into installation (mode) values (${values})`];
  const errors = [];
  for (const query of queries) errors.push(await database.db.execute(query).catch((error) => error));
  const lines = logged(...errors);
  expect(lines).toMatchObject([
    {
      code: '22P02',
      msg: expect.stringContaining('type uuid'),
      stack: expect.stringContaining('log.spec.ts'),
    },
    { code: '23502', msg: expect.stringContaining('key_fingerprint') },
  ]);
  for (const value of PRIVATE) expect(JSON.stringify(lines)).not.toContain(value);
});

test('codes, tokens, links and account numbers in any message are hidden', () => {
  const text =
    'code 4821 to 304958671234 or asha@okbank, Zm9vYmFyXy1aYWJjZGVmZw at https://sms.example.com/?key=abc';
  const hidden = 'code [hidden] to [hidden] or [hidden] [hidden] at [hidden]';
  const lines = logged(text, new Error(text));
  expect(lines.map(({ msg }) => msg)).toEqual([hidden, `Error: ${hidden}`]);
  expect(lines[1].stack).not.toContain('304958671234');
});

test('an outage is reported once, not once a request', () => {
  expect(logged(new EngineStopped('disk full'), new EngineStopped('disk full'))).toMatchObject([
    { msg: 'The database is unavailable: disk full' },
  ]);
});

test('a gateway that refuses a connection is not taken for the database', () => {
  const cause = Object.assign(new Error('connect ECONNREFUSED'), { code: 'ECONNREFUSED' });
  expect(logged(new TypeError('fetch failed', { cause }))).toMatchObject([
    { msg: 'Error: connect ECONNREFUSED' },
  ]);
});
