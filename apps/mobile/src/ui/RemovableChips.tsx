import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from './Button';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './Stack';
import { Text } from './Text';
import { RADII } from './theme/metrics';
import { useColors } from './theme/useColors';
import { Touchable } from './Touchable';

interface RemovableChipsProps<Item> {
  items: readonly Item[];
  /** Returns a label that is unique among `items`. */
  getLabel: (item: Item) => string;
  addLabel: string;
  onAdd: () => void;
  onRemove: (item: Item) => void;
}

/** A wrapping list of chips that a tap removes, with a button that adds one. */
export function RemovableChips<Item>({
  items,
  getLabel,
  addLabel,
  onAdd,
  onRemove,
}: RemovableChipsProps<Item>): ReactNode {
  const colors = useColors();
  if (items.length === 0) {
    return (
      <Row>
        <Button label={addLabel} icon={Plus} variant="tonal" isCompact onPress={onAdd} />
      </Row>
    );
  }
  return (
    <Row align="flex-start" style={styles.container}>
      <Row flex={1} gap={6} isWrapping style={styles.chips}>
        {items.map((item) => (
          <Touchable
            key={getLabel(item)}
            aria-label={`Remove ${getLabel(item)}`}
            haptic="selection"
            hitSlop={3}
            onPress={() => onRemove(item)}
            style={[styles.chip, { borderColor: colors.border }]}
          >
            <Text variant="label" style={styles.label}>
              {getLabel(item)}
            </Text>
            <Icon icon={X} size={16} />
          </Touchable>
        ))}
      </Row>
      <IconButton icon={Plus} label={addLabel} onPress={onAdd} />
    </Row>
  );
}

const styles = StyleSheet.create({
  // Aligns the button's icon, not its target, with the edge of the content.
  container: { marginRight: -11 },
  chips: { paddingVertical: 3 },
  chip: {
    minHeight: 38,
    maxWidth: '100%',
    paddingHorizontal: 15,
    paddingVertical: 4,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    borderWidth: 1,
    borderRadius: RADII.full,
  },
  label: { flexShrink: 1 },
});
