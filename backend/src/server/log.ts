import type { LoggerService } from '@nestjs/common';
import { SECOND } from '@partner/domain/rules/time';
import { pino, type DestinationStream, type Level, type Logger } from 'pino';
import { errorCode } from '../database/database.ts';
import { isOutage, rootCause } from '../database/outage.ts';

const OUTAGE_REPORT_EVERY_MS = 10 * SECOND;

/** Addresses with their queries, UPI ids, tokens, then codes and phone and account numbers. */
const PRIVATE = [/\w+:\/\/\S+/g, /\S+@\S+/g, /(?=[\w-]*[A-Z\d])[\w-]{20,}/g, /\d{4,}/g];

const scrub = (text: string) => PRIVATE.reduce((rest, pattern) => rest.replace(pattern, '[hidden]'), text);

/** Keeps what failed and where. A failed query's values, and the row that it names, are left out. */
export function describeError(error: unknown): { message: string; code?: string; stack?: string } {
  if (!(error instanceof Error)) return { message: scrub(String(error)) };
  const code = errorCode(error);
  const cause = rootCause(error);
  if (isOutage(error)) return { message: `The database is unavailable: ${cause.message || code}`, code };
  // PostgreSQL's data errors quote the value.
  const message = String(code).startsWith('22') ? cause.message.replace(/".*"/s, '[hidden]') : cause.message;
  const frames = error.stack?.replace(error.message, '').split('\n').slice(1);
  return { message: `${cause.name}: ${scrub(message)}`, code, stack: frames?.join('\n') };
}

/** One JSON line an event, on stderr. Requests are counted in the metrics and never logged. */
export class ServiceLog implements LoggerService {
  private readonly lines: Logger;
  private outageReportedAt = -Infinity;

  constructor(level: Level, destination: DestinationStream = process.stderr) {
    const formatters = { level: (label: string) => ({ level: label }) };
    this.lines = pino({ level, formatters, timestamp: pino.stdTimeFunctions.isoTime }, destination);
  }

  /** Nest lists every module and route at this level. */
  log(message: unknown, ...details: unknown[]): void {
    this.write('debug', message, details);
  }

  warn(message: unknown, ...details: unknown[]): void {
    this.write('warn', message, details);
  }

  error(message: unknown, ...details: unknown[]): void {
    // Every request fails alike during an outage, and a full disk has no room for their lines.
    if (isOutage(message)) {
      if (performance.now() < this.outageReportedAt + OUTAGE_REPORT_EVERY_MS) return;
      this.outageReportedAt = performance.now();
    }
    this.write('error', message, details);
  }

  private write(level: Level, subject: unknown, details: unknown[]): void {
    if (!this.lines.isLevelEnabled(level)) return;
    const { message, ...facts } = describeError(subject);
    const context = details.filter((detail) => typeof detail === 'string' && !detail.includes('\n'));
    this.lines[level]({ context: scrub(context.join(', ')), ...facts }, message);
  }
}
