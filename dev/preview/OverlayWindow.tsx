import {
  type ReactElement,
  type ReactNode,
  useEffect,
  useSyncExternalStore,
} from 'react';

import type { Rect } from '../../src/shared/native/NativeOverlayWindow';
import type { FakeDevice } from '../fakes';

type OverlayWindowProps = {
  device: FakeDevice;
  isAttached: boolean;
  children: ReactNode;
};

const getClipPath = (bounds: Rect | null): string =>
  bounds
    ? `xywh(${bounds.leftDp}px ${bounds.topDp}px ${bounds.widthDp}px ${bounds.heightDp}px)`
    : 'inset(50%)';

/** Clips the overlay to drawBounds as the service's window does, so that a wrong bound shows. */
export const OverlayWindow = ({
  device,
  isAttached,
  children,
}: OverlayWindowProps): ReactElement => {
  const { layout } = useSyncExternalStore(
    device.subscribeToChanges,
    device.getWindowState,
  );

  useEffect(() => {
    const handleKeyDown = (event: KeyboardEvent): void => {
      if (event.key === 'Escape') {
        device.pressBack();
      }
    };
    // TextInput stops the propagation of key events, so this listens in the capture phase.
    window.addEventListener('keydown', handleKeyDown, { capture: true });
    return () =>
      window.removeEventListener('keydown', handleKeyDown, { capture: true });
  }, [device]);

  return (
    <div
      className="layer overlay-window"
      style={{ clipPath: getClipPath(isAttached ? layout.drawBounds : null) }}
    >
      {children}
    </div>
  );
};
