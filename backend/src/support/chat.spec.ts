import { MINUTE } from '@partner/domain/rules/time';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { Rider } from '../../test/actors.ts';
import { formWith, samplePhoto, threadOf } from '../../test/chat.ts';
import { useService } from '../../test/service.ts';

const service = useService();
const MESSAGES = '/support/messages';
const say = (partner, body, options?) => partner.post(MESSAGES, { body }, options);
const reply = (partner, body) => service.admin.post(`${threadOf(partner)}/messages`, { body });
const bodies = async (partner) => (await partner.get(MESSAGES)).items.map(({ body }) => body);

describe('a message', () => {
  it('reaches staff with its photo, which only they and its owner can open', async () => {
    const [partner, other, agent] = [
      await service.partner(),
      await service.partner(),
      await service.staff('support'),
    ];
    const desk = await agent.connect();
    const sent = await partner.post(MESSAGES, formWith({ body: 'Torn bag' }, 'image', await samplePhoto()));

    expect(await desk.next('ops:changed')).toContain('support');
    expect((await agent.get(`${threadOf(partner)}/messages`)).items).toEqual([{ ...sent, author: null }]);
    expect(sent).toMatchObject({
      threadId: partner.id,
      senderRole: 'partner',
      body: 'Torn bag',
      orderId: null,
    });
    const photo = sent.imageUrl.replace('/api', '');
    expect(await sharp(await agent.get(photo)).metadata()).toMatchObject({ width: 640, height: 480 });
    const statuses = [partner, other, service.nobody].map(
      async (caller) => (await caller.send('GET', photo)).status,
    );
    expect(await Promise.all(statuses)).toEqual([200, 404, 401]);
    expect(await bodies(other)).toEqual([]);
  });

  it('from an agent arrives live, and never names the agent', async () => {
    const [partner, agent] = [await service.partner(), await service.staff('support', 'night.desk')];
    const phone = await partner.connect();
    const sent = await agent.post(
      `${threadOf(partner)}/messages`,
      formWith({}, 'image', await samplePhoto()),
    );

    expect(sent.author).toBe('night.desk');
    expect(await phone.next('support:message')).toMatchObject({ id: sent.id, senderRole: 'agent', body: '' });
    expect((await partner.send('GET', sent.imageUrl.replace('/api', ''))).status).toBe(200);
    await partner.get(MESSAGES);
    expect(JSON.stringify(partner.heard)).not.toContain('night.desk');
  });

  it.each([
    '<img src=x onerror=alert(1)> <b>bold</b> &amp;',
    'র‍্যাপার ছেঁড়া, গ্রাহক ফোন ধরছেন না।',
    '👨‍👩‍👧 🛵🇮🇳',
    "'); drop table partners; -- 100% \\ {{code}}",
    'one\n\n  two',
  ])('arrives as typed, as JSON and in a form: %s', async (text) => {
    const partner = await service.partner();
    await say(partner, text);
    await partner.post(MESSAGES, formWith({ body: text }, 'image', await samplePhoto()));
    expect(await bodies(partner)).toEqual([text, text]);
  });

  it('may have 2,000 characters, an emoji and a line end counting as one each', async () => {
    const partner = await service.partner();
    const longest = `${'😀\n'.repeat(999)}অআ`;
    await partner.post(MESSAGES, formWith({ body: longest }, 'image', await samplePhoto()));
    expect(await bodies(partner)).toEqual([longest]);
  });

  it.each([
    [{ body: 'ক'.repeat(2001) }, { body: 'message_too_long' }],
    [{ body: ' \n ' }, { body: 'empty_message' }],
    [{}, { body: 'empty_message' }],
    [{ body: 'a\u0000b' }, { body: 'invalid' }],
    [{ body: 'Hello', orderId: '42' }, { orderId: 'invalid' }],
  ])('is refused with its cause, and nothing is stored (%#)', async (body, causes) => {
    const partner = await service.partner();
    expect(await partner.send('POST', MESSAGES, body)).toMatchObject({ status: 400, body: { causes } });
    expect(await bodies(partner)).toEqual([]);
  });

  it('is refused whole when its file is no photo', async () => {
    const partner = await service.partner();
    const answer = await partner.send('POST', MESSAGES, formWith({ body: 'See' }, 'image', 'plain text'));
    expect(answer.body.code).toBe('image_not_a_photo');
    expect(await bodies(partner)).toEqual([]);
  });

  it('is stored once, however it is retried', async () => {
    const partner = await service.partner();
    const phone = await partner.connect();
    const answers = await Promise.all([
      say(partner, 'Once', { key: 'k1' }),
      say(partner, 'Once', { key: 'k1' }),
      phone.emitWithAck('support:send', { body: 'Once', clientId: 'k1' }),
    ]);
    expect(new Set(answers.map(({ id }) => id)).size).toBe(1);
    expect((await partner.get(MESSAGES)).items).toMatchObject([{ body: 'Once', clientId: 'k1', number: 1 }]);
  });

  it('gets the same refusal over the socket as over HTTP', async () => {
    const partner = await service.partner();
    const tooLong = { body: 'a'.repeat(2001) };
    const overHttp = await partner.send('POST', MESSAGES, tooLong);
    expect(await (await partner.connect()).emitWithAck('support:send', tooLong)).toEqual(overHttp.body);
    const desk = await service.admin.connect();
    expect((await desk.emitWithAck('support:send', { body: 'Hello' })).code).toBe('forbidden');
  });

  it('is limited to 60 a minute, and a retry of a stored one still answers', async () => {
    const partner = await service.partner();
    for (let n = 0; n < 60; n++) await say(partner, `Message ${n}`, { key: `k${n}` });
    expect((await partner.send('POST', MESSAGES, { body: 'More' })).status).toBe(429);
    expect((await say(partner, 'Message 59', { key: 'k59' })).number).toBe(60);
    service.clock.advance(MINUTE);
    expect((await say(partner, 'More')).number).toBe(61);
  });

  it.each(['registering', 'pending', 'rejected', 'suspended'])('can be sent while %s', async (status) => {
    const partner = await service.partner({ status });
    await say(partner, 'Help');
    expect(await bodies(partner)).toEqual(['Help']);
  });

  it('still goes from a replaced phone, which can no longer read the thread', async () => {
    const old = await service.partner();
    const current = await new Rider(service.url).signIn(old.phone);
    await say(old, 'Written without signal');
    expect((await old.send('GET', MESSAGES)).body.code).toBe('session_replaced');
    expect(await bodies(current)).toEqual(['Written without signal']);
  });
});

