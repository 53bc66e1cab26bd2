import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ServiceStatus } from '../overlay/overlayEvents';
import type { AppThunk } from '../redux/store';

const initialState: ServiceStatus = {
  overlay: false,
  listener: false,
  isAccessibilityGranted: false,
  isNotificationAccessGranted: false,
  isPhoneGranted: false,
  isActivityResumed: false,
};

export const statusSlice = createSlice({
  name: 'status',
  initialState,
  reducers: {
    setServiceStatus: (_state, { payload }: PayloadAction<ServiceStatus>) =>
      payload,
  },
});

export const { setServiceStatus } = statusSlice.actions;

export const refreshStatus =
  (): AppThunk<Promise<boolean>> =>
  (dispatch, _getState, { overlay, tryCommand }) =>
    tryCommand('getStatus', async () =>
      dispatch(setServiceStatus(await overlay.getStatus())),
    );
