import { CODE_LENGTH, CODE_LIFETIME_MS } from '@eightcount/domain/accountLimits';
import { MINUTE_MS } from '@eightcount/domain/durations';
import { useState, type ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { Field, useFieldOutline } from '../../ui/Field';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme/useColors';

interface CodeInputProps {
  value: string;
  onChange: (code: string) => void;
  error: string | undefined;
}

function CodeCell({
  digit,
  isFocused,
  hasError,
}: {
  digit: string;
  isFocused: boolean;
  hasError: boolean;
}): ReactNode {
  const colors = useColors();
  return (
    <View style={[styles.cell, useFieldOutline(isFocused, hasError)]}>
      {isFocused ? (
        <View style={[styles.caret, { backgroundColor: colors.primary }]} />
      ) : (
        <Text variant="headline" maxFontSizeMultiplier={1.3}>
          {digit}
        </Text>
      )}
    </View>
  );
}

/** Six cells under one transparent input, so that paste and one-time-code autofill work. */
export function CodeInput({ value, onChange, error }: CodeInputProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field helper={`The code works for ${CODE_LIFETIME_MS / MINUTE_MS} minutes.`} error={error}>
      <View style={styles.cells}>
        <Row aria-hidden gap={8}>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <CodeCell
              key={index}
              digit={value.charAt(index)}
              isFocused={isFocused && index === value.length}
              hasError={error !== undefined}
            />
          ))}
        </Row>
        <TextInput
          aria-label="Code"
          value={value}
          onChangeText={(text) => onChange(text.replace(/\D/g, '').slice(0, CODE_LENGTH))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          autoFocus
          caretHidden
          inputMode="numeric"
          autoComplete="one-time-code"
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  cells: { marginBottom: 6 },
  cell: { flex: 1, height: 64, alignItems: 'center', justifyContent: 'center' },
  caret: { width: 2, height: 28 },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: 'transparent' },
});
