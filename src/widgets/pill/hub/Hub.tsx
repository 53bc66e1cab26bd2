import BatteryIcon from 'lucide-static/icons/battery-medium.svg';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { selectBatteryLevel } from '../../../features/battery/batterySelectors';
import { selectHubItems } from '../../../features/pill/itemSelectors';
import { useAppSelector } from '../../../features/redux/hooks';
import { Icon } from '../../../shared/ui/Icon';
import { CardFrame, MAX_STRIP_FONT_SCALE } from '../card/CardFrame';
import { CardScrollView } from '../card/CardScrollView';
import type { CardLayout } from '../layout/cardLayout';
import { usePillTheme } from '../theme/usePillTheme';
import { PillText } from '../ui/PillText';
import { HubRow } from './HubRow';
import { ShortcutRow } from './ShortcutRow';

type HubProps = { strip: CardLayout['strip'] };

export const Hub = ({ strip }: HubProps): ReactElement => {
  const { t } = useTranslation('pill');
  const { palette } = usePillTheme();
  const items = useAppSelector(selectHubItems);
  const level = useAppSelector(selectBatteryLevel);

  return (
    <CardFrame
      strip={strip}
      caption={
        <PillText isBold maxFontSizeMultiplier={MAX_STRIP_FONT_SCALE}>
          {items.length > 0
            ? t('hub.itemCount', { count: items.length })
            : t('hub.empty')}
        </PillText>
      }
      accessory={
        level !== null && (
          <View
            accessible
            aria-label={t('battery.level', { level })}
            style={styles.battery}
          >
            <Icon
              source={BatteryIcon}
              size={18}
              color={palette.secondaryText}
            />
            <PillText isSecondary maxFontSizeMultiplier={MAX_STRIP_FONT_SCALE}>
              {`${level}%`}
            </PillText>
          </View>
        )
      }
    >
      {items.length > 0 && (
        <CardScrollView contentStyle={styles.list}>
          {items.map(item => (
            <HubRow key={item.id} item={item} />
          ))}
        </CardScrollView>
      )}
      <ShortcutRow />
    </CardFrame>
  );
};

const styles = StyleSheet.create({
  battery: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingRight: 12,
  },
  list: { gap: 6, paddingHorizontal: 10, paddingBottom: 10 },
});
