import { afterEach, expect, test, vi } from 'vitest';
import { indiaDay, indiaWeek, shiftDay, startOfIndiaDay } from './time.ts';

afterEach(() => vi.unstubAllEnvs());

test.each(['UTC', 'Asia/Kolkata', 'America/Los_Angeles', 'Pacific/Kiritimati'])(
  'days and weeks are India’s on a machine in %s',
  (zone) => {
    vi.stubEnv('TZ', zone);
    expect([indiaDay('2027-03-14T18:29:59Z'), indiaWeek('2027-03-14T18:29:59Z')]).toEqual([
      '2027-03-14',
      '2027-03-08',
    ]);
    expect([indiaDay('2027-03-14T18:30:00Z'), indiaWeek('2027-03-14T18:30:00Z')]).toEqual([
      '2027-03-15',
      '2027-03-15',
    ]);
    expect(startOfIndiaDay('2027-03-15').toISOString()).toBe('2027-03-14T18:30:00.000Z');
    expect(shiftDay('2028-02-28', 2)).toBe('2028-03-01');
  },
);
