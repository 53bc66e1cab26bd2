import type { AppThunk } from '../redux/store';
import { selectCanShowPill } from '../visibility/visibilitySelectors';
import { selectItemById } from './itemSelectors';
import { getItemRules, type HubItem } from './itemTypes';
import {
  clearItemFlags,
  flagItem,
  type OpenView,
  setOpenView,
  startGlow,
} from './pillSlice';
import { selectIsReplying, selectScene } from './sceneSelectors';

const MIN_ALERT_INTERVAL_MS = 1000;

/** Makes the item eligible as the primary one again, and plays at most one glow a second. */
export const alertItem =
  (itemId: string): AppThunk =>
  (dispatch, getState) => {
    const { flagsByItemId, glow } = getState().pill;
    if (itemId in flagsByItemId) {
      dispatch(clearItemFlags(itemId));
    }
    const nowMs = Date.now();
    if (
      Math.abs(nowMs - (glow?.startedAt ?? 0)) >= MIN_ALERT_INTERVAL_MS &&
      selectCanShowPill(getState()) &&
      selectItemById(getState(), itemId)
    ) {
      dispatch(startGlow({ kind: 'alert', startedAt: nowMs }));
    }
  };

const changeView =
  (view: OpenView | null): AppThunk =>
  (dispatch, getState) => {
    const scene = selectScene(getState());
    if (
      'item' in scene &&
      (scene.item.expandsAutomatically || scene.item.interruptsOpenView)
    ) {
      dispatch(flagItem(scene.item, 'isAcknowledged'));
    }
    dispatch(setOpenView(view));
  };

export const expandItem = (itemId: string): AppThunk =>
  changeView({ kind: 'card', itemId });

export const openHub = (): AppThunk => changeView({ kind: 'hub' });

export const collapsePill = (): AppThunk => changeView(null);

export const handleOutsideTap = (): AppThunk => (dispatch, getState) => {
  const { kind } = selectScene(getState());
  // Taps on the keyboard count as outside taps.
  if ((kind === 'card' || kind === 'hub') && !selectIsReplying(getState())) {
    dispatch(collapsePill());
  }
};

export const openItemSource =
  (item: HubItem): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { overlay, tryCommand }) => {
    const { openSource } = getItemRules(item.type);
    if (
      openSource &&
      (await tryCommand('openSource', () => openSource(overlay, item)))
    ) {
      dispatch(collapsePill());
    }
  };

export const dismissItem =
  (item: HubItem): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { overlay, tryCommand }) => {
    const { dismissal } = getItemRules(item.type);
    if (dismissal === 'local') {
      dispatch(flagItem(item, 'isDismissed'));
    } else if (dismissal === 'notification') {
      await tryCommand('dismissNotification', () =>
        overlay.dismissNotification(item.id),
      );
    }
  };

export const openNotificationShade =
  (): AppThunk<Promise<boolean>> =>
  (_dispatch, _getState, { overlayWindow, tryCommand }) =>
    tryCommand('openNotificationShade', () =>
      overlayWindow.openNotificationShade(),
    );

/** Leaves the scene that failed to render, so that the next one can show. */
export const recoverFromRenderError = (): AppThunk => (dispatch, getState) => {
  const scene = selectScene(getState());
  dispatch(
    scene.kind === 'collapsed'
      ? flagItem(scene.item, 'isHubOnly')
      : collapsePill(),
  );
};
