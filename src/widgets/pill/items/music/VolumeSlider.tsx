import VolumeLowIcon from 'lucide-static/icons/volume-1.svg';
import VolumeHighIcon from 'lucide-static/icons/volume-2.svg';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { setVolume } from '../../../../features/media/mediaThunks';
import type { MediaSession } from '../../../../features/overlay/overlayEvents';
import { useAppDispatch } from '../../../../features/redux/hooks';
import { Icon } from '../../../../shared/ui/Icon';
import { usePillTheme } from '../../theme/usePillTheme';
import { ErrorText } from '../../ui/ErrorText';
import { PillSlider } from '../../ui/PillSlider';

type VolumeSliderProps = { session: MediaSession };

export const VolumeSlider = ({ session }: VolumeSliderProps): ReactElement => {
  const { t } = useTranslation('pill');
  const dispatch = useAppDispatch();
  const { palette } = usePillTheme();
  const [isWriteIgnored, setIsWriteIgnored] = useState(false);
  const { level, maxLevel, isAdjustable } = session.volume;

  const handleChange = async (newLevel: number): Promise<void> => {
    const isApplied = await dispatch(setVolume(session, newLevel));
    setIsWriteIgnored(!isApplied);
  };

  return (
    <>
      <View style={styles.row}>
        <Icon source={VolumeLowIcon} size={20} color={palette.secondaryText} />
        <PillSlider
          label={t('music.volume')}
          value={level}
          maxValue={maxLevel}
          accessibilityStep={1}
          isDisabled={!isAdjustable}
          onChange={handleChange}
        />
        <Icon source={VolumeHighIcon} size={20} color={palette.secondaryText} />
      </View>
      {isWriteIgnored && <ErrorText>{t('music.useVolumeKeys')}</ErrorText>}
    </>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 14 },
});
