import { once } from 'node:events';
import { readdirSync, statSync } from 'node:fs';
import { request } from 'node:http';
import { join } from 'node:path';
import { expect, test, vi } from 'vitest';
import { Staff } from '../actors.ts';
import { Client } from '../client.ts';
import { embeddedDemo, newFolder, newPostgres, run, start } from './command.ts';

const PASSWORD = 'a long password';
const refusal = (words: RegExp) => ({ code: 1, stderr: expect.stringMatching(words) });

test('serve starts private, with no fixed code or default password, and takes staff commands while it runs', async () => {
  const target = newFolder();
  const service = await start(target, ['serve']);
  const nobody = new Client(service.url);
  expect(service.url).toMatch(/^http:\/\/127\.0\.0\.1:/);
  expect(service.printed.stdout).toContain('No admin exists yet');
  expect(
    (await nobody.send('POST', '/auth/otp/verify', { phone: '9832000001', code: '123456' })).body.token,
  ).toBeUndefined();
  await expect(new Staff(service.url).signIn('admin', 'demo')).rejects.toThrow('wrong_password');
  expect((await nobody.send('GET', '/demo/guide')).status).toBe(404);

  expect(readdirSync(target.data)).toEqual(
    expect.arrayContaining(['secret.key', 'control.sock', 'database']),
  );
  for (const name of ['', ...readdirSync(target.data)])
    expect(statSync(join(target.data, name)).mode & 0o077, name).toBe(0);

  const add = (password: string) => run(target, ['staff', 'add', 'owner', '--role', 'admin'], password);
  expect(await add('short')).toMatchObject(refusal(/^password: /));
  expect(await add(`${PASSWORD}\n`)).toMatchObject({ code: 0 });
  const owner = await new Staff(service.url).signIn('owner', PASSWORD);
  expect(await run(target, ['staff', 'password', 'owner'], 'another password')).toMatchObject({ code: 0 });
  expect((await owner.send('GET', '/ops/auth/me')).status).toBe(401);

  expect(await run(target, ['serve', '--port', '0'])).toMatchObject(refusal(/in use by another process/));
  await service.stop();
  expect((await run(target, ['staff', 'list'])).stdout).toBe('owner\tadmin\tactive\n');
});

test('a database opens only in the mode and with the key that made it', async () => {
  const target = await newPostgres();
  const service = await start(target);
  const port = new URL(service.url).port;
  expect(await run(target, ['demo', '--port', port])).toMatchObject(refusal(/Port \d+ is in use/));
  expect(await run(target, ['serve', '--port', '0'])).toMatchObject(refusal(/made by "demo"/));
  const otherKey = { ...target, env: { ...target.env, SECRET_KEY: 'ab'.repeat(32) } };
  for (const stranger of [otherKey, { ...target, data: newFolder().data }]) {
    expect(await run(stranger, ['demo', '--port', '0'])).toMatchObject(refusal(/another secret key/));
  }
});

test('a wrong setting stops the start and is named', async () => {
  const target = { ...newFolder(), env: { PUBLIC_URL: 'deliver.example.com' } };
  expect(await run(target, ['serve'])).toMatchObject(refusal(/^PUBLIC_URL must be/));
});

test('the one port carries headers, docs, protected metrics and limits', async () => {
  const token = 'metrics-token-for-a-test';
  const target = await newPostgres();
  Object.assign(target.env, { METRICS_TOKEN: token, REQUESTS_PER_MINUTE: '20', TRUSTED_PROXIES: '1' });
  const { url } = await start(target);
  const admin = await new Staff(url).signIn();
  const order = await admin.createOrder();

  const { headers } = await admin.send('GET', `/track/${order.trackingToken}`);
  expect(Object.fromEntries(headers)).toMatchObject({
    'cache-control': 'no-store',
    'content-security-policy': expect.stringContaining("script-src 'self';"),
    'referrer-policy': 'strict-origin',
    'x-content-type-options': 'nosniff',
    'x-frame-options': 'DENY',
  });
  const docs = await admin.send('GET', '/docs-json');
  expect(docs.headers.get('content-encoding')).toMatch(/gzip|br/);
  expect(JSON.stringify(docs.body.paths['/api/orders/{id}/stage'].post.requestBody)).toContain(
    'overrideReason',
  );
  expect((await admin.send('GET', '/docs/swagger-ui-bundle.js')).status).toBe(200);
  expect((await admin.send('POST', '/ops/orders', { note: 'x'.repeat(300_000) })).body.code).toBe(
    'too_large',
  );

  const scraper = new Client(url);
  expect((await scraper.send('GET', '/metrics')).status).toBe(401);
  scraper.token = token;
  const metrics = String(await scraper.get('/metrics'));
  expect(metrics).toMatch(/_count\{method="GET",route="\/api\/track\/:token",status="200"\} 2/);
  expect(metrics).not.toContain(order.trackingToken);

  const from = async (address: string, path: string) =>
    (await fetch(`${url}/api${path}`, { headers: { 'x-forwarded-for': address } })).status;
  for (let sent = 0; sent < 20; sent += 1) expect(await from('192.0.2.1', '/config')).toBe(200);
  expect(await from('192.0.2.1', '/config')).toBe(429);
  expect(await from('192.0.2.1', '/health')).toBe(200);
  expect(await from('192.0.2.2', '/config')).toBe(200);
});

test('a stop finishes the request under way and lets sockets reconnect', async () => {
  const service = await start(embeddedDemo());
  const admin = await new Staff(service.url).signIn();
  const socket = await admin.connect();
  const dropped = new Promise((resolve) => socket.once('disconnect', resolve));
  const headers = {
    authorization: `Bearer ${admin.token}`,
    'content-type': 'application/json',
    expect: '100-continue',
  };
  const slow = request(`${service.url}/api/ops/settings`, { method: 'PUT', headers });
  await once(slow, 'continue');

  const stopped = service.stop();
  // After "io server disconnect" a client would not try again.
  expect(await dropped).toBe('transport close');
  await vi.waitFor(() => expect(admin.get('/health')).rejects.toThrow('fetch failed'), { timeout: 5000 });
  const [response] = await once(slow.end(JSON.stringify({ trailDays: 7 })), 'response');
  expect(response.resume().statusCode).toBe(200);
  expect(await stopped).toMatchObject({ code: 0, stderr: '' });
});
