import type { Earnings } from '@eightcount/contracts/earnings';
import { formatMonth } from '@eightcount/domain/timeLabels';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import { usePorts } from '../ports/Ports';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';
import { RADII } from '../ui/theme/metrics';
import { useColors } from '../ui/theme/useColors';

interface EarningsChartProps {
  months: Earnings['months'];
  width: number;
  selectedIndex: number;
  /** What a screen reader says about the selected month. */
  valueText: string;
  onSelect: (index: number) => void;
}

const MAX_BAR_HEIGHT = 70;
const MIN_BAR_HEIGHT = 4;
const DRAG_ACTIVATION_DISTANCE = 6;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Monthly bars. They are narrower than a touch target, so the chart is one slider that takes taps and drags. */
export function EarningsChart({
  months,
  width,
  selectedIndex,
  valueText,
  onSelect,
}: EarningsChartProps): ReactNode {
  const colors = useColors();
  const { haptics } = usePorts();
  const maxEarningsMinor = Math.max(1, ...months.map((month) => month.earningsMinor));

  function selectIndex(index: number): void {
    if (index === selectedIndex || !months[index]) return;
    haptics.trigger('selection');
    onSelect(index);
  }

  function selectPosition({ x }: { x: number }): void {
    selectIndex(Math.floor((x / width) * months.length));
  }

  const gesture = useCompetingGestures(
    usePanGesture({
      runOnJS: true,
      activeOffsetX: [-DRAG_ACTIVATION_DISTANCE, DRAG_ACTIVATION_DISTANCE],
      onUpdate: selectPosition,
    }),
    useTapGesture({ runOnJS: true, onActivate: selectPosition }),
  );

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="slider"
        aria-label="Earnings by month"
        aria-valuemin={0}
        aria-valuemax={months.length - 1}
        aria-valuenow={selectedIndex}
        aria-valuetext={valueText}
        accessibilityActions={ADJUST_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          selectIndex(selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1))
        }
        style={[styles.chart, { width }]}
      >
        {months.map(({ month, earningsMinor }, index) => {
          const isSelected = index === selectedIndex;
          const height = Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * earningsMinor) / maxEarningsMinor);
          return (
            <Column key={month} flex={1} gap={4}>
              <View style={styles.track}>
                <View
                  style={[
                    styles.bar,
                    { height, backgroundColor: isSelected ? colors.primary : colors.chartInactive },
                  ]}
                />
              </View>
              <Text
                variant={isSelected ? 'captionStrong' : 'caption'}
                color={isSelected ? 'textPrimary' : 'textSecondary'}
                align="center"
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {formatMonth(month).slice(0, 3)}
              </Text>
            </Column>
          );
        })}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: 6 },
  track: { height: MAX_BAR_HEIGHT, justifyContent: 'flex-end' },
  bar: { borderRadius: RADII.small },
});
