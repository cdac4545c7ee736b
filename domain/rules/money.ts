import { parseDecimal } from './digits.ts';
import type { Parsed } from './parsed.ts';

/** Typed rupees as signed paise: `₹1,200`, `Rs. 1200.50`, `১২০০ টাকা`, `500/-`. */
export const parseRupees = (text: string): Parsed<number> =>
  parseDecimal(text.replace(/^(\s*[+\-−]?\s*)(₹|rs\.?|inr)|(₹|rs\.?|rupees?|টাকা|\/-)\s*$/gi, '$1'), 2);

/** ₹1,23,456.50, and ₹57 for whole rupees. Written out because Hermes takes Intl from the phone. */
export function formatRupees(paise: number, { signed = false } = {}): string {
  const size = Math.abs(paise);
  const rupees = String(Math.trunc(size / 100)).replace(/\B(?=(\d{2})*\d{3}$)/g, ',');
  const fraction = size % 100 ? `.${String(size % 100).padStart(2, '0')}` : '';
  const sign = paise < 0 ? '-' : signed && paise > 0 ? '+' : '';
  return `${sign}₹${rupees}${fraction}`;
}
