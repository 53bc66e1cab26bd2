import PhoneIcon from 'lucide-static/icons/phone.svg';
import type { ReactElement } from 'react';

import type { CallItem } from '../../../../features/calls/selectCallItems';
import { Icon } from '../../../../shared/ui/Icon';
import { usePillTheme } from '../../theme/usePillTheme';
import { Avatar } from '../../ui/Avatar';
import { Disc } from '../../ui/Disc';
import { createValueContent } from '../createValueContent';
import type { ItemView } from '../itemView';
import { CallCard } from './CallCard';
import { formatCallDuration, getCallStartMs, getCallSummary } from './callText';

type HandsetIconProps = { sizeDp: number };

const HandsetIcon = ({ sizeDp }: HandsetIconProps): ReactElement => {
  const { palette } = usePillTheme();
  return (
    <Disc sizeDp={sizeDp}>
      <Icon
        isFilled
        source={PhoneIcon}
        size={sizeDp * 0.62}
        color={palette.positive}
      />
    </Disc>
  );
};

export const callView: ItemView<CallItem> = {
  ItemIcon: ({ item, sizeDp }) =>
    item.state === 'ringing' ? (
      <Avatar name={item.name} imageUri={item.iconUri} sizeDp={sizeDp} />
    ) : (
      <HandsetIcon sizeDp={sizeDp} />
    ),
  Card: CallCard,
  getCaption: item => item.appLabel,
  getSummary: getCallSummary,
  getCollapsedContent: (item, context, theme) =>
    item.state === 'ringing'
      ? {
          title: getCallSummary(item, context).title,
          snippet: item.text,
          accessory: <HandsetIcon sizeDp={theme.metrics.iconSizeDp} />,
          accessoryWidthDp: theme.metrics.iconSizeDp,
        }
      : createValueContent(
          formatCallDuration(item, context.nowMs),
          theme.palette.positive,
          theme,
        ),
  getTickOriginMs: item =>
    item.state === 'ongoing' ? getCallStartMs(item) : null,
};
