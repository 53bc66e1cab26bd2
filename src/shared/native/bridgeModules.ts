import type { Spec as AppsModule } from './NativeApps';
import type { Spec as BatteryModule } from './NativeBattery';
import type { Spec as DeviceModule } from './NativeDevice';
import type { Spec as ImagesModule } from './NativeImages';
import type { Spec as MediaSessionsModule } from './NativeMediaSessions';
import type { Spec as NotificationsModule } from './NativeNotifications';
import type { Spec as OverlayWindowModule } from './NativeOverlayWindow';
import type { Spec as SchedulerModule } from './NativeScheduler';
import type { Spec as ServiceStatusModule } from './NativeServiceStatus';
import type { Spec as TelecomModule } from './NativeTelecom';
import type { Spec as TimerAlarmModule } from './NativeTimerAlarm';

export type BridgeModules = {
  apps: AppsModule;
  battery: BatteryModule;
  device: DeviceModule;
  images: ImagesModule;
  mediaSessions: MediaSessionsModule;
  notifications: NotificationsModule;
  overlayWindow: OverlayWindowModule;
  scheduler: SchedulerModule;
  serviceStatus: ServiceStatusModule;
  telecom: TelecomModule;
  timerAlarm: TimerAlarmModule;
};
