import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import isEqual from 'fast-deep-equal';

import { removeNotification } from '../notifications/notificationActions';
import type { Message } from '../overlay/overlayEvents';
import {
  applyHubLimit,
  compareNewestFirst,
  type PillItemBase,
} from '../pill/pillItem';

export type MessageItem = PillItemBase & Message & { type: 'message' };

export const upsertMessage = createAction<{
  message: MessageItem;
  openItemId: string | null;
}>('messages/upsertMessage');

/**
 * The newest messages, newest first. A plain reducer, because it runs for every notification
 * and Immer would create a draft of each element.
 */
export const messagesReducer = (
  messages: MessageItem[] = [],
  action: UnknownAction,
): MessageItem[] => {
  if (upsertMessage.match(action)) {
    const { message, openItemId } = action.payload;
    const previous = messages.find(({ key }) => key === message.key);
    if (isEqual(previous, message)) {
      return messages;
    }
    const otherMessages = messages.filter(other => other !== previous);
    return applyHubLimit(
      [message, ...otherMessages].sort(compareNewestFirst),
      openItemId,
    );
  }
  if (removeNotification.match(action)) {
    const remaining = messages.filter(({ key }) => key !== action.payload);
    return remaining.length === messages.length ? messages : remaining;
  }
  return messages;
};
