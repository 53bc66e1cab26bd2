import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MODULE_KEYS } from '../../features/modules/modulesSlice';
import { GAP_DP } from '../../shared/theme/tokens';
import { SectionTitle } from '../../shared/ui/SectionTitle';
import { HomeHeader } from '../../widgets/home/HomeHeader';
import { HomeLinks } from '../../widgets/home/HomeLinks';
import { HomeTitleBar } from '../../widgets/home/HomeTitleBar';
import { ModuleTile } from '../../widgets/home/ModuleTile';
import { ServiceBanner } from '../../widgets/home/ServiceBanner';
import { StorageNotice } from '../../widgets/layout/StorageNotice';
import { useGutterStyle } from '../../widgets/layout/useGutterStyle';

export const HomeScreen = (): ReactElement => {
  const { t } = useTranslation('home');
  const insets = useSafeAreaInsets();
  const gutterStyle = useGutterStyle();

  return (
    <View testID="home-screen" style={styles.screen}>
      <HomeTitleBar />
      <ScrollView showsVerticalScrollIndicator={false}>
        <HomeHeader />
        <View
          style={[
            styles.content,
            gutterStyle,
            { paddingBottom: insets.bottom + GAP_DP },
          ]}
        >
          <ServiceBanner />
          <StorageNotice />
          <HomeLinks />
          <SectionTitle title={t('modulesTitle')} />
          <View style={styles.tiles}>
            {MODULE_KEYS.map(moduleKey => (
              <ModuleTile key={moduleKey} moduleKey={moduleKey} />
            ))}
          </View>
        </View>
      </ScrollView>
    </View>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { gap: GAP_DP, paddingTop: GAP_DP },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP_DP },
});
