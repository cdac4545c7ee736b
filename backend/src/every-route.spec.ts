import { eq } from 'drizzle-orm';
import { beforeAll, describe, expect, it } from 'vitest';
import { Authenticator } from '../test/authenticator.ts';
import { Client } from '../test/client.ts';
import { funded } from '../test/money.ts';
import { documentForm, plainPhoto } from '../test/photos.ts';
import { PASSWORD, ROUTES, type CallerName } from '../test/routes.ts';
import { useService } from '../test/service.ts';
import { Sessions } from './auth/sessions.service.ts';
import { StaffAccounts } from './staff/staff-accounts.service.ts';
import { staffAccounts } from './staff/staff.table.ts';

const ORIGIN = 'https://deliver.example.com';
const service = useService({
  config: {
    passkeys: { domain: 'deliver.example.com', origins: [ORIGIN], androidApp: null, iosAppId: null },
  },
});
const photo = await plainPhoto();
const ROLES = ['support', 'operations', 'admin'] as const;

beforeAll(async () => {
  for (const role of ROLES) await service.app.get(StaffAccounts).ensure(`walking-${role}`, PASSWORD, role);
});

/** A new session each time, because some routes end the caller's. */
async function caller(name: CallerName): Promise<Client> {
  if (name === 'nobody') return new Client(service.url);
  if (name === 'partner') return service.partner();
  const [{ id }] = await service.db
    .select()
    .from(staffAccounts)
    .where(eq(staffAccounts.username, `walking-${name}`));
  const token = await service.database.transaction((tx) => service.app.get(Sessions).openForStaff(tx, id));
  return Object.assign(new Client(service.url), { token });
}

/** A partner in the middle of an order, with one of every record. */
async function busyPartner() {
  const { admin } = service;
  const owner = await funded(service, 90_000, undefined, { name: 'Private Person' });
  await owner.goOnline();
  const order = await admin.createOrder({ customerName: 'Private Customer' });
  const { offer } = await owner.state();
  await owner.accept();
  await owner.post(`/orders/${order.id}/issues`, { reason: 'seller_closed' });
  const payout = (await owner.withdraw(10_000)).body;
  await admin.post(`/ops/payouts/${payout.id}/release`);
  const document = await owner.post('/documents', documentForm('licence', photo));
  const chat = new FormData();
  chat.set('image', new Blob([new Uint8Array(photo)]), 'photo.jpg');
  const idIn = (url) => url.split('/').at(-1);
  const records = {
    partner: owner.id,
    phone: owner.phone,
    refreshToken: owner.refreshToken,
    order: order.id,
    offer: offer.id,
    trackingToken: order.trackingToken,
    slipToken: new URL(order.sellerUrl).searchParams.get('t'),
    flag: (await admin.get('/ops/attention')).items.find(
      (item) => item.flagId && JSON.stringify(item).includes(order.id),
    ).flagId,
    method: owner.methodId,
    payout: payout.id,
    batch: (await admin.post('/ops/payout-batches', { kind: 'upi' })).id,
    incentive: (await admin.post('/ops/incentives', ROUTES['POST /ops/incentives'][1])).id,
    document: document.id,
    documentImage: idIn(document.fileUrl),
    chatImage: idIn((await owner.post('/support/messages', chat)).imageUrl),
    passkey: (
      await owner.post('/passkeys', new Authenticator(ORIGIN).create(await owner.post('/passkeys/options')))
    ).id,
    member: (await admin.post('/ops/staff', { username: owner.id, password: PASSWORD, role: 'support' })).id,
  };
  const fill = (text: string) => text.replace(/\{(\w+)\}/g, (_, name) => records[name]);

  function call(client: Client, route: string, input: unknown = ROUTES[route]?.[1]) {
    const [method, path] = fill(route).split(' ');
    const filled = input === undefined ? input : JSON.parse(fill(JSON.stringify(input)));
    if (method === 'GET')
      return client.send(method, `${path}?${new URLSearchParams(filled)}`, undefined, { renew: false });
    const body = route === 'POST /documents' && filled?.kind ? documentForm(filled.kind, photo) : filled;
    return client.send(method, path, body, { renew: false });
  }
  return { owner, records, call };
}

it('has an expectation for every route that the server mounts, and for no other', () => {
  const shape = (route: string) => route.replace(/:\w+|\{\w+\}/g, '*');
  const { stack } = service.app.getHttpAdapter().getInstance().router;
  const mounted = stack.flatMap(({ route }) =>
    route ? [`${route.stack[0].method.toUpperCase()} ${route.path.replace(/^\/api/, '')}`] : [],
  );
  expect(mounted.map(shape).sort()).toEqual(Object.keys(ROUTES).map(shape).sort());
});

