import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { TestProject } from 'vitest/node';
import { startPostgres } from '../../../scripts/postgres.js';
import { addressOf, launch } from './command.ts';

declare module 'vitest' {
  interface ProvidedContext {
    emptyDemo: string;
    postgresUrl: string;
  }
}

export default async function setup({ provide }: TestProject) {
  const data = mkdtempSync(join(tmpdir(), 'partner-demo-'));
  const demo = launch({ data, env: {} }, ['demo', '--empty', '--port', '0']);
  await addressOf(demo).finally(demo.stop);
  const postgres = await startPostgres();
  provide('emptyDemo', data);
  provide('postgresUrl', postgres.url);
  return async () => {
    rmSync(data, { recursive: true });
    await postgres.remove();
  };
}
