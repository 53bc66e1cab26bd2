import SmartphoneIcon from 'lucide-static/icons/smartphone.svg';

import type { SystemInfoItem } from '../../../../features/systemInfo/selectSystemInfoItems';
import { AccentIcon } from '../../ui/AccentIcon';
import { createValueContent } from '../createValueContent';
import type { ItemView } from '../itemView';
import { SystemInfoCard } from './SystemInfoCard';

export const systemInfoView: ItemView<SystemInfoItem> = {
  ItemIcon: ({ item, sizeDp }) => (
    <AccentIcon
      source={SmartphoneIcon}
      sizeDp={sizeDp}
      progressPercent={item.batteryLevel}
    />
  ),
  Card: SystemInfoCard,
  getCaption: (_item, { t }) => t('systemInfo.title'),
  getSummary: (item, { t }) => ({
    title: t('systemInfo.title'),
    body: t('battery.level', { level: item.batteryLevel }),
  }),
  getCollapsedContent: (item, _context, theme) =>
    createValueContent(`${item.batteryLevel}%`, theme.palette.text, theme),
};
