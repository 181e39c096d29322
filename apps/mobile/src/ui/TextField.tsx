import { useState, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { Field, useFieldOutline, type FieldProps } from './Field';
import { Row } from './Stack';
import { FONTS, MAX_FONT_SCALE, TYPOGRAPHY } from './theme/typography';
import { useColors } from './theme/useColors';

export interface TextFieldProps
  extends FieldProps, Omit<ComponentProps<typeof TextInput>, 'style' | 'onBlur'> {
  label: string;
  /** A unit or a button inside the field, at its right. */
  accessory?: ReactNode;
  onBlur?: () => void;
}

export function TextField({
  label,
  isOptional,
  helper,
  isHelperSatisfied,
  error,
  accessory,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const outline = useFieldOutline(isFocused, error !== undefined);

  function handleBlur(): void {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <Field
      label={label}
      isOptional={isOptional}
      helper={helper}
      isHelperSatisfied={isHelperSatisfied}
      error={error}
    >
      <Row style={outline}>
        <TextInput
          aria-label={label}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.textDisabled}
          cursorColor={colors.primary}
          {...inputProps}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          style={[styles.input, inputProps.multiline && styles.multiline, { color: colors.textPrimary }]}
        />
        {accessory}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: 15,
    fontFamily: FONTS.regular,
    fontSize: TYPOGRAPHY.body.fontSize,
  },
  multiline: {
    minHeight: 116,
    paddingVertical: 12,
    lineHeight: TYPOGRAPHY.body.lineHeight,
    textAlignVertical: 'top',
  },
});
