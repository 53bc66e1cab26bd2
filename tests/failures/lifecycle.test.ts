import { screen } from '@testing-library/react-native';

import { buildNotification, buildStorageEntries } from '../../dev/builders';
import {
  createFakeDevice,
  createFakeStorage,
  type DeviceEvent,
} from '../../dev/fakes';
import {
  advanceTime,
  expandPill,
  flushEvents,
  getCallArguments,
  typeReply,
} from '../../dev/testing';
import { updateSettings } from '../../src/features/settings/settingsSlice';
import { startTimer } from '../../src/features/timers/timerThunks';
import { HOUR_MS } from '../../src/shared/time/units';
import {
  getPillLabel,
  queryButton,
  type RenderedPill,
  renderPill,
  SETTLE_MS,
} from '../support/renderPill';

const MESSAGE: DeviceEvent = {
  event: 'notification_posted',
  key: 'message',
  title: 'Ada',
  text: 'Hi',
  hasReply: true,
};
const RINGING_CALL: DeviceEvent = {
  event: 'call',
  state: 'ringing',
  name: 'Ben',
};

const disconnectListener = async ({ device }: RenderedPill) => {
  device.setStatus({ isListenerConnected: false });
  await flushEvents();
};

describe('when the listener disconnects', () => {
  test('its items are removed', async () => {
    const pill = await renderPill();
    await pill.emitEvent(MESSAGE);
    await pill.emitEvent(RINGING_CALL);
    await pill.setSessions({ metadata: { title: 'Low Tide' } });
    await disconnectListener(pill);

    expect(await pill.readHubLabels()).toEqual([]);
  });

  test('the keyboard is released', async () => {
    const pill = await renderPill();
    await pill.emitEvent(MESSAGE);
    await expandPill();
    await typeReply('ok');
    await disconnectListener(pill);

    expect(pill.device.getWindowState().isFocusable).toBe(false);
  });

  test.each([
    ['after the first one that succeeds', false, 1],
    ['after three that fail', true, 3],
  ])('rebind attempts end %s', async (_name, isIgnored, expectedCount) => {
    const pill = await renderPill();
    pill.device.setIgnoresRebindRequests(isIgnored);
    await disconnectListener(pill);
    await advanceTime(HOUR_MS);

    expect(getCallArguments(pill.device, 'requestListenerRebind')).toHaveLength(
      expectedCount,
    );
  });

  test('no rebind is requested if access was revoked', async () => {
    const pill = await renderPill();
    pill.device.setStatus({ isNotificationAccessGranted: false });
    await advanceTime(HOUR_MS);

    expect(getCallArguments(pill.device, 'requestListenerRebind')).toEqual([]);
  });

  test('the next snapshot restores old and missed messages without an alert', async () => {
    const pill = await renderPill();
    await pill.emitEvent(MESSAGE);
    await disconnectListener(pill);
    await pill.postNotification({ title: 'Ben', text: 'Lunch?' });
    await advanceTime(SETTLE_MS);

    expect(screen.queryByTestId('pill')).toBeNull();
    expect(pill.getAlertCount()).toBe(1);
    expect(await pill.readHubLabels()).toHaveLength(2);
  });

  test('a call that ended in the meantime does not return', async () => {
    const pill = await renderPill();
    await pill.emitEvent(RINGING_CALL);
    await disconnectListener(pill);
    await pill.emitEvent({ event: 'call', state: 'idle' });
    await advanceTime(SETTLE_MS);

    expect(await pill.readHubLabels()).toEqual([]);
  });

  test('a call that is still ringing can be answered again', async () => {
    const pill = await renderPill();
    await pill.emitEvent(RINGING_CALL);
    await disconnectListener(pill);
    await advanceTime(SETTLE_MS);

    expect(queryButton('Answer')).toBeOnTheScreen();
  });

  test('a call that is still ringing does not alert again', async () => {
    const pill = await renderPill();
    await pill.emitEvent(RINGING_CALL);
    await disconnectListener(pill);
    await advanceTime(SETTLE_MS);

    expect(pill.getAlertCount()).toBe(1);
  });

  test('a malformed notification does not discard the rest of the snapshot', async () => {
    const pill = await renderPill();
    await disconnectListener(pill);
    pill.device.postNotification({
      ...buildNotification(),
      ranking: null as never,
    });
    await pill.emitEvent(MESSAGE);
    await advanceTime(SETTLE_MS);

    expect(await pill.readHubLabels()).toEqual(['Ada, Hi, 1 unread']);
  });
});

