import { memo, type ReactElement } from 'react';

import { selectIsVisualizerFrozen } from '../../../../features/device/deviceSlice';
import {
  VISUALIZER_BAR_COUNT,
  VISUALIZER_FRAME_INTERVAL_MS,
  VISUALIZER_KEYFRAMES,
} from '../../../../features/media/visualizerKeyframes';
import { useAppSelector } from '../../../../features/redux/hooks';
import { usePillTheme } from '../../theme/usePillTheme';

type MusicVisualizerProps = { isPlaying: boolean; sizeDp: number };

export const MusicVisualizer = memo(
  ({ isPlaying, sizeDp }: MusicVisualizerProps): ReactElement => {
    const { Visualizer, palette } = usePillTheme();
    const isFrozen = useAppSelector(selectIsVisualizerFrozen);
    return (
      <Visualizer
        keyframes={VISUALIZER_KEYFRAMES}
        barCount={VISUALIZER_BAR_COUNT}
        frameIntervalMs={VISUALIZER_FRAME_INTERVAL_MS}
        barColor={palette.accent}
        isPlaying={isPlaying && !isFrozen}
        style={{ width: sizeDp, height: sizeDp }}
      />
    );
  },
);
