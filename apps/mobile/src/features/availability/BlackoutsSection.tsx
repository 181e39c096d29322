import type { BlackoutRange } from '@eightcount/domain/blackouts';
import { useState, type ReactNode } from 'react';
import { ErrorNotice } from '../../components/ErrorNotice';
import { useDeleteBlackouts, useSaveBlackouts } from '../../data/availability';
import { useLocale } from '../../data/locale';
import { SectionHeading } from '../../ui/Headings';
import { RemovableChips } from '../../ui/RemovableChips';
import { Column } from '../../ui/Stack';
import { SecondaryText } from '../../ui/Text';
import { useSubmit } from '../../ui/useSubmit';
import { formatBlackoutRange } from './availabilityLabels';
import { BlackoutSheet } from './BlackoutSheet';

interface BlackoutsSectionProps {
  ranges: BlackoutRange[];
  timeZone: string;
  onSaved: () => void;
}

/** Adds and removes blackouts. Each change is saved at once. */
export function BlackoutsSection({ ranges, timeZone, onSaved }: BlackoutsSectionProps): ReactNode {
  const { uses24HourClock } = useLocale();
  const saveBlackouts = useSaveBlackouts();
  const removal = useSubmit(useDeleteBlackouts().mutateAsync);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  async function saveRange(range: BlackoutRange): Promise<void> {
    await saveBlackouts.mutateAsync(range);
    setIsSheetOpen(false);
    onSaved();
  }

  return (
    <Column gap={10}>
      <SectionHeading title="Blocked dates">
        <SecondaryText>For all your classes</SecondaryText>
      </SectionHeading>
      <RemovableChips
        items={ranges}
        getLabel={(range) => formatBlackoutRange(range, uses24HourClock)}
        addLabel="Block dates"
        onAdd={() => setIsSheetOpen(true)}
        onRemove={removal.submit}
      />
      <ErrorNotice error={removal.error} />
      {isSheetOpen && (
        <BlackoutSheet timeZone={timeZone} onSave={saveRange} onClose={() => setIsSheetOpen(false)} />
      )}
    </Column>
  );
}
