import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ANIMATION_SPEEDS,
  type PillAppearance,
  THEMES,
} from '../../features/settings/pillSettings';
import { AppText } from '../../shared/ui/AppText';
import { Card } from '../../shared/ui/Card';
import { SegmentedControl } from '../controls/SegmentedControl';

type StyleCardProps = Pick<PillAppearance, 'theme' | 'animSpeed'> & {
  onChange: (changes: Partial<PillAppearance>) => void;
};

export const StyleCard = memo(
  ({ theme, animSpeed, onChange }: StyleCardProps): ReactElement => {
    const { t } = useTranslation('customise');

    return (
      <Card>
        <AppText>{t('theme.label')}</AppText>
        <SegmentedControl
          label={t('theme.label')}
          options={THEMES}
          value={theme}
          getOptionLabel={option => t(`theme.${option}.name`)}
          onChange={option => onChange({ theme: option })}
        />
        <AppText variant="caption" color="textSecondary">
          {t(`theme.${theme}.description`)}
        </AppText>
        <AppText>{t('speed.label')}</AppText>
        <SegmentedControl
          label={t('speed.label')}
          options={ANIMATION_SPEEDS}
          value={animSpeed}
          getOptionLabel={option => t(`speed.${option}`)}
          onChange={option => onChange({ animSpeed: option })}
        />
      </Card>
    );
  },
);
