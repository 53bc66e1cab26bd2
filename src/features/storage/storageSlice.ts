import {
  createAction,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';

import type { PersistedState } from './storedRecords';

export const restoreSlices = createAction<Partial<PersistedState>>(
  'storage/restoreSlices',
);
export const resetUserData = createAction('storage/resetUserData');

export const storageSlice = createSlice({
  name: 'storage',
  initialState: {
    isLoaded: false,
    /** A key could not be read, or held invalid data, so defaults are in use for it. */
    hasLoadError: false,
    /** The store holds changes that could not be written. */
    hasSaveError: false,
  },
  reducers: {
    markStorageLoaded: state => {
      state.isLoaded = true;
    },
    setLoadError: (state, { payload }: PayloadAction<boolean>) => {
      state.hasLoadError = payload;
    },
    setSaveError: (state, { payload }: PayloadAction<boolean>) => {
      state.hasSaveError = payload;
    },
  },
});

export const { markStorageLoaded, setLoadError, setSaveError } =
  storageSlice.actions;
