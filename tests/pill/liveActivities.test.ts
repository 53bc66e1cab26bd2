import { screen } from '@testing-library/react-native';

import { NotificationFlag } from '../../dev/builders';
import {
  advanceTime,
  renderOverlay,
  startApp,
  swipePill,
} from '../../dev/testing';

const buildOngoingEvent = (fields: object) =>
  ({
    event: 'raw_notification',
    notification: {
      key: 'activity',
      flags: NotificationFlag.ONGOING,
      title: 'atlas.pdf',
      ...fields,
    },
  }) as const;

const buildDownloadEvent = (progress: number) =>
  buildOngoingEvent({ category: 'progress', progress, progressMax: 100 });

test.each([
  [
    'navigation',
    { category: 'navigation', title: '300 m • Turn left' },
    '300 mTurn left',
  ],
  ['a download', { progress: 21, progressMax: 50 }, '42%'],
  [
    'a Live Update',
    { requestPromotedOngoing: true, shortCriticalText: '12 min' },
    '12 min',
  ],
])('%s shows in the collapsed pill', async (_name, fields, expectedText) => {
  const { emitEvent } = await renderOverlay();
  await emitEvent(buildOngoingEvent(fields));

  expect(screen.getByTestId('pill')).toHaveTextContent(expectedText);
});

test('a chronometer counts up from Notification.when', async () => {
  const { emitEvent } = await renderOverlay();
  await emitEvent(
    buildOngoingEvent({
      showChronometer: true,
      eventTimeMs: Date.now() - 60_000,
    }),
  );

  await advanceTime(5000);

  expect(screen.getByTestId('pill')).toHaveTextContent('1:05');
});

test('a countdown stops ticking at 0:00', async () => {
  const { device, emitEvent } = await renderOverlay();
  await emitEvent(
    buildOngoingEvent({
      showChronometer: true,
      chronometerCountDown: true,
      eventTimeMs: Date.now() + 3000,
    }),
  );

  await advanceTime(5000);

  expect(screen.getByTestId('pill')).toHaveTextContent('0:00');
  expect(device.getPendingTimeoutCount()).toBe(0);
});

test('updates show at most once a second, ending on the latest', async () => {
  const { emitEvent } = await renderOverlay();
  for (const progress of [10, 20, 30]) {
    await emitEvent(buildDownloadEvent(progress));
    await advanceTime(300);
  }

  expect(screen.getByTestId('pill')).toHaveTextContent('10%');
  await advanceTime(100);
  expect(screen.getByTestId('pill')).toHaveTextContent('30%');
});

test('a delayed update does not restore a removed activity', async () => {
  const { emitEvent } = await renderOverlay();
  await emitEvent(buildDownloadEvent(10));
  await emitEvent(buildDownloadEvent(20));

  await emitEvent({ event: 'notification_removed', key: 'activity' });
  await advanceTime(2000);

  expect(screen.queryByTestId('pill')).toBeNull();
});

test('an activity never alerts', async () => {
  const { store, emitEvent } = await startApp();
  await emitEvent(buildDownloadEvent(10));
  await advanceTime(2000);
  await emitEvent(buildDownloadEvent(20));

  expect(store.getState().pill.glow).toBeNull();
});

test('an update does not undo a swipe', async () => {
  const { emitEvent } = await renderOverlay();
  await emitEvent(buildDownloadEvent(10));
  await swipePill('sideways');
  await advanceTime(2000);

  await emitEvent(buildDownloadEvent(20));

  expect(screen.queryByTestId('pill')).toBeNull();
});

test.each([
  [
    'an app that is not allowed',
    { packageName: 'com.maps', category: 'navigation' },
  ],
  [
    'a background service with progress',
    { category: 'service', progress: 1, progressMax: 2 },
  ],
  ['an indeterminate sync notice', { progressIndeterminate: true }],
])('%s shows no activity', async (_name, fields) => {
  const { emitEvent } = await renderOverlay();
  await emitEvent(buildOngoingEvent(fields));

  expect(screen.queryByTestId('pill')).toBeNull();
});
