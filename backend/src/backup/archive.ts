import { createReadStream, createWriteStream } from 'node:fs';
import { pipeline as connect, Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { createGunzip, createGzip } from 'node:zlib';
import { Decrypter, Encrypter } from 'age-encryption';
import { OperatorError } from '../config/operator-error.ts';

// An archive is lines of JSON, gzipped, then encrypted with age: `age -d FILE | gunzip` reads it too.

export const ARCHIVE_FORMAT = 1;

/** The first line. The rows follow, table after table in this order. */
export interface Manifest {
  archiveFormat: number;
  databaseFormat: number;
  createdAt: string;
  secretKey: string;
  tables: { name: string; columns: string[]; rows: number }[];
  sequences: { name: string; value: string }[];
}

/** Every later line: some rows of one table, each a list of texts and nulls. */
export interface Batch {
  table: string;
  rows: (string | null)[][];
}

export type Progress = (rowsDone: number, rowsInAll: number) => void;

export const rowsIn = ({ tables }: Manifest) => tables.reduce((sum, { rows }) => sum + rows, 0);

export async function writeArchive(
  file: string,
  passphrase: string,
  entries: AsyncIterable<Manifest | Batch>,
): Promise<void> {
  const encrypter = new Encrypter();
  encrypter.setPassphrase(passphrase);
  await pipeline(
    async function* () {
      for await (const entry of entries) yield `${JSON.stringify(entry)}\n`;
    },
    createGzip({ level: 3 }),
    async function* (packed) {
      yield* await encrypter.encrypt(ReadableStream.from(packed) as Parameters<Encrypter['encrypt']>[0]);
    },
    createWriteStream(file, { mode: 0o600 }),
  );
}

async function* readEntries(file: string, passphrase: string): AsyncGenerator<unknown> {
  const decrypter = new Decrypter();
  decrypter.addPassphrase(passphrase);
  try {
    const packed = await decrypter.decrypt(ReadableStream.from(createReadStream(file)));
    const text = connect(Readable.from(packed), createGunzip(), () => undefined).setEncoding('utf8');
    let rest = '';
    for await (const chunk of text as AsyncIterable<string>) {
      const lines = chunk.split('\n');
      lines[0] = rest + lines[0];
      rest = lines.pop() ?? '';
      for (const line of lines) yield JSON.parse(line);
    }
  } catch (error) {
    throw new OperatorError(
      String(error).includes('no identity matched')
        ? 'The passphrase is wrong, or the start of the archive is damaged.'
        : `${file} is damaged, or is not a backup of this service.`,
    );
  }
}

/** age authenticates every block and the end, so damage anywhere surfaces while the batches are read. */
export async function readArchive(file: string, passphrase: string) {
  const entries = readEntries(file, passphrase);
  const manifest = (await entries.next()).value as Manifest | undefined;
  if (manifest?.archiveFormat !== ARCHIVE_FORMAT) {
    throw new OperatorError(
      `${file} is not in archive format ${ARCHIVE_FORMAT}, the one that this version reads.`,
    );
  }
  return { manifest, batches: entries as AsyncGenerator<Batch> };
}

export type Archive = Awaited<ReturnType<typeof readArchive>>;
