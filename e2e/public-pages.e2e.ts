import type { Page, Request } from '@playwright/test';
import { north, PICKUP } from '../backend/test/actors.ts';
import { expectAccessible } from './support/axe.ts';
import { card, expectReadable, loseNextReply, press } from './support/desk.ts';
import { expect, test } from './support/fixtures.ts';

const BUDGET_BYTES = 250_000;

test.use({ viewport: { width: 360, height: 740 }, hasTouch: true });

const headline = (page: Page) => page.getByRole('heading', { level: 1 });
const marker = (page: Page) => page.locator('.pin-partner');

/** Gives a check of all that the page has fetched so far: its weight, its hosts and its referrers. */
function watchTraffic(page: Page, origin: string) {
  const requests: Request[] = [];
  page.on('requestfinished', (request) => requests.push(request));
  return async () => {
    const files = requests.filter((request) => !request.url().includes('/api/'));
    const sizes = await Promise.all(files.map((request) => request.sizes()));
    const bytes = sizes.reduce((sum, size) => sum + size.responseBodySize, 0);
    test.info().annotations.push({ type: 'bytes', description: String(bytes) });
    expect(bytes).toBeGreaterThan(50_000);
    expect(bytes).toBeLessThanOrEqual(BUDGET_BYTES);
    expect(requests.filter((request) => !request.url().startsWith(origin))).toEqual([]);
    for (const request of requests) expect((await request.headerValue('referer')) ?? '').not.toContain('?t=');
    await expect(page.locator('meta[name=referrer]')).toHaveAttribute('content', 'no-referrer');
  };
}

test('a tracking page left open shows the partner only from accept to the end', async ({ page, town }) => {
  const rider = await town.rider(north(PICKUP, -1500), {
    vehicleType: 'scooter',
    vehicleNumber: 'WB 66 AB 1234',
  });
  const order = await town.admin.createOrder({ dropArea: 'Mokdumpur' });
  const expectLight = watchTraffic(page, town.url);
  await page.goto(order.trackingUrl);
  await expect(headline(page)).toHaveText('Finding a delivery partner');
  await expect(card(page, 'Delivery code')).toContainText(order.deliveryOtp);
  await expect(page.getByRole('img', { name: 'Your address' })).toBeVisible();
  await expect(marker(page)).toHaveCount(0);

  await rider.accept();
  await expect(card(page, 'Delivery partner')).toContainText(
    /Scooter · WB 66 AB 1234Position updated \d+ s ago/,
  );
  const belowSeller = async () =>
    (await marker(page).boundingBox())!.y - (await page.locator('.pin-pickup').boundingBox())!.y;
  expect(await belowSeller()).toBeGreaterThan(40);
  await expectReadable(page);
  for (const stage of ['at_pickup', 'picked_up']) await rider.step(order, stage);
  await rider.ping(north(PICKUP, 2000));
  await expect.poll(belowSeller).toBeLessThan(0);

  await press(page, 'বাংলা');
  await expect(headline(page)).toHaveText('আপনার জিনিস আসছে');
  await expect(page.getByRole('definition').last()).toHaveText('মকদুমপুর');
  await expect(page.locator('html')).toHaveAttribute('lang', 'bn');
  await expectReadable(page);
  await expectLight();

  for (const stage of ['at_drop', 'delivered']) await rider.step(order, stage);
  await expect(headline(page)).toHaveText('ডেলিভারি হয়েছে');
  await expect(marker(page)).toHaveCount(0);
  await expect(page.getByText(order.deliveryOtp, { exact: true })).toHaveCount(0);
  await page.reload();
  await expect(headline(page)).toHaveText('ডেলিভারি হয়েছে');
});

test('without a connection the page says how old it is, keeps the code and drops the position', async ({
  page,
  town,
}) => {
  const rider = await town.rider();
  const order = await town.admin.createOrder();
  await rider.carry(order, 'picked_up');
  await page.clock.install({ time: Date.now() + 3_600_000 });
  await page.goto(`${order.trackingUrl}.`);
  await expect(page.getByText(/^Position updated \d+ s ago/)).toBeVisible();
  await expect(marker(page)).toBeVisible();

  await page.context().setOffline(true);
  await page.clock.fastForward('02:10');
  await expect(page.getByText('Not up to date. Last updated 2 min ago.')).toBeVisible();
  await expect(marker(page)).toHaveCount(0);
  await expect(card(page, 'Delivery code')).toContainText(order.deliveryOtp);
  await expectReadable(page);

  await town.admin.act(order, 'cancel');
  await page.context().setOffline(false);
  await expect(headline(page)).toHaveText('This order was cancelled');
  await expect(page.getByText('Not up to date')).toHaveCount(0);

  await page.goto(order.trackingUrl.slice(0, -3));
  await expect(headline(page)).toHaveText('This link does not open an order');
  await expectReadable(page);
});

test.describe('on a phone set to Bengali', () => {
  test.use({ locale: 'bn-IN' });

  test('the slip names who is coming, confirms the pickup, and takes a return', async ({ page, town }) => {
    const rider = await town.rider();
    const order = await town.admin.createOrder();
    const expectLight = watchTraffic(page, town.url);
    await page.goto(order.sellerUrl);
    await expect(card(page, 'পিকআপ কোড')).toContainText(order.pickupCode);
    await expect(page).toHaveTitle(`অর্ডার ${order.code}`);

    await rider.carry(order, 'at_pickup');
    await expect(card(page, 'ডেলিভারি পার্টনার')).toHaveText('Sample Partnerসাইকেল');
    await expectReadable(page);
    await expectLight();
    await press(page, 'English');
    await rider.step(order, 'picked_up');
    await expect(headline(page)).toHaveText('Pickup confirmed');
    await expect(card(page, 'Pickup code')).toHaveCount(0);

    await town.admin.act(order, 'cancel');
    await press(page, 'I have the goods back');
    await expect(page.getByText('Have you counted 5 items?')).toBeVisible();
    await expectAccessible(page);
    await page.route('**/return', (route) => route.abort(), { times: 1 });
    await press(page, 'Yes, confirm the return');
    await expect(page.getByRole('main').getByRole('alert')).toContainText('could not be confirmed');
    await loseNextReply(page, '**/return');
    await press(page, 'Yes, confirm the return');
    await expect(headline(page)).toHaveText('Return confirmed');
    expect((await rider.state()).returnOrder).toBeNull();
  });
});
