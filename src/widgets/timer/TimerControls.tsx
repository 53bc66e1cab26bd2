import PauseIcon from 'lucide-static/icons/pause.svg';
import PlayIcon from 'lucide-static/icons/play.svg';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppDispatch } from '../../features/redux/hooks';
import type { TimerItem } from '../../features/timers/timerItem';
import { pauseTimer, resumeTimer } from '../../features/timers/timersSlice';
import { GAP_DP } from '../../shared/theme/tokens';
import { Button } from '../../shared/ui/Button';
import type { IconSource } from '../../shared/ui/Icon';

type TimerControlsProps = {
  /** A running or paused item. */
  item: TimerItem;
  secondaryAction: { icon: IconSource; label: string; onPress: () => void };
};

export const TimerControls = ({
  item,
  secondaryAction,
}: TimerControlsProps): ReactElement => {
  const { t } = useTranslation('timer');
  const dispatch = useAppDispatch();
  const isRunning = item.state === 'running';

  return (
    <View style={styles.controls}>
      <Button {...secondaryAction} variant="secondary" style={styles.button} />
      <Button
        icon={isRunning ? PauseIcon : PlayIcon}
        label={t(isRunning ? 'pause' : 'resume')}
        onPress={() =>
          dispatch(isRunning ? pauseTimer(item.kind) : resumeTimer(item.kind))
        }
        style={styles.button}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', gap: GAP_DP },
  button: { flex: 1, paddingHorizontal: 4 },
});
