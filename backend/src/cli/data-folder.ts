import { randomUUID } from 'node:crypto';
import {
  closeSync,
  existsSync,
  linkSync,
  mkdirSync,
  openSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { join, resolve } from 'node:path';
import { tryLock } from 'fs-native-extensions';
import { OperatorError } from '../config/operator-error.ts';
import { syncPath } from '../database/durable-fs.ts';

/** Where the key and the embedded database live. Everything in it is for its owner alone. */
export class DataFolder {
  readonly path: string;
  readonly database: string;
  readonly keyFile: string;

  constructor(path: string) {
    this.path = resolve(path);
    this.database = join(this.path, 'database');
    this.keyFile = join(this.path, 'secret.key');
  }

  private create(): void {
    mkdirSync(this.path, { recursive: true, mode: 0o700 });
  }

  /** Gives the function that lets go, or null if another process holds it. A process that dies lets go too. */
  lock(name: 'database' | 'upkeep' | 'backup'): (() => void) | null {
    this.create();
    const descriptor = openSync(join(this.path, `${name}.lock`), 'a', 0o600);
    const release = () => closeSync(descriptor);
    if (tryLock(descriptor)) return release;
    release();
    return null;
  }

  readKey(): Buffer | null {
    if (!existsSync(this.keyFile)) return null;
    const text = readFileSync(this.keyFile, 'utf8').trim();
    if (!/^[0-9a-f]{64}$/i.test(text))
      throw new OperatorError(`${this.keyFile} must hold 64 hexadecimal digits.`);
    return Buffer.from(text, 'hex');
  }

  /** Never replaces a key: of two processes that start together, both end up with the first one's. */
  keepKey(key: Buffer): Buffer {
    this.create();
    const draft = `${this.keyFile}.${randomUUID()}`;
    try {
      writeFileSync(draft, `${key.toString('hex')}\n`, { mode: 0o600 });
      syncPath(draft);
      linkSync(draft, this.keyFile);
    } catch (error) {
      if (!existsSync(this.keyFile)) throw error;
    } finally {
      rmSync(draft, { force: true });
    }
    syncPath(this.path);
    return this.readKey() ?? key;
  }
}
