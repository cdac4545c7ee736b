import { clean, refused, type Parsed } from './parsed.ts';

/** Both scripts keep their zero at a code point that ends in hex 6. */
export const latinDigits = (text: string): string =>
  text.normalize('NFKC').replace(/[०-९০-৯]/g, (digit) => String((digit.charCodeAt(0) & 15) - 6));

/** Drops the spaces, dashes, dots, brackets and invisible marks that people and chat apps put into numbers. */
export const compact = (text: string): string =>
  latinDigits(text).replace(/[\s\-.()/\u200b-\u200f\u2010-\u2015\u202a-\u202e\u2066-\u2069]/g, '');

export function parseCode(text: string, length: 4 | 6): Parsed<string> {
  const code = compact(text);
  if (code.length === length && /^\d+$/.test(code)) return clean(code);
  return refused(length === 4 ? 'not_four_digits' : 'not_six_digits');
}

const GROUPED = /^(\d{1,3}(,\d{3})+|\d{1,2}(,\d{2})+,\d{3})$/;

/**
 * Reads a decimal as a whole number of its smallest unit (`places` 2 gives paise), never through a float.
 * A comma that groups in neither the Indian nor the Western way may be a decimal mark, so it is refused.
 */
export function parseDecimal(text: string, places: number): Parsed<number> {
  const bare = latinDigits(text).replace(/\s/g, '').replace('−', '-');
  if (bare === '') return refused('required');
  const [, sign, whole = '', fraction = ''] = /^([+-]?)([\d,]*)(?:\.(\d*))?$/.exec(bare) ?? [];
  if (!/\d/.test(whole + fraction)) return refused('not_a_number');
  if (whole.includes(',') && !GROUPED.test(whole)) return refused('ambiguous_comma');
  if (/[1-9]/.test(fraction.slice(places))) return refused(places ? 'too_many_decimals' : 'not_whole');
  const units = Number(whole.replaceAll(',', '') + fraction.slice(0, places).padEnd(places, '0'));
  if (!Number.isSafeInteger(units)) return refused('too_large');
  return clean(sign === '-' && units > 0 ? -units : units);
}
