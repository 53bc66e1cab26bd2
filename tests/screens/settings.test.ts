import { advanceTime } from '../../dev/testing';
import { renderApp } from '../../dev/testing/renderApp';
import { openScreen, pressControl, setSliderValue } from './screenInteractions';

const CHANGED_SETTINGS = {
  storedValues: {
    pill_settings: { lowBatteryPct: 30, quietHoursEnabled: true },
  },
};

test('each control stores its setting without a Save step', async () => {
  const { device } = await openScreen('Settings');

  await setSliderValue('Low-battery threshold', 25);
  await setSliderValue('Auto-collapse delay', 2);
  await pressControl('switch', 'Hide on the lock screen');
  await pressControl('switch', 'Quiet hours');
  await pressControl('switch', 'Crash reports');

  expect(device.storage.getValue('pill_settings')).toMatchObject({
    lowBatteryPct: 25,
    autoCollapseSec: 2,
    hideOnLock: false,
    quietHoursEnabled: true,
    crashReports: true,
  });
});

describe('quiet hours', () => {
  test('the picker stores the chosen time', async () => {
    const { device } = await openScreen('Settings', CHANGED_SETTINGS);

    await pressControl('button', 'From 22:00');
    await pressControl('radio', '23');
    await pressControl('radio', ':30');
    await pressControl('button', 'Done');

    expect(device.storage.getValue('pill_settings')).toMatchObject({
      quietHoursStartMinute: 23 * 60 + 30,
    });
  });

  test('an end equal to the start is rejected', async () => {
    const { activity } = await openScreen('Settings', CHANGED_SETTINGS);

    await pressControl('button', 'Until 07:00');
    await pressControl('radio', '22');

    expect(activity.getByRole('alert')).toHaveTextContent(/different times/);
    expect(activity.getByRole('button', { name: 'Done' })).toBeDisabled();
  });

  test('the picker follows a 12-hour system clock', async () => {
    const { activity, app } = await renderApp(CHANGED_SETTINGS);
    jest.spyOn(app.services.localize, 'uses24HourClock').mockReturnValue(false);
    await pressControl('button', 'Settings');

    await pressControl('button', 'From 10:00 pm');
    await pressControl('radio', 'am');
    await pressControl('radio', '12');
    await pressControl('button', 'Done');

    expect(activity.getByText('From 12:00 am')).toBeVisible();
  });
});

test('the battery row follows the level and the charging state', async () => {
  const { activity, emitEvent } = await openScreen('Settings');

  await emitEvent({ event: 'battery', level: 54, charging: true, fast: false });

  expect(activity.getByText('54%, charging')).toBeVisible();
});

test('the app version is shown', async () => {
  const { activity } = await openScreen('Settings');

  expect(activity.getByText('1.0.0')).toBeVisible();
});

test('a skipped phone permission can be granted later', async () => {
  const { device } = await openScreen('Settings', {
    status: { isPhoneGranted: false },
  });

  await pressControl('button', /Phone calls/);
  await pressControl('button', 'Allow phone calls');

  expect(device.getStatus().isPhoneGranted).toBe(true);
});

test('the help for stopped services opens the battery settings', async () => {
  const { device } = await openScreen('Settings');

  await pressControl('button', 'The pill keeps stopping');
  await pressControl('button', 'Open battery settings');

  expect(device.getOpenSettingsPage()).toBe('batteryOptimization');
});

test('the help for duplicate pop-ups opens App selection', async () => {
  const { activity } = await openScreen('Settings');

  await pressControl('button', 'Messages appear twice');
  await pressControl('button', 'Open App selection');

  expect(
    activity.getByRole('heading', { name: 'App selection' }),
  ).toBeVisible();
});

test('Reset to defaults restores the settings and keeps the apps', async () => {
  const { device } = await openScreen('Settings', CHANGED_SETTINGS);

  await pressControl('button', 'Reset to defaults');
  await pressControl('button', 'Reset');

  expect(device.storage.getValue('pill_settings')).toMatchObject({
    lowBatteryPct: 15,
  });
  expect(device.storage.getValue('allowed_apps')).toHaveLength(1);
});

describe('Clear all data', () => {
  test('Cancel leaves the storage unchanged', async () => {
    const { device } = await openScreen('Settings', CHANGED_SETTINGS);
    const initialEntries = device.storage.getEntries();

    await pressControl('button', 'Clear all data');
    await pressControl('button', 'Cancel');

    expect(device.storage.getEntries()).toEqual(initialEntries);
  });

  test('confirming starts the set-up again', async () => {
    const { activity } = await openScreen('Settings');

    await pressControl('button', 'Clear all data');
    await pressControl('button', 'Clear everything');

    expect(activity.getByText('Step 1 of 3')).toBeVisible();
  });

  const clearDataWithRunningTimer = async () => {
    const renderedApp = await openScreen('Timer');
    await pressControl('radio', '5 min');
    await pressControl('button', 'Start');
    await pressControl('button', 'Back');
    await pressControl('button', 'Settings');
    await pressControl('button', 'Clear all data');
    await pressControl('button', 'Clear everything');
    await advanceTime(1000);
    return renderedApp;
  };

  test('confirming cancels the alarm of a running timer', async () => {
    const { device } = await clearDataWithRunningTimer();

    expect(device.getScheduledAlarm()).toBeNull();
  });

  test('confirming removes the timer from the pill', async () => {
    const { overlay } = await clearDataWithRunningTimer();

    expect(overlay.queryByTestId('pill')).toBeNull();
  });
});
