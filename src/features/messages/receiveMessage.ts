import { DAY_MS, MINUTE_MS } from '../../shared/time/units';
import { isAppEnabled } from '../apps/allowedAppsSlice';
import type { Message, MessageArrival } from '../overlay/overlayEvents';
import { MAX_HUB_ITEM_COUNT, PRIORITIES } from '../pill/pillItem';
import { selectItemById } from '../pill/itemSelectors';
import { selectOpenItemId } from '../pill/pillSlice';
import { alertItem } from '../pill/pillThunks';
import type { AppThunk, RootState } from '../redux/store';
import { isWithinQuietHours } from '../settings/quietHours';
import { selectSettings } from '../settings/settingsSlice';
import { upsertMessage } from './messagesSlice';

const BOOT_REPOST_PERIOD_MS = 5 * MINUTE_MS;

// Apps post their old unread messages again, mostly just after a reboot.
const isStale = (
  postedAt: number,
  eventTimeMs: number,
  bootEpochMs: number,
): boolean => {
  const uptimeMs = postedAt - bootEpochMs;
  const isBootRepost =
    eventTimeMs < bootEpochMs &&
    uptimeMs >= 0 &&
    uptimeMs < BOOT_REPOST_PERIOD_MS;
  return eventTimeMs > 0 && (isBootRepost || postedAt - eventTimeMs > DAY_MS);
};

const shouldBeHubOnly = (
  state: RootState,
  message: Message,
  { isNew, isSilent, eventTimeMs, duplicateOfKey }: MessageArrival,
): boolean => {
  if (
    duplicateOfKey !== null &&
    selectItemById(state, duplicateOfKey)?.isHubOnly
  ) {
    return true;
  }
  if (!isNew) {
    const originalKey = duplicateOfKey ?? message.key;
    const original = state.messages.find(({ key }) => key === originalKey);
    return original?.isHubOnly ?? true;
  }
  return (
    isSilent ||
    isStale(message.postedAt, eventTimeMs, state.device.clock.bootEpochMs) ||
    isWithinQuietHours(selectSettings(state), new Date())
  );
};

const isBeyondHubLimit = (
  { messages }: RootState,
  message: Message,
): boolean => {
  const lastMessage = messages[MAX_HUB_ITEM_COUNT - 1];
  return (
    lastMessage !== undefined &&
    message.postedAt <= lastMessage.postedAt &&
    messages.every(({ key }) => key !== message.key)
  );
};

export const receiveMessage =
  (message: Message, arrival: MessageArrival): AppThunk =>
  (dispatch, getState) => {
    const state = getState();
    // Filtered here too, so that other apps cannot displace allowed messages from the list.
    if (!isAppEnabled(state.allowedApps, message.package)) {
      return;
    }
    if (!arrival.isNew && isBeyondHubLimit(state, message)) {
      return;
    }
    const isHubOnly = shouldBeHubOnly(state, message, arrival);
    dispatch(
      upsertMessage({
        message: {
          ...message,
          type: 'message',
          id: message.key,
          priority: PRIORITIES.message,
          isHubOnly,
        },
        openItemId: selectOpenItemId(state),
      }),
    );
    if (arrival.isNew && !isHubOnly) {
      dispatch(alertItem(message.key));
    }
  };
