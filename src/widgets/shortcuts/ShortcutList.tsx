import RocketIcon from 'lucide-static/icons/rocket.svg';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import ReorderableList, { reorderItems } from 'react-native-reorderable-list';

import { useAppCatalog } from '../../features/apps/useAppCatalog';
import { useAppDispatch } from '../../features/redux/hooks';
import {
  reorderShortcuts,
  type Shortcut,
} from '../../features/shortcuts/shortcutsSlice';
import { CARD_PADDING_DP } from '../../shared/theme/tokens';
import { AppText } from '../../shared/ui/AppText';
import { EmptyState } from '../../shared/ui/EmptyState';
import { getAppKey } from '../apps/appListProps';
import { ShortcutRow } from './ShortcutRow';

type ShortcutListProps = { shortcuts: Shortcut[] };

export const ShortcutList = ({
  shortcuts,
}: ShortcutListProps): ReactElement => {
  const { t } = useTranslation('shortcuts');
  const dispatch = useAppDispatch();
  const catalog = useAppCatalog();

  const isUninstalled = ({ packageName }: Shortcut): boolean =>
    catalog.status === 'loaded' &&
    !catalog.apps.some(app => app.packageName === packageName);

  const handleMove = (fromIndex: number, toIndex: number): void => {
    const packageNames = shortcuts.map(shortcut => shortcut.packageName);
    dispatch(reorderShortcuts(reorderItems(packageNames, fromIndex, toIndex)));
  };

  if (shortcuts.length === 0) {
    return (
      <ScrollView contentContainerStyle={styles.empty}>
        <EmptyState
          icon={RocketIcon}
          title={t('empty.title')}
          message={t('empty.message')}
        />
      </ScrollView>
    );
  }

  return (
    <ReorderableList
      data={shortcuts}
      keyExtractor={getAppKey}
      onReorder={({ from, to }) => handleMove(from, to)}
      ListHeaderComponent={
        <AppText
          variant="label"
          color="textSecondary"
          style={styles.introduction}
        >
          {t('introduction')}
        </AppText>
      }
      renderItem={({ item, index }) => (
        <ShortcutRow
          shortcut={item}
          isFirst={index === 0}
          isLast={index === shortcuts.length - 1}
          isUninstalled={isUninstalled(item)}
          onMove={indexDelta => handleMove(index, index + indexDelta)}
        />
      )}
    />
  );
};

const styles = StyleSheet.create({
  empty: { flexGrow: 1, justifyContent: 'center' },
  introduction: { padding: CARD_PADDING_DP, paddingBottom: 8 },
});
