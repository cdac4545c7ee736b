import { compact } from './digits.ts';
import { clean, refused, type Parsed } from './parsed.ts';

/** Any Indian number, landlines included (shops have them), as +91 and ten digits. */
export function parseContactPhone(text: string): Parsed<string> {
  const typed = compact(text);
  if (typed === '') return refused('required');
  const national = /^(?:\+910?|00910?|0?91|0)?([1-9]\d{9})$/.exec(typed)?.[1];
  return national ? clean(`+91${national}`) : refused('not_a_phone');
}

/** A number that can receive a text. */
export function parseMobilePhone(text: string): Parsed<string> {
  const phone = parseContactPhone(text);
  return !phone.ok || /^\+91[6-9]/.test(phone.value) ? phone : refused('not_a_mobile');
}

export const formatPhone = (phone: string): string => `+91 ${phone.slice(-10, -5)} ${phone.slice(-5)}`;

export const maskPhone = (phone: string): string => `+91 ••••• •${phone.slice(-4)}`;
