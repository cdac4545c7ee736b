import { readdirSync } from 'node:fs';
import { LANGUAGES } from '@partner/domain/rules/partners';
import { openApp, shown, WORDS } from './support/app.ts';
import { expectReadable } from './support/desk.ts';
import { expect, openConsole, test } from './support/fixtures.ts';
import { expectLegible } from './support/legibility.ts';

/** Read from the source, so that a new page is checked without being listed. */
const STAFF_PAGES = readdirSync(new URL('../console/src/app/(staff)', import.meta.url), { recursive: true })
  .map((file) => `/${file}`.replaceAll('\\', '/'))
  .filter((file) => file.endsWith('/page.tsx'))
  .map((file) => file.replace('page.tsx', ''));

test.describe('with sample data', () => {
  test.use({ ownServer: { samples: true } });

  test('every staff page, and the page for a wrong address, is legible', async ({ page, town }) => {
    const order = await town.admin.createOrder();
    const paths = STAFF_PAGES.map((path) => (path.startsWith('/orders/') ? `${path}?id=${order.id}` : path));
    expect(paths).toContain('/support/');
    await openConsole(page);
    for (const path of [...paths, '/nowhere/']) {
      await test.step(path, async () => {
        await page.goto(`/console${path}`);
        await page.getByRole('heading', { level: 1 }).waitFor();
        await expect(page.getByText('Loading', { exact: true })).toHaveCount(0);
        await expectReadable(page);
      });
    }
  });
});

for (const language of LANGUAGES) {
  test(`the screens that no journey passes are legible at 320 px with large text (${language})`, async ({
    browser,
    town,
  }) => {
    const { account, common, money, support } = WORDS[language];
    const rider = await town.partner({ vehicleType: 'scooter', vehicleNumber: 'WB 66 AB 1234' });
    await town.admin.post(`/ops/partners/${rider.id}/adjustments`, { amount: 12_345_60, reason: 'Test' });
    const method = await rider.post('/payout-methods', { kind: 'upi', upiId: 'sample@okaxis' });
    await rider.post('/payouts', { methodId: method.id, amount: 10_000_00 });
    const suspension = { status: 'suspended', reason: 'Come to the office with your licence' };
    await town.admin.post(`/ops/partners/${rider.id}/status`, suspension);

    const phone = await openApp(browser, town.url, { rider, language, cramped: true });
    const check = async (path: string, text: string | RegExp) => {
      await phone.goto(`${town.url}/app/${path}`);
      await expect(shown(phone, text).last()).toBeVisible();
      await expectLegible(phone, path);
    };
    await check('', new RegExp(suspension.reason));
    await check('details', common.vehicle.scooter);
    await check('documents', account.documents.state.approved);
    await check('passkeys', account.passkeys.none);
    await check('payouts', money.payout.manual);
    await check('chat', support.chat.emptyTitle);
    await check('settings/delete-account', support.deletion.payoutTitle);

    await test.step('a first start with no signal', async () => {
      await phone.route('**/api/**', (route) => route.abort());
      await phone.routeWebSocket(/socket\.io/, (socket) => socket.close());
      await phone.addInitScript(() => {
        for (const key of Object.keys(localStorage))
          if (!['session', 'seeded'].includes(key)) localStorage.removeItem(key);
      });
      await check('', common.noSignalHelp);
    });
    await phone.context().close();
  });
}