describe('a linked order', () => {
  it('must be one that the partner has carried', async () => {
    const [rider, other] = [await service.rider(), await service.partner()];
    const order = await service.admin.createOrder();
    await rider.carry(order);
    const about = { body: 'About this', orderId: order.id };
    expect(await rider.post(MESSAGES, about)).toMatchObject({ orderId: order.id, orderCode: order.code });
    expect((await other.send('POST', MESSAGES, about)).status).toBe(404);
    expect((await service.admin.send('POST', `${threadOf(other)}/messages`, about)).status).toBe(404);
  });

  it('opens the thread when an issue is reported, once for a repeated report', async () => {
    const rider = await service.rider();
    const order = await service.admin.createOrder();
    await rider.carry(order, 'at_pickup');
    const report = () =>
      rider.post(
        `/orders/${order.id}/issues`,
        { reason: 'seller_closed', note: 'Shutter down' },
        { key: 'k' },
      );
    await report();
    await report();
    expect((await rider.get(MESSAGES)).items).toMatchObject([
      { issue: 'seller_closed', body: 'Shutter down', orderId: order.id, senderRole: 'partner' },
    ]);
    expect(await service.admin.get(threadOf(rider))).toMatchObject({
      activeOrderId: order.id,
      waitingSince: expect.any(String),
    });
  });
});

describe('the thread', () => {
  it('pages with no gap or repeat when both sides write at once and the clock goes back', async () => {
    const partner = await service.partner();
    await say(partner, 'First');
    service.clock.advance(-MINUTE);
    await Promise.all(Array.from({ length: 24 }, (_, n) => (n % 2 ? say : reply)(partner, `Message ${n}`)));
    service.clock.advance(MINUTE);

    const numbers = [];
    let cursor = '';
    do {
      const page = await partner.get(`${MESSAGES}?limit=10${cursor && `&cursor=${cursor}`}`);
      numbers.push(...page.items.map(({ number }) => number));
      cursor = page.nextCursor;
      await reply(partner, 'Written between pages');
    } while (cursor);
    expect(numbers).toEqual(Array.from({ length: 25 }, (_, index) => 25 - index));
  });

  it('counts replies as unread until the partner has seen them', async () => {
    const partner = await service.partner();
    const read = async (number) => (await partner.post('/support/read', { number })).unread;
    expect(await partner.get('/support/thread')).toEqual({ unread: 0, waitingSince: null });
    await say(partner, 'Question');
    const first = await reply(partner, 'One');
    await reply(partner, 'Two');
    expect((await partner.get('/support/thread')).unread).toBe(2);
    expect([await read(first.number), await read(1), await read(99)]).toEqual([1, 1, 0]);
    await reply(partner, 'Three');
    expect((await partner.get('/support/thread')).unread).toBe(1);
  });
});

describe('the inbox', () => {
  const listed = async (state, partners) =>
    (await service.admin.get(`/ops/support/threads?state=${state}&limit=1000`)).items
      .map(({ partnerId }) => partners.findIndex(({ id }) => id === partnerId))
      .filter((index) => index >= 0);

  it('puts the longest wait first, and writing again does not lose the place', async () => {
    const partners = [await service.partner(), await service.partner(), await service.partner()];
    const before = await service.admin.get('/ops/support/summary');
    let last;
    for (const index of [1, 2, 0, 1]) {
      service.clock.advance(MINUTE);
      last = await say(partners[index], 'Hello?');
    }
    expect(await listed('waiting', partners)).toEqual([1, 2, 0]);
    expect(await service.admin.get('/ops/support/summary')).toEqual({
      waiting: before.waiting + 3,
      latestAt: last.sentAt,
    });

    await reply(partners[1], 'Here');
    expect([await listed('waiting', partners), await listed('answered', partners)]).toEqual([[2, 0], [1]]);
    expect((await partners[1].get('/support/thread')).waitingSince).toBeNull();
  });

  it('keeps a thread waiting when the agent dismissed it without seeing the newest message', async () => {
    const partner = await service.partner();
    const dismiss = async ({ number }) =>
      (await service.admin.post(`${threadOf(partner)}/answered`, { number })).waitingSince;
    const thanks = await say(partner, 'Thanks');
    const question = await say(partner, 'One more thing');
    expect(await dismiss(thanks)).toBe(thanks.sentAt);
    expect(await dismiss(question)).toBeNull();
  });
});
