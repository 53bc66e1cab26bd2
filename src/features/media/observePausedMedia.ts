import { createAppSelector } from '../redux/createAppSelector';
import { observeStore } from '../redux/observeStore';
import type { AppStore } from '../redux/store';
import type { Services } from '../services/createServices';
import { expirePausedSessions, PAUSE_TIMEOUT_MS } from './mediaSlice';

/** Of every session that has not timed out, since any of them can become the active one. */
const selectEarliestPauseTime = createAppSelector(
  [state => state.media.sessionsById],
  (sessionsById): number | null => {
    const pauseTimes = Object.values(sessionsById)
      .filter(session => !session.hasPauseTimedOut)
      .flatMap(session => session.pausedAt ?? []);
    return pauseTimes.length > 0 ? Math.min(...pauseTimes) : null;
  },
);

/** Makes music hub-only after PAUSE_TIMEOUT_MS. */
export const observePausedMedia = (
  store: AppStore,
  { scheduler }: Services,
): void =>
  observeStore(
    store,
    // Scheduled again at screen-on, because timeouts exclude deep sleep.
    state => (state.device.isScreenOn ? selectEarliestPauseTime(state) : null),
    pausedAt =>
      pausedAt === null
        ? undefined
        : scheduler.startTimeout(
            () => store.dispatch(expirePausedSessions(pausedAt)),
            PAUSE_TIMEOUT_MS - Math.max(0, Date.now() - pausedAt),
          ),
  );
