import type { RawNotification } from '../../shared/native/NativeNotifications';
import type { TelephonyState } from '../../shared/native/NativeTelecom';
import { createActivityTracker } from '../activities/createActivityTracker';
import { parseCall } from '../calls/parseCall';
import { getImageUri } from '../images/imageUri';
import { createGroupTracker } from '../messages/createGroupTracker';
import { createMessageTracker } from '../messages/createMessageTracker';
import type { OverlayEventListener } from '../overlay/overlayEvents';
import type { Scheduler } from '../scheduler/createScheduler';
import type { Logger } from '../services/createLogger';
import {
  classifyNotification,
  type NotificationKind,
} from './classifyNotification';
import {
  type ActiveNotification,
  createNotificationIndex,
} from './createNotificationIndex';

/** Where a notification came from. Only a `post` can alert. */
export type NotificationOrigin = 'post' | 'snapshot';

/** Classifies each notification again on every post, and routes it to the handler of its kind. */
export type NotificationTracker = {
  applyPost(raw: RawNotification): void;
  applyRemoval(key: string): void;
  applySnapshot(notifications: RawNotification[]): void;
  applyTelephonyState(state: TelephonyState): void;
  /** Throws when key is not active. */
  getNotification(key: string): ActiveNotification;
  /** Changes whenever the content of the message changes. */
  getMessageFingerprint(key: string): string | undefined;
  /** Hides the item locally, since a listener cannot cancel every notification. */
  dismissItem(key: string): void;
};

type KindHandler = (raw: RawNotification, origin: NotificationOrigin) => void;

// A chat whose key becomes the summary is about to be posted under another key, and must not
// count as new there.
const canKeepItem = (
  previousKind: NotificationKind,
  kind: NotificationKind,
): boolean =>
  previousKind === kind || (previousKind === 'message' && kind === 'summary');

export const createNotificationTracker = (
  emitEvent: OverlayEventListener,
  scheduler: Scheduler,
  logger: Logger,
): NotificationTracker => {
  const index = createNotificationIndex();
  const messageTracker = createMessageTracker(emitEvent);
  const groupTracker = createGroupTracker(index, messageTracker, scheduler);
  const activityTracker = createActivityTracker(emitEvent, scheduler);
  let telephonyState: TelephonyState = { isRinging: false };

  const emitCall: KindHandler = (raw, origin) =>
    emitEvent({
      event: 'call',
      ...parseCall(raw, telephonyState),
      isNew: origin === 'post',
    });

  const handlers: Record<NotificationKind, KindHandler | null> = {
    message: groupTracker.applyChild,
    summary: groupTracker.applySummary,
    activity: activityTracker.applyUpdate,
    call: emitCall,
    mediaArt: raw =>
      emitEvent({
        event: 'media_art',
        key: raw.key,
        package: raw.packageName,
        artUri: getImageUri(raw.largeIcon),
      }),
    hidden: null,
  };

  const applyRemoval = (key: string): void => {
    index.deleteNotification(key);
    messageTracker.deleteEntry(key);
    activityTracker.deleteEntry(key);
    emitEvent({ event: 'notification_removed', key });
  };

  const applyNotification: KindHandler = (raw, origin) => {
    // One malformed notification must not discard the rest of a snapshot.
    try {
      const kind = classifyNotification(raw);
      const previous = index.notificationsByKey.get(raw.key);
      if (previous && !canKeepItem(previous.kind, kind)) {
        applyRemoval(raw.key);
      }
      index.setNotification({ raw, kind });
      // The end of a suspension posts the app's old notifications again.
      const wasSuspended = previous?.raw.ranking.isSuspended;
      handlers[kind]?.(raw, wasSuspended ? 'snapshot' : origin);
    } catch (error) {
      logger.logError('applyNotification', error);
    }
  };

  return {
    applyPost: raw => applyNotification(raw, 'post'),
    applyRemoval,
    applySnapshot: notifications => {
      const snapshotKeys = new Set(notifications.map(raw => raw.key));
      [...index.notificationsByKey.keys()]
        .filter(key => !snapshotKeys.has(key))
        .forEach(applyRemoval);
      // Newest first, so that the store can skip the messages beyond the hub's limit.
      [...notifications]
        .sort((a, b) => b.postTimeMs - a.postTimeMs)
        .forEach(raw => applyNotification(raw, 'snapshot'));
    },
    applyTelephonyState: state => {
      telephonyState = state;
      index.notificationsByKey.forEach(({ raw, kind }) => {
        if (kind === 'call') {
          emitCall(raw, 'post');
        }
      });
    },
    getNotification: key => {
      const notification = index.notificationsByKey.get(key);
      if (notification === undefined) {
        // The value is left out, because a key can contain a phone number.
        throw new Error('key does not identify an active notification');
      }
      return notification;
    },
    getMessageFingerprint: messageTracker.getFingerprint,
    dismissItem: key => {
      messageTracker.dismissEntry(key);
      activityTracker.dismissEntry(key);
    },
  };
};
