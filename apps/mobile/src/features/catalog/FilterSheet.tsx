import type { ClassCount, ClassFilter } from '@eightcount/contracts/catalog';
import { CLASS_LEVEL_LABELS, CLASS_LEVELS } from '@eightcount/contracts/classes';
import { CLASS_DURATIONS_MIN } from '@eightcount/domain/classLimits';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useDebounce } from 'use-debounce';
import { useClassCount } from '../../data/catalog';
import { useLocale } from '../../data/locale';
import { formatCount } from '../../format/counts';
import { BottomSheet } from '../../ui/BottomSheet';
import { Button } from '../../ui/Button';
import { Divider } from '../../ui/Divider';
import { Link } from '../../ui/Link';
import { Column, Row } from '../../ui/Stack';
import { FilterChips } from './FilterChips';
import { FilterSection } from './FilterSection';
import { toClassFilter, type FilterSelection } from './filterSelection';
import { LanguageFilter } from './LanguageFilter';
import { PriceFilter } from './PriceFilter';
import { TimeOfDayFilter } from './TimeOfDayFilter';

interface FilterSheetProps {
  /** The style and the search, which the count includes. */
  baseFilter: ClassFilter;
  initialSelection: FilterSelection;
  onApply: (selection: FilterSelection) => void;
  onClose: () => void;
}

const COUNT_DEBOUNCE_MS = 150;

const LEVEL_OPTIONS = CLASS_LEVELS.filter((level) => level !== 'all').map((level) => ({
  value: level,
  label: CLASS_LEVEL_LABELS[level],
}));
const DURATION_OPTIONS = CLASS_DURATIONS_MIN.map((value) => ({ value, label: `${value} min` }));

function formatApplyLabel(classCount: ClassCount | undefined): string {
  if (!classCount) return 'Show classes';
  if (classCount.hasMore) return `Show ${classCount.count}+ classes`;
  return `Show ${formatCount(classCount.count, 'class', 'classes')}`;
}

export function FilterSheet({ baseFilter, initialSelection, onApply, onClose }: FilterSheetProps): ReactNode {
  const { timeZone } = useLocale();
  const [selection, setSelection] = useState(initialSelection);
  const [countedSelection] = useDebounce(selection, COUNT_DEBOUNCE_MS);
  const classCount = useClassCount({ ...baseFilter, ...toClassFilter(countedSelection, timeZone) }).data;

  function updateSelection(changes: FilterSelection): void {
    setSelection((current) => ({ ...current, ...changes }));
  }

  function applySelection(): void {
    onApply(selection);
    onClose();
  }

  return (
    <BottomSheet
      title="Filters"
      onClose={onClose}
      footer={
        <Row gap={12} justify="space-between" isWrapping>
          <Link label="Clear all" variant="bodyStrong" onPress={() => setSelection({})} />
          <Button label={formatApplyLabel(classCount)} onPress={applySelection} />
        </Row>
      }
    >
      <Column gap={16} style={styles.sections}>
        <FilterSection title="Level">
          <FilterChips
            isStretched
            options={LEVEL_OPTIONS}
            values={selection.levels}
            onChange={(levels) => updateSelection({ levels })}
          />
        </FilterSection>
        <Divider />
        <FilterSection title="Duration">
          <FilterChips
            isStretched
            options={DURATION_OPTIONS}
            values={selection.durationsMin}
            onChange={(durationsMin) => updateSelection({ durationsMin })}
          />
        </FilterSection>
        <Divider />
        <PriceFilter price={selection.price} onChange={(price) => updateSelection({ price })} />
        <Divider />
        <TimeOfDayFilter
          timesOfDay={selection.timesOfDay}
          onChange={(timesOfDay) => updateSelection({ timesOfDay })}
        />
        <Divider />
        <LanguageFilter
          languages={selection.languages}
          onChange={(languages) => updateSelection({ languages })}
        />
      </Column>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ sections: { paddingTop: 12 } });
