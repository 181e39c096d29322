import type { ReactNode } from 'react';
import { BottomSheet } from './BottomSheet';
import { DividedList } from './DividedList';
import { RadioRow } from './Radio';
import { Text } from './Text';

export interface Option<Value> {
  value: Value;
  label: string;
}

interface OptionSheetProps<Value> {
  title: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  onClose: () => void;
}

/** Picks one of a few options, and closes. */
export function OptionSheet<Value extends string | number>({
  title,
  options,
  value,
  onChange,
  onClose,
}: OptionSheetProps<Value>): ReactNode {
  function selectOption(option: Option<Value>): void {
    onChange(option.value);
    onClose();
  }

  return (
    <BottomSheet title={title} onClose={onClose}>
      <DividedList>
        {options.map((option) => (
          <RadioRow
            key={option.value}
            isSelected={option.value === value}
            onSelect={() => selectOption(option)}
          >
            <Text>{option.label}</Text>
          </RadioRow>
        ))}
      </DividedList>
    </BottomSheet>
  );
}
