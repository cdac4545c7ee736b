import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { inject, onTestFinished } from 'vitest';
import { createPostgresDatabase } from '../test-database.ts';

export const ROOT = join(import.meta.dirname, '../../..');
const BUILT_COMMAND = join(ROOT, 'dist/cli.js');

/** Where a command keeps its data, and the settings it is started with. */
export interface Target {
  data: string;
  env: Record<string, string>;
  program?: string;
}

export function tempFolder(): string {
  const folder = mkdtempSync(join(tmpdir(), 'partner-test-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

export const newFolder = (): Target => ({ data: join(tempFolder(), 'data'), env: {} });

/** An empty demo on the embedded database, copied because creating one takes seconds. */
export function embeddedDemo(): Target {
  const target = newFolder();
  cpSync(inject('emptyDemo'), target.data, { recursive: true });
  return target;
}

export async function newPostgres(serverUrl = inject('postgresUrl')): Promise<Target> {
  return { ...newFolder(), env: { DATABASE_URL: await createPostgresDatabase(serverUrl) } };
}

/** The real command in a process of its own, with none of the tester's settings. */
export function launch({ data, env, program = BUILT_COMMAND }: Target, words: string[], input = '') {
  const child = spawn(program, [...words, '--data', data], { env: { PATH: process.env.PATH, ...env } });
  const printed = { stdout: '', stderr: '' };
  child.stdout.on('data', (text) => (printed.stdout += text));
  child.stderr.on('data', (text) => (printed.stderr += text));
  child.stdin.on('error', () => undefined).end(input);
  const ended = once(child, 'close').then(([code]) => ({ code, ...printed }));
  const signal = (name: NodeJS.Signals) => (child.kill(name), ended);
  return { child, printed, ended, kill: () => signal('SIGKILL'), stop: () => signal('SIGTERM') };
}

export function begin(target: Target, words: string[], input?: string) {
  const running = launch(target, words, input);
  onTestFinished(async () => void (await running.kill()));
  return running;
}

export const run = (target: Target, words: string[], input?: string) => begin(target, words, input).ended;

export function addressOf({ child, printed, ended }: ReturnType<typeof launch>): Promise<string> {
  return new Promise((resolve, reject) => {
    child.stdout.on('data', () => {
      const url = /Listening on (\S+)\n/.exec(printed.stdout)?.[1];
      if (url) resolve(url);
    });
    void ended.then(({ stderr }) => reject(new Error(`The service did not start: ${stderr}`)));
  });
}

export async function start(target: Target, words = ['demo', '--empty']) {
  const running = begin(target, [...words, '--port', '0']);
  return { ...running, url: await addressOf(running) };
}
