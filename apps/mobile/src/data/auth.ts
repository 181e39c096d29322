import type { Session } from '@eightcount/contracts/auth';
import { routes } from '@eightcount/contracts/routes';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useApi } from './api';
import { useServices } from './services';

interface Credentials {
  email: string;
  password: string;
}

interface Verification {
  challengeId: string;
  code: string;
}

function useSessionMutation<Body>(
  requestSession: (body: Body) => Promise<Session>,
): UseMutationResult<Session, Error, Body> {
  const { sessionStore } = useServices();
  return useMutation({
    mutationFn: requestSession,
    onSuccess: (session) => sessionStore.setState({ session }),
  });
}

export function useSignUp(): UseMutationResult<{ challengeId: string }, Error, Credentials> {
  const api = useApi();
  return useMutation({ mutationFn: (body) => api.request(routes.signUp, { body }) });
}

export function useRequestCode(): UseMutationResult<{ challengeId: string }, Error, { email: string }> {
  const api = useApi();
  return useMutation({ mutationFn: (body) => api.request(routes.requestCode, { body }) });
}

export function useSignIn(): UseMutationResult<Session, Error, Credentials> {
  const api = useApi();
  return useSessionMutation((body) => api.request(routes.signIn, { body }));
}

export function useVerifyCode(): UseMutationResult<Session, Error, Verification> {
  const api = useApi();
  return useSessionMutation((body) => api.request(routes.verifyCode, { body }));
}

export function useResetPassword(): UseMutationResult<Session, Error, Verification & { password: string }> {
  const api = useApi();
  return useSessionMutation((body) => api.request(routes.resetPassword, { body }));
}
