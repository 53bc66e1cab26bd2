import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  DEFAULT_SETTINGS,
  parseColorInput,
} from '../../features/settings/pillSettings';
import type { ColorField } from '../../features/settings/useAppearanceForm';
import { SWATCHES } from '../../shared/theme/swatches';
import { CONTROL_SIZE_DP } from '../../shared/theme/tokens';
import { AppText } from '../../shared/ui/AppText';
import { Card } from '../../shared/ui/Card';
import { FieldError } from '../../shared/ui/FieldError';
import { TextField } from '../../shared/ui/TextField';
import { Touchable } from '../../shared/ui/Touchable';
import { Swatch } from './Swatch';

type ColorCardProps = {
  field: ColorField;
  input: string;
  /** The last valid value of input. */
  color: string;
  onChange: (field: ColorField, input: string) => void;
};

export const ColorCard = memo(
  ({ field, input, color, onChange }: ColorCardProps): ReactElement => {
    const { t } = useTranslation('customise');
    const parsedColor = parseColorInput(input);
    const hasError = parsedColor === null;

    return (
      <Card style={styles.card}>
        <AppText>{t(`${field}.label`)}</AppText>
        <View role="radiogroup" style={styles.swatches}>
          {SWATCHES[field].map(swatch => (
            <Touchable
              key={swatch.name}
              role="radio"
              aria-label={t(`${field}.swatch`, {
                name: t(`colorNames.${swatch.name}`),
              })}
              aria-checked={swatch.color === parsedColor}
              onPress={() => onChange(field, swatch.color)}
              style={styles.option}
            >
              <Swatch
                color={swatch.color}
                sizeDp={38}
                isSelected={swatch.color === parsedColor}
              />
            </Touchable>
          ))}
        </View>
        <View>
          <TextField
            label={t(`${field}.label`)}
            value={input}
            hasError={hasError}
            leading={<Swatch color={color} sizeDp={20} />}
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            onChangeText={text => onChange(field, text)}
          />
          <FieldError
            message={
              hasError
                ? t('colorError', { example: DEFAULT_SETTINGS[field] })
                : null
            }
          />
        </View>
      </Card>
    );
  },
);

const styles = StyleSheet.create({
  card: { paddingBottom: 10 },
  swatches: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginHorizontal: -5,
  },
  option: {
    width: CONTROL_SIZE_DP,
    height: CONTROL_SIZE_DP,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
