import { existsSync, renameSync, rmSync } from 'node:fs';
import { dirname, join, resolve } from 'node:path';
import { rowsIn } from '../backup/archive.ts';
import { backUp } from '../backup/back-up.ts';
import { OperatorError } from '../common/operator-error.ts';
import type { Database } from '../database/database.ts';
import { syncPath } from '../database/durable-fs.ts';
import { openEmbeddedFolder } from '../database/embedded-folder.ts';
import { formatOf } from '../database/migrations.ts';
import { askSecret } from './ask-secret.ts';
import { askService } from './control.ts';
import { reportProgress } from './progress.ts';
import { Storage } from './storage.ts';

const MIN_PASSPHRASE = 12;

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
    await askService(folder, { action: 'copy', target });
    return await readAndClose(await openEmbeddedFolder(target));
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
