import { formatStopwatchTime, listLaps } from './laps';

test('listLaps returns the duration of each lap, newest first', () => {
  expect(listLaps([1000, 3500])).toEqual([
    { lapNumber: 2, durationMs: 2500, totalMs: 3500 },
    { lapNumber: 1, durationMs: 1000, totalMs: 1000 },
  ]);
});

test.each([
  [0, 1, '0:00.0'],
  [59_999, 1, '0:59.9'],
  [1050, 2, '0:01.05'],
  [3_600_000, 2, '1:00:00.00'],
] as const)(
  'formatStopwatchTime(%i, %i) returns %s',
  (elapsedMs, digitCount, expectedText) => {
    expect(formatStopwatchTime(elapsedMs, digitCount)).toBe(expectedText);
  },
);
