import { readFile } from 'node:fs/promises';
import type { Locator, Page } from '@playwright/test';
import { adjust, balanceOf, BANK, PAID, payoutsOf } from '../backend/test/money.ts';
import { button, openApp, shown } from './support/app.ts';
import { expect, openConsole, test } from './support/fixtures.ts';
import { expectLegible } from './support/legibility.ts';

test.use({ ownServer: {} });

const press = (scope: Page | Locator, name: string) =>
  scope.getByRole('button', { name, exact: true }).click();
const rowOf = (page: Page, table: string, text: string) =>
  page.getByRole('table', { name: table }).getByRole('row').filter({ hasText: text });
const open = (page: Page, section: string) =>
  page.getByRole('navigation').getByRole('link', { name: section }).click();

async function download(page: Page, name: string): Promise<string> {
  const [file] = await Promise.all([page.waitForEvent('download'), press(page, name)]);
  return readFile(await file.path(), 'utf8');
}

test('staff release, batch, export and answer payouts, and the statement reconciles', async ({
  page,
  town,
}) => {
  const [paid, bounced] = [
    await town.partner({ name: 'রহিম শেখ' }),
    await town.partner({ name: 'Mita Das' }),
  ];
  const dialog = page.getByRole('dialog');
  await adjust(town.admin, bounced, 500_00);
  await openConsole(page, `/partners/?id=${paid.id}`);
  await press(page, 'Add adjustment');
  await dialog.getByLabel('Amount').fill('₹1,200.50');
  await dialog.getByLabel('Reason').fill('Opening balance');
  await dialog.locator('[type=submit]').click();
  await expect(page.getByRole('heading', { name: 'Balance ₹1,200.50' })).toBeVisible();

  await open(page, 'Payouts');
  await expect(page.getByText('No payouts here')).toBeVisible();
  for (const partner of [paid, bounced]) {
    const { id } = await partner.post('/payout-methods', BANK);
    await partner.post('/payouts', { methodId: id, amount: 300_50 });
  }
  await press(page, 'Show held payouts');
  await expect(button(page, 'Make Bank batch')).toBeDisabled();
  for (const name of ['রহিম শেখ', 'Mita Das']) {
    await press(rowOf(page, 'Payouts', name), 'Review');
    await expect(dialog.getByRole('img', { name: 'Approved bank proof' })).toBeVisible();
    await press(dialog, 'Show account number');
    await expect(dialog).toContainText(BANK.accountNumber);
    if (name === 'Mita Das') await expectLegible(page, 'payout review');
    await press(dialog, 'Release');
    await expect(rowOf(page, 'Payouts', name)).toBeHidden();
  }

  await press(page, 'Make Bank batch');
  await expect(rowOf(page, 'Batches', 'Batch 1')).toContainText('₹601');
  expect(
    (await download(page, 'Payment file')).match(/"রহিম শেখ","000123456789012","SBIN0001234",300\.50/g),
  ).toHaveLength(2);

  await press(page, 'Batch 1 · Bank');
  await press(rowOf(page, 'Payouts', 'Mita Das'), 'Mark failed');
  await dialog.getByLabel('Reason').fill('Account closed');
  await press(dialog, 'Mark failed');
  await press(rowOf(page, 'Batches', 'Batch 1'), 'Mark paid');
  await press(dialog, 'Mark paid');
  await expect(dialog.getByText('This is required.')).toBeVisible();
  await dialog.getByLabel('Bank reference').fill(PAID.reference);
  await press(dialog, 'Mark paid');
  await expect(rowOf(page, 'Batches', 'Batch 1')).toContainText('1 paid1 failed');
  expect([await payoutsOf(paid), await balanceOf(bounced)]).toMatchObject([[PAID], 500_00]);
  await expectLegible(page, 'payouts');

  await open(page, 'Statement');
  await expect(page.getByText('Every balance reconciles. Partners checked: 2.')).toBeVisible();
  await expect(rowOf(page, 'Totals', '₹')).toHaveText('₹0₹0₹0₹1,700.50₹601₹300.50₹1,400');
  expect(await download(page, 'Download CSV')).toContain('0.00,1200.50,300.50,0.00,900.00,"yes"');
  await page.setViewportSize({ width: 360, height: 740 });
  await expectLegible(page, 'statement');
});

test('new pay rates and a new incentive reach the app', async ({ browser, page, server, town }) => {
  const rider = await town.partner();
  await openConsole(page, '/settings/');
  await page.getByLabel('Base pay').fill('৩০');
  await page.getByLabel('Pay per km').fill('8.55');
  await press(page, 'Save settings');
  await expect(page.getByText('Use a multiple of 10 paise.')).toBeVisible();
  await town.admin.ok('PUT', '/ops/settings', { trailDays: 45 });
  await page.getByLabel('Pay per km').fill('8.5');
  await expect(page.getByText('A trip of 4.0 km pays ₹64.')).toBeVisible();
  await press(page, 'Save settings');
  await expect(page.getByText('Settings saved')).toBeVisible();
  expect(await town.admin.get('/ops/settings')).toMatchObject({ basePay: 30_00, perKm: 8_50, trailDays: 45 });
  await expectLegible(page, 'settings');

  await open(page, 'Incentives');
  await press(page, 'New incentive');
  await page.getByLabel('Title').fill('First ride');
  await page.getByLabel('What counts').selectOption('peak_hours');
  await page.getByLabel('Peak hours').fill('6am-6pm, 18:00 to 06:00');
  await page.getByLabel('Deliveries needed').fill('1');
  await page.getByLabel('Bonus').fill('40');
  await page.getByLabel('Last day').fill('2099-01-01');
  await expectLegible(page, 'new incentive');
  await press(page, 'Publish');
  await expect(rowOf(page, 'Incentives', 'First ride')).toContainText('Active');

  const phone = await openApp(browser, server.url, { rider });
  await expect(shown(phone, '0 of 1 delivery')).toBeVisible();
  await phone.goto('about:blank');
  await rider.goOnline();
  await rider.carry(await town.admin.createOrder());
  await phone.goto(`${server.url}/app/incentives`);
  await expect(shown(phone, 'Bonus earned').last()).toBeVisible();
  await expect(rowOf(page, 'Incentives', 'First ride')).toContainText('1 of 1');
  expect(await balanceOf(rider)).toBe(104_00);
  await phone.goto(`${server.url}/app/how-pay-works`);
  await expect(shown(phone, /^You get ₹30 plus ₹8\.50 for each km/)).toBeVisible();
  await phone.context().close();

  await press(page, 'End now');
  await press(page.getByRole('dialog'), 'End now');
  await expect(rowOf(page, 'Incentives', 'First ride')).toContainText('Ended');
});
