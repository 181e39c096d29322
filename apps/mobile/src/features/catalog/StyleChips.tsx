import type { DanceStyle } from '@eightcount/contracts/classes';
import { memo, useEffect, useRef, type ComponentRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useDanceStyles } from '../../data/catalog';
import { Chip } from '../../ui/Chip';
import { SkeletonBlock } from '../../ui/Skeleton';
import { SCREEN_PADDING } from '../../ui/theme/metrics';

interface StyleChipsProps {
  selectedStyle: DanceStyle | undefined;
  onSelect: (style: DanceStyle | undefined) => void;
}

const SKELETON_WIDTHS = [66, 82, 70, 124];

/** The row of styles, which keeps the selected one in its centre. */
export const StyleChips = memo(function StyleChips({ selectedStyle, onSelect }: StyleChipsProps): ReactNode {
  const { data: danceStyles = [], isLoading } = useDanceStyles();
  const windowWidth = useWindowDimensions().width;
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const chipCentersRef = useRef(new Map<string, number>());

  useEffect(() => {
    const centerX = (selectedStyle && chipCentersRef.current.get(selectedStyle.id)) ?? 0;
    scrollViewRef.current?.scrollTo({
      x: Math.max(0, centerX - windowWidth / 2),
      animated: !isMotionReduced,
    });
  }, [selectedStyle, windowWidth, isMotionReduced]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.chips}
    >
      <Chip label="All" isSelected={!selectedStyle} onPress={() => onSelect(undefined)} />
      {isLoading && SKELETON_WIDTHS.map((width) => <SkeletonBlock key={width} width={width} height={38} />)}
      {danceStyles.map((style) => (
        <View
          key={style.id}
          onLayout={({ nativeEvent: { layout } }) =>
            chipCentersRef.current.set(style.id, layout.x + layout.width / 2)
          }
        >
          <Chip
            label={style.name}
            isSelected={style.id === selectedStyle?.id}
            onPress={() => onSelect(style)}
          />
        </View>
      ))}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: 8, paddingVertical: 4, paddingHorizontal: SCREEN_PADDING },
});
