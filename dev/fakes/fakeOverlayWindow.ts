import type {
  Spec,
  WindowLayout,
} from '../../src/shared/native/NativeOverlayWindow';
import { createEventSource } from './eventSource';
import type { FakeContext } from './fakeContext';

type WindowState = { layout: WindowLayout; isFocusable: boolean };

export type OverlayWindowControls = {
  getWindowState(): WindowState;
  tapOutside(): void;
  /** Does nothing unless the window is focusable. */
  pressBack(): void;
};

const HIDDEN_WINDOW: WindowState = {
  layout: { drawBounds: null, touchBounds: [], reportsOutsideTaps: false },
  isFocusable: false,
};

export const createFakeOverlayWindow = (
  context: FakeContext,
): { module: Spec; controls: OverlayWindowControls } => {
  const events = createEventSource(context);
  const outsideTap = events.createEmitter();
  const backPress = events.createEmitter();
  let windowState = HIDDEN_WINDOW;

  const updateWindow = (changes: Partial<WindowState>): void => {
    windowState = { ...windowState, ...changes };
    context.notifyChange();
  };

  context.onProcessDeath(() => updateWindow(HIDDEN_WINDOW));

  return {
    module: {
      onOutsideTap: outsideTap.subscribe,
      onBackPress: backPress.subscribe,
      startEvents: async () => events.start(),
      setWindowLayout: async layout => updateWindow({ layout }),
      setFocusable: async isFocusable => updateWindow({ isFocusable }),
      requestFrames: async () => {},
      openNotificationShade: async () => {},
    },
    controls: {
      getWindowState: () => windowState,
      tapOutside: () => {
        if (windowState.layout.reportsOutsideTaps) {
          outsideTap.emit();
        }
      },
      pressBack: () => {
        if (windowState.isFocusable) {
          backPress.emit();
        }
      },
    },
  };
};
