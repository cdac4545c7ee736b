import { Logger } from '@nestjs/common';
import { DAY, HOUR, MINUTE, SECOND } from '@partner/domain/rules/time';
import { afterAll, beforeEach, describe, expect, it, vi } from 'vitest';
import { Rider } from '../../test/actors.ts';
import { useService } from '../../test/service.ts';
import { startSmsGateway } from '../../test/sms-gateway.ts';
import { limitWindows } from '../common/limits.table.ts';
import { Limits } from '../common/limits.ts';
import { signInCodes } from './accounts.table.ts';
import { ALL_CODE_TEXTS } from './sign-in-codes.service.ts';

const gateway = await startSmsGateway();
const warnings = vi.spyOn(Logger.prototype, 'warn').mockImplementation(() => {});
afterAll(() => gateway.close());
beforeEach(() => void (gateway.behaviour = 'working'));

let lastPhone = 9832200000;
const newPhone = () => String(++lastPhone);
const otherThan = (code) => String((Number(code) + 1) % 1_000_000).padStart(6, '0');

describe('the real service with an SMS gateway', () => {
  const sms = {
    url: gateway.url,
    codeText: 'আপনার কোড {code} & 100% yours #1',
    customerText: 'Order {order}: give {code} at the door. {link}',
  };
  const service = useService({ config: { mode: 'serve', sms } });
  const request = (phone) => service.nobody.send('POST', '/auth/otp/request', { phone });
  const verify = (phone, code, options?) =>
    service.nobody.send('POST', '/auth/otp/verify', { phone, code }, options);
  const textedCode = async (phone) => (await request(phone), gateway.lastCode(phone));

  it('texts a code in the registered wording, which signs in once', async () => {
    const phone = newPhone();
    expect((await request(phone)).body).toMatchObject({ via: 'sms' });
    const code = gateway.lastCode(phone);
    expect(gateway.texts.at(-1)).toEqual({ to: `+91${phone}`, text: `আপনার কোড ${code} & 100% yours #1` });
    expect(JSON.stringify(await service.db.select().from(signInCodes))).not.toMatch(
      new RegExp(`${code}|${phone}`),
    );

    const rider = new Rider(service.url).adopt(phone, (await verify(phone, code)).body);
    expect(await rider.get('/partner')).toMatchObject({ phone: `+91${phone}`, status: 'registering' });
    expect((await verify(phone, code)).body.code).toBe('code_expired');
  });

  it('lets 123456 sign nobody in', async () => {
    const phone = newPhone();
    expect((await verify(phone, '123456')).body.code).toBe('code_expired');
    await request(phone);
    expect((await verify(phone, '123456')).body.code).toBe('wrong_code');
    expect((await service.admin.get(`/ops/partners?search=${phone}`)).items).toEqual([]);
  });

  it('gives one record for every spelling of a number', async () => {
    const spellings = ['+91 98320 12345', '098320-12345', '919832012345', '0091 9832012345', '৯৮৩২০১২৩৪৫'];
    const ids = new Set();
    for (const spelling of spellings) {
      await request(spelling);
      ids.add((await verify(spelling, gateway.lastCode('9832012345'))).body.partnerId);
    }
    expect([...ids]).toEqual([(await service.admin.get('/ops/partners?search=9832012345')).items[0].id]);
    await request('9132012345');
    expect(gateway.texts.at(-1)?.to).toBe('+919132012345');
  });

  it('refuses a landline with the cause, and sends nothing', async () => {
    const before = gateway.texts.length;
    expect((await request('03512 252000')).body.causes).toEqual({ phone: 'not_a_mobile' });
    expect(gateway.texts).toHaveLength(before);
  });

  it('repeats a sign-in whose answer was lost, for that request only', async () => {
    const phone = newPhone();
    const code = await textedCode(phone);
    const first = await verify(phone, code, { key: 'lost' });
    expect((await verify(phone, code, { key: 'lost' })).body.partnerId).toBe(first.body.partnerId);
    expect((await verify(phone, otherThan(code), { key: 'lost' })).status).toBe(422);
    expect((await verify(phone, code, { key: 'another' })).status).toBe(422);
  });

  it('allows five tries, also in parallel, and spends none on a malformed code', async () => {
    const phone = newPhone();
    const code = await textedCode(phone);
    expect((await verify(phone, '12')).body.causes).toEqual({ code: 'not_six_digits' });
    const answers = await Promise.all(Array.from({ length: 9 }, () => verify(phone, otherThan(code))));
    const counted = answers.filter(({ body }) => body.code === 'wrong_code');
    expect(counted.map(({ body }) => body.attemptsLeft).sort()).toEqual([0, 1, 2, 3, 4]);
    expect((await verify(phone, code)).body.code).toBe('code_expired');
  });

  it('takes the right code after a wrong one, for five minutes, and for its own number only', async () => {
    const [phone, late] = [newPhone(), newPhone()];
    const [code, lateCode] = [await textedCode(phone), await textedCode(late)];
    expect((await verify(newPhone(), code)).status).toBe(422);
    await verify(phone, otherThan(code));
    service.clock.advance(4 * MINUTE);
    expect((await verify(phone, code)).status).toBe(200);
    service.clock.advance(MINUTE);
    expect((await verify(late, lateCode)).body.code).toBe('code_expired');
  });

  it('sends one text during the wait, however often it is asked, and another after it', async () => {
    const phone = newPhone();
    const answers = await Promise.all([request(phone), request(phone), request(phone)]);
    expect(answers.map(({ status }) => status)).toEqual([200, 200, 200]);
    expect(gateway.textsTo(phone)).toHaveLength(1);
    service.clock.advance(30 * SECOND);
    const code = await textedCode(phone);
    expect(gateway.textsTo(phone)).toHaveLength(2);
    expect((await verify(phone, code)).status).toBe(200);
  });

  it('limits the texts to a number, and the last code still works', async () => {
    const phone = newPhone();
    for (let sent = 0; sent < 5; sent++) {
      await request(phone);
      service.clock.advance(30 * SECOND);
    }
    const { status, body } = await request(phone);
    expect([status, body.retryAfterMs > 50 * MINUTE, gateway.textsTo(phone).length]).toEqual([429, true, 5]);
    expect((await verify(phone, gateway.lastCode(phone))).status).toBe(200);
    expect((await request(newPhone())).status).toBe(200);
    service.clock.advance(HOUR);
    expect((await request(phone)).status).toBe(200);
  });

  it('has a ceiling on all texts, past which the office can still give a code', async () => {
    await service.db.delete(limitWindows);
    await service.app.get(Limits).spend(service.db, ALL_CODE_TEXTS);
    await service.db.update(limitWindows).set({ used: ALL_CODE_TEXTS.max - 1 });
    const phone = newPhone();
    expect([(await request(newPhone())).status, (await request(phone)).status]).toEqual([200, 429]);
    const { code } = await service.admin.post('/ops/sign-in-codes', { phone });
    expect((await verify(phone, code)).status).toBe(200);
    service.clock.advance(DAY);
  });

  it.each(['failing', 'dropping', 'slow'] as const)(
    'says so when the gateway is %s, and can be asked again at once',
    async (behaviour) => {
      const phone = newPhone();
      gateway.behaviour = behaviour;
      warnings.mockClear();
      expect(await request(phone)).toMatchObject({ status: 502, body: { code: 'sms_failed' } });
      expect(warnings).toHaveBeenCalledOnce();
      expect(JSON.stringify(warnings.mock.calls)).not.toMatch(/\d{6}|gateway-secret/);
      gateway.behaviour = 'working';
      expect((await verify(phone, await textedCode(phone))).status).toBe(200);
    },
  );

  it("keeps the office's code good when the partner asks for a text", async () => {
    const phone = newPhone();
    const { code } = await service.admin.post('/ops/sign-in-codes', { phone });
    const texted = await textedCode(phone);
    expect((await verify(phone, code)).status).toBe(200);
    expect((await verify(phone, texted)).body.code).toBe('code_expired');
  });

  it.each(['working', 'slow'] as const)(
    'texts the customer their code and link, and a %s gateway holds up no order',
    async (behaviour) => {
      gateway.behaviour = behaviour;
      warnings.mockClear();
      const customerPhone = newPhone();
      const order = await service.admin.createOrder({ customerPhone });
      // Had the order waited for a slow gateway, its time-out would be in the log by now.
      expect(warnings).not.toHaveBeenCalled();
      await vi.waitFor(() => expect(gateway.textsTo(customerPhone)).not.toEqual([]), 30_000);
      expect(gateway.textsTo(customerPhone)).toEqual([
        `Order ${order.code}: give ${order.deliveryOtp} at the door. ${order.trackingUrl}`,
      ]);
    },
  );
});

describe('the real service with no gateway', () => {
  const service = useService({ config: { mode: 'serve' } });

  it('sends the partner to the office, whose code works and is audited without being written down', async () => {
    const { phone, id } = await service.partner();
    const { code } = await service.admin.post('/ops/sign-in-codes', { phone });
    expect(await service.nobody.post('/auth/otp/request', { phone })).toMatchObject({ via: 'office' });
    expect((await service.nobody.send('POST', '/auth/otp/verify', { phone, code: '123456' })).status).toBe(
      422,
    );
    expect((await service.nobody.post('/auth/otp/verify', { phone, code })).partnerId).toBe(id);
    const { items } = await service.admin.get(`/ops/audit?subjectId=${id}`);
    expect(items).toMatchObject([{ username: 'admin', action: 'partner.issue_code' }]);
    expect(items[0].detail).toEqual({});
  });

  it('has no passkeys without a domain', async () => {
    expect((await service.nobody.send('POST', '/auth/passkey/options')).status).toBe(404);
    expect((await fetch(`${service.url}/.well-known/assetlinks.json`)).status).toBe(404);
  });
});
