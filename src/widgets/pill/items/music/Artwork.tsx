import MusicIcon from 'lucide-static/icons/music.svg';
import { memo, type ReactElement, useId } from 'react';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { Icon } from '../../../../shared/ui/Icon';
import { ART_GRADIENT_COLORS } from '../../theme/pillPalette';
import { usePillTheme } from '../../theme/usePillTheme';
import { Disc } from '../../ui/Disc';

// The largest icon of a collapsed pill. Up to this size the art is round.
const MAX_ROUND_SIZE_DP = 32;

type ArtworkProps = { artUri: string | null; sizeDp: number };

export const Artwork = memo(
  ({ artUri, sizeDp }: ArtworkProps): ReactElement => {
    const { palette } = usePillTheme();
    const gradientId = useId();
    const isRound = sizeDp <= MAX_ROUND_SIZE_DP;

    if (isRound && palette.isMonochrome) {
      return (
        <Disc sizeDp={sizeDp}>
          <Icon
            source={MusicIcon}
            size={sizeDp * 0.7}
            strokeWidth={2}
            color={palette.text}
          />
        </Disc>
      );
    }
    return (
      <Disc
        sizeDp={sizeDp}
        radiusDp={sizeDp / (isRound ? 2 : 4)}
        imageUri={artUri}
      >
        <Svg testID="art-gradient" width={sizeDp} height={sizeDp}>
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
              {ART_GRADIENT_COLORS.map((color, index) => (
                <Stop
                  key={color}
                  offset={index / (ART_GRADIENT_COLORS.length - 1)}
                  stopColor={color}
                />
              ))}
            </LinearGradient>
          </Defs>
          <Rect width={sizeDp} height={sizeDp} fill={`url(#${gradientId})`} />
        </Svg>
      </Disc>
    );
  },
);
