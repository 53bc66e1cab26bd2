import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import uuid from 'react-native-uuid';
import * as v from 'valibot';

import type { AppReference } from '../apps/allowedAppsSlice';
import { createAppSelector } from '../redux/createAppSelector';

export const MAX_SHORTCUT_COUNT = 6;

export const shortcutSchema = v.object({
  id: v.optional(v.string(), () => uuid.v4()),
  packageName: v.pipe(v.string(), v.nonEmpty()),
  label: v.optional(v.string(), ''),
  sortOrder: v.optional(v.pipe(v.number(), v.integer()), 0),
});

export type Shortcut = v.InferOutput<typeof shortcutSchema>;

// Indexed by package name.
const initialState: Record<string, Shortcut> = {};

export const shortcutsSlice = createSlice({
  name: 'shortcuts',
  initialState,
  reducers: {
    addShortcut: {
      prepare: ({ packageName, label }: AppReference) => ({
        payload: { id: uuid.v4(), packageName, label },
      }),
      reducer: (
        shortcuts,
        { payload }: PayloadAction<Omit<Shortcut, 'sortOrder'>>,
      ) => {
        const sortOrders = Object.values(shortcuts).map(
          shortcut => shortcut.sortOrder,
        );
        if (sortOrders.length < MAX_SHORTCUT_COUNT) {
          shortcuts[payload.packageName] ??= {
            ...payload,
            sortOrder: Math.max(-1, ...sortOrders) + 1,
          };
        }
      },
    },
    removeShortcut: (
      shortcuts,
      { payload: packageName }: PayloadAction<string>,
    ) => {
      delete shortcuts[packageName];
    },
    reorderShortcuts: (
      shortcuts,
      { payload: orderedPackageNames }: PayloadAction<string[]>,
    ) => {
      orderedPackageNames.forEach((packageName, index) => {
        const shortcut = shortcuts[packageName];
        if (shortcut) {
          shortcut.sortOrder = index;
        }
      });
    },
  },
});

export const { addShortcut, removeShortcut, reorderShortcuts } =
  shortcutsSlice.actions;

export const selectShortcuts = createAppSelector(
  [state => state.shortcuts],
  (shortcuts): Shortcut[] =>
    Object.values(shortcuts)
      .sort((a, b) => a.sortOrder - b.sortOrder)
      .slice(0, MAX_SHORTCUT_COUNT),
);

export const selectHubShortcuts = createAppSelector(
  [selectShortcuts, state => state.modules.shortcuts && !state.device.isLocked],
  (shortcuts, isAvailable): Shortcut[] => (isAvailable ? shortcuts : []),
);
