import { StyleSheet } from 'react-native';

// Android selects a custom font by family only, so each weight is its own family.
export const FONT_FAMILY = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  serif: 'SourceSerif4_600SemiBold',
};

export const TEXT_STYLES = StyleSheet.create({
  display: { fontFamily: FONT_FAMILY.serif, fontSize: 44, lineHeight: 54 },
  largeTitle: { fontFamily: FONT_FAMILY.serif, fontSize: 28, lineHeight: 34 },
  title: { fontFamily: FONT_FAMILY.serif, fontSize: 26, lineHeight: 32 },
  dialogTitle: { fontFamily: FONT_FAMILY.serif, fontSize: 22, lineHeight: 28 },
  smallTitle: { fontFamily: FONT_FAMILY.serif, fontSize: 20, lineHeight: 26 },
  button: { fontFamily: FONT_FAMILY.semibold, fontSize: 17, lineHeight: 22 },
  smallButton: { fontFamily: FONT_FAMILY.semibold, fontSize: 15, lineHeight: 20 },
  rowTitle: { fontFamily: FONT_FAMILY.semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONT_FAMILY.regular, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: FONT_FAMILY.semibold, fontSize: 14, lineHeight: 20 },
  emphasis: { fontFamily: FONT_FAMILY.medium, fontSize: 14, lineHeight: 20 },
  secondary: { fontFamily: FONT_FAMILY.regular, fontSize: 14, lineHeight: 20 },
  badge: { fontFamily: FONT_FAMILY.semibold, fontSize: 12, lineHeight: 16 },
  caption: { fontFamily: FONT_FAMILY.medium, fontSize: 12, lineHeight: 16 },
  section: {
    fontFamily: FONT_FAMILY.semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
});

export type TextVariant = keyof typeof TEXT_STYLES;
