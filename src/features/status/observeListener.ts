import { observeStore } from '../redux/observeStore';
import type { AppStore } from '../redux/store';
import type { Services } from '../services/createServices';

// Measured from the disconnection. After the last attempt, Home asks the user to toggle access.
const REBIND_DELAYS_MS = [1000, 10_000, 60_000];

/** Asks Android to bind the notification listener again while it is granted but disconnected. */
export const observeListener = (
  store: AppStore,
  { overlay, scheduler, tryCommand }: Services,
): void =>
  observeStore(
    store,
    ({ status }) => status.isNotificationAccessGranted && !status.listener,
    isDisconnected => {
      if (!isDisconnected) {
        return undefined;
      }
      const cancellations = REBIND_DELAYS_MS.map(delayMs =>
        scheduler.startTimeout(
          () =>
            tryCommand('requestListenerRebind', overlay.requestListenerRebind),
          delayMs,
        ),
      );
      return () => cancellations.forEach(cancelAttempt => cancelAttempt());
    },
  );
