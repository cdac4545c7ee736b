import type { Page } from '@playwright/test';
import { STAGES } from '@partner/domain/rules/stages';
import { DROP, north, PICKUP, wrongCode } from '../backend/test/actors.ts';
import { act, card, expectReadable, field, fillIn, loseNextReply, press } from './support/desk.ts';
import { expect, openConsole, test } from './support/fixtures.ts';

const troubles = (page: Page) => page.getByRole('list', { name: 'Needs attention' }).getByRole('listitem');

async function countTones(page: Page): Promise<() => number> {
  let tones = 0;
  await page.exposeFunction('toneStarted', () => tones++);
  await page.addInitScript(`
    const start = OscillatorNode.prototype.start;
    OscillatorNode.prototype.start = function (at) { toneStarted(); start.call(this, at); };
  `);
  return () => tones;
}

test('a locked step chimes and counts in the tab, and support unlocks and confirms it', async ({
  page,
  town,
}) => {
  const tones = await countTones(page);
  await openConsole(page, '/attention/', await town.staffAccount('support'));
  await expect(page.getByRole('button', { name: 'Sound is on' })).toBeVisible();
  await expect(page.getByRole('link', { name: 'Payouts' })).toHaveCount(0);
  const rider = await town.rider();
  const order = await town.admin.createOrder();
  await rider.carry(order, 'at_drop');
  const countInTitle = async () => Number(/^\((\d+)\)/.exec(await page.title())?.[1] ?? 0);
  const before = { count: await countInTitle(), tones: tones() };
  for (let tries = 0; tries < 3; tries++)
    await rider.step(order, 'delivered', { code: wrongCode(order.deliveryOtp) });

  await expect(troubles(page)).toContainText([`${order.code}Locked`]);
  await expect.poll(countInTitle).toBe(before.count + 1);
  await expect.poll(tones).toBeGreaterThan(before.tones);
  await expect(page.getByRole('group', { name: 'Order actions' }).getByRole('button')).toHaveText([
    'Unlock',
    'Confirm delivery',
    'Customer’s code and text',
  ]);
  await expectReadable(page);

  await press(page, 'Unlock');
  await press(page.getByRole('dialog'), 'Unlock');
  await expect(field(page, 'Reason')).toHaveAccessibleDescription('This is required.');
  await expectReadable(page);
  await page.keyboard.press('Escape');
  await act(page, 'Unlock', 'Customer misread it');
  await expect(page.getByText('Nothing needs attention')).toBeVisible();
  await expect.poll(countInTitle).toBe(before.count);
  expect((await rider.state()).activeOrder).toMatchObject({ locked: false, attemptsLeft: 3 });

  await act(page, 'Confirm delivery', 'Customer confirmed by phone');
  expect((await rider.get('/earnings')).balance).toBe(5700);
  await page.goto('/console/orders/new/');
  await expect(page.getByText('Your role cannot open this page')).toBeVisible();
});

test('a wrong address is corrected, the order fails, and the return ride is paid once', async ({
  page,
  town,
}) => {
  const rider = await town.rider();
  const order = await town.admin.createOrder();
  await rider.carry(order, 'at_drop');
  await rider.post(`/orders/${order.id}/issues`, { reason: 'address_wrong', note: 'বাড়িটা আরও উত্তরে' });
  await openConsole(page, '/attention/', await town.staffAccount('operations'));
  await expect(page.getByText('বাড়িটা আরও উত্তরে')).toBeVisible();

  await page.getByRole('link', { name: 'Correct address' }).click();
  const pay = page.getByRole('status', { name: 'Partner’s pay' });
  const pin = ({ lat, lng }) => ({ 'Drop pin': `${lat}, ${lng}` });
  await fillIn(page, pin(north(DROP, -2000)));
  await expect(pay).toContainText('₹57');
  await town.admin.ok('PATCH', `/ops/orders/${order.id}`, { note: 'From a colleague' });
  await fillIn(page, {
    ...pin(north(DROP, 1000)),
    'Road distance in km': '5',
    'Drop address': 'Red gate',
    Reason: 'Customer called',
  });
  await expect(pay).toContainText('₹65');
  await expectReadable(page);
  await press(page, 'Save correction');
  await expect(card(page, 'Timeline')).toContainText('Customer called');
  expect((await rider.state()).activeOrder).toMatchObject({
    dropAddress: 'Red gate',
    payout: 6500,
    note: 'From a colleague',
  });

  await act(page, 'Resolve', 'Address corrected');
  await act(page, 'Mark as failed', 'Nobody at home');
  await expect(page.getByText('Return due')).toBeVisible();
  await town.admin.post(`/slip/${new URL(order.sellerUrl).searchParams.get('t')}/return`);
  await press(page, 'Settle pay');
  await expect(field(page, 'Amount in rupees')).toHaveValue('₹40');
  await field(page, 'Reason').fill('Ride back');
  await press(page.getByRole('dialog'), 'Resolve');
  await expect(card(page, 'Timeline')).toContainText('Paid ₹40');

  await loseNextReply(page, '**/adjustments');
  await press(page, 'Pay adjustment');
  const dialog = page.getByRole('dialog');
  await fillIn(page, { 'Amount in rupees': '১২.৫০', Reason: 'Ferry fare' });
  await press(dialog, 'Pay adjustment');
  await expect(dialog.getByRole('alert')).toContainText('did not answer');
  await press(dialog, 'Pay adjustment');
  await expect(dialog).toBeHidden();
  expect((await rider.get('/earnings')).balance).toBe(6500 + 4000 + 1250);
});

