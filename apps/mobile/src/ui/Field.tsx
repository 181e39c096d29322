import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import { Icon } from './Icon';
import { Column, Row } from './Stack';
import { SecondaryText, Text } from './Text';
import { RADII } from './theme/metrics';
import { useColors } from './theme/useColors';
import { useAnnouncement } from './useAnnouncement';

export interface FieldProps {
  label?: string;
  isOptional?: boolean;
  helper?: string;
  /** Shows `helper` as a requirement that is met. */
  isHelperSatisfied?: boolean;
  error?: string;
}

function FieldMessage({ helper, isHelperSatisfied, error }: FieldProps): ReactNode {
  useAnnouncement(error);
  if (!error && !isHelperSatisfied) return helper ? <SecondaryText>{helper}</SecondaryText> : null;

  const color = error ? 'error' : 'success';
  return (
    <Row gap={6}>
      <Icon icon={error ? CircleAlert : Check} size={16} color={color} />
      <SecondaryText role={error ? 'alert' : undefined} color={color} style={styles.message}>
        {error ?? helper}
      </SecondaryText>
    </Row>
  );
}

/** Puts a label above a control, and its helper text or error below. */
export function Field({
  label,
  isOptional,
  children,
  ...message
}: FieldProps & { children: ReactNode }): ReactNode {
  return (
    <Column gap={6}>
      {label !== undefined && (
        <Text variant="label">
          {label}
          {isOptional && <SecondaryText> (optional)</SecondaryText>}
        </Text>
      )}
      {children}
      <FieldMessage {...message} />
    </Column>
  );
}

/** Returns the outline of an input. Its padding keeps the content still when the border thickens. */
export function useFieldOutline(isFocused: boolean, hasError: boolean): ViewStyle {
  const colors = useColors();
  if (!isFocused && !hasError)
    return { borderRadius: RADII.medium, borderWidth: 1, padding: 1, borderColor: colors.borderStrong };
  return {
    borderRadius: RADII.medium,
    borderWidth: 2,
    borderColor: hasError ? colors.error : colors.textPrimary,
  };
}

const styles = StyleSheet.create({ message: { flex: 1 } });
