import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { CARD_PADDING_DP, CARD_RADIUS_DP, GAP_DP } from '../theme/tokens';
import { useColors } from '../theme/useColors';

type CardProps = ViewProps & {
  /** `rows` holds ListRows. `list` fills the free height and holds a scrolling list. */
  variant?: 'content' | 'rows' | 'list';
};

export const Card = ({
  variant = 'content',
  style,
  ...viewProps
}: CardProps): ReactElement => {
  const colors = useColors();

  return (
    <View
      {...viewProps}
      style={[
        styles.card,
        styles[variant],
        { backgroundColor: colors.surface },
        style,
      ]}
    />
  );
};

const styles = StyleSheet.create({
  card: { borderRadius: CARD_RADIUS_DP },
  content: { padding: CARD_PADDING_DP, gap: GAP_DP },
  rows: { paddingHorizontal: CARD_PADDING_DP, paddingVertical: 8 },
  list: { flex: 1, overflow: 'hidden' },
});
