import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Permission } from '../../features/permissions/permissions';
import {
  openPermissionSettings,
  showPhonePermissionDialog,
} from '../../features/permissions/permissionThunks';
import { usePermissionState } from '../../features/permissions/usePermissionState';
import { useAppDispatch } from '../../features/redux/hooks';
import { AppText } from '../../shared/ui/AppText';
import { Button } from '../../shared/ui/Button';
import { PermissionStatus } from './PermissionStatus';
import { useOpenSystemSettings } from './useOpenSystemSettings';

type PermissionRequestProps = {
  permission: Permission;
  /** Also offers the system page after the grant, so that the user can revoke it. */
  isRevocable?: boolean;
};

/** The disclosure, the live status and the consent button. Every request goes through this. */
export const PermissionRequest = ({
  permission,
  isRevocable = false,
}: PermissionRequestProps): ReactElement => {
  const { t } = useTranslation('permissions');
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const openSystemSettings = useOpenSystemSettings();
  const state = usePermissionState(permission);
  const [isDialogBlocked, setIsDialogBlocked] = useState(false);
  const requestState =
    state === 'missing' && isDialogBlocked ? 'blocked' : state;
  const hasRemedy =
    requestState === 'blocked' || requestState === 'disconnected';
  const hasDialog = permission === 'phone';

  const handleOpenSettings = (): Promise<void> =>
    openSystemSettings(() => dispatch(openPermissionSettings(permission)));

  const handleShowDialog = (): Promise<void> =>
    openSystemSettings(async () => {
      const result = await dispatch(showPhonePermissionDialog());
      setIsDialogBlocked(result === 'blocked');
    });

  return (
    <>
      <AppText
        variant="label"
        color="textSecondary"
        isCentered
        style={styles.disclosure}
      >
        {t(`${permission}.disclosure`)}
      </AppText>
      <PermissionStatus
        permission={permission}
        isGranted={state !== 'missing'}
      />
      {requestState === 'missing' && !hasDialog && (
        <Button
          variant="link"
          label={t('restrictedHelp')}
          onPress={() =>
            navigation.navigate('HelpSheet', { topic: 'restricted' })
          }
          style={styles.helpLink}
        />
      )}
      {requestState === 'missing' && (
        <Button
          label={t(`${permission}.request`)}
          onPress={hasDialog ? handleShowDialog : handleOpenSettings}
        />
      )}
      {hasRemedy && (
        <AppText
          accessibilityLiveRegion="polite"
          variant="label"
          color="error"
          isCentered
        >
          {t(`remedies.${requestState}`)}
        </AppText>
      )}
      {(hasRemedy || (state === 'granted' && isRevocable)) && (
        <Button
          variant="tonal"
          label={t('openSettings')}
          onPress={handleOpenSettings}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  disclosure: { marginBottom: 4 },
  helpLink: { marginVertical: -10 },
});
