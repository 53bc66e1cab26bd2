import ChevronLeftIcon from 'lucide-static/icons/chevron-left.svg';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useCloseRoute } from '../../features/navigation/useCloseRoute';
import { GAP_DP } from '../../shared/theme/tokens';
import { AppText } from '../../shared/ui/AppText';
import { IconButton } from '../../shared/ui/IconButton';
import { StorageNotice } from './StorageNotice';
import { useGutterStyle } from './useGutterStyle';

type ScreenProps = { title: string; children: ReactNode };

/** A header above a column that stays clear of the system bars and the keyboard. */
export const Screen = ({ title, children }: ScreenProps): ReactElement => {
  const { t } = useTranslation('common');
  const closeScreen = useCloseRoute();
  const insets = useSafeAreaInsets();
  const gutterStyle = useGutterStyle();

  return (
    // An edge-to-edge window is not resized for the keyboard, which also covers the bottom inset.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.screen}
    >
      <View
        style={[
          styles.column,
          gutterStyle,
          { paddingTop: insets.top, paddingBottom: insets.bottom + GAP_DP },
        ]}
      >
        <View style={styles.header}>
          <IconButton
            icon={ChevronLeftIcon}
            color="textPrimary"
            label={t('back')}
            onPress={closeScreen}
          />
          <AppText role="heading" variant="title" style={styles.title}>
            {title}
          </AppText>
        </View>
        <StorageNotice />
        {children}
      </View>
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1 },
  column: { flex: 1, gap: GAP_DP },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginLeft: -8,
    marginBottom: -8,
  },
  title: { flex: 1 },
});
