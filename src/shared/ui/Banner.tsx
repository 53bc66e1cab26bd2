import TriangleAlertIcon from 'lucide-static/icons/triangle-alert.svg';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CONTROL_RADIUS_DP, GAP_DP } from '../theme/tokens';
import { useColors } from '../theme/useColors';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';

const TONES = {
  error: { fill: 'errorMuted', content: 'error', button: 'destructive' },
  notice: { fill: 'surface', content: 'accent', button: 'tonal' },
} as const;

type BannerProps = {
  tone: keyof typeof TONES;
  title: string;
  message: string;
  actionLabel: string;
  onAction: () => void;
};

export const Banner = ({
  tone,
  title,
  message,
  actionLabel,
  onAction,
}: BannerProps): ReactElement => {
  const colors = useColors();
  const { fill, content, button } = TONES[tone];

  return (
    <View
      style={[
        styles.banner,
        { backgroundColor: colors[fill], borderColor: colors[content] },
      ]}
    >
      <View accessible role="alert" aria-live="polite" style={styles.summary}>
        <Icon source={TriangleAlertIcon} color={colors[content]} />
        <View style={styles.texts}>
          <AppText variant="bodyBold" color={content}>
            {title}
          </AppText>
          <AppText variant="label">{message}</AppText>
        </View>
      </View>
      <Button variant={button} label={actionLabel} onPress={onAction} />
    </View>
  );
};

const styles = StyleSheet.create({
  banner: {
    gap: GAP_DP,
    padding: 16,
    borderWidth: 1,
    borderRadius: CONTROL_RADIUS_DP,
  },
  summary: { flexDirection: 'row', gap: GAP_DP },
  texts: { flex: 1, gap: 2 },
});
