import type { DanceStyle } from '@eightcount/contracts/classes';
import { CURRENCIES, CURRENCY_CODES } from '@eightcount/domain/currencies';
import { LANGUAGES } from '@eightcount/domain/languages';
import { formatZone } from '@eightcount/domain/timeLabels';
import Building from 'lucide-react-native/icons/building';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { SearchSheet } from '../../components/SearchSheet';
import { TimeZoneSheet } from '../../components/TimeZoneSheet';
import { useNow } from '../../data/clock';
import { Field } from '../../ui/Field';
import { FormTextField } from '../../ui/FormTextField';
import { RemovableChips } from '../../ui/RemovableChips';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { SelectField } from '../../ui/SelectField';
import { DanceStyleSheet } from './DanceStyleSheet';
import type { ProfileFormControl } from './profileFormSchema';

interface ProfileFieldProps {
  control: ProfileFormControl;
}

const INSTRUCTOR_TYPE_OPTIONS = [
  { value: 'independent', label: 'Independent', icon: UserRound },
  { value: 'studio', label: 'Studio', icon: Building },
];
const LANGUAGE_OPTIONS = Object.entries(LANGUAGES).map(([value, label]) => ({ value, label }));
const CURRENCY_OPTIONS = CURRENCY_CODES.map((value) => ({
  value,
  label: `${CURRENCIES[value].name} (${value})`,
}));

export function StudioField({ control }: ProfileFieldProps): ReactNode {
  const { field } = useController({ control, name: 'studioName' });
  const [previousName, setPreviousName] = useState('');
  const isStudio = field.value !== null;

  function selectType(type: string): void {
    const studioName = field.value ?? previousName;
    setPreviousName(studioName);
    field.onChange(type === 'studio' ? studioName : null);
  }

  return (
    <>
      <Field label="You teach as">
        <SegmentedControl
          label="You teach as"
          options={INSTRUCTOR_TYPE_OPTIONS}
          value={isStudio ? 'studio' : 'independent'}
          onChange={selectType}
        />
      </Field>
      {isStudio && (
        <FormTextField
          control={control}
          name="studioName"
          label="Studio name"
          autoComplete="organization"
          autoCapitalize="words"
          returnKeyType="done"
        />
      )}
    </>
  );
}

export function StylesField({
  control,
  danceStyles,
}: ProfileFieldProps & { danceStyles: DanceStyle[] }): ReactNode {
  const { field, fieldState } = useController({ control, name: 'styleIds' });
  // A custom style joins `danceStyles` only once the profile is saved.
  const [addedStyles, setAddedStyles] = useState<DanceStyle[]>([]);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function addStyle(danceStyle: DanceStyle): void {
    setAddedStyles([...addedStyles, danceStyle]);
    if (!field.value.includes(danceStyle.id)) field.onChange([...field.value, danceStyle.id]);
  }

  return (
    <Field label="Styles you teach" error={fieldState.error?.message}>
      <RemovableChips
        items={field.value}
        getLabel={(styleId) =>
          [...danceStyles, ...addedStyles].find(({ id }) => id === styleId)?.name ?? styleId
        }
        addLabel="Add a style"
        onAdd={() => setIsSheetOpen(true)}
        onRemove={(styleId) => field.onChange(field.value.filter((id) => id !== styleId))}
      />
      {isSheetOpen && (
        <DanceStyleSheet
          danceStyles={danceStyles.filter(({ id }) => !field.value.includes(id))}
          onSelect={addStyle}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Field>
  );
}

export function LanguagesField({ control }: ProfileFieldProps): ReactNode {
  const { field, fieldState } = useController({ control, name: 'languages' });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const codes = field.value ?? [];
  return (
    <Field label="Languages you teach in" error={fieldState.error?.message}>
      <RemovableChips
        items={codes}
        getLabel={(code) => LANGUAGES[code] ?? code}
        addLabel="Add a language"
        onAdd={() => setIsSheetOpen(true)}
        onRemove={(removedCode) => field.onChange(codes.filter((code) => code !== removedCode))}
      />
      {isSheetOpen && (
        <SearchSheet
          title="Language"
          placeholder="Search languages"
          emptyMessage="It’s not on our list. You can mention it under “About you”."
          options={LANGUAGE_OPTIONS.filter(({ value }) => !codes.includes(value))}
          onSelect={({ value }) => field.onChange([...codes, value])}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Field>
  );
}

export function TimeZoneField({ control }: ProfileFieldProps): ReactNode {
  const { field } = useController({ control, name: 'timeZone' });
  const now = useNow();
  return (
    <SelectField
      label="Teaching time zone"
      value={formatZone(now, field.value)}
      helper="Your hours follow this zone, even when you travel."
      renderSheet={(onClose) => (
        <TimeZoneSheet value={field.value} onChange={field.onChange} onClose={onClose} />
      )}
    />
  );
}

export function CurrencyField({ control, isLocked }: ProfileFieldProps & { isLocked: boolean }): ReactNode {
  const { field } = useController({ control, name: 'currency' });
  return (
    <SelectField
      label="Currency"
      value={CURRENCY_OPTIONS.find(({ value }) => value === field.value)?.label}
      helper={isLocked ? 'Fixed since your first class.' : 'It can’t change once you have a class.'}
      isDisabled={isLocked}
      renderSheet={(onClose) => (
        <SearchSheet
          title="Currency"
          placeholder="Search currencies"
          emptyMessage="We don’t offer that currency. Try US dollars or euros."
          options={CURRENCY_OPTIONS}
          value={field.value}
          onSelect={({ value }) => field.onChange(value)}
          onClose={onClose}
        />
      )}
    />
  );
}
