import LayoutGridIcon from 'lucide-static/icons/layout-grid.svg';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '../../../shared/ui/Icon';
import { usePillTheme } from '../theme/usePillTheme';
import { Disc } from '../ui/Disc';
import { CollapsedButton } from './CollapsedButton';

/** Keeps the shortcuts within reach while there is no item. */
export const HubButton = (): ReactElement => {
  const { t } = useTranslation('pill');
  const { appearance, palette } = usePillTheme();
  return (
    <CollapsedButton item={null} label={t('openHub')} gestureTestId="hub-swipe">
      <Disc sizeDp={appearance.heightDp}>
        <Icon
          source={LayoutGridIcon}
          size={appearance.heightDp * 0.45}
          strokeWidth={2}
          color={palette.text}
        />
      </Disc>
    </CollapsedButton>
  );
};
