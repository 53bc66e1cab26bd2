import TriangleAlertIcon from 'lucide-static/icons/triangle-alert.svg';
import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { StatusBar, StyleSheet, View } from 'react-native';

import { useColors, useIsDarkScheme } from '../../shared/theme/useColors';
import { Button } from '../../shared/ui/Button';
import { EmptyState } from '../../shared/ui/EmptyState';

export const ErrorScreen = ({
  resetErrorBoundary,
}: FallbackProps): ReactElement => {
  const { t } = useTranslation('common');
  const colors = useColors();
  const isDark = useIsDarkScheme();

  return (
    <View style={[styles.screen, { backgroundColor: colors.background }]}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <EmptyState
        icon={TriangleAlertIcon}
        tone="error"
        title={t('renderError.title')}
        message={t('renderError.message')}
      >
        <Button label={t('retry')} onPress={resetErrorBoundary} />
      </EmptyState>
    </View>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'center' },
});
