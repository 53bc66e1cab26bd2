import CircleStopIcon from 'lucide-static/icons/circle-stop.svg';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { useAppDispatch } from '../../features/redux/hooks';
import type { TimerItem } from '../../features/timers/timerItem';
import { stopTimer } from '../../features/timers/timersSlice';
import { CARD_PADDING_DP } from '../../shared/theme/tokens';
import { AppText } from '../../shared/ui/AppText';
import { Button } from '../../shared/ui/Button';
import { Card } from '../../shared/ui/Card';
import { Countdown } from './Countdown';
import { TimerControls } from './TimerControls';

type ActiveTimerProps = { timer: TimerItem };

export const ActiveTimer = ({ timer }: ActiveTimerProps): ReactElement => {
  const { t } = useTranslation('timer');
  const dispatch = useAppDispatch();
  const stopAction = {
    icon: CircleStopIcon,
    label: t('stop'),
    onPress: (): void => {
      dispatch(stopTimer('timer'));
    },
  };

  return (
    <>
      <Card variant="list">
        <ScrollView contentContainerStyle={styles.content}>
          <Countdown timer={timer} />
          {timer.label !== '' && (
            <AppText variant="title" isCentered numberOfLines={3}>
              {timer.label}
            </AppText>
          )}
        </ScrollView>
      </Card>
      {timer.state === 'finished' ? (
        <Button {...stopAction} />
      ) : (
        <TimerControls item={timer} secondaryAction={stopAction} />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: CARD_PADDING_DP,
    padding: CARD_PADDING_DP,
  },
});
