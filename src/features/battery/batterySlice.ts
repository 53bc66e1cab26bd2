import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Battery } from '../overlay/overlayEvents';

type BatteryState = {
  /** null while the battery events are stopped, and until the first one. */
  reading: Battery | null;
  /** When charging last started or stopped. */
  chargingChangedAt: number;
};

const initialState: BatteryState = { reading: null, chargingChangedAt: 0 };

export const batterySlice = createSlice({
  name: 'battery',
  initialState,
  reducers: {
    setBattery: (
      state,
      { payload }: PayloadAction<{ battery: Battery; nowMs: number }>,
    ) => {
      if (state.reading?.charging !== payload.battery.charging) {
        state.chargingChangedAt = payload.nowMs;
      }
      state.reading = payload.battery;
    },
    clearBattery: () => initialState,
  },
});

export const { setBattery, clearBattery } = batterySlice.actions;
