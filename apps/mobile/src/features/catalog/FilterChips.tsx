import type { ReactNode } from 'react';
import { Chip } from '../../ui/Chip';
import type { Option } from '../../ui/OptionSheet';
import { Row } from '../../ui/Stack';
import { toggleValue } from './filterSelection';

interface FilterChipsProps<Value> {
  options: Option<Value>[];
  values: Value[] | undefined;
  /** Widens the chips until they fill their rows. */
  isStretched?: boolean;
  onChange: (values: Value[] | undefined) => void;
}

export function FilterChips<Value extends string | number>({
  options,
  values = [],
  isStretched = false,
  onChange,
}: FilterChipsProps<Value>): ReactNode {
  return (
    <Row gap={8} isWrapping>
      {options.map(({ value, label }) => (
        <Chip
          key={value}
          isStretched={isStretched}
          role="checkbox"
          label={label}
          isSelected={values.includes(value)}
          onPress={() => onChange(toggleValue(values, value))}
        />
      ))}
    </Row>
  );
}
