import type { DanceStyle } from '@eightcount/contracts/classes';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useDanceStyles } from '../../data/catalog';
import { Chip } from '../../ui/Chip';
import { SCREEN_PADDING } from '../../ui/theme/metrics';

interface StyleChipsProps {
  selectedStyle: DanceStyle | undefined;
  onSelect: (style: DanceStyle | undefined) => void;
}

export function StyleChips({ selectedStyle, onSelect }: StyleChipsProps): ReactNode {
  const danceStyles = useDanceStyles().data ?? [];
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.chips}
    >
      <Chip label="All" isSelected={!selectedStyle} onPress={() => onSelect(undefined)} />
      {danceStyles.map((style) => (
        <Chip
          key={style.id}
          label={style.name}
          isSelected={style.id === selectedStyle?.id}
          onPress={() => onSelect(style)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: 8, paddingVertical: 4, paddingHorizontal: SCREEN_PADDING },
});
