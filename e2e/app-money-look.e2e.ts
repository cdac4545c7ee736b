import { LANGUAGES } from '@partner/domain/rules/partners';
import { DAY } from '@partner/domain/rules/time';
import { adjust, BANK, FAILED, UPI, WALLET } from '../backend/test/money.ts';
import { button, openApp, openTab, shown, WORDS } from './support/app.ts';
import { expect, test } from './support/fixtures.ts';
import { expectLegible } from './support/legibility.ts';

for (const language of LANGUAGES) {
  test(`money screens fit 320 px with large text in ${language}`, async ({ browser, server, town }) => {
    const { money, common } = WORDS[language];
    const scheme = await town.admin.post('/ops/incentives', {
      title: 'দুর্গাপূজার সন্ধ্যার বিশেষ বোনাস',
      rule: 'peak_hours',
      windows: [
        { from: '06:00', to: '18:00' },
        { from: '18:00', to: '06:00' },
      ],
      target: 12,
      bonus: 1250_00,
      startsAt: new Date(),
      endsAt: new Date(Date.now() + DAY),
    });
    const rider = await town.rider();
    const order = await town.admin.createOrder();
    await rider.carry(order);
    await rider.setOnline(false);
    await adjust(town.admin, rider, 12_345_50, 'Correction for the week of the flood');
    const { id: methodId } = await rider.post('/payout-methods', BANK);
    for (const method of [{ ...UPI, upiId: 'mohammad.abdurrahim1995@okhdfcbank' }, WALLET])
      await rider.post('/payout-methods', method);
    const payout = await rider.post('/payouts', { methodId, amount: 10_000_50 });
    await town.admin.post(`/ops/payouts/${payout.id}/status`, FAILED);

    const page = await openApp(browser, server.url, { rider, language, cramped: true, path: 'orders' });
    const check = async (text: string) => {
      await expect(shown(page, text).first()).toBeVisible();
      await expectLegible(page, text);
    };
    const back = () => button(page, common.back).click();

    await check(common.status.delivered);
    await page.getByRole('button', { name: order.code }).click();
    await check(money.orders.timeline);
    await back();

    await openTab(page, common.tabs.Earnings);
    await check(money.payout.manual);
    await shown(page, money.earnings.entries).scrollIntoViewIfNeeded();
    await check(money.entry.refund);
    await page.getByRole('button', { name: money.entry.refund }).click();
    await check(money.payout.failReason);
    await back();
    for (const [link, text] of [
      [money.policy.title, money.policy.example],
      [money.incentives.title, money.incentives.state.active],
      [money.withdraw.title, money.withdraw.all],
    ] as const) {
      await button(page, link).click();
      await check(text);
      await back();
    }

    await button(page, money.methods.title).click();
    await check(money.methods.defaultHelp);
    await button(page, money.methods.options.replace('{{method}}', '••••9012')).click();
    await button(page, money.methods.delete).click();
    await check(money.methods.deleteTitle);
    await button(page, common.cancel).click();
    await button(page, money.methods.add).click();
    await page.getByRole('radio', { name: money.kind.bank }).click();
    await button(page, common.save).click();
    await check(money.methods.accountAgain);

    await town.admin.post(`/ops/incentives/${scheme.id}/end`);
    await page.context().close();
  });
}
