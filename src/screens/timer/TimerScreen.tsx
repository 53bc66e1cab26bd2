import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '../../features/redux/hooks';
import { selectActiveTimer } from '../../features/timers/selectActiveTimer';
import type { TimerKind } from '../../features/timers/timerItem';
import { useTimerForm } from '../../features/timers/useTimerForm';
import { SegmentedControl } from '../../widgets/controls/SegmentedControl';
import { Screen } from '../../widgets/layout/Screen';
import { ActiveTimer } from '../../widgets/timer/ActiveTimer';
import { Stopwatch } from '../../widgets/timer/Stopwatch';
import { TimerSetup } from '../../widgets/timer/TimerSetup';

const TABS: TimerKind[] = ['timer', 'stopwatch'];

export const TimerScreen = (): ReactElement => {
  const { t } = useTranslation('timer');
  const timer = useAppSelector(state => selectActiveTimer(state, 'timer'));
  const stopwatch = useAppSelector(state =>
    selectActiveTimer(state, 'stopwatch'),
  );
  const [tab, setTab] = useState<TimerKind>(
    stopwatch && !timer ? 'stopwatch' : 'timer',
  );
  // Held here, so that typed values survive a change of tab.
  const form = useTimerForm();

  return (
    <Screen title={t('title')}>
      <SegmentedControl
        isTabList
        label={t('tabs.label')}
        options={TABS}
        value={tab}
        getOptionLabel={kind => t(`tabs.${kind}`)}
        onChange={setTab}
      />
      {tab === 'timer' &&
        (timer ? <ActiveTimer timer={timer} /> : <TimerSetup form={form} />)}
      {tab === 'stopwatch' && <Stopwatch stopwatch={stopwatch} />}
    </Screen>
  );
};
