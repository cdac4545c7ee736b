import type { Page } from '@playwright/test';
import { adjust, BANK, FAILED, PAID, payoutsOf, UPI } from '../backend/test/money.ts';
import { formatFor, button, openApp, openTab, shown } from './support/app.ts';
import { expect, test } from './support/fixtures.ts';
import { askForCode, enterCode, field } from './support/joining.ts';

const row = (page: Page, name: RegExp) => page.getByRole('button', { name });
const back = (page: Page) => button(page, 'Back').click();

test('acceptance check 11: from ₹500, ₹600 is blocked and ₹300 is requested', async ({
  browser,
  server,
  town,
}) => {
  const rider = await town.partner();
  const page = await openApp(browser, server.url, { rider, path: 'orders' });

  await test.step('a new partner sees the empty states', async () => {
    await expect(shown(page, 'No orders yet')).toBeVisible();
    await expect(shown(page, 'Go online to receive orders')).toBeVisible();
    await openTab(page, 'Earnings');
    await expect(shown(page, 'No earnings this week')).toBeVisible();
    await adjust(town.admin, rider, 500_00);
    await expect(shown(page, '+₹500')).toBeVisible();
    await button(page, 'Withdraw').click();
    await expect(page.getByRole('heading', { name: 'Withdraw' })).toBeVisible();
    await expect(shown(page, 'Add a method to withdraw').last()).toBeVisible();
  });

  await button(page, 'Add a method').click();
  await field(page, 'UPI ID').fill(' Rahim@OkAxis');
  await button(page, 'Save').click();
  await expect(page.getByRole('radio', { name: /rahim@okaxis/ })).toBeChecked();

  for (const [typed, cause] of [
    ['600', 'This is more than the available balance.'],
    ['0', 'The minimum is ₹100.'],
    ['100.005', 'There are too many digits after the dot.'],
    ['-5', 'The minimum is ₹100.'],
    ['99.99', 'The minimum is ₹100.'],
  ] as const) {
    await field(page, 'Amount').fill(typed);
    await button(page, 'Confirm withdrawal').click();
    await expect(shown(page, cause)).toBeVisible();
    await expect(shown(page, `Amount: ${cause}`)).toBeInViewport();
  }
  expect(await payoutsOf(rider)).toEqual([]);

  await field(page, 'Amount').fill('৩০০');
  await button(page, 'Withdraw ₹300').click();
  await expect(page.getByRole('heading', { name: 'Payout', exact: true })).toBeVisible();
  await expect(shown(page, 'Requested').first()).toBeVisible();
  const [payout, ...others] = await payoutsOf(rider);
  expect([payout, others]).toMatchObject([{ amount: 300_00, status: 'requested' }, []]);

  await test.step('the payout follows staff live, and a failure returns the money', async () => {
    await town.admin.post(`/ops/payouts/${payout.id}/status`, PAID);
    await expect(shown(page, PAID.reference)).toBeVisible();
    await back(page);
    await expect(shown(page, '₹200')).toBeVisible();
    await button(page, 'Withdraw').click();
    await button(page, "See today's payout").click();
    await town.admin.post(`/ops/payouts/${payout.id}/status`, FAILED);
    await expect(shown(page, FAILED.failReason)).toBeVisible();
    await back(page);
    await expect(row(page, /Payout returned.*\+₹300/)).toBeVisible();
  });
  await page.context().close();
});

test('a withdrawal whose answer is lost is made once, and none is queued without signal', async ({
  browser,
  server,
  town,
}) => {
  const rider = await town.partner();
  await adjust(town.admin, rider, 2500_00);
  await rider.post('/payout-methods', UPI);
  const page = await openApp(browser, server.url, { rider, path: 'withdraw' });
  await field(page, 'Amount').fill('₹1,200.50');

  await page.context().setOffline(true);
  await button(page, 'Withdraw ₹1,200.50').click();
  await expect(shown(page, 'Cannot reach the server. Check your signal.')).toBeVisible();
  await expect(page.getByText(/^Last loaded: /).filter({ visible: true })).toBeVisible();
  await page.context().setOffline(false);
  await expect(page.getByText(/^Last loaded: /).filter({ visible: true })).toBeHidden();
  expect(await payoutsOf(rider)).toEqual([]);

  await page.route('**/api/payouts', (route) => route.fetch().then(() => route.abort()));
  await button(page, 'Withdraw ₹1,200.50').click();
  await expect(button(page, "See today's payout")).toBeVisible();
  expect(await payoutsOf(rider)).toMatchObject([{ amount: 1200_50 }]);
  await page.context().close();
});

