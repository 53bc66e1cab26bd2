import SearchXIcon from 'lucide-static/icons/search-x.svg';
import TriangleAlertIcon from 'lucide-static/icons/triangle-alert.svg';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { AppCatalog } from '../../features/apps/useAppCatalog';
import { Button } from '../../shared/ui/Button';
import { EmptyState } from '../../shared/ui/EmptyState';
import { AppListSkeleton } from './AppListSkeleton';

type EmptyAppListProps = {
  catalog: AppCatalog;
  /** What to do next when the catalog has loaded and nothing matches. */
  noMatchHint: string;
};

export const EmptyAppList = ({
  catalog,
  noMatchHint,
}: EmptyAppListProps): ReactElement => {
  const { t } = useTranslation(['apps', 'common']);

  switch (catalog.status) {
    case 'loading':
      return <AppListSkeleton />;
    case 'failed':
      return (
        <EmptyState
          icon={TriangleAlertIcon}
          tone="error"
          title={t('loadError.title')}
          message={t('loadError.message')}
        >
          <Button
            variant="tonal"
            label={t('common:retry')}
            onPress={catalog.retryLoad}
          />
        </EmptyState>
      );
    case 'loaded':
      return (
        <EmptyState
          icon={SearchXIcon}
          title={t('noMatch.title')}
          message={noMatchHint}
        />
      );
  }
};
