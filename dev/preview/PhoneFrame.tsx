import {
  type PointerEvent,
  type ReactElement,
  useSyncExternalStore,
} from 'react';

import type { Rect } from '../../src/shared/native/NativeOverlayWindow';
import type { FakeDevice } from '../fakes';
import { CameraCutout } from './CameraCutout';
import { OverlayWindow } from './OverlayWindow';
import { SystemSettingsPage } from './SystemSettingsPage';

type PhoneFrameProps = {
  device: FakeDevice;
  activity: ReactElement;
  overlay: ReactElement;
};

const containsPoint = (bounds: Rect, xDp: number, yDp: number): boolean =>
  xDp >= bounds.leftDp &&
  xDp < bounds.leftDp + bounds.widthDp &&
  yDp >= bounds.topDp &&
  yDp < bounds.topDp + bounds.heightDp;

export const PhoneFrame = ({
  device,
  activity,
  overlay,
}: PhoneFrameProps): ReactElement => {
  const { isActivityResumed, isOverlayConnected } = useSyncExternalStore(
    device.subscribeToChanges,
    device.getStatus,
  );
  const { display, isLandscape, isLocked, isScreenOn, systemWindows } =
    useSyncExternalStore(device.subscribeToChanges, device.getDeviceState);
  const settingsPage = useSyncExternalStore(
    device.subscribeToChanges,
    device.getOpenSettingsPage,
  );
  const isFullScreen = systemWindows?.length === 0;
  const isShadeOpen =
    !isLocked &&
    systemWindows?.some(({ heightDp }) => heightDp >= display.heightDp);
  const size = isLandscape
    ? { width: display.heightDp, height: display.widthDp }
    : { width: display.widthDp, height: display.heightDp };

  const handlePointerDown = (event: PointerEvent<HTMLDivElement>): void => {
    const { left, top } = event.currentTarget.getBoundingClientRect();
    const { drawBounds, touchBounds } = device.getWindowState().layout;
    const isInside = touchBounds.some(bounds =>
      containsPoint(bounds, event.clientX - left, event.clientY - top),
    );
    if (drawBounds && !isInside) {
      device.tapOutside();
    }
  };

  return (
    <div
      className="phone"
      data-testid="phone"
      style={size}
      onPointerDownCapture={handlePointerDown}
    >
      <div
        className="layer activity"
        data-testid="activity"
        inert={!isActivityResumed}
      >
        {activity}
      </div>
      {settingsPage && (
        <SystemSettingsPage device={device} page={settingsPage} />
      )}
      {!isActivityResumed && !settingsPage && (
        <div className="layer wallpaper">{isLocked && 'Lock screen'}</div>
      )}
      {!isFullScreen && <div className="status-bar" aria-hidden />}
      {isShadeOpen && <div className="layer shade">Notification shade</div>}
      <OverlayWindow device={device} isAttached={isOverlayConnected}>
        {overlay}
      </OverlayWindow>
      {!isScreenOn && <div className="layer screen-off" />}
      {display.cutout && (
        <CameraCutout bounds={display.cutout} isLandscape={isLandscape} />
      )}
    </div>
  );
};
