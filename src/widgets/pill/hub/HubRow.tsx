import ChevronDownIcon from 'lucide-static/icons/chevron-down.svg';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';

import { getItemRules, type HubItem } from '../../../features/pill/itemTypes';
import {
  dismissItem,
  expandItem,
  openItemSource,
} from '../../../features/pill/pillThunks';
import { useAppDispatch } from '../../../features/redux/hooks';
import { Touchable } from '../../../shared/ui/Touchable';
import { createSpring } from '../animation/animations';
import { useStartAnimation } from '../animation/useStartAnimation';
import {
  getAccessibleLabel,
  getItemView,
  useItemTime,
} from '../items/itemViews';
import { usePillTheme } from '../theme/usePillTheme';
import { PillText } from '../ui/PillText';
import { RoundButton } from '../ui/RoundButton';
import { SummaryText } from '../ui/SummaryText';
import { useSwipe } from '../ui/useSwipe';

const DISMISS_DISTANCE_DP = 80;
// A row that cannot be dismissed follows the finger by this fraction.
const DRAG_RESISTANCE = 0.2;
const ICON_SIZE_DP = 40;

type HubRowProps = { item: HubItem };

export const HubRow = memo(({ item }: HubRowProps): ReactElement => {
  const { t } = useTranslation('pill');
  const dispatch = useAppDispatch();
  const { palette, transitionMs } = usePillTheme();
  const startAnimation = useStartAnimation();
  const nowMs = useItemTime(item);
  const offsetDp = useSharedValue(0);
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offsetDp.value }],
  }));

  const { ItemIcon, getSummary } = getItemView(item.type);
  const { dismissal, openSource } = getItemRules(item.type);
  const summary = getSummary(item, { t, nowMs });
  const isDismissible = dismissal !== 'none';
  const handleDismiss = (): Promise<void> => dispatch(dismissItem(item));

  const { gesture, handlePress } = useSwipe(`row-${item.id}`, 'horizontal', {
    onPress: () =>
      dispatch(openSource ? openItemSource(item) : expandItem(item.id)),
    onMove: xDp => {
      offsetDp.value = isDismissible ? xDp : xDp * DRAG_RESISTANCE;
    },
    onRelease: async ({ xDp }) => {
      if (Math.abs(xDp) >= DISMISS_DISTANCE_DP) {
        await handleDismiss();
      }
      // A dismissed row is gone by now; any other returns.
      startAnimation(transitionMs, () => {
        offsetDp.value = createSpring(0, transitionMs);
      });
    },
  });

  return (
    <GestureDetector gesture={gesture}>
      <Animated.View
        testID="hub-item"
        style={[styles.row, { backgroundColor: palette.surface }, offsetStyle]}
      >
        <Touchable
          onPress={handlePress}
          aria-label={getAccessibleLabel(summary)}
          gestureActions={
            isDismissible
              ? [
                  {
                    name: 'dismiss',
                    label: t('hub.dismiss'),
                    onAction: handleDismiss,
                  },
                ]
              : undefined
          }
          style={styles.content}
        >
          <ItemIcon item={item} sizeDp={ICON_SIZE_DP} nowMs={nowMs} />
          <View style={styles.text}>
            <SummaryText summary={summary} fontSize={14} lineCount={1} />
          </View>
          {summary.age !== undefined && (
            <PillText isSecondary fontSize={12} maxFontSizeMultiplier={1.3}>
              {summary.age}
            </PillText>
          )}
        </Touchable>
        <RoundButton
          label={t('hub.expand')}
          icon={ChevronDownIcon}
          color={palette.secondaryText}
          onPress={() => dispatch(expandItem(item.id))}
        />
      </Animated.View>
    </GestureDetector>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', borderRadius: 22 },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: 10,
    paddingVertical: 9,
  },
  text: { flex: 1 },
});
