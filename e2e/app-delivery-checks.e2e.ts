import { expect } from '@playwright/test';
import { DROP, north, PICKUP, wrongCode } from '../backend/test/actors.ts';
import { button, moveTo, openTab, shown } from './support/app.ts';
import { test } from './support/delivery.ts';

test('check 3: with location denied the toggle stays off, and the app says why', async ({ courier }) => {
  const { page, rider } = await courier({ position: undefined });
  const toggle = page.getByRole('switch', { name: 'Online' });
  await toggle.click();
  await button(page, 'Agree and continue').click();

  await expect(page.getByRole('heading', { name: /Location permission/ })).toBeVisible();
  await button(page, 'Not now').click();
  await expect(toggle).not.toBeChecked();
  await expect(shown(page, 'Go online to receive orders')).toBeVisible();
  expect((await rider.state()).partner.online).toBe(false);
});

test('checks 4 and 5: an order 3 km away is offered over any screen for 30 s, then expires', async ({
  courier,
  town,
}) => {
  // The phone's clock is ten minutes fast, which must not shorten the countdown.
  const partner = await courier({
    position: north(PICKUP, -3000),
    prepare: (page) => page.clock.setSystemTime(Date.now() + 600_000),
  });
  const { page } = partner;
  await partner.goOnline();
  await partner.sees('Tracking stops when the app is closed');
  await openTab(page, 'Earnings');
  const order = await town.admin.createOrder();

  const offer = page.getByRole('dialog', { name: 'New order' });
  // The offer is made with the order itself. How soon it shows is the benchmark's to time.
  expect(order.offers).toMatchObject([{ state: 'pending', pickupDistanceM: 3000 }]);
  await expect(offer.getByRole('timer')).toHaveText(/^(30|[12]\d)$/);
  for (const text of [
    '₹57',
    '₹25 base + 4.0 km × ₹8',
    'Mirchak',
    '3.0 km away',
    'Narayanpur',
    '4.0 km trip',
  ]) {
    await expect(offer).toContainText(text);
  }
  await expect(offer).not.toContainText('Sample');

  // Escape is what Android's back button sends.
  await page.keyboard.press('Escape');
  await expect(offer.getByRole('timer')).toHaveText(/^[1-5]$/, { timeout: 40_000 });
  await expect(offer).toBeHidden();
  await partner.sees('The offer expired');
  await expect.poll(async () => (await town.admin.order(order)).offers[0].state).toBe('expired');
});

test('check 6: when two partners accept, one gets the order and the other "Order taken"', async ({
  courier,
  town,
}) => {
  const partners = await Promise.all([courier(), courier()]);
  for (const partner of partners) await partner.goOnline();
  const order = await town.admin.createOrder();

  // Both taps are held until both have left the phones.
  let release = () => {};
  const bothTapped = new Promise<void>((resolve) => (release = resolve));
  for (const { page } of partners)
    await page.route('**/accept', (route) => bothTapped.then(() => route.continue()));
  await Promise.all(partners.map((partner) => partner.tap('Accept')));
  release();

  await expect.poll(async () => (await town.admin.order(order)).status).toBe('accepted');
  const { partnerId } = await town.admin.order(order);
  const [winner, loser] = partners[0].rider.id === partnerId ? partners : [partners[1], partners[0]];
  await loser.sees('Order taken');
  await loser.sees('Looking for orders within 5 km');
  await winner.sees('Arrived at pickup');
});

test('check 7: arriving 1 km from the pickup warns, and an override is logged', async ({ courier, town }) => {
  const partner = await courier();
  const order = await partner.takeOrder();
  await partner.sees('+91 ••••• •5501');
  await expect(partner.page.locator('body')).not.toContainText('9832055501');

  await partner.tap('Arrived at pickup');
  await partner.sees('You are 1.0 km from the pickup');
  await expect(button(partner.page, 'Mark arrived anyway')).toBeDisabled();
  expect((await town.admin.order(order)).status).toBe('accepted');

  await partner.page.getByRole('radio', { name: 'The pin is in the wrong place' }).click();
  await partner.tap('Mark arrived anyway');
  await partner.sees('Enter pickup code');
  await expect
    .poll(async () => JSON.stringify((await town.admin.order(order)).events))
    .toMatch(/"overrideReason":"wrong_pin"/);
});

