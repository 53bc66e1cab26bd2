import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import isEqual from 'fast-deep-equal';

import type { DeviceState } from '../../shared/native/NativeDevice';
import type { RootState } from '../redux/store';

export type Display = DeviceState['display'];
export type DeviceClock = DeviceState['clock'];

// Off and locked, so that nothing shows before Kotlin has reported the real state.
const initialState: DeviceState = {
  revision: -1,
  isScreenOn: false,
  isLocked: true,
  isLandscape: false,
  systemWindows: null,
  display: { widthDp: 360, heightDp: 640, cutout: null },
  showsLockScreenNotifications: false,
  isPowerSaveMode: false,
  isReducedMotion: false,
  isScreenReaderOn: false,
  clock: { bootCount: -1, bootEpochMs: 0 },
};

export const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    setDeviceState: (state, { payload }: PayloadAction<DeviceState>) => ({
      ...payload,
      // An equal display keeps its identity, because the settings and every layout derive from it.
      display: isEqual(state.display, payload.display)
        ? state.display
        : payload.display,
    }),
  },
});

export const { setDeviceState } = deviceSlice.actions;

export const selectHasDeviceState = (state: RootState): boolean =>
  state.device.revision !== initialState.revision;

export const selectDisplay = (state: RootState): Display =>
  state.device.display;

export const selectIsReducedMotion = (state: RootState): boolean =>
  state.device.isReducedMotion;

export const selectIsVisualizerFrozen = ({ device }: RootState): boolean =>
  device.isPowerSaveMode || device.isReducedMotion;
