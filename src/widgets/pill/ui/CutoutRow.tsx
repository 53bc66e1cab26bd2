import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { RowLayout } from '../layout/rowLayout';

type CutoutRowProps = {
  layout: RowLayout;
  leading: ReactNode;
  trailing: ReactNode;
  style?: StyleProp<ViewStyle>;
};

/** A row whose two ends stay clear of the camera. */
export const CutoutRow = ({
  layout: { leadingSpan, trailingSpan },
  leading,
  trailing,
  style,
}: CutoutRowProps): ReactElement => (
  <View style={[styles.row, style]}>
    <View
      style={[
        styles.span,
        { marginLeft: leadingSpan.leftDp, width: leadingSpan.widthDp },
      ]}
    >
      {leading}
      {!trailingSpan && trailing}
    </View>
    {trailingSpan && (
      <View style={[styles.span, { width: trailingSpan.widthDp }]}>
        {trailing}
      </View>
    )}
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-between' },
  span: { flexDirection: 'row', alignItems: 'center' },
});
