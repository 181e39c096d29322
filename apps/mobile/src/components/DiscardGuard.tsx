import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { isFormExit } from '../navigation/formExit';
import { DiscardSheet } from './DiscardSheet';

interface DiscardGuardProps {
  hasChanges: boolean;
  /** Back does nothing during a save, whose failure the user must see. */
  isSaving: boolean;
}

/** Asks before the back button or the back gesture discards a form's unsaved changes. `useExitForm` passes it. */
export function DiscardGuard({ hasChanges, isSaving }: DiscardGuardProps): ReactNode {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();

  usePreventRemove(hasChanges || isSaving, ({ data: { action } }) => {
    if (isFormExit(action)) navigation.dispatch(action);
    else if (!isSaving) setBlockedAction(action);
  });

  if (!blockedAction) return null;
  return (
    <DiscardSheet
      onDiscard={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(undefined)}
    />
  );
}
