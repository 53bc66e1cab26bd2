import { isAppEnabled } from '../apps/allowedAppsSlice';
import { getAppIconUri } from '../images/imageUri';
import {
  getPublicContent,
  isHiddenByLock,
  selectLockState,
} from '../notifications/lockScreenAccess';
import { createAppSelector } from '../redux/createAppSelector';
import type { MessageItem } from './messagesSlice';

const redactForLockScreen = (message: MessageItem): MessageItem => {
  const visibleMessage =
    message.lockScreen.visibility === 'public'
      ? message
      : {
          ...message,
          ...getPublicContent(message),
          senderName: '',
          iconUri: getAppIconUri(message.package),
        };
  return {
    ...visibleMessage,
    expandedText: visibleMessage.text,
    hasReply: false,
    actions: [],
    suggestedReplies: [],
  };
};

// Suggested replies go too, because they hint at the text.
const removeText = (message: MessageItem): MessageItem => ({
  ...message,
  text: '',
  expandedText: '',
  suggestedReplies: [],
});

export const selectMessageItems = createAppSelector(
  [state => state.messages, state => state.allowedApps, selectLockState],
  (messages, allowedApps, lockState): MessageItem[] =>
    messages
      .filter(
        message =>
          isAppEnabled(allowedApps, message.package) &&
          !isHiddenByLock(message.lockScreen, lockState),
      )
      .map(message => {
        const item =
          lockState === 'unlocked' ? message : redactForLockScreen(message);
        return allowedApps[item.package]?.hideText ? removeText(item) : item;
      }),
);
