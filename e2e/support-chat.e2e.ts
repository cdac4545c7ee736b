import { randomBytes } from 'node:crypto';
import type { Locator, Page } from '@playwright/test';
import { MINUTE } from '@partner/domain/rules/time';
import sharp from 'sharp';
import { wrongCode } from '../backend/test/actors.ts';
import { threadOf } from '../backend/test/chat.ts';
import { button, openApp, openTab, shown, WORDS } from './support/app.ts';
import { attachPhoto, bubbles, bubbleTexts, chooseFile, messageBox, write } from './support/chat.ts';
import { act, card, expectReadable, loseNextReply } from './support/desk.ts';
import { expect, openConsole, test } from './support/fixtures.ts';
import { expectLegible } from './support/legibility.ts';

const { chat } = WORDS.en.support;
const HELPLINE = '9832055500';

const deskBodies = (desk: Page) => desk.getByRole('log').locator('article p.whitespace-pre-wrap');
const widthOf = (image: Locator) => image.evaluate((element: HTMLImageElement) => element.naturalWidth);

async function reply(desk: Page, text: string) {
  await desk.getByLabel('Reply').fill(text);
  await button(desk, 'Send').click();
  await expect(desk.getByLabel('Reply')).toHaveValue('');
}

test.afterEach(({ browser, context }) =>
  Promise.all(browser.contexts().map((other) => other !== context && other.close())),
);

test('acceptance check 12: a message with a photo appears, and the agent console receives it', async ({
  browser,
  page: desk,
  town,
}) => {
  const rider = await town.partner({ name: 'Sample Writer' });
  await desk.addInitScript(() => {
    const { start } = OscillatorNode.prototype;
    OscillatorNode.prototype.start = function (when) {
      document.documentElement.dataset.chimed = 'yes';
      start.call(this, when);
    };
  });
  await openConsole(desk, '/support/', await town.staffAccount('support'));
  const phone = await openApp(browser, town.url, { rider, path: 'support' });
  await expect(shown(phone, chat.emptyTitle)).toBeVisible();
  await desk.getByRole('button', { name: 'Waiting' }).click();
  await desk.evaluate(() => delete document.documentElement.dataset.chimed);

  await attachPhoto(phone);
  await write(phone, 'The bag is torn');
  await expect(bubbles(phone)).toHaveText([/^The bag is tornSent · Today/]);
  await expect.poll(() => widthOf(bubbles(phone).locator('img').first())).toBe(640);

  await expect(desk.locator('html')).toHaveAttribute('data-chimed');
  const row = desk.getByRole('link', { name: /Sample Writer.*The bag is torn/ });
  await expect(row).toBeVisible();
  await expectReadable(desk);
  await row.click();
  await expect(deskBodies(desk)).toHaveText(['The bag is torn']);
  await expect.poll(() => widthOf(desk.getByAltText('Photo from the partner'))).toBe(640);

  await test.step('the reply, with a photo far over 1 MB, waits unread until the chat is opened', async () => {
    await openTab(phone, 'Profile');
    const raw = { width: 2400, height: 1200, channels: 3 } as const;
    const large = await sharp(randomBytes(2400 * 1200 * 3), { raw })
      .jpeg({ quality: 95 })
      .toBuffer();
    expect(large.length).toBeGreaterThan(2_000_000);
    await chooseFile(desk, 'Add a photo', large);
    await reply(desk, 'Use a bag like this');
    await openTab(phone, 'Support, 1 unread');
    await expect.poll(() => bubbleTexts(phone)).toEqual(['The bag is torn', 'Use a bag like this']);
    await expect(button(phone, chat.openPhoto)).toHaveCount(2);
    await expect(phone.getByRole('tab', { name: 'Support', exact: true })).toBeVisible();
  });

  await test.step('markup, Bengali and emoji stay text on both sides', async () => {
    const texts = [
      '<img src=x onerror="document.title=1"> <b>b</b> &amp; {{code}}',
      'র‍্যাপার ছেঁড়া 👨‍👩‍👧🛵',
    ] as const;
    await write(phone, texts[0]);
    await expect(deskBodies(desk)).toHaveCount(3);
    await write(phone, texts[1]);
    await expect(deskBodies(desk)).toHaveCount(4);
    await reply(desk, texts.join(' '));
    const expected = [...texts, texts.join(' ')];
    await expect.poll(async () => (await deskBodies(desk).allTextContents()).slice(2)).toEqual(expected);
    await expect.poll(async () => (await bubbleTexts(phone)).slice(-3)).toEqual(expected);
    for (const page of [phone, desk]) await expect(page.locator('img[src="x"], b')).toHaveCount(0);
  });

  await test.step('an over-long message is refused on both sides, and the draft is kept', async () => {
    const long = 'ক'.repeat(2001);
    await write(phone, long);
    await expect(phone.getByRole('alert').filter({ hasText: '2,000 characters' })).toBeVisible();
    await expect(messageBox(phone)).toHaveValue(long);
    await expect
      .poll(() => phone.evaluate((text) => JSON.stringify(localStorage).includes(text), long))
      .toBe(true);
    await phone.reload();
    await expect(messageBox(phone)).toHaveValue(long);

    await desk.getByLabel('Reply').fill(long);
    await button(desk, 'Send').click();
    await expect(desk.getByRole('alert').filter({ hasText: '2,000 characters' })).toBeVisible();
    await desk.getByRole('link', { name: 'Back to the inbox' }).click();
    await expect(desk.getByText('Choose a thread')).toBeVisible();
    await desk.goBack();
    await expect(desk.getByLabel('Reply')).toHaveValue(long);
    expect((await rider.get('/support/messages')).items).toHaveLength(5);
  });
});

