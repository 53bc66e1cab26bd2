import type { RawNotification } from '../../shared/native/NativeNotifications';
import type { NotificationIndex } from '../notifications/createNotificationIndex';
import type { NotificationOrigin } from '../notifications/createNotificationTracker';
import type { Scheduler } from '../scheduler/createScheduler';
import type { MessageTracker } from './createMessageTracker';

// Values of NotificationManager and Notification.
const IMPORTANCE_DEFAULT = 3;
const GROUP_ALERT_CHILDREN = 2;

const SUMMARY_DELAY_MS = 250;
const MAX_CHILD_TO_SUMMARY_GAP_MS = 2000;

/** Makes a group's summary and children show and alert once, in either order of arrival. */
type GroupTracker = {
  applyChild(child: RawNotification, origin: NotificationOrigin): void;
  applySummary(summary: RawNotification, origin: NotificationOrigin): void;
};

type ChildReference = Pick<RawNotification, 'key' | 'groupKey' | 'postTimeMs'>;

const canAlert = ({ ranking }: RawNotification): boolean =>
  ranking.matchesInterruptionFilter && ranking.importance >= IMPORTANCE_DEFAULT;

// Some apps post their children on a silent channel and make the sound with the summary.
// A summary posted at another time belongs to another message.
const canAlertThroughSummary = (
  child: RawNotification,
  summary: RawNotification | undefined,
): boolean =>
  summary !== undefined &&
  canAlert(summary) &&
  Math.abs(summary.postTimeMs - child.postTimeMs) <=
    MAX_CHILD_TO_SUMMARY_GAP_MS &&
  child.ranking.matchesInterruptionFilter &&
  child.groupAlertBehavior !== GROUP_ALERT_CHILDREN &&
  summary.groupAlertBehavior !== GROUP_ALERT_CHILDREN;

export const createGroupTracker = (
  index: NotificationIndex,
  messageTracker: MessageTracker,
  scheduler: Scheduler,
): GroupTracker => {
  let latestSilentChild: ChildReference | null = null;
  const pendingSummaries = new WeakSet<RawNotification>();

  const applyChild: GroupTracker['applyChild'] = (child, origin) => {
    const { key, groupKey, postTimeMs } = child;
    const summary = index.getSummary(groupKey);
    const isSilent =
      !canAlert(child) && !canAlertThroughSummary(child, summary);
    const isNew = messageTracker.applyMessage(child, { origin, isSilent });
    if (isNew && isSilent) {
      latestSilentChild = { key, groupKey, postTimeMs };
    }
    if (summary) {
      pendingSummaries.delete(summary);
      messageTracker.dismissEntry(summary.key);
    }
  };

  const alertPrecedingChild = (summary: RawNotification): void => {
    if (latestSilentChild?.groupKey !== summary.groupKey) {
      return;
    }
    // From the post that changed the content; an unchanged repost moves child.postTimeMs.
    const gapMs = summary.postTimeMs - latestSilentChild.postTimeMs;
    const child = index.notificationsByKey.get(latestSilentChild.key)?.raw;
    latestSilentChild = null;
    if (
      child &&
      gapMs <= MAX_CHILD_TO_SUMMARY_GAP_MS &&
      canAlertThroughSummary(child, summary)
    ) {
      messageTracker.alertEntry(child.key);
    }
  };

  const applySummary: GroupTracker['applySummary'] = (summary, origin) => {
    if (index.hasChildren(summary.groupKey)) {
      messageTracker.dismissEntry(summary.key);
      alertPrecedingChild(summary);
      return;
    }
    // Its first child usually follows at once. Otherwise the summary is the message.
    pendingSummaries.add(summary);
    scheduler.startTimeout(() => {
      const isCurrent =
        index.notificationsByKey.get(summary.key)?.raw === summary;
      if (isCurrent && pendingSummaries.has(summary)) {
        messageTracker.applyMessage(summary, {
          origin,
          isSilent: !canAlert(summary),
        });
      }
    }, SUMMARY_DELAY_MS);
  };

  return { applyChild, applySummary };
};
