import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CARD_PADDING_DP, GAP_DP } from '../../shared/theme/tokens';
import { AppText } from '../../shared/ui/AppText';
import { useGutterStyle } from '../layout/useGutterStyle';
import { SheetFrame } from './SheetFrame';

type SheetProps = { title: string; icon?: ReactNode; children: ReactNode };

/** A sheet that is as high as its content, and scrolls when that exceeds the display. */
export const Sheet = ({ title, icon, children }: SheetProps): ReactElement => {
  const insets = useSafeAreaInsets();
  const gutterStyle = useGutterStyle(CARD_PADDING_DP);

  return (
    <SheetFrame>
      <BottomSheetScrollView>
        <View
          testID="sheet"
          style={[
            styles.content,
            gutterStyle,
            { paddingBottom: insets.bottom + CARD_PADDING_DP },
          ]}
        >
          <View style={styles.header}>
            {icon}
            <AppText role="heading" variant="title" isCentered>
              {title}
            </AppText>
          </View>
          {children}
        </View>
      </BottomSheetScrollView>
    </SheetFrame>
  );
};

const styles = StyleSheet.create({
  content: { gap: GAP_DP, paddingTop: 4 },
  header: { alignItems: 'center', gap: GAP_DP },
});
