import { useClearOutbox } from '../../data/outbox';
import { useSignOut } from '../../data/session';

/** Returns a function that signs out and discards the account's unsent messages. */
export function useSignOutAndClear(): () => void {
  const clearOutbox = useClearOutbox();
  const signOut = useSignOut();
  return () => {
    clearOutbox();
    signOut();
  };
}
