import PauseIcon from 'lucide-static/icons/pause.svg';
import PlayIcon from 'lucide-static/icons/play.svg';
import SkipBackIcon from 'lucide-static/icons/skip-back.svg';
import SkipForwardIcon from 'lucide-static/icons/skip-forward.svg';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sendMediaCommand } from '../../../../features/media/mediaThunks';
import type { MediaSession } from '../../../../features/overlay/overlayEvents';
import { useAppDispatch } from '../../../../features/redux/hooks';
import { RoundButton } from '../../ui/RoundButton';

type TransportButtonsProps = { session: MediaSession };

export const TransportButtons = ({
  session,
}: TransportButtonsProps): ReactElement => {
  const { t } = useTranslation('pill');
  const dispatch = useAppDispatch();
  const { sessionId } = session;
  const toggleCommand = session.playing ? 'pause' : 'play';

  return (
    <View style={styles.row}>
      <RoundButton
        isFilled
        label={t('music.previous')}
        icon={SkipBackIcon}
        iconSize={24}
        isDisabled={!session.canSkipToPrevious}
        onPress={() => dispatch(sendMediaCommand(sessionId, 'previous'))}
      />
      <RoundButton
        isFilled
        label={t(`music.${toggleCommand}`)}
        icon={session.playing ? PauseIcon : PlayIcon}
        iconSize={32}
        isDisabled={!session.canTogglePlayback}
        onPress={() => dispatch(sendMediaCommand(sessionId, toggleCommand))}
      />
      <RoundButton
        isFilled
        label={t('music.next')}
        icon={SkipForwardIcon}
        iconSize={24}
        isDisabled={!session.canSkipToNext}
        onPress={() => dispatch(sendMediaCommand(sessionId, 'next'))}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center', gap: 24 },
});
