import { DEFAULT_SETTINGS } from './pillSettings';
import { isWithinQuietHours } from './quietHours';

test.each([
  [22, 7, '21:59', false],
  [22, 7, '22:00', true],
  [22, 7, '00:00', true],
  [22, 7, '06:59', true],
  [22, 7, '07:00', false],
  [9, 17, '08:59', false],
  [9, 17, '12:00', true],
  [9, 17, '17:00', false],
  [9, 9, '09:00', false],
])(
  'the range from hour %i to hour %i contains %s: %s',
  (startHour, endHour, time, expected) => {
    const settings = {
      ...DEFAULT_SETTINGS,
      quietHoursEnabled: true,
      quietHoursStartMinute: startHour * 60,
      quietHoursEndMinute: endHour * 60,
    };

    expect(isWithinQuietHours(settings, new Date(`2027-01-08T${time}`))).toBe(
      expected,
    );
  },
);

test('a disabled range contains no time', () => {
  expect(
    isWithinQuietHours(DEFAULT_SETTINGS, new Date('2027-01-08T23:00')),
  ).toBe(false);
});
