import { execFileSync } from 'node:child_process';
import { existsSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { expect, test } from 'vitest';
import { Staff } from '../actors.ts';
import { newFolder, ROOT, start, tempFolder } from './command.ts';
import { enrol } from './enrol.ts';

/** Without the settings that `npm run` passes down from this checkout. */
const env = Object.fromEntries(
  Object.entries(process.env).filter(([name]) => !/^(npm_|INIT_CWD|NODE_ENV)/.test(name)),
);
const npm = (cwd: string, ...words: string[]) =>
  execFileSync('npm', words, { cwd, env, encoding: 'utf8' }).trim();

// From git, npm installs every tool and builds everything afresh, which takes minutes.
const fromGit = process.env.INSTALL_FROM === 'git';

test(
  `installed from ${fromGit ? 'a git URL' : 'the tarball'}, it serves its pages and completes a delivery`,
  { timeout: 1_200_000 },
  async () => {
    const home = tempFolder();
    writeFileSync(join(home, 'package.json'), '{}');
    const source = fromGit
      ? `git+${pathToFileURL(ROOT)}`
      : join(home, npm(ROOT, 'pack', '--silent', '--pack-destination', home));
    npm(home, 'install', '--no-audit', '--prefer-offline', source);
    for (const tool of ['expo', 'next', 'typescript'])
      expect(existsSync(join(home, 'node_modules', tool)), tool).toBe(false);
    const program = join(home, 'node_modules/.bin/partner-earnings');

    const demo = await start({ ...newFolder(), program });
    const admin = await new Staff(demo.url).signIn();
    const rider = await (await enrol(admin, '9832200001')).goOnline();
    expect(await rider.carry(await admin.createOrder())).toMatchObject({ status: 'delivered' });
    expect((await rider.get('/earnings')).balance).toBe(5700);
    await demo.stop();

    const { url } = await start({ ...newFolder(), program }, ['serve']);
    for (const path of ['/', '/app/', '/app/orders/42', '/console/', '/console/track/', '/api/docs']) {
      const page = await fetch(url + path);
      const script = /<script[^>]* src="([^"]+)"/.exec(await page.text())?.[1];
      expect([page.status, script], path).toEqual([200, expect.any(String)]);
      const code = await fetch(new URL(script, page.url));
      expect(Object.fromEntries(code.headers), path).toMatchObject({
        'content-type': expect.stringContaining('javascript'),
        'content-encoding': expect.stringMatching(/gzip|br/),
      });
    }
    expect((await fetch(`${url}/app/missing.js`)).status).toBe(404);
  },
);
