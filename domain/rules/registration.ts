import { compact, latinDigits } from './digits.ts';
import { clean, refused, type Parsed } from './parsed.ts';
import type { VehicleType } from './partners.ts';
import type { Day } from './time.ts';

const MAX_NAME_LENGTH = 80;
const MIN_AGE = 18;
const MAX_AGE = 100;

/** Any script. Bengali spelling needs the zero-width joiners, so only the other invisible marks go. */
export function parseName(text: string): Parsed<string> {
  const name = text
    .normalize('NFC')
    .replace(/[\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069]/g, '')
    .replace(/\s+/g, ' ')
    .trim();
  if (name === '') return refused('required');
  if (name.length > MAX_NAME_LENGTH) return refused('too_long');
  return /^\p{L}[\p{L}\p{M}\u200c\u200d .,:'’()/-]+$/u.test(name) ? clean(name) : refused('not_a_full_name');
}

const MONTH_NAMES = [
  /^(jan|জানু)/,
  /^(feb|ফেব)/,
  /^(mar|মার্চ)/,
  /^(apr|এপ্র)/,
  /^(may|মে)/,
  /^(jun|জুন)/,
  /^(jul|জুল)/,
  /^(aug|আগ|অগ)/,
  /^(sep|সেপ)/,
  /^(oct|অক্ট)/,
  /^(nov|নভ)/,
  /^(dec|ডিস)/,
];

const monthNamed = (word: string) => MONTH_NAMES.findIndex((name) => name.test(word)) + 1;

/** Day, month and year as typed. All-digit dates are read day first, as in India, unless the year leads. */
function dateParts(text: string): string[] {
  // Eight digits are never ambiguous: with the year first, a month stands where 19 or 20 would.
  if (/^\d{8}$/.test(text)) {
    const dayFirst = /^\d{4}(19|20)/.test(text) || !/^(19|20)/.test(text);
    return dayFirst
      ? [text.slice(0, 2), text.slice(2, 4), text.slice(4)]
      : [text.slice(6), text.slice(4, 6), text.slice(0, 4)];
  }
  const parts = text.replace(/(\d)(st|nd|rd|th|ই|শে|লা|রা|ঠা)/, '$1').match(/\d+|[\p{L}\p{M}]+/gu) ?? [];
  const [first = '', second = '', ...rest] = parts;
  if (monthNamed(first)) return [second, first, ...rest];
  return first.length === 4 ? [...parts].reverse() : parts;
}

export function parseDate(text: string): Parsed<Day> {
  const typed = latinDigits(text).trim().toLowerCase();
  if (typed === '') return refused('required');
  const [day = '', month = '', year = '', ...extra] = dateParts(typed);
  const digits = [year, String(monthNamed(month) || month).padStart(2, '0'), day.padStart(2, '0')];
  const date = digits.join('-');
  if (extra.length > 0 || !/^\d{4}-\d\d-\d\d$/.test(date)) return refused('not_a_date');
  // A day that the month lacks either fails to parse or rolls over into the next month.
  return new Date(date).toJSON()?.startsWith(date) ? clean(date) : refused('impossible_date');
}

/** Compared as text, so someone born on 29 February comes of age on 1 March in a common year. */
const yearsBefore = (day: Day, years: number): string => `${Number(day.slice(0, 4)) - years}${day.slice(4)}`;

/** `today` is the day in India. */
export function checkAge(dob: Day, today: Day): Parsed<Day> {
  if (dob > today) return refused('future_date');
  if (dob < yearsBefore(today, MAX_AGE)) return refused('too_long_ago');
  return dob > yearsBefore(today, MIN_AGE) ? refused('under_18') : clean(dob);
}

export function parseBirthDate(text: string, today: Day): Parsed<Day> {
  const dob = parseDate(text);
  return dob.ok ? checkAge(dob.value, today) : dob;
}

export const hasMotor = (vehicleType: VehicleType | null): boolean => vehicleType !== 'bicycle';

/** A state's plate (WB 66 AB 1234, WB 65 1234) or a Bharat series one (22 BH 1234 AA). */
const PLATE = /^(?:[A-Z]{2}(?:\d{1,2}[A-Z]{1,3}\d{1,4}|\d{3,6})|\d{2}BH\d{4}[A-Z]{1,2})$/;

/** Capitals and digits only. A bicycle has no number, whatever the box holds. */
export function parseVehicleNumber(text: string, vehicleType: VehicleType | null): Parsed<string | null> {
  if (!hasMotor(vehicleType)) return clean(null);
  const plate = compact(text).toUpperCase();
  if (plate === '') return refused('required');
  if (!PLATE.test(plate)) return refused('not_a_plate');
  // People leave out the leading zeros of the last four digits.
  return clean(
    plate.replace(
      /(\d[A-Z]+)(\d{1,3})$/,
      (_, series: string, serial: string) => series + serial.padStart(4, '0'),
    ),
  );
}

export const formatVehicleNumber = (plate: string): string =>
  plate.replace(/^([A-Z]{2}\d{2})(\d+)$/, '$1 $2').replace(/(\d)(?=[A-Z])|([A-Z])(?=\d)/g, '$1$2 ');

/** As on Indian identity cards: DD/MM/YYYY. */
export const formatBirthDate = (dob: Day): string => dob.split('-').reverse().join('/');
