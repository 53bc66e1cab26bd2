import { screen } from '@testing-library/react-native';

import {
  CALL_EVENT,
  MEDIA_EVENT,
  MESSAGE_EVENT,
} from '../../dev/builders/specificationEvents';
import {
  advanceTime,
  expandPill,
  flushEvents,
  getCallArguments,
  getHubLabels,
  openHub,
  pressButton,
  renderOverlay,
  startApp,
} from '../../dev/testing';
import { updateApps } from '../../src/features/apps/allowedAppsSlice';
import { renderMessage } from '../support/renderMessage';

test('a message shows its initial, sender, snippet and badge', async () => {
  await renderMessage();

  expect(screen.getByTestId('pill')).toHaveTextContent('SSamRunning late3');
});

test('the badge shows 99+ above 99', async () => {
  const { emitEvent } = await renderOverlay();
  await emitEvent({ ...MESSAGE_EVENT, unread: 100 });

  expect(screen.getByTestId('pill-badge')).toHaveTextContent('99+');
});

test('after 10 s on screen a message shrinks to its avatar and badge', async () => {
  await renderMessage();

  await advanceTime(10_500);

  expect(screen.getByTestId('pill')).toHaveTextContent('S3');
});

test('time with the screen off does not count towards the 10 s', async () => {
  const { emitEvent } = await renderMessage({
    deviceState: { isScreenOn: false },
  });
  await advanceTime(60_000);

  await emitEvent({ event: 'device_state', state: { isScreenOn: true } });

  expect(screen.getByText('Running late')).toBeOnTheScreen();
});

test.each([
  ['dark', true],
  ['neon', true],
  ['minimal', false],
])('with the %s theme, a message plays a glow: %s', async (theme, expected) => {
  await renderMessage({ storedValues: { pill_settings: { theme } } });

  expect(screen.queryByTestId('glow-alert') !== null).toBe(expected);
});

test('opening a message removes it', async () => {
  await renderMessage();
  await expandPill();

  await pressButton('Sam');

  expect(screen.queryByTestId('pill')).toBeNull();
});

test('disabling an app removes its messages', async () => {
  const { dispatch } = await renderMessage();

  await dispatch(
    updateApps([{ packageName: 'com.chat', label: 'Chat' }], {
      enabled: false,
    }),
  );

  expect(screen.queryByTestId('pill')).toBeNull();
});

test('Kotlin receives the enabled package names when they change', async () => {
  const { device, dispatch } = await startApp();

  await dispatch(
    updateApps([{ packageName: 'com.mail', label: 'Mail' }], { enabled: true }),
  );

  expect(getCallArguments(device, 'setEnabledPackages')).toEqual([
    [['com.chat']],
    [['com.chat', 'com.mail']],
  ]);
});

test.each([
  ['collapsed pill', () => flushEvents()],
  ['card', () => expandPill()],
  ['hub', () => openHub()],
])('hideText keeps the text out of the %s', async (_name, openView) => {
  await renderMessage({
    storedValues: {
      allowed_apps: [
        { packageName: 'com.chat', enabled: true, hideText: true },
      ],
    },
  });

  await openView();

  expect(screen.getByText('New message')).toBeOnTheScreen();
  expect(screen.queryByText(/Running late/)).toBeNull();
  expect(screen.queryByLabelText(/Running late/)).toBeNull();
});

describe('quiet hours from 22:00 to 07:00', () => {
  const renderMessageAt = (hour: number) => {
    jest.setSystemTime(new Date(2027, 0, 8, hour));
    return renderMessage({
      storedValues: { pill_settings: { quietHoursEnabled: true } },
    });
  };

  test('a message at 23:00 does not make the pill appear', async () => {
    await renderMessageAt(23);

    expect(screen.queryByTestId('pill')).toBeNull();
  });

  test('a message at 23:00 is in the hub', async () => {
    const { emitEvent } = await renderMessageAt(23);
    await emitEvent(MEDIA_EVENT);

    await openHub();

    expect(getHubLabels()).toContain('Sam, Running late, 3 unread');
  });

  test('a message at 07:00 is shown', async () => {
    await renderMessageAt(7);

    expect(screen.getByText('Running late')).toBeOnTheScreen();
  });

  test('a call at 23:00 is shown', async () => {
    const { emitEvent } = await renderMessageAt(23);

    await emitEvent(CALL_EVENT);

    expect(screen.getByText('Incoming call')).toBeOnTheScreen();
  });
});
