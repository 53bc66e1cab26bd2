import type {
  RawMessage,
  RawNotification,
} from '../../shared/native/NativeNotifications';
import { cleanLine, cleanText } from '../../shared/text/cleanText';
import { getImageUri } from '../images/imageUri';
import {
  findReplyAction,
  hasFlag,
  parseActions,
  parseLockScreenPolicy,
} from '../notifications/notificationFields';
import type { Message } from '../overlay/overlayEvents';

const MAX_SUGGESTED_REPLY_COUNT = 3;
const MAX_CAPTION_DELAY_MS = 1000;
// "Five-a-side (2 messages)" or "Ivo (3)", in any language.
const COUNT_SUFFIX = / \((\d+)[^()]*\)$/;

type MessageContent = Pick<
  Message,
  'title' | 'senderName' | 'text' | 'expandedText' | 'iconUri' | 'unread'
>;

// An empty senderName is a redacted sender, not the device owner.
const isOwnEntry = (entry: RawMessage): boolean => entry.senderName === null;

const isCaption = (
  entry: RawMessage,
  previous: RawMessage | undefined,
): boolean =>
  previous !== undefined &&
  previous.dataMimeType !== null &&
  entry.dataMimeType === null &&
  entry.senderName === previous.senderName &&
  entry.timestampMs - previous.timestampMs <= MAX_CAPTION_DELAY_MS;

const countUnreadEntries = ({ messages }: RawNotification): number =>
  messages
    .slice(messages.map(isOwnEntry).lastIndexOf(true) + 1)
    .filter((entry, index, entries) => !isCaption(entry, entries[index - 1]))
    .length;

// The number must be the message count, so that a name such as "Class (2024)" is kept.
const removeCountSuffix = (title: string, raw: RawNotification): string =>
  title.replace(COUNT_SUFFIX, (suffix: string, count: string) =>
    [raw.messages.length, raw.badgeCount].includes(Number(count)) ? '' : suffix,
  );

const parseConversation = (
  raw: RawNotification,
  lastEntry: RawMessage,
): MessageContent => {
  const incomingEntry = raw.messages.filter(entry => !isOwnEntry(entry)).at(-1);
  const senderName = cleanLine(incomingEntry?.senderName);
  const title =
    cleanLine(raw.hiddenConversationTitle) ||
    removeCountSuffix(cleanLine(raw.conversationTitle), raw) ||
    senderName ||
    cleanLine(raw.title);
  const isGroup = raw.isGroupConversation && senderName !== title;
  // An image or sticker entry can have no text.
  const text = cleanText(lastEntry.text) || cleanText(raw.text);
  const senderIconUri = getImageUri(incomingEntry?.senderIcon);
  const largeIconUri = getImageUri(raw.largeIcon);
  return {
    title,
    senderName: isGroup && !isOwnEntry(lastEntry) ? senderName : '',
    text: cleanLine(text),
    expandedText: text,
    iconUri: isGroup
      ? (largeIconUri ?? senderIconUri)
      : (senderIconUri ?? largeIconUri),
    unread: countUnreadEntries(raw),
  };
};

const parsePlainContent = (raw: RawNotification): MessageContent => {
  // bigText is never the snippet: privacy modes leave the body only there.
  const text = cleanText(raw.text) || cleanText(raw.textLines.at(-1));
  const bigText = cleanText(raw.bigText);
  // Mail apps put the subject in text and the preview in bigText.
  const isTextRepeated = bigText.includes(text.replace(/(…|\.{3})$/, ''));
  return {
    title: removeCountSuffix(cleanLine(raw.title), raw),
    senderName: '',
    text: cleanLine(text),
    expandedText: isTextRepeated ? bigText : `${text}\n${bigText}`.trim(),
    iconUri: getImageUri(raw.largeIcon),
    // A summary's number can count something other than its messages.
    unread: hasFlag(raw, 'groupSummary') ? 1 : Math.max(raw.badgeCount, 1),
  };
};

const parseSuggestedReplies = (suggestions: string[]): string[] =>
  [...new Set(suggestions.map(cleanLine))]
    .filter(suggestion => suggestion !== '')
    .slice(0, MAX_SUGGESTED_REPLY_COUNT);

/**
 * The device owner wrote the last entry. An app reports a failed reply in the same way, but then
 * omits the reply action.
 */
export const isAnswered = (raw: RawNotification): boolean => {
  const lastEntry = raw.messages.at(-1);
  return (
    lastEntry !== undefined &&
    isOwnEntry(lastEntry) &&
    findReplyAction(raw) !== undefined
  );
};

export const parseMessage = (raw: RawNotification): Message => {
  const lastEntry = raw.messages.at(-1);
  const content = lastEntry
    ? parseConversation(raw, lastEntry)
    : parsePlainContent(raw);
  const replyAction = findReplyAction(raw);
  const appLabel = cleanLine(raw.appLabel);
  return {
    ...content,
    key: raw.key,
    package: raw.packageName,
    appLabel,
    title: content.title || appLabel,
    hasReply: replyAction !== undefined,
    actions: parseActions(raw),
    suggestedReplies: replyAction
      ? parseSuggestedReplies([
          ...replyAction.choices,
          ...raw.ranking.smartReplies,
        ])
      : [],
    lockScreen: parseLockScreenPolicy(raw),
    postedAt: raw.postTimeMs,
  };
};
