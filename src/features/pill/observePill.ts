import { MINUTE_MS, SECOND_MS } from '../../shared/time/units';
import { observeStore } from '../redux/observeStore';
import type { AppStore, RootState } from '../redux/store';
import type { ReplyDraft } from '../reply/replySlice';
import type { Services } from '../services/createServices';
import { selectSettings } from '../settings/settingsSlice';
import { flagItem, type OpenView, setOpenView } from './pillSlice';
import {
  selectIsReplying,
  selectOpenCardItem,
  selectScene,
} from './sceneSelectors';

const MESSAGE_COMPACT_DELAY_MS = 10 * SECOND_MS;
// An abandoned reply field would keep the keyboard and the frame lease, and Android reports no
// end for a cancelled scroll.
const INTERACTION_TIMEOUT_MS = 2 * MINUTE_MS;

// A change of any field restarts the timeout.
type AutoCollapse = {
  delayMs: number;
  openView: OpenView;
  touchCount: number;
  latestDraft: ReplyDraft | undefined;
};

const selectAutoCollapse = (state: RootState): AutoCollapse | null => {
  const { openView, touchCount, isDragging } = state.pill;
  if (openView === null) {
    return null;
  }
  const isSuspended =
    // Exploring a card with TalkBack produces no touches.
    state.device.isScreenReaderOn ||
    selectOpenCardItem(state)?.expandsAutomatically;
  const delayMs =
    isDragging || selectIsReplying(state)
      ? INTERACTION_TIMEOUT_MS
      : selectSettings(state).autoCollapseSec * SECOND_MS;
  return isSuspended
    ? null
    : { delayMs, openView, touchCount, latestDraft: state.reply.drafts[0] };
};

const selectIsOpenViewObsolete = (state: RootState): boolean => {
  const { openView } = state.pill;
  return (
    openView !== null &&
    (selectScene(state).kind === 'hidden' ||
      (openView.kind === 'card' && selectOpenCardItem(state) === undefined))
  );
};

const selectFullWidthMessage = (
  state: RootState,
): { id: string; postedAt: number } | null => {
  const scene = selectScene(state);
  return scene.kind === 'collapsed' &&
    scene.item.type === 'message' &&
    !scene.item.isCompact
    ? { id: scene.item.id, postedAt: scene.item.postedAt }
    : null;
};

/** The changes that the pill makes by itself. */
export const observePill = (store: AppStore, { scheduler }: Services): void => {
  const closeView = (): void => {
    store.dispatch(setOpenView(null));
  };

  observeStore(store, selectAutoCollapse, autoCollapse =>
    autoCollapse
      ? scheduler.startTimeout(closeView, autoCollapse.delayMs)
      : undefined,
  );

  observeStore(store, selectIsOpenViewObsolete, isObsolete => {
    if (isObsolete) {
      closeView();
    }
  });

  observeStore(store, selectFullWidthMessage, message =>
    message
      ? scheduler.startTimeout(
          () => store.dispatch(flagItem(message, 'isCompact')),
          MESSAGE_COMPACT_DELAY_MS,
        )
      : undefined,
  );
};
