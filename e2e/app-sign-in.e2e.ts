import { execFileSync } from 'node:child_process';
import { test as plainTest } from '@playwright/test';
import { SECOND } from '@partner/domain/rules/time';
import { startSmsGateway } from '../backend/test/sms-gateway.ts';
import { button, newPhone, openApp, openTab, shown, WORDS } from './support/app.ts';
import { CLI, DemoServer } from './support/demo-server.ts';
import { expect, openConsole, test } from './support/fixtures.ts';
import { askForCode, enterCode, field } from './support/joining.ts';
import { expectLegible } from './support/legibility.ts';
import { unusedNumber } from './support/town.ts';

const { common, refusals } = WORDS.en;

plainTest("the real service refuses 123456, and takes a texted code or an admin's", async ({ browser }) => {
  const gateway = await startSmsGateway();
  const server = await DemoServer.create({
    serve: true,
    env: { SMS_URL: gateway.url, SMS_CODE_TEXT: 'Your code is {code}' },
  });
  try {
    await server.start();
    const phone = unusedNumber();
    const app = await openApp(browser, server.url);
    await expect(field(app, 'Mobile number')).toBeEmpty();
    gateway.behaviour = 'failing';
    await askForCode(app, phone);
    await expect(shown(app, refusals.sms_failed)).toBeVisible();
    gateway.behaviour = 'working';
    await button(app, 'Retry').click();
    await expect(app.getByText(/You can ask for a new code in \d+ s/)).toBeVisible();
    await enterCode(app, '123456');
    await expect(shown(app, 'Wrong code. 4 tries left.')).toBeVisible();

    await plainTest.step('the code is not wasted when its answer is lost', async () => {
      await app.route('**/otp/verify', async (route) => void (await route.fetch(), await route.abort()), {
        times: 1,
      });
      await enterCode(app, gateway.lastCode(phone));
      await button(app, 'Retry').click();
      await expect(field(app, 'Full name')).toBeVisible();
    });

    expect(server.output).toContain('partner-earnings staff add');
    const admin = { username: 'first', password: 'a long enough one' };
    const add = ['staff', 'add', admin.username, '--role', 'admin', '--data', server.data];
    execFileSync(process.execPath, [CLI, ...add], { input: admin.password, env: {} });
    const page = await browser.newPage({ baseURL: server.url });
    await openConsole(page, '/partners/', admin);
    await button(page, 'Issue a sign-in code').click();
    await page.getByLabel('Mobile number').fill(phone);
    await button(page, 'Issue code').click();
    const code = await page.getByLabel('Sign-in code', { exact: true }).innerText();

    const second = await openApp(browser, server.url);
    await askForCode(second, phone);
    await enterCode(second, code);
    await expect(field(second, 'Full name')).toBeVisible();
    await expect(shown(app, refusals.session_replaced)).toBeVisible();
    expect(server.output).not.toMatch(new RegExp(`${code}|${gateway.lastCode(phone)}|gateway-secret`));
    await Promise.all([app, second, page].map((open) => open.context().close()));
  } finally {
    gateway.close();
    await server.remove();
  }
});

test('a slow server shows progress for 10 s and then a retry toast, the number stays, and resending waits', async ({
  browser,
  town,
}) => {
  const app = await newPhone(browser);
  await app.clock.install();
  await app.goto(`${town.url}/app/`);
  await field(app, 'Mobile number').fill('98320 12345');
  await app.clock.pauseAt(Date.now() + 120 * SECOND);
  await app.route('**/otp/request', () => {}, { times: 1 });
  const asked = app.waitForRequest('**/otp/request');
  await button(app, 'Continue').click();
  await asked;
  await app.clock.runFor(9.5 * SECOND);
  await expect(button(app, 'Continue')).toHaveAttribute('aria-busy', 'true');
  await app.clock.runFor(SECOND);
  await expect(shown(app, common.tooSlow)).toBeVisible();
  await app.clock.resume();

  await app.route('**/otp/request', (route) => route.abort(), { times: 1 });
  await button(app, 'Retry').click();
  await expect(shown(app, common.unreachable)).toBeVisible();
  await expect(field(app, 'Mobile number')).toHaveValue('98320 12345');

  // The demo sends no texts, so this stands in for a service that does.
  await app.route('**/otp/request', (route) =>
    route.fulfill({ json: { via: 'sms', resendInMs: 30 * SECOND } }),
  );
  await button(app, 'Retry').click();
  await expect(app.getByText(/You can ask for a new code in/)).toBeVisible();
  await app.clock.fastForward(30 * SECOND);
  await button(app, 'Send a new code').click();
  await expect(app.getByText(/You can ask for a new code in/)).toBeVisible();
  await app.context().close();
});

test('a passkey is added after a code sign-in, signs the partner in, and is removed', async ({
  browser,
  town,
}) => {
  const { phone } = await town.partner();
  const app = await newPhone(browser, { cramped: true });
  const devTools = await app.context().newCDPSession(app);
  await devTools.send('WebAuthn.enable');
  await devTools.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
  const { support } = WORDS.en;
  const openSettings = async () => {
    await openTab(app, 'Profile');
    await app.getByRole('button', { name: support.settings.title }).click();
  };
  const signOut = async () => {
    await button(app, 'Back').filter({ visible: true }).click();
    await app.getByRole('button', { name: 'Sign out' }).click();
    await app.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  };

  // Browsers allow passkeys on localhost, but not on its address.
  await app.goto(`${town.url.replace('127.0.0.1', 'localhost')}/app/`);
  await button(app, 'Use a passkey').click();
  await expect(shown(app, WORDS.en.account.passkeys.notUsed)).toBeVisible();
  await askForCode(app, phone);
  await enterCode(app, '123456');
  await openSettings();
  await app.getByRole('button', { name: 'Passkeys' }).click();
  await expect(shown(app, 'No passkeys yet')).toBeVisible();
  await button(app, 'Add a passkey').click();
  await expect(app.getByText(/^Added: Today/)).toBeVisible();
  await expectLegible(app, 'passkeys');
  await signOut();

  await button(app, 'Use a passkey').click();
  await openSettings();
  await app.getByRole('button', { name: 'Passkeys' }).click();
  await expect(app.getByText(/^Last used: Today/)).toBeVisible();
  await button(app, 'Remove').click();
  await app.getByRole('dialog').getByRole('button', { name: 'Remove' }).click();
  await expect(shown(app, 'No passkeys yet')).toBeVisible();
  await signOut();
  await button(app, 'Use a passkey').click();
  await expect(shown(app, refusals.passkey_refused)).toBeVisible();
  await app.context().close();
});
