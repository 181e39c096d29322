import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import type { z } from 'zod';
import { BottomSheet } from '../ui/BottomSheet';
import { Button } from '../ui/Button';
import { FormTextField } from '../ui/FormTextField';
import { useFormSubmit } from '../ui/useSubmit';
import { DiscardSheet } from './DiscardSheet';
import { ErrorNotice } from './ErrorNotice';

interface TextEntrySheetProps {
  title: string;
  label: string;
  helper: string;
  submitLabel: string;
  schema: z.ZodObject<{ text: z.ZodString }>;
  initialText?: string;
  onSave: (values: { text: string }) => Promise<unknown>;
  onClose: () => void;
}

/** A sheet with one multiline field. It closes once `onSave` resolves, and asks before it discards a change. */
export function TextEntrySheet({
  title,
  label,
  helper,
  submitLabel,
  schema,
  initialText = '',
  onSave,
  onClose,
}: TextEntrySheetProps): ReactNode {
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { text: initialText } });
  const [isDiscardSheetOpen, setIsDiscardSheetOpen] = useState(false);
  const { submit, isPending, error } = useFormSubmit(form, async (values) => {
    await onSave(values);
    onClose();
  });

  if (isDiscardSheetOpen)
    return <DiscardSheet onDiscard={onClose} onClose={() => setIsDiscardSheetOpen(false)} />;
  return (
    <BottomSheet
      title={title}
      onClose={form.formState.isDirty ? () => setIsDiscardSheetOpen(true) : onClose}
      footer={
        <>
          <ErrorNotice error={error} />
          <Button label={submitLabel} isLoading={isPending} onPress={submit} />
        </>
      }
    >
      <FormTextField control={form.control} name="text" label={label} helper={helper} multiline autoFocus />
    </BottomSheet>
  );
}
