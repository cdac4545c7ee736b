import { expect, type Page } from '@playwright/test';
import type { Point } from '@partner/domain/rules/geo';
import type { Language } from '@partner/domain/rules/partners';
import { DROP, north, PICKUP, type Rider, type Staff } from '../../backend/test/actors.ts';
import { button, goOnline, moveTo, newPhone, shown, WORDS, type PhoneOptions } from './app.ts';
import { test as base } from './fixtures.ts';

type CodeStage = 'picked_up' | 'delivered';

/** A partner with the app open, and the taps of a delivery in their language. */
class Courier {
  readonly words;

  constructor(
    readonly page: Page,
    readonly rider: Rider,
    private readonly language: Language,
    private readonly admin: Staff,
  ) {
    this.words = WORDS[language].delivery;
  }

  tap(name: string) {
    return button(this.page, name).click();
  }

  sees(text: string | RegExp) {
    return expect(shown(this.page, text).first()).toBeVisible();
  }

  goOnline() {
    return goOnline(this.page, this.language);
  }

  async accept() {
    await this.tap(this.words.offer.accept);
    await expect(button(this.page, this.words.action.at_pickup)).toBeVisible();
  }

  /** Goes online, and accepts the order that staff then make. */
  async takeOrder(changes = {}) {
    await this.goOnline();
    const order = await this.admin.createOrder(changes);
    await this.accept();
    return order;
  }

  async arrive(stage: 'at_pickup' | 'at_drop', point: Point) {
    await moveTo(this.page, point);
    await this.sees(this.words.stop.here);
    await this.tap(this.words.action[stage]);
  }

  /** Takes a new order as far as the customer's door. */
  async reachDoor() {
    const order = await this.takeOrder();
    await this.arrive('at_pickup', PICKUP);
    await this.giveCode('picked_up', order.pickupCode);
    await this.arrive('at_drop', DROP);
    return order;
  }

  /** Into the open code sheet. */
  async type(stage: CodeStage, code: string, then = this.words.code[stage].confirm) {
    await this.page.getByRole('textbox', { name: this.words.code[stage].label }).fill(code);
    await this.tap(then);
  }

  async giveCode(stage: CodeStage, code: string) {
    await this.tap(this.words.action[stage]);
    await this.type(stage, code);
  }

  async saveCode(stage: CodeStage, code: string) {
    await this.tap(this.words.action[stage]);
    await this.type(stage, code, WORDS[this.language].common.continue);
    await this.type(stage, code, this.words.code.save);
  }

  async loseSignal() {
    await this.page.context().setOffline(true);
    await this.sees(new RegExp(`^${WORDS[this.language].common.noSignal}`));
  }

  regainSignal() {
    return this.page.context().setOffline(false);
  }

  /** A phone has the app installed, but a browser fetches it, so its files are let through for the reload. */
  async restartWithoutSignal() {
    await this.page.route('**/app/**', async (route) => route.fulfill({ response: await route.fetch() }));
    await this.page.reload();
  }
}

interface CourierOptions extends PhoneOptions {
  /** Runs before the app is first loaded. */
  prepare?: (page: Page) => Promise<unknown>;
}

export const test = base.extend<{ courier: (options?: CourierOptions) => Promise<Courier> }>({
  /** Opens the app as a new approved partner, 1 km south of the sample pickup. A page error fails the test. */
  courier: async ({ browser, town }, use) => {
    const pages: Page[] = [];
    const errors: Error[] = [];
    await use(async ({ prepare, ...options } = {}) => {
      const rider = await town.partner();
      const page = await newPhone(browser, { rider, position: north(PICKUP, -1000), ...options });
      pages.push(page.on('pageerror', (error) => errors.push(error)));
      await prepare?.(page);
      await page.goto(`${town.url}/app/`);
      return new Courier(page, rider, options.language ?? 'en', town.admin);
    });
    for (const page of pages) await page.context().close();
    expect(errors).toEqual([]);
  },
});
