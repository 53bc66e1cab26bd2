import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '../theme/tokens';
import { useColors } from '../theme/useColors';
import { Icon, type IconSource } from './Icon';

const TONES = {
  accent: { fill: 'accentMuted', content: 'accent' },
  surface: { fill: 'surface', content: 'accent' },
  muted: { fill: 'surfaceMuted', content: 'textSecondary' },
  error: { fill: 'errorMuted', content: 'error' },
} satisfies Record<string, { fill: ColorName; content: ColorName }>;

export type BadgeTone = keyof typeof TONES;

type IconBadgeProps = { icon: IconSource; tone?: BadgeTone; isLarge?: boolean };

export const IconBadge = ({
  icon,
  tone = 'accent',
  isLarge = false,
}: IconBadgeProps): ReactElement => {
  const colors = useColors();
  const { fill, content } = TONES[tone];

  return (
    <View
      style={[
        styles.badge,
        isLarge && styles.large,
        { backgroundColor: colors[fill] },
      ]}
    >
      <Icon source={icon} color={colors[content]} size={isLarge ? 26 : 20} />
    </View>
  );
};

const styles = StyleSheet.create({
  badge: {
    width: 40,
    height: 40,
    borderRadius: 20,
    alignItems: 'center',
    justifyContent: 'center',
  },
  large: { width: 56, height: 56, borderRadius: 28 },
});
