import { useMemo } from 'react';

import { useAppSelector } from '../redux/hooks';
import { isAppEnabled } from './allowedAppsSlice';
import { type CatalogApp, sortSuggestedFirst } from './appCatalog';

export const APP_FILTERS = ['all', 'enabled'] as const;

export type AppFilter = (typeof APP_FILTERS)[number];

export const useFilteredApps = (
  apps: CatalogApp[],
  filter: AppFilter,
): CatalogApp[] => {
  // The full list does not depend on the toggles, so a toggle renders only its own row.
  const allowedApps = useAppSelector(state =>
    filter === 'enabled' ? state.allowedApps : null,
  );

  return useMemo(
    () =>
      allowedApps === null
        ? sortSuggestedFirst(apps)
        : apps.filter(app => isAppEnabled(allowedApps, app.packageName)),
    [apps, allowedApps],
  );
};
