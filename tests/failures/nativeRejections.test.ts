import { screen } from '@testing-library/react-native';

import {
  buildStorageEntries,
  DIALER_PACKAGE,
  REPLY_ACTION,
} from '../../dev/builders';
import {
  createFakeDevice,
  createFakeStorage,
  type MethodName,
} from '../../dev/fakes';
import {
  advanceTime,
  dragSlider,
  expandPill,
  getHubLabels,
  openHub,
  pressButton,
  swipeHubRow,
  swipePill,
  typeReply,
} from '../../dev/testing';
import { setModuleEnabled } from '../../src/features/modules/modulesSlice';
import { updateSettings } from '../../src/features/settings/settingsSlice';
import { addShortcut } from '../../src/features/shortcuts/shortcutsSlice';
import { startTimer } from '../../src/features/timers/timerThunks';
import {
  getPillLabel,
  queryButton,
  type RenderedPill,
  renderPill,
  SETTLE_MS,
} from '../support/renderPill';

type Step = (pill: RenderedPill) => unknown;
// Only the Activity's screens call these.
type ScreenMethodName =
  'listInstalledApps' | 'openAppNotificationSettings' | 'openSettingsPage';

const postMessage: Step = pill =>
  pill.postNotification({
    key: 'message',
    title: 'Ada',
    text: 'Hi',
    largeIcon: { id: 'avatar' },
    actions: [REPLY_ACTION, { title: 'Archive' }],
  });

const playMusic: Step = pill =>
  pill.setSessions({ metadata: { title: 'Low Tide', durationMs: 60_000 } });

const playRemoteMusic: Step = pill =>
  pill.setSessions({
    metadata: { title: 'Low Tide' },
    volume: { isRemote: true },
  });

const postCall: Step = pill =>
  pill.emitEvent({ event: 'call', state: 'ringing', name: 'Ada' });

const postTelecomCall: Step = pill =>
  pill.postNotification({
    packageName: DIALER_PACKAGE,
    category: 'call',
    hasFullScreenIntent: true,
  });

const startTeaTimer: Step = pill =>
  pill.dispatch(startTimer({ durationMs: 10_000, label: 'Tea' }));

/** The steps that call each method. The type makes a new native method fail to compile here. */
const STEPS_BY_METHOD: Record<Exclude<MethodName, ScreenMethodName>, Step[]> = {
  startEvents: [],
  getStatus: [],
  setEnabledPackages: [],
  setFocusable: [],
  cancelAlarm: [],
  stopEvents: [
    pill => pill.dispatch(updateSettings({ enabled: false })),
    pill => pill.dispatch(updateSettings({ enabled: true })),
  ],
  requestListenerRebind: [
    pill => pill.device.setStatus({ isListenerConnected: false }),
    () => advanceTime(9000),
  ],
  setWindowLayout: [postMessage],
  requestFrames: [postMessage],
  loadImage: [postMessage],
  loadAppIcon: [
    pill =>
      pill.dispatch(addShortcut({ packageName: 'com.bank', label: 'Bank' })),
    openHub,
  ],
  launchApp: [startTeaTimer, expandPill, () => pressButton(/^Tea/)],
  startTimeout: [postMessage, expandPill],
  cancelTimeout: [postMessage, expandPill],
  openNotificationShade: [postMessage, () => swipePill('down')],
  sendReply: [
    postMessage,
    expandPill,
    () => typeReply('ok'),
    () => pressButton('Send'),
  ],
  sendAction: [postMessage, expandPill, () => pressButton('Archive')],
  openNotification: [postMessage, expandPill, () => pressButton('Ada')],
  cancelNotification: [postMessage, openHub, () => swipeHubRow('message')],
  sendCallAction: [postCall, () => pressButton('Answer')],
  acceptRingingCall: [postTelecomCall, () => pressButton('Answer')],
  endCall: [postTelecomCall, () => pressButton('Decline')],
  sendMediaCommand: [playMusic, expandPill, () => pressButton('Pause')],
  openSession: [playMusic, expandPill, () => pressButton('Low Tide')],
  seekTo: [playMusic, expandPill, () => dragSlider('Seek', 0.5)],
  setStreamVolume: [playMusic, expandPill, () => dragSlider('Volume', 1)],
  setSessionVolume: [
    playRemoteMusic,
    expandPill,
    () => dragSlider('Volume', 1),
  ],
  scheduleAlarm: [startTeaTimer],
  getSystemInfo: [
    pill => pill.dispatch(setModuleEnabled({ key: 'sysinfo', enabled: true })),
    expandPill,
  ],
};

