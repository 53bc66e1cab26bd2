import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { resetSettings } from '../settings/settingsSlice';

export const MODULE_KEYS = [
  'music',
  'call',
  'message',
  'battery',
  'timer',
  'activity',
  'unlock',
  'sysinfo',
  'shortcuts',
] as const;

export type ModuleKey = (typeof MODULE_KEYS)[number];

/** The modules that do not work without Notification Access. */
export const LISTENER_MODULE_KEYS: ModuleKey[] = [
  'music',
  'call',
  'message',
  'activity',
];

export const DEFAULT_MODULES: Record<ModuleKey, boolean> = {
  music: true,
  call: true,
  message: true,
  battery: true,
  timer: true,
  activity: true,
  unlock: true,
  sysinfo: false,
  shortcuts: true,
};

export const modulesSlice = createSlice({
  name: 'modules',
  initialState: DEFAULT_MODULES,
  reducers: {
    setModuleEnabled: (
      modules,
      { payload }: PayloadAction<{ key: ModuleKey; enabled: boolean }>,
    ) => {
      modules[payload.key] = payload.enabled;
    },
  },
  extraReducers: builder =>
    builder.addCase(resetSettings, () => DEFAULT_MODULES),
});

export const { setModuleEnabled } = modulesSlice.actions;
