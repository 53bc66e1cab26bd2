import { useNavigation } from '@react-navigation/native';
import LayoutGridIcon from 'lucide-static/icons/layout-grid.svg';
import PaletteIcon from 'lucide-static/icons/palette.svg';
import RocketIcon from 'lucide-static/icons/rocket.svg';
import TimerIcon from 'lucide-static/icons/timer.svg';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../shared/ui/AppText';
import { IconBadge } from '../../shared/ui/IconBadge';
import { Touchable } from '../../shared/ui/Touchable';

const LINKS = [
  { routeName: 'Customise', icon: PaletteIcon },
  { routeName: 'AppSelection', icon: LayoutGridIcon },
  { routeName: 'Timer', icon: TimerIcon },
  { routeName: 'Shortcuts', icon: RocketIcon },
] as const;

export const HomeLinks = (): ReactElement => {
  const { t } = useTranslation('home');
  const navigation = useNavigation();

  return (
    <View style={styles.links}>
      {LINKS.map(({ routeName, icon }) => (
        <Touchable
          key={routeName}
          onPress={() => navigation.navigate(routeName)}
          style={styles.link}
        >
          <IconBadge icon={icon} tone="surface" isLarge />
          <AppText variant="caption" isCentered>
            {t(`links.${routeName}`)}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 8 },
  link: { flexGrow: 1, minWidth: 68, alignItems: 'center', gap: 6 },
});
