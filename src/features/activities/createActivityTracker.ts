import type { RawNotification } from '../../shared/native/NativeNotifications';
import type { OverlayEventListener } from '../overlay/overlayEvents';
import type { Cancel, Scheduler } from '../scheduler/createScheduler';
import { parseLiveActivity } from './parseLiveActivity';

const MIN_UPDATE_INTERVAL_MS = 1000;

type Entry = {
  latestRaw: RawNotification;
  emittedAtMs: number;
  cancelPendingUpdate: Cancel | null;
  isDismissed: boolean;
};

/** Emits each live activity at most once a second, always ending on its latest values. */
type ActivityTracker = {
  applyUpdate(raw: RawNotification): void;
  /** Hides the activity for as long as its notification exists. */
  dismissEntry(key: string): void;
  deleteEntry(key: string): void;
};

// An app's second navigation notification is its copy for a watch.
const isSameActivity = (a: RawNotification, b: RawNotification): boolean =>
  a.key === b.key ||
  (a.packageName === b.packageName &&
    a.category === 'navigation' &&
    b.category === 'navigation');

export const createActivityTracker = (
  emitEvent: OverlayEventListener,
  scheduler: Scheduler,
): ActivityTracker => {
  const entriesByKey = new Map<string, Entry>();

  const emitEntry = (entry: Entry): void => {
    entry.emittedAtMs = Date.now();
    entry.cancelPendingUpdate?.();
    entry.cancelPendingUpdate = null;
    emitEvent({
      event: 'live_activity',
      ...parseLiveActivity(entry.latestRaw),
    });
  };

  return {
    applyUpdate: raw => {
      const entry = entriesByKey.get(raw.key) ?? {
        latestRaw: raw,
        emittedAtMs: 0,
        cancelPendingUpdate: null,
        isDismissed: false,
      };
      entry.latestRaw = raw;
      entriesByKey.set(raw.key, entry);
      if (entry.isDismissed) {
        return;
      }
      // Absolute, because the wall clock can be set back.
      const elapsedMs = Math.abs(Date.now() - entry.emittedAtMs);
      if (elapsedMs >= MIN_UPDATE_INTERVAL_MS) {
        emitEntry(entry);
      } else {
        entry.cancelPendingUpdate ??= scheduler.startTimeout(
          () => emitEntry(entry),
          MIN_UPDATE_INTERVAL_MS - elapsedMs,
        );
      }
    },
    dismissEntry: key => {
      const dismissedRaw = entriesByKey.get(key)?.latestRaw;
      entriesByKey.forEach((entry, entryKey) => {
        if (dismissedRaw && isSameActivity(entry.latestRaw, dismissedRaw)) {
          entry.cancelPendingUpdate?.();
          entry.isDismissed = true;
          emitEvent({ event: 'notification_removed', key: entryKey });
        }
      });
    },
    deleteEntry: key => {
      entriesByKey.get(key)?.cancelPendingUpdate?.();
      entriesByKey.delete(key);
    },
  };
};
