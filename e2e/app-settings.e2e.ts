import type { Page } from '@playwright/test';
import { LANGUAGES } from '@partner/domain/rules/partners';
import { threadOf } from '../backend/test/chat.ts';
import { button, openApp, openTab, shown, WORDS } from './support/app.ts';
import { attachPhoto, bubbles, write } from './support/chat.ts';
import { expect, test } from './support/fixtures.ts';
import { expectLegible } from './support/legibility.ts';

const row = (phone: Page, title: string) => phone.getByRole('button', { name: title });
const inDialog = (phone: Page, name: string) =>
  phone.getByRole('dialog').getByRole('button', { name, exact: true });
const words = WORDS.en.support;

test.afterEach(({ browser }) => Promise.all(browser.contexts().map((context) => context.close())));

test('the alert settings change a real offer’s alert, and they and the language outlast a restart', async ({
  browser,
  town,
}) => {
  const rider = await town.rider();
  const phone = await openApp(browser, town.url, { rider, position: rider.position, path: 'settings' });
  const heard: string[] = [];
  await phone.exposeFunction('note', (what: string) => heard.push(what));
  await phone.addInitScript(`
    HTMLMediaElement.prototype.play = () => note('sound');
    navigator.vibrate = (pattern) => pattern.length > 0 && note('vibration');`);

  await row(phone, words.settings.notifications).click();
  await phone.getByRole('switch', { name: words.notifications.sound }).click();
  await button(phone, 'Back').click();
  await row(phone, words.settings.language).click();
  await phone.getByRole('radio', { name: 'বাংলা' }).click();
  const { notifications, settings } = WORDS.bn.support;
  await expect(shown(phone, settings.language)).toBeVisible();

  await phone.goto('about:blank');
  await phone.goto(`${town.url}/app/settings/notifications`);
  const toggle = (name: string) => phone.getByRole('switch', { name });
  await expect(toggle(notifications.sound)).not.toBeChecked();
  await button(phone, notifications.test).click();
  await expect.poll(() => heard).toEqual(['vibration']);

  await toggle(notifications.vibration).click();
  await expect(shown(phone, notifications.silent)).toBeVisible();
  await toggle(notifications.sound).click();
  await expect(toggle(notifications.sound)).toBeChecked();
  await town.admin.createOrder();
  await expect.poll(() => heard).toEqual(['vibration', 'sound']);
});

test('deletion says what blocks it, then closes the account and leaves nothing on the phone', async ({
  browser,
  town,
}) => {
  const rider = await town.partner({ name: 'Sample Leaver' });
  const adjust = (amount: number) =>
    town.admin.post(`/ops/partners/${rider.id}/adjustments`, { amount, reason: 'Test' });
  await adjust(57_00);
  await rider.post('/support/messages', { body: 'A private matter' });
  const phone = await openApp(browser, town.url, { rider, path: 'support' });
  const stored = () => phone.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(stored).toContain('A private matter');

  await openTab(phone, 'Profile');
  await row(phone, words.settings.title).click();
  await row(phone, words.deletion.title).click();
  await expect(shown(phone, '₹57 is still to be paid to you')).toBeVisible();
  await expect(shown(phone, /under ₹100, so it is paid on Monday/)).toBeVisible();
  await expect(button(phone, words.deletion.action)).toBeHidden();
  await button(phone, words.deletion.openMethods).click();
  await expect(shown(phone, 'Add a method to withdraw')).toBeVisible();

  await adjust(-57_00);
  await button(phone, 'Back').click();
  await button(phone, words.deletion.action).click();
  await button(phone, words.deletion.confirm).click();
  await expect(phone).toHaveURL(/sign-in/);
  await expect(shown(phone, words.deletion.done)).toBeVisible();
  expect((await town.admin.get(threadOf(rider))).closed).toBe(true);
  await expect.poll(stored).not.toMatch(new RegExp(`A private matter|Sample Leaver|${rider.id}`));
});

