import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { DiscardSheet } from './DiscardSheet';

interface DiscardGuardProps {
  hasChanges: boolean;
  /** While the form saves, it may leave the screen. */
  isSaving: boolean;
}

/** Asks before the back button or the back gesture discards a form's unsaved changes. */
export function DiscardGuard({ hasChanges, isSaving }: DiscardGuardProps): ReactNode {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  usePreventRemove(hasChanges && !isSaving, ({ data }) => setBlockedAction(data.action));

  if (!blockedAction) return null;
  return (
    <DiscardSheet
      onDiscard={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(undefined)}
    />
  );
}
