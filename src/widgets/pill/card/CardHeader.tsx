import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getItemRules, type HubItem } from '../../../features/pill/itemTypes';
import { openItemSource } from '../../../features/pill/pillThunks';
import { useAppDispatch } from '../../../features/redux/hooks';
import { joinNonEmpty } from '../../../shared/text/cleanText';
import { CONTROL_SIZE_DP } from '../../../shared/theme/tokens';
import { Touchable } from '../../../shared/ui/Touchable';
import type { ItemSummary } from '../items/itemView';
import { SummaryText } from '../ui/SummaryText';

export const HEADER_ICON_SIZE_DP = 52;

type CardHeaderProps = {
  item: HubItem;
  summary: ItemSummary;
  icon: ReactNode;
  /** Replaces the summary's two lines. */
  text?: ReactNode;
  /** Values or buttons at the right. */
  children?: ReactNode;
};

/** A tap on the icon or the text opens the item's source app, when it has one. */
export const CardHeader = ({
  item,
  summary,
  icon,
  text,
  children,
}: CardHeaderProps): ReactElement => {
  const { t } = useTranslation('pill');
  const dispatch = useAppDispatch();
  const content = (
    <>
      {icon}
      <View style={styles.text}>
        {text ?? <SummaryText summary={summary} fontSize={16} lineCount={2} />}
      </View>
    </>
  );

  return (
    <View style={styles.header}>
      {getItemRules(item.type).openSource ? (
        <Touchable
          aria-label={joinNonEmpty([summary.title, summary.body], ', ')}
          accessibilityHint={t('openAppHint')}
          onPress={() => dispatch(openItemSource(item))}
          style={styles.content}
        >
          {content}
        </Touchable>
      ) : (
        <View accessible style={styles.content}>
          {content}
        </View>
      )}
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  content: {
    flex: 1,
    minHeight: CONTROL_SIZE_DP,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  text: { flex: 1 },
});
