import { combineReducers, type UnknownAction } from '@reduxjs/toolkit';

import { activitiesSlice } from '../activities/activitiesSlice';
import { allowedAppsSlice } from '../apps/allowedAppsSlice';
import { batterySlice } from '../battery/batterySlice';
import { lowBatteryLatchSlice } from '../battery/lowBatteryLatchSlice';
import { callsSlice } from '../calls/callsSlice';
import { deviceSlice } from '../device/deviceSlice';
import { mediaSlice } from '../media/mediaSlice';
import { messagesReducer } from '../messages/messagesSlice';
import { modulesSlice } from '../modules/modulesSlice';
import { onboardingSlice } from '../onboarding/onboardingSlice';
import { pillSlice } from '../pill/pillSlice';
import { replySlice } from '../reply/replySlice';
import { settingsSlice } from '../settings/settingsSlice';
import { shortcutsSlice } from '../shortcuts/shortcutsSlice';
import { statusSlice } from '../status/statusSlice';
import {
  resetUserData,
  restoreSlices,
  storageSlice,
} from '../storage/storageSlice';
import { timersSlice } from '../timers/timersSlice';
import { unlockSlice } from '../unlock/unlockSlice';

const combinedReducer = combineReducers({
  activities: activitiesSlice.reducer,
  allowedApps: allowedAppsSlice.reducer,
  battery: batterySlice.reducer,
  calls: callsSlice.reducer,
  device: deviceSlice.reducer,
  lowBatteryLatch: lowBatteryLatchSlice.reducer,
  media: mediaSlice.reducer,
  messages: messagesReducer,
  modules: modulesSlice.reducer,
  onboarding: onboardingSlice.reducer,
  pill: pillSlice.reducer,
  reply: replySlice.reducer,
  settings: settingsSlice.reducer,
  shortcuts: shortcutsSlice.reducer,
  status: statusSlice.reducer,
  storage: storageSlice.reducer,
  timers: timersSlice.reducer,
  unlock: unlockSlice.reducer,
});

export type RootState = ReturnType<typeof combinedReducer>;

export const rootReducer = (
  state: RootState | undefined,
  action: UnknownAction,
): RootState => {
  if (state && restoreSlices.match(action)) {
    return { ...state, ...action.payload };
  }
  if (state && resetUserData.match(action)) {
    // These mirror the device, which would not report them again.
    const { battery, calls, device, status, storage } = state;
    return combinedReducer({ battery, calls, device, status, storage }, action);
  }
  return combinedReducer(state, action);
};
