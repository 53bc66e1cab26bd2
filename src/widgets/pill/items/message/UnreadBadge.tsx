import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ON_FILL_COLOR } from '../../theme/pillPalette';
import { usePillTheme } from '../../theme/usePillTheme';
import { PillText } from '../../ui/PillText';

const MAX_SHOWN_COUNT = 99;

type UnreadBadgeProps = { count: number; heightDp: number };

const formatCount = (count: number): string =>
  count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : String(count);

export const getBadgeWidthDp = (count: number, heightDp: number): number =>
  count > 0
    ? Math.round(heightDp * (0.7 + 0.3 * formatCount(count).length))
    : 0;

export const UnreadBadge = ({
  count,
  heightDp,
}: UnreadBadgeProps): ReactElement | null => {
  const { palette } = usePillTheme();
  if (count === 0) {
    return null;
  }
  return (
    <View
      testID="pill-badge"
      style={[
        styles.badge,
        {
          width: getBadgeWidthDp(count, heightDp),
          height: heightDp,
          borderRadius: heightDp / 2,
          backgroundColor: palette.badge,
        },
      ]}
    >
      <PillText
        isBold
        allowFontScaling={false}
        fontSize={Math.round(heightDp * 0.58)}
        color={ON_FILL_COLOR}
      >
        {formatCount(count)}
      </PillText>
    </View>
  );
};

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center' },
});
