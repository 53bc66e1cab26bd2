import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  expandPill,
  getHubLabels,
  getPillButton,
  openHub,
  pressButton,
  renderOverlay,
} from '../../dev/testing';
import { pauseTimer, resumeTimer } from '../../src/features/timers/timersSlice';
import {
  startStopwatch,
  startTimer,
} from '../../src/features/timers/timerThunks';

const renderTimer = async (durationMs: number, options = {}) => {
  const app = await renderOverlay(options);
  await app.dispatch(startTimer({ durationMs, label: 'Tea' }));
  return app;
};

test.each([0, 999, 86_400_001, 1500.5, NaN])(
  'startTimer rejects durationMs %d',
  durationMs => {
    expect(() => startTimer({ durationMs, label: '' })).toThrow(
      `durationMs must be between 1000 and 86400000, received ${durationMs}`,
    );
  },
);

test.each([
  [1000, '0:01'],
  [86_400_000, '24:00:00'],
])('a timer of %i ms starts at %s', async (durationMs, expectedText) => {
  await renderTimer(durationMs);

  expect(screen.getByTestId('pill')).toHaveTextContent(expectedText);
});

test('the pill counts down', async () => {
  await renderTimer(60_000);

  await advanceTime(8000);

  expect(getPillButton()).toHaveAccessibleName('Tea, 0:52 left');
});

test('Pause cancels the alarm', async () => {
  const { device } = await renderTimer(10_000);
  await expandPill();

  await pressButton('Pause');

  expect(device.getScheduledAlarm()).toBeNull();
});

test('a paused timer keeps its remaining time', async () => {
  const { dispatch } = await renderTimer(10_000);
  await advanceTime(4000);

  await dispatch(pauseTimer('timer'));
  await advanceTime(60_000);

  expect(getPillButton()).toHaveAccessibleName('Tea, 0:06 left · Paused');
});

test('Resume schedules the alarm for the remaining time', async () => {
  const { device, dispatch } = await renderTimer(10_000);
  await advanceTime(4000);
  await dispatch(pauseTimer('timer'));
  await advanceTime(60_000);
  await expandPill();

  await pressButton('Resume');

  expect(device.getScheduledAlarm()?.triggerAtMs).toBe(Date.now() + 6000);
});

test('a stopped timer never vibrates', async () => {
  const { device } = await renderTimer(3000);
  await expandPill();

  await pressButton('Stop');
  await advanceTime(5000);

  expect(device.isVibrating()).toBe(false);
});

describe('a finished timer', () => {
  const finishTimer = async (options = {}) => {
    const app = await renderTimer(1000, options);
    await advanceTime(1000);
    return app;
  };

  test('does not auto-collapse', async () => {
    await finishTimer();

    await advanceTime(60_000);

    expect(screen.getByTestId('pill-card')).toHaveTextContent(/Time is up/);
  });

  test('vibrates until Stop', async () => {
    const { device } = await finishTimer();
    await advanceTime(10_000);
    expect(device.isVibrating()).toBe(true);

    await pressButton('Stop');

    expect(device.isVibrating()).toBe(false);
  });

  test('becomes idle on Stop', async () => {
    const { store } = await finishTimer();

    await pressButton('Stop');

    expect(store.getState().timers.timer?.state).toBe('idle');
  });

  test('cannot be resumed', async () => {
    const { store, dispatch } = await finishTimer();

    await dispatch(resumeTimer('timer'));

    expect(store.getState().timers.timer?.state).toBe('finished');
  });

  test('is expanded when the screen turns on', async () => {
    const { emitEvent } = await finishTimer({
      deviceState: { isScreenOn: false },
    });

    await emitEvent({ event: 'device_state', state: { isScreenOn: true } });

    expect(screen.getByTestId('pill-card')).toHaveTextContent(/Time is up/);
  });
});

describe('the stopwatch', () => {
  test('counts up beside a running timer', async () => {
    const { dispatch } = await renderTimer(60_000);
    await advanceTime(1000);
    await dispatch(startStopwatch());
    await advanceTime(5000);

    await openHub();

    expect(getHubLabels()).toEqual(['Stopwatch, 0:05', 'Tea, 0:54 left']);
  });

  test('records the elapsed time at each Lap', async () => {
    const { store, dispatch } = await renderOverlay();
    await dispatch(startStopwatch());
    await expandPill();

    await advanceTime(1500);
    await pressButton('Lap');
    await advanceTime(2000);
    await pressButton('Lap');

    expect(store.getState().timers.stopwatch?.laps).toEqual([1500, 3500]);
  });
});
