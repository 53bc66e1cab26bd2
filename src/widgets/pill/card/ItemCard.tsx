import LayersIcon from 'lucide-static/icons/layers.svg';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { HubItem } from '../../../features/pill/itemTypes';
import { openHub } from '../../../features/pill/pillThunks';
import { useAppDispatch } from '../../../features/redux/hooks';
import { getItemView } from '../items/itemViews';
import { CARD_PADDING_DP, type CardLayout } from '../layout/cardLayout';
import { usePillTheme } from '../theme/usePillTheme';
import { PillText } from '../ui/PillText';
import { RoundButton } from '../ui/RoundButton';
import { CardFrame, MAX_STRIP_FONT_SCALE } from './CardFrame';
import { CardScrollView } from './CardScrollView';

type ItemCardProps = {
  item: HubItem;
  nowMs: number;
  strip: CardLayout['strip'];
};

export const ItemCard = ({
  item,
  nowMs,
  strip,
}: ItemCardProps): ReactElement => {
  const { t } = useTranslation('pill');
  const dispatch = useAppDispatch();
  const { palette } = usePillTheme();
  const { Card, CardFooter, getCaption } = getItemView(item.type);

  return (
    <CardFrame
      strip={strip}
      caption={
        <PillText
          isSecondary
          fontSize={12}
          maxFontSizeMultiplier={MAX_STRIP_FONT_SCALE}
        >
          {getCaption(item, { t, nowMs })}
        </PillText>
      }
      accessory={
        <RoundButton
          label={t('openHub')}
          icon={LayersIcon}
          iconSize={18}
          color={palette.secondaryText}
          onPress={() => dispatch(openHub())}
        />
      }
    >
      <CardScrollView contentStyle={styles.content}>
        <Card item={item} nowMs={nowMs} />
      </CardScrollView>
      {CardFooter && <CardFooter item={item} nowMs={nowMs} />}
    </CardFrame>
  );
};

const styles = StyleSheet.create({
  content: {
    gap: 12,
    paddingHorizontal: CARD_PADDING_DP,
    paddingBottom: CARD_PADDING_DP,
  },
});
