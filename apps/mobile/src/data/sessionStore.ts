import type { Session } from '@eightcount/contracts/auth';
import type { Role } from '@eightcount/domain/roles';
import { replaceEqualDeep } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { SecureStorage } from '../ports/SecureStorage';

interface SessionState {
  session: Session | null;
  /** The role that the user last switched to. */
  selectedRole: Role | null;
  /** The refresh tokens of signed-out sessions that the server has not ended yet. */
  unrevokedTokens: string[];
}

export type SessionStore = StoreApi<SessionState>;

/** Keeps the `user` object if it is unchanged, so that the rows that read it do not render again. */
export function updateSession(store: SessionStore, session: Session): void {
  store.setState((state) => ({ session: replaceEqualDeep(state.session, session) }));
}

/** Resolves once the stored session is loaded. If it cannot be read, the store starts signed out. */
export async function loadSessionStore(
  secureStorage: SecureStorage,
  onReadError?: (error: unknown) => void,
): Promise<SessionStore> {
  const store = createStore(
    persist((): SessionState => ({ session: null, selectedRole: null, unrevokedTokens: [] }), {
      name: 'session',
      version: 1,
      storage: createJSONStorage(() => secureStorage),
      skipHydration: true,
      onRehydrateStorage: () => (_state, error) => {
        if (error) onReadError?.(error);
      },
    }),
  );
  await store.persist.rehydrate();
  return store;
}
