import { isValidPhoneNumber } from 'libphonenumber-js/mobile';
import { refused, type Parsed } from './parsed.ts';
import { parseMobilePhone } from './phone.ts';

/** Also refuses the city landlines that look like mobiles. Server only: the tables would add 54 kB to the app. */
export function parseAllottedMobile(text: string): Parsed<string> {
  const phone = parseMobilePhone(text);
  return !phone.ok || isValidPhoneNumber(phone.value) ? phone : refused('not_a_mobile');
}
