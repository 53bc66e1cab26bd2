import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getAppIconUri } from '../../../features/images/imageUri';
import { useAppDispatch, useAppSelector } from '../../../features/redux/hooks';
import { launchShortcut } from '../../../features/shortcuts/launchShortcut';
import { selectHubShortcuts } from '../../../features/shortcuts/shortcutsSlice';
import { CONTROL_SIZE_DP } from '../../../shared/theme/tokens';
import { Touchable } from '../../../shared/ui/Touchable';
import { Avatar } from '../ui/Avatar';
import { ErrorText } from '../ui/ErrorText';

const ICON_SIZE_DP = 40;

export const ShortcutRow = (): ReactElement | null => {
  const { t } = useTranslation('pill');
  const dispatch = useAppDispatch();
  const shortcuts = useAppSelector(selectHubShortcuts);
  const [hasLaunchFailed, setHasLaunchFailed] = useState(false);

  if (shortcuts.length === 0) {
    return null;
  }

  const handleLaunch = async (packageName: string): Promise<void> => {
    const isLaunched = await dispatch(launchShortcut(packageName));
    setHasLaunchFailed(!isLaunched);
  };

  return (
    <View style={styles.footer}>
      <View style={styles.row}>
        {shortcuts.map(({ packageName, label }) => (
          <Touchable
            key={packageName}
            aria-label={label}
            onPress={() => handleLaunch(packageName)}
            style={styles.shortcut}
          >
            <Avatar
              name={label}
              imageUri={getAppIconUri(packageName)}
              sizeDp={ICON_SIZE_DP}
            />
          </Touchable>
        ))}
      </View>
      {hasLaunchFailed && <ErrorText>{t('hub.launchFailed')}</ErrorText>}
    </View>
  );
};

const styles = StyleSheet.create({
  footer: { gap: 4, paddingHorizontal: 4, paddingBottom: 12 },
  row: { flexDirection: 'row', justifyContent: 'space-evenly' },
  shortcut: { padding: (CONTROL_SIZE_DP - ICON_SIZE_DP) / 2 },
});
