import { DarkTheme, DefaultTheme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, MD3LightTheme } from 'react-native-paper';
import { DARK_COLORS, LIGHT_COLORS } from '@/constants/colors';
import { FONT_FAMILIES } from '@/constants/sizes';

const fonts = configureFonts({
  config: { fontFamily: FONT_FAMILIES.regular, fontWeight: 'normal', letterSpacing: 0 },
});

function createPaperTheme(baseTheme, colors, inverseColors) {
  const { primary, primaryContainer, onPrimary, surface, text, secondaryText } = colors;
  return {
    ...baseTheme,
    fonts,
    colors: {
      ...baseTheme.colors,
      ...colors,
      onPrimaryContainer: primary,
      secondary: primary,
      onSecondary: onPrimary,
      secondaryContainer: primaryContainer,
      onSecondaryContainer: primary,
      onBackground: text,
      onSurface: text,
      surfaceVariant: colors.neutralContainer,
      onSurfaceVariant: secondaryText,
      outline: secondaryText,
      outlineVariant: colors.border,
      inverseSurface: text,
      inverseOnSurface: surface,
      inversePrimary: inverseColors.primary,
      elevation: {
        level0: 'transparent',
        level1: surface,
        level2: surface,
        level3: surface,
        level4: surface,
        level5: surface,
      },
    },
  };
}

function createNavigationTheme(baseTheme, { primary, background, surface, text, border, error }) {
  return {
    ...baseTheme,
    colors: { primary, background, card: surface, text, border, notification: error },
  };
}

export const PAPER_THEMES = {
  light: createPaperTheme(MD3LightTheme, LIGHT_COLORS, DARK_COLORS),
  dark: createPaperTheme(MD3DarkTheme, DARK_COLORS, LIGHT_COLORS),
};

export const NAVIGATION_THEMES = {
  light: createNavigationTheme(DefaultTheme, LIGHT_COLORS),
  dark: createNavigationTheme(DarkTheme, DARK_COLORS),
};
