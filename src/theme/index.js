import { StyleSheet, useColorScheme } from 'react-native';
import { COLORS_BY_SCHEME } from './colors.js';

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const RADII = { control: 8, card: 12, dialog: 16, sheet: 20, pill: 999 };
export const TOUCH_TARGET_SIZE = 48;
export const PRESSED_OPACITY = 0.6;
export const OVERLAY_SHADOW = '0 8px 24px rgba(0, 0, 0, 0.2)';

export const FONT_FAMILIES = {
  regular: 'Outfit-Regular',
  medium: 'Outfit-Medium',
  semiBold: 'Outfit-SemiBold',
  bold: 'Outfit-Bold',
};

export const TYPOGRAPHY = {
  displayLarge: {
    fontFamily: FONT_FAMILIES.bold,
    fontSize: 56,
    lineHeight: 60,
  },
  display: { fontFamily: FONT_FAMILIES.bold, fontSize: 28, lineHeight: 36 },
  title: { fontFamily: FONT_FAMILIES.bold, fontSize: 24, lineHeight: 32 },
  heading: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 18, lineHeight: 24 },
  bodyStrong: {
    fontFamily: FONT_FAMILIES.semiBold,
    fontSize: 16,
    lineHeight: 24,
  },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 16, lineHeight: 24 },
  label: { fontFamily: FONT_FAMILIES.medium, fontSize: 14, lineHeight: 20 },
  bodySmall: {
    fontFamily: FONT_FAMILIES.regular,
    fontSize: 14,
    lineHeight: 20,
  },
  caption: { fontFamily: FONT_FAMILIES.medium, fontSize: 12, lineHeight: 16 },
};

export function useThemeName() {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
}

export function useColors() {
  return COLORS_BY_SCHEME[useThemeName()];
}

/** Returns a hook that gives the style sheet `getStyles(colors)` for the phone's theme. */
export function createThemedStyles(getStyles) {
  const stylesByThemeName = {};
  return function useStyles() {
    const themeName = useThemeName();
    stylesByThemeName[themeName] ??= StyleSheet.create(
      getStyles(COLORS_BY_SCHEME[themeName]),
    );
    return stylesByThemeName[themeName];
  };
}
