import { copyFileSync, mkdirSync, readdirSync, readFileSync, statfsSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { OperatorError } from '../config/operator-error.ts';
import { unlessGone } from './durable-fs.ts';

const CONTROL_FILE = join('global', 'pg_control');
const LOG_FOLDER = 'pg_wal';
const SPARE_BYTES = 100e6;

/** A backup must not be what fills the disk. */
function requireRoomFor(folder: string): void {
  const wanted = readdirSync(folder, { recursive: true, encoding: 'utf8' }).reduce(
    (sum, name) => sum + (statSync(join(folder, name), { throwIfNoEntry: false })?.size ?? 0),
    SPARE_BYTES,
  );
  const { bavail, bsize } = statfsSync(folder);
  if (bavail * bsize > wanted) return;
  throw new OperatorError(
    `A backup of the running service needs ${Math.ceil(wanted / 1e6)} MB free beside its data.`,
  );
}

function copyFolder(source: string, target: string): void {
  mkdirSync(target);
  // By name, which is the order in which log segments are written.
  for (const entry of readdirSync(source, { withFileTypes: true }).sort((a, b) =>
    a.name < b.name ? -1 : 1,
  )) {
    if (entry.name === LOG_FOLDER) continue;
    try {
      (entry.isDirectory() ? copyFolder : copyFileSync)(join(source, entry.name), join(target, entry.name));
    } catch (error) {
      unlessGone(error);
    }
  }
}

/**
 * Copies the embedded database while another process writes it. The caller holds off checkpoints and the
 * log is copied last, so opening the copy replays it to one consistent moment, as after a power cut.
 */
export function copyLiveFolder(folder: string, target: string): void {
  requireRoomFor(folder);
  const lastCheckpoint = () => readFileSync(join(folder, CONTROL_FILE));
  const before = lastCheckpoint();
  copyFolder(folder, target);
  copyFolder(join(folder, LOG_FOLDER), join(target, LOG_FOLDER));
  if (!lastCheckpoint().equals(before)) {
    throw new OperatorError(
      'The service stopped or restarted while its database was being copied. Try again.',
    );
  }
}
