import type { ReactNode } from 'react';
import { BottomSheet } from '../ui/BottomSheet';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { useSubmit } from '../ui/useSubmit';
import { ErrorNotice } from './ErrorNotice';

interface ConfirmationSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  dismissLabel: string;
  onConfirm: () => unknown;
  onClose: () => void;
  children?: ReactNode;
}

/** Asks before a destructive action. Closes once `onConfirm` resolves; shows its error otherwise. */
export function ConfirmationSheet({
  title,
  message,
  confirmLabel,
  dismissLabel,
  onConfirm,
  onClose,
  children,
}: ConfirmationSheetProps): ReactNode {
  const { submit, isPending, error } = useSubmit(async () => {
    await onConfirm();
    onClose();
  });

  // Closing would not stop the request, and would hide its error.
  function closeUnlessPending(): void {
    if (!isPending) onClose();
  }

  return (
    <BottomSheet
      title={title}
      onClose={closeUnlessPending}
      footer={
        <>
          <Button label={confirmLabel} variant="destructive" isLoading={isPending} onPress={submit} />
          <Button label={dismissLabel} variant="text" onPress={closeUnlessPending} />
        </>
      }
    >
      <Text color="textSecondary">{message}</Text>
      {children}
      <ErrorNotice error={error} />
    </BottomSheet>
  );
}
