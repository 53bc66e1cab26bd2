import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { SystemInfoItem } from '../../../../features/systemInfo/selectSystemInfoItems';
import { useSystemInfo } from '../../../../features/systemInfo/useSystemInfo';
import { usePillTheme } from '../../theme/usePillTheme';
import { PillText } from '../../ui/PillText';
import type { CardProps } from '../itemView';

// Android's own Settings app counts in powers of ten.
const GIGABYTE_BYTES = 1e9;
const MISSING_VALUE = '–';

export const SystemInfoCard = ({
  item,
}: CardProps<SystemInfoItem>): ReactElement => {
  const { t } = useTranslation('pill');
  const { palette } = usePillTheme();
  const info = useSystemInfo();
  const temperature = info?.batteryTemperatureCelsius ?? null;

  const formatBytes = (bytes: number | undefined): string =>
    bytes === undefined
      ? MISSING_VALUE
      : t('systemInfo.gigabytes', { value: bytes / GIGABYTE_BYTES });

  const tiles = [
    { label: t('battery.title'), value: `${item.batteryLevel}%` },
    {
      label: t('systemInfo.temperature'),
      value:
        temperature === null
          ? MISSING_VALUE
          : t('systemInfo.celsius', { value: temperature }),
    },
    {
      label: t('systemInfo.freeMemory'),
      value: formatBytes(info?.freeMemoryBytes),
    },
    {
      label: t('systemInfo.freeStorage'),
      value: formatBytes(info?.freeStorageBytes),
    },
  ];

  return (
    <View style={styles.grid}>
      {tiles.map(({ label, value }) => (
        <View
          key={label}
          accessible
          style={[styles.tile, { backgroundColor: palette.surface }]}
        >
          <PillText isSecondary fontSize={12} numberOfLines={2}>
            {label}
          </PillText>
          <PillText isBold fontSize={18} numberOfLines={2}>
            {value}
          </PillText>
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderRadius: 20,
  },
});
