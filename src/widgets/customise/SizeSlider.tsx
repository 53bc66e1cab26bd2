import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  type PillAppearance,
  SETTING_RANGES,
} from '../../features/settings/pillSettings';
import { SliderField } from '../../shared/ui/SliderField';

export const SIZE_FIELDS = ['widthDp', 'heightDp', 'offsetDp'] as const;

type SizeSliderProps = {
  field: (typeof SIZE_FIELDS)[number];
  valueDp: number;
  onChange: (changes: Partial<PillAppearance>) => void;
};

export const SizeSlider = memo(
  ({ field, valueDp, onChange }: SizeSliderProps): ReactElement => {
    const { t } = useTranslation('customise');

    return (
      <SliderField
        label={t(field)}
        value={valueDp}
        valueText={t('sizeValue', { valueDp })}
        range={SETTING_RANGES[field]}
        onChange={value => onChange({ [field]: value })}
      />
    );
  },
);
