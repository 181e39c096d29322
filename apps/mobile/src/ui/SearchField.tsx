import { MAX_QUERY_LENGTH } from '@eightcount/domain/catalogLimits';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './Stack';
import { TextInput } from './TextInput';
import { RADII } from './theme/metrics';
import { useColors } from './theme/useColors';

interface SearchFieldProps {
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ placeholder, value, onChangeText }: SearchFieldProps): ReactNode {
  const colors = useColors();
  return (
    <Row gap={10} style={[styles.field, { backgroundColor: colors.surfaceVariant }]}>
      <Icon icon={Search} size={20} />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}

        value={value}
        onChangeText={onChangeText}
        maxLength={MAX_QUERY_LENGTH}

        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
      />
      {value !== '' && <IconButton icon={X} label="Clear search" onPress={() => onChangeText('')} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  field: { paddingLeft: 16, paddingRight: 4, borderRadius: RADII.full },
  input: { minHeight: 50, padding: 0 },
});
