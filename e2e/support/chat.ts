import type { Page } from '@playwright/test';
import type { Language } from '@partner/domain/rules/partners';
import { button, WORDS } from './app.ts';
import { samplePhoto } from './town.ts';

export const messageBox = (phone: Page, language: Language = 'en') =>
  phone.getByRole('textbox', { name: WORDS[language].support.chat.label });

export async function write(phone: Page, text: string, language: Language = 'en') {
  await messageBox(phone, language).fill(text);
  await button(phone, WORDS[language].support.chat.send).click();
}

export async function chooseFile(page: Page, buttonName: string, buffer: Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, buttonName).click();
  await (await chooser).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}

export async function attachPhoto(phone: Page, language: Language = 'en') {
  const { support, account } = WORDS[language];
  await button(phone, support.chat.attach).click();
  await button(phone, support.chat.addPhoto).click();
  await chooseFile(phone, account.photo.gallery, await samplePhoto());
  await button(phone, support.chat.removePhoto).waitFor();
}

export const bubbles = (phone: Page) => phone.getByTestId('message').filter({ visible: true });

/** From top to bottom. The list reuses its rows, so their order in the page says nothing. */
export const bubbleTexts = (phone: Page) =>
  bubbles(phone).evaluateAll((all) =>
    all
      .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
      .map((bubble) => (bubble as HTMLElement).innerText.split('\n')[0]),
  );
