import type { DeskOrder, Seller } from '@partner/domain/contract/desk';
import { parseCoordinates } from '@partner/domain/rules/coordinates';
import { latinDigits, parseDecimal } from '@partner/domain/rules/digits';
import { dropOf, pickupOf, type Point } from '@partner/domain/rules/geo';
import { nearestPlace } from '@partner/domain/rules/malda/places';
import { clean, refused, type Parsed } from '@partner/domain/rules/parsed';
import { formatPhone } from '@partner/domain/rules/phone';
import { parseRoute } from '@partner/domain/rules/route';

export type Stop = 'pickup' | 'drop';

/** The form holds text as it was typed. */
export const BLANK = {
  sellerName: '',
  sellerPhone: '',
  pickupAddress: '',
  pickupPin: '',
  pickupArea: '',
  customerName: '',
  customerPhone: '',
  dropAddress: '',
  dropPin: '',
  dropArea: '',
  category: 'grocery',
  itemsCount: '1',
  note: '',
  tripKm: '',
  polyline: '',
  reason: '',
};
export type OrderValues = typeof BLANK;

export const FIELD_OF = {
  pickupLat: 'pickupPin',
  pickupLng: 'pickupPin',
  dropLat: 'dropPin',
  dropLng: 'dropPin',
} as const;

export const pinText = ({ lat, lng }: Point): string => `${lat.toFixed(6)}, ${lng.toFixed(6)}`;

export function pinOf(values: OrderValues, stop: Stop): Point | null {
  const pin = parseCoordinates(values[`${stop}Pin`]);
  return pin.ok ? pin.value : null;
}

/** An area that was only the nearest place stays empty, so that it follows the pin. */
const ownArea = (area: string, pin: Point) => (area === nearestPlace(pin).name ? '' : area);

export const sellerValues = (seller: Seller) => ({
  sellerName: seller.sellerName,
  sellerPhone: formatPhone(seller.sellerPhone),
  pickupAddress: seller.pickupAddress,
  pickupPin: pinText(pickupOf(seller)),
  pickupArea: ownArea(seller.pickupArea, pickupOf(seller)),
});

/** The trip's length and route are left out: they would be wrong, unseen, once a pin moved. */
export const valuesOf = (order: DeskOrder): OrderValues => ({
  ...BLANK,
  ...sellerValues(order),
  customerName: order.customerName,
  customerPhone: formatPhone(order.customerPhone),
  dropAddress: order.dropAddress,
  dropPin: pinText(dropOf(order)),
  dropArea: ownArea(order.dropArea, dropOf(order)),
  category: order.category,
  itemsCount: String(order.itemsCount),
  note: order.note ?? '',
});

const bareKm = (text: string) => text.replace(/\s*(kms?|কি\.?\s?মি\.?)\s*$/i, '').trim();

export const parseKm = (text: string): Parsed<number> => parseDecimal(bareKm(text), 3);

/** An encoded polyline has no digits, so text with digits is a list of latitudes and longitudes. */
export function routeIn(values: OrderValues): Parsed<Point[] | null> {
  const [pickup, drop] = [pinOf(values, 'pickup'), pinOf(values, 'drop')];
  const text = values.polyline.trim();
  if (!text || !pickup || !drop) return clean(null);
  const numbers = latinDigits(text)
    .match(/-?\d+(\.\d+)?/g)
    ?.map(Number);
  if (!numbers) return parseRoute(text, pickup, drop);
  if (numbers.length % 2) return refused('not_a_route');
  const points = numbers.flatMap((lat, index) => (index % 2 ? [] : { lat, lng: numbers[index + 1] ?? 0 }));
  return parseRoute(points, pickup, drop);
}

/** What the pay depends on, as the API takes it. Null while any of it is missing or wrong. */
export function tripOf(values: OrderValues) {
  const [pickup, drop, route] = [pinOf(values, 'pickup'), pinOf(values, 'drop'), routeIn(values)];
  if (!pickup || !drop || !route.ok || (values.tripKm.trim() && !parseKm(values.tripKm).ok)) return null;
  const pins = { pickupLat: pickup.lat, pickupLng: pickup.lng, dropLat: drop.lat, dropLng: drop.lng };
  return { ...pins, tripKm: bareKm(values.tripKm) || undefined, polyline: route.value ?? undefined };
}

export function requestOf(values: OrderValues) {
  const { pickupPin, dropPin, ...fields } = values;
  return { ...fields, ...tripOf(values) };
}

/** Only what was edited, so that a colleague's correction of something else stands. */
export function correctionOf(
  values: OrderValues,
  before: OrderValues,
): Partial<ReturnType<typeof requestOf>> {
  const old: Record<string, unknown> = requestOf(before);
  const movedStops = (['pickup', 'drop'] as const).filter(
    (stop) => values[`${stop}Pin`] !== before[`${stop}Pin`],
  );
  const withPins = movedStops.flatMap((stop) => [`${stop}Lat`, `${stop}Lng`, `${stop}Area`]);
  return Object.fromEntries(
    Object.entries(requestOf(values)).filter(
      ([name, value]) => value !== old[name] || withPins.includes(name),
    ),
  );
}
