import type { PublicUser } from '@eightcount/contracts/users';
import { getFirstName } from '@eightcount/domain/names';
import type { ReactNode } from 'react';
import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { useBlockUser } from '../../data/blocks';

export function BlockSheet({ user, onClose }: { user: PublicUser; onClose: () => void }): ReactNode {
  const { mutateAsync: blockUser } = useBlockUser();
  const firstName = getFirstName(user.displayName);
  return (
    <ConfirmationSheet
      title={`Block ${firstName}?`}
      message="Neither of you can send messages or request new lessons. Lessons that are already booked stay, and can be cancelled as usual."
      confirmLabel={`Block ${firstName}`}
      dismissLabel="Not now"
      onConfirm={() => blockUser(user.id)}
      onClose={onClose}
    />
  );
}
