import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './Stack';
import { RADII } from './theme/metrics';
import { FONTS, MAX_FONT_SCALE, TYPOGRAPHY } from './theme/typography';
import { useColors } from './theme/useColors';

interface SearchFieldProps {
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
}

const MAX_QUERY_LENGTH = 100;

export function SearchField({ placeholder, value, onChangeText }: SearchFieldProps): ReactNode {
  const colors = useColors();
  return (
    <Row gap={10} style={[styles.field, { backgroundColor: colors.surfaceVariant }]}>
      <Icon icon={Search} size={20} />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.primary}
        value={value}
        onChangeText={onChangeText}
        maxLength={MAX_QUERY_LENGTH}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={[styles.input, { color: colors.textPrimary }]}
      />
      {value !== '' && <IconButton icon={X} label="Clear search" onPress={() => onChangeText('')} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  field: { paddingLeft: 16, paddingRight: 4, borderRadius: RADII.full },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    padding: 0,
    fontFamily: FONTS.regular,
    fontSize: TYPOGRAPHY.body.fontSize,
  },
});
