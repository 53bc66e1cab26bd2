import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { removeNotification } from '../notifications/notificationActions';
import type { Call } from '../overlay/overlayEvents';

type ActiveCall = Call & {
  /** When Decline or Hang up was last sent to any call while this one was active. */
  lastEndCommandAt: number | null;
};

const initialState: Record<string, ActiveCall> = {};

export const callsSlice = createSlice({
  name: 'calls',
  initialState,
  reducers: {
    upsertCall: (calls, { payload: call }: PayloadAction<Call>) => {
      const previous = calls[call.key];
      // A dialer reuses its key for the next caller.
      const isSamePhase =
        previous?.state === call.state &&
        (call.state === 'ongoing' || previous.name === call.name);
      calls[call.key] = {
        ...call,
        postedAt: isSamePhase ? previous.postedAt : call.postedAt,
        lastEndCommandAt: previous?.lastEndCommandAt ?? null,
      };
    },
    setLastEndCommandTime: (
      calls,
      { payload: timeMs }: PayloadAction<number | null>,
    ) => {
      Object.values(calls).forEach(call => {
        call.lastEndCommandAt = timeMs;
      });
    },
  },
  extraReducers: builder =>
    builder.addCase(removeNotification, (calls, { payload: key }) => {
      delete calls[key];
    }),
});

export const { upsertCall, setLastEndCommandTime } = callsSlice.actions;
