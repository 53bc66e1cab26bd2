import GripVerticalIcon from 'lucide-static/icons/grip-vertical.svg';
import Trash2Icon from 'lucide-static/icons/trash-2.svg';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';

import { useAppDispatch } from '../../features/redux/hooks';
import { useServices } from '../../features/services/useServices';
import {
  removeShortcut,
  type Shortcut,
} from '../../features/shortcuts/shortcutsSlice';
import { CONTROL_SIZE_DP } from '../../shared/theme/tokens';
import { useColors } from '../../shared/theme/useColors';
import { Icon } from '../../shared/ui/Icon';
import { IconButton } from '../../shared/ui/IconButton';
import { ListRow } from '../../shared/ui/ListRow';
import { type GestureAction, Touchable } from '../../shared/ui/Touchable';
import { AppIcon } from '../apps/AppIcon';

type ShortcutRowProps = {
  shortcut: Shortcut;
  isFirst: boolean;
  isLast: boolean;
  isUninstalled: boolean;
  onMove: (indexDelta: -1 | 1) => void;
};

export const ShortcutRow = ({
  shortcut,
  isFirst,
  isLast,
  isUninstalled,
  onMove,
}: ShortcutRowProps): ReactElement => {
  const { t } = useTranslation('shortcuts');
  const colors = useColors();
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const startDrag = useReorderableDrag();
  const label = shortcut.label || shortcut.packageName;
  const moveActions: GestureAction[] = [
    ...(isFirst
      ? []
      : [{ name: 'moveUp', label: t('moveUp'), onAction: () => onMove(-1) }]),
    ...(isLast
      ? []
      : [
          { name: 'moveDown', label: t('moveDown'), onAction: () => onMove(1) },
        ]),
  ];

  const handleDragStart = (): void => {
    haptics.trigger('impactLight');
    startDrag();
  };

  return (
    <View style={[styles.row, { backgroundColor: colors.surface }]}>
      {/* TalkBack uses the row's move actions instead. */}
      <Pressable
        testID="shortcut-handle"
        aria-hidden
        onPressIn={handleDragStart}
        style={styles.handle}
      >
        <Icon source={GripVerticalIcon} color={colors.textSecondary} />
      </Pressable>
      <Touchable
        testID="shortcut"
        role="listitem"
        gestureActions={moveActions}
        onLongPress={handleDragStart}
        style={styles.summary}
      >
        <ListRow
          title={label}
          maxTitleLineCount={2}
          description={isUninstalled ? t('uninstalled') : undefined}
          descriptionColor="error"
          leading={<AppIcon packageName={shortcut.packageName} />}
        />
      </Touchable>
      <IconButton
        icon={Trash2Icon}
        label={t('remove', { label })}
        onPress={() => dispatch(removeShortcut(shortcut.packageName))}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: 4 },
  handle: {
    width: CONTROL_SIZE_DP,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
  summary: { flex: 1 },
});
