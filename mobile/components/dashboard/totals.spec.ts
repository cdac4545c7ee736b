import { expect, it } from 'vitest';
import { totalsAt } from './totals';

const saturday = {
  day: '2027-01-09',
  earnedToday: 5700,
  deliveriesToday: 1,
  earnedThisWeek: 90_000,
  balance: 0,
};

it.each([
  ['until midnight in India', '2027-01-09T18:29:59Z', [5700, 1, 90_000]],
  ['without the day on Sunday', '2027-01-09T18:30:00Z', [0, 0, 90_000]],
  ['without the week on Monday', '2027-01-10T18:30:00Z', [0, 0, 0]],
])("shows Saturday's figures %s", (_, now, expected) => {
  const { earnedToday, deliveriesToday, earnedThisWeek } = totalsAt(saturday, Date.parse(now));
  expect([earnedToday, deliveriesToday, earnedThisWeek]).toEqual(expected);
});
