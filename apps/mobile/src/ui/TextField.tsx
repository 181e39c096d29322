import { useState, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Field, useFieldOutline, type FieldProps } from './Field';
import { Row } from './Stack';
import { TextInput } from './TextInput';
import { TYPOGRAPHY } from './theme/typography';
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

          placeholderTextColor={colors.textDisabled}

          {...inputProps}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          style={[styles.input, inputProps.multiline && styles.multiline]}
        />
        {accessory}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 48, paddingHorizontal: 15 },
  multiline: {
    minHeight: 116,
    paddingVertical: 12,
    lineHeight: TYPOGRAPHY.body.lineHeight,
    textAlignVertical: 'top',
  },
});