test('no message is doubled by a lost reply, or lost or reordered by a broken connection', async ({
  browser,
  page: desk,
  town,
}) => {
  const rider = await town.partner();
  await openConsole(desk, `/support/?partner=${rider.id}`);
  const phone = await openApp(browser, town.url, { rider, path: 'support' });
  const bothShow = async (texts: string[]) => {
    await expect(deskBodies(desk)).toHaveText(texts);
    await expect.poll(() => bubbleTexts(phone)).toEqual(texts);
  };

  await loseNextReply(phone, '**/messages');
  const retried = phone.waitForResponse(
    (answer) => answer.request().method() === 'POST' && answer.url().endsWith('/messages'),
  );
  await write(phone, 'P1');
  await retried;
  await loseNextReply(desk, '**/messages');
  await desk.getByLabel('Reply').fill('A1');
  await button(desk, 'Send').click();
  await expect(desk.getByText('The server did not answer')).toBeVisible();
  await button(desk, 'Send').click();
  await expect(desk.getByLabel('Reply')).toHaveValue('');
  await bothShow(['P1', 'A1']);

  await phone.context().setOffline(true);
  await write(phone, 'P2');
  await attachPhoto(phone);
  await write(phone, 'P3');
  await expect(shown(phone, chat.waiting)).toHaveCount(2);
  await expect(shown(phone, WORDS.en.common.noSignal)).toBeVisible();
  await reply(desk, 'A2');
  await reply(desk, 'A3');
  expect(await bubbleTexts(phone)).toEqual(['P1', 'A1', 'P2', 'P3']);

  await desk.context().setOffline(true);
  await expect(desk.getByRole('banner').getByText('Live')).toBeHidden();
  await phone.context().setOffline(false);
  const all = ['P1', 'A1', 'A2', 'A3', 'P2', 'P3'];
  await expect.poll(() => bubbleTexts(phone)).toEqual(all);
  await expect(shown(phone, /^Sent ·/)).toHaveCount(3);
  expect(await deskBodies(desk).allTextContents()).not.toContain('P2');
  await desk.context().setOffline(false);
  await bothShow(all);
});

