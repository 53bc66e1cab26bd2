import { selectIsReplying } from '../pill/sceneSelectors';
import { observeStore } from '../redux/observeStore';
import type { AppStore, RootState } from '../redux/store';
import type { Services } from '../services/createServices';
import { blurReply } from './replySlice';

const selectIsFocusStale = (state: RootState): boolean =>
  state.reply.focusedConversationId !== null && !selectIsReplying(state);

/** A focusable overlay blocks other apps' keyboards, so the flag is derived and never set by hand. */
export const observeReplyFocus = (
  store: AppStore,
  { overlayWindow, runWithRetry }: Services,
): void => {
  observeStore(store, selectIsReplying, isReplying =>
    runWithRetry('setFocusable', () => overlayWindow.setFocusable(isReplying)),
  );

  // Otherwise the keyboard would return by itself when the interrupted card does.
  observeStore(store, selectIsFocusStale, isFocusStale => {
    if (isFocusStale) {
      store.dispatch(blurReply());
    }
  });
};
