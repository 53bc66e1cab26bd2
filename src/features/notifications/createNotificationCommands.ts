import type { BridgeModules } from '../../shared/native/bridgeModules';
import type { NativeOverlay } from '../overlay/NativeOverlay';
import type { Logger } from '../services/createLogger';
import type { NotificationTracker } from './createNotificationTracker';
import { findReplyAction, hasFlag, isClearable } from './notificationFields';

type NotificationCommands = Pick<
  NativeOverlay,
  'reply' | 'sendAction' | 'openNotification' | 'dismissNotification'
>;

export const createNotificationCommands = (
  notifications: BridgeModules['notifications'],
  tracker: NotificationTracker,
  logger: Logger,
): NotificationCommands => ({
  reply: async (key, text) => {
    const { raw } = tracker.getNotification(key);
    const replyAction = findReplyAction(raw);
    if (replyAction === undefined) {
      throw new Error('The notification has no free-form RemoteInput action');
    }
    const fingerprint = tracker.getMessageFingerprint(key);
    await notifications.sendReply(key, raw.actions.indexOf(replyAction), text);
    // Content that arrived during the send has not been answered.
    if (tracker.getMessageFingerprint(key) === fingerprint) {
      tracker.dismissItem(key);
    }
  },

  sendAction: (key, actionIndex) => notifications.sendAction(key, actionIndex),

  openNotification: async key => {
    const { raw, kind } = tracker.getNotification(key);
    await notifications.openNotification(key);
    if (kind === 'message' || kind === 'summary') {
      tracker.dismissItem(key);
    }
    // The system applies FLAG_AUTO_CANCEL only to taps in its own shade.
    if (hasFlag(raw, 'autoCancel') && isClearable(raw)) {
      // The app has opened, so a rejection must not keep the card on top of it.
      await notifications
        .cancelNotification(key)
        .catch(error => logger.logError('cancelNotification', error));
    }
  },

  dismissNotification: async key => {
    if (isClearable(tracker.getNotification(key).raw)) {
      await notifications.cancelNotification(key);
    }
    tracker.dismissItem(key);
  },
});
