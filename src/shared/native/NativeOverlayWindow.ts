import type { CodegenTypes, TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

/** Display coordinates. The React surface always covers the display; the window clips it. */
export type Rect = {
  leftDp: number;
  topDp: number;
  widthDp: number;
  heightDp: number;
};

export type WindowLayout = {
  /** The drawn area, glow included. null hides the window. */
  drawBounds: Rect | null;
  /** The areas that take touches. Empty makes the window not touchable. */
  touchBounds: Rect[];
  /** While false, touches on other apps do not wake JavaScript. */
  reportsOutsideTaps: boolean;
};

export interface Spec extends TurboModule {
  readonly onOutsideTap: CodegenTypes.EventEmitter<void>;
  /** Back reaches the window only while it is focusable. */
  readonly onBackPress: CodegenTypes.EventEmitter<void>;

  startEvents(): Promise<void>;
  /** Resolves without a window too: the latest layout applies when the service connects. */
  setWindowLayout(layout: WindowLayout): Promise<void>;
  /** When window focus arrives, Kotlin shows the keyboard for the focused text field. */
  setFocusable(isFocusable: boolean): Promise<void>;
  /** Keeps the ReactHost resumed for at least durationMs. */
  requestFrames(durationMs: number): Promise<void>;
  openNotificationShade(): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('LozengeOverlayWindow');
