import type { Message } from '../overlay/overlayEvents';
import { selectItemById } from '../pill/itemSelectors';
import type { AppThunk } from '../redux/store';
import {
  getConversationId,
  type ReplyDraft,
  selectDraft,
  setDraft,
} from './replySlice';

export const MAX_REPLY_LENGTH = 1000;

// Counts code points, so that an emoji is not two characters.
export const getReplyLength = (text: string): number => [...text.trim()].length;

export const canSendDraft = (draft: ReplyDraft): boolean => {
  const length = getReplyLength(draft.text);
  return draft.status !== 'sending' && length > 0 && length <= MAX_REPLY_LENGTH;
};

export const editDraft =
  (message: Message, text: string): AppThunk =>
  (dispatch, getState) => {
    const conversationId = getConversationId(message);
    const isSending =
      selectDraft(getState(), conversationId)?.status === 'sending';
    dispatch(
      setDraft({
        conversationId,
        text,
        status: isSending ? 'sending' : 'editing',
      }),
    );
  };

export const sendReply =
  (message: Message): AppThunk<Promise<void>> =>
  async (dispatch, getState, { overlay, tryCommand }) => {
    const conversationId = getConversationId(message);
    const draft = selectDraft(getState(), conversationId);
    // The key can have passed to another conversation since the card was rendered.
    const currentItem = selectItemById(getState(), message.key);
    const isCurrent =
      currentItem?.type === 'message' &&
      currentItem.hasReply &&
      getConversationId(currentItem) === conversationId;
    if (!isCurrent || draft === undefined || !canSendDraft(draft)) {
      return;
    }

    dispatch(setDraft({ ...draft, status: 'sending' }));
    const isSent = await tryCommand('reply', () =>
      overlay.reply(message.key, draft.text.trim()),
    );

    // Text typed during the send is kept.
    const text = selectDraft(getState(), conversationId)?.text ?? '';
    dispatch(
      setDraft({
        conversationId,
        text: isSent && text === draft.text ? '' : text,
        status: isSent ? 'editing' : 'failed',
      }),
    );
  };
