import { createAppSelector } from '../redux/createAppSelector';
import type { RootState } from '../redux/store';
import { getConversationId } from '../reply/replySlice';
import { selectHubShortcuts } from '../shortcuts/shortcutsSlice';
import {
  selectCanShowPill,
  selectShowsOnlyCalls,
} from '../visibility/visibilitySelectors';
import { isHubItem, selectItemById, selectRankedItems } from './itemSelectors';
import { type HubItem, ITEM_TYPES, type PillItem } from './itemTypes';
import { selectOpenItemId } from './pillSlice';

/** What the overlay draws. The pill animates out to `empty`, and vanishes at once for `hidden`. */
export type Scene =
  | { kind: 'hidden' }
  | { kind: 'empty' }
  | { kind: 'hubButton' }
  | { kind: 'unlock' }
  | { kind: 'collapsed'; item: HubItem; secondaryItem: HubItem | null }
  | { kind: 'card'; item: HubItem }
  | { kind: 'hub' };

const getItemScene = (item: HubItem, rankedItems: HubItem[]): Scene => {
  if (item.expandsAutomatically && !item.isAcknowledged) {
    return { kind: 'card', item };
  }
  const secondaryItem = rankedItems.find(
    other => other !== item && ITEM_TYPES[other.type].isOngoing,
  );
  return { kind: 'collapsed', item, secondaryItem: secondaryItem ?? null };
};

export const selectOpenCardItem = (state: RootState): HubItem | undefined => {
  const itemId = selectOpenItemId(state);
  return itemId === null ? undefined : selectItemById(state, itemId);
};

const selectIsHidden = (state: RootState): boolean =>
  !selectCanShowPill(state) ||
  (selectShowsOnlyCalls(state) && selectRankedItems(state).length === 0);

export const selectScene = createAppSelector(
  [
    selectIsHidden,
    selectRankedItems,
    selectOpenCardItem,
    state => state.pill.openView?.kind === 'hub',
    state => selectHubShortcuts(state).length > 0,
  ],
  (
    isHidden,
    rankedItems: PillItem[],
    openCardItem,
    isHubOpen,
    hasShortcuts,
  ): Scene => {
    if (isHidden) {
      return { kind: 'hidden' };
    }
    const items = rankedItems.filter(isHubItem);
    const interruptingItem = items.find(
      item => item.interruptsOpenView && !item.isAcknowledged,
    );
    if (interruptingItem) {
      return getItemScene(interruptingItem, items);
    }
    if (openCardItem) {
      return { kind: 'card', item: openCardItem };
    }
    if (isHubOpen) {
      return { kind: 'hub' };
    }
    if (rankedItems[0]?.type === 'unlock') {
      return { kind: 'unlock' };
    }
    const shownItem =
      items.find(item => item.expandsAutomatically && !item.isAcknowledged) ??
      items[0];
    if (shownItem) {
      return getItemScene(shownItem, items);
    }
    return { kind: hasShortcuts ? 'hubButton' : 'empty' };
  },
);

/** The reply field is focused, and its card is the one on screen. */
export const selectIsReplying = (state: RootState): boolean => {
  const { focusedConversationId } = state.reply;
  if (focusedConversationId === null) {
    return false;
  }
  const scene = selectScene(state);
  return (
    scene.kind === 'card' &&
    scene.item.type === 'message' &&
    scene.item.hasReply &&
    getConversationId(scene.item) === focusedConversationId
  );
};
