import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { seekSession } from '../../../../features/media/mediaThunks';
import {
  getPlaybackOriginMs,
  getPositionMs,
} from '../../../../features/media/playbackPosition';
import type { MediaSession } from '../../../../features/overlay/overlayEvents';
import { useAppDispatch } from '../../../../features/redux/hooks';
import { useCurrentTime } from '../../../../features/scheduler/useCurrentTime';
import { formatDuration } from '../../../../shared/time/formatDuration';
import { SECOND_MS } from '../../../../shared/time/units';
import { PillSlider } from '../../ui/PillSlider';
import { PillText } from '../../ui/PillText';

const ACCESSIBILITY_STEP_S = 10;
const TIME_TEXT_PROPS = {
  isSecondary: true,
  isNumeric: true,
  fontSize: 12,
  maxFontSizeMultiplier: 1.5,
};

type SeekBarProps = { session: MediaSession };

export const SeekBar = ({ session }: SeekBarProps): ReactElement => {
  const { t } = useTranslation('pill');
  const dispatch = useAppDispatch();
  const nowMs = useCurrentTime(getPlaybackOriginMs(session));
  const positionMs = getPositionMs(session, nowMs);
  const elapsed = formatDuration(positionMs);
  const total = formatDuration(session.durationMs);

  return (
    <View style={styles.row}>
      <PillText {...TIME_TEXT_PROPS}>{elapsed}</PillText>
      <PillSlider
        label={t('music.seek')}
        value={Math.floor(positionMs / SECOND_MS)}
        maxValue={Math.floor(session.durationMs / SECOND_MS)}
        valueText={t('music.position', { elapsed, total })}
        accessibilityStep={ACCESSIBILITY_STEP_S}
        isDisabled={!session.canSeek}
        onRelease={seconds =>
          dispatch(seekSession(session.sessionId, seconds * SECOND_MS))
        }
      />
      <PillText {...TIME_TEXT_PROPS}>{total}</PillText>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
});
