import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Display } from '../../features/device/deviceSlice';
import type { HubItem } from '../../features/pill/itemTypes';
import {
  CollapsedRow,
  layOutCollapsedContent,
} from '../pill/collapsed/CollapsedRow';
import { getItemView } from '../pill/items/itemViews';
import { PillShape } from '../pill/shell/PillShape';
import { useAnimatedFrame } from '../pill/shell/useAnimatedFrame';
import { usePillTheme } from '../pill/theme/usePillTheme';
import { EXAMPLE_TIME_MS } from './exampleItems';

type PreviewShapeProps = { item: HubItem; display: Display };

export const PreviewShape = ({
  item,
  display,
}: PreviewShapeProps): ReactElement => {
  const { t } = useTranslation('pill');
  const theme = usePillTheme();
  const nowMs = EXAMPLE_TIME_MS;
  const content = getItemView(item.type).getCollapsedContent(
    item,
    { t, nowMs },
    theme,
  );
  const { frame, row } = layOutCollapsedContent(content, false, theme, display);
  const animatedFrame = useAnimatedFrame(frame, frame);

  return (
    <PillShape testID="preview-pill" frame={animatedFrame}>
      <View style={[styles.content, { width: frame.widthDp }]}>
        <CollapsedRow
          item={item}
          content={content}
          layout={row}
          nowMs={nowMs}
        />
      </View>
    </PillShape>
  );
};

const styles = StyleSheet.create({
  content: { flex: 1, alignSelf: 'center' },
});
