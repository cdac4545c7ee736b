import { existsSync } from 'node:fs';
import { readArchive, rowsIn } from '../backup/archive.ts';
import { requireEmpty, restore } from '../backup/restore.ts';
import { OperatorError } from '../config/operator-error.ts';
import { requireKnownFormat } from '../database/migrations.ts';
import { askSecret } from './ask-secret.ts';
import { reportProgress } from './progress.ts';
import { Storage } from './storage.ts';

/** Reads to the end first, so that a damaged archive leaves nothing behind. */
async function check(file: string, passphrase: string): Promise<void> {
  const { manifest, batches } = await readArchive(file, passphrase);
  requireKnownFormat(manifest.databaseFormat, 'archive');
  const progress = reportProgress('Checked');
  let done = 0;
  for await (const { rows } of batches) progress((done += rows.length), rowsIn(manifest));
}

export async function restoreCommand(file: string, data: string): Promise<string> {
  const storage = new Storage(data);
  if (!existsSync(file)) throw new OperatorError(`There is no file ${file}.`);
  const passphrase = await askSecret('Passphrase', { twice: false });
  await check(file, passphrase);

  const archive = await readArchive(file, passphrase);
  const { secretKey, createdAt } = archive.manifest;
  const database = await storage.open();
  try {
    await requireEmpty(database.db);
    const secret = Buffer.from(secretKey, 'hex');
    if (!(storage.key() ?? storage.folder.keepKey(secret)).equals(secret)) {
      throw new OperatorError(
        `The archive has its own secret key, and SECRET_KEY or ${storage.folder.keyFile} holds another. Unset it, or use a new --data folder.`,
      );
    }
    const held = await restore(database.db, archive, reportProgress('Restored'));
    return [
      `Restored the backup of ${createdAt}.`,
      `Unpaid payouts held: ${held}. New ones are held too until staff have checked them against the bank and released them on the Payouts page.`,
    ].join('\n');
  } finally {
    await database.close();
  }
}
