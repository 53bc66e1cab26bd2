import type { MessageItem } from '../../../../features/messages/messagesSlice';
import { joinNonEmpty } from '../../../../shared/text/cleanText';
import { Avatar } from '../../ui/Avatar';
import { formatAge } from '../formatAge';
import type { ItemView, TextContext } from '../itemView';
import { MessageCard } from './MessageCard';
import { ReplyField } from './ReplyField';
import { getBadgeWidthDp, UnreadBadge } from './UnreadBadge';

const getSnippet = (item: MessageItem, { t }: TextContext): string =>
  joinNonEmpty([item.senderName, item.text || t('message.new')], ': ');

export const messageView: ItemView<MessageItem> = {
  ItemIcon: ({ item, sizeDp }) => (
    <Avatar name={item.title} imageUri={item.iconUri} sizeDp={sizeDp} />
  ),
  Card: MessageCard,
  CardFooter: ({ item }) => item.hasReply && <ReplyField message={item} />,
  getCaption: (item, context) =>
    `${item.appLabel} · ${formatAge(item.postedAt, context)}`,
  getSummary: (item, context) => ({
    title: item.title,
    body: getSnippet(item, context),
    age: formatAge(item.postedAt, context),
    status:
      item.unread > 0
        ? context.t('message.unread', { count: item.unread })
        : undefined,
  }),
  getCollapsedContent: (item, context, { metrics }) => {
    const badgeHeightDp = Math.max(16, metrics.iconSizeDp - 4);
    return {
      ...(!item.isCompact && {
        title: item.title,
        snippet: getSnippet(item, context),
      }),
      accessory: <UnreadBadge count={item.unread} heightDp={badgeHeightDp} />,
      accessoryWidthDp: getBadgeWidthDp(item.unread, badgeHeightDp),
    };
  },
};
