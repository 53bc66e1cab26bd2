import type { RawNotification } from '../../shared/native/NativeNotifications';
import { cleanText } from '../../shared/text/cleanText';
import { getActivityKind } from '../activities/parseLiveActivity';
import { KNOWN_PACKAGES } from '../apps/knownPackages';
import { isLiveCall } from '../calls/parseCall';
import { hasFlag, hasStyle, isOngoing } from './notificationFields';

export type NotificationKind =
  'mediaArt' | 'call' | 'activity' | 'summary' | 'message' | 'hidden';

const STATUS_CATEGORIES = ['progress', 'service', 'navigation', 'transport'];
const MESSAGE_CATEGORIES = ['msg', 'email', 'missed_call'];

const isStatusNotice = (raw: RawNotification): boolean =>
  isOngoing(raw) ||
  raw.progressMax > 0 ||
  raw.progressIndeterminate ||
  STATUS_CATEGORIES.includes(raw.category ?? '');

const hasContent = (raw: RawNotification): boolean =>
  raw.messages.length > 0 ||
  [raw.title, raw.text, raw.bigText, ...raw.textLines].some(
    text => cleanText(text) !== '',
  );

export const classifyNotification = (
  raw: RawNotification,
): NotificationKind => {
  if (
    raw.ranking.isSuspended ||
    KNOWN_PACKAGES.ignoredNotifications.includes(raw.packageName)
  ) {
    return 'hidden';
  }
  if (raw.hasMediaSession || hasStyle(raw, 'MediaStyle')) {
    return 'mediaArt';
  }
  // Before the summary test, because some apps flag their call as a group summary.
  if (isLiveCall(raw)) {
    return 'call';
  }
  if (getActivityKind(raw) !== null) {
    return 'activity';
  }
  if (isStatusNotice(raw)) {
    return 'hidden';
  }
  if (hasFlag(raw, 'groupSummary')) {
    return hasContent(raw) ? 'summary' : 'hidden';
  }
  // An app's privacy mode can blank a message; its category still identifies it.
  return hasContent(raw) || MESSAGE_CATEGORIES.includes(raw.category ?? '')
    ? 'message'
    : 'hidden';
};
