import { useNavigation } from '@react-navigation/native';
import EllipsisVerticalIcon from 'lucide-static/icons/ellipsis-vertical.svg';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CatalogApp } from '../../features/apps/appCatalog';
import { useAppOption } from '../../features/apps/useAppOption';
import { IconButton } from '../../shared/ui/IconButton';
import { SwitchRow } from '../controls/SwitchRow';
import { AppIcon } from './AppIcon';

type AppRowProps = { app: CatalogApp };

export const AppRow = memo(({ app }: AppRowProps): ReactElement => {
  const { packageName, label, isSuggested } = app;
  const { t } = useTranslation('apps');
  const navigation = useNavigation();
  const [isEnabled, setIsEnabled] = useAppOption(app, 'enabled');

  return (
    <View style={styles.row}>
      <SwitchRow
        title={label}
        maxTitleLineCount={2}
        description={isSuggested ? t('suggested.tag') : undefined}
        leading={<AppIcon packageName={packageName} />}
        isOn={isEnabled}
        onChange={setIsEnabled}
        style={styles.switchRow}
      />
      <IconButton
        icon={EllipsisVerticalIcon}
        label={t('options.open', { label })}
        onPress={() =>
          navigation.navigate('AppOptionsSheet', { packageName, label })
        }
      />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingLeft: 16 },
  switchRow: { flex: 1 },
});
