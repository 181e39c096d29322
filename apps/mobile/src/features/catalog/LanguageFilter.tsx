import { LANGUAGES } from '@eightcount/domain/languages';
import { useState, type ReactNode } from 'react';
import { Link } from '../../ui/Link';
import { FilterChips } from './FilterChips';
import { FilterSection } from './FilterSection';

interface LanguageFilterProps {
  languages: string[] | undefined;
  onChange: (languages: string[] | undefined) => void;
}

const COLLAPSED_OPTION_COUNT = 5;

export function LanguageFilter({ languages = [], onChange }: LanguageFilterProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const options = Object.entries(LANGUAGES)
    .map(([value, label]) => ({ value, label }))
    .filter(({ value }, index) => isExpanded || index < COLLAPSED_OPTION_COUNT || languages.includes(value));
  return (
    <FilterSection
      title="Teaching language"
      detail={
        <Link label={isExpanded ? 'Show fewer' : 'Show more'} onPress={() => setIsExpanded(!isExpanded)} />
      }
    >
      <FilterChips options={options} values={languages} onChange={onChange} />
    </FilterSection>
  );
}
