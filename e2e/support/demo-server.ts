import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const CLI = fileURLToPath(new URL('../../dist/cli.js', import.meta.url));

export interface ServerOptions {
  samples?: boolean;
  /** The real service, which has no staff yet and so cannot be used with the `town` fixture. */
  serve?: boolean;
  env?: Record<string, string>;
}

/** The built product on a free loopback port, with a data folder of its own. */
export class DemoServer {
  url = '';
  /** Everything that it has printed. */
  output = '';
  private process?: ChildProcess;

  private constructor(
    private readonly folder: string,
    private readonly options: ServerOptions,
  ) {}

  static async create(options: ServerOptions): Promise<DemoServer> {
    return new DemoServer(await mkdtemp(join(tmpdir(), 'partner-e2e-')), options);
  }

  get data(): string {
    return join(this.folder, 'data');
  }

  /** After `stop`, comes back on the same port with the same data. */
  async start(): Promise<void> {
    const port = this.url ? new URL(this.url).port : '0';
    const { serve, samples } = this.options;
    const command = serve ? ['serve'] : samples ? ['demo'] : ['demo', '--empty'];
    const flags = ['--port', port, '--data', this.data];
    // None of the developer's own settings, such as a database or an SMS gateway, may reach a test.
    const { PATH, HOME, TMPDIR, SystemRoot } = process.env;
    const env = { PATH, HOME, TMPDIR, SystemRoot, ...this.options.env };
    const child = (this.process = spawn(process.execPath, [CLI, ...command, ...flags], {
      cwd: this.folder,
      env,
    }));
    const from = this.output.length;
    this.url = await new Promise((resolve, reject) => {
      for (const stream of [child.stdout, child.stderr]) {
        stream.on('data', (chunk) => {
          this.output += chunk;
          const address = /Listening on (http:\/\/127\.0\.0\.1:\d+)\D/.exec(this.output.slice(from))?.[1];
          if (address) resolve(address);
        });
      }
      child.once('close', () => reject(new Error(`The demo ended before it listened:\n${this.output}`)));
    });
  }

  /** A kill, as in a power cut. */
  async stop(): Promise<void> {
    const child = this.process;
    if (child?.exitCode !== null || child.signalCode !== null) return;
    child.kill('SIGKILL');
    await once(child, 'exit');
  }

  async remove(): Promise<void> {
    await this.stop();
    await rm(this.folder, { recursive: true, force: true });
  }
}
