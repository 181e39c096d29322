import { routes } from '@eightcount/contracts/routes';
import type { User, UserUpdate } from '@eightcount/contracts/users';
import type { Role } from '@eightcount/domain/roles';
import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useApi } from './api';
import { bookingKeys } from './bookings';
import { catalogKeys } from './catalog';
import { refreshQueries } from './queryClient';
import { useServices, type Services } from './services';
import { updateSession } from './sessionStore';

export function useOptionalUser(): User | undefined {
  return useStore(useServices().sessionStore, (state) => state.session?.user);
}

export function useUser(): User {
  const user = useOptionalUser();
  if (!user) throw new Error('useUser requires a signed-in user');
  return user;
}

/** Returns the role whose tabs are shown. */
export function useActiveRole(): Role {
  const { roles } = useUser();
  const selectedRole = useStore(useServices().sessionStore, (state) => state.selectedRole);
  return selectedRole ?? roles[0] ?? 'dancer';
}

export function useSelectRole(): (role: Role) => void {
  const { sessionStore } = useServices();
  return (selectedRole) => sessionStore.setState({ selectedRole });
}

export function useUpdateUser(): UseMutationResult<User, Error, UserUpdate> {
  const api = useApi();
  const queryClient = useQueryClient();
  const { sessionStore } = useServices();
  return useMutation({
    mutationFn: (body) => api.request(routes.updateMe, { body }),
    onSuccess(user) {
      const { session } = sessionStore.getState();
      if (session?.user.id !== user.id) return;
      updateSession(sessionStore, { ...session, user });
      if (user.displayName !== session.user.displayName || user.photoUrl !== session.user.photoUrl)
        refreshQueries(queryClient, bookingKeys.all, catalogKeys.all);
    },
  });
}

/** Ends the signed-out sessions on the server. A token that could not be sent stays stored for the next call. */
export async function revokeSignedOutSessions({ httpClient, sessionStore }: Services): Promise<void> {
  await Promise.allSettled(
    sessionStore.getState().unrevokedTokens.map(async (refreshToken) => {
      await httpClient.request(routes.signOut, { body: { refreshToken } });
      sessionStore.setState(({ unrevokedTokens }) => ({
        unrevokedTokens: unrevokedTokens.filter((token) => token !== refreshToken),
      }));
    }),
  );
}

/** Returns a function that signs out at once, online or not. */
export function useSignOut(): () => void {
  const services = useServices();
  return () => {
    services.sessionStore.setState(({ session, unrevokedTokens }) => ({
      session: null,
      selectedRole: null,
      unrevokedTokens: session ? [...unrevokedTokens, session.refreshToken] : unrevokedTokens,
    }));
    void revokeSignedOutSessions(services);
  };
}
