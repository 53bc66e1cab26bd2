import PlusIcon from 'lucide-static/icons/plus.svg';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { RouteProps } from '../../features/navigation/routes';
import { useAppSelector } from '../../features/redux/hooks';
import {
  MAX_SHORTCUT_COUNT,
  selectShortcuts,
} from '../../features/shortcuts/shortcutsSlice';
import { AppText } from '../../shared/ui/AppText';
import { Button } from '../../shared/ui/Button';
import { Card } from '../../shared/ui/Card';
import { Screen } from '../../widgets/layout/Screen';
import { ShortcutList } from '../../widgets/shortcuts/ShortcutList';

export const ShortcutsScreen = ({
  navigation,
}: RouteProps<'Shortcuts'>): ReactElement => {
  const { t } = useTranslation('shortcuts');
  const shortcuts = useAppSelector(selectShortcuts);
  const isFull = shortcuts.length >= MAX_SHORTCUT_COUNT;

  return (
    <Screen title={t('title')}>
      <Card variant="list">
        <ShortcutList shortcuts={shortcuts} />
      </Card>
      <AppText
        accessibilityLiveRegion="polite"
        variant="label"
        color="textSecondary"
        isCentered
      >
        {t(isFull ? 'usage.full' : 'usage.partial', {
          usedCount: shortcuts.length,
          maxCount: MAX_SHORTCUT_COUNT,
        })}
      </AppText>
      <Button
        icon={PlusIcon}
        label={t('add')}
        isDisabled={isFull}
        onPress={() => navigation.navigate('AppPickerSheet')}
      />
    </Screen>
  );
};
