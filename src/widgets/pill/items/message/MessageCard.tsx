import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { MessageItem } from '../../../../features/messages/messagesSlice';
import {
  useAppDispatch,
  useAppSelector,
} from '../../../../features/redux/hooks';
import {
  getConversationId,
  selectDraft,
} from '../../../../features/reply/replySlice';
import { editDraft } from '../../../../features/reply/replyThunks';
import { CONTROL_SIZE_DP } from '../../../../shared/theme/tokens';
import { CardHeader } from '../../card/CardHeader';
import { Avatar } from '../../ui/Avatar';
import { ChipRow } from '../../ui/ChipRow';
import { NotificationActions } from '../../ui/NotificationActions';
import { PillText } from '../../ui/PillText';
import type { CardProps } from '../itemView';
import { UnreadBadge } from './UnreadBadge';

const MAX_TEXT_LINE_COUNT = 8;
const BADGE_HEIGHT_DP = 22;

export const MessageCard = ({ item }: CardProps<MessageItem>): ReactElement => {
  const { t } = useTranslation('pill');
  const dispatch = useAppDispatch();
  // A suggestion replaces the field's text, so none is offered over text that the user typed.
  const hasTypedText = useAppSelector(state => {
    const draft = selectDraft(state, getConversationId(item));
    return draft !== undefined && !item.suggestedReplies.includes(draft.text);
  });
  const suggestedReplies = hasTypedText ? [] : item.suggestedReplies;

  return (
    <>
      <CardHeader
        item={item}
        summary={{ title: item.title, body: item.senderName }}
        icon={
          <Avatar
            name={item.title}
            imageUri={item.iconUri}
            sizeDp={CONTROL_SIZE_DP}
          />
        }
      >
        <UnreadBadge count={item.unread} heightDp={BADGE_HEIGHT_DP} />
      </CardHeader>
      <PillText
        fontSize={16}
        numberOfLines={MAX_TEXT_LINE_COUNT}
        isSecondary={item.expandedText === ''}
      >
        {item.expandedText || t('message.new')}
      </PillText>
      <NotificationActions item={item} />
      <ChipRow
        isOutlined
        chips={suggestedReplies.map(text => ({
          label: text,
          onPress: () => dispatch(editDraft(item, text)),
        }))}
      />
    </>
  );
};
