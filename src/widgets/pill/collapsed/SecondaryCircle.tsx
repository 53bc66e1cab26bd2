import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { HubItem } from '../../../features/pill/itemTypes';
import { type Rect, shrinkToCenter } from '../../../shared/math/rect';
import { getItemView } from '../items/itemViews';
import { PillShape } from '../shell/PillShape';
import { useAnimatedFrame } from '../shell/useAnimatedFrame';
import { usePillTheme } from '../theme/usePillTheme';
import { CollapsedButton } from './CollapsedButton';

// The frame's fields are separate props, so that memo compares their values.
type SecondaryCircleProps = Rect & { item: HubItem };

export const SecondaryCircle = memo(
  ({ item, ...frame }: SecondaryCircleProps): ReactElement => {
    const { t } = useTranslation('pill');
    const { metrics } = usePillTheme();
    const animatedFrame = useAnimatedFrame(shrinkToCenter(frame), frame);
    const { ItemIcon, getSummary } = getItemView(item.type);

    return (
      <PillShape testID="pill-secondary" frame={animatedFrame}>
        <CollapsedButton
          item={item}
          label={getSummary(item, { t, nowMs: Date.now() }).title}
          gestureTestId="secondary-swipe"
        >
          <View style={{ padding: metrics.paddingDp }}>
            <ItemIcon item={item} sizeDp={metrics.iconSizeDp} nowMs={null} />
          </View>
        </CollapsedButton>
      </PillShape>
    );
  },
);
