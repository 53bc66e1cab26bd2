import type { AppThunk } from '../redux/store';
import {
  endUnlockAnimation,
  startUnlockAnimation,
  UNLOCK_ANIMATION_MS,
} from './unlockSlice';

export const playUnlockAnimation =
  (): AppThunk =>
  (dispatch, _getState, { scheduler }) => {
    dispatch(startUnlockAnimation(Date.now()));
    scheduler.startTimeout(
      () => dispatch(endUnlockAnimation()),
      UNLOCK_ANIMATION_MS,
    );
  };
