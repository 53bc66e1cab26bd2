import { fireEvent, screen } from '@testing-library/react-native';

import { buildInstalledApp, CHAT_PACKAGE } from '../../dev/builders';
import { flushEvents, getCallArguments } from '../../dev/testing';
import { renderApp } from '../../dev/testing/renderApp';
import * as appOption from '../../src/features/apps/useAppOption';
import {
  openScreen,
  pressControl,
  setServiceStatus,
  typeText,
} from './screenInteractions';

const MANY_APPS = Array.from({ length: 2000 }, (_, index) =>
  buildInstalledApp({ packageName: `com.app${index}`, label: `App ${index}` }),
);

const getListedLabels = (): string[] =>
  screen.queryAllByRole('switch').map(row => row.props.accessibilityLabel);

test('suggested apps come first, then the others in alphabetical order', async () => {
  await openScreen('Apps');

  expect(getListedLabels().slice(0, 5)).toEqual([
    'Chat',
    'Forum',
    'SMS',
    'Bank',
    'Browser',
  ]);
});

test('a toggle stores the app', async () => {
  const { device } = await openScreen('Apps', { allowedPackages: [] });

  await pressControl('switch', 'Bank');

  expect(device.storage.getValue('allowed_apps')).toMatchObject([
    { packageName: 'com.bank', label: 'Bank', enabled: true },
  ]);
});

test('Enable suggested enables the SMS app and the social apps only', async () => {
  await openScreen('Apps', { allowedPackages: [] });

  await pressControl('button', 'Enable suggested');
  await pressControl('radio', 'Enabled');

  expect(getListedLabels()).toEqual(['Chat', 'Forum', 'SMS']);
});

test('the search applies within the Enabled filter', async () => {
  await openScreen('Apps', { allowedPackages: [CHAT_PACKAGE, 'com.cafe'] });

  await pressControl('radio', 'Enabled');
  typeText('Search apps', 'ca');

  expect(getListedLabels()).toEqual(['Café']);
});

test('a search without results shows "No apps match"', async () => {
  const { activity } = await openScreen('Apps');

  typeText('Search apps', 'zzz');

  expect(activity.getByText('No apps match')).toBeVisible();
});

test('a skeleton shows until the list has loaded', async () => {
  const { activity } = await renderApp();

  fireEvent.press(activity.getByRole('button', { name: 'Apps' }));
  expect(activity.getByLabelText('Loading apps')).toBeVisible();
  await flushEvents();

  expect(activity.queryByLabelText('Loading apps')).toBeNull();
});

test('a list that failed to load can be loaded again', async () => {
  const { activity, device } = await renderApp();
  device.rejectMethod('listInstalledApps');
  await pressControl('button', 'Apps');
  expect(activity.getByText('Could not load your apps')).toBeVisible();

  device.restoreMethod('listInstalledApps');
  await pressControl('button', 'Try again');

  expect(getListedLabels()).toContain('Chat');
});

test('the list is refreshed when the Activity resumes', async () => {
  const { device } = await openScreen('Apps');
  await setServiceStatus(device, { isActivityResumed: false });

  device.setInstalledApps([
    buildInstalledApp({ packageName: 'com.radio', label: 'Radio' }),
  ]);
  await setServiceStatus(device, { isActivityResumed: true });

  expect(getListedLabels()).toEqual(['Radio']);
});

test.each([
  ['Hide message text', 'hideText'],
  ['Ignore media', 'ignoreMedia'],
])('the option "%s" stores %s', async (switchName, field) => {
  const { device } = await openScreen('Apps');

  await pressControl('button', 'Options for Chat');
  await pressControl('switch', switchName);

  expect(device.storage.getValue('allowed_apps')).toMatchObject([
    { packageName: CHAT_PACKAGE, enabled: true, [field]: true },
  ]);
});

test('System pop-ups opens the notification settings of that app', async () => {
  const { device } = await openScreen('Apps');

  await pressControl('button', 'Options for Chat');
  await pressControl('button', /System pop-ups/);

  expect(getCallArguments(device, 'openAppNotificationSettings')).toEqual([
    [CHAT_PACKAGE],
  ]);
});

test('with 2,000 apps, only the first rows load their icons', async () => {
  const { device } = await openScreen('Apps', { installedApps: MANY_APPS });

  expect(getCallArguments(device, 'loadAppIcon')).toHaveLength(12);
});

test('with 2,000 apps, a toggle renders one row', async () => {
  await openScreen('Apps', { installedApps: MANY_APPS });
  // Each render of a row calls this hook once.
  const hookSpy = jest.spyOn(appOption, 'useAppOption');

  await pressControl('switch', 'App 0');

  expect(hookSpy).toHaveBeenCalledTimes(1);
  hookSpy.mockRestore();
});
