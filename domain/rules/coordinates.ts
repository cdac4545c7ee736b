import { latinDigits } from './digits.ts';
import type { Point } from './geo.ts';
import { checkServiceArea } from './malda/service-area.ts';
import { refused, type Parsed } from './parsed.ts';

const DECIMAL = String.raw`(-?\d{1,3}\.\d+)`;
// In a place link the pin (!3d…!4d…) and the view's centre (@…) differ, so the pin is tried first.
const LINK_FORMS = [
  `!3d${DECIMAL}!4d${DECIMAL}`,
  `mlat=${DECIMAL}&mlon=${DECIMAL}`,
  `[?&](?:q|query|ll|coordinate|daddr|destination)=(?:loc:)?${DECIMAL},[\\s+]*${DECIMAL}`,
  `(?:@|geo:|/)${DECIMAL}[,/][\\s+]*${DECIMAL}`,
].map((form) => new RegExp(form));

const ANGLE =
  /(-?\d+(?:\.\d+)?)\s*(?:°\s*(?:(\d+(?:\.\d+)?)\s*['′’](?:\s*(\d+(?:\.\d+)?)\s*(?:["″”]|′′|''))?)?)?/g;

function anglesIn(text: string): number[] {
  if (/^(https?|geo):/i.test(text)) {
    const link = text.replace(/%2C/gi, ',').replace(/%20/g, ' ');
    const match = LINK_FORMS.map((form) => form.exec(link)).find(Boolean);
    return match ? [Number(match[1]), Number(match[2])] : [];
  }
  const southOrWest = /[\d°'"′″\s][SW]\b/i.test(text) ? -1 : 1;
  return [...text.matchAll(ANGLE)].map(
    ([, degrees, minutes = 0, seconds = 0]) =>
      southOrWest * (Number(degrees) + Number(minutes) / 60 + Number(seconds) / 3600),
  );
}

/** A point as maps apps give it: two decimals, degrees with minutes and seconds, or a link that holds them. */
export function parseCoordinates(typed: string): Parsed<Point> {
  const text = latinDigits(typed).trim();
  if (text === '') return refused('required');
  const [lat, lng, ...rest] = anglesIn(text);
  if (lat === undefined || lng === undefined || rest.length > 0) {
    return refused(/^https?:/i.test(text) ? 'link_without_coordinates' : 'not_coordinates');
  }
  return checkServiceArea({ lat: Number(lat.toFixed(6)), lng: Number(lng.toFixed(6)) });
}
