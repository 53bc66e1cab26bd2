import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';

import { createAppSelector } from '../redux/createAppSelector';

export const allowedAppSchema = v.object({
  packageName: v.pipe(v.string(), v.nonEmpty()),
  label: v.optional(v.string(), ''),
  enabled: v.optional(v.boolean(), false),
  addedAt: v.optional(v.string(), new Date(0).toISOString()),
  hideText: v.optional(v.boolean(), false),
  ignoreMedia: v.optional(v.boolean(), false),
});

export type AllowedApp = v.InferOutput<typeof allowedAppSchema>;
export type AppReference = Pick<AllowedApp, 'packageName' | 'label'>;
export type AppOptions = Pick<
  AllowedApp,
  'enabled' | 'hideText' | 'ignoreMedia'
>;

type AllowedApps = Record<string, AllowedApp>;
type AppsUpdate = {
  apps: AppReference[];
  options: Partial<AppOptions>;
  addedAt: string;
};

const initialState: AllowedApps = {};

export const allowedAppsSlice = createSlice({
  name: 'allowedApps',
  initialState,
  reducers: {
    updateApps: {
      prepare: (apps: AppReference[], options: Partial<AppOptions>) => ({
        payload: { apps, options, addedAt: new Date().toISOString() },
      }),
      reducer: (allowedApps, { payload }: PayloadAction<AppsUpdate>) => {
        const { apps, options, addedAt } = payload;
        apps.forEach(({ packageName, label }) => {
          const app =
            allowedApps[packageName] ??
            v.parse(allowedAppSchema, { packageName, addedAt });
          allowedApps[packageName] = { ...app, ...options, label };
        });
      },
    },
  },
});

export const { updateApps } = allowedAppsSlice.actions;

export const isAppEnabled = (
  allowedApps: AllowedApps,
  packageName: string,
): boolean => allowedApps[packageName]?.enabled ?? false;

export const selectEnabledPackageNames = createAppSelector(
  [state => state.allowedApps],
  (allowedApps): string[] =>
    Object.keys(allowedApps).filter(name => isAppEnabled(allowedApps, name)),
);
