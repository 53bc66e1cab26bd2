import { screen } from '@testing-library/react-native';

import { NotificationFlag, NotificationTemplate } from '../../dev/builders';
import {
  advanceTime,
  getHubLabels,
  openHub,
  swipeHubRow,
} from '../../dev/testing';
import { getPillLabel, renderPill, SETTLE_MS } from '../support/renderPill';

const { AUTO_CANCEL, FOREGROUND_SERVICE, INSISTENT, ONGOING } =
  NotificationFlag;

describe('osmand-navigation-updates', () => {
  const route = {
    key: 'route',
    category: 'navigation',
    flags: ONGOING,
    template: NotificationTemplate.BIG_TEXT,
    title: '300 m • Turn left',
    bigText: 'Mill Road\n12 min',
    actions: [{ title: 'Stop' }, { title: 'Pause' }],
  };

  test.each([
    ['running', ONGOING],
    ['paused', 0],
  ])('does not displace music while %s', async (_state, flags) => {
    const pill = await renderPill();
    await pill.setSessions({ metadata: { title: 'Low Tide' } });
    await pill.postNotification({ ...route, flags });

    expect(getPillLabel()).toBe('Low Tide');
    expect(screen.getByTestId('pill-secondary')).toBeOnTheScreen();
  });

  test('updates in place without an alert', async () => {
    const pill = await renderPill();
    await pill.postNotification(route);
    await pill.postNotification({ ...route, title: '200 m • Turn left' });
    await advanceTime(SETTLE_MS);

    expect(await pill.readHubLabels()).toEqual([
      '200 m • Turn left, Mill Road 12 min',
    ]);
    expect(pill.getAlertCount()).toBe(0);
  });

  test('the wearable copy adds no item', async () => {
    const pill = await renderPill();
    await pill.postNotification(route);
    await pill.postNotification({ ...route, key: 'wearable', flags: 0 });

    expect(await pill.readHubLabels()).toHaveLength(1);
  });

  test('the wearable copy does not replace a dismissed route', async () => {
    const pill = await renderPill();
    await pill.postNotification(route);
    await pill.postNotification({ ...route, key: 'wearable', flags: 0 });
    await openHub();
    await swipeHubRow('route');

    expect(getHubLabels()).toEqual([]);
  });
});

describe('download-progress-key-change', () => {
  const download = {
    key: 'active',
    category: 'progress',
    flags: ONGOING,
    title: 'atlas.pdf',
    progress: 42,
    progressMax: 100,
  };

  test.each([
    ['determinate', {}],
    ['indeterminate', { progressIndeterminate: true }],
    ['paused', { flags: 0, progress: 0, progressMax: 0 }],
  ])('%s progress does not alert', async (_name, fields) => {
    const pill = await renderPill();
    await pill.postNotification({ ...download, progress: 10 });
    await pill.postNotification({ ...download, ...fields });
    await advanceTime(SETTLE_MS);

    expect(pill.getAlertCount()).toBe(0);
  });

  test('completion under a new key leaves one item and alerts once', async () => {
    const pill = await renderPill();
    await pill.postNotification(download);
    await pill.postNotification({ ...download, progress: 99 });
    await pill.removeNotification('active');
    await pill.postNotification({
      category: 'status',
      flags: AUTO_CANCEL,
      title: 'Finished',
      text: 'atlas.pdf',
    });
    await advanceTime(SETTLE_MS);

    expect(await pill.readHubLabels()).toEqual([
      'Finished, atlas.pdf, 1 unread',
    ]);
    expect(pill.getAlertCount()).toBe(1);
  });

  test('a finished download that keeps its full bar leaves the pill', async () => {
    const pill = await renderPill();
    await pill.postNotification(download);
    await pill.postNotification({
      ...download,
      flags: AUTO_CANCEL,
      progress: 100,
    });
    await advanceTime(SETTLE_MS);

    expect(await pill.readHubLabels()).toEqual([]);
  });

  test('twenty downloads leave room for a message', async () => {
    const pill = await renderPill();
    for (let index = 0; index < 20; index += 1) {
      await pill.postNotification({ ...download, key: `download-${index}` });
    }
    await pill.postNotification({ title: 'Ada', text: 'Hi' });

    expect(getPillLabel()).toBe('Ada, Hi, 1 unread');
  });
});

describe('clock-app-timer', () => {
  test('ignores the ticks of a running timer', async () => {
    const pill = await renderPill();
    await pill.postNotification({
      flags: ONGOING + FOREGROUND_SERVICE,
      title: '04:59',
    });
    await pill.postNotification({
      flags: ONGOING + FOREGROUND_SERVICE,
      title: '04:58',
    });

    expect(await pill.readHubLabels()).toEqual([]);
  });

  test('shows a finished timer once', async () => {
    const pill = await renderPill();
    const timer = {
      category: 'event',
      flags: INSISTENT,
      title: 'Timer',
      text: 'Time expired',
    };
    await pill.postNotification(timer);
    await advanceTime(SETTLE_MS);
    await pill.postNotification(timer);

    expect(await pill.readHubLabels()).toEqual([
      'Timer, Time expired, 1 unread',
    ]);
    expect(pill.getAlertCount()).toBe(1);
  });

  test('shows no blank item for a paused stopwatch with a custom view', async () => {
    const pill = await renderPill();
    await pill.postNotification({
      flags: AUTO_CANCEL,
      template: 'android.app.Notification$DecoratedCustomViewStyle',
      actions: [{ title: 'Start' }, { title: 'Reset' }],
    });

    expect(await pill.readHubLabels()).toEqual([]);
  });
});

describe('home-assistant-progress-style', () => {
  const update = {
    key: 'washer',
    flags: ONGOING,
    template: NotificationTemplate.PROGRESS,
    requestPromotedOngoing: true,
    title: 'Washer',
  };

  test.each([
    NotificationTemplate.PROGRESS,
    'android.app.Notification$UnknownStyle',
  ])('shows the short text for %s', async template => {
    const pill = await renderPill();
    await pill.postNotification({
      ...update,
      template,
      shortCriticalText: '12 min',
    });

    expect(getPillLabel()).toBe('Washer, 12 min');
  });

  test('sorts a countdown by its post time, not its future end', async () => {
    const pill = await renderPill();
    await pill.postNotification({
      ...update,
      showChronometer: true,
      chronometerCountDown: true,
      eventTimeMs: Date.now() + 720_000,
    });
    await advanceTime(1000);
    await pill.postNotification({ title: 'Ada', text: 'Hi' });

    expect(await pill.readHubLabels()).toEqual([
      'Ada, Hi, 1 unread',
      'Washer, 11:59',
    ]);
  });
});

describe('systemui-duplicate-status', () => {
  const packageName = 'com.android.systemui';

  test('the low-battery notice adds no glow to that of the battery item', async () => {
    const pill = await renderPill({ allowedPackages: [packageName] });
    for (const level of [15, 14]) {
      await pill.emitEvent({ event: 'battery', level });
      await pill.postNotification({
        packageName,
        title: `${level}% remaining`,
      });
      await advanceTime(SETTLE_MS);
    }

    expect(pill.getAlertCount()).toBe(1);
    expect(await pill.readHubLabels()).toHaveLength(1);
  });

  test('ignores the playback notice', async () => {
    const pill = await renderPill({ allowedPackages: [packageName] });
    await pill.postNotification({
      packageName,
      channelId: 'MediaOngoingActivity',
      title: 'Low Tide',
    });

    expect(await pill.readHubLabels()).toEqual([]);
  });
});
