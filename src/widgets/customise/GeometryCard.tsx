import FocusIcon from 'lucide-static/icons/focus.svg';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { selectDisplay } from '../../features/device/deviceSlice';
import { useAppSelector } from '../../features/redux/hooks';
import { fitToCamera } from '../../features/settings/fitToCamera';
import {
  type PillAppearance,
  POSITIONS,
} from '../../features/settings/pillSettings';
import { AppText } from '../../shared/ui/AppText';
import { Button } from '../../shared/ui/Button';
import { Card } from '../../shared/ui/Card';
import { SegmentedControl } from '../controls/SegmentedControl';
import { SIZE_FIELDS, SizeSlider } from './SizeSlider';

type GeometryCardProps = {
  appearance: PillAppearance;
  onChange: (changes: Partial<PillAppearance>) => void;
};

export const GeometryCard = ({
  appearance,
  onChange,
}: GeometryCardProps): ReactElement => {
  const { t } = useTranslation('customise');
  const cameraFit = fitToCamera(useAppSelector(selectDisplay));

  return (
    <Card>
      <AppText>{t('position.label')}</AppText>
      <SegmentedControl
        label={t('position.label')}
        options={POSITIONS}
        value={appearance.position}
        getOptionLabel={position => t(`position.${position}`)}
        onChange={position => onChange({ position })}
      />
      <View style={styles.sliders}>
        {SIZE_FIELDS.map(field => (
          <SizeSlider
            key={field}
            field={field}
            valueDp={appearance[field]}
            onChange={onChange}
          />
        ))}
      </View>
      {cameraFit && (
        <Button
          variant="tonal"
          icon={FocusIcon}
          label={t('fitToCamera')}
          onPress={() => onChange(cameraFit)}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  sliders: { marginTop: 8, marginBottom: -8 },
});
