import { useNavigation } from '@react-navigation/native';
import SettingsIcon from 'lucide-static/icons/settings.svg';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../shared/ui/AppText';
import { BrandGradient } from '../../shared/ui/BrandGradient';
import { IconButton } from '../../shared/ui/IconButton';
import { useGutterStyle } from '../layout/useGutterStyle';

/** Does not scroll, so that the light status bar icons always have the gradient behind them. */
export const HomeTitleBar = (): ReactElement => {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const gutterStyle = useGutterStyle(8);

  return (
    <View style={[styles.bar, gutterStyle, { paddingTop: insets.top }]}>
      <BrandGradient />
      <AppText
        role="heading"
        variant="headline"
        color="onGradient"
        style={styles.title}
      >
        {t('title')}
      </AppText>
      <IconButton
        icon={SettingsIcon}
        color="onGradient"
        label={t('links.Settings')}
        onPress={() => navigation.navigate('Settings')}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1, marginLeft: 12 },
});
