import type { ComponentType } from 'react';

import type { BridgeModules } from '../../shared/native/bridgeModules';
import type { VisualizerProps } from '../../shared/native/VisualizerNativeComponent';

export type KeyValueStorage = {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
};

export type Haptics = {
  trigger(type: 'impactLight' | 'notificationSuccess'): void;
};

export type DeviceInfo = {
  getVersion(): string;
  /** 0 to 1; -1 when unknown. */
  getBatteryLevel(): Promise<number>;
  isBatteryCharging(): Promise<boolean>;
};

type Localize = {
  /** The system's languages, in order of preference. */
  getLocales(): { languageCode: string }[];
  uses24HourClock(): boolean;
};

/** `blocked` means that Android no longer shows the dialog. */
export type PermissionResult = 'granted' | 'denied' | 'blocked';

/** Everything that reaches outside JavaScript. Each entry point passes its own to createApp. */
export type AppDependencies = {
  nativeModules: BridgeModules;
  storage: KeyValueStorage;
  haptics: Haptics;
  deviceInfo: DeviceInfo;
  localize: Localize;
  requestPhonePermission(): Promise<PermissionResult>;
  /** Writes one line to the local log. */
  writeLog(line: string): void;
  OverlayVisualizer: ComponentType<VisualizerProps>;
};
