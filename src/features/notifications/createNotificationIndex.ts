import type { RawNotification } from '../../shared/native/NativeNotifications';
import type { NotificationKind } from './classifyNotification';
import { hasFlag } from './notificationFields';

export type ActiveNotification = {
  raw: RawNotification;
  kind: NotificationKind;
};

/** The active notifications. Every operation takes constant time. */
export type NotificationIndex = {
  notificationsByKey: ReadonlyMap<string, ActiveNotification>;
  setNotification(notification: ActiveNotification): void;
  deleteNotification(key: string): void;
  getSummary(groupKey: string): RawNotification | undefined;
  hasChildren(groupKey: string): boolean;
};

// A summary never stands for a service notice that shares its group.
const isServiceNotice = ({ raw, kind }: ActiveNotification): boolean =>
  kind === 'hidden' && hasFlag(raw, 'foregroundService');

export const createNotificationIndex = (): NotificationIndex => {
  const notificationsByKey = new Map<string, ActiveNotification>();
  const summariesByGroup = new Map<string, RawNotification>();
  const childKeysByGroup = new Map<string, Set<string>>();

  const deleteNotification = (key: string): void => {
    const groupKey = notificationsByKey.get(key)?.raw.groupKey;
    if (groupKey === undefined) {
      return;
    }
    notificationsByKey.delete(key);
    if (summariesByGroup.get(groupKey)?.key === key) {
      summariesByGroup.delete(groupKey);
    }
    const childKeys = childKeysByGroup.get(groupKey);
    childKeys?.delete(key);
    if (childKeys?.size === 0) {
      childKeysByGroup.delete(groupKey);
    }
  };

  const setNotification = (notification: ActiveNotification): void => {
    const { raw } = notification;
    deleteNotification(raw.key);
    notificationsByKey.set(raw.key, notification);
    if (hasFlag(raw, 'groupSummary')) {
      summariesByGroup.set(raw.groupKey, raw);
    } else if (!isServiceNotice(notification)) {
      const childKeys = childKeysByGroup.get(raw.groupKey) ?? new Set();
      childKeysByGroup.set(raw.groupKey, childKeys.add(raw.key));
    }
  };

  return {
    notificationsByKey,
    setNotification,
    deleteNotification,
    getSummary: groupKey => summariesByGroup.get(groupKey),
    hasChildren: groupKey => childKeysByGroup.has(groupKey),
  };
};
