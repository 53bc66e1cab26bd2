import PlayIcon from 'lucide-static/icons/play.svg';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDurationInput } from '../../features/timers/durationInput';
import type { TimerForm } from '../../features/timers/useTimerForm';
import { MINUTE_MS } from '../../shared/time/units';
import { AppText } from '../../shared/ui/AppText';
import { Button } from '../../shared/ui/Button';
import { Card } from '../../shared/ui/Card';
import { ChipGroup } from '../../shared/ui/ChipGroup';
import { TextField } from '../../shared/ui/TextField';
import { ScreenScrollView } from '../layout/ScreenScrollView';
import { DurationFields } from './DurationFields';

const PRESETS_MS = [1, 3, 5, 10, 15, 30].map(minutes => minutes * MINUTE_MS);

type TimerSetupProps = { form: TimerForm };

export const TimerSetup = ({ form }: TimerSetupProps): ReactElement => {
  const { t } = useTranslation('timer');

  return (
    <>
      <ScreenScrollView>
        <Card>
          <DurationFields form={form} />
          <ChipGroup
            label={t('presets')}
            options={PRESETS_MS}
            value={form.durationMs}
            columnCount={3}
            getOptionLabel={presetMs =>
              t('presetMinutes', { minutes: presetMs / MINUTE_MS })
            }
            onChange={presetMs => form.setInput(formatDurationInput(presetMs))}
          />
        </Card>
        <Card>
          <AppText variant="label" color="textSecondary">
            {t('label')}
          </AppText>
          <TextField
            label={t('label')}
            placeholder={t('labelPlaceholder')}
            value={form.label}
            onChangeText={form.setLabel}
          />
        </Card>
      </ScreenScrollView>
      <Button icon={PlayIcon} label={t('start')} onPress={form.submitForm} />
    </>
  );
};
