import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CARD_PADDING_DP } from '../theme/tokens';
import { AppText } from './AppText';
import type { IconSource } from './Icon';
import { type BadgeTone, IconBadge } from './IconBadge';

type EmptyStateProps = {
  icon: IconSource;
  tone?: BadgeTone;
  title: string;
  message: string;
  children?: ReactNode;
};

export const EmptyState = ({
  icon,
  tone,
  title,
  message,
  children,
}: EmptyStateProps): ReactElement => (
  <View style={styles.container}>
    <View
      aria-live="polite"
      // A flattened view has no live region.
      collapsable={false}
      style={styles.summary}
    >
      <IconBadge icon={icon} tone={tone} isLarge />
      <AppText variant="title" isCentered>
        {title}
      </AppText>
      <AppText variant="label" color="textSecondary" isCentered>
        {message}
      </AppText>
    </View>
    {children}
  </View>
);

const styles = StyleSheet.create({
  container: {
    gap: CARD_PADDING_DP,
    paddingHorizontal: CARD_PADDING_DP,
    paddingVertical: 40,
  },
  summary: { alignItems: 'center', gap: 8 },
});
