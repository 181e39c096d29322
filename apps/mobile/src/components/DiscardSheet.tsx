import type { ReactNode } from 'react';
import { ConfirmationSheet } from './ConfirmationSheet';

interface DiscardSheetProps {
  onDiscard: () => void;
  onClose: () => void;
}

export function DiscardSheet({ onDiscard, onClose }: DiscardSheetProps): ReactNode {
  return (
    <ConfirmationSheet
      title="Discard your changes?"
      message="What you changed here hasn’t been saved."
      confirmLabel="Discard changes"
      dismissLabel="Keep editing"
      onConfirm={onDiscard}
      onClose={onClose}
    />
  );
}
