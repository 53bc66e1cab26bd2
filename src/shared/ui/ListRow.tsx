import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, GAP_DP } from '../theme/tokens';
import { AppText } from './AppText';

export type ListRowProps = {
  title: string;
  titleColor?: ColorName;
  maxTitleLineCount?: number;
  description?: string;
  descriptionColor?: ColorName;
  leading?: ReactNode;
  trailing?: ReactNode;
};

export const ListRow = ({
  title,
  titleColor,
  maxTitleLineCount,
  description,
  descriptionColor = 'textSecondary',
  leading,
  trailing,
}: ListRowProps): ReactElement => (
  <View style={styles.row}>
    {leading}
    <View style={styles.texts}>
      <AppText color={titleColor} numberOfLines={maxTitleLineCount}>
        {title}
      </AppText>
      {description !== undefined && (
        <AppText variant="caption" color={descriptionColor}>
          {description}
        </AppText>
      )}
    </View>
    {trailing}
  </View>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP_DP,
    minHeight: 60,
    paddingVertical: 10,
  },
  texts: { flex: 1, gap: 2 },
});
