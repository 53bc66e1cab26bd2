import { observeStore } from '../redux/observeStore';
import type { AppStore } from '../redux/store';
import type { Services } from '../services/createServices';
import { selectActiveSession } from './mediaSelectors';
import { expirePausedSessions, PAUSE_TIMEOUT_MS } from './mediaSlice';

/** Makes music hub-only after PAUSE_TIMEOUT_MS. */
export const observePausedMedia = (
  store: AppStore,
  { scheduler }: Services,
): void =>
  observeStore(
    store,
    state => {
      const session = selectActiveSession(state);
      // Scheduled again at screen-on, because timeouts exclude deep sleep.
      return state.device.isScreenOn && session && !session.hasPauseTimedOut
        ? session.pausedAt
        : null;
    },
    pausedAt =>
      pausedAt === null
        ? undefined
        : scheduler.startTimeout(
            () => store.dispatch(expirePausedSessions(pausedAt)),
            PAUSE_TIMEOUT_MS - Math.max(0, Date.now() - pausedAt),
          ),
  );
