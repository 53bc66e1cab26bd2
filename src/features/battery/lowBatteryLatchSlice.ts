import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** Persisted, so that a restart below the threshold does not glow again. */
export const lowBatteryLatchSlice = createSlice({
  name: 'lowBatteryLatch',
  initialState: { isSet: false },
  reducers: {
    setLowBatteryLatch: (state, { payload: isSet }: PayloadAction<boolean>) => {
      state.isSet = isSet;
    },
  },
});

export const { setLowBatteryLatch } = lowBatteryLatchSlice.actions;
