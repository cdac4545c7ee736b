import { existsSync, renameSync, rmSync } from 'node:fs';
import { constants, getPriority, setPriority } from 'node:os';
import { dirname, join, resolve } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { rowsIn } from '../backup/archive.ts';
import { backUp } from '../backup/back-up.ts';
import { OperatorError } from '../config/operator-error.ts';
import type { Database } from '../database/database.ts';
import { syncPath } from '../database/durable-fs.ts';
import { openScratchFolder } from '../database/embedded-folder.ts';
import { copyLiveFolder } from '../database/live-copy.ts';
import { formatOf } from '../database/migrations.ts';
import { askSecret } from './ask-secret.ts';
import type { DataFolder } from './data-folder.ts';
import { reportProgress } from './progress.ts';
import { Storage } from './storage.ts';

const MIN_PASSPHRASE = 12;

async function copyBetweenCheckpoints(folder: DataFolder, target: string): Promise<void> {
  rmSync(target, { recursive: true, force: true });
  let release;
  while (!(release = folder.lock('upkeep'))) await sleep(100);
  try {
    copyLiveFolder(folder.database, target);
  } finally {
    release();
  }
}

/** The embedded database runs one statement at a time, so beside a running service a copy is read instead. */
async function withSource<T>(storage: Storage, read: (database: Database) => Promise<T>): Promise<T> {
  const readAndClose = (database: Database) => read(database).finally(() => database.close());
  const database = await storage.tryOpen();
  if (database) return readAndClose(database);

  const { folder } = storage;
  if (!folder.lock('backup')) throw new OperatorError(`Another backup of ${folder.path} is running.`);
  const target = join(folder.path, 'backup-copy');
  try {
    console.error('Copying the running database');
    await copyBetweenCheckpoints(folder, target);
    return await readAndClose(await openScratchFolder(target));
  } finally {
    rmSync(target, { recursive: true, force: true });
  }
}

export async function backupCommand(name: string, data: string): Promise<string> {
  const storage = new Storage(data);
  const file = resolve(name);
  storage.requireDatabase();
  if (existsSync(file)) throw new OperatorError(`${file} exists already. Choose another name.`);
  if (!existsSync(dirname(file))) throw new OperatorError(`There is no folder ${dirname(file)}.`);
  const passphrase = await askSecret('Passphrase', { twice: true });
  if (passphrase.length < MIN_PASSPHRASE) {
    throw new OperatorError(`The passphrase needs at least ${MIN_PASSPHRASE} characters.`);
  }

  // On a small server, deliveries come first.
  setPriority(Math.max(getPriority(), constants.priority.PRIORITY_BELOW_NORMAL));
  const draft = `${file}.partial`;
  try {
    const manifest = await withSource(storage, async ({ db }) => {
      if ((await formatOf(db)) === 0)
        throw new OperatorError('The database is empty. Check DATABASE_URL and --data.');
      const { secret } = await storage.identify(db);
      return backUp(db, { file: draft, passphrase, secret, progress: reportProgress('Saved') });
    });
    syncPath(draft);
    renameSync(draft, file);
    syncPath(dirname(file));
    return `Wrote ${rowsIn(manifest)} rows of ${manifest.tables.length} tables, and the secret key, to ${file}`;
  } finally {
    rmSync(draft, { force: true });
  }
}
