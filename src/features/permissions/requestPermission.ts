import type { AppThunk } from '../redux/store';
import { refreshStatus } from '../status/statusSlice';
import type { Permission } from './permissions';

/** Opens the system page or dialog that controls permission. Rejects when it cannot be opened. */
export const requestPermission =
  (permission: Permission): AppThunk<Promise<void>> =>
  async (dispatch, getState, { overlay, requestPhonePermission }) => {
    if (permission === 'accessibility') {
      return overlay.openAccessibilitySettings();
    }
    if (permission === 'notifications') {
      return overlay.openNotificationAccess();
    }
    // Android shows no dialog for a granted or blocked permission; App info has its switch.
    if (
      getState().status.isPhoneGranted ||
      (await requestPhonePermission()) === 'blocked'
    ) {
      return overlay.openAppDetails();
    }
    await dispatch(refreshStatus());
  };
