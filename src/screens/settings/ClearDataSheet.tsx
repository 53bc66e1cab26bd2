import Trash2Icon from 'lucide-static/icons/trash-2.svg';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch } from '../../features/redux/hooks';
import { clearAllData } from '../../features/storage/storageThunks';
import { showToast } from '../../shared/ui/showToast';
import { ConfirmationSheet } from '../../widgets/sheet/ConfirmationSheet';

export const ClearDataSheet = (): ReactElement => {
  const { t } = useTranslation('settings');
  const dispatch = useAppDispatch();

  const handleConfirm = async (): Promise<void> => {
    if (await dispatch(clearAllData())) {
      showToast('success', t('clear.done'));
    }
  };

  return (
    <ConfirmationSheet
      icon={Trash2Icon}
      title={t('clear.title')}
      message={t('clear.message')}
      confirmLabel={t('clear.confirm')}
      onConfirm={handleConfirm}
    />
  );
};
