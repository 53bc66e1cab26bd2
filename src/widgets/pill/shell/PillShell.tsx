import { type ReactElement, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { Rect } from '../../../shared/math/rect';
import { usePillTheme } from '../theme/usePillTheme';
import { ContentLayer } from './ContentLayer';
import { PillGlow } from './PillGlow';
import { PillShape } from './PillShape';
import { useAnimatedFrame } from './useAnimatedFrame';
import { type Layer, useLayerTransition } from './useLayerTransition';
import { useWindowLayout } from './useWindowLayout';

// Fractions of the shape's transition.
const FADE_IN_FRACTION = 0.5;
const FADE_OUT_FRACTION = 0.25;

type PillShellProps = {
  layer: Layer;
  /** The frame that the pill grows from when it is mounted. */
  initialFrame: Rect;
  secondaryFrame: Rect | null;
  isTouchable: boolean;
  testID?: string;
};

/** Moves the shape and the overlay window to each new layer, and cross-fades the content. */
export const PillShell = ({
  layer,
  initialFrame,
  secondaryFrame,
  isTouchable,
  testID,
}: PillShellProps): ReactElement => {
  const { transitionMs } = usePillTheme();
  const fadeOutMs = transitionMs * FADE_OUT_FRACTION;
  const { sequence, outgoingLayer } = useLayerTransition(layer, fadeOutMs);
  const [measurement, setMeasurement] = useState({ sequence: -1, heightDp: 0 });

  const measuredFrame =
    measurement.sequence === sequence
      ? { ...layer.frame, heightDp: measurement.heightDp }
      : null;
  const targetFrame = layer.isCard ? measuredFrame : layer.frame;
  const hasContent = layer.content !== null;

  useWindowLayout(
    targetFrame && [hasContent ? targetFrame : null, secondaryFrame],
    { isTouchable, reportsOutsideTaps: layer.isCard ?? false },
  );
  const shapeFrame = useAnimatedFrame(initialFrame, targetFrame);

  const handleLayout = ({ nativeEvent }: LayoutChangeEvent): void => {
    const heightDp = Math.round(nativeEvent.layout.height);
    // Pixel rounding changes the height slightly while the shape moves.
    if (!measuredFrame || Math.abs(heightDp - measuredFrame.heightDp) > 1) {
      setMeasurement({ sequence, heightDp });
    }
  };

  return (
    <PillShape frame={shapeFrame} glow={<PillGlow />} testID={testID}>
      {outgoingLayer && (
        <ContentLayer
          key={sequence - 1}
          layer={outgoingLayer}
          shapeFrame={shapeFrame}
          fadeMs={fadeOutMs}
          isOutgoing
        />
      )}
      {hasContent && (
        <ContentLayer
          key={sequence}
          layer={layer}
          shapeFrame={shapeFrame}
          fadeMs={transitionMs * FADE_IN_FRACTION}
          onLayout={handleLayout}
        />
      )}
    </PillShape>
  );
};
