import { act } from '@testing-library/react-native';

import type { FakeDevice } from '../fakes';

let activeDevice: FakeDevice | null = null;

/** Selects the device whose events flushEvents and advanceTime deliver. */
export const setActiveDevice = (device: FakeDevice): void => {
  activeDevice = device;
};

/**
 * Settles promises and delivers the pending events, with those that they cause, without moving
 * the clock. Each event has its own act, so React commits between events as it does on the phone.
 */
export const flushEvents = async (): Promise<void> => {
  await act(async () => {});
  while (activeDevice?.hasPendingEvents()) {
    const { deliverNextEvent } = activeDevice;
    await act(async () => deliverNextEvent());
  }
};

/**
 * Advances one timer at a time. A single act would defer every effect to its end, and with it
 * each timeout that an effect schedules.
 */
export const advanceTime = async (durationMs: number): Promise<void> => {
  await flushEvents();
  let hasElapsed = false;
  setTimeout(() => {
    hasElapsed = true;
  }, durationMs);

  while (!hasElapsed) {
    await act(async () => jest.advanceTimersToNextTimer());
    await flushEvents();
  }
};
