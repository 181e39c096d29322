import type { ReactNode } from 'react';
import { DefaultTheme, PaperProvider, type MD3Theme } from 'react-native-paper';
import { DARK_COLORS, LIGHT_COLORS, type Colors } from './colors';
import { FONTS, TYPOGRAPHY } from './typography';

// Both themes extend DefaultTheme: importing MD3DarkTheme would put all of Paper in the bundle.
function createPaperTheme(colors: Colors): MD3Theme {
  const { surface } = colors;
  const labelFont = { ...TYPOGRAPHY.label, fontWeight: 'normal', letterSpacing: 0 } as const;
  return {
    ...DefaultTheme,
    fonts: {
      ...DefaultTheme.fonts,
      default: { fontFamily: FONTS.regular, fontWeight: 'normal', letterSpacing: 0 },
      labelLarge: labelFont,
      bodyMedium: labelFont,
    },
    colors: {
      ...DefaultTheme.colors,
      ...colors,
      onSurface: colors.textPrimary,
      onSurfaceVariant: colors.textSecondary,
      outline: colors.borderStrong,
      outlineVariant: colors.border,
      secondaryContainer: colors.inverseSurface,
      onSecondaryContainer: colors.onInverseSurface,
      inverseOnSurface: colors.onInverseSurface,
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

const LIGHT_THEME = createPaperTheme(LIGHT_COLORS);
const DARK_THEME = { ...createPaperTheme(DARK_COLORS), dark: true };
const PAPER_SETTINGS = { rippleEffectEnabled: false };

export function ThemeProvider({ isDark, children }: { isDark: boolean; children: ReactNode }): ReactNode {
  return (
    <PaperProvider theme={isDark ? DARK_THEME : LIGHT_THEME} settings={PAPER_SETTINGS}>
      {children}
    </PaperProvider>
  );
}
