import { styleNameSchema, type DanceStyle } from '@eightcount/contracts/classes';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { SearchSheet } from '../../components/SearchSheet';
import { useCreateStyle } from '../../data/classes';
import { getErrorMessage } from '../../format/errorMessages';
import { Button } from '../../ui/Button';
import { Field } from '../../ui/Field';
import { useSubmit } from '../../ui/useSubmit';

interface DanceStyleSheetProps {
  danceStyles: DanceStyle[];
  selectedId?: string;
  onSelect: (danceStyle: DanceStyle) => void;
  onClose: () => void;
}

/** Picks one of `danceStyles`, or creates a custom style from the search text. */
export function DanceStyleSheet({
  danceStyles,
  selectedId,
  onSelect,
  onClose,
}: DanceStyleSheetProps): ReactNode {
  const createStyle = useCreateStyle();
  const { submit, isPending, error } = useSubmit(async (name: string) => {
    onSelect(await createStyle.mutateAsync(name));
    onClose();
  });

  function renderCreateButton(name: string): ReactNode {
    const nameError = styleNameSchema.safeParse(name).error?.issues[0]?.message;
    return (
      <Field error={nameError ?? (error ? getErrorMessage(error) : undefined)}>
        <Button
          label={`Add “${name.trim()}”`}
          icon={Plus}
          variant="outlined"
          isCompact
          isDisabled={nameError !== undefined}
          isLoading={isPending}
          onPress={() => submit(name)}
        />
      </Field>
    );
  }

  return (
    <SearchSheet
      title="Dance style"
      placeholder="Search, or name your own"
      emptyMessage="It’s not on our list yet, and every style is welcome."
      options={danceStyles.map(({ id, name }) => ({ value: id, label: name }))}
      value={selectedId}
      renderQueryAction={renderCreateButton}
      onSelect={({ value, label }) => onSelect({ id: value, name: label })}
      onClose={onClose}
    />
  );
}
