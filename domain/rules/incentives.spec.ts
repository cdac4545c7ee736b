import { expect, it } from 'vitest';
import { currentIncentive, incentiveAdvancedAt, inCountedHours, parseWindows } from './incentives.ts';
import { clean, refused } from './parsed.ts';

it('reads peak hours as people write them', () => {
  expect(parseWindows('১২:০০-14.30; 7pm to 12am, 22:00–24:00')).toEqual(
    clean([
      { from: '12:00', to: '14:30' },
      { from: '19:00', to: '00:00' },
      { from: '22:00', to: '00:00' },
    ]),
  );
});

it.each(['7-10pm', '12:00', '12:00-12:00', '25:00-26:00', '13pm-2pm', '9:75-10:00'])(
  'refuses the hours %s',
  (text) => expect(parseWindows(text)).toEqual(refused('not_a_window')),
);

it('counts peak hours in India time, from the start up to the end, also past midnight', () => {
  const windows = [
    { from: '12:00', to: '14:00' },
    { from: '23:00', to: '01:00' },
  ];
  const times = ['11:59', '12:00', '13:59', '14:00', '22:59', '23:00', '00:59', '01:00'];
  expect(times.filter((time) => inCountedHours(windows, `2027-01-06T${time}:30+05:30`))).toEqual([
    '12:00',
    '13:59',
    '23:00',
    '00:59',
  ]);
});

const now = Date.parse('2027-01-06T10:00:00Z');
const far = {
  startsAt: '2027-01-04T00:00:00Z',
  endsAt: '2027-01-11T00:00:00Z',
  windows: [],
  target: 20,
  progress: 12,
  achievedAt: null,
};
const near = { ...far, target: 5, progress: 3 };
const evening = { ...near, windows: [{ from: '19:00', to: '22:00' }] };
const finished = { ...far, progress: 20, achievedAt: '2027-01-05T00:00:00Z' };

it('shows the running incentive that is nearest its target, and a finished one only when alone', () => {
  const over = { ...far, progress: 19, endsAt: '2027-01-06T10:00:00Z' };
  const coming = { ...far, target: 1, progress: 0, startsAt: '2027-01-07T00:00:00Z' };
  expect(currentIncentive([finished, over, coming, far, near], now)).toBe(near);
  expect(currentIncentive([over, finished], now)).toBe(finished);
  expect(currentIncentive([over, coming], now)).toBeUndefined();
});

it('puts peak hours first only during them', () => {
  expect(currentIncentive([evening, far], now)).toBe(far);
  expect(currentIncentive([far, evening], Date.parse('2027-01-06T19:00:00+05:30'))).toBe(evening);
  expect(currentIncentive([finished, evening], now)).toBe(evening);
});

it('sums up a delivery with the bonus that it earned, and never with a scheme that it did not advance', () => {
  const justEarned = { ...finished, achievedAt: '2027-01-06T10:00:00Z' };
  expect(incentiveAdvancedAt([near, finished, justEarned], now)).toBe(justEarned);
  expect(incentiveAdvancedAt([evening, finished, far], now)).toBe(far);
  expect(incentiveAdvancedAt([evening, finished], now)).toBeUndefined();
});
