import type { Role } from '@eightcount/domain/roles';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Cover } from '../../components/Cover';
import { RadioIndicator } from '../../ui/Radio';
import { Column } from '../../ui/Stack';
import { SecondaryText, Text } from '../../ui/Text';
import { RADII } from '../../ui/theme/metrics';
import { useColors } from '../../ui/theme/useColors';
import { Touchable } from '../../ui/Touchable';
import { useIsNarrowScreen } from '../../ui/useIsNarrowScreen';

const CONTENT_BY_ROLE = {
  dancer: {
    styleId: 'hip-hop',
    title: 'I want to learn',
    detail: 'Find an instructor and book a private lesson.',
  },
  instructor: {
    styleId: 'flamenco',
    title: 'I want to teach',
    detail: 'On your own or as a studio, at your prices.',
  },
};

export function RoleOption({
  role,
  isSelected,
  onSelect,
}: {
  role: Role;
  isSelected: boolean;
  onSelect: () => void;
}): ReactNode {
  const colors = useColors();
  const { styleId, title, detail } = CONTENT_BY_ROLE[role];
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      haptic="selection"
      onPress={onSelect}
      style={[
        styles.option,
        isSelected && styles.selected,
        { borderColor: isSelected ? colors.textPrimary : colors.border },
      ]}
    >
      <Cover styleId={styleId} size={useIsNarrowScreen() ? 56 : 108} />
      <Column flex={1} gap={4}>
        <Text variant="title">{title}</Text>
        <SecondaryText>{detail}</SecondaryText>
      </Column>
      <RadioIndicator isSelected={isSelected} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 16,
    padding: 10,
    paddingRight: 16,
    borderWidth: 1,
    borderRadius: RADII.large,
  },
  selected: { padding: 9, paddingRight: 15, borderWidth: 2 },
});
