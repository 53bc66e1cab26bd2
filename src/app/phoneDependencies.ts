import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { PermissionsAndroid } from 'react-native';
import type DeviceInfo from 'react-native-device-info';
import { trigger } from 'react-native-haptic-feedback';
import { getLocales, uses24HourClock } from 'react-native-localize';

import type {
  AppDependencies,
  PermissionResult,
} from '../features/services/dependencies';
import NativeApps from '../shared/native/NativeApps';
import NativeBattery from '../shared/native/NativeBattery';
import NativeDevice from '../shared/native/NativeDevice';
import NativeImages from '../shared/native/NativeImages';
import NativeMediaSessions from '../shared/native/NativeMediaSessions';
import NativeNotifications from '../shared/native/NativeNotifications';
import NativeOverlayWindow from '../shared/native/NativeOverlayWindow';
import NativeScheduler from '../shared/native/NativeScheduler';
import NativeServiceStatus from '../shared/native/NativeServiceStatus';
import NativeTelecom from '../shared/native/NativeTelecom';
import NativeTimerAlarm from '../shared/native/NativeTimerAlarm';
import VisualizerNativeComponent from '../shared/native/VisualizerNativeComponent';

const requestPhonePermission = async (): Promise<PermissionResult> => {
  const { PERMISSIONS, RESULTS } = PermissionsAndroid;
  const results = Object.values(
    await PermissionsAndroid.requestMultiple([
      PERMISSIONS.ANSWER_PHONE_CALLS,
      PERMISSIONS.READ_PHONE_STATE,
    ]),
  );
  if (results.every(result => result === RESULTS.GRANTED)) {
    return 'granted';
  }
  return results.includes(RESULTS.NEVER_ASK_AGAIN) ? 'blocked' : 'denied';
};

// Loaded on first use, because its native module registers battery and headphone receivers.
const loadDeviceInfo = (): typeof DeviceInfo =>
  require('react-native-device-info').default;

export const phoneDependencies: AppDependencies = {
  nativeModules: {
    apps: NativeApps,
    battery: NativeBattery,
    device: NativeDevice,
    images: NativeImages,
    mediaSessions: NativeMediaSessions,
    notifications: NativeNotifications,
    overlayWindow: NativeOverlayWindow,
    scheduler: NativeScheduler,
    serviceStatus: NativeServiceStatus,
    telecom: NativeTelecom,
    timerAlarm: NativeTimerAlarm,
  },
  storage: createAsyncStorage('lozenge'),
  haptics: { trigger: type => trigger(type) },
  deviceInfo: {
    getVersion: () => loadDeviceInfo().getVersion(),
    getBatteryLevel: () => loadDeviceInfo().getBatteryLevel(),
    isBatteryCharging: () => loadDeviceInfo().isBatteryCharging(),
  },
  localize: { getLocales, uses24HourClock },
  requestPhonePermission,
  // eslint-disable-next-line no-console -- The logger's only output; it goes to logcat.
  writeLog: line => console.warn(line),
  OverlayVisualizer: VisualizerNativeComponent,
};
