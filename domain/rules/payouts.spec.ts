import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { parseRupees } from './money.ts';
import { clean, refused } from './parsed.ts';
import {
  parseAccountNumber,
  parseBankReference,
  parseHolderName,
  parseIfsc,
  parseUpiId,
} from './payout-methods.ts';
import { parseWithdrawal, plainRupees, settlementAmount } from './payouts.ts';

describe('a typed withdrawal from ₹2,000', () => {
  it.each([
    ['₹1,200', 1200_00],
    ['1200.50', 1200_50],
    ['১২০০', 1200_00],
    ['100', 100_00],
    ['2,000.00', 2000_00],
    ['1100.10', 1100_10],
  ])('reads %s exactly', (text, paise) => expect(parseWithdrawal(text, 2000_00)).toEqual(clean(paise)));

  it.each([
    ['0', 'below_minimum'],
    ['-5', 'below_minimum'],
    ['99.99', 'below_minimum'],
    ['100.005', 'too_many_decimals'],
    ['2000.01', 'above_balance'],
    ['120,50', 'ambiguous_comma'],
    ['1e3', 'not_a_number'],
  ] as const)('refuses %s as %s', (text, cause) =>
    expect(parseWithdrawal(text, 2000_00)).toEqual(refused(cause)),
  );
});

it('writes any amount so that it reads back the same', () => {
  const paise = fc.integer({ min: -1e12, max: 1e12 });
  fc.assert(
    fc.property(paise, (amount) => void expect(parseRupees(plainRupees(amount))).toEqual(clean(amount))),
    { seed: 1 },
  );
});

it.each([
  [700, 200, 500],
  [400, -100, 400],
  [150, 200, 0],
  [-50, 0, 0],
])('settles a balance of %i with %i earned this week as %i', (balance, earned, paid) =>
  expect(settlementAmount(balance, earned)).toBe(paid),
);

describe('payout details', () => {
  it.each([
    [parseUpiId, ' First.Last@OKAXIS ', 'first.last@okaxis'],
    [parseUpiId, '৯৮৩২০১২৩৪৫-3 @ybl', '9832012345-3@ybl'],
    [parseIfsc, 'sbin 0001234', 'SBIN0001234'],
    [parseIfsc, 'PUNBO233220', 'PUNB0233220'],
    [parseAccountNumber, '০০০১ 2345-6789', '000123456789'],
    [parseHolderName, '  রহিম   শেখ ', 'রহিম শেখ'],
    [parseHolderName, "Md. A. D'Souza", "Md. A. D'Souza"],
    [parseBankReference, 'utr 1234 5678 9012', 'UTR123456789012'],
  ])('cleans %#', (rule, text, value) => expect(rule(text)).toEqual(clean(value)));

  it.each([
    [parseUpiId, 'rahim', 'not_a_upi_id'],
    [parseUpiId, 'rahim@gmail.com', 'not_a_upi_id'],
    [parseUpiId, '-rahim@ybl', 'not_a_upi_id'],
    [parseIfsc, 'SBIN1001234', 'not_an_ifsc'],
    [parseIfsc, 'SBIN000123', 'not_an_ifsc'],
    [parseAccountNumber, '12345678', 'not_an_account'],
    [parseAccountNumber, '1'.repeat(19), 'not_an_account'],
    [parseHolderName, '=SUM(A1)', 'not_a_holder_name'],
    [parseBankReference, '12345', 'not_a_reference'],
  ] as const)('refuses %#', (rule, text, cause) => expect(rule(text)).toEqual(refused(cause)));
});
