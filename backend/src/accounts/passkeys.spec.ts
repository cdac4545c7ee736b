import { MINUTE } from '@partner/domain/rules/time';
import { describe, expect, it } from 'vitest';
import { Authenticator } from '../../test/authenticator.ts';
import { useService } from '../../test/service.ts';

const WEB = 'https://deliver.example.com';
const ANDROID = 'android:apk-key-hash:qrs';

const service = useService({
  config: {
    passkeys: {
      domain: 'deliver.example.com',
      origins: [WEB, ANDROID],
      androidApp: { package: 'com.example.partner', fingerprints: ['AA:BB'] },
      iosAppId: 'ABCDE12345.com.example.partner',
    },
  },
});

async function enrol(rider, origin = WEB) {
  const authenticator = new Authenticator(origin);
  const passkey = await rider.post('/passkeys', authenticator.create(await rider.post('/passkeys/options')));
  return { authenticator, passkey };
}

const options = () => service.nobody.post('/auth/passkey/options');
const signIn = async (assertion) =>
  (await service.nobody.send('POST', '/auth/passkey/verify', assertion)).body;

describe('a passkey', () => {
  it.each([WEB, ANDROID])('from %s signs its partner in and replaces the other phone', async (origin) => {
    const rider = await service.partner();
    const { authenticator } = await enrol(rider, origin);
    expect((await signIn(authenticator.get(await options()))).partnerId).toBe(rider.id);
    expect((await rider.send('GET', '/partner')).body.code).toBe('session_replaced');
  });

  it('is refused when replayed, late, from another site, unverified or signed by another key', async () => {
    const { authenticator } = await enrol(await service.partner());
    const used = authenticator.get(await options());
    await signIn(used);
    const genuine = authenticator.get(await options());
    const refused = [
      await signIn(used),
      await signIn(authenticator.get(await options(), { origin: 'https://elsewhere.example.com' })),
      await signIn(authenticator.get(await options(), { verified: false })),
      await signIn(
        authenticator.get({
          ...(await options()),
          challenge: Buffer.from('9999999999999.a.b').toString('base64url'),
        }),
      ),
      await signIn({ ...genuine, response: new Authenticator(WEB).get(await options()).response }),
      await signIn({ ...genuine, response: { ...genuine.response, clientDataJSON: 'AAAA' } }),
    ];
    service.clock.advance(5 * MINUTE);
    refused.push(await signIn(genuine));
    expect(refused.map(({ code }) => code)).toEqual(Array(7).fill('passkey_refused'));
  });

  it("cannot be enrolled with another partner's challenge", async () => {
    const [rider, other] = [await service.partner(), await service.partner()];
    const credential = new Authenticator(WEB).create(await rider.post('/passkeys/options'));
    expect((await other.send('POST', '/passkeys', credential)).body.code).toBe('passkey_refused');
    expect((await other.get('/passkeys')).items).toEqual([]);
  });

  it('stops working once removed', async () => {
    const rider = await service.partner();
    const { authenticator, passkey } = await enrol(rider);
    await rider.ok('DELETE', `/passkeys/${passkey.id}`);
    expect((await signIn(authenticator.get(await options()))).code).toBe('passkey_refused');
  });

  it('is one of five at most', async () => {
    const rider = await service.partner();
    for (let made = 0; made < 5; made++) await enrol(rider);
    expect((await rider.send('POST', '/passkeys/options')).body.code).toBe('too_many_passkeys');
  });
});

it('publishes the files that tie the phone apps to the domain', async () => {
  const read = async (name) => (await fetch(`${service.url}/.well-known/${name}`)).json();
  expect(await read('assetlinks.json')).toEqual([
    {
      relation: expect.arrayContaining(['delegate_permission/common.get_login_creds']),
      target: {
        namespace: 'android_app',
        package_name: 'com.example.partner',
        sha256_cert_fingerprints: ['AA:BB'],
      },
    },
  ]);
  expect(await read('apple-app-site-association')).toEqual({
    webcredentials: { apps: ['ABCDE12345.com.example.partner'] },
  });
});
