import polyline from '@mapbox/polyline';
import { expect, test } from 'vitest';
import { parseAllottedMobile } from './allotted-mobile.ts';
import { parseCoordinates } from './coordinates.ts';
import { areaName, nearestPlace, PLACES } from './malda/places.ts';
import { checkServiceArea } from './malda/service-area.ts';
import { parseContactPhone, parseMobilePhone } from './phone.ts';
import { parseRoute } from './route.ts';

test.each([
  '9832012345',
  '+91 98320 12345',
  '098320-12345',
  '919832012345',
  '0091 9832012345',
  '৯৮৩২০ ১২৩৪৫',
  '\u202a+91 98320 12345\u202c',
])('%s is one mobile number', (text) => {
  expect(parseMobilePhone(text)).toEqual({ ok: true, value: '+919832012345' });
});

test('ten digits that begin with 91 keep them, and a landline can be called but not texted', () => {
  expect(parseMobilePhone('9132012345').value).toBe('+919132012345');
  expect(parseContactPhone('03512 252000').value).toBe('+913512252000');
  expect(parseMobilePhone('03512 252000').cause).toBe('not_a_mobile');
  expect(parseAllottedMobile('0612 2201234').cause).toBe('not_a_mobile');
  expect(parseAllottedMobile('9132012345').ok).toBe(true);
  expect(parseMobilePhone('+880 1712 345678').cause).toBe('not_a_phone');
});

test.each([
  '25.0075, 88.149',
  '(25.0075,88.149)',
  '25.0075 88.149',
  '25.0075° N, 88.149° E',
  '২৫.০০৭৫, ৮৮.১৪৯',
  `25°00'27.0"N 88°08'56.4"E`,
  '25°00′27″N, 88°08′56.4″E',
  'geo:25.0075,88.149?z=17',
  'https://maps.example/maps?q=25.0075%2C88.149',
  'https://maps.example/maps/@25.0075,88.149,17z',
  'https://maps.example/place/Shop/@25.1,88.2,17z/data=!3m1!4b1!3d25.0075!4d88.149',
  'https://maps.example/#map=17/25.0075/88.149',
])('%s is one point', (text) => {
  expect(parseCoordinates(text)).toEqual({ ok: true, value: { lat: 25.0075, lng: 88.149 } });
});

test.each([
  ['88.149, 25.0075', 'swapped_coordinates'],
  ['22.5726, 88.3639', 'outside_service_area'],
  ['25.0075 S, 88.149 E', 'outside_service_area'],
  ['25,0075 88,149', 'not_coordinates'],
  ['Mirchak', 'not_coordinates'],
  ['https://maps.example/x7Yq2', 'link_without_coordinates'],
])('%s is refused as %s', (text, cause) => {
  expect(parseCoordinates(text)).toEqual({ ok: false, cause });
});

test('every listed place is in the service area, is its own nearest, and has a Bengali name', () => {
  for (const place of PLACES) {
    expect(checkServiceArea(place).ok).toBe(true);
    expect(nearestPlace(place).name).toBe(place.name);
    expect(areaName(place.name.toUpperCase(), 'bn')).toMatch(/^[\p{Script=Bengali} ()]+$/u);
  }
  expect(areaName('Behind the mill', 'bn')).toBe('Behind the mill');
});

test('a route must run from the pickup to the drop', () => {
  const [pickup, drop] = [
    { lat: 25, lng: 88.14 },
    { lat: 25.03, lng: 88.16 },
  ];
  const encoded = polyline.encode([
    [25, 88.14],
    [25.03, 88.16],
  ]);
  expect(parseRoute(encoded, pickup, drop).value).toEqual([pickup, drop]);
  for (const route of ['not a route', [pickup], [drop, pickup], [pickup, { lat: 0, lng: 0 }, drop]]) {
    expect(parseRoute(route, pickup, drop).cause).toBe('not_a_route');
  }
});
