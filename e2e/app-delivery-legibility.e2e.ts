import { expect } from '@playwright/test';
import { LANGUAGES } from '@partner/domain/rules/partners';
import { DROP, PICKUP, wrongCode } from '../backend/test/actors.ts';
import { button, WORDS } from './support/app.ts';
import { test } from './support/delivery.ts';
import { expectLegible, unfitText } from './support/legibility.ts';

const WORDY_ORDER = {
  sellerName: 'Sample Annapurna Grocery and General Stores',
  pickupArea: 'Sarbamangalapally',
  dropArea: 'English Bazar Block Office',
  dropAddress: 'Second floor, the blue gate behind the primary school, past the water tank',
  note: 'Ring the bell twice',
  itemsCount: 24,
  tripKm: 12.3,
};

for (const language of LANGUAGES) {
  test(`the delivery screens are legible at 320 px with large text, in ${language}`, async ({
    courier,
    town,
  }) => {
    const partner = await courier({ language, cramped: true });
    const { page } = partner;
    const { common, dashboard, delivery } = WORDS[language];
    const check = async (text: string) => {
      await partner.sees(text);
      await expectLegible(page, text);
    };

    await check(dashboard.goOnline);
    await expect(page.getByText(dashboard.earnedToday)).toHaveCSS('font-size', '21px');
    await partner.tap(dashboard.goOnline);
    await check(dashboard.disclosure.title);
    await partner.tap(dashboard.disclosure.agree);
    await partner.sees(dashboard.online);
    let order = await town.admin.createOrder(WORDY_ORDER);
    await check(delivery.offer.accept);
    await partner.accept();
    await page.getByText(delivery.details.more).click();
    await check(delivery.details.less);
    await partner.tap(delivery.map.larger);
    await check(delivery.details.more);
    await partner.tap(delivery.map.smaller);
    await partner.tap(delivery.action.at_pickup);
    await check(delivery.tooFar.text);
    await partner.tap(delivery.tooFar.keepRiding);
    await partner.tap(delivery.safety.title);
    await check(delivery.safety.text);
    await partner.tap(common.close);
    await partner.tap(delivery.stop.issue);
    await check(delivery.issue.title);
    await partner.tap(delivery.handBack.offer);
    await check(delivery.handBack.title);
    await partner.tap(delivery.handBack.keep);

    await partner.loseSignal();
    await partner.arrive('at_pickup', PICKUP);
    await partner.tap(delivery.action.picked_up);
    await check(delivery.code.unchecked);
    await partner.tap(common.close);
    await partner.saveCode('picked_up', wrongCode(order.pickupCode));
    await check(delivery.saved.title);
    await partner.regainSignal();
    await check(delivery.sendToOffice);
    await partner.giveCode('picked_up', order.pickupCode);
    await partner.arrive('at_drop', DROP);
    await expect.poll(async () => (await town.admin.order(order)).status).toBe('at_drop');
    for (let tries = 0; tries < 3; tries++)
      await partner.rider.step(order, 'delivered', { code: wrongCode(order.deliveryOtp) });
    await check(delivery.locked.title);
    await partner.tap(common.back);
    await check(dashboard.needsYou);
    await town.admin.act(order, 'confirm', { stage: 'delivered' });
    await check('+₹123.40');
    await partner.tap(common.done);

    order = await town.admin.createOrder(WORDY_ORDER);
    await partner.accept();
    for (const stage of ['at_pickup', 'picked_up']) await partner.rider.step(order, stage);
    await town.admin.act(order, 'fail');
    await check(delivery.outcome.failed);
    await button(page, delivery.outcome.showWayBack).last().click();
    await check(delivery.returnHelp);
    await partner.tap(common.back);
    await check(dashboard.thisWeek);
    await page.goto(`${town.url}/app/readiness`);
    await check(dashboard.readiness.test);
  });
}

test('the legibility check notices clipped, overlapping and broken text', async ({ page }) => {
  await page.setContent(`
    <p style="width: 30px; overflow: hidden; white-space: nowrap">Mangalbari</p>
    <p style="width: 30px; overflow-wrap: anywhere">Sahapur</p>
    <p>Mirchak <span style="margin-left: -40px">Kotwali</span></p>
    <p style="height: 10px; overflow: auto">This one only scrolls</p>`);
  expect(await unfitText(page)).toEqual([
    '"Mangalbari" is clipped',
    '"Sahapur" is broken across lines',
    '"Kotwali" overlaps "Mirchak"',
  ]);
});
