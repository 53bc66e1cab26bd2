import { useTranslation } from 'react-i18next';

import { useServices } from '../../features/services/useServices';
import { showToast } from '../../shared/ui/showToast';

type OpenSystemSettings = (openPage: () => Promise<void>) => Promise<void>;

/** Runs openPage, and tells the user when Android refuses it. */
export const useOpenSystemSettings = (): OpenSystemSettings => {
  const { t } = useTranslation('common');
  const { tryCommand } = useServices();

  return async openPage => {
    if (!(await tryCommand('openSystemSettings', openPage))) {
      showToast('error', t('openSettingsFailed'));
    }
  };
};
