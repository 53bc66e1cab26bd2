import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Display } from '../../../features/device/deviceSlice';
import type { HubItem } from '../../../features/pill/itemTypes';
import type { CollapsedContent } from '../items/itemView';
import { getItemView } from '../items/itemViews';
import {
  type CollapsedLayout,
  layOutCollapsedPill,
} from '../layout/collapsedLayout';
import type { RowLayout, RowRequirements } from '../layout/rowLayout';
import { type PillTheme, usePillTheme } from '../theme/usePillTheme';
import { CutoutRow } from '../ui/CutoutRow';
import { PillText } from '../ui/PillText';

const GAP_DP = 6;
// Narrower text would be little more than an ellipsis.
const MIN_TEXT_WIDTH_DP = 24;
// The title gives way only when this much is left for both it and the snippet.
const MIN_SHARED_WIDTH_DP = 100;
const MAX_TITLE_FRACTION = 0.6;

type CollapsedRowProps = {
  item: HubItem;
  content: CollapsedContent;
  layout: RowLayout;
  nowMs: number;
};

const getRowRequirements = (
  content: CollapsedContent,
  { metrics }: PillTheme,
): RowRequirements => ({
  leadingDp: metrics.paddingDp + metrics.iconSizeDp + GAP_DP,
  trailingDp: GAP_DP + content.accessoryWidthDp + metrics.paddingDp,
});

export const layOutCollapsedContent = (
  content: CollapsedContent,
  hasSecondary: boolean,
  theme: PillTheme,
  display: Display,
): CollapsedLayout =>
  layOutCollapsedPill(
    {
      ...getRowRequirements(content, theme),
      usesWidthSetting: content.title !== undefined,
      hasSecondary,
    },
    theme.appearance,
    display,
  );

/** The text does not follow the font scale, because the pill has a fixed height. */
export const CollapsedRow = ({
  item,
  content,
  layout,
  nowMs,
}: CollapsedRowProps): ReactElement => {
  const theme = usePillTheme();
  const { paddingDp, iconSizeDp, fontSize } = theme.metrics;
  const { ItemIcon } = getItemView(item.type);
  const { leadingDp, trailingDp } = getRowRequirements(content, theme);
  const { leadingSpan, trailingSpan } = layout;
  const { title, snippet } = content;

  const leadingTextDp =
    leadingSpan.widthDp - leadingDp - (trailingSpan ? 0 : trailingDp);
  const trailingTextDp = trailingSpan ? trailingSpan.widthDp - trailingDp : 0;
  const hasLeadingText = leadingTextDp >= MIN_TEXT_WIDTH_DP;
  const hasTrailingText = trailingTextDp >= MIN_TEXT_WIDTH_DP;
  const isSplit = hasLeadingText && hasTrailingText;
  const titleAreaDp = hasLeadingText ? leadingTextDp : trailingTextDp;
  const showsSnippet =
    Boolean(snippet) && (isSplit || titleAreaDp >= MIN_SHARED_WIDTH_DP);
  const maxTitleWidthDp =
    showsSnippet && !isSplit ? titleAreaDp * MAX_TITLE_FRACTION : titleAreaDp;

  const titleText = title !== undefined && (
    <PillText
      isBold={Boolean(snippet)}
      allowFontScaling={false}
      fontSize={fontSize}
      style={{ maxWidth: maxTitleWidthDp }}
    >
      {title}
    </PillText>
  );

  return (
    <CutoutRow
      layout={layout}
      style={styles.row}
      leading={
        <>
          <View style={[styles.icon, { marginLeft: paddingDp }]}>
            <ItemIcon item={item} sizeDp={iconSizeDp} nowMs={nowMs} />
          </View>
          {hasLeadingText && titleText}
        </>
      }
      trailing={
        <>
          {!hasLeadingText && hasTrailingText && titleText}
          {showsSnippet && (
            <PillText
              isSecondary
              allowFontScaling={false}
              fontSize={fontSize}
              style={[styles.snippet, !isSplit && styles.snippetAfterTitle]}
            >
              {snippet}
            </PillText>
          )}
          <View style={[styles.accessory, { marginRight: paddingDp }]}>
            {content.accessory}
          </View>
        </>
      }
    />
  );
};

const styles = StyleSheet.create({
  row: { flex: 1 },
  icon: { marginRight: GAP_DP },
  snippet: { flex: 1 },
  snippetAfterTitle: { marginLeft: 4 },
  accessory: { marginLeft: 'auto', paddingLeft: GAP_DP - 1, paddingRight: 1 },
});
