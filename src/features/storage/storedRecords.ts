import * as v from 'valibot';

import { type AllowedApp, allowedAppSchema } from '../apps/allowedAppsSlice';
import {
  DEFAULT_MODULES,
  MODULE_KEYS,
  type ModuleKey,
} from '../modules/modulesSlice';
import type { RootState } from '../redux/store';
import {
  type PillSettings,
  pillSettingsSchema,
} from '../settings/pillSettings';
import { selectSettings } from '../settings/settingsSlice';
import { type Shortcut, shortcutSchema } from '../shortcuts/shortcutsSlice';
import {
  type TimerItem,
  timerItemSchema,
  type TimerKind,
} from '../timers/timerItem';
import type { JsonReader } from './createJsonReader';

export const FORMAT_VERSION_KEY = 'storage_version';
export const FORMAT_VERSION = 1;

/** Every slice that reaches the disk. None of them holds another app's content. */
export type PersistedState = {
  settings: Partial<PillSettings>;
  modules: Record<ModuleKey, boolean>;
  allowedApps: Record<string, AllowedApp>;
  shortcuts: Record<string, Shortcut>;
  timers: Partial<Record<TimerKind, TimerItem>>;
  onboarding: { isComplete: boolean };
  lowBatteryLatch: { isSet: boolean };
};

export type SliceName = keyof PersistedState;

type StoredRecord<Slice> = {
  key: string;
  readSlice(reader: JsonReader): Slice;
  selectJson(state: RootState): unknown;
};

const moduleToggleSchema = v.object({
  key: v.picklist(MODULE_KEYS),
  enabled: v.boolean(),
});

const indexByPackage = <Item extends { packageName: string }>(
  items: Item[],
): Record<string, Item> =>
  Object.fromEntries(items.map(item => [item.packageName, item]));

export const STORED_RECORDS: {
  [Name in SliceName]: StoredRecord<PersistedState[Name]>;
} = {
  settings: {
    key: 'pill_settings',
    readSlice: reader => reader.readFields(pillSettingsSchema.entries),
    selectJson: state => selectSettings(state),
  },
  modules: {
    key: 'module_toggles',
    readSlice: reader => ({
      ...DEFAULT_MODULES,
      ...Object.fromEntries(
        reader
          .readList(moduleToggleSchema)
          .map(({ key, enabled }) => [key, enabled]),
      ),
    }),
    selectJson: ({ modules }) =>
      MODULE_KEYS.map(key => ({ key, enabled: modules[key] })),
  },
  allowedApps: {
    key: 'allowed_apps',
    readSlice: reader => indexByPackage(reader.readList(allowedAppSchema)),
    selectJson: state => Object.values(state.allowedApps),
  },
  shortcuts: {
    key: 'shortcuts',
    readSlice: reader => indexByPackage(reader.readList(shortcutSchema)),
    selectJson: state =>
      Object.values(state.shortcuts).sort((a, b) => a.sortOrder - b.sortOrder),
  },
  timers: {
    key: 'timers',
    readSlice: reader =>
      Object.fromEntries(
        reader.readList(timerItemSchema).map(item => [item.kind, item]),
      ),
    selectJson: state => Object.values(state.timers),
  },
  onboarding: {
    key: 'onboarding',
    readSlice: reader => ({
      isComplete: false,
      ...reader.readFields({ isComplete: v.boolean() }),
    }),
    selectJson: state => state.onboarding,
  },
  lowBatteryLatch: {
    key: 'low_battery_latch',
    readSlice: reader => ({
      isSet: false,
      ...reader.readFields({ isSet: v.boolean() }),
    }),
    selectJson: state => state.lowBatteryLatch,
  },
};

export const SLICE_NAMES = Object.keys(STORED_RECORDS) as SliceName[];
