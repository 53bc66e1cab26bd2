import { screen } from '@testing-library/react-native';

import { NotificationFlag, SAMPLE_CALL_KEY } from '../../dev/builders';
import {
  BATTERY_EVENT,
  CALL_EVENT,
  MEDIA_EVENT,
  MESSAGE_EVENT,
} from '../../dev/builders/specificationEvents';
import {
  advanceTime,
  getCallArguments,
  getHubLabels,
  openHub,
  performAccessibilityAction,
  pressButton,
  renderOverlay,
  swipeHubRow,
} from '../../dev/testing';
import { startTimer } from '../../src/features/timers/timerThunks';

const STORED_SHORTCUTS = {
  shortcuts: [
    { packageName: 'com.maps', label: 'Maps', sortOrder: 1 },
    { packageName: 'com.camera', label: 'Camera', sortOrder: 0 },
  ],
};

test('rows are ordered newest first, whatever their priority', async () => {
  const { emitEvent } = await renderOverlay();
  for (const event of [MEDIA_EVENT, MESSAGE_EVENT, BATTERY_EVENT]) {
    await emitEvent(event);
    await advanceTime(1000);
  }

  await openHub();

  expect(getHubLabels()).toEqual([
    'Fast charging, 54%',
    'Sam, Running late, 3 unread',
    'Song A, Band B',
  ]);
});

test('the limit of 20 drops the oldest messages and keeps older music', async () => {
  const { emitEvent } = await renderOverlay();
  await emitEvent(MEDIA_EVENT);
  for (let index = 1; index <= 25; index++) {
    await emitEvent({
      ...MESSAGE_EVENT,
      key: `key-${index}`,
      title: `Chat ${index}`,
      postedAt: Date.now() + index,
    });
  }

  await openHub();

  expect(getHubLabels().slice(18)).toEqual([
    'Chat 7, Running late, 3 unread',
    'Song A, Band B',
  ]);
});

test('the hub shows the battery percentage', async () => {
  const { emitEvent } = await renderOverlay();
  await emitEvent(MEDIA_EVENT);

  await openHub();

  expect(screen.getByLabelText('Battery 80%')).toBeOnTheScreen();
});

describe('a message row', () => {
  const openHubWithMessage = async (flags = 0) => {
    const app = await renderOverlay();
    const event = {
      event: 'raw_notification',
      notification: { key: 'chat', title: 'Sam', text: 'Hi', flags },
    } as const;
    await app.emitEvent(event);
    await openHub();
    return { ...app, event };
  };

  test('opens the source app on a tap', async () => {
    const { device } = await openHubWithMessage();

    await pressButton(/^Sam/);

    expect(getCallArguments(device, 'openNotification')).toEqual([['chat']]);
  });

  test('opens its card with Expand', async () => {
    await openHubWithMessage();

    await pressButton('Expand');

    expect(screen.getByText('Chat · now')).toBeOnTheScreen();
  });

  test.each([
    ['a swipe', () => swipeHubRow('chat')],
    [
      'the dismiss accessibility action',
      () =>
        performAccessibilityAction(
          screen.getByRole('button', { name: /^Sam/ }),
          'dismiss',
        ),
    ],
  ])('cancels the notification on %s', async (_name, dismissRow) => {
    const { device } = await openHubWithMessage();

    await dismissRow();

    expect(device.getActiveNotifications()).toEqual([]);
  });

  test('stays dismissed when a notification that cannot be cleared is posted again', async () => {
    const { emitEvent, event } = await openHubWithMessage(
      NotificationFlag.NO_CLEAR,
    );

    await swipeHubRow('chat');
    await emitEvent(event);

    expect(getHubLabels()).toEqual([]);
  });
});

test('a swipe leaves call, timer and music rows in the hub', async () => {
  const { dispatch, emitEvent } = await renderOverlay();
  await emitEvent({ ...CALL_EVENT, state: 'ongoing' });
  await emitEvent(MEDIA_EVENT);
  await dispatch(startTimer({ durationMs: 60_000, label: '' }));
  await openHub();

  for (const itemId of [SAMPLE_CALL_KEY, 'music', 'timer']) {
    await swipeHubRow(itemId);
  }

  expect(getHubLabels()).toHaveLength(3);
});

test('a swipe dismisses the charging row', async () => {
  const { emitEvent } = await renderOverlay();
  await emitEvent(BATTERY_EVENT);
  await openHub();

  await swipeHubRow('charging');

  expect(screen.getByText('Nothing new')).toBeOnTheScreen();
});

describe('shortcuts', () => {
  test('are reachable with no item, in sortOrder', async () => {
    await renderOverlay({ storedValues: STORED_SHORTCUTS });

    await pressButton('Open hub');

    const buttons = screen.getAllByRole('button', { name: /Maps|Camera/ });
    expect(buttons.map(button => button.props.accessibilityLabel)).toEqual([
      'Camera',
      'Maps',
    ]);
  });

  test('launch their app', async () => {
    const { device } = await renderOverlay({ storedValues: STORED_SHORTCUTS });
    await openHub();

    await pressButton('Maps');

    expect(getCallArguments(device, 'launchApp')).toEqual([['com.maps']]);
  });

  test('report an uninstalled app', async () => {
    await renderOverlay({ storedValues: STORED_SHORTCUTS, installedApps: [] });
    await openHub();

    await pressButton('Maps');

    expect(screen.getByRole('alert')).toHaveTextContent(/Could not open/);
  });

  test('draw nothing with their module off', async () => {
    const { device } = await renderOverlay({
      storedValues: {
        ...STORED_SHORTCUTS,
        module_toggles: [{ key: 'shortcuts', enabled: false }],
      },
    });

    expect(device.getWindowState().layout.drawBounds).toBeNull();
  });
});
