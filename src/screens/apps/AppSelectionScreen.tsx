import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, type ListRenderItem } from 'react-native';

import { type CatalogApp, searchApps } from '../../features/apps/appCatalog';
import { useAppCatalog } from '../../features/apps/useAppCatalog';
import {
  APP_FILTERS,
  type AppFilter,
  useFilteredApps,
} from '../../features/apps/useFilteredApps';
import { completeOnboarding } from '../../features/onboarding/onboardingSlice';
import { useAppDispatch, useAppSelector } from '../../features/redux/hooks';
import { Button } from '../../shared/ui/Button';
import { Card } from '../../shared/ui/Card';
import { APP_LIST_PROPS } from '../../widgets/apps/appListProps';
import { AppRow } from '../../widgets/apps/AppRow';
import { AppSearchField } from '../../widgets/apps/AppSearchField';
import { EmptyAppList } from '../../widgets/apps/EmptyAppList';
import { SuggestedApps } from '../../widgets/apps/SuggestedApps';
import { SegmentedControl } from '../../widgets/controls/SegmentedControl';
import { Screen } from '../../widgets/layout/Screen';

const renderAppRow: ListRenderItem<CatalogApp> = ({ item }) => (
  <AppRow app={item} />
);

export const AppSelectionScreen = (): ReactElement => {
  const { t } = useTranslation(['apps', 'common']);
  const dispatch = useAppDispatch();
  const isSetUp = useAppSelector(state => state.onboarding.isComplete);
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<AppFilter>('all');
  const catalog = useAppCatalog();
  const filteredApps = useFilteredApps(catalog.apps, filter);
  const isFullList =
    catalog.status === 'loaded' && filter === 'all' && query.trim() === '';

  return (
    <Screen title={t('title')}>
      <AppSearchField query={query} onChange={setQuery} />
      <SegmentedControl
        label={t('filter.label')}
        options={APP_FILTERS}
        value={filter}
        getOptionLabel={option => t(`filter.${option}`)}
        onChange={setFilter}
      />
      <Card variant="list">
        <FlatList
          {...APP_LIST_PROPS}
          data={searchApps(filteredApps, query)}
          renderItem={renderAppRow}
          ListHeaderComponent={
            isFullList ? <SuggestedApps apps={catalog.apps} /> : null
          }
          ListEmptyComponent={
            <EmptyAppList
              catalog={catalog}
              noMatchHint={t(`noMatch.${filter}`)}
            />
          }
        />
      </Card>
      {!isSetUp && (
        <Button
          label={t('common:done')}
          onPress={() => dispatch(completeOnboarding())}
        />
      )}
    </Screen>
  );
};