const createDevice = () =>
  createFakeDevice({
    storage: createFakeStorage(
      buildStorageEntries(undefined, { pill_settings: { theme: 'neon' } }),
    ),
  });

test.each(Object.entries(STEPS_BY_METHOD) as [MethodName, Step[]][])(
  'after %s rejects, the pill shows the next message and the settings are kept',
  async (method, steps) => {
    const device = createDevice();
    device.rejectMethod(method);
    const pill = await renderPill({ device });
    for (const performStep of steps) {
      await performStep(pill);
    }
    expect(device.getLogLines()).not.toEqual([]);

    device.restoreMethod(method);
    device
      .getActiveNotifications()
      .forEach(({ key }) => device.removeNotification(key));
    device.tapOutside();
    await advanceTime(SETTLE_MS);
    await pill.postNotification({ title: 'Ben', text: 'Lunch?' });

    expect(getPillLabel()).toBe('Ben, Lunch?, 1 unread');
    expect(device.getWindowState().layout.touchBounds).not.toEqual([]);
    expect(device.storage.getValue('pill_settings')).toMatchObject({
      theme: 'neon',
    });
  },
);

test.each(['battery', 'mediaSessions', 'telecom', 'timerAlarm'] as const)(
  'messages show while %s.startEvents keeps rejecting',
  async moduleName => {
    const device = createDevice();
    device.rejectMethod(`${moduleName}.startEvents`);
    const pill = await renderPill({ device });
    await postMessage(pill);
    await advanceTime(SETTLE_MS);

    expect(getPillLabel()).toBe('Ada, Hi, 1 unread');
  },
);

test('retries of a method that keeps rejecting end', async () => {
  const device = createDevice();
  device.rejectMethod('setEnabledPackages');
  await renderPill({ device });
  await advanceTime(60_000);

  expect(device.getPendingTimeoutCount()).toBe(0);
});

test('a rejected Pause keeps the playing state', async () => {
  const pill = await renderPill();
  pill.device.rejectMethod('sendMediaCommand');
  await playMusic(pill);
  await expandPill();
  await pressButton('Pause');

  expect(queryButton('Pause')).toBeEnabled();
});

test('a message that could not be opened stays in the hub', async () => {
  const pill = await renderPill();
  pill.device.rejectMethod('openNotification');
  await postMessage(pill);
  await openHub();
  await pressButton(/^Ada/);

  expect(getHubLabels()).toEqual(['Ada, Hi, 1 unread']);
});

test('the hub closes over an opened app even when cancelNotification rejects', async () => {
  const pill = await renderPill();
  pill.device.rejectMethod('cancelNotification');
  await pill.emitEvent({
    event: 'notification_posted',
    title: 'Ada',
    text: 'Hi',
  });
  await openHub();
  await pressButton(/^Ada/);

  expect(screen.queryByTestId('pill-card')).toBeNull();
});

test('the keyboard is released on retry after setFocusable rejects', async () => {
  const pill = await renderPill();
  await postMessage(pill);
  await expandPill();
  await typeReply('ok');
  pill.device.rejectMethod('setFocusable');
  await pressButton('Collapse');
  pill.device.restoreMethod('setFocusable');
  await advanceTime(SETTLE_MS);

  expect(pill.device.getWindowState().isFocusable).toBe(false);
});

test('the touch area is removed on retry after setWindowLayout rejects', async () => {
  const pill = await renderPill();
  await postMessage(pill);
  pill.device.rejectMethod('setWindowLayout');
  await pill.emitEvent({ event: 'device_state', state: { isLandscape: true } });
  pill.device.restoreMethod('setWindowLayout');
  await advanceTime(SETTLE_MS);

  expect(pill.device.getWindowState().layout.touchBounds).toEqual([]);
});

test('a timer finishes although scheduleAlarm rejects', async () => {
  const pill = await renderPill();
  pill.device.rejectMethod('scheduleAlarm');
  await startTeaTimer(pill);
  await advanceTime(10_000 + SETTLE_MS);

  expect(screen.getByText('Time is up')).toBeOnTheScreen();
});

test('a live activity updates again after startTimeout rejects', async () => {
  const pill = await renderPill();
  await pill.postNotification({ category: 'navigation', title: '300 m' });
  pill.device.rejectMethod('startTimeout');
  await pill.postNotification({ category: 'navigation', title: '200 m' });
  pill.device.restoreMethod('startTimeout');
  await advanceTime(SETTLE_MS);
  await pill.postNotification({ category: 'navigation', title: '100 m' });

  expect(getPillLabel()).toBe('100 m');
});
