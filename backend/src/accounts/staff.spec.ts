import { MINUTE } from '@partner/domain/rules/time';
import { describe, expect, it } from 'vitest';
import { Staff } from '../../test/actors.ts';
import { useService } from '../../test/service.ts';
import { staffAccounts } from '../staff/staff.table.ts';
import { StaffCommands } from './staff-commands.service.ts';

const service = useService();
const PASSWORD = 'a long enough one';

const signIn = (username, password = PASSWORD) =>
  service.nobody.send('POST', '/ops/auth/sign-in', { username, password });
const statusOf = async (client, path = '/ops/auth/me') =>
  (await client.send('GET', path, undefined, { renew: false })).status;
const change = (id, changes, by = service.admin) =>
  by.send('PATCH', `/ops/staff/${id}`, changes, { renew: false });

async function member(username, role = 'operations') {
  const { id } = await service.admin.post('/ops/staff', { username, password: PASSWORD, role });
  return Object.assign(await new Staff(service.url).signIn(username, PASSWORD), { id });
}

describe('a staff account', () => {
  it('has a hashed password that no answer holds, and a username in any letter case', async () => {
    await member(' Desk.One ');
    expect((await signIn('DESK.one')).body.staff).toMatchObject({ username: 'desk.one', role: 'operations' });
    const stored = await service.db.select().from(staffAccounts);
    expect(stored.map(({ passwordHash }) => passwordHash.slice(0, 10))).toEqual(['$argon2id$', '$argon2id$']);
    await service.admin.get('/ops/staff');
    await service.admin.get('/ops/audit');
    expect(JSON.stringify(service.admin.heard)).not.toMatch(/argon2|long enough/);
  });

  it('is refused a taken name, a name with spaces and a short password', async () => {
    const causes = async (changes) =>
      (
        await service.admin.send('POST', '/ops/staff', {
          username: 'new',
          password: PASSWORD,
          role: 'support',
          ...changes,
        })
      ).body.causes;
    expect(await causes({ username: 'ADMIN' })).toEqual({ username: 'username_taken' });
    expect(await causes({ username: 'command line', password: 'short' })).toEqual({
      username: 'not_a_username',
      password: 'short_password',
    });
  });

  it('takes a new role at once, and is signed out by disabling, a new password or signing out', async () => {
    const staff = await member('changing');
    await change(staff.id, { role: 'support' });
    expect(await statusOf(staff, '/ops/partners')).toBe(403);
    await change(staff.id, { disabled: true });
    expect([await statusOf(staff), (await signIn('changing')).status]).toEqual([401, 401]);
    await change(staff.id, { disabled: false });
    expect(await statusOf(staff)).toBe(401);

    await staff.signIn('changing', PASSWORD);
    await change(staff.id, { password: 'quite another one' });
    expect([await statusOf(staff), (await signIn('changing')).status]).toEqual([401, 401]);
    await staff.signIn('changing', 'quite another one');
    await staff.post('/ops/auth/sign-out');
    expect(await statusOf(staff)).toBe(401);
  });

  it('changes its own password only with the current one', async () => {
    const staff = await member('own');
    const attempt = (currentPassword) =>
      staff.send('POST', '/ops/auth/password', { currentPassword, password: 'my very own one' });
    expect((await attempt('a guess')).body.causes).toEqual({ currentPassword: 'not_your_password' });
    const { token } = (await attempt(PASSWORD)).body;
    expect([await statusOf(staff), await statusOf(Object.assign(new Staff(service.url), { token }))]).toEqual(
      [401, 200],
    );
    expect((await signIn('own', 'my very own one')).status).toBe(200);
  });
});

describe('wrong passwords', () => {
  const guess = async (username, times) =>
    (await Promise.all(Array.from({ length: times }, () => signIn(username, 'a guess'))))
      .map(({ status }) => status)
      .sort();
  const TEN_THEN_REFUSED = [...Array(10).fill(401), 429, 429];

  it('stop at ten for 15 minutes, alike for a name that nobody has', async () => {
    await member('guessed');
    expect(await guess('guessed', 12)).toEqual(TEN_THEN_REFUSED);
    expect(await guess('nobody', 12)).toEqual(TEN_THEN_REFUSED);
    expect((await signIn('guessed')).status).toBe(429);
    service.clock.advance(15 * MINUTE);
    expect((await signIn('guessed')).status).toBe(200);
  });

  it('are all that count, and the command line lifts the lock', async () => {
    await member('busy');
    const answers = await Promise.all(Array.from({ length: 12 }, () => signIn('busy')));
    expect(answers.map(({ status }) => status)).toEqual(Array(12).fill(200));
    expect(await guess('busy', 12)).toEqual(TEN_THEN_REFUSED);
    await service.app.get(StaffCommands).resetPassword('Busy', PASSWORD);
    expect((await signIn('busy')).status).toBe(200);
  });
});

it('pages and searches the audit log, newest first', async () => {
  const { id } = await member('audited');
  await change(id, { role: 'support' });
  const first = await service.admin.get(`/ops/audit?subjectId=${id}&limit=2`);
  const second = await service.admin.get(`/ops/audit?subjectId=${id}&limit=2&cursor=${first.nextCursor}`);
  expect([...first.items, ...second.items].map(({ username, action }) => `${username} ${action}`)).toEqual([
    'admin staff.change',
    'audited staff.sign_in',
    'admin staff.create',
  ]);
  const found = async (search) =>
    (await service.admin.get(`/ops/audit?subjectId=${id}&search=${encodeURIComponent(search)}`)).items.length;
  expect([await found('Staff: sign in'), await found('AUDITED'), await found('%')]).toEqual([1, 1, 0]);
});

it('always keeps one admin, also when two demote each other at once', async () => {
  const { id } = await service.admin.get('/ops/auth/me');
  expect((await change(id, { disabled: true })).body.code).toBe('last_admin');
  const second = await member('second', 'admin');
  const answers = await Promise.all([
    change(second.id, { role: 'support' }),
    change(id, { role: 'support' }, second),
  ]);
  expect(answers.filter(({ status }) => status === 200)).toHaveLength(1);
  expect((await service.app.get(StaffCommands).list()).filter(({ role }) => role === 'admin')).toHaveLength(
    1,
  );
});
