import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type ListRenderItem, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { type CatalogApp, searchApps } from '../../features/apps/appCatalog';
import { useAppCatalog } from '../../features/apps/useAppCatalog';
import { useAppSelector } from '../../features/redux/hooks';
import { GAP_DP } from '../../shared/theme/tokens';
import { AppText } from '../../shared/ui/AppText';
import { APP_LIST_PROPS } from '../../widgets/apps/appListProps';
import { AppSearchField } from '../../widgets/apps/AppSearchField';
import { EmptyAppList } from '../../widgets/apps/EmptyAppList';
import { useGutterStyle } from '../../widgets/layout/useGutterStyle';
import { SheetFrame } from '../../widgets/sheet/SheetFrame';
import { AppPickerRow } from '../../widgets/shortcuts/AppPickerRow';

const renderPickerRow: ListRenderItem<CatalogApp> = ({ item }) => (
  <AppPickerRow app={item} />
);

/** Full height, so that the search field is always above the keyboard. */
export const AppPickerSheet = (): ReactElement => {
  const { t } = useTranslation(['shortcuts', 'apps']);
  const insets = useSafeAreaInsets();
  const gutterStyle = useGutterStyle(4);
  const [query, setQuery] = useState('');
  const catalog = useAppCatalog();
  const shortcuts = useAppSelector(state => state.shortcuts);
  const availableApps = useMemo(
    () =>
      catalog.apps.filter(
        app => app.isLaunchable && !shortcuts[app.packageName],
      ),
    [catalog.apps, shortcuts],
  );

  return (
    <SheetFrame isFullHeight>
      <View
        testID="sheet"
        style={[styles.content, gutterStyle, { paddingBottom: insets.bottom }]}
      >
        <View style={styles.header}>
          <AppText role="heading" variant="title" isCentered>
            {t('pickerTitle')}
          </AppText>
          <AppSearchField query={query} onChange={setQuery} />
        </View>
        <BottomSheetFlatList
          {...APP_LIST_PROPS}
          data={searchApps(availableApps, query)}
          renderItem={renderPickerRow}
          ListEmptyComponent={
            <EmptyAppList
              catalog={catalog}
              noMatchHint={t('apps:noMatch.all')}
            />
          }
        />
      </View>
    </SheetFrame>
  );
};

const styles = StyleSheet.create({
  content: { flex: 1 },
  header: { gap: GAP_DP, paddingHorizontal: GAP_DP, paddingVertical: 4 },
});
