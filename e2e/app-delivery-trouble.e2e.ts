import { expect } from '@playwright/test';
import { DROP, PICKUP, wrongCode } from '../backend/test/actors.ts';
import { button, openTab, shown } from './support/app.ts';
import { test } from './support/delivery.ts';

test('a delivery is done wholly without signal, across a restart, and paid once', async ({
  courier,
  town,
}) => {
  const partner = await courier();
  const { page } = partner;
  const order = await partner.takeOrder();
  await partner.loseSignal();

  await partner.arrive('at_pickup', PICKUP);
  await partner.tap('Enter pickup code');
  await partner.sees(/before you take the goods/);
  await partner.type('picked_up', order.pickupCode, 'Continue');
  await partner.type('picked_up', wrongCode(order.pickupCode), 'Save code');
  await partner.sees('The two codes differ. Start again.');
  await partner.type('picked_up', order.pickupCode, 'Continue');
  await partner.type('picked_up', order.pickupCode, 'Save code');
  await expect(page.getByRole('dialog')).toBeHidden();

  await partner.restartWithoutSignal();
  await partner.sees('No signal · 2 steps saved');
  await expect(page.getByRole('listitem', { name: 'Picked up: saved on this phone' })).toBeVisible();
  await partner.arrive('at_drop', DROP);
  await partner.saveCode('delivered', order.deliveryOtp);
  await partner.sees('No signal · 4 steps saved');
  await partner.sees('Code saved, not yet confirmed');
  await expect(shown(page, '+₹57')).toBeHidden();
  expect((await town.admin.order(order)).status).toBe('accepted');

  await partner.regainSignal();
  await partner.sees('+₹57');
  expect((await partner.rider.get('/earnings')).entries.map(({ amount }) => amount)).toEqual([5700]);
});

test('a pickup code saved without signal proves wrong, and the later steps wait for the right one', async ({
  courier,
  town,
}) => {
  const partner = await courier();
  const order = await partner.takeOrder();
  await partner.loseSignal();
  await partner.arrive('at_pickup', PICKUP);
  await partner.saveCode('picked_up', wrongCode(order.pickupCode));
  await partner.arrive('at_drop', DROP);
  await partner.saveCode('delivered', order.deliveryOtp);
  await expect(partner.page.getByRole('dialog')).toBeHidden();
  await partner.tap('Back');
  await openTab(partner.page, 'Profile');

  await partner.regainSignal();
  await partner.sees('"Picked up" was refused');
  await partner.sees(/^Wrong code. 4 tries left./);
  await expect(button(partner.page, 'Call the seller')).toBeVisible();
  await partner.tap('Send to office');
  await expect.poll(async () => JSON.stringify(await town.admin.get('/ops/attention'))).toContain(order.id);
  expect((await town.admin.order(order)).status).toBe('at_pickup');

  await partner.giveCode('picked_up', order.pickupCode);
  await partner.sees('+₹57');
});

test('a cancellation after pickup shows its pay and the way back, until the seller confirms', async ({
  courier,
  town,
}) => {
  const partner = await courier();
  const { page } = partner;
  const order = await partner.reachDoor();
  await expect(page.getByRole('listitem', { name: 'At drop: confirmed' })).toBeVisible();
  await partner.tap("Enter customer's code");

  await town.admin.act(order, 'cancel', { reason: 'Customer moved away' });
  const summary = page.getByRole('dialog', { name: 'Order cancelled' });
  await expect(summary).toContainText('Reason: Customer moved away+₹57');
  await expect(page.getByRole('textbox')).toBeHidden();
  await partner.tap('Show the way back');
  await partner.sees(`Return 5 items · ${order.code}`);
  await partner.sees('south');
  await expect(page.locator('body')).not.toContainText('Sample Customer');

  await town.admin.post(`/slip/${new URL(order.sellerUrl).searchParams.get('t')}/return`);
  await partner.sees('The seller confirmed the return. Thank you.');
  await partner.sees('Earned today');
  await expect(button(page, 'Show the way back')).toBeHidden();
});

test('goods picked up without signal, for an order cancelled meanwhile, are to be taken back', async ({
  courier,
  town,
}) => {
  const partner = await courier();
  const order = await partner.takeOrder();
  await partner.loseSignal();
  await town.admin.act(order, 'cancel');
  await partner.arrive('at_pickup', PICKUP);
  await partner.saveCode('picked_up', order.pickupCode);
  await partner.regainSignal();
  await partner.sees(partner.words.outcome.lateSteps);
  await partner.sees('Take the goods back to Sample Grocery.');
  await partner.tap('Show the way back');
  await partner.sees(`Return 5 items · ${order.code}`);
});

test('goods handed over without signal, for an order cancelled meanwhile, are not asked back', async ({
  courier,
  town,
}) => {
  const partner = await courier();
  const order = await partner.reachDoor();
  await expect(partner.page.getByRole('listitem', { name: 'At drop: confirmed' })).toBeVisible();
  await partner.loseSignal();
  await town.admin.act(order, 'cancel');
  await partner.saveCode('delivered', order.deliveryOtp);
  await partner.regainSignal();
  await partner.sees(partner.words.outcome.lateSteps);
  await expect(partner.page.getByRole('dialog')).not.toContainText('Take the goods back');
  await partner.tap('Done');
  await partner.sees('Earned today');
  await expect(button(partner.page, 'Show the way back')).toBeHidden();
});

test('an offer survives a restart, needs signal, and its order can be reported and handed back', async ({
  courier,
  town,
}) => {
  const partner = await courier();
  const { page } = partner;
  await partner.goOnline();
  const order = await town.admin.createOrder();
  await partner.sees('Accept');
  await page.reload();
  await partner.sees('Accept');

  await page.context().setOffline(true);
  await partner.sees('Connect to accept');
  await partner.tap('Accept');
  await partner.regainSignal();
  await expect(shown(page, 'Connect to accept')).toBeHidden();
  expect((await town.admin.order(order)).status).toBe('offered');
  await partner.accept();

  await page.goto(`${town.url}/app/earnings`);
  await partner.tap('Issue');
  await page.getByRole('textbox', { name: 'Note (optional)' }).fill('Shutter is down');
  await partner.tap('Close');
  await partner.tap('Issue');
  await page.getByRole('radio', { name: 'Seller closed' }).click();
  await partner.tap('Send to office');
  await expect
    .poll(async () => JSON.stringify((await town.admin.order(order)).events))
    .toContain('Shutter is down');
  await expect(page).toHaveURL(/\/app\/chat/);
  await partner.tap('Back');

  await partner.tap('Issue');
  await partner.tap('Hand this order back');
  await partner.tap('Hand back');
  await partner.sees('Order handed back');
  await partner.tap('Done');
  await partner.sees('Looking for orders within 5 km');
  expect((await town.admin.order(order)).status).toBe('offered');
});

test('a server that cannot be reached gives the retry toast', async ({ courier }) => {
  const partner = await courier({
    prepare: (page) => page.route('**/presence', (route) => route.abort(), { times: 1 }),
  });
  await partner.tap('Go online');
  await partner.tap('Agree and continue');
  await partner.sees('Cannot reach the server. Check your signal.');
  await partner.sees('You are offline');
  await partner.tap('Retry');
  await partner.sees('You are online');
});
