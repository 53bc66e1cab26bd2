import isEqual from 'fast-deep-equal';

import type {
  RawServiceStatus,
  Spec,
} from '../../src/shared/native/NativeServiceStatus';
import { applyOverrides } from '../builders/deepPartial';
import { createEventSource } from './eventSource';
import type { FakeContext } from './fakeContext';

export type SettingsPage = Parameters<Spec['openSettingsPage']>[0];

export type ServiceStatusControls = {
  getStatus(): RawServiceStatus;
  /** A service connects and disconnects with its permission, unless changes sets both. */
  setStatus(changes: Partial<RawServiceStatus>): void;
  /** The system page that covers the Activity until it resumes. */
  getOpenSettingsPage(): SettingsPage | null;
  /** Makes requestListenerRebind resolve without connecting the listener. */
  setIgnoresRebindRequests(isIgnored: boolean): void;
};

export type FakeServiceStatus = {
  module: Spec;
  controls: ServiceStatusControls;
  isListenerConnected(): boolean;
  assertListenerConnected(): void;
  onListenerConnected(callback: () => void): void;
};

const DEFAULT_STATUS: RawServiceStatus = {
  isAccessibilityGranted: true,
  isOverlayConnected: true,
  isNotificationAccessGranted: true,
  isListenerConnected: true,
  isPhoneGranted: true,
  isActivityResumed: true,
};

export const NO_PERMISSIONS: Partial<RawServiceStatus> = {
  isAccessibilityGranted: false,
  isNotificationAccessGranted: false,
  isPhoneGranted: false,
};

const mergeStatus = (
  status: RawServiceStatus,
  changes: Partial<RawServiceStatus>,
): RawServiceStatus =>
  applyOverrides(status, {
    isOverlayConnected: changes.isAccessibilityGranted,
    isListenerConnected: changes.isNotificationAccessGranted,
    ...changes,
  });

export const createFakeServiceStatus = (
  context: FakeContext,
  initialStatus: Partial<RawServiceStatus> = {},
): FakeServiceStatus => {
  const events = createEventSource(context);
  const statusChanged = events.createEmitter<RawServiceStatus>();
  const connectionCallbacks: (() => void)[] = [];
  let status = mergeStatus(DEFAULT_STATUS, initialStatus);
  let openPage: SettingsPage | null = null;
  let ignoresRebindRequests = false;

  const setStatus = (changes: Partial<RawServiceStatus>): void => {
    const previousStatus = status;
    status = mergeStatus(status, changes);
    if (status.isActivityResumed) {
      openPage = null;
    }
    if (!isEqual(status, previousStatus)) {
      statusChanged.emit(status);
    }
    if (status.isListenerConnected && !previousStatus.isListenerConnected) {
      connectionCallbacks.forEach(callback => callback());
    }
    context.notifyChange();
  };

  return {
    module: {
      onStatusChanged: statusChanged.subscribe,
      startEvents: async () => {
        events.start();
        statusChanged.emit(status);
      },
      getStatus: async () => status,
      openSettingsPage: async page => {
        openPage = page;
        setStatus({ isActivityResumed: false });
      },
      requestListenerRebind: async () => {
        if (status.isNotificationAccessGranted && !ignoresRebindRequests) {
          setStatus({ isListenerConnected: true });
        }
      },
    },
    controls: {
      getStatus: () => status,
      setStatus,
      getOpenSettingsPage: () => openPage,
      setIgnoresRebindRequests: isIgnored => {
        ignoresRebindRequests = isIgnored;
      },
    },
    isListenerConnected: () => status.isListenerConnected,
    assertListenerConnected: () => {
      if (!status.isListenerConnected) {
        throw new Error('The notification listener is not connected');
      }
    },
    onListenerConnected: callback => {
      connectionCallbacks.push(callback);
    },
  };
};
