import { screen } from '@testing-library/react-native';

import type { FakeDevice } from '../../dev/fakes';
import {
  advanceTime,
  flushEvents,
  getHubLabels,
  openHub,
  renderOverlay,
  startApp,
} from '../../dev/testing';
import { clearAllData } from '../../src/features/storage/storageThunks';
import { stopTimer } from '../../src/features/timers/timersSlice';
import {
  startStopwatch,
  startTimer,
} from '../../src/features/timers/timerThunks';
import { HOUR_MS } from '../../src/shared/time/units';

/** Leaves a 60 s timer and a stopwatch that have both run for 20 s. */
const runForTwentySeconds = async () => {
  const app = await startApp();
  await app.dispatch(startTimer({ durationMs: 60_000, label: 'Tea' }));
  await app.dispatch(startStopwatch());
  await advanceTime(20_000);
  return app;
};

const changeClock = (device: FakeDevice, deltaMs: number) => {
  jest.setSystemTime(Date.now() + deltaMs);
  device.changeClock(deltaMs);
};

const rebootDevice = async (device: FakeDevice, downtimeMs: number) => {
  device.restartProcess({ isForceStop: true });
  await advanceTime(downtimeMs);
  const { bootCount } = device.getDeviceState().clock;
  device.setDeviceState({
    clock: { bootCount: bootCount + 1, bootEpochMs: Date.now() },
  });
};

describe.each([HOUR_MS, -HOUR_MS])('a clock change of %i ms', deltaMs => {
  test('moves the alarm by the same amount', async () => {
    const { device } = await runForTwentySeconds();

    changeClock(device, deltaMs);
    await flushEvents();

    expect(device.getScheduledAlarm()?.triggerAtMs).toBe(Date.now() + 40_000);
  });

  test('keeps the elapsed times when it happens while the process is dead', async () => {
    const { device } = await runForTwentySeconds();

    device.restartProcess();
    changeClock(device, deltaMs);
    await renderOverlay({ device });
    await openHub();

    expect(getHubLabels()).toEqual(['Tea, 0:40 left', 'Stopwatch, 0:20']);
  });
});

test('the time that a reboot takes counts as elapsed', async () => {
  const { device } = await runForTwentySeconds();

  await rebootDevice(device, 30_000);
  await renderOverlay({ device });
  await openHub();

  expect(getHubLabels()).toEqual(['Tea, 0:10 left', 'Stopwatch, 0:50']);
});

test('the alarm is scheduled again after a reboot', async () => {
  const { device } = await runForTwentySeconds();

  await rebootDevice(device, 30_000);
  await startApp({ device });

  expect(device.getScheduledAlarm()?.triggerAtMs).toBe(Date.now() + 10_000);
});

test('a timer that expired during a reboot is restored as finished', async () => {
  const { device } = await runForTwentySeconds();

  await rebootDevice(device, HOUR_MS);
  await renderOverlay({ device });

  expect(screen.getByTestId('pill-card')).toHaveTextContent(/Time is up/);
});

test('a timer that vibrated while the process was dead does not vibrate again', async () => {
  const { device } = await runForTwentySeconds();
  device.restartProcess();
  await advanceTime(HOUR_MS);

  await startApp({ device });
  await advanceTime(2000);

  expect(device.isVibrating()).toBe(false);
});

test('a restart does not stop a vibration in progress', async () => {
  const { device } = await runForTwentySeconds();
  device.restartProcess();
  await advanceTime(45_000);

  await startApp({ device });

  expect(device.isVibrating()).toBe(true);
});

describe('after a restart that cannot read the timers', () => {
  const restartWithUnreadableTimers = async () => {
    const { device } = await runForTwentySeconds();
    device.restartProcess();
    device.storage.failReads('timers');
    return startApp({ device });
  };

  test('the stored timer still vibrates', async () => {
    const { device } = await restartWithUnreadableTimers();

    await advanceTime(40_000);

    expect(device.isVibrating()).toBe(true);
  });

  test('stopping a new timer cancels its alarm', async () => {
    const { device, dispatch } = await restartWithUnreadableTimers();
    await dispatch(startTimer({ durationMs: 10_000, label: '' }));

    await dispatch(stopTimer('timer'));

    expect(device.getScheduledAlarm()).toBeNull();
  });

  test('clearAllData cancels the alarm', async () => {
    const { device, dispatch } = await restartWithUnreadableTimers();

    await dispatch(clearAllData());

    expect(device.getScheduledAlarm()).toBeNull();
  });
});
