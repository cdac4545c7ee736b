import { LANGUAGES } from '@partner/domain/rules/partners';
import { threadOf } from '../backend/test/chat.ts';
import { WORDS } from '../console/src/deletion/words.ts';
import { button, newPhone } from './support/app.ts';
import { expect, test } from './support/fixtures.ts';
import { expectLegible } from './support/legibility.ts';

const PROBLEMS = {
  en: { phone: /ten digits/, code: /Wrong code/, balance: /money to be paid/ },
  bn: { phone: /দশ অঙ্কের/, code: /কোডটি ভুল/, balance: /টাকা পাওনা/ },
};

for (const language of LANGUAGES) {
  test(`the public page closes an account for the holder of its code (${language})`, async ({
    browser,
    town,
  }) => {
    const words = WORDS[language];
    const rider = await town.partner();
    const adjust = (amount: number) =>
      town.admin.post(`/ops/partners/${rider.id}/adjustments`, { amount, reason: 'Test' });
    const isClosed = async () => (await town.admin.get(threadOf(rider))).closed;
    const page = await newPhone(browser, { language, cramped: true });
    const problem = page.getByRole('main').getByRole('alert');
    const submit = async (label: string, text: string, name: string) => {
      await page.getByLabel(label).fill(text);
      await button(page, name).click();
    };
    await adjust(500);
    await page.goto(`${town.url}/console/delete-account/`);
    await expect(page.getByRole('listitem').nth(1)).toContainText('30');

    await submit(words.phone, '98320', words.askCode);
    await expect(problem).toHaveText(PROBLEMS[language].phone);
    await expectLegible(page, 'number');
    await submit(words.phone, `+91 ${rider.phone}`, words.askCode);
    await submit(words.code, '654321', words.confirm);
    await expect(problem).toHaveText(PROBLEMS[language].code);
    await submit(words.code, '১২৩ ৪৫৬', words.confirm);
    await expect(problem).toHaveText(PROBLEMS[language].balance);
    await expectLegible(page, 'code');
    expect(await isClosed()).toBe(false);

    await adjust(-500);
    await button(page, words.confirm).click();
    await expect(page.getByRole('heading', { name: words.closed })).toBeVisible();
    await expectLegible(page, 'closed');
    expect(await isClosed()).toBe(true);
    await page.context().close();
  });
}