test('a locked step opens the chat on its order, and the agent unlocks it from there', async ({
  browser,
  page: desk,
  town,
}) => {
  const rider = await town.rider();
  const order = await town.admin.createOrder();
  await rider.carry(order, 'at_drop');
  await rider.post(`/orders/${order.id}/issues`, { reason: 'customer_unavailable' });
  for (let tries = 0; tries < 3; tries++)
    await rider.step(order, 'delivered', { code: wrongCode(order.deliveryOtp) });

  const phone = await openApp(browser, town.url, { rider, position: rider.position, path: 'order' });
  await button(phone, WORDS.en.delivery.locked.support).click();
  await expect(shown(phone, WORDS.en.support.issue.customer_unavailable)).toBeVisible();
  await write(phone, 'The code is locked');
  await expect(bubbles(phone).filter({ hasText: 'The code is locked' })).toContainText(`Order ${order.code}`);

  await openConsole(desk, `/support/?partner=${rider.id}`, await town.staffAccount('support'));
  await expect(card(desk, 'Linked order')).toContainText(order.code);
  await expectReadable(desk);
  await act(desk, 'Unlock', 'Spoke to the customer');
  await act(desk, 'Resolve', 'The customer is home');
  expect(await town.admin.order(order)).toMatchObject({ locked: false, attention: [] });
  await button(desk, 'No reply needed').click();
  await expect(button(desk, 'No reply needed')).toBeHidden();
  expect((await rider.get('/support/thread')).waitingSince).toBeNull();
  await desk.setViewportSize({ width: 360, height: 740 });
  await expectReadable(desk);
});

test('a long thread opens at its end and pages back, and the helpline is offered after five minutes', async ({
  browser,
  town,
}) => {
  const rider = await town.partner();
  for (let n = 1; n <= 60; n++) await town.admin.post(`${threadOf(rider)}/messages`, { body: `Line ${n}` });
  await town.admin.ok('PUT', '/ops/settings', { helpline: HELPLINE });
  const phone = await openApp(browser, town.url, { rider, path: 'support' });
  await expect(shown(phone, 'Line 60')).toBeInViewport();
  // The room that is left above a keyboard.
  await phone.setViewportSize({ width: 360, height: 440 });
  await expect(shown(phone, 'Line 60')).toBeInViewport();
  await phone.setViewportSize({ width: 360, height: 740 });

  const scrollUpTo = (target: Locator) =>
    expect(async () => {
      await phone.mouse.move(180, 300);
      await phone.mouse.wheel(0, -2000);
      await expect(target).toBeInViewport({ timeout: 500 });
    }).toPass();
  await scrollUpTo(button(phone, chat.earlier));
  await button(phone, chat.earlier).click();
  await expect(button(phone, chat.earlier)).toBeHidden();
  await expect(shown(phone, 'Line 11')).toBeInViewport();
  await scrollUpTo(shown(phone, 'Line 1'));

  await write(phone, 'Anyone there?');
  await expect(shown(phone, /^Sent ·/)).toBeInViewport();
  await expect(shown(phone, chat.unanswered)).toBeHidden();

  // The demo's clock cannot be moved, so the wait that it reports is lengthened on the way.
  await phone.route('**/support/thread', async (route) => {
    const json = await (await route.fetch()).json();
    json.waitingSince &&= new Date(Date.parse(json.waitingSince) - 5 * MINUTE).toISOString();
    await route.fulfill({ json });
  });
  await write(phone, 'Hello?');
  await expect(shown(phone, chat.unanswered)).toBeVisible();
  await expect(button(phone, chat.callHelpline)).toHaveCount(2);
  await expect(shown(phone, 'Hello?')).toBeInViewport();
  await expectLegible(phone, 'unanswered');
  await town.admin.post(`${threadOf(rider)}/messages`, { body: 'Here now' });
  await expect(shown(phone, 'Here now')).toBeInViewport();
  await expect(shown(phone, chat.unanswered)).toBeHidden();
  await phone.unrouteAll({ behavior: 'ignoreErrors' });
  await town.admin.ok('PUT', '/ops/settings', { helpline: null });
});
