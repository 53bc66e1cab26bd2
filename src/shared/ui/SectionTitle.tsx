import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from './AppText';

type SectionTitleProps = { title: string };

export const SectionTitle = ({ title }: SectionTitleProps): ReactElement => (
  <AppText role="heading" variant="bodyBold" style={styles.title}>
    {title}
  </AppText>
);

const styles = StyleSheet.create({
  title: { marginTop: 8, marginHorizontal: 8 },
});
