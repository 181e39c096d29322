import type { SlotList } from '@eightcount/contracts/slots';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Row } from '../ui/Stack';
import { useIsNarrowScreen } from '../ui/useIsNarrowScreen';
import { SLOT_OPTION_HEIGHT, SlotOption } from './SlotOption';

interface SlotGridProps {
  slots: SlotList;
  dancerTimeZone?: string;
  selectedStartUtc: string | undefined;
  onSelect: (startUtc: string) => void;
}

const GAP = 8;

/** Slots in two columns, or in one if a line of text does not fit in half the width. */
export function SlotGrid({ slots, dancerTimeZone, selectedStartUtc, onSelect }: SlotGridProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  const [hasWrappedText, setHasWrappedText] = useState(false);
  const cellWidth = useIsNarrowScreen() || hasWrappedText ? '100%' : '50%';

  function detectWrappedText(cellHeight: number): void {
    const optionHeight = Math.round(cellHeight - GAP);
    if (optionHeight > SLOT_OPTION_HEIGHT * Math.max(1, fontScale)) setHasWrappedText(true);
  }

  return (
    <Row role="radiogroup" aria-label="Open times" isWrapping style={styles.grid}>
      {slots.items.map(({ startUtc }) => (
        <View
          key={startUtc}
          onLayout={(event) => detectWrappedText(event.nativeEvent.layout.height)}
          style={[styles.cell, { width: cellWidth }]}
        >
          <SlotOption
            startUtc={new Date(startUtc)}
            timeZone={slots.timeZone}
            dancerTimeZone={dancerTimeZone}
            isSelected={startUtc === selectedStartUtc}
            onSelect={() => onSelect(startUtc)}
          />
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ grid: { margin: -GAP / 2 }, cell: { padding: GAP / 2 } });
