import type { CodegenTypes, TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

/** A service can be granted yet disconnected, for example after the system kills the process. */
export type RawServiceStatus = {
  isAccessibilityGranted: boolean;
  /** The accessibility service is bound and its window is attached. */
  isOverlayConnected: boolean;
  isNotificationAccessGranted: boolean;
  isListenerConnected: boolean;
  /** ANSWER_PHONE_CALLS and READ_PHONE_STATE. */
  isPhoneGranted: boolean;
  /** Replaces AppState, which also reports the overlay's frame leases as "active". */
  isActivityResumed: boolean;
};

export interface Spec extends TurboModule {
  /** Re-read when a service binds or unbinds and when the Activity resumes or pauses. */
  readonly onStatusChanged: CodegenTypes.EventEmitter<RawServiceStatus>;

  /** Emits the current status. */
  startEvents(): Promise<void>;
  getStatus(): Promise<RawServiceStatus>;
  openSettingsPage(
    page:
      | 'accessibility'
      | 'notificationAccess'
      | 'appDetails'
      | 'batteryOptimization',
  ): Promise<void>;
  requestListenerRebind(): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('LozengeServiceStatus');
