import type { RawNotification } from '../../shared/native/NativeNotifications';
import type { NotificationOrigin } from '../notifications/createNotificationTracker';
import { hasFlag } from '../notifications/notificationFields';
import type {
  Message,
  MessageArrival,
  OverlayEventListener,
} from '../overlay/overlayEvents';
import { isAnswered, parseMessage } from './parseMessage';

type Entry = {
  message: Message;
  arrival: MessageArrival;
  fingerprint: string;
  isDismissed: boolean;
};

/** Tells new content from reposts, for every active message and not only those in the hub. */
export type MessageTracker = {
  /** Returns whether the content is new. */
  applyMessage(
    raw: RawNotification,
    context: { origin: NotificationOrigin; isSilent: boolean },
  ): boolean;
  /** Emits the message again, as new and not silent. */
  alertEntry(key: string): void;
  /** Hides the message until its content changes. */
  dismissEntry(key: string): void;
  deleteEntry(key: string): void;
  getFingerprint(key: string): string | undefined;
};

// Timestamps and ONLY_ALERT_ONCE are left out, because apps set both unreliably.
const createFingerprint = (raw: RawNotification, message: Message): string =>
  JSON.stringify([
    message.package,
    message.title,
    message.senderName,
    message.expandedText,
    message.unread,
    raw.messages.map(entry => entry.text),
  ]);

// A chat can move to another key, and a summary can precede its identical child. Any other
// notification that equals an earlier one is a separate event, such as a second missed call.
const canChangeKey = (raw: RawNotification, message: Message): boolean =>
  hasFlag(raw, 'groupSummary') ||
  (raw.messages.length > 0 &&
    message.title !== message.appLabel &&
    raw.category !== 'missed_call');

export const createMessageTracker = (
  emitEvent: OverlayEventListener,
): MessageTracker => {
  const entriesByKey = new Map<string, Entry>();
  const keysByFingerprint = new Map<string, string>();

  const emitEntry = ({ message, arrival, isDismissed }: Entry): void =>
    emitEvent(
      isDismissed
        ? { event: 'notification_removed', key: message.key }
        : { event: 'notification_posted', ...message, arrival },
    );

  const deleteEntry = (key: string): void => {
    const entry = entriesByKey.get(key);
    if (entry && keysByFingerprint.get(entry.fingerprint) === key) {
      keysByFingerprint.delete(entry.fingerprint);
    }
    entriesByKey.delete(key);
  };

  return {
    applyMessage: (raw, { origin, isSilent }) => {
      const message = parseMessage(raw);
      const fingerprint = createFingerprint(raw, message);
      const previous = entriesByKey.get(raw.key);
      const isRepost = previous?.fingerprint === fingerprint;
      const duplicateOfKey = previous
        ? null
        : (keysByFingerprint.get(fingerprint) ?? null);
      const isNew = origin === 'post' && !isRepost && duplicateOfKey === null;
      const original = isRepost
        ? previous
        : entriesByKey.get(duplicateOfKey ?? '');
      const entry: Entry = {
        message: original
          ? { ...message, postedAt: original.message.postedAt }
          : message,
        arrival: {
          isNew,
          isSilent,
          duplicateOfKey,
          eventTimeMs: raw.eventTimeMs,
        },
        fingerprint,
        isDismissed: isRepost ? previous.isDismissed : isAnswered(raw),
      };

      deleteEntry(raw.key);
      entriesByKey.set(raw.key, entry);
      if (canChangeKey(raw, message)) {
        keysByFingerprint.set(fingerprint, raw.key);
      }
      emitEntry(entry);
      return isNew;
    },
    alertEntry: key => {
      const entry = entriesByKey.get(key);
      if (entry) {
        entry.arrival = { ...entry.arrival, isNew: true, isSilent: false };
        emitEntry(entry);
      }
    },
    dismissEntry: key => {
      const entry = entriesByKey.get(key);
      if (entry && !entry.isDismissed) {
        entry.isDismissed = true;
        emitEntry(entry);
      }
    },
    deleteEntry,
    getFingerprint: key => entriesByKey.get(key)?.fingerprint,
  };
};
