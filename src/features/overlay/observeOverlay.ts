import { selectEnabledPackageNames } from '../apps/allowedAppsSlice';
import { observeStore } from '../redux/observeStore';
import type { AppStore } from '../redux/store';
import type { Services } from '../services/createServices';
import { selectIsOverlayRunning } from '../visibility/visibilitySelectors';

/** Keeps Kotlin's package filter and event sources in step with the store. */
export const observeOverlay = (
  store: AppStore,
  { overlay, runWithRetry }: Services,
): void => {
  observeStore(store, selectEnabledPackageNames, enabledPackageNames =>
    runWithRetry('applySettings', () =>
      overlay.applySettings({ enabledPackageNames }),
    ),
  );

  observeStore(
    store,
    state => ({
      isRunning: selectIsOverlayRunning(state),
      // Telephony events need another start() after the grant.
      isPhoneGranted: state.status.isPhoneGranted,
    }),
    ({ isRunning }) =>
      isRunning
        ? runWithRetry('start', overlay.start)
        : runWithRetry('stop', overlay.stop),
  );
};
