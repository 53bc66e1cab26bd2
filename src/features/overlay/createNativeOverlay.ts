import type { CodegenTypes } from 'react-native';

import type { BridgeModules } from '../../shared/native/bridgeModules';
import { parseBattery } from '../battery/parseBattery';
import { createCallCommands } from '../calls/createCallCommands';
import { createSessionTracker } from '../media/createSessionTracker';
import { createNotificationCommands } from '../notifications/createNotificationCommands';
import { createNotificationTracker } from '../notifications/createNotificationTracker';
import type { Scheduler } from '../scheduler/createScheduler';
import type { Logger } from '../services/createLogger';
import { parseServiceStatus } from '../status/parseServiceStatus';
import { getFinishTimeMs } from '../timers/timerItem';
import type { NativeOverlay } from './NativeOverlay';
import type { OverlayEvent, OverlayEventListener } from './overlayEvents';

export const createNativeOverlay = (
  modules: BridgeModules,
  scheduler: Scheduler,
  logger: Logger,
): NativeOverlay => {
  const {
    apps,
    battery,
    device,
    mediaSessions,
    notifications,
    overlayWindow,
    serviceStatus,
    telecom,
    timerAlarm,
  } = modules;
  const deviceModules = [serviceStatus, device, overlayWindow, timerAlarm];
  const contentModules = [telecom, notifications, mediaSessions, battery];
  let isStarted = false;

  const listeners: OverlayEventListener[] = [];
  const emitEvent = (event: OverlayEvent): void =>
    listeners.forEach(listener => listener(event));

  const notificationTracker = createNotificationTracker(
    emitEvent,
    scheduler,
    logger,
  );
  const sessionTracker = createSessionTracker(emitEvent);

  const removeAllContent = (): void => {
    notificationTracker.applySnapshot([]);
    sessionTracker.applySessions([]);
  };

  const addListener = <Payload>(
    emitter: CodegenTypes.EventEmitter<Payload>,
    listener: (payload: Payload) => void,
  ): void => {
    emitter(payload => {
      try {
        listener(payload);
      } catch (error) {
        logger.logError('handleNativeEvent', error);
      }
    });
  };

  addListener(
    notifications.onNotificationPosted,
    notificationTracker.applyPost,
  );
  addListener(notifications.onNotificationRemoved, ({ key }) =>
    notificationTracker.applyRemoval(key),
  );
  addListener(notifications.onSnapshot, snapshot =>
    notificationTracker.applySnapshot(snapshot.notifications),
  );
  addListener(
    telecom.onTelephonyStateChanged,
    notificationTracker.applyTelephonyState,
  );
  addListener(mediaSessions.onSessionsChanged, ({ sessions }) =>
    sessionTracker.applySessions(sessions),
  );
  addListener(battery.onBatteryChanged, rawBattery =>
    emitEvent({ event: 'battery', ...parseBattery(rawBattery) }),
  );
  addListener(serviceStatus.onStatusChanged, rawStatus => {
    const status = parseServiceStatus(rawStatus);
    emitEvent({ event: 'service_status', ...status });
    if (!status.listener) {
      removeAllContent();
    }
  });
  addListener(device.onDeviceStateChanged, state =>
    emitEvent({ event: 'device_state', ...state }),
  );
  addListener(device.onUnlock, () => emitEvent({ event: 'unlock' }));
  addListener(device.onLocaleChanged, () =>
    emitEvent({ event: 'locale_changed' }),
  );
  addListener(overlayWindow.onOutsideTap, () =>
    emitEvent({ event: 'outside_tap' }),
  );
  addListener(overlayWindow.onBackPress, () =>
    emitEvent({ event: 'back_press' }),
  );
  addListener(timerAlarm.onAlarm, ({ timerId }) =>
    emitEvent({ event: 'timer_alarm', timerId }),
  );

  return {
    subscribe: listener => {
      listeners.push(listener);
    },
    connect: async () => {
      await Promise.all(deviceModules.map(module => module.startEvents()));
    },
    start: async () => {
      isStarted = true;
      await Promise.all(contentModules.map(module => module.startEvents()));
    },
    stop: async () => {
      isStarted = false;
      await Promise.all(contentModules.map(module => module.stopEvents()));
      // A later start can have delivered its snapshot while one module was still stopping.
      if (!isStarted) {
        removeAllContent();
        emitEvent({ event: 'battery_removed' });
      }
    },
    applySettings: ({ enabledPackageNames }) =>
      notifications.setEnabledPackages(enabledPackageNames),

    getStatus: async () => parseServiceStatus(await serviceStatus.getStatus()),
    openAccessibilitySettings: () =>
      serviceStatus.openSettingsPage('accessibility'),
    openNotificationAccess: () =>
      serviceStatus.openSettingsPage('notificationAccess'),
    openAppDetails: () => serviceStatus.openSettingsPage('appDetails'),
    openBatteryOptimization: () =>
      serviceStatus.openSettingsPage('batteryOptimization'),
    requestListenerRebind: () => serviceStatus.requestListenerRebind(),

    listInstalledApps: () => apps.listInstalledApps(),
    launchApp: packageName => apps.launchApp(packageName),
    openAppNotificationSettings: packageName =>
      apps.openAppNotificationSettings(packageName),

    ...createNotificationCommands(notifications, notificationTracker, logger),
    ...createCallCommands(modules, notificationTracker),

    sendMediaCommand: (sessionId, command) =>
      mediaSessions.sendMediaCommand(sessionId, command),
    seekTo: (sessionId, positionMs) =>
      mediaSessions.seekTo(sessionId, positionMs),
    setStreamVolume: level => mediaSessions.setStreamVolume(level),
    setSessionVolume: (sessionId, level) =>
      mediaSessions.setSessionVolume(sessionId, level),
    openMediaSession: sessionId => mediaSessions.openSession(sessionId),

    scheduleTimerAlarm: timer =>
      timerAlarm.scheduleAlarm(timer.id, getFinishTimeMs(timer)),
    cancelTimerAlarm: () => timerAlarm.cancelAlarm(),

    getSystemInfo: () => device.getSystemInfo(),
  };
};
