import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatStopwatchTime, type Lap } from '../../features/timers/laps';
import { CARD_PADDING_DP } from '../../shared/theme/tokens';
import { AppText } from '../../shared/ui/AppText';
import { ListRow } from '../../shared/ui/ListRow';

// Numbers instead of one object, so that a new lap does not render the earlier rows again.
type LapRowProps = Lap;

export const LapRow = memo(
  ({ lapNumber, durationMs, totalMs }: LapRowProps): ReactElement => {
    const { t } = useTranslation('timer');

    return (
      <View accessible role="listitem" style={styles.row}>
        <ListRow
          title={t('laps.name', { lapNumber })}
          description={t('laps.total', {
            time: formatStopwatchTime(totalMs, 2),
          })}
          trailing={
            <AppText variant="title" isTabular>
              {formatStopwatchTime(durationMs, 2)}
            </AppText>
          }
        />
      </View>
    );
  },
);

const styles = StyleSheet.create({
  row: { paddingHorizontal: CARD_PADDING_DP },
});
