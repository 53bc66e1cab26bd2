import { assert, integer, property } from 'fast-check';

import { formatDurationInput, parseDurationInput } from './durationInput';

const EMPTY_INPUT = { hours: '', minutes: '', seconds: '' };

test.each([
  [{ seconds: '1' }, 1000],
  [{ hours: '24' }, 86_400_000],
  [{ minutes: ' 05 ' }, 300_000],
  [{ minutes: '90' }, 5_400_000],
  [{ minutes: '1.5' }, 90_000],
  [{ minutes: '1,5' }, 90_000],
  [{ minutes: '.5' }, 30_000],
  [{ seconds: '１０' }, 10_000],
  [{ hours: '1', minutes: '2', seconds: '3' }, 3_723_000],
])('parseDurationInput reads %j as %i ms', (fields, expectedMs) => {
  expect(parseDurationInput({ ...EMPTY_INPUT, ...fields }).durationMs).toBe(
    expectedMs,
  );
});

test.each([
  [{}, 'outOfRange'],
  [{ seconds: '0.4' }, 'outOfRange'],
  [{ hours: '24', seconds: '1' }, 'outOfRange'],
  [{ hours: '1', minutes: '-5' }, 'notNumeric'],
  [{ seconds: '1e3' }, 'notNumeric'],
  [{ seconds: '.' }, 'notNumeric'],
  [{ minutes: 'five' }, 'notNumeric'],
])('parseDurationInput rejects %j as %s', (fields, expectedError) => {
  expect(parseDurationInput({ ...EMPTY_INPUT, ...fields }).error).toBe(
    expectedError,
  );
});

test('parseDurationInput inverts formatDurationInput', () => {
  assert(
    property(integer({ min: 1, max: 86_400 }), seconds => {
      const input = formatDurationInput(seconds * 1000);
      expect(parseDurationInput(input).durationMs).toBe(seconds * 1000);
    }),
  );
});
