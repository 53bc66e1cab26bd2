import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { RouteProps } from '../../features/navigation/routes';
import { PERMISSIONS } from '../../features/permissions/permissions';
import { usePermissionState } from '../../features/permissions/usePermissionState';
import { AppText } from '../../shared/ui/AppText';
import { Button } from '../../shared/ui/Button';
import { OnboardingLayout } from '../../widgets/permissions/OnboardingLayout';
import { PermissionRequest } from '../../widgets/permissions/PermissionRequest';

export const OnboardingScreen = ({
  navigation,
  route,
}: RouteProps<'Onboarding'>): ReactElement => {
  const { permission } = route.params;
  const { t } = useTranslation('permissions');
  const isMissing = usePermissionState(permission) === 'missing';
  const stepIndex = PERMISSIONS.indexOf(permission);

  const handleNext = (): void => {
    const nextPermission = PERMISSIONS[stepIndex + 1];
    if (nextPermission) {
      navigation.navigate('Onboarding', { permission: nextPermission });
    } else {
      navigation.navigate('Customise');
    }
  };

  return (
    <OnboardingLayout>
      <View style={styles.heading}>
        <AppText variant="labelBold" color="accent" isCentered>
          {t('step', {
            stepNumber: stepIndex + 1,
            stepCount: PERMISSIONS.length,
          })}
        </AppText>
        <AppText role="heading" variant="headline" isCentered>
          {t(`${permission}.title`)}
        </AppText>
      </View>
      <PermissionRequest permission={permission} />
      <Button
        variant={isMissing ? 'secondary' : 'primary'}
        label={t(isMissing ? 'skip' : 'continue')}
        onPress={handleNext}
      />
    </OnboardingLayout>
  );
};

const styles = StyleSheet.create({
  heading: { gap: 4 },
});
