import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { usePorts } from '../ports/Ports';
import { Row } from './Stack';
import { RADII } from './theme/metrics';
import { useColors } from './theme/useColors';

/** Bucket boundaries, from 0 to the number of buckets. */
export interface SliderRange {
  lower: number;
  upper: number;
}

type Thumb = keyof SliderRange;

interface RangeSliderProps {
  /** The histogram above the track. */
  bucketCounts: number[];
  range: SliderRange;
  thumbLabels: Record<Thumb, string>;
  formatBoundary: (boundary: number) => string;
  onChange: (range: SliderRange) => void;
}

const THUMBS: Thumb[] = ['lower', 'upper'];
const THUMB_SIZE = 28;
const HISTOGRAM_HEIGHT = 40;
const MIN_BAR_HEIGHT = 4;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

function Histogram({ bucketCounts, range }: Pick<RangeSliderProps, 'bucketCounts' | 'range'>): ReactNode {
  const colors = useColors();
  const maxCount = Math.max(...bucketCounts);
  return (
    <Row align="flex-end" style={styles.histogram}>
      {bucketCounts.map((count, index) => {
        const color = index >= range.lower && index < range.upper ? colors.primary : colors.chartInactive;
        const height = count === 0 ? 0 : Math.max(MIN_BAR_HEIGHT, (HISTOGRAM_HEIGHT * count) / maxCount);
        return (
          <View key={index} style={[styles.bucket, { borderBottomColor: color }]}>
            <View style={[styles.bar, { height, backgroundColor: color }]} />
          </View>
        );
      })}
    </Row>
  );
}

/** Selects one or more adjacent buckets of a histogram. A drag anywhere on it moves the nearer thumb. */
export function RangeSlider({
  bucketCounts,
  range,
  thumbLabels,
  formatBoundary,
  onChange,
}: RangeSliderProps): ReactNode {
  const colors = useColors();
  const { haptics } = usePorts();
  const [width, setWidth] = useState(THUMB_SIZE);
  const draggedThumb = useSharedValue<Thumb>('lower');
  const bucketCount = bucketCounts.length;
  const bucketWidth = (width - THUMB_SIZE) / bucketCount;

  function moveThumb(thumb: Thumb, requestedBoundary: number): void {
    const [min, max] = thumb === 'lower' ? [0, range.upper - 1] : [range.lower + 1, bucketCount];
    const boundary = Math.min(Math.max(Math.round(requestedBoundary), min), max);
    if (boundary === range[thumb]) return;
    haptics.trigger('selection');
    onChange({ ...range, [thumb]: boundary });
  }

  const toBoundary = (x: number): number => (x - THUMB_SIZE / 2) / bucketWidth;
  const dragGesture = usePanGesture({
    runOnJS: true,
    // A vertical drag scrolls instead.
    activeOffsetX: [-4, 4],
    failOffsetY: [-12, 12],
    onBegin: ({ x }) => draggedThumb.set(toBoundary(x) < (range.lower + range.upper) / 2 ? 'lower' : 'upper'),
    onUpdate: ({ x }) => moveThumb(draggedThumb.get(), toBoundary(x)),
  });

  return (
    <GestureDetector gesture={dragGesture}>
      <View
        collapsable={false}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        style={styles.slider}
      >
        <Histogram bucketCounts={bucketCounts} range={range} />
        {THUMBS.map((thumb) => (
          <View
            key={thumb}
            accessible
            role="slider"
            aria-label={thumbLabels[thumb]}
            aria-valuemin={0}
            aria-valuemax={bucketCount}
            aria-valuenow={range[thumb]}
            aria-valuetext={formatBoundary(range[thumb])}
            accessibilityActions={ADJUST_ACTIONS}
            onAccessibilityAction={({ nativeEvent }) =>
              moveThumb(thumb, range[thumb] + (nativeEvent.actionName === 'increment' ? 1 : -1))
            }
            style={[
              styles.thumb,
              {
                left: range[thumb] * bucketWidth,
                backgroundColor: colors.imageOverlay,
                borderColor: colors.borderStrong,
              },
            ]}
          />
        ))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  slider: { paddingHorizontal: THUMB_SIZE / 2, paddingBottom: THUMB_SIZE / 2 },
  histogram: { height: HISTOGRAM_HEIGHT + 2 },
  bucket: { flex: 1, paddingHorizontal: 1.5, borderBottomWidth: 2 },
  bar: { borderTopLeftRadius: RADII.small, borderTopRightRadius: RADII.small },
  thumb: {
    position: 'absolute',
    bottom: 1,
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderWidth: 1,
    borderRadius: RADII.full,
    boxShadow: '0 2px 6px rgba(0, 0, 0, 0.13)',
  },
});
