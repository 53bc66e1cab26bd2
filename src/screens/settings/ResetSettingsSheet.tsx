import RotateCcwIcon from 'lucide-static/icons/rotate-ccw.svg';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch } from '../../features/redux/hooks';
import { resetSettings } from '../../features/settings/settingsSlice';
import { saveChanges } from '../../features/storage/storageThunks';
import { showToast } from '../../shared/ui/showToast';
import { ConfirmationSheet } from '../../widgets/sheet/ConfirmationSheet';

export const ResetSettingsSheet = (): ReactElement => {
  const { t } = useTranslation('settings');
  const dispatch = useAppDispatch();

  const handleConfirm = async (): Promise<void> => {
    dispatch(resetSettings());
    if (await dispatch(saveChanges())) {
      showToast('success', t('reset.done'));
    }
  };

  return (
    <ConfirmationSheet
      icon={RotateCcwIcon}
      title={t('reset.title')}
      message={t('reset.message')}
      confirmLabel={t('reset.confirm')}
      onConfirm={handleConfirm}
    />
  );
};
