import type { ReactElement, ReactNode } from 'react';
import {
  ScrollView,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { setDragging } from '../../../features/pill/pillSlice';
import { useAppDispatch } from '../../../features/redux/hooks';

type CardScrollViewProps = {
  contentStyle: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** The part of a card that scrolls when the card reaches its maximum height. */
export const CardScrollView = ({
  contentStyle,
  children,
}: CardScrollViewProps): ReactElement => {
  const dispatch = useAppDispatch();
  return (
    <ScrollView
      keyboardShouldPersistTaps="always"
      onScrollBeginDrag={() => dispatch(setDragging(true))}
      onScrollEndDrag={() => dispatch(setDragging(false))}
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
