import isEqual from 'fast-deep-equal';

import { getBoundingRect } from '../../shared/math/rect';
import type { BridgeModules } from '../../shared/native/bridgeModules';
import type { WindowLayout } from '../../shared/native/NativeOverlayWindow';
import type { Cancel, Scheduler } from '../scheduler/createScheduler';
import type { CommandRunner } from '../services/createCommandRunner';

const HIDDEN_LAYOUT: WindowLayout = {
  drawBounds: null,
  touchBounds: [],
  reportsOutsideTaps: false,
};

export type WindowController = {
  /** Grows the window at once, and shrinks it when the transition has ended. */
  transitionToLayout(layout: WindowLayout, transitionMs: number): void;
  hideWindow(): void;
};

export const createWindowController = (
  overlayWindow: BridgeModules['overlayWindow'],
  scheduler: Scheduler,
  { runWithRetry }: CommandRunner,
): WindowController => {
  let appliedLayout = HIDDEN_LAYOUT;
  let targetLayout = HIDDEN_LAYOUT;
  let cancelRetry: Cancel | undefined;
  let cancelShrink: Cancel | undefined;

  const applyLayout = (layout: WindowLayout): void => {
    if (!isEqual(layout, appliedLayout)) {
      appliedLayout = layout;
      cancelRetry?.();
      cancelRetry = runWithRetry('setWindowLayout', () =>
        overlayWindow.setWindowLayout(layout),
      );
    }
  };

  return {
    transitionToLayout: (layout, transitionMs) => {
      if (isEqual(layout, targetLayout)) {
        return;
      }
      targetLayout = layout;
      cancelShrink?.();
      applyLayout({
        ...layout,
        drawBounds: getBoundingRect(
          [appliedLayout.drawBounds, layout.drawBounds].filter(
            bounds => bounds !== null,
          ),
        ),
      });
      if (!isEqual(appliedLayout, layout)) {
        cancelShrink = scheduler.startTimeout(
          () => applyLayout(layout),
          transitionMs,
        );
      }
    },
    hideWindow: () => {
      targetLayout = HIDDEN_LAYOUT;
      cancelShrink?.();
      applyLayout(HIDDEN_LAYOUT);
    },
  };
};
