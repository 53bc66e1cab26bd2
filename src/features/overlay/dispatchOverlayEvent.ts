import { upsertActivity } from '../activities/activitiesSlice';
import { clearBattery, setBattery } from '../battery/batterySlice';
import { receiveCall } from '../calls/callThunks';
import { setDeviceState } from '../device/deviceSlice';
import {
  removeSession,
  setNotificationArt,
  upsertSession,
} from '../media/mediaSlice';
import { receiveMessage } from '../messages/receiveMessage';
import { removeNotification } from '../notifications/notificationActions';
import { collapsePill, handleOutsideTap } from '../pill/pillThunks';
import type { AppDispatch } from '../redux/store';
import { setServiceStatus } from '../status/statusSlice';
import { finishTimer } from '../timers/timerThunks';
import { playUnlockAnimation } from '../unlock/playUnlockAnimation';
import type { OverlayEvent } from './overlayEvents';

export const dispatchOverlayEvent = (
  dispatch: AppDispatch,
  event: OverlayEvent,
): unknown => {
  switch (event.event) {
    case 'notification_posted': {
      const { arrival, ...message } = event;
      return dispatch(receiveMessage(message, arrival));
    }
    case 'notification_removed':
      return dispatch(removeNotification(event.key));
    case 'call':
      return dispatch(receiveCall(event, event.isNew));
    case 'live_activity':
      return dispatch(upsertActivity(event));
    case 'media':
      return dispatch(upsertSession({ session: event, nowMs: Date.now() }));
    case 'media_removed':
      return dispatch(removeSession(event.sessionId));
    case 'media_art':
      return dispatch(setNotificationArt(event));
    case 'battery':
      return dispatch(setBattery({ battery: event, nowMs: Date.now() }));
    case 'battery_removed':
      return dispatch(clearBattery());
    case 'device_state':
      return dispatch(setDeviceState(event));
    case 'service_status':
      return dispatch(setServiceStatus(event));
    case 'timer_alarm':
      return dispatch(finishTimer(event.timerId));
    case 'unlock':
      return dispatch(playUnlockAnimation());
    case 'outside_tap':
      return dispatch(handleOutsideTap());
    case 'back_press':
      return dispatch(collapsePill());
    case 'locale_changed':
      // The language lives in i18next, which has its own subscription.
      return undefined;
  }
};
