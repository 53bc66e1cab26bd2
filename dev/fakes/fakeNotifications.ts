import isEqual from 'fast-deep-equal';

import type {
  NotificationRemoval,
  NotificationSnapshot,
  RawNotification,
  Spec,
} from '../../src/shared/native/NativeNotifications';
import { createEventSource } from './eventSource';
import type { FakeContext } from './fakeContext';
import type { FakeServiceStatus } from './fakeServiceStatus';
import {
  appendOwnMessage,
  convertToOngoingCall,
  isClearable,
} from './notificationUpdates';

type ChangeCallback = (notification: RawNotification) => void;

export type NotificationControls = {
  getActiveNotifications(): RawNotification[];
  postNotification(notification: RawNotification): void;
  removeNotification(key: string): void;
};

export type FakeNotifications = {
  module: Spec;
  controls: NotificationControls;
  /** Reports each post and removal, also while the listener is disconnected. */
  onNotificationChanged(callback: ChangeCallback): void;
};

const CALL_INTENT_FIELDS = {
  answer: 'hasAnswerIntent',
  decline: 'hasDeclineIntent',
  hangUp: 'hasHangUpIntent',
} as const;

export const createFakeNotifications = (
  context: FakeContext,
  serviceStatus: FakeServiceStatus,
): FakeNotifications => {
  const events = createEventSource(context, serviceStatus.isListenerConnected);
  const posted = events.createEmitter<RawNotification>();
  const removed = events.createEmitter<NotificationRemoval>();
  const snapshot = events.createEmitter<NotificationSnapshot>();
  const notificationsByKey = new Map<string, RawNotification>();
  const changeCallbacks: ChangeCallback[] = [];
  let enabledPackages: string[] = [];

  const getActiveNotifications = (): RawNotification[] => [
    ...notificationsByKey.values(),
  ];

  const emitSnapshot = (): void =>
    snapshot.emit({ notifications: getActiveNotifications() });

  const postNotification = (notification: RawNotification): void => {
    notificationsByKey.set(notification.key, notification);
    posted.emit(notification);
    changeCallbacks.forEach(callback => callback(notification));
  };

  const removeNotification = (key: string): void => {
    const notification = notificationsByKey.get(key);
    if (notification) {
      notificationsByKey.delete(key);
      removed.emit({ key });
      changeCallbacks.forEach(callback => callback(notification));
    }
  };

  const requireNotification = (key: string): RawNotification => {
    serviceStatus.assertListenerConnected();
    const notification = notificationsByKey.get(key);
    if (!notification) {
      throw new Error('key matches no active notification');
    }
    return notification;
  };

  serviceStatus.onListenerConnected(emitSnapshot);
  context.onProcessDeath(() => {
    enabledPackages = [];
  });

  return {
    module: {
      onNotificationPosted: posted.subscribe,
      onNotificationRemoved: removed.subscribe,
      onSnapshot: snapshot.subscribe,
      startEvents: async () => {
        events.start();
        emitSnapshot();
      },
      stopEvents: async () => events.stop(),
      // The filter is not applied, so that tests exercise the one in TypeScript.
      setEnabledPackages: async packageNames => {
        const sortedNames = [...packageNames].sort();
        if (!isEqual(sortedNames, enabledPackages)) {
          enabledPackages = sortedNames;
          emitSnapshot();
        }
      },
      sendReply: async (key, actionIndex, text) => {
        const notification = requireNotification(key);
        if (!notification.actions[actionIndex]?.hasFreeFormRemoteInput) {
          throw new Error(
            `actionIndex ${actionIndex} has no free-form RemoteInput`,
          );
        }
        postNotification(appendOwnMessage(notification, text));
      },
      sendAction: async (key, actionIndex) => {
        if (!requireNotification(key).actions[actionIndex]) {
          throw new Error(`actionIndex ${actionIndex} is out of range`);
        }
        removeNotification(key);
      },
      sendCallAction: async (key, action) => {
        const notification = requireNotification(key);
        if (!notification[CALL_INTENT_FIELDS[action]]) {
          throw new Error(`The notification has no ${action} intent`);
        }
        if (action === 'answer') {
          postNotification(convertToOngoingCall(notification));
        } else {
          removeNotification(key);
        }
      },
      openNotification: async key => {
        requireNotification(key);
      },
      cancelNotification: async key => {
        if (isClearable(requireNotification(key))) {
          removeNotification(key);
        }
      },
    },
    controls: { getActiveNotifications, postNotification, removeNotification },
    onNotificationChanged: callback => {
      changeCallbacks.push(callback);
    },
  };
};
