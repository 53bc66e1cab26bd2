import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useCloseRoute } from '../../features/navigation/useCloseRoute';
import { AppText } from '../../shared/ui/AppText';
import { Button } from '../../shared/ui/Button';
import type { IconSource } from '../../shared/ui/Icon';
import { IconBadge } from '../../shared/ui/IconBadge';
import { Sheet } from './Sheet';

type ConfirmationSheetProps = {
  icon: IconSource;
  title: string;
  message: string;
  confirmLabel: string;
  /** Called after the sheet has closed. */
  onConfirm: () => void;
};

export const ConfirmationSheet = ({
  icon,
  title,
  message,
  confirmLabel,
  onConfirm,
}: ConfirmationSheetProps): ReactElement => {
  const { t } = useTranslation('common');
  const closeSheet = useCloseRoute();

  const handleConfirm = (): void => {
    closeSheet();
    onConfirm();
  };

  return (
    <Sheet title={title} icon={<IconBadge icon={icon} tone="error" isLarge />}>
      <AppText
        variant="label"
        color="textSecondary"
        isCentered
        style={styles.message}
      >
        {message}
      </AppText>
      <Button
        variant="destructive"
        label={confirmLabel}
        onPress={handleConfirm}
      />
      <Button variant="secondary" label={t('cancel')} onPress={closeSheet} />
    </Sheet>
  );
};

const styles = StyleSheet.create({
  message: { marginBottom: 8 },
});
