import type { ReactElement } from 'react';

import { Icon, type IconSource } from '../../../shared/ui/Icon';
import { ProgressRing } from '../../../shared/ui/ProgressRing';
import { applyOpacity } from '../theme/pillPalette';
import { usePillTheme } from '../theme/usePillTheme';
import { Disc } from './Disc';

type AccentIconProps = {
  source: IconSource;
  sizeDp: number;
  /** 0 to 100 draws a ring around the icon; null draws a tinted disc. */
  progressPercent: number | null;
};

export const AccentIcon = ({
  source,
  sizeDp,
  progressPercent,
}: AccentIconProps): ReactElement => {
  const color = usePillTheme().palette.accent;
  const icon = (
    <Icon source={source} size={sizeDp * 0.52} strokeWidth={2} color={color} />
  );
  return progressPercent === null ? (
    <Disc sizeDp={sizeDp} backgroundColor={applyOpacity(color, 0.2)}>
      {icon}
    </Disc>
  ) : (
    <ProgressRing
      progress={progressPercent / 100}
      sizeDp={sizeDp}
      color={color}
    >
      {icon}
    </ProgressRing>
  );
};
