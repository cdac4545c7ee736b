import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatRupees, parseRupees } from './money.ts';
import { cancelledMetres, paidKm, payFor } from './pay.ts';

const rates = { basePay: 2500, perKm: 800 };

test.each([
  [0, 2500, '0.0'],
  [1, 2580, '0.1'],
  [4000, 5700, '4.0'],
  [4001, 5780, '4.1'],
])('%i m pays %i paise for %s km', (metres, paise, km) => {
  expect([payFor(metres, rates), paidKm(metres)]).toEqual([paise, km]);
});

test('pay is whole paise, never falls with distance, and matches the sum shown', () => {
  fc.assert(
    fc.property(fc.nat(200_000), fc.nat(5000), fc.nat(1000), (metres, more, tens) => {
      const these = { basePay: 2500, perKm: tens * 10 };
      const pay = payFor(metres, these);
      expect(Number.isInteger(pay)).toBe(true);
      expect(payFor(metres + more, these)).toBeGreaterThanOrEqual(pay);
      expect(pay).toBe(2500 + Number(paidKm(metres).replace('.', '')) * tens);
    }),
    { seed: 1 },
  );
});

test('a cancelled ride that reached the drop pays at least the trip', () => {
  expect(cancelledMetres({ travelledM: 900, tripM: 4000, reachedDrop: false })).toBe(900);
  expect(cancelledMetres({ travelledM: 900, tripM: 4000, reachedDrop: true })).toBe(4000);
  expect(cancelledMetres({ travelledM: 5000, tripM: 4000, reachedDrop: true })).toBe(5000);
});

test.each([
  [5700, '₹57'],
  [5780, '₹57.80'],
  [5, '₹0.05'],
  [100_000, '₹1,000'],
  [12_345_650, '₹1,23,456.50'],
  [-123_456_700, '-₹12,34,567'],
])('%i paise shows as %s', (paise, text) => {
  expect(formatRupees(paise)).toBe(text);
});

test('any amount shown is read back exactly', () => {
  fc.assert(
    fc.property(fc.integer({ min: -1e12, max: 1e12 }), fc.boolean(), (paise, signed) => {
      expect(parseRupees(formatRupees(paise, { signed }))).toEqual({ ok: true, value: paise });
    }),
    { seed: 2 },
  );
});

test.each([
  ['Rs. 1,200', 120_000],
  ['১২০০ টাকা', 120_000],
  ['१२००.५', 120_050],
  ['1 200', 120_000],
  ['500/-', 50_000],
  ['1,234,567', 123_456_700],
  ['19.99', 1999],
  ['.5', 50],
  ['100.500', 10_050],
])('%s is %i paise', (text, value) => {
  expect(parseRupees(text)).toEqual({ ok: true, value });
});

test.each([
  ['', 'required'],
  ['12,5', 'ambiguous_comma'],
  ['100.005', 'too_many_decimals'],
  ['1e3', 'not_a_number'],
  ['1.2.3', 'not_a_number'],
  ['9'.repeat(20), 'too_large'],
])('"%s" is refused as %s', (text, cause) => {
  expect(parseRupees(text)).toEqual({ ok: false, cause });
});
