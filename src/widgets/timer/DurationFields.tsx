import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  DURATION_UNITS,
  parseDurationField,
} from '../../features/timers/durationInput';
import type { TimerForm } from '../../features/timers/useTimerForm';
import { FONTS } from '../../shared/theme/tokens';
import { AppText } from '../../shared/ui/AppText';
import { FieldError } from '../../shared/ui/FieldError';
import { TextField } from '../../shared/ui/TextField';

type DurationFieldsProps = { form: TimerForm };

export const DurationFields = ({ form }: DurationFieldsProps): ReactElement => {
  const { t } = useTranslation('timer');
  const { input, error, setInput } = form;

  return (
    <View>
      <View style={styles.fields}>
        {DURATION_UNITS.map(unit => (
          <View key={unit} style={styles.field}>
            <AppText variant="label" color="textSecondary" isCentered>
              {t(`units.${unit}`)}
            </AppText>
            <TextField
              label={t(`units.${unit}`)}
              placeholder="00"
              inputMode="decimal"
              selectTextOnFocus
              value={input[unit]}
              hasError={
                error === 'outOfRange' ||
                Number.isNaN(parseDurationField(input[unit]))
              }
              onChangeText={text => setInput({ ...input, [unit]: text })}
              style={styles.input}
            />
          </View>
        ))}
      </View>
      <FieldError message={error && t(`errors.${error}`)} />
    </View>
  );
};

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', gap: 6 },
  field: { flex: 1, gap: 8 },
  input: {
    minHeight: 76,
    paddingHorizontal: 0,
    fontFamily: FONTS.bold,
    fontSize: 32,
    fontVariant: ['tabular-nums'],
    textAlign: 'center',
  },
});
