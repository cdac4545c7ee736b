import type { Page } from '@playwright/test';
import type { Language } from '@partner/domain/rules/partners';
import { button, WORDS } from './app.ts';

export const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });

export async function askForCode(page: Page, phone: string, language: Language = 'en') {
  const { account, common } = WORDS[language];
  await field(page, account.signIn.phone).fill(phone);
  await button(page, common.continue).click();
}

export async function enterCode(page: Page, code: string, language: Language = 'en') {
  const { signIn } = WORDS[language].account;
  await field(page, signIn.code).fill(code);
  await button(page, signIn.verify).click();
}

export const documentRow = (page: Page, name: string) =>
  page.getByRole('listitem').filter({ hasText: name, visible: true });

/** From the open photo sheet. */
export async function chooseFile(page: Page, source: string, buffer: Buffer, mimeType = 'image/jpeg') {
  const chooser = page.waitForEvent('filechooser');
  await button(page, source).click();
  await (await chooser).setFiles({ name: 'photo.jpg', mimeType, buffer });
}

export async function addPhoto(
  page: Page,
  name: string,
  photo: Buffer,
  source = WORDS.en.account.photo.gallery,
) {
  await documentRow(page, name).getByRole('button').first().click();
  await chooseFile(page, source, photo);
}
