import { test as base, type Page } from '@playwright/test';
import { Staff } from '../../backend/test/actors.ts';
import { DemoServer, type ServerOptions } from './demo-server.ts';
import { Town } from './town.ts';

export { expect } from '@playwright/test';

interface TestFixtures {
  /**
   * Starting a server takes seconds, so a worker's tests take turns on one, and `town` clears it after each.
   * `test.use({ ownServer: {} })` gives each test a new one instead, with `samples` or `env` if wanted.
   */
  ownServer: ServerOptions | null;
  server: DemoServer;
  town: Town;
}

async function started(options: ServerOptions): Promise<DemoServer> {
  const server = await DemoServer.create(options);
  try {
    await server.start();
    return server;
  } catch (error) {
    await server.remove();
    throw error;
  }
}

export const test = base.extend<TestFixtures, { sharedServer: () => Promise<DemoServer> }>({
  ownServer: [null, { option: true }],

  sharedServer: [
    async ({}, use) => {
      let server: DemoServer | undefined;
      await use(async () => (server ??= await started({})));
      await server?.remove();
    },
    { scope: 'worker' },
  ],

  server: async ({ ownServer, sharedServer }, use) => {
    const server = await (ownServer ? started(ownServer) : sharedServer());
    await use(server);
    if (ownServer) await server.remove();
  },

  baseURL: ({ server }, use) => use(server.url),

  town: [
    async ({ server, ownServer }, use) => {
      const town = new Town(server.url, await new Staff(server.url).signIn());
      await use(town);
      if (!ownServer) await town.clear();
    },
    { auto: true },
  ],
});

/** Opens a staff page, such as `/orders/?id=…`, through the sign-in form. */
export async function openConsole(
  page: Page,
  path = '/',
  { username, password } = { username: 'admin', password: 'demo' },
) {
  await page.goto(`/console${path}`);
  await page.getByLabel('Username').fill(username);
  await page.getByLabel('Password').fill(password);
  await page.getByRole('button', { name: 'Sign in' }).click();
  await page.getByRole('banner').getByText('Live').waitFor();
}
