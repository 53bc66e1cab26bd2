import type { BridgeModules } from '../../src/shared/native/bridgeModules';
import type { InstalledApp } from '../../src/shared/native/NativeApps';
import type { RawBattery } from '../../src/shared/native/NativeBattery';
import type { DeviceState } from '../../src/shared/native/NativeDevice';
import type { RawServiceStatus } from '../../src/shared/native/NativeServiceStatus';
import type { DeepPartial } from '../builders/deepPartial';
import { type AppsControls, createFakeApps } from './fakeApps';
import { type BatteryControls, createFakeBattery } from './fakeBattery';
import type { FakeContext } from './fakeContext';
import {
  createFakeDeviceState,
  type DeviceStateControls,
} from './fakeDeviceState';
import { createFakeImages } from './fakeImages';
import {
  createFakeMediaSessions,
  type MediaControls,
} from './fakeMediaSessions';
import {
  createFakeNotifications,
  type NotificationControls,
} from './fakeNotifications';
import {
  createFakeOverlayWindow,
  type OverlayWindowControls,
} from './fakeOverlayWindow';
import { createFakeScheduler, type SchedulerControls } from './fakeScheduler';
import {
  createFakeServiceStatus,
  type ServiceStatusControls,
} from './fakeServiceStatus';
import { createFakeTelecom, type TelecomControls } from './fakeTelecom';
import {
  createFakeTimerAlarm,
  type TimerAlarmControls,
} from './fakeTimerAlarm';

export type InitialDeviceValues = {
  status?: Partial<RawServiceStatus>;
  deviceState?: DeepPartial<DeviceState>;
  battery?: Partial<RawBattery>;
  installedApps?: InstalledApp[];
  language?: string;
};

export type ModuleControls = AppsControls &
  BatteryControls &
  DeviceStateControls &
  MediaControls &
  NotificationControls &
  OverlayWindowControls &
  SchedulerControls &
  ServiceStatusControls &
  TelecomControls &
  TimerAlarmControls;

export const createFakeModules = (
  context: FakeContext,
  initialValues: InitialDeviceValues,
): { modules: BridgeModules; controls: ModuleControls } => {
  const apps = createFakeApps(initialValues.installedApps);
  const battery = createFakeBattery(context, initialValues.battery);
  const device = createFakeDeviceState(
    context,
    initialValues.deviceState,
    initialValues.language,
  );
  const serviceStatus = createFakeServiceStatus(context, initialValues.status);
  // In this order, a connecting listener emits its snapshot before the media sessions.
  const notifications = createFakeNotifications(context, serviceStatus);
  const mediaSessions = createFakeMediaSessions(context, serviceStatus);
  const overlayWindow = createFakeOverlayWindow(context);
  const scheduler = createFakeScheduler(context);
  const telecom = createFakeTelecom(context, serviceStatus, notifications);
  const timerAlarm = createFakeTimerAlarm(context);

  return {
    modules: {
      apps: apps.module,
      battery: battery.module,
      device: device.module,
      images: createFakeImages(apps),
      mediaSessions: mediaSessions.module,
      notifications: notifications.module,
      overlayWindow: overlayWindow.module,
      scheduler: scheduler.module,
      serviceStatus: serviceStatus.module,
      telecom: telecom.module,
      timerAlarm: timerAlarm.module,
    },
    controls: {
      ...apps.controls,
      ...battery.controls,
      ...device.controls,
      ...mediaSessions.controls,
      ...notifications.controls,
      ...overlayWindow.controls,
      ...scheduler.controls,
      ...serviceStatus.controls,
      ...telecom.controls,
      ...timerAlarm.controls,
    },
  };
};
