import { screen, within } from '@testing-library/react-native';

import { SAMPLE_CALL_KEY } from '../../dev/builders';
import {
  BATTERY_EVENT,
  CALL_EVENT,
  MEDIA_EVENT,
  MESSAGE_EVENT,
} from '../../dev/builders/specificationEvents';
import {
  advanceTime,
  flushEvents,
  getPillButton,
  pressButton,
  renderOverlay,
  startApp,
} from '../../dev/testing';
import { setModuleEnabled } from '../../src/features/modules/modulesSlice';
import { selectRankedItems } from '../../src/features/pill/itemSelectors';
import {
  startStopwatch,
  startTimer,
} from '../../src/features/timers/timerThunks';

const NAVIGATION_EVENT = {
  event: 'raw_notification',
  notification: { key: 'route', category: 'navigation', title: 'Turn left' },
} as const;

test('selectRankedItems orders call, unlock, finished timer, message, music, live activity, low battery, running stopwatch and system info', async () => {
  const { device, store, dispatch, emitEvent } = await startApp();
  await dispatch(setModuleEnabled({ key: 'sysinfo', enabled: true }));
  await dispatch(startTimer({ durationMs: 1000, label: '' }));
  await advanceTime(1000);
  await emitEvent(MEDIA_EVENT);
  await emitEvent(CALL_EVENT);
  await emitEvent({ event: 'battery', level: 10 });
  await emitEvent(MESSAGE_EVENT);
  await dispatch(startStopwatch());
  await emitEvent(NAVIGATION_EVENT);
  device.unlock();
  await flushEvents();

  expect(selectRankedItems(store.getState()).map(({ id }) => id)).toEqual([
    SAMPLE_CALL_KEY,
    'unlock',
    'timer',
    MESSAGE_EVENT.key,
    'music',
    'route',
    'lowBattery',
    'stopwatch',
    'sysinfo',
  ]);
});

test('selectRankedItems orders running timer, charging and system info', async () => {
  const { store, dispatch, emitEvent } = await startApp();
  await dispatch(setModuleEnabled({ key: 'sysinfo', enabled: true }));
  await dispatch(startTimer({ durationMs: 60_000, label: '' }));
  await advanceTime(1000);
  await emitEvent(BATTERY_EVENT);

  expect(selectRankedItems(store.getState()).map(({ id }) => id)).toEqual([
    'timer',
    'charging',
    'sysinfo',
  ]);
});

test('the newest of two messages is primary', async () => {
  const { emitEvent } = await renderOverlay();
  await emitEvent({ ...MESSAGE_EVENT, key: 'new', title: 'Newer' });
  await emitEvent({ ...MESSAGE_EVENT, postedAt: Date.now() - 1000 });

  expect(getPillButton()).toHaveAccessibleName(/^Newer/);
});

test.each([
  ['message', MESSAGE_EVENT],
  ['music', MEDIA_EVENT],
  ['call', CALL_EVENT],
  ['battery', BATTERY_EVENT],
  ['activity', NAVIGATION_EVENT],
] as const)(
  'turning the %s module off removes its item',
  async (key, event) => {
    const { dispatch, emitEvent } = await renderOverlay();
    await emitEvent(event);
    expect(screen.getByTestId('pill')).toBeOnTheScreen();

    await dispatch(setModuleEnabled({ key, enabled: false }));

    expect(screen.queryByTestId('pill')).toBeNull();
  },
);

test('a notification of Lozenge itself is ignored', async () => {
  const { emitEvent } = await renderOverlay({
    allowedPackages: ['app.lozenge'],
  });
  await emitEvent({ ...MESSAGE_EVENT, package: 'app.lozenge' });

  expect(screen.queryByTestId('pill')).toBeNull();
});

describe('the secondary item', () => {
  const getSecondaryButton = () =>
    within(screen.getByTestId('pill-secondary')).getByRole('button');

  test('is the highest-priority ongoing item that is not primary', async () => {
    const { dispatch, emitEvent } = await renderOverlay();
    await dispatch(startStopwatch());
    await emitEvent(MEDIA_EVENT);
    await emitEvent(MESSAGE_EVENT);

    expect(getSecondaryButton()).toHaveAccessibleName('Song A');
  });

  test('is never a message or the battery', async () => {
    const { emitEvent } = await renderOverlay();
    await emitEvent(BATTERY_EVENT);
    await emitEvent(MESSAGE_EVENT);
    await emitEvent({ ...CALL_EVENT, state: 'ongoing' });

    expect(screen.queryByTestId('pill-secondary')).toBeNull();
  });

  test('expands on a tap', async () => {
    const { emitEvent } = await renderOverlay();
    await emitEvent(MEDIA_EVENT);
    await emitEvent(MESSAGE_EVENT);

    await pressButton('Song A');

    expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
  });
});
