import { createRequire } from 'node:module';
import { expect, type Browser, type Page } from '@playwright/test';
import type { Point } from '@partner/domain/rules/geo';
import type { Language } from '@partner/domain/rules/partners';
import type * as Format from '../../mobile/locales/format.ts';
import type { resources } from '../../mobile/locales/resources.ts';

// The app's package is CommonJS, and these tests are modules.
const require = createRequire(import.meta.url);

/** The app's own strings and formats, for a test that runs in both languages. */
export const WORDS: typeof resources = require('../../mobile/locales/resources.ts').resources;
export const formatFor: typeof Format.formatFor = require('../../mobile/locales/format.ts').formatFor;

export interface PhoneOptions {
  /** Starts signed in as this partner. */
  rider?: { id: string; token: string; refreshToken: string };
  language?: Language;
  /** Grants the location permission. Without it the browser refuses. */
  position?: Point;
  /** 320 px wide, with text at 130%: Android's largest ordinary setting. */
  cramped?: boolean;
}

/** A fresh phone with nothing open yet. Close it with `page.context().close()`. */
export async function newPhone(
  browser: Browser,
  { rider, language = 'en', position, cramped }: PhoneOptions = {},
): Promise<Page> {
  const context = await browser.newContext({
    viewport: cramped ? { width: 320, height: 640 } : { width: 360, height: 740 },
    locale: `${language}-IN`,
    // Far from India, so that a time shown in the phone's own zone is noticed.
    timezoneId: 'America/Los_Angeles',
    hasTouch: true,
    permissions: position ? ['geolocation'] : [],
  });
  const page = await context.newPage();
  if (position) await moveTo(page, position);
  if (rider) {
    const session = {
      token: rider.token,
      refreshToken: rider.refreshToken,
      partnerId: rider.id,
      issuedAt: Date.now(),
    };
    await context.addInitScript((value) => {
      if (!location.pathname.startsWith('/app') || localStorage.getItem('seeded')) return;
      localStorage.setItem('seeded', 'yes');
      localStorage.setItem('session', value);
    }, JSON.stringify(session));
  }
  if (cramped) {
    const devTools = await context.newCDPSession(page);
    await devTools.send('Page.setFontSizes', { fontSizes: { standard: 21 } });
  }
  return page;
}

/** `url` is the service's; `path` is under /app. */
export async function openApp(
  browser: Browser,
  url: string,
  options: PhoneOptions & { path?: string } = {},
): Promise<Page> {
  const page = await newPhone(browser, options);
  await page.goto(`${url}/app/${options.path ?? ''}`);
  return page;
}

export const moveTo = (page: Page, { lat, lng }: Point, accuracy = 10) =>
  page.context().setGeolocation({ latitude: lat, longitude: lng, accuracy });

export const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });

/** Screens under the open one stay in the page, hidden. */
export const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text, { exact: true }).filter({ visible: true });

export const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();

/** From the Dashboard, for the first time on this phone. */
export async function goOnline(page: Page, language: Language = 'en') {
  const { dashboard } = WORDS[language];
  const toggle = page.getByRole('switch', { name: dashboard.toggle });
  await toggle.click();
  await button(page, dashboard.disclosure.agree).click();
  await expect(toggle).toBeChecked();
}
