import { act, fireEvent } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { renderApp } from '../../dev/testing/renderApp';
import { openScreen, pressControl } from './screenInteractions';

const pressSystemBack = (): Promise<void> =>
  act(async () => DeviceEventEmitter.emit('hardwareBackPress'));

test('the system Back button closes an open sheet before its screen', async () => {
  const { activity } = await openScreen('Settings');
  await pressControl('button', 'Clear all data');

  await pressSystemBack();

  expect(activity.queryByText('Clear all data?')).toBeNull();
  expect(activity.getByRole('heading', { name: 'Settings' })).toBeVisible();
});

test('the system Back button asks before it discards changes', async () => {
  const { activity } = await openScreen('Customise');
  await pressControl('radio', 'Left');

  await pressSystemBack();

  expect(activity.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('the system Back button returns to the previous onboarding step', async () => {
  const { activity } = await renderApp({ isFreshInstall: true });
  await pressControl('button', 'Skip');

  await pressSystemBack();

  expect(activity.getByText('Step 1 of 3')).toBeVisible();
});

test('a double tap on Cancel closes only the sheet', async () => {
  const { activity } = await openScreen('Settings');
  await pressControl('button', 'Clear all data');
  const cancelButton = activity.getByRole('button', { name: 'Cancel' });

  await act(async () => {
    fireEvent.press(cancelButton);
    fireEvent.press(cancelButton);
  });

  expect(activity.getByRole('heading', { name: 'Settings' })).toBeVisible();
});

describe('a render error', () => {
  const openBrokenScreen = async () => {
    const renderedApp = await renderApp();
    jest
      .spyOn(renderedApp.app.services.deviceInfo, 'getVersion')
      .mockImplementation(() => {
        throw new TypeError('getVersion is unavailable');
      });
    // React prints every error that a boundary catches.
    const consoleSpy = jest.spyOn(console, 'error').mockImplementation();
    await pressControl('button', 'Settings');
    consoleSpy.mockRestore();
    return renderedApp;
  };

  test('is logged', async () => {
    const { device } = await openBrokenScreen();

    expect(device.getLogLines()).toEqual(['renderApp failed: TypeError']);
  });

  test('offers a retry that returns to Home', async () => {
    const { activity } = await openBrokenScreen();

    await pressControl('button', 'Try again');

    expect(activity.getByRole('heading', { name: 'Lozenge' })).toBeVisible();
  });
});
