import FlagIcon from 'lucide-static/icons/flag.svg';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, type ListRenderItem, StyleSheet } from 'react-native';

import { type Lap, listLaps } from '../../features/timers/laps';
import { EmptyState } from '../../shared/ui/EmptyState';
import { LapRow } from './LapRow';

const getLapKey = (lap: Lap): string => String(lap.lapNumber);
const renderLapRow: ListRenderItem<Lap> = ({ item }) => <LapRow {...item} />;

type LapListProps = { lapTotalsMs: number[] };

export const LapList = ({ lapTotalsMs }: LapListProps): ReactElement => {
  const { t } = useTranslation('timer');
  const laps = useMemo(() => listLaps(lapTotalsMs), [lapTotalsMs]);

  return (
    <FlatList
      data={laps}
      keyExtractor={getLapKey}
      renderItem={renderLapRow}
      windowSize={5}
      contentContainerStyle={styles.content}
      ListEmptyComponent={
        <EmptyState
          icon={FlagIcon}
          title={t('laps.emptyTitle')}
          message={t('laps.emptyMessage')}
        />
      }
    />
  );
};

const styles = StyleSheet.create({
  content: { paddingVertical: 8 },
});
