import { describe, expect, it } from 'vitest';
import { formatFor } from './format';

const en = formatFor('en');
const bn = formatFor('bn');

describe('dates and times', () => {
  it.each([
    ['2027-01-05T18:30:00Z', '12:00 am', 'রাত 12:00'],
    ['2027-01-05T23:35:00Z', '5:05 am', 'ভোর 5:05'],
    ['2027-01-06T06:30:00Z', '12:00 pm', 'দুপুর 12:00'],
    ['2027-01-06T13:14:00Z', '6:44 pm', 'সন্ধ্যা 6:44'],
  ])('shows %s on the clock in India', (at, english, bengali) => {
    expect([en.time(at), bn.time(at)]).toEqual([english, bengali]);
  });

  it('turns the day at midnight in India', () => {
    const now = '2027-01-05T18:31:00Z';
    expect(en.day('2027-01-05T18:30:00Z', now)).toBe('Today');
    expect(en.day('2027-01-05T18:29:00Z', now)).toBe('Yesterday');
    expect(en.day('2027-01-04', now)).toBe('4 Jan');
    expect(bn.day('2026-12-31', now)).toBe('31 ডিসেম্বর 2026');
  });

  it('names the weekday of an India day', () => {
    expect([en.weekday('2027-01-04'), bn.weekday('2027-01-10')]).toEqual(['Mon', 'রবি']);
  });
});

describe('distances', () => {
  it.each([
    [200, '200 m'],
    [201, '210 m'],
    [995, '1.0 km'],
    [1249, '1.2 km'],
  ])('shows %i m as %s', (metres, shown) => {
    expect(en.distance(metres)).toBe(shown);
  });

  it('shows the kilometres that are paid for, rounded up', () => {
    expect([en.paidDistance(4000), bn.paidDistance(4001)]).toEqual(['4.0 km', '4.1 কিমি']);
  });
});