describe('when the accessibility service reconnects', () => {
  const setOverlayConnected = async (
    { device }: RenderedPill,
    isOverlayConnected: boolean,
  ) => {
    device.setStatus({ isOverlayConnected });
    await flushEvents();
  };

  test('a stop that completes late does not remove the new items', async () => {
    const pill = await renderPill();
    await pill.setSessions({ metadata: { title: 'Low Tide' } });
    jest
      .spyOn(pill.device.dependencies.nativeModules.telecom, 'stopEvents')
      .mockReturnValue(new Promise(resolve => setTimeout(resolve, 100)));

    await setOverlayConnected(pill, false);
    await setOverlayConnected(pill, true);
    await advanceTime(SETTLE_MS);

    expect(getPillLabel()).toBe('Low Tide');
  });

  test('a charge that ended in the meantime is never drawn', async () => {
    const pill = await renderPill();
    await pill.emitEvent({ event: 'battery', level: 50, charging: true });
    await setOverlayConnected(pill, false);
    await pill.emitEvent({ event: 'battery', level: 80, charging: false });
    pill.device.clearRecordedCalls();

    await setOverlayConnected(pill, true);

    expect(getCallArguments(pill.device, 'setWindowLayout')).toEqual([]);
  });
});

describe('when the process restarts with no Activity', () => {
  const restartProcess = ({ device }: RenderedPill) => {
    device.restartProcess();
    screen.unmount();
    device.setStatus({ isActivityResumed: false });
    return renderPill({ device });
  };

  test('music returns', async () => {
    const pill = await renderPill();
    await pill.setSessions({ metadata: { title: 'Low Tide' } });
    await restartProcess(pill);

    expect(getPillLabel()).toBe('Low Tide');
  });

  test('an old message is hub-only', async () => {
    const pill = await renderPill();
    await pill.emitEvent(MESSAGE);
    const restartedPill = await restartProcess(pill);

    expect(screen.queryByTestId('pill')).toBeNull();
    expect(await restartedPill.readHubLabels()).toEqual(['Ada, Hi, 1 unread']);
  });

  test('a new message alerts', async () => {
    const restartedPill = await restartProcess(await renderPill());
    await restartedPill.emitEvent(MESSAGE);

    expect(screen.getByTestId('glow-alert')).toBeOnTheScreen();
  });

  test('the pill works once both services connect late', async () => {
    const pill = await renderPill({
      status: {
        isOverlayConnected: false,
        isListenerConnected: false,
        isActivityResumed: false,
      },
    });
    await pill.setSessions({ metadata: { title: 'Low Tide' } });
    pill.device.setStatus({ isListenerConnected: true });
    pill.device.setStatus({ isOverlayConnected: true });
    await flushEvents();

    expect(getPillLabel()).toBe('Low Tide');
  });

  test('a running timer continues', async () => {
    const pill = await renderPill();
    await pill.dispatch(startTimer({ durationMs: 60_000, label: 'Tea' }));
    await advanceTime(2000);
    await restartProcess(pill);

    expect(getPillLabel()).toContain('0:58');
  });

  test('stored data is unchanged', async () => {
    const pill = await renderPill();
    await pill.dispatch(updateSettings({ theme: 'neon' }));
    const expectedEntries = pill.device.storage.getEntries();
    await restartProcess(pill);

    expect(pill.device.storage.getEntries()).toEqual(expectedEntries);
  });
});

describe('when an event arrives before storage has loaded', () => {
  const renderWithEarlyEvent = async (
    event: DeviceEvent,
    entries = buildStorageEntries(),
  ) => {
    const storage = createFakeStorage(entries);
    const device = createFakeDevice({ storage });
    const { getItem } = storage;
    jest.spyOn(storage, 'getItem').mockImplementationOnce(key => {
      device.emitEvent(event);
      while (device.hasPendingEvents()) {
        device.deliverNextEvent();
      }
      return getItem(key);
    });
    return renderPill({ device });
  };

  test("an allowed app's message is kept", async () => {
    const pill = await renderWithEarlyEvent(MESSAGE);

    expect(await pill.readHubLabels()).toEqual(['Ada, Hi, 1 unread']);
  });

  test('a call can be answered', async () => {
    await renderWithEarlyEvent(RINGING_CALL);

    expect(queryButton('Answer')).toBeOnTheScreen();
  });

  test('a pill that is stored as off never shows', async () => {
    const pill = await renderWithEarlyEvent(
      RINGING_CALL,
      buildStorageEntries([], { pill_settings: { enabled: false } }),
    );

    expect(getCallArguments(pill.device, 'setWindowLayout')).toEqual([]);
    expect(pill.getAlertCount()).toBe(0);
  });

  test('the default battery threshold neither glows nor changes storage', async () => {
    const entries = buildStorageEntries([], {
      pill_settings: { lowBatteryPct: 5 },
    });
    const pill = await renderWithEarlyEvent(
      { event: 'battery', level: 10 },
      entries,
    );

    expect(pill.getAlertCount()).toBe(0);
    expect(pill.device.storage.getEntries()).toEqual(entries);
  });
});
