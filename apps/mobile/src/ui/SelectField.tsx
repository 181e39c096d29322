import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Field, useFieldOutline, type FieldProps } from './Field';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { useColors } from './theme/useColors';
import { Touchable } from './Touchable';

interface SelectFieldProps extends FieldProps {
  label: string;
  /** The label of the selected option. */
  value: string | undefined;
  isDisabled?: boolean;
  renderSheet: (onClose: () => void) => ReactNode;
}

/** A field whose value is picked in a sheet. */
export function SelectField({
  value,
  isDisabled = false,
  renderSheet,
  ...fieldProps
}: SelectFieldProps): ReactNode {
  const colors = useColors();
  const [isOpen, setIsOpen] = useState(false);
  const outline = useFieldOutline(isOpen, fieldProps.error !== undefined);
  const text = value ?? 'Choose';

  return (
    <>
      <Field {...fieldProps}>
        <Touchable
          aria-label={`${fieldProps.label}: ${text}`}
          disabled={isDisabled}
          onPress={() => setIsOpen(true)}
          style={[
            outline,
            isDisabled && { backgroundColor: colors.surfaceVariant, borderColor: colors.surfaceVariant },
          ]}
        >
          <Row gap={4} style={styles.content}>
            <Text
              color={value === undefined || isDisabled ? 'textDisabled' : 'textPrimary'}
              numberOfLines={1}
              style={styles.value}
            >
              {text}
            </Text>
            <Icon
              icon={isDisabled ? Lock : ChevronDown}
              size={18}
              color={isDisabled ? 'textDisabled' : 'textPrimary'}
            />
          </Row>
        </Touchable>
      </Field>
      {isOpen && renderSheet(() => setIsOpen(false))}
    </>
  );
}

const styles = StyleSheet.create({
  content: { minHeight: 48, paddingHorizontal: 15 },
  value: { flex: 1 },
});
