import type { ComponentProps, ReactNode } from 'react';
import { TextInput as NativeTextInput, Platform, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { FONTS, MAX_FONT_SCALE, TYPOGRAPHY } from './theme/typography';
import { useColors } from './theme/useColors';

/** A bare input that fills its row. Its text, cursor and keyboard follow the app's theme, not the system's. */
export function TextInput({ style, ...props }: ComponentProps<typeof NativeTextInput>): ReactNode {
  const colors = useColors();
  const isDark = useTheme().dark;
  return (
    <NativeTextInput
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.primary}
      // iOS colours its cursor with this. Android would paint an opaque highlight.
      selectionColor={Platform.select({ ios: colors.primary })}
      selectionHandleColor={colors.primary}
      style={[styles.input, { color: colors.textPrimary }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: { flex: 1, minWidth: 0, fontFamily: FONTS.regular, fontSize: TYPOGRAPHY.body.fontSize },
});
