import { compact, latinDigits } from './digits.ts';
import { clean, refused, type Parsed } from './parsed.ts';

export const METHOD_KINDS = ['upi', 'bank', 'wallet'] as const;
export type MethodKind = (typeof METHOD_KINDS)[number];

export const MAX_METHODS = 10;
export const MAX_PROVIDER_LENGTH = 40;
const MAX_NAME_LENGTH = 80;

function matching(text: string, pattern: RegExp, cause: Parameters<typeof refused>[0]): Parsed<string> {
  if (text === '') return refused('required');
  return pattern.test(text) ? clean(text) : refused(cause);
}

/** A handle has no dot, which keeps an email address out. */
export const parseUpiId = (text: string): Parsed<string> =>
  matching(
    latinDigits(text)
      .replace(/[\s\p{Cf}]/gu, '')
      .toLowerCase(),
    /^[a-z0-9][a-z0-9._-]{0,99}@[a-z][a-z0-9]{1,39}$/,
    'not_a_upi_id',
  );

/** The fifth character is always zero, so a letter O there can only be a misreading. */
export const parseIfsc = (text: string): Parsed<string> =>
  matching(
    compact(text)
      .toUpperCase()
      .replace(/^(.{4})O/, '$10'),
    /^[A-Z]{4}0[A-Z0-9]{6}$/,
    'not_an_ifsc',
  );

export const parseAccountNumber = (text: string): Parsed<string> =>
  matching(compact(text), /^\d{9,18}$/, 'not_an_account');

export const parseBankReference = (text: string): Parsed<string> =>
  matching(compact(text).toUpperCase(), /^[A-Z0-9]{12,22}$/, 'not_a_reference');

export function parseHolderName(text: string): Parsed<string> {
  const name = text.trim().replace(/\s+/g, ' ');
  if (name.length > MAX_NAME_LENGTH) return refused('too_long');
  return matching(name, /^\p{L}[\p{L}\p{M}\u200c\u200d .,'’()/&-]*$/u, 'not_a_holder_name');
}

export const maskAccount = (accountNumber: string): string => `••••${accountNumber.slice(-4)}`;
