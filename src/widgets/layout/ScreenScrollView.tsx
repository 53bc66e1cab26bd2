import { type ReactElement, type ReactNode, useRef } from 'react';
import {
  Keyboard,
  type LayoutChangeEvent,
  ScrollView,
  StyleSheet,
  TextInput,
  View,
} from 'react-native';

import { CARD_RADIUS_DP, GAP_DP } from '../../shared/theme/tokens';

// Enough for one field and its error, so that a sibling shrinks before this does.
const MIN_HEIGHT_DP = 120;

type ScreenScrollViewProps = { children: ReactNode };

export const ScreenScrollView = ({
  children,
}: ScreenScrollViewProps): ReactElement => {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  // Android scrolls just the input above the keyboard. Centring it also reveals its error.
  const handleLayout = (event: LayoutChangeEvent): void => {
    if (!Keyboard.isVisible() || contentRef.current === null) {
      return;
    }
    const viewportHeightDp = event.nativeEvent.layout.height;
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (_leftDp, topDp, _widthDp, heightDp) =>
        scrollViewRef.current?.scrollTo({
          y: topDp - (viewportHeightDp - heightDp) / 2,
        }),
    );
  };

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      onLayout={handleLayout}
      style={styles.viewport}
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        {children}
      </View>
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  viewport: {
    flex: 1,
    flexBasis: MIN_HEIGHT_DP,
    minHeight: MIN_HEIGHT_DP,
    borderRadius: CARD_RADIUS_DP,
  },
  content: { gap: GAP_DP },
});
