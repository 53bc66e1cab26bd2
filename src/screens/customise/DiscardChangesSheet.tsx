import Undo2Icon from 'lucide-static/icons/undo-2.svg';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { RouteProps } from '../../features/navigation/routes';
import { ConfirmationSheet } from '../../widgets/sheet/ConfirmationSheet';

export const DiscardChangesSheet = ({
  navigation,
  route,
}: RouteProps<'DiscardChangesSheet'>): ReactElement => {
  const { t } = useTranslation('customise');

  return (
    <ConfirmationSheet
      icon={Undo2Icon}
      title={t('discard.title')}
      message={t('discard.message')}
      confirmLabel={t('discard.confirm')}
      onConfirm={() => navigation.dispatch(route.params.leaveAction)}
    />
  );
};
