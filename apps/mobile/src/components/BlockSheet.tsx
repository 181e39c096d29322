import type { PublicUser } from '@eightcount/contracts/users';
import { getFirstName } from '@eightcount/domain/names';
import type { ReactNode } from 'react';
import { useBlockUser, useUnblockUser } from '../data/blocks';
import { ConfirmationSheet } from './ConfirmationSheet';

interface BlockSheetProps {
  user: PublicUser;
  onClose: () => void;
}

export function BlockSheet({ user, onClose }: BlockSheetProps): ReactNode {
  const blockUser = useBlockUser();
  const firstName = getFirstName(user.displayName);
  return (
    <ConfirmationSheet
      title={`Block ${firstName}?`}
      message="Neither of you can send messages or request lessons. Existing bookings stay until you cancel them."
      confirmLabel="Block"
      dismissLabel="Not now"
      onConfirm={() => blockUser.mutateAsync(user.id)}
      onClose={onClose}
    />
  );
}

export function UnblockSheet({ user, onClose }: BlockSheetProps): ReactNode {
  const unblockUser = useUnblockUser();
  return (
    <ConfirmationSheet
      title={`Unblock ${getFirstName(user.displayName)}?`}
      message="You can message each other and request lessons again."
      confirmLabel="Unblock"
      dismissLabel="Keep blocked"
      onConfirm={() => unblockUser.mutateAsync(user.id)}
      onClose={onClose}
    />
  );
}
