import { clampNumber } from '../../shared/math/clampNumber';
import type { RawNotification } from '../../shared/native/NativeNotifications';
import { cleanLine, cleanText } from '../../shared/text/cleanText';
import {
  hasFlag,
  hasStyle,
  isOngoing,
  parseActions,
  parseLockScreenPolicy,
} from '../notifications/notificationFields';
import type { LiveActivity } from '../overlay/overlayEvents';

// NotificationManager.IMPORTANCE_MIN: the notification has no status bar icon either.
const IMPORTANCE_MIN = 1;

const hasDeterminateProgress = (raw: RawNotification): boolean =>
  raw.progressMax > 0 && !raw.progressIndeterminate;

const isFinishedTransfer = (raw: RawNotification): boolean =>
  hasDeterminateProgress(raw) &&
  raw.progress >= raw.progressMax &&
  !isOngoing(raw);

const hasChronometer = (raw: RawNotification): boolean =>
  raw.showChronometer && raw.eventTimeMs > 0;

const isLiveUpdate = (raw: RawNotification): boolean =>
  isOngoing(raw) &&
  (raw.requestPromotedOngoing ||
    hasFlag(raw, 'promotedOngoing') ||
    hasStyle(raw, 'ProgressStyle'));

/** null when raw is not a live activity. */
export const getActivityKind = (
  raw: RawNotification,
): LiveActivity['kind'] | null => {
  if (
    raw.ranking.importance <= IMPORTANCE_MIN ||
    hasFlag(raw, 'groupSummary')
  ) {
    return null;
  }
  if (raw.category === 'navigation') {
    return 'navigation';
  }
  if (isLiveUpdate(raw)) {
    return 'liveUpdate';
  }
  if (raw.category === 'service' || isFinishedTransfer(raw)) {
    return null;
  }
  // Without the category, an indeterminate bar is usually a sync notice.
  if (
    hasDeterminateProgress(raw) ||
    (raw.progressIndeterminate && raw.category === 'progress')
  ) {
    return 'progress';
  }
  return hasChronometer(raw) && isOngoing(raw) ? 'chronometer' : null;
};

export const parseLiveActivity = (raw: RawNotification): LiveActivity => {
  const kind = getActivityKind(raw);
  if (kind === null) {
    throw new Error('raw must be classified as a live activity');
  }
  const appLabel = cleanLine(raw.appLabel);
  return {
    key: raw.key,
    package: raw.packageName,
    appLabel,
    kind,
    title: cleanLine(raw.title) || appLabel,
    text: cleanText(raw.text) || cleanText(raw.bigText),
    shortText: cleanLine(raw.shortCriticalText),
    progressPercent: hasDeterminateProgress(raw)
      ? clampNumber(Math.floor((100 * raw.progress) / raw.progressMax), {
          min: 0,
          max: 100,
        })
      : null,
    chronometer: hasChronometer(raw)
      ? { originMs: raw.eventTimeMs, isCountdown: raw.chronometerCountDown }
      : null,
    actions: parseActions(raw),
    lockScreen: parseLockScreenPolicy(raw),
    postedAt: raw.postTimeMs,
  };
};
