import type { AppThunk } from '../redux/store';
import type { PermissionResult } from '../services/dependencies';
import { refreshStatus } from '../status/statusSlice';
import type { Permission } from './permissions';

const SETTINGS_COMMANDS = {
  accessibility: 'openAccessibilitySettings',
  notifications: 'openNotificationAccess',
  phone: 'openAppDetails',
} as const;

/** Opens the system page that has the switch for permission. Rejects when Android refuses. */
export const openPermissionSettings =
  (permission: Permission): AppThunk<Promise<void>> =>
  (_dispatch, _getState, { overlay }) =>
    overlay[SETTINGS_COMMANDS[permission]]();

export const showPhonePermissionDialog =
  (): AppThunk<Promise<PermissionResult>> =>
  async (dispatch, _getState, { requestPhonePermission }) => {
    const result = await requestPhonePermission();
    await dispatch(refreshStatus());
    return result;
  };
