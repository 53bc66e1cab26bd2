/* eslint-disable no-bitwise -- Notification.flags is a bit mask. */
import type { RawNotification } from '../../src/shared/native/NativeNotifications';
import { CallType, NotificationFlag } from '../builders/androidConstants';

export const isClearable = ({ flags }: RawNotification): boolean =>
  (flags & (NotificationFlag.ONGOING | NotificationFlag.NO_CLEAR)) === 0;

/** What a chat app posts after an inline reply. */
export const appendOwnMessage = (
  notification: RawNotification,
  text: string,
): RawNotification => ({
  ...notification,
  postTimeMs: Date.now(),
  flags: notification.flags | NotificationFlag.ONLY_ALERT_ONCE,
  messages: [
    ...notification.messages,
    {
      senderName: null,
      senderIcon: null,
      text,
      timestampMs: Date.now(),
      dataMimeType: null,
    },
  ],
});

/** What a calling app posts once its ringing call is answered. */
export const convertToOngoingCall = (
  notification: RawNotification,
): RawNotification => {
  const isCallStyle = notification.callType !== CallType.NONE;

  return {
    ...notification,
    postTimeMs: Date.now(),
    eventTimeMs: Date.now(),
    flags: notification.flags | NotificationFlag.ONGOING,
    actions: [],
    callType: isCallStyle ? CallType.ONGOING : CallType.NONE,
    hasAnswerIntent: false,
    hasDeclineIntent: false,
    hasHangUpIntent: isCallStyle,
    hasFullScreenIntent: false,
    showChronometer: true,
  };
};
