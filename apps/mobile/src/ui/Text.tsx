import type { ReactNode } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import type { ColorName } from './theme/colors';
import { FONTS, MAX_FONT_SCALE, TYPOGRAPHY, type TextVariant } from './theme/typography';
import { useColors } from './theme/useColors';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
  /** Gives all digits one width, so that a running timer stays still. */
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  color = 'textPrimary',
  align,
  isTabular = false,
  style,
  ...props
}: TextProps): ReactNode {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        TYPOGRAPHY[variant],
        { color: colors[color], textAlign: align },
        isTabular && styles.tabular,
        style,
      ]}
      {...props}
    />
  );
}

/** Supporting text: metadata, hints and second lines. */
export function SecondaryText(props: TextProps): ReactNode {
  return <Text variant="bodySmall" color="textSecondary" {...props} />;
}

/** Emphasizes part of a `Text`, at the same size. */
export function Strong({
  color = 'textPrimary',
  children,
}: {
  color?: ColorName;
  children: ReactNode;
}): ReactNode {
  return (
    <NativeText style={{ fontFamily: FONTS.semiBold, color: useColors()[color] }}>{children}</NativeText>
  );
}

const styles = StyleSheet.create({ tabular: { fontVariant: ['tabular-nums'] } });
