import type { DeviceState } from '../../shared/native/NativeDevice';
import type { RootState } from '../redux/store';
import { selectSettings } from '../settings/settingsSlice';

/** True in full screen, which has no status bar, and under the open notification shade. */
const isStatusBarCovered = ({
  systemWindows,
  display,
  isLocked,
}: DeviceState): boolean => {
  // The keyguard is a tall system window too.
  if (isLocked || systemWindows === null) {
    return false;
  }
  const topWindows = systemWindows.filter(
    ({ topDp, heightDp }) => topDp <= 0 && topDp + heightDp > 0,
  );
  return (
    topWindows.length === 0 ||
    topWindows.some(({ heightDp }) => heightDp > display.heightDp / 2)
  );
};

export const selectIsOverlayRunning = (state: RootState): boolean =>
  state.storage.isLoaded &&
  state.status.overlay &&
  selectSettings(state).enabled;

export const selectCanShowPill = (state: RootState): boolean =>
  selectIsOverlayRunning(state) &&
  state.device.isScreenOn &&
  !state.device.isLandscape &&
  !isStatusBarCovered(state.device);

export const selectShowsOnlyCalls = (state: RootState): boolean =>
  state.device.isLocked && selectSettings(state).hideOnLock;
