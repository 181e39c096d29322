import type { OwnedClass } from '@eightcount/contracts/availability';
import { listWeekdays } from '@eightcount/domain/months';
import type { AvailabilityRule } from '@eightcount/domain/slots';
import type { ReactNode } from 'react';
import { ClassRow } from '../../components/ClassRow';
import { useLocale } from '../../data/locale';
import { BottomSheet } from '../../ui/BottomSheet';
import { Text } from '../../ui/Text';
import { getWeekdayName } from './availabilityLabels';

interface CopyRulesSheetProps {
  sourceClasses: OwnedClass[];
  onCopy: (rules: AvailabilityRule[]) => void;
  onClose: () => void;
}

/** `Mon, Wed, Sat` */
function formatWeekdays(rules: AvailabilityRule[], firstWeekday: number): string {
  return listWeekdays(firstWeekday)
    .filter((weekday) => rules.some((rule) => rule.weekday === weekday))
    .map((weekday) => getWeekdayName(weekday).slice(0, 3))
    .join(', ');
}

export function CopyRulesSheet({ sourceClasses, onCopy, onClose }: CopyRulesSheetProps): ReactNode {
  const { firstWeekday } = useLocale();

  function copyRules({ rules }: OwnedClass): void {
    onCopy(rules);
    onClose();
  }

  return (
    <BottomSheet title="Copy hours from" onClose={onClose}>
      <Text color="textSecondary">
        They replace this class’s hours. A booking in one class blocks that time in all of them.
      </Text>
      {sourceClasses.map((danceClass) => (
        <ClassRow key={danceClass.id} danceClass={danceClass} onPress={() => copyRules(danceClass)}>
          <Text variant="label">{formatWeekdays(danceClass.rules, firstWeekday)}</Text>
        </ClassRow>
      ))}
    </BottomSheet>
  );
}
