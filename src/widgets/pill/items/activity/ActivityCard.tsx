import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ActivityItem } from '../../../../features/activities/selectActivityItems';
import { CardHeader, HEADER_ICON_SIZE_DP } from '../../card/CardHeader';
import { usePillTheme } from '../../theme/usePillTheme';
import { NotificationActions } from '../../ui/NotificationActions';
import { PillText } from '../../ui/PillText';
import type { CardProps } from '../itemView';
import { ActivityIcon } from './ActivityIcon';
import { formatActivityValue } from './activityText';

export const ActivityCard = ({
  item,
  nowMs,
}: CardProps<ActivityItem>): ReactElement => {
  const { palette } = usePillTheme();
  const value = formatActivityValue(item, nowMs);
  return (
    <>
      <CardHeader
        item={item}
        summary={{ title: item.title, body: item.text }}
        icon={
          <ActivityIcon item={item} sizeDp={HEADER_ICON_SIZE_DP} nowMs={null} />
        }
      >
        {value !== '' && (
          <PillText
            isBold
            isNumeric
            maxFontSizeMultiplier={1.3}
            fontSize={18}
            color={palette.accent}
            style={styles.value}
          >
            {value}
          </PillText>
        )}
      </CardHeader>
      <NotificationActions item={item} />
    </>
  );
};

const styles = StyleSheet.create({
  value: { maxWidth: 110 },
});
