import LayoutGridIcon from 'lucide-static/icons/layout-grid.svg';
import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';

import { getAppIconUri } from '../../features/images/imageUri';
import { useDataUri } from '../../features/images/useDataUri';
import { IconBadge } from '../../shared/ui/IconBadge';

type AppIconProps = { packageName: string };

export const AppIcon = ({ packageName }: AppIconProps): ReactElement => {
  const dataUri = useDataUri(getAppIconUri(packageName));

  return dataUri === null ? (
    <IconBadge icon={LayoutGridIcon} tone="muted" />
  ) : (
    <Image source={{ uri: dataUri }} fadeDuration={0} style={styles.icon} />
  );
};

const styles = StyleSheet.create({
  icon: { width: 40, height: 40, borderRadius: 12 },
});
