import PlusIcon from 'lucide-static/icons/plus.svg';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { AppReference } from '../../features/apps/allowedAppsSlice';
import { useCloseRoute } from '../../features/navigation/useCloseRoute';
import { useAppDispatch } from '../../features/redux/hooks';
import { addShortcut } from '../../features/shortcuts/shortcutsSlice';
import { useColors } from '../../shared/theme/useColors';
import { Icon } from '../../shared/ui/Icon';
import { ListRow } from '../../shared/ui/ListRow';
import { Touchable } from '../../shared/ui/Touchable';
import { AppIcon } from '../apps/AppIcon';

type AppPickerRowProps = { app: AppReference };

export const AppPickerRow = memo(({ app }: AppPickerRowProps): ReactElement => {
  const colors = useColors();
  const dispatch = useAppDispatch();
  const closeSheet = useCloseRoute();

  const handlePress = (): void => {
    dispatch(addShortcut(app));
    closeSheet();
  };

  return (
    <Touchable aria-label={app.label} onPress={handlePress} style={styles.row}>
      <ListRow
        title={app.label}
        maxTitleLineCount={2}
        leading={<AppIcon packageName={app.packageName} />}
        trailing={<Icon source={PlusIcon} color={colors.accent} />}
      />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: 16 },
});