test('an order is re-offered, released past the out-of-contact warning, and cancelled', async ({
  page,
  town,
}) => {
  const rider = await town.rider();
  const order = await town.admin.createOrder();
  await rider.post(`/offers/${(await rider.state()).offer.id}/reject`);
  await openConsole(page, `/orders/?id=${order.id}`);
  await act(page, 'Re-offer', 'Asked by phone');
  await expect.poll(async () => (await rider.state()).offer).not.toBeNull();
  await rider.accept();

  // Real silence takes two minutes, and the backend's tests cover it on a moved clock.
  await page.route(`**/api/ops/orders/${order.id}`, async (route) => {
    const json = await (await route.fetch()).json();
    await route.fulfill({ json: { ...json, partner: json.partner && { ...json.partner, silent: true } } });
  });
  await press(page, 'Release');
  const dialog = page.getByRole('dialog');
  await expect(dialog).toContainText('Sample Partner is out of contact');
  await field(page, 'Reason').fill('No answer');
  await press(dialog, 'Release');
  await expect(dialog.getByRole('alert')).toHaveText('Tick this to release the order.');
  await dialog.getByRole('checkbox').check();
  const release = page.waitForRequest('**/release');
  await press(dialog, 'Release');
  expect((await release).postDataJSON()).toEqual({ reason: 'No answer', force: true });
  await expect(card(page, 'Timeline')).toContainText('Back on offer');
  await page.unrouteAll({ behavior: 'ignoreErrors' });

  await act(page, 'Cancel order', 'Seller closed');
  await expect(page.getByRole('group', { name: 'Order actions' }).getByRole('button')).toHaveCount(0);
  const audit = (await town.admin.get(`/ops/audit?subjectId=${order.id}`)).items;
  expect(audit.map(({ action, detail }) => `${action} ${detail.reason}`).slice(0, 3)).toEqual([
    'order.cancel Seller closed',
    'order.release No answer',
    'order.reoffer Asked by phone',
  ]);
});

test('a confirmation opened for the pickup cannot confirm the delivery', async ({ page, town }) => {
  const rider = await town.rider();
  const order = await town.admin.createOrder();
  await rider.carry(order, 'at_pickup');
  await openConsole(page, `/orders/?id=${order.id}`);
  await press(page, 'Confirm pickup');
  await field(page, 'Reason').fill('Seller called');
  await rider.step(order, 'picked_up');
  await expect(page.locator('button', { hasText: 'Confirm delivery' })).toBeVisible();
  await press(page.getByRole('dialog'), 'Confirm pickup');
  await expect(page.getByRole('dialog').getByRole('alert')).toHaveText('The order is not at that step.');
  expect((await town.admin.order(order)).status).toBe('picked_up');
});

test('a hidden tab still raises the alarm after a failed read', async ({ page, town }) => {
  const rider = await town.rider();
  const order = await town.admin.createOrder();
  await rider.carry(order, 'accepted');
  await openConsole(page, '/attention/', await town.staffAccount('operations'));
  await expect(page.getByText('Nothing needs attention')).toBeVisible();
  await page.evaluate(() => Object.defineProperty(document, 'visibilityState', { value: 'hidden' }));
  await page.route('**/api/ops/attention', (route) => route.abort());
  await rider.post(`/orders/${order.id}/issues`, { reason: 'seller_closed' });
  await expect(page.getByText('Shown as it was at')).toBeVisible();
  await page.unrouteAll();
  await rider.post(`/orders/${order.id}/issues`, { reason: 'breakdown' });
  await expect(troubles(page).filter({ hasText: 'Breakdown or accident' })).toBeVisible();
});

test('mocked GPS, a wasted trip and steps that came too late are listed, and each is settled', async ({
  page,
  town,
}) => {
  const rider = await town.rider();
  const wasted = await town.admin.createOrder();
  await rider.carry(wasted, 'at_pickup');
  await rider.upload([rider.fix(PICKUP, 0, { mocked: true, orderId: wasted.id })]);
  await town.admin.act(wasted, 'cancel');
  const late = await town.admin.createOrder();
  await rider.carry(late, 'accepted');
  await town.admin.act(late, 'cancel');
  for (const stage of STAGES) await rider.step(late, stage);

  await openConsole(page, '/attention/');
  const listed = (code, kind) => troubles(page).filter({ hasText: `${code}${kind}` });
  for (const [{ code }, kind, action, amount] of [
    [wasted, 'Mocked GPS', 'Resolve', ''],
    [wasted, 'Wasted trip', 'Settle pay', '₹25'],
    [late, 'Pay review', 'Settle pay', '₹57'],
  ]) {
    await listed(code, kind).click();
    await expect(page.getByRole('link', { name: code })).toBeVisible();
    await press(page, action);
    await expect(field(page, 'Amount in rupees')).toHaveValue(amount);
    await field(page, 'Reason').fill('Checked the trail');
    await press(page.getByRole('dialog'), 'Resolve');
    await expect(listed(code, kind)).toHaveCount(0);
  }
  expect((await rider.get('/earnings')).balance).toBe(2500 + 5700);
});
