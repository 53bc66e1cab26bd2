import { advanceTime } from '../../dev/testing';
import { openScreen, pressControl, typeText } from './screenInteractions';

describe('timer', () => {
  const startOneMinuteTimer = async () => {
    const renderedApp = await openScreen('Timer');
    await pressControl('radio', '1 min');
    typeText('Label', '  Green   tea ');
    await pressControl('button', 'Start');
    return renderedApp;
  };

  test('Start stores the preset duration and the cleaned label', async () => {
    const { device } = await startOneMinuteTimer();

    expect(device.storage.getValue('timers')).toMatchObject([
      { state: 'running', durationMs: 60_000, label: 'Green tea' },
    ]);
  });

  test('the countdown excludes the time between Pause and Resume', async () => {
    const { activity } = await startOneMinuteTimer();

    await advanceTime(2000);
    await pressControl('button', 'Pause');
    await advanceTime(5000);
    await pressControl('button', 'Resume');
    await advanceTime(1000);

    expect(activity.getByRole('timer')).toHaveTextContent('0:57');
  });

  test('Stop offers the same duration again', async () => {
    const { activity } = await startOneMinuteTimer();

    await pressControl('button', 'Stop');

    expect(activity.getByLabelText('Minutes')).toHaveDisplayValue('01');
  });

  test('a finished timer has no Resume button', async () => {
    const { activity } = await openScreen('Timer');
    typeText('Seconds', '2');
    await pressControl('button', 'Start');

    await advanceTime(2000);

    expect(activity.getByText('Time’s up')).toBeVisible();
    expect(activity.queryByRole('button', { name: 'Resume' })).toBeNull();
  });

  test.each([
    ['', 'Pick a time between 1 second and 24 hours'],
    ['25', 'Pick a time between 1 second and 24 hours'],
    ['two', 'Use numbers only, like 5 or 1.5'],
  ])(
    'Start with %j hours shows an error and keeps the input',
    async (hours, expectedError) => {
      const { activity } = await openScreen('Timer');

      typeText('Hours', hours);
      await pressControl('button', 'Start');

      expect(activity.getByRole('alert')).toHaveTextContent(expectedError);
      expect(activity.getByLabelText('Hours')).toHaveDisplayValue(hours);
    },
  );

  test('a leading zero shows no error before Start', async () => {
    const { activity } = await openScreen('Timer');

    typeText('Minutes', '0');

    expect(activity.queryByRole('alert')).toBeNull();
  });

  test('typed values survive a change of tab', async () => {
    const { activity } = await openScreen('Timer');
    typeText('Label', 'Pasta');

    await pressControl('tab', 'Stopwatch');
    await pressControl('tab', 'Timer');

    expect(activity.getByLabelText('Label')).toHaveDisplayValue('Pasta');
  });
});

describe('stopwatch', () => {
  const openPausedStopwatch = (lapCount: number) =>
    openScreen('Timer', {
      storedValues: {
        timers: [
          {
            id: 'stopwatch-1',
            kind: 'stopwatch',
            state: 'paused',
            accumulatedMs: lapCount * 1000,
            laps: Array.from(
              { length: lapCount },
              (_, index) => (index + 1) * 1000,
            ),
          },
        ],
      },
    });

  test('the newest lap is first, with its own and the total time', async () => {
    const { activity } = await openScreen('Timer');
    await pressControl('tab', 'Stopwatch');
    await pressControl('button', 'Start');

    await advanceTime(1000);
    await pressControl('button', 'Lap');
    await advanceTime(250);
    await pressControl('button', 'Lap');

    expect(activity.getAllByRole('listitem')[0]).toHaveTextContent(
      /Lap 2.*Total 0:01\.25.*0:00\.25/,
    );
  });

  test('Reset clears the time and the laps', async () => {
    const { activity } = await openPausedStopwatch(2);

    await pressControl('button', 'Reset');

    expect(activity.getByRole('timer')).toHaveTextContent('0:00.0');
    expect(activity.getByText('No laps yet')).toBeVisible();
  });

  test('with 1,000 laps, only the newest rows are mounted', async () => {
    const { activity } = await openPausedStopwatch(1000);

    expect(activity.getByText('Lap 1000')).toBeVisible();
    expect(activity.getAllByRole('listitem').length).toBeLessThan(50);
  });
});
