import { execFileSync } from 'node:child_process';
import { randomInt } from 'node:crypto';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test, vi } from 'vitest';
import { startPostgres } from '../../../scripts/postgres.js';
import { Staff } from '../actors.ts';
import { Client } from '../client.ts';
import { begin, embeddedDemo, newFolder, newPostgres, start } from './command.ts';
import { Workload } from './workload.ts';

const KILLS = Number(process.env.KILLS ?? 3);
const PATIENTLY = { timeout: 60_000, interval: 10 };

test.for([
  ['the embedded database', embeddedDemo],
  ['PostgreSQL', newPostgres],
] as const)(
  `${KILLS} kills on %s lose no acknowledged write and double none`,
  { timeout: 120_000 + KILLS * 30_000 },
  async ([, makeTarget]) => {
    const target = await makeTarget();
    let service = await start(target);
    const work = await Workload.begin(service.url);
    for (let kill = 0; kill < KILLS; kill += 1) {
      await work.progress(randomInt(20, 60));
      await service.kill();
      service = await start(target);
      work.urls = [service.url];
    }
    await work.finish();
    await work.verify();
    expect([...work.failures]).toEqual([]);
  },
);

test('a kill while the database is first being made leaves a folder that starts', async () => {
  const target = newFolder();
  const first = begin(target, ['demo', '--empty', '--port', '0']);
  await vi.waitUntil(() => existsSync(join(target.data, 'database.new', 'base')), PATIENTLY);
  await first.kill();
  expect(existsSync(join(target.data, 'database'))).toBe(false);

  const { url } = await start(target);
  expect((await new Staff(url).signIn()).token).not.toBe('');
});

test('a disk that takes no more writes gives 503 and a clear log, and the service recovers by itself', async () => {
  const target = embeddedDemo();
  const service = await start(target);
  const limitFileSize = (bytes: string) =>
    execFileSync('prlimit', [`--pid=${service.child.pid}`, `--fsize=${bytes}:`]);
  const work = await Workload.begin(service.url);
  await work.progress(30);

  limitFileSize('0');
  await vi.waitUntil(() => work.failures.size > 0, PATIENTLY);
  const watcher = new Client(service.url);
  // Reads work until the engine fails to write its log.
  await vi.waitUntil(
    async () => (await watcher.send('GET', '/ready')).body.code === 'unavailable',
    PATIENTLY,
  );
  expect((await watcher.send('GET', '/health')).status).toBe(200);
  expect(service.printed.stderr).toMatch(/The database is unavailable: .*File too large/);

  limitFileSize('unlimited');
  await work.progress(30);
  await work.finish();
  expect([...work.failures]).toEqual([503]);

  // From the disk alone, so that nothing is vouched for by memory.
  await service.kill();
  work.urls = [(await start(target)).url];
  await work.verify();
});

test('a PostgreSQL restart gives 503 and a clear log, and the service recovers by itself', async () => {
  const postgres = await startPostgres();
  onTestFinished(async () => void (await postgres.remove()));
  const target = await newPostgres(postgres.url);
  const [service, other] = await Promise.all([start(target), start(target)]);
  const watcher = new Client(service.url);
  const work = await Workload.begin(service.url);

  for (let restart = 0; restart < 2; restart += 1) {
    await work.progress(30);
    await postgres.crash();
    const ready = await watcher.send('GET', '/ready');
    await postgres.start();
    expect(ready).toMatchObject({ status: 503, body: { code: 'unavailable' } });
  }
  const desk = await (await new Staff(other.url).signIn()).connect();
  onTestFinished(() => void desk.disconnect());
  await desk.next('ops:changed');

  await work.progress(30);
  await work.finish();
  await work.verify();
  expect([...work.failures]).toEqual([503]);
  expect(service.printed.stderr).toContain('The database is unavailable');
  expect((await service.stop()).code).toBe(0);
});

test("PostgreSQL's disk takes no more writes: 503, and nothing is lost once it is back", async () => {
  const postgres = await startPostgres();
  onTestFinished(async () => void (await postgres.remove()));
  const service = await start(await newPostgres(postgres.url));
  const work = await Workload.begin(service.url);
  await work.progress(30);

  await postgres.refuseWrites();
  await vi.waitUntil(() => work.failures.size > 0, PATIENTLY);
  // A server that cannot write its log stops, and its operator starts it again.
  await vi.waitUntil(
    () =>
      postgres.start().then(
        () => true,
        () => false,
      ),
    { ...PATIENTLY, interval: 200 },
  );

  await work.progress(30);
  await work.finish();
  await work.verify();
  expect([...work.failures]).toEqual([503]);
  expect(service.printed.stderr).toContain('The database is unavailable');
});
