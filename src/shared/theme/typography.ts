import { StyleSheet } from 'react-native';

import { FONTS } from './tokens';

export const TYPOGRAPHY = StyleSheet.create({
  display: { fontFamily: FONTS.bold, fontSize: 40, lineHeight: 52 },
  headline: { fontFamily: FONTS.bold, fontSize: 24, lineHeight: 32 },
  title: { fontFamily: FONTS.bold, fontSize: 18, lineHeight: 24 },
  body: { fontFamily: FONTS.medium, fontSize: 16, lineHeight: 22 },
  bodyBold: { fontFamily: FONTS.bold, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: FONTS.medium, fontSize: 14, lineHeight: 20 },
  labelBold: { fontFamily: FONTS.bold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: FONTS.medium, fontSize: 12, lineHeight: 16 },
});

export type TextVariant = keyof typeof TYPOGRAPHY;
