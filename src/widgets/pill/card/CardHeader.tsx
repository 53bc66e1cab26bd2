import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { getItemRules, type HubItem } from '../../../features/pill/itemTypes';
import { openItemSource } from '../../../features/pill/pillThunks';
import { useAppDispatch } from '../../../features/redux/hooks';
import { joinNonEmpty } from '../../../shared/text/cleanText';
import { CONTROL_SIZE_DP } from '../../../shared/theme/tokens';
import { Touchable } from '../../../shared/ui/Touchable';
import type { ItemSummary } from '../items/itemView';
import { SummaryText } from '../ui/SummaryText';

export const HEADER_ICON_SIZE_DP = 52;
const MIN_TEXT_WIDTH_DP = 84;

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
  // With a large font, the controls wrap below the text.
  const { fontScale } = useWindowDimensions();
  const contentStyle = [
    styles.content,
    { minWidth: HEADER_ICON_SIZE_DP + MIN_TEXT_WIDTH_DP * fontScale },
  ];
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
          style={contentStyle}
        >
          {content}
        </Touchable>
      ) : (
        <View accessible style={contentStyle}>
          {content}
        </View>
      )}
      {children && <View style={styles.controls}>{children}</View>}
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 10,
  },
  controls: { flexDirection: 'row', gap: 10 },
  content: {
    flex: 1,
    minHeight: CONTROL_SIZE_DP,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  text: { flex: 1 },
});
