import type { TextStyle } from 'react-native';

export const FONTS = { medium: 'Inter-Medium', semiBold: 'Inter-SemiBold' };

export const TEXT_STYLES = {
  headline: { fontFamily: FONTS.semiBold, fontSize: 36, lineHeight: 44, letterSpacing: -0.8 },
  title: { fontFamily: FONTS.semiBold, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  value: { fontFamily: FONTS.semiBold, fontSize: 16, lineHeight: 22 },
  paragraph: { fontFamily: FONTS.medium, fontSize: 16, lineHeight: 23 },
  strong: { fontFamily: FONTS.semiBold, fontSize: 14, lineHeight: 20 },
  body: { fontFamily: FONTS.medium, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: FONTS.medium, fontSize: 12, lineHeight: 17 },
  label: { fontFamily: FONTS.semiBold, fontSize: 11, lineHeight: 16, letterSpacing: 0.7, textTransform: 'uppercase' },
  tag: { fontFamily: FONTS.semiBold, fontSize: 11, lineHeight: 16 },
  axis: { fontFamily: FONTS.medium, fontSize: 11, lineHeight: 16 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;

export const SPACING = { screen: 16, card: 14, gap: 12 };
export const RADII = { tag: 3, field: 6, button: 8, card: 10 };
export const DURATIONS_MS = { transition: 150, ring: 500 };
export const MIN_TOUCH_SIZE = 44;
