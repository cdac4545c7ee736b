import { DrizzleQueryError } from 'drizzle-orm';
import { errorCode } from './database.ts';

/** The embedded engine has stopped and could not start again yet. */
export class EngineStopped extends Error {}

/** No connection to PostgreSQL could be had. */
export class Unreachable extends Error {}

/** SQLSTATEs for a lost connection, a full disk or memory, a shutdown, an I/O error and a read-only standby. */
const OUTAGE_STATE = /^(08(?!P01)|53|57P|58|25006)/;
const SYSTEM_CODE = /^(ECONN|EPIPE|ETIMEDOUT|EHOST|ENET|ENOTFOUND|EAI_AGAIN)/;
/** The errors of `pg` that carry no code. */
const DRIVER_MESSAGE =
  /^(Connection terminated|timeout exceeded when trying|Client (has encountered|was closed))/;
/** PostgreSQL gives a spent quota or a file-size limit no code of its own. */
const REFUSED_WRITE = /^could not (extend|write|create) /;

/** The error beneath Drizzle's wrapper, whose own message lists the query's values. */
export function rootCause(error: Error): Error {
  return error.cause instanceof Error ? rootCause(error.cause) : error;
}

/** Whether the database failed rather than the request, so that the same request may pass later. */
export function isOutage(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  const cause = rootCause(error);
  const code = errorCode(error) ?? '';
  return (
    cause instanceof EngineStopped ||
    cause instanceof Unreachable ||
    OUTAGE_STATE.test(code) ||
    // The SMS gateway and a phone that hangs up fail with these codes too.
    (error instanceof DrizzleQueryError && SYSTEM_CODE.test(code)) ||
    REFUSED_WRITE.test(cause.message) ||
    DRIVER_MESSAGE.test(cause.message)
  );
}
