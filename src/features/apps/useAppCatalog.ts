import isEqual from 'fast-deep-equal';
import { useCallback, useEffect, useState } from 'react';

import { useAppSelector } from '../redux/hooks';
import { useServices } from '../services/useServices';
import { buildAppCatalog, type CatalogApp } from './appCatalog';

type CatalogState = {
  status: 'loading' | 'loaded' | 'failed';
  apps: CatalogApp[];
};

export type AppCatalog = CatalogState & { retryLoad: () => void };

const INITIAL_STATE: CatalogState = { status: 'loading', apps: [] };

/** Loads again whenever the Activity resumes, because apps are installed and removed elsewhere. */
export const useAppCatalog = (): AppCatalog => {
  const { overlay, tryCommand } = useServices();
  const isResumed = useAppSelector(state => state.status.isActivityResumed);
  const [catalog, setCatalog] = useState(INITIAL_STATE);

  const loadCatalog = useCallback(async (): Promise<void> => {
    const isLoaded = await tryCommand('listInstalledApps', async () => {
      const loaded: CatalogState = {
        status: 'loaded',
        apps: buildAppCatalog(await overlay.listInstalledApps()),
      };
      setCatalog(current => (isEqual(current, loaded) ? current : loaded));
    });
    if (!isLoaded) {
      // An earlier list is more useful than an error.
      setCatalog(current =>
        current.status === 'loaded'
          ? current
          : { ...current, status: 'failed' },
      );
    }
  }, [overlay, tryCommand]);

  useEffect(() => {
    if (isResumed) {
      loadCatalog();
    }
  }, [isResumed, loadCatalog]);

  return {
    ...catalog,
    retryLoad: () => {
      setCatalog(INITIAL_STATE);
      loadCatalog();
    },
  };
};
