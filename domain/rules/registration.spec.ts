import { describe, expect, it } from 'vitest';
import { parseHomePincode } from './malda/pincodes.ts';
import type { Parsed } from './parsed.ts';
import {
  formatVehicleNumber,
  parseBirthDate,
  parseDate,
  parseName,
  parseVehicleNumber,
} from './registration.ts';

const outcome = (parsed: Parsed<unknown>) => (parsed.ok ? parsed.value : parsed.cause);

describe('a name', () => {
  it.each([
    ['  Md.  Rafiqul\u00a0Sk ', 'Md. Rafiqul Sk'],
    ["Anil D'Souza", "Anil D'Souza"],
    ['মোঃ রফিকুল শেখ', 'মোঃ রফিকুল শেখ'],
    ['র\u200d্যাচেল মুর্মু', 'র\u200d্যাচেল মুর্মু'],
    ['\u202aरमेश यादव\u202c', 'रमेश यादव'],
    [' ', 'required'],
    ['9832012345', 'not_a_full_name'],
    ['<b>Ram</b>', 'not_a_full_name'],
    ['Ram\0', 'not_a_full_name'],
    ['a'.repeat(81), 'too_long'],
  ])('%j gives %j', (typed, expected) => expect(outcome(parseName(typed))).toBe(expected));
});

describe('a date', () => {
  it.each([
    '05/04/1995',
    '5-4-1995',
    '5.4.1995',
    '5,4,1995',
    ' 5 4 1995 ',
    '05041995',
    '19950405',
    '1995-04-05',
    '1995/4/5',
    '০৫/০৪/১৯৯৫',
    '०५-०४-१९९५',
    '5 Apr 1995',
    '5th APRIL, 1995',
    'April 5, 1995',
    '৫ই এপ্রিল ১৯৯৫',
  ])('reads %j day first', (typed) => expect(outcome(parseDate(typed))).toBe('1995-04-05'));

  it.each([
    ['29/02/2000', '2000-02-29'],
    ['19052001', '2001-05-19'],
    ['20011120', '2001-11-20'],
    ['29/02/2001', 'impossible_date'],
    ['31/04/1995', 'impossible_date'],
    ['12/25/1995', 'impossible_date'],
    ['00/01/1995', 'impossible_date'],
    ['5/4/95', 'not_a_date'],
    ['5/4', 'not_a_date'],
    ['1/2/1995/7', 'not_a_date'],
    ['yesterday', 'not_a_date'],
  ])('%j gives %j', (typed, expected) => expect(outcome(parseDate(typed))).toBe(expected));

  it.each([
    ['06/01/2009', '2027-01-06', '2009-01-06'],
    ['07/01/2009', '2027-01-06', 'under_18'],
    ['29/02/2008', '2026-02-28', 'under_18'],
    ['29/02/2008', '2026-03-01', '2008-02-29'],
    ['07/01/2027', '2027-01-06', 'future_date'],
    ['06/01/1895', '2027-01-06', 'too_long_ago'],
  ])('of birth %s on %s gives %s', (typed, today, expected) => {
    expect(outcome(parseBirthDate(typed, today))).toBe(expected);
  });
});

describe('a vehicle number', () => {
  it.each([
    ['WB 66 AB 1234', 'WB66AB1234'],
    ['wb66ab1234', 'WB66AB1234'],
    ['Wb-৬৬-ab.১২৩৪', 'WB66AB1234'],
    ['WB 66 AB 12', 'WB66AB0012'],
    ['WB 66 AB 0012', 'WB66AB0012'],
    ['WB-65-1234', 'WB651234'],
    ['22 BH 1234 AA', '22BH1234AA'],
    ['DL 3S CA 4521', 'DL3SCA4521'],
    ['', 'required'],
    ['1234', 'not_a_plate'],
    ['WB 66 AB 12345', 'not_a_plate'],
    ['Honda Activa', 'not_a_plate'],
  ])('%j gives %j', (typed, expected) =>
    expect(outcome(parseVehicleNumber(typed, 'scooter'))).toBe(expected),
  );

  it('is dropped for a bicycle', () => {
    expect(outcome(parseVehicleNumber('none', 'bicycle'))).toBeNull();
  });

  it('is shown in groups', () => {
    expect(['WB66AB1234', 'WB651234', '22BH1234AA'].map(formatVehicleNumber)).toEqual([
      'WB 66 AB 1234',
      'WB 65 1234',
      '22 BH 1234 AA',
    ]);
  });
});

describe('a home PIN code', () => {
  it.each([
    ['732 101', '732101'],
    ['৭৩২২১৬', '732216'],
    ['733124', '733124'],
    ['733123', 'outside_malda'],
    ['732104', 'outside_malda'],
    ['73210', 'not_six_digits'],
    ['', 'required'],
  ])('%j gives %j', (typed, expected) => expect(outcome(parseHomePincode(typed))).toBe(expected));
});
