import TriangleAlertIcon from 'lucide-static/icons/triangle-alert.svg';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CONTROL_RADIUS_DP, GAP_DP } from '../theme/tokens';
import { useColors } from '../theme/useColors';
import { AppText } from './AppText';
import { Icon, type IconSource } from './Icon';
import { IconButton } from './IconButton';

type BannerProps = {
  tone: 'error' | 'accent';
  title: string;
  message: string;
  iconAction?: { icon: IconSource; label: string; onPress: () => void };
  /** Shown below the message. */
  children?: ReactNode;
};

export const Banner = ({
  tone,
  title,
  message,
  iconAction,
  children,
}: BannerProps): ReactElement => {
  const colors = useColors();

  return (
    <View
      style={[
        styles.banner,
        { backgroundColor: colors[`${tone}Muted`], borderColor: colors[tone] },
      ]}
    >
      <View style={styles.summary}>
        <Icon source={TriangleAlertIcon} color={colors[tone]} />
        <View accessible role="alert" aria-live="polite" style={styles.texts}>
          <AppText variant="labelBold" color={tone}>
            {title}
          </AppText>
          <AppText variant={iconAction ? 'caption' : 'label'}>
            {message}
          </AppText>
        </View>
        {iconAction && (
          <View style={styles.iconAction}>
            <IconButton {...iconAction} color={tone} />
          </View>
        )}
      </View>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  banner: {
    gap: GAP_DP,
    paddingHorizontal: 16,
    paddingVertical: 14,
    borderWidth: 1,
    borderRadius: CONTROL_RADIUS_DP,
  },
  summary: { flexDirection: 'row', alignItems: 'center', gap: GAP_DP },
  texts: { flex: 1, gap: 2 },
  iconAction: { marginHorizontal: -GAP_DP },
});
