import { DAY } from '@partner/domain/rules/time';
import { sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { Rider } from '../../test/actors.ts';
import { threadOf } from '../../test/chat.ts';
import { useService } from '../../test/service.ts';
import { rowsOf } from '../database/database.ts';

const DELETION = '/partner/deletion';

describe('deleting an account in the app', () => {
  const service = useService();
  const adjust = ({ id }, amount) =>
    service.admin.post(`/ops/partners/${id}/adjustments`, { amount, reason: 'Test' });
  const isClosed = async (partner) => (await service.admin.get(threadOf(partner))).closed;

  it('is refused with each reason in turn, until the last payout is paid', async () => {
    const rider = await service.rider();
    const refusal = async () => {
      const { status, body } = await rider.send('POST', DELETION);
      return [status, body.code, (await rider.get(DELETION)).blockers];
    };
    await adjust(rider, 100_00);
    const order = await service.admin.createOrder();
    await rider.carry(order, 'at_drop');
    expect(await refusal()).toEqual([409, 'order_in_progress', ['order_in_progress', 'balance_unpaid']]);

    await rider.step(order, 'delivered');
    expect(await refusal()).toEqual([409, 'balance_unpaid', ['balance_unpaid']]);
    expect((await rider.get(DELETION)).balance).toBe(157_00);

    const method = await rider.post('/payout-methods', { kind: 'upi', upiId: 'sample@okaxis' });
    const payout = await rider.post('/payouts', { methodId: method.id, amount: 157_00 });
    expect(await refusal()).toEqual([409, 'payout_in_progress', ['payout_in_progress']]);

    await service.admin.post(`/ops/payouts/${payout.id}/release`);
    await service.admin.post(`/ops/payouts/${payout.id}/status`, {
      status: 'paid',
      reference: '123456789012',
    });
    const { closedAt, eraseAfter } = await rider.post(DELETION);
    expect(Date.parse(eraseAfter) - Date.parse(closedAt)).toBe(30 * DAY);
  });

  it('is blocked by one paisa, and not by a debt', async () => {
    const partner = await service.partner();
    await adjust(partner, 1);
    expect((await partner.get(DELETION)).blockers).toEqual(['balance_unpaid']);
    await adjust(partner, -500);
    expect((await partner.send('POST', DELETION)).status).toBe(200);
  });

  it.each(['registering', 'pending', 'rejected', 'suspended'])('works while %s', async (status) => {
    const partner = await service.partner({ status });
    await partner.post(DELETION);
    expect(await isClosed(partner)).toBe(true);
  });

  it('ends the sessions, the shift, the offer, the passkeys and the chat at once', async () => {
    const rider = await service.rider();
    await rider.post('/support/messages', { body: 'Goodbye' });
    await service.db.execute(sql`
      insert into passkeys (partner_id, credential_id, public_key, counter, created_at)
      values (${rider.id}, 'sample', 'sample', 0, now())`);
    const order = await service.admin.createOrder();
    const phone = await rider.connect();
    const dropped = new Promise((resolve) => phone.once('disconnect', resolve));
    await rider.post(DELETION);

    expect(await dropped).toBe('io server disconnect');
    expect((await rider.send('GET', '/partner/state')).status).toBe(401);
    expect((await rider.send('POST', '/auth/refresh', { refreshToken: rider.refreshToken })).status).toBe(
      401,
    );
    expect(await rowsOf(service.db, sql`select 1 from passkeys where partner_id = ${rider.id}`)).toEqual([]);
    expect((await service.admin.order(order)).offers).toMatchObject([
      { partnerId: rider.id, closedReason: 'withdrawn' },
    ]);
    expect((await service.admin.get(threadOf(rider))).waitingSince).toBeNull();
    const late = await service.admin.send('POST', `${threadOf(rider)}/messages`, { body: 'Wait' });
    const reinstated = await service.admin.send('POST', `/ops/partners/${rider.id}/status`, {
      status: 'approved',
    });
    expect([late.body.code, reinstated.body.code]).toEqual(['account_closed', 'account_closed']);
  });

  it('lets the number register afresh, with nothing of the old account', async () => {
    const old = await service.partner();
    await old.post('/support/messages', { body: 'From the old account' });
    await old.post(DELETION);
    const fresh = await new Rider(service.url).signIn(old.phone);
    expect(fresh.id).not.toBe(old.id);
    expect(await fresh.get('/partner')).toMatchObject({ status: 'registering', name: null });
    expect((await fresh.get('/support/messages')).items).toEqual([]);
  });

  it('never leaves a closed account holding an order, when it races an accept', async () => {
    for (let round = 0; round < 8; round++) {
      const rider = await service.rider();
      const order = await service.admin.createOrder();
      const { offer } = await rider.state();
      const paths = [DELETION, `/offers/${offer.id}/accept`];
      await Promise.all((round % 2 ? paths : paths.reverse()).map((path) => rider.send('POST', path)));
      const { closed, activeOrderId } = await service.admin.get(threadOf(rider));
      expect(activeOrderId).toBe(closed ? null : order.id);
      await service.admin.act(order, 'cancel');
      if (!closed) await rider.setOnline(false);
    }
  });
});

describe('the public request, in the real service', () => {
  const service = useService({ config: { mode: 'serve' } });
  const STRANGER = '+919832199999';
  const codeFor = async (phone) => (await service.admin.post('/ops/sign-in-codes', { phone })).code;
  const otherThan = (code) => String((Number(code) + 1) % 1_000_000).padStart(6, '0');
  async function request(phone, code, options?) {
    const { status, body } = await service.nobody.send(
      'POST',
      '/deletion-requests',
      { phone, code },
      options,
    );
    return { status, body };
  }

  it('closes nothing without the code, and answers alike for a partner and a stranger', async () => {
    const partner = await service.partner();
    const attempts = async (phone) => [
      await service.nobody.post('/auth/otp/request', { phone }),
      await request(phone, '123456'),
      await request(phone, otherThan(await codeFor(phone))),
    ];
    const answers = await attempts(partner.phone);
    expect(answers.slice(1).map(({ body }) => body.code)).toEqual(['code_expired', 'wrong_code']);
    expect(await attempts(STRANGER)).toEqual(answers);
    expect((await partner.get('/partner')).status).toBe('approved');
  });

  it('closes the account of whoever has the code, and repeats its answer when that was lost', async () => {
    const partner = await service.partner();
    const code = await codeFor(partner.phone);
    const first = await request(`0 ${partner.phone.slice(3)}`, code, { key: 'k' });
    expect(first.status).toBe(200);
    expect(await request(partner.phone, code, { key: 'k' })).toEqual(first);
    expect((await partner.send('GET', '/partner')).status).toBe(401);
  });

  it('closes the open account of a number that also has a closed one', async () => {
    const old = await service.partner();
    await old.post(DELETION);
    const tokens = await service.nobody.post('/auth/otp/verify', {
      phone: old.phone,
      code: await codeFor(old.phone),
    });
    await request(old.phone, await codeFor(old.phone));
    expect((await service.admin.get(threadOf({ id: tokens.partnerId }))).closed).toBe(true);
  });

  it('tells the owner what blocks it, or that there is no account, and makes none', async () => {
    const partner = await service.partner();
    await service.admin.post(`/ops/partners/${partner.id}/adjustments`, { amount: 500, reason: 'Test' });
    expect((await request(partner.phone, await codeFor(partner.phone))).body.code).toBe('balance_unpaid');
    expect((await request(STRANGER, await codeFor(STRANGER))).body.code).toBe('no_account');
    expect(await rowsOf(service.db, sql`select 1 from partners where phone = ${STRANGER}`)).toEqual([]);
  });
});
