import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { removeNotification } from '../notifications/notificationActions';
import type { RootState } from '../redux/store';
import type { PillItemBase } from './pillItem';

export type OpenView = { kind: 'card'; itemId: string } | { kind: 'hub' };
export type Glow = { kind: 'alert' | 'lowBattery'; startedAt: number };

type FlagName = 'isHubOnly' | 'isAcknowledged' | 'isCompact' | 'isDismissed';

/** Applies only while the item's postedAt equals this one. */
type ItemFlags = { postedAt: number } & Partial<Record<FlagName, true>>;

type PillState = {
  /** What the user opened. Automatic expansion is derived from the items instead. */
  openView: OpenView | null;
  flagsByItemId: Record<string, ItemFlags>;
  /** The latest glow. The pill plays each one once. */
  glow: Glow | null;
  touchCount: number;
  isDragging: boolean;
};

const initialState: PillState = {
  openView: null,
  flagsByItemId: {},
  glow: null,
  touchCount: 0,
  isDragging: false,
};

export const pillSlice = createSlice({
  name: 'pill',
  initialState,
  reducers: {
    setOpenView: (state, { payload }: PayloadAction<OpenView | null>) => {
      state.openView = payload;
      state.isDragging = false;
    },
    flagItem: {
      prepare: (
        { id, postedAt }: Pick<PillItemBase, 'id' | 'postedAt'>,
        flagName: FlagName,
      ) => ({
        payload: { id, postedAt, flagName },
      }),
      reducer: (
        { flagsByItemId },
        action: PayloadAction<{
          id: string;
          postedAt: number;
          flagName: FlagName;
        }>,
      ) => {
        const { id, postedAt, flagName } = action.payload;
        const previous = flagsByItemId[id];
        const flags = previous?.postedAt === postedAt ? previous : { postedAt };
        flagsByItemId[id] = { ...flags, [flagName]: true };
      },
    },
    clearItemFlags: (state, { payload: itemId }: PayloadAction<string>) => {
      delete state.flagsByItemId[itemId];
    },
    startGlow: (state, { payload }: PayloadAction<Glow>) => {
      state.glow = payload;
    },
    countTouch: state => {
      state.touchCount += 1;
    },
    setDragging: (state, { payload }: PayloadAction<boolean>) => {
      state.isDragging = payload;
    },
  },
  extraReducers: builder =>
    builder.addCase(removeNotification, (state, { payload: key }) => {
      delete state.flagsByItemId[key];
    }),
});

export const {
  setOpenView,
  flagItem,
  clearItemFlags,
  startGlow,
  countTouch,
  setDragging,
} = pillSlice.actions;

export const selectOpenItemId = ({ pill }: RootState): string | null =>
  pill.openView?.kind === 'card' ? pill.openView.itemId : null;
