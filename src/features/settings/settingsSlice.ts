import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { selectDisplay } from '../device/deviceSlice';
import { createAppSelector } from '../redux/createAppSelector';
import { fitToCamera } from './fitToCamera';
import { DEFAULT_SETTINGS, type PillSettings } from './pillSettings';

// Holds only stored and changed values, because the defaults depend on the display.
const initialState: Partial<PillSettings> = {};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    updateSettings: {
      prepare: (changes: Partial<PillSettings>) => ({
        payload: { ...changes, updatedAt: new Date().toISOString() },
      }),
      reducer: (state, { payload }: PayloadAction<Partial<PillSettings>>) => ({
        ...state,
        ...payload,
      }),
    },
    /** Also resets the module toggles. */
    resetSettings: () => initialState,
  },
});

export const { updateSettings, resetSettings } = settingsSlice.actions;

export const selectSettings = createAppSelector(
  [state => state.settings, selectDisplay],
  (settings, display): PillSettings => ({
    ...DEFAULT_SETTINGS,
    ...fitToCamera(display),
    ...settings,
  }),
);
