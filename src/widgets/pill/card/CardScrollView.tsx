import type { ReactElement, ReactNode } from 'react';
import {
  ScrollView,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { useDragReporter } from '../ui/useDragReporter';

type CardScrollViewProps = {
  contentStyle: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** The part of a card that scrolls when the card reaches its maximum height. */
export const CardScrollView = ({
  contentStyle,
  children,
}: CardScrollViewProps): ReactElement => {
  const reportDragging = useDragReporter();
  return (
    <ScrollView
      keyboardShouldPersistTaps="always"
      onScrollBeginDrag={() => reportDragging(true)}
      onScrollEndDrag={() => reportDragging(false)}
      style={styles.scrollView}
      contentContainerStyle={contentStyle}
    >
      {children}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0 },
});