test('check 8: three wrong OTPs lock the step and offer support, until the office unlocks it', async ({
  courier,
  town,
}) => {
  const partner = await courier();
  const { page } = partner;
  const order = await partner.reachDoor();

  const wrong = wrongCode(order.deliveryOtp);
  await partner.giveCode('delivered', wrong);
  await partner.sees('Wrong code. 2 tries left.');
  await partner.type('delivered', wrong);
  await partner.sees('Wrong code. 1 try left.');
  await partner.type('delivered', wrong);
  await partner.sees('This step is locked');

  await page.reload();
  await expect(button(page, "Enter customer's code")).toBeHidden();
  await partner.tap('Contact support');
  await expect(page).toHaveURL(new RegExp(`/app/chat\\?orderId=${order.id}`));
  await partner.tap('Back');

  await town.admin.act(order, 'unlock');
  await partner.sees('The step is unlocked. Ask for the new code.');
  await partner.giveCode('delivered', (await town.admin.get(`/track/${order.trackingToken}`)).deliveryOtp);
  await partner.sees('+₹57');
});

test('check 9: a 4.0 km delivery shows as ₹57 in Earnings', async ({ courier }) => {
  const partner = await courier();
  const { page } = partner;
  const order = await partner.takeOrder({ tripKm: 4 });
  await partner.arrive('at_pickup', north(PICKUP, 190));
  const inBengali = [...order.pickupCode].map((digit) => '০১২৩৪৫৬৭৮৯'[Number(digit)]).join(' ');
  await partner.giveCode('picked_up', inBengali);
  await partner.arrive('at_drop', DROP);
  await partner.giveCode('delivered', order.deliveryOtp);

  await expect(page.getByRole('dialog', { name: 'Delivered' })).toContainText(
    '+₹57Base pay₹254.0 km × ₹8₹32',
  );
  await partner.tap('Done');
  await expect(page.getByRole('main')).toContainText('Earned today₹57Deliveries today1This week₹57');
  await expect(page.getByRole('button', { name: /Last delivery.*Mirchak to Narayanpur/ })).toContainText(
    '₹57',
  );
  await openTab(page, 'Earnings');
  await expect(page.getByRole('button', { name: order.code })).toContainText('₹57');
});

test('check 10: two minutes without network queue about 12 pings, which upload in order', async ({
  courier,
  town,
}) => {
  const partner = await courier({ prepare: (page) => page.clock.install() });
  const { page } = partner;
  const order = await partner.takeOrder();
  await partner.loseSignal();
  const uploaded: { id: string; lat: number }[] = [];
  page.on('requestfinished', (request) => {
    if (request.url().endsWith('/api/pings')) uploaded.push(...request.postDataJSON().pings);
  });

  for (let step = 1; step <= 12; step++) {
    await moveTo(page, north(PICKUP, -1000 + 50 * step));
    await partner.sees(`${1000 - 50 * step} m`);
    await page.clock.fastForward(10_000);
  }
  await partner.regainSignal();

  // A ping from before the first move may have been on its way when the signal went.
  const whileMoving = () => uploaded.filter(({ lat }) => lat > north(PICKUP, -990).lat);
  await expect.poll(() => whileMoving().length).toBeGreaterThanOrEqual(11);
  const backlog = whileMoving();
  expect(backlog.length).toBeLessThanOrEqual(15);
  expect(backlog.map(({ lat }) => lat)).toEqual(backlog.map(({ lat }) => lat).sort());
  expect(new Set(backlog.map(({ lat }) => lat)).size).toBeGreaterThanOrEqual(11);
  const ids = backlog.map(({ id }) => id);
  const stored = (await town.admin.get(`/ops/orders/${order.id}/pings`)).items.map(({ id }) => id);
  expect(stored.filter((id) => ids.includes(id))).toEqual(ids);
});