test('before approval a partner can write to Support, sign out and delete the account', async ({
  browser,
  town,
}) => {
  const applicant = await openApp(browser, town.url, { rider: await town.applicant() });
  await button(applicant, 'Support').click();
  await write(applicant, 'When will I hear?');
  await expect(bubbles(applicant)).toContainText(['Sent ·']);
  await button(applicant, 'Back').click();
  await button(applicant, words.settings.title).click();
  await row(applicant, words.signOut.action).click();
  await inDialog(applicant, words.signOut.action).click();
  await expect(applicant).toHaveURL(/sign-in/);

  const rider = await town.newcomer();
  const newcomer = await openApp(browser, town.url, { rider });
  await button(newcomer, words.settings.title).click();
  await row(newcomer, words.deletion.title).click();
  await button(newcomer, words.deletion.action).click();
  await button(newcomer, words.deletion.confirm).click();
  await expect(newcomer).toHaveURL(/sign-in/);
  expect((await town.admin.get(threadOf(rider))).closed).toBe(true);
});

for (const language of LANGUAGES) {
  test(`Support, Profile and Settings are legible at 320 px with large text (${language})`, async ({
    browser,
    town,
  }) => {
    const { support, common } = WORDS[language];
    const { chat, settings, deletion } = support;
    const rider = await town.rider(undefined, {
      name: 'Sample Mohammad Abdur Rahaman Chowdhury',
      vehicleType: 'motorbike',
      vehicleNumber: 'WB 66 AB 1234',
    });
    const order = await town.admin.createOrder();
    await rider.carry(order);
    await rider.setOnline(false);
    const phone = await openApp(browser, town.url, { rider, language, cramped: true, path: 'support' });
    const check = async (screen: string, text: string | RegExp) => {
      await expect(shown(phone, text).last()).toBeVisible();
      await expectLegible(phone, screen);
    };
    const back = () => button(phone, common.back).click();

    await check('empty chat', chat.emptyTitle);
    await rider.post(`/orders/${order.id}/issues`, { reason: 'customer_unavailable', note: 'গেটে তালা' });
    await town.admin.post(`${threadOf(rider)}/messages`, {
      body: `https://example.org/${'long'.repeat(12)}`,
    });
    await button(phone, chat.attach).click();
    await check('attach', chat.linkOrder);
    await button(phone, chat.linkOrder).click();
    await check('order picker', new RegExp(order.code));
    await phone.getByRole('radio').click();
    await attachPhoto(phone, language);
    await check('chat with a full draft', /example\.org/);
    await phone.route(
      '**/support/messages',
      (route) => route.fulfill({ status: 422, json: { code: 'image_damaged' } }),
      { times: 1 },
    );
    await write(phone, 'ছবি দেখুন', language);
    await check('failed message', new RegExp(chat.failed));
    await button(phone, common.retry).click();
    await expect
      .poll(async () => (await rider.get('/support/messages')).items[0])
      .toMatchObject({
        body: 'ছবি দেখুন',
        orderId: order.id,
        imageUrl: expect.any(String),
      });

    await openTab(phone, common.tabs.Profile);
    await check('profile', support.profile.vehicleNumber);
    await row(phone, settings.title).click();
    await check('settings', deletion.title);
    await row(phone, settings.language).click();
    await check('language', language === 'en' ? 'বাংলা' : 'English');
    await back();
    await row(phone, settings.notifications).click();
    for (const toggle of await phone.getByRole('switch').all()) await toggle.click();
    await check('notifications', support.notifications.silent);
    await back();
    await row(phone, support.signOut.action).click();
    await check('sign out', support.signOut.text);
    await inDialog(phone, common.cancel).click();
    await row(phone, deletion.title).click();
    await check('deletion blocked', deletion.blocked);
    await town.admin.post(`/ops/partners/${rider.id}/adjustments`, { amount: -57_00, reason: 'Test' });
    await button(phone, deletion.action).click();
    await check('deletion dialog', deletion.confirmTitle);
  });
}
