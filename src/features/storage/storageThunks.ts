import type { AppThunk } from '../redux/store';
import { setLoadError } from './storageSlice';

/** Resolves after the first attempt, so that an unreadable key does not delay the start. */
export const loadStoredData =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { persistence, runWithRetry }) => {
    if (await persistence.loadSlices({ dispatch, getState })) {
      return;
    }
    dispatch(setLoadError(true));
    runWithRetry('loadStoredData', async () => {
      if (!(await persistence.loadSlices({ dispatch, getState }))) {
        throw new Error('At least one storage key is unreadable');
      }
    });
  };

/** Every change is saved automatically. Dispatch this to learn the result, or to retry. */
export const saveChanges =
  (): AppThunk<Promise<boolean>> =>
  (dispatch, getState, { persistence }) =>
    persistence.saveSlices({ dispatch, getState });

export const clearAllData =
  (): AppThunk<Promise<boolean>> =>
  (dispatch, getState, { persistence }) =>
    persistence.clearSlices({ dispatch, getState });
