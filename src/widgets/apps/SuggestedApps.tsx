import SparklesIcon from 'lucide-static/icons/sparkles.svg';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isAppEnabled, updateApps } from '../../features/apps/allowedAppsSlice';
import type { CatalogApp } from '../../features/apps/appCatalog';
import { useAppDispatch, useAppSelector } from '../../features/redux/hooks';
import { GAP_DP } from '../../shared/theme/tokens';
import { AppText } from '../../shared/ui/AppText';
import { Button } from '../../shared/ui/Button';

type SuggestedAppsProps = { apps: CatalogApp[] };

export const SuggestedApps = ({ apps }: SuggestedAppsProps): ReactElement => {
  const { t } = useTranslation('apps');
  const dispatch = useAppDispatch();
  const suggestedApps = useMemo(
    () => apps.filter(app => app.isSuggested),
    [apps],
  );
  const isEveryEnabled = useAppSelector(state =>
    suggestedApps.every(app =>
      isAppEnabled(state.allowedApps, app.packageName),
    ),
  );

  return (
    <View style={styles.header}>
      <AppText variant="label" color="textSecondary">
        {t('introduction')}
      </AppText>
      {/* Disabled instead of removed, so that the rows do not move after a toggle. */}
      {suggestedApps.length > 0 && (
        <Button
          variant="tonal"
          icon={SparklesIcon}
          label={t('suggested.enable')}
          isDisabled={isEveryEnabled}
          onPress={() => dispatch(updateApps(suggestedApps, { enabled: true }))}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  header: { gap: GAP_DP, paddingHorizontal: 16, paddingVertical: 8 },
});
