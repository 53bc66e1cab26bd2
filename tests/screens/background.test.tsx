import { render } from '@testing-library/react-native';
import { Profiler } from 'react';
import { View } from 'react-native';

import { advanceTime, flushEvents, startApp } from '../../dev/testing';
import { App } from '../../src/app/App';
import type { AppInstance } from '../../src/app/createApp';
import { MINUTE_MS } from '../../src/shared/time/units';
import {
  openScreen,
  pressControl,
  setServiceStatus,
} from './screenInteractions';

const SETTLE_DURATION_MS = 2000;
// With the pill off, every remaining timeout belongs to a screen.
const PILL_OFF = { storedValues: { pill_settings: { enabled: false } } };

const startTimer = async (): Promise<void> => {
  await pressControl('radio', '5 min');
  await pressControl('button', 'Start');
};

const SCREEN_OPENERS: Record<string, (app: AppInstance) => Promise<void>> = {
  Home: flushEvents,
  Customise: () => pressControl('button', 'Customise'),
  Settings: () => pressControl('button', 'Settings'),
  Shortcuts: () => pressControl('button', 'Shortcuts'),
  'a toast': async () => {
    await pressControl('button', 'Customise');
    await pressControl('button', 'Save');
  },
  'a loading app list': async app => {
    jest
      .spyOn(app.services.overlay, 'listInstalledApps')
      .mockReturnValue(new Promise(() => {}));
    await pressControl('button', 'Apps');
  },
  'a running timer': async () => {
    await pressControl('button', 'Timer');
    await startTimer();
  },
  'a running stopwatch': async () => {
    await pressControl('button', 'Timer');
    await pressControl('tab', 'Stopwatch');
    await pressControl('button', 'Start');
  },
};

test.each(Object.entries(SCREEN_OPENERS))(
  '%s causes no wake-up, frame or commit in the background',
  async (_name, showScreen) => {
    const { app, device } = await startApp(PILL_OFF);
    const handleCommit = jest.fn();
    render(
      <View testID="activity">
        <Profiler id="activity" onRender={handleCommit}>
          <App app={app} />
        </Profiler>
      </View>,
    );
    await showScreen(app);
    await setServiceStatus(device, { isActivityResumed: false });
    await advanceTime(SETTLE_DURATION_MS);
    handleCommit.mockClear();
    const initialTimeoutCount = device.getFiredTimeoutCount();
    const frameSpy = jest.spyOn(globalThis, 'requestAnimationFrame');

    await advanceTime(MINUTE_MS);

    expect(device.getFiredTimeoutCount()).toBe(initialTimeoutCount);
    expect(frameSpy).not.toHaveBeenCalled();
    expect(handleCommit).not.toHaveBeenCalled();
    frameSpy.mockRestore();
  },
);

test('the countdown is current when the Activity resumes', async () => {
  const { activity, device } = await openScreen('Timer', PILL_OFF);
  await startTimer();
  await setServiceStatus(device, { isActivityResumed: false });
  await advanceTime(MINUTE_MS);

  await setServiceStatus(device, { isActivityResumed: true });

  expect(activity.getByRole('timer')).toHaveTextContent('4:00');
});
