import TransferIcon from 'lucide-static/icons/arrow-down-up.svg';
import ClockIcon from 'lucide-static/icons/clock.svg';
import NavigationIcon from 'lucide-static/icons/navigation.svg';
import RadioIcon from 'lucide-static/icons/radio.svg';
import type { ReactElement } from 'react';

import type { ActivityItem } from '../../../../features/activities/selectActivityItems';
import { AccentIcon } from '../../ui/AccentIcon';
import type { ItemIconProps } from '../itemView';

const ICONS_BY_KIND = {
  navigation: NavigationIcon,
  liveUpdate: RadioIcon,
  progress: TransferIcon,
  chronometer: ClockIcon,
};

export const ActivityIcon = ({
  item,
  sizeDp,
}: ItemIconProps<ActivityItem>): ReactElement => (
  <AccentIcon
    source={ICONS_BY_KIND[item.kind]}
    sizeDp={sizeDp}
    progressPercent={item.progressPercent}
  />
);