test('an entry leads to its order in India time, and the figures stay without signal', async ({
  browser,
  server,
  town,
}) => {
  const rider = await town.rider();
  const order = await town.admin.createOrder({ tripKm: '4.001' });
  const { timestamps } = await rider.carry(order);
  await rider.setOnline(false);
  const page = await openApp(browser, server.url, { rider, path: 'earnings' });

  await row(page, new RegExp(`Order ${order.code}.*\\+₹57.80`)).click();
  for (const text of ['4.1 km × ₹8', '₹32.80', 'You earned']) await expect(shown(page, text)).toBeVisible();
  await expect(shown(page, formatFor('en').moment(timestamps.delivered, Date.now())).last()).toBeVisible();
  await back(page);
  await button(page, 'Earlier week').click();
  await expect(shown(page, 'No earnings in this week')).toBeVisible();

  await openTab(page, 'Orders');
  const card = row(page, new RegExp(`${order.code}.*Delivered.*₹57.80`));
  await page.getByRole('radio', { name: 'Yesterday' }).click();
  await expect(shown(page, 'No orders on this day')).toBeVisible();
  await page.getByRole('radio', { name: 'Today' }).click();
  await expect(card).toBeVisible();
  await page.getByRole('radio', { name: 'All' }).click();
  await expect(card).toBeVisible();

  // The app is opened afresh, as after a day without signal, once it has saved what it loaded.
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain('/earnings');
  await page.route('**/api/**', (route) => route.abort());
  await page.routeWebSocket(/socket\.io/, (socket) => socket.close());
  await page.goto(`${server.url}/app/earnings`);
  await expect(page.getByText(/^Last loaded: /).filter({ visible: true })).toBeVisible();
  await expect(row(page, new RegExp(`Order ${order.code}.*\\+₹57.80`))).toBeVisible();
  await button(page, 'Incentives').click();
  await expect(shown(page, 'This will load when the signal is back.')).toBeVisible();
  await page.context().close();
});

test('payout methods are added, edited, made the default and deleted', async ({ browser, server, town }) => {
  const rider = await town.partner();
  await rider.post('/payout-methods', UPI);
  const saved = async () => (await rider.get('/payout-methods')).items;
  const page = await openApp(browser, server.url, { rider, path: 'payout-methods' });
  const choose = async (action: string) => {
    await button(page, 'Options for ••••9012').click();
    await button(page, action).click();
  };

  await button(page, 'Add a method').click();
  await page.getByRole('radio', { name: 'Bank account' }).click();
  await field(page, "Account holder's name").fill(BANK.holderName);
  await field(page, 'Account number').fill(BANK.accountNumber);
  await field(page, 'Account number again').fill(BANK.accountNumber.slice(1));
  await field(page, 'IFSC').fill('sbin0001234');
  await button(page, 'Save').click();
  await expect(shown(page, 'The two account numbers differ.')).toBeVisible();
  await back(page);
  await button(page, 'Keep editing').click();
  await field(page, 'Account number again').fill('0001 2345 6789 012');
  await button(page, 'Save').click();

  await choose('Edit');
  await field(page, 'IFSC').fill('PUNB0233220');
  await button(page, 'Save').click();
  await choose('Make default');
  await expect
    .poll(saved)
    .toMatchObject([{ accountNumberMasked: '••••9012', ifsc: 'PUNB0233220', isDefault: true }, UPI]);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(BANK.accountNumber);

  await choose('Delete');
  await button(page, 'Delete').click();
  await expect(shown(page, '••••9012')).toBeHidden();
  expect(await saved()).toMatchObject([{ ...UPI, isDefault: true }]);
  await page.context().close();
});

test("the next partner on a phone never sees the last one's figures", async ({ browser, server, town }) => {
  const [first, second] = [await town.partner(), await town.partner()];
  await adjust(town.admin, first, 431_00);
  const page = await openApp(browser, server.url, { rider: first, path: 'earnings' });
  await expect(shown(page, '+₹431')).toBeVisible();
  await openTab(page, 'Profile');
  await row(page, /Sign out/).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  // With no answer, the screens can only show what the phone has kept.
  await page.route('**/api/earnings**', (route) => route.abort());
  await askForCode(page, second.phone);
  await enterCode(page, '123456');
  await openTab(page, 'Earnings');
  await expect(button(page, 'Retry').first()).toBeVisible();
  await expect(page.getByText('431')).toHaveCount(0);
});
