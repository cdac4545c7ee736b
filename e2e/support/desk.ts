import { expect, type Locator, type Page } from '@playwright/test';
import { expectAccessible } from './axe.ts';
import { unfitText } from './legibility.ts';

export const field = (scope: Page | Locator, label: string) => scope.getByRole('textbox', { name: label });

export const card = (page: Page, title: string) => page.getByRole('region', { name: title, exact: true });

export const press = (scope: Page | Locator, name: string) =>
  scope.getByRole('button', { name, exact: true }).click();

export async function fillIn(page: Page, typed: Record<string, string>): Promise<void> {
  for (const [label, text] of Object.entries(typed)) await field(page, label).fill(text);
}

/** From the top, since the sticky header rightly covers text that scrolls under it. */
export async function expectReadable(page: Page): Promise<void> {
  await page.evaluate(() => scrollTo(0, 0));
  await expect.poll(() => unfitText(page)).toEqual([]);
  await expectAccessible(page);
}

/** Opens an order's action, gives the reason and submits. */
export async function act(page: Page, name: string, reason: string, submit = name): Promise<void> {
  await press(page, name);
  const dialog = page.getByRole('dialog');
  await field(dialog, 'Reason').fill(reason);
  await press(dialog, submit);
  await expect(dialog).toBeHidden();
}

/** The server acts on the next POST to `pattern`, but its reply never arrives. */
export async function loseNextReply(page: Page, pattern: string): Promise<void> {
  let lost = false;
  await page.route(pattern, async (route) => {
    if (lost || route.request().method() !== 'POST') return route.fallback();
    lost = true;
    await route.fetch();
    await route.abort();
  });
}
