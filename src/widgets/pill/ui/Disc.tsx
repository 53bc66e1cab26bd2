import type { ReactElement, ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { useDataUri } from '../../../features/images/useDataUri';

type DiscProps = {
  sizeDp: number;
  /** Replaces children once it has loaded. */
  imageUri?: string | null;
  backgroundColor?: string;
  /** Half of sizeDp by default. */
  radiusDp?: number;
  children: ReactNode;
};

export const Disc = ({
  sizeDp,
  imageUri = null,
  backgroundColor,
  radiusDp = sizeDp / 2,
  children,
}: DiscProps): ReactElement => {
  const dataUri = useDataUri(imageUri);
  const sizeStyle = { width: sizeDp, height: sizeDp, borderRadius: radiusDp };
  return dataUri ? (
    <Image source={{ uri: dataUri }} fadeDuration={0} style={sizeStyle} />
  ) : (
    <View aria-hidden style={[styles.disc, sizeStyle, { backgroundColor }]}>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
