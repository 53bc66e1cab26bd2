import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Message } from '../overlay/overlayEvents';
import { MAX_HUB_ITEM_COUNT } from '../pill/pillItem';
import type { RootState } from '../redux/store';

export type ReplyDraft = {
  conversationId: string;
  text: string;
  status: 'editing' | 'sending' | 'failed';
};

type ReplyState = {
  /** The conversation whose reply field has the keyboard. */
  focusedConversationId: string | null;
  /** Most recently edited first. Kept after removal, since apps cancel and post again. */
  drafts: ReplyDraft[];
};

const initialState: ReplyState = { focusedConversationId: null, drafts: [] };

/** Includes the title, because some apps reuse one key for different conversations. */
export const getConversationId = ({ key, title }: Message): string =>
  `${key}\n${title}`;

export const replySlice = createSlice({
  name: 'reply',
  initialState,
  reducers: {
    focusReply: (state, { payload: conversationId }: PayloadAction<string>) => {
      state.focusedConversationId = conversationId;
    },
    blurReply: state => {
      state.focusedConversationId = null;
    },
    setDraft: (state, { payload: draft }: PayloadAction<ReplyDraft>) => {
      const otherDrafts = state.drafts.filter(
        ({ conversationId }) => conversationId !== draft.conversationId,
      );
      state.drafts =
        draft.text === ''
          ? otherDrafts
          : [draft, ...otherDrafts].slice(0, MAX_HUB_ITEM_COUNT);
    },
  },
});

export const { focusReply, blurReply, setDraft } = replySlice.actions;

export const selectDraft = (
  state: RootState,
  conversationId: string,
): ReplyDraft | undefined =>
  state.reply.drafts.find(draft => draft.conversationId === conversationId);
