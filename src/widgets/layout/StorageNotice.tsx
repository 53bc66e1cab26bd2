import RotateCwIcon from 'lucide-static/icons/rotate-cw.svg';
import XIcon from 'lucide-static/icons/x.svg';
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
        iconAction={{
          icon: RotateCwIcon,
          label: t('retry'),
          onPress: handleRetry,
        }}
      />
    );
  }
  return hasLoadError ? (
    <Banner
      tone="accent"
      title={t('loadError.title')}
      message={t('loadError.message')}
      iconAction={{
        icon: XIcon,
        label: t('dismiss'),
        onPress: () => dispatch(setLoadError(false)),
      }}
    />
  ) : null;
};
