import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Permission } from '../../features/permissions/permissions';
import { requestPermission } from '../../features/permissions/requestPermission';
import { usePermissionState } from '../../features/permissions/usePermissionState';
import { useAppDispatch } from '../../features/redux/hooks';
import { AppText } from '../../shared/ui/AppText';
import { Button } from '../../shared/ui/Button';
import { PermissionStatus } from './PermissionStatus';
import { useOpenSystemSettings } from './useOpenSystemSettings';

type PermissionRequestProps = {
  permission: Permission;
  /** Keeps the way to the system page open after the grant, for withdrawing it. */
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

  const handleRequest = (): void => {
    openSystemSettings(() => dispatch(requestPermission(permission)));
  };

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
      {state === 'missing' && permission !== 'phone' && (
        <Button
          variant="link"
          label={t('restrictedHelp')}
          onPress={() =>
            navigation.navigate('HelpSheet', { topic: 'restricted' })
          }
          style={styles.helpLink}
        />
      )}
      {state === 'missing' && (
        <Button label={t(`${permission}.request`)} onPress={handleRequest} />
      )}
      {state === 'disconnected' && (
        <AppText variant="label" color="error" isCentered>
          {t('disconnectedRemedy')}
        </AppText>
      )}
      {(state === 'disconnected' || (state === 'granted' && isRevocable)) && (
        <Button
          variant="tonal"
          label={t('openSettings')}
          onPress={handleRequest}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  disclosure: { marginBottom: 4 },
  helpLink: { marginVertical: -10 },
});
