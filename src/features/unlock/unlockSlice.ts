import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { type PillItemBase, PRIORITIES } from '../pill/pillItem';
import { createAppSelector } from '../redux/createAppSelector';

export const UNLOCK_ANIMATION_MS = 1200;

export type UnlockItem = PillItemBase & { type: 'unlock' };

export const unlockSlice = createSlice({
  name: 'unlock',
  initialState: { unlockedAt: 0, isAnimating: false },
  reducers: {
    startUnlockAnimation: (
      state,
      { payload: nowMs }: PayloadAction<number>,
    ) => {
      state.unlockedAt = nowMs;
      state.isAnimating = true;
    },
    endUnlockAnimation: state => {
      state.isAnimating = false;
    },
  },
});

export const { startUnlockAnimation, endUnlockAnimation } = unlockSlice.actions;

export const selectUnlockItems = createAppSelector(
  [state => state.unlock],
  ({ unlockedAt, isAnimating }): UnlockItem[] =>
    isAnimating
      ? [
          {
            type: 'unlock',
            id: 'unlock',
            priority: PRIORITIES.unlock,
            postedAt: unlockedAt,
            isHubOnly: false,
          },
        ]
      : [],
);
