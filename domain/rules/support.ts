import { clean, refused, type Parsed } from './parsed.ts';
import { MINUTE } from './time.ts';

export const MAX_MESSAGE_LENGTH = 2000;

/** After this long without a reply the app offers the helpline again. */
export const UNANSWERED_AFTER_MS = 5 * MINUTE;

/** The message keeps what was typed. Only line ends change, because a multipart form rewrites them. */
export function parseMessage(typed: string, { hasPhoto }: { hasPhoto: boolean }): Parsed<string> {
  const body = typed.replace(/\r\n?/g, '\n').trim();
  if (body === '' && !hasPhoto) return refused('empty_message');
  return [...body].length > MAX_MESSAGE_LENGTH ? refused('message_too_long') : clean(body);
}
