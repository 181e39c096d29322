import { availabilitySchema } from '@eightcount/contracts/availability';
import { copyRule, countWeeklySlots } from '@eightcount/domain/availabilityRules';
import { listWeekdays } from '@eightcount/domain/months';
import type { AvailabilityRule } from '@eightcount/domain/slots';
import { useState, type ReactNode } from 'react';
import { useLocale } from '../../data/locale';
import { BottomSheet } from '../../ui/BottomSheet';
import { Button } from '../../ui/Button';
import { Field } from '../../ui/Field';
import { EqualColumns, Row } from '../../ui/Stack';
import { formatLessonCount, getWeekdayName } from './availabilityLabels';
import { OptionCell } from './OptionCell';
import { TimeRangePicker } from './TimeRangePicker';

interface RuleSheetProps {
  rules: AvailabilityRule[];
  /** One of `rules` to edit, or a new rule to add. */
  initialRule: AvailabilityRule;
  durationMin: number;
  bufferMin: number;
  onChange: (rules: AvailabilityRule[]) => void;
  onClose: () => void;
}

export function RuleSheet({
  rules,
  initialRule,
  durationMin,
  bufferMin,
  onChange,
  onClose,
}: RuleSheetProps): ReactNode {
  const { firstWeekday } = useLocale();
  const [rule, setRule] = useState(initialRule);
  const [targetWeekdays, setTargetWeekdays] = useState<number[]>([]);

  const isNew = !rules.includes(initialRule);
  const otherRules = rules.filter((other) => other !== initialRule);
  const updatedRules = copyRule([...otherRules, rule], rule, targetWeekdays);
  const slotCount = countWeeklySlots([rule], durationMin, bufferMin);
  const lengthError = slotCount === 0 ? `Leave room for one lesson of ${durationMin} min` : undefined;
  const error =
    availabilitySchema.safeParse({ rules: updatedRules }).error?.issues[0]?.message ?? lengthError;

  function toggleWeekday(weekday: number): void {
    setTargetWeekdays(
      targetWeekdays.includes(weekday)
        ? targetWeekdays.filter((other) => other !== weekday)
        : [...targetWeekdays, weekday],
    );
  }

  function applyRules(newRules: AvailabilityRule[]): void {
    onChange(newRules);
    onClose();
  }

  return (
    <BottomSheet
      title={`${getWeekdayName(rule.weekday)} hours`}
      onClose={onClose}
      footer={
        <EqualColumns>
          {!isNew && <Button label="Remove" variant="tonal" onPress={() => applyRules(otherRules)} />}
          <Button
            label={isNew ? 'Add hours' : 'Update'}
            isDisabled={error !== undefined}
            onPress={() => applyRules(updatedRules)}
          />
        </EqualColumns>
      }
    >
      <TimeRangePicker
        range={rule}
        helper={`Room for ${formatLessonCount(slotCount, durationMin)}`}
        error={error}
        onChange={(range) => setRule({ ...rule, ...range })}
      />
      <Field label="Copy to other days" helper="A copy replaces the hours it overlaps.">
        <Row isWrapping>
          {listWeekdays(firstWeekday)
            .filter((weekday) => weekday !== rule.weekday)
            .map((weekday) => (
              <OptionCell
                key={weekday}
                role="checkbox"
                text={getWeekdayName(weekday).slice(0, 3)}
                label={getWeekdayName(weekday)}
                columnCount={6}
                isSelected={targetWeekdays.includes(weekday)}
                onPress={() => toggleWeekday(weekday)}
              />
            ))}
        </Row>
      </Field>
    </BottomSheet>
  );
}
