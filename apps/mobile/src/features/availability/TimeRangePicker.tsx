import { toMinuteOfDay } from '@eightcount/domain/localDates';
import type { LocalTimeRange } from '@eightcount/domain/slots';
import { formatMinuteOfDay } from '@eightcount/domain/timeLabels';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useLocale } from '../../data/locale';
import { Field, useFieldOutline, type FieldProps } from '../../ui/Field';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Column, EqualColumns, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { OptionCell } from './OptionCell';
import { moveBoundary, type Boundary } from './timeRanges';

interface TimeRangePickerProps extends Pick<FieldProps, 'helper' | 'error'> {
  range: LocalTimeRange;
  onChange: (range: LocalTimeRange) => void;
}

const START_HOURS = Array.from({ length: 24 }, (_, hour) => hour);
const HOURS = { startLocal: START_HOURS, endLocal: START_HOURS.map((hour) => hour + 1) };
const MINUTE_OPTIONS = ['00', '15', '30', '45'].map((minutes) => ({
  value: Number(minutes),
  label: `:${minutes}`,
}));

function BoundaryOption({
  label,
  time,
  isSelected,
  onSelect,
}: {
  label: string;
  time: string;
  isSelected: boolean;
  onSelect: () => void;
}): ReactNode {
  const outline = useFieldOutline(isSelected, false);
  const text = formatMinuteOfDay(toMinuteOfDay(time), useLocale().uses24HourClock);
  return (
    <Touchable
      role="radio"
      aria-label={`${label} ${text}`}
      aria-checked={isSelected}
      haptic="selection"
      onPress={onSelect}
      style={outline}
    >
      <Column style={styles.boundary}>
        <Text variant="caption" color="textSecondary">
          {label}
        </Text>
        <Text variant="title" color={isSelected ? 'textPrimary' : 'textSecondary'}>
          {text}
        </Text>
      </Column>
    </Touchable>
  );
}

/** Edits a start and an end within one day. The hour grid and the minutes apply to the selected one. */
export function TimeRangePicker({ range, helper, error, onChange }: TimeRangePickerProps): ReactNode {
  const { uses24HourClock } = useLocale();
  const [boundary, setBoundary] = useState<Boundary>('startLocal');
  const selectedHour = Math.floor(toMinuteOfDay(range[boundary]) / 60);
  const selectedMinute = toMinuteOfDay(range[boundary]) % 60;

  function selectTime(hour: number, minute: number): void {
    onChange(moveBoundary(range, boundary, hour * 60 + minute));
  }

  function renderHour(hour: number): ReactNode {
    const label = formatMinuteOfDay(hour * 60, uses24HourClock);
    const isInRange =
      (hour + 1) * 60 > toMinuteOfDay(range.startLocal) && hour * 60 <= toMinuteOfDay(range.endLocal);
    return (
      <OptionCell
        key={hour}
        role="radio"
        text={label.replace(':00', '')}
        label={label}
        columnCount={6}
        tone={isInRange ? 'accent' : 'neutral'}
        isSelected={hour === selectedHour}
        onPress={() => selectTime(hour, selectedMinute)}
      />
    );
  }

  return (
    <Column gap={10}>
      <Field helper={helper} error={error}>
        <EqualColumns>
          <BoundaryOption
            label="From"
            time={range.startLocal}
            isSelected={boundary === 'startLocal'}
            onSelect={() => setBoundary('startLocal')}
          />
          <BoundaryOption
            label="Until"
            time={range.endLocal}
            isSelected={boundary === 'endLocal'}
            onSelect={() => setBoundary('endLocal')}
          />
        </EqualColumns>
      </Field>
      <Row role="radiogroup" aria-label="Hour" isWrapping>
        {HOURS[boundary].map(renderHour)}
      </Row>
      <SegmentedControl
        label="Minutes"
        options={MINUTE_OPTIONS}
        value={selectedMinute}
        onChange={(minute) => selectTime(selectedHour, minute)}
      />
    </Column>
  );
}

const styles = StyleSheet.create({ boundary: { paddingVertical: 8, paddingHorizontal: 14 } });
