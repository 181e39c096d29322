import type { ClassDeletion } from '@eightcount/contracts/classes';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactNode } from 'react';
import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { Notice } from '../../ui/Notice';

interface DeleteClassSheetProps {
  classTitle: string;
  onConfirm: () => Promise<unknown>;
  onClose: () => void;
}

export function DeleteClassSheet({ classTitle, onConfirm, onClose }: DeleteClassSheetProps): ReactNode {
  return (
    <ConfirmationSheet
      title="Delete this class?"
      message={`“${classTitle}” and its hours are removed for good. If it has upcoming lessons or requests, they stay and the class is only closed for booking.`}
      confirmLabel="Delete class"
      dismissLabel="Keep class"
      onConfirm={onConfirm}
      onClose={onClose}
    />
  );
}

/** Explains a deletion that the server turned into a deactivation. Renders nothing otherwise. */
export function DeactivationNotice({
  deletion,
  onDismiss,
}: {
  deletion: ClassDeletion | undefined;
  onDismiss: () => void;
}): ReactNode {
  if (!deletion || deletion.isDeleted) return null;
  return (
    <Notice
      tone="warning"
      icon={EyeOff}
      title="Closed instead of deleted"
      detail="This class has upcoming lessons or requests. Delete it once they’re over."
      action={{ label: 'Got it', onPress: onDismiss }}
    />
  );
}
