import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { countTouch } from '../../../features/pill/pillSlice';
import { collapsePill } from '../../../features/pill/pillThunks';
import { useAppDispatch } from '../../../features/redux/hooks';
import { Touchable } from '../../../shared/ui/Touchable';
import { CARD_PADDING_DP, type CardLayout } from '../layout/cardLayout';
import { CutoutRow } from '../ui/CutoutRow';

/** The strip has a fixed width beside the camera, so its text scales less than the card's. */
export const MAX_STRIP_FONT_SCALE = 1.3;

type CardFrameProps = {
  strip: CardLayout['strip'];
  caption: ReactNode;
  accessory: ReactNode;
  children: ReactNode;
};

/** What every card and the hub share: the top strip, and touch tracking for auto-collapse. */
export const CardFrame = ({
  strip,
  caption,
  accessory,
  children,
}: CardFrameProps): ReactElement => {
  const { t } = useTranslation('pill');
  const dispatch = useAppDispatch();

  // The capture phase sees every touch; returning false leaves it to its target.
  const handleTouchCapture = (): boolean => {
    dispatch(countTouch());
    return false;
  };

  return (
    <View
      onStartShouldSetResponderCapture={handleTouchCapture}
      style={styles.frame}
    >
      <CutoutRow
        layout={strip.row}
        style={{ marginTop: strip.topDp, minHeight: strip.minHeightDp }}
        leading={
          <Touchable
            aria-label={t('collapse')}
            onPress={() => dispatch(collapsePill())}
            style={styles.caption}
          >
            {caption}
          </Touchable>
        }
        trailing={<View style={styles.accessory}>{accessory}</View>}
      />
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { flexShrink: 1 },
  caption: {
    flex: 1,
    alignSelf: 'stretch',
    justifyContent: 'center',
    paddingLeft: CARD_PADDING_DP + 4,
  },
  accessory: { marginLeft: 'auto', marginRight: 10 },
});
