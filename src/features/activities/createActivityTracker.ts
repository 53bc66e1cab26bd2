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
export type ActivityTracker = {
  applyUpdate(raw: RawNotification): void;
  /** Hides the activity for as long as its notification exists. */
  dismissEntry(key: string): void;
  deleteEntry(key: string): void;
};

export const createActivityTracker = (
  emitEvent: OverlayEventListener,
  scheduler: Scheduler,
): ActivityTracker => {
  const entriesByKey = new Map<string, Entry>();

  const emitEntry = (entry: Entry): void => {
    entry.emittedAtMs = Date.now();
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
      if (entry.isDismissed || entry.cancelPendingUpdate !== null) {
        return;
      }
      // Absolute, because the wall clock can be set back.
      const elapsedMs = Math.abs(Date.now() - entry.emittedAtMs);
      if (elapsedMs >= MIN_UPDATE_INTERVAL_MS) {
        emitEntry(entry);
      } else {
        entry.cancelPendingUpdate = scheduler.startTimeout(
          () => emitEntry(entry),
          MIN_UPDATE_INTERVAL_MS - elapsedMs,
        );
      }
    },
    dismissEntry: key => {
      const entry = entriesByKey.get(key);
      if (entry) {
        entry.cancelPendingUpdate?.();
        entry.isDismissed = true;
        emitEvent({ event: 'notification_removed', key });
      }
    },
    deleteEntry: key => {
      entriesByKey.get(key)?.cancelPendingUpdate?.();
      entriesByKey.delete(key);
    },
  };
};