describe('walking every route', () => {
  it("lets in only those allowed, and shows another partner none of this one's records", async () => {
    const { owner, records, call } = await busyPartner();
    const faults: string[] = [];
    const secrets = new RegExp(
      [
        'Private',
        records.partner,
        records.phone.slice(3),
        records.order,
        records.payout,
        records.method,
      ].join('|'),
    );
    for (const [route, [allowed, input]] of Object.entries(ROUTES)) {
      const isPublic = allowed.includes('nobody');
      const check = async (who: string, client: Client, fits: (status: number, body: string) => boolean) => {
        const { status, body } = await call(client, route);
        if (!fits(status, JSON.stringify(body)))
          faults.push(`${route} as ${who}: ${status} ${JSON.stringify(body).slice(0, 200)}`);
      };
      // Past the guard, the schema and the look-up: it worked, or the record's state forbade it.
      const reached = (status: number) => status < 300 || [409, 410, 422].includes(status);

      for (const name of ['nobody', 'partner', ...ROLES] as const) {
        const client = await caller(name);
        if (!allowed.includes(name))
          await check(name, client, (status) => status === (name === 'nobody' ? 401 : 403));
        else if (name !== 'partner' || isPublic) await check(name, client, reached);
        else {
          const namesRecord = /\{\w+\}/.test(route);
          const namesInBody = /"\{\w+\}"/.test(JSON.stringify(input ?? null));
          await check(
            'another partner',
            client,
            (status, body) =>
              !secrets.test(body) &&
              (namesRecord
                ? status === 404
                : reached(status) || (namesInBody && [400, 404].includes(status))),
          );
          // The owner's answer shows that the other's 404 was no mistake in the path.
          await check('the owner', owner, reached);
        }
      }
    }
    expect(faults).toEqual([]);
  });

  it('shows a document only to its owner and to those who review it', async () => {
    const { owner, call } = await busyPartner();
    const clients = [owner, ...(await Promise.all((['nobody', 'partner', ...ROLES] as const).map(caller)))];
    const answers = await Promise.all(clients.map((client) => call(client, 'GET /images/{documentImage}')));
    expect(answers.map(({ status }) => status)).toEqual([200, 401, 404, 404, 200, 200]);
  });

  // The text that a database cannot store comes first, while the record is still in a state to take it.
  const JUNK = [
    'a\0b',
    '\ud800',
    '',
    '9'.repeat(3000),
    "'%_\\<x>",
    '0000-00-00',
    '9999999999999_999999999',
    '9999-12-31T23:59:59Z',
    1e308,
    2 ** 31,
    -1,
    0.5,
    null,
    true,
    [[]],
    { a: 1 },
  ];

  /** The value with one of its parts, at any depth, replaced by junk. */
  function* spoil(value: unknown): Generator<unknown> {
    if (typeof value !== 'object' || value === null) return;
    for (const [key, part] of Object.entries(value)) {
      for (const junk of [...JUNK, undefined, ...spoil(part)]) {
        yield Object.assign(Array.isArray(value) ? [...value] : { ...value }, { [key]: junk });
      }
    }
  }

  it('never answers junk in a body, a query or a path with a 500', async () => {
    const { owner, call } = await busyPartner();
    const faults: string[] = [];
    let calls = 0;
    for (const [route, [allowed, input]] of Object.entries(ROUTES)) {
      const client = allowed.includes('admin') ? await caller('admin') : owner;
      const wholeBodies = input && !route.startsWith('GET') ? [null, [], 'text', {}] : [];
      const paths = route.includes('{')
        ? ['%00', '%ff', '1', 'x'.repeat(3000)].map((id) => route.replace(/\{\w+\}/, id))
        : [];
      const attempts = [
        ...[...spoil(input), ...wholeBodies].map((junk) => [route, junk] as const),
        ...paths.map((path) => [path, input] as const),
      ];
      for (const [path, junk] of attempts) {
        let { status, body } = await call(client, path, junk);
        // Junk can be a fine new password, which ends the session that set it.
        if (body.code === 'unauthorized' && client !== owner) {
          client.token = (await caller('admin')).token;
          ({ status, body } = await call(client, path, junk));
        }
        calls += 1;
        const turnedAway = status === 401 && !allowed.includes('nobody');
        if (status >= 500 || turnedAway)
          faults.push(`${path.slice(0, 80)} ${JSON.stringify(junk)?.replace(/9{99,}/, '9…')}: ${status}`);
      }
    }
    expect(faults).toEqual([]);
    expect(calls).toBeGreaterThan(2000);
  });
});
