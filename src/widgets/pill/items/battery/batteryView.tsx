import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { BatteryItem } from '../../../../features/battery/batterySelectors';
import { splitDuration } from '../../../../shared/time/formatDuration';
import { MINUTE_MS } from '../../../../shared/time/units';
import { CardHeader, HEADER_ICON_SIZE_DP } from '../../card/CardHeader';
import { usePillTheme } from '../../theme/usePillTheme';
import { PillText } from '../../ui/PillText';
import { createValueContent } from '../createValueContent';
import type { CardProps, ItemView, TextContext } from '../itemView';
import { BatteryRing, getBatteryColor } from './BatteryRing';

const getTitle = (item: BatteryItem, t: TextContext['t']): string => {
  if (!item.charging) {
    return t('battery.low');
  }
  if (item.level >= 100) {
    return t('battery.full');
  }
  return t(item.fast ? 'battery.fastCharging' : 'battery.charging');
};

const getDetail = (item: BatteryItem, t: TextContext['t']): string => {
  if (!item.charging) {
    return t('battery.connectCharger');
  }
  if (item.timeToFullMs === null) {
    return '';
  }
  const { hours, minutes } = splitDuration(
    Math.max(item.timeToFullMs, MINUTE_MS),
  );
  return hours > 0
    ? t('battery.fullInHours', { hours, minutes })
    : t('battery.fullInMinutes', { minutes });
};

const BatteryCard = ({ item }: CardProps<BatteryItem>): ReactElement => {
  const { t } = useTranslation('pill');
  const { palette } = usePillTheme();
  return (
    <CardHeader
      item={item}
      summary={{ title: getTitle(item, t), body: getDetail(item, t) }}
      icon={
        <BatteryRing item={item} sizeDp={HEADER_ICON_SIZE_DP} nowMs={null} />
      }
    >
      <PillText
        isBold
        allowFontScaling={false}
        fontSize={28}
        color={getBatteryColor(item, palette)}
      >
        {`${item.level}%`}
      </PillText>
    </CardHeader>
  );
};

export const batteryView: ItemView<BatteryItem> = {
  ItemIcon: BatteryRing,
  Card: BatteryCard,
  getCaption: (_item, { t }) => t('battery.title'),
  getSummary: (item, { t }) => ({
    title: getTitle(item, t),
    body: `${item.level}%`,
  }),
  getCollapsedContent: (item, _context, theme) =>
    createValueContent(
      `${item.level}%`,
      getBatteryColor(item, theme.palette),
      theme,
    ),
};
