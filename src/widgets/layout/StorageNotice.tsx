import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch, useAppSelector } from '../../features/redux/hooks';
import { setLoadError } from '../../features/storage/storageSlice';
import { saveChanges } from '../../features/storage/storageThunks';
import { Banner } from '../../shared/ui/Banner';
import { showToast } from '../../shared/ui/showToast';

export const StorageNotice = (): ReactElement | null => {
  const { t } = useTranslation('common');
  const dispatch = useAppDispatch();
  const { hasSaveError, hasLoadError } = useAppSelector(state => state.storage);

  const handleRetry = async (): Promise<void> => {
    if (await dispatch(saveChanges())) {
      showToast('success', t('saved'));
    } else {
      showToast('error', t('saveError.retryFailed'));
    }
  };

  if (hasSaveError) {
    return (
      <Banner
        tone="error"
        title={t('saveError.title')}
        message={t('saveError.message')}
        actionLabel={t('retry')}
        onAction={handleRetry}
      />
    );
  }
  return hasLoadError ? (
    <Banner
      tone="notice"
      title={t('loadError.title')}
      message={t('loadError.message')}
      actionLabel={t('dismiss')}
      onAction={() => dispatch(setLoadError(false))}
    />
  ) : null;
};
