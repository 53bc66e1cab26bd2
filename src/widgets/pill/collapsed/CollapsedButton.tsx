import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import type { HubItem } from '../../../features/pill/itemTypes';
import { flagItem } from '../../../features/pill/pillSlice';
import {
  expandItem,
  openHub,
  openNotificationShade,
} from '../../../features/pill/pillThunks';
import { useAppDispatch } from '../../../features/redux/hooks';
import { type GestureAction, Touchable } from '../../../shared/ui/Touchable';
import { type Translation, useSwipe } from '../ui/useSwipe';

const MIN_HORIZONTAL_SWIPE_DP = 36;
const MIN_DOWNWARD_SWIPE_DP = 20;

type CollapsedButtonProps = {
  /** null for the circle that only opens the hub. */
  item: HubItem | null;
  label: string;
  gestureTestId: string;
  children: ReactNode;
};

/** The gestures of a collapsed shape, each with its TalkBack action. */
export const CollapsedButton = ({
  item,
  label,
  gestureTestId,
  children,
}: CollapsedButtonProps): ReactElement => {
  const { t } = useTranslation('pill');
  const dispatch = useAppDispatch();

  const handleOpenHub = (): void => dispatch(openHub());
  const handleOpenShade = (): void => {
    dispatch(openNotificationShade());
  };
  const handleMoveToHub = (): void => {
    if (item) {
      dispatch(flagItem(item, 'isHubOnly'));
    }
  };

  const { gesture, handlePress } = useSwipe(gestureTestId, 'both', {
    onPress: () => dispatch(item ? expandItem(item.id) : openHub()),
    onRelease: ({ xDp, yDp }: Translation) => {
      if (Math.abs(xDp) >= Math.max(MIN_HORIZONTAL_SWIPE_DP, Math.abs(yDp))) {
        handleMoveToHub();
      } else if (yDp >= MIN_DOWNWARD_SWIPE_DP) {
        handleOpenShade();
      }
    },
  });

  const itemActions: GestureAction[] = [
    { name: 'longpress', label: t('openHub'), onAction: handleOpenHub },
    { name: 'moveToHub', label: t('moveToHub'), onAction: handleMoveToHub },
  ];

  return (
    <GestureDetector gesture={gesture}>
      <Touchable
        onPress={handlePress}
        aria-label={label}
        onLongPress={handleOpenHub}
        gestureActions={[
          ...(item ? itemActions : []),
          {
            name: 'openShade',
            label: t('openShade'),
            onAction: handleOpenShade,
          },
        ]}
        style={styles.button}
      >
        {children}
      </Touchable>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  button: { flex: 1 },
});
