import type { OwnedClass } from '@eightcount/contracts/availability';
import { countWeeklySlots, listWeekdayRules } from '@eightcount/domain/availabilityRules';
import { listWeekdays } from '@eightcount/domain/months';
import type { AvailabilityRule } from '@eightcount/domain/slots';
import Copy from 'lucide-react-native/icons/copy';
import { useState, type ReactNode } from 'react';
import { useLocale } from '../../data/locale';
import { Button } from '../../ui/Button';
import { DividedList } from '../../ui/DividedList';
import { SectionHeading } from '../../ui/Headings';
import { OptionSheet } from '../../ui/OptionSheet';
import { SelectField } from '../../ui/SelectField';
import { Column } from '../../ui/Stack';
import { SecondaryText } from '../../ui/Text';
import { formatLessonCount } from './availabilityLabels';
import { CopyRulesSheet } from './CopyRulesSheet';
import { RuleSheet } from './RuleSheet';
import { WeekdayRow } from './WeekdayRow';

interface WeeklyRulesSectionProps {
  classes: OwnedClass[];
  selectedClass: OwnedClass;
  bufferMin: number;
  onSelectClass: (classId: string) => void;
  onChangeRules: (rules: AvailabilityRule[]) => void;
}

export function WeeklyRulesSection({
  classes,
  selectedClass,
  bufferMin,
  onSelectClass,
  onChangeRules,
}: WeeklyRulesSectionProps): ReactNode {
  const { firstWeekday } = useLocale();
  const [editedRule, setEditedRule] = useState<AvailabilityRule>();
  const [isCopySheetOpen, setIsCopySheetOpen] = useState(false);
  const { rules, durationMin } = selectedClass;
  const classOptions = classes.map(({ id, title }) => ({ value: id, label: title }));
  const sourceClasses = classes.filter((other) => other !== selectedClass && other.rules.length > 0);

  return (
    <>
      {classes.length > 1 && (
        <SelectField
          label="Class"
          value={selectedClass.title}
          renderSheet={(onClose) => (
            <OptionSheet
              title="Set hours for"
              options={classOptions}
              value={selectedClass.id}
              onChange={onSelectClass}
              onClose={onClose}
            />
          )}
        />
      )}
      <Column gap={4}>
        <SectionHeading title="Every week">
          <SecondaryText>
            {formatLessonCount(countWeeklySlots(rules, durationMin, bufferMin), durationMin)}
          </SecondaryText>
        </SectionHeading>
        <DividedList>
          {listWeekdays(firstWeekday).map((weekday) => (
            <WeekdayRow
              key={weekday}
              weekday={weekday}
              rules={listWeekdayRules(rules, weekday)}
              onEditRule={setEditedRule}
            />
          ))}
        </DividedList>
        {sourceClasses.length > 0 && (
          <Button
            label="Copy from another class"
            icon={Copy}
            variant="tonal"
            isCompact
            onPress={() => setIsCopySheetOpen(true)}
          />
        )}
      </Column>
      {editedRule && (
        <RuleSheet
          rules={rules}
          initialRule={editedRule}
          durationMin={durationMin}
          bufferMin={bufferMin}
          onChange={onChangeRules}
          onClose={() => setEditedRule(undefined)}
        />
      )}
      {isCopySheetOpen && (
        <CopyRulesSheet
          sourceClasses={sourceClasses}
          onCopy={onChangeRules}
          onClose={() => setIsCopySheetOpen(false)}
        />
      )}
    </>
  );
}
