import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { removeNotification } from '../notifications/notificationActions';
import type { LiveActivity } from '../overlay/overlayEvents';

const initialState: Record<string, LiveActivity> = {};

export const activitiesSlice = createSlice({
  name: 'activities',
  initialState,
  reducers: {
    upsertActivity: (
      activities,
      { payload: activity }: PayloadAction<LiveActivity>,
    ) => {
      // The first postedAt is kept, so that an update neither reorders the hub nor undoes a swipe.
      const { postedAt } = activities[activity.key] ?? activity;
      activities[activity.key] = { ...activity, postedAt };
    },
  },
  extraReducers: builder =>
    builder.addCase(removeNotification, (activities, { payload: key }) => {
      delete activities[key];
    }),
});

export const { upsertActivity } = activitiesSlice.actions;
