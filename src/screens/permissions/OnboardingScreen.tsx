import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { RouteProps } from '../../features/navigation/routes';
import { PERMISSIONS } from '../../features/permissions/permissions';
import { usePermissionState } from '../../features/permissions/usePermissionState';
import {
  CARD_PADDING_DP,
  CARD_RADIUS_DP,
  GAP_DP,
} from '../../shared/theme/tokens';
import { useColors } from '../../shared/theme/useColors';
import { AppText } from '../../shared/ui/AppText';
import { Button } from '../../shared/ui/Button';
import { StorageNotice } from '../../widgets/layout/StorageNotice';
import { useGutterStyle } from '../../widgets/layout/useGutterStyle';
import { OnboardingHero } from '../../widgets/permissions/OnboardingHero';
import { PermissionRequest } from '../../widgets/permissions/PermissionRequest';

export const OnboardingScreen = ({
  navigation,
  route,
}: RouteProps<'Onboarding'>): ReactElement => {
  const { permission } = route.params;
  const { t } = useTranslation('permissions');
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const gutterStyle = useGutterStyle(CARD_PADDING_DP);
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
    <ScrollView
      testID="onboarding-screen"
      contentContainerStyle={styles.content}
    >
      <OnboardingHero />
      <View
        style={[
          styles.panel,
          gutterStyle,
          {
            backgroundColor: colors.surface,
            paddingBottom: insets.bottom + CARD_PADDING_DP,
          },
        ]}
      >
        <StorageNotice />
        <View accessible role="heading" style={styles.heading}>
          <AppText variant="labelBold" color="accent" isCentered>
            {t('step', {
              stepNumber: stepIndex + 1,
              stepCount: PERMISSIONS.length,
            })}
          </AppText>
          <AppText variant="headline" isCentered>
            {t(`${permission}.title`)}
          </AppText>
        </View>
        <PermissionRequest permission={permission} />
        <Button
          variant={isMissing ? 'secondary' : 'primary'}
          label={t(isMissing ? 'skip' : 'continue')}
          onPress={handleNext}
        />
      </View>
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  panel: {
    gap: GAP_DP,
    paddingTop: CARD_PADDING_DP,
    borderTopLeftRadius: CARD_RADIUS_DP,
    borderTopRightRadius: CARD_RADIUS_DP,
  },
  heading: { gap: 4 },
});
