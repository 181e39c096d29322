import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type ReactNode } from 'react';
import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { useQueuedMessageCount } from '../../data/outbox';
import { formatCount } from '../../format/counts';
import { ListRow } from '../../ui/ListRow';
import { useSignOutAndClear } from './useSignOutAndClear';

export function SignOutRow(): ReactNode {
  const signOut = useSignOutAndClear();
  const queuedMessageCount = useQueuedMessageCount();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={LogOut}
        label="Sign out"
        variant="action"
        onPress={queuedMessageCount > 0 ? () => setIsSheetOpen(true) : signOut}
      />
      {isSheetOpen && (
        <ConfirmationSheet
          title="Sign out before sending?"
          message={`Signing out deletes ${formatCount(queuedMessageCount, 'unsent message')} from this phone.`}
          confirmLabel="Sign out anyway"
          dismissLabel="Stay signed in"
          onConfirm={signOut}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
