import { expect } from '@playwright/test';
import { button, openApp, shown } from './support/app.ts';
import { test } from './support/fixtures.ts';

test.use({ ownServer: { samples: true } });

test('a newcomer far from Malda finishes a demo delivery with only what the screens say', async ({
  browser,
  server,
}) => {
  const page = await openApp(browser, server.url);
  await button(page, 'Continue').click();
  const signInCode = /\d{6}/.exec(await page.getByText(/\b\d{6}\b/).innerText())?.[0] ?? '';
  await page.getByRole('textbox', { name: '6-digit code' }).fill(signInCode);
  await button(page, 'Sign in').click();
  await button(page, 'Go online').click();

  const offer = page.getByRole('dialog', { name: 'New order' });
  const pay = await offer.getByRole('heading').innerText();
  await button(page, 'Accept').click();
  for (const [arrive, open, confirm] of [
    ['Arrived at pickup', 'Enter pickup code', 'Picked up'],
    ['Arrived at drop', "Enter customer's code", 'Delivered'],
  ] as const) {
    await button(page, 'Demo: ride there').click();
    await expect(button(page, 'Demo: ride there')).toBeHidden();
    await button(page, arrive).click();
    await button(page, open).click();
    await page.getByRole('textbox').fill(await page.getByText(/^Demo: the .* says/).innerText());
    await button(page, confirm).click();
  }
  await expect(shown(page, `+${pay}`).first()).toBeVisible();
  await page.context().close();
});
