import type { ReactElement } from 'react';

import type { Rect } from '../../src/shared/native/NativeOverlayWindow';

type CameraCutoutProps = { bounds: Rect; isLandscape: boolean };

export const CameraCutout = ({
  bounds,
  isLandscape,
}: CameraCutoutProps): ReactElement => {
  const { leftDp, topDp, widthDp, heightDp } = bounds;
  const style = isLandscape
    ? { left: topDp, bottom: leftDp, width: heightDp, height: widthDp }
    : { left: leftDp, top: topDp, width: widthDp, height: heightDp };

  return (
    <div className="camera-cutout" data-testid="camera-cutout" style={style} />
  );
};
