import FlagIcon from 'lucide-static/icons/flag.svg';
import PlayIcon from 'lucide-static/icons/play.svg';
import RotateCcwIcon from 'lucide-static/icons/rotate-ccw.svg';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAppDispatch } from '../../features/redux/hooks';
import type { TimerItem } from '../../features/timers/timerItem';
import { addLap, stopTimer } from '../../features/timers/timersSlice';
import { startStopwatch } from '../../features/timers/timerThunks';
import { Button } from '../../shared/ui/Button';
import { Card } from '../../shared/ui/Card';
import { LapList } from './LapList';
import { StopwatchTime } from './StopwatchTime';
import { TimerControls } from './TimerControls';

type StopwatchProps = { stopwatch: TimerItem | null };

export const Stopwatch = ({ stopwatch }: StopwatchProps): ReactElement => {
  const { t } = useTranslation('timer');
  const dispatch = useAppDispatch();

  return (
    <>
      <Card variant="rows" style={styles.timeCard}>
        <StopwatchTime stopwatch={stopwatch} />
      </Card>
      <Card variant="list">
        <LapList lapTotalsMs={stopwatch?.laps ?? []} />
      </Card>
      {stopwatch ? (
        <TimerControls
          item={stopwatch}
          secondaryAction={
            stopwatch.state === 'running'
              ? {
                  icon: FlagIcon,
                  label: t('lap'),
                  onPress: () => dispatch(addLap()),
                }
              : {
                  icon: RotateCcwIcon,
                  label: t('reset'),
                  onPress: () => dispatch(stopTimer('stopwatch')),
                }
          }
        />
      ) : (
        <Button
          icon={PlayIcon}
          label={t('start')}
          onPress={() => dispatch(startStopwatch())}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  timeCard: { minHeight: '20%', justifyContent: 'center' },
});
