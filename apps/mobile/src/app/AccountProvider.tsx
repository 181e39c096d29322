import { QueryClientProvider } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useState, type ReactNode } from 'react';
import { ApiContext, createAccountApi } from '../data/api';
import { createOfflineCacheOptions } from '../data/offlineCache';
import { OutboxContext } from '../data/outbox';
import { createOutboxStore } from '../data/outboxStore';
import { createQueryClient } from '../data/queryClient';
import { useServices } from '../data/services';
import { useOptionalUser } from '../data/session';
import { usePorts } from '../ports/Ports';
import type { Storage } from '../ports/Storage';

function SignedOutData({ children }: { children: ReactNode }): ReactNode {
  const [queryClient] = useState(createQueryClient);
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}

function SignedInData({ userId, children }: { userId: string; children: ReactNode }): ReactNode {
  const { storage } = usePorts();
  const { sessionStore } = useServices();
  const [queryClient] = useState(createQueryClient);
  const [cacheOptions] = useState(() => {
    const cacheStorage: Storage = {
      getItem: (key) => storage.getItem(key),
      removeItem: (key) => storage.removeItem(key),
      // The persister throttles its writes, so the last one can come after the sign-out.
      setItem(key, value) {
        if (sessionStore.getState().session?.user.id === userId) storage.setItem(key, value);
      },
    };
    return createOfflineCacheOptions(cacheStorage, userId);
  });
  const [outboxStore] = useState(() => createOutboxStore(storage, userId));

  // The stored cache ends with the session. The outbox does not: it outlives a rejected refresh.
  useEffect(
    () => () => {
      if (sessionStore.getState().session?.user.id !== userId) void cacheOptions.persister.removeClient();
    },
    [sessionStore, userId, cacheOptions],
  );

  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={cacheOptions}>
      <OutboxContext value={outboxStore}>{children}</OutboxContext>
    </PersistQueryClientProvider>
  );
}

function AccountScope({ userId, children }: { userId: string | undefined; children: ReactNode }): ReactNode {
  const services = useServices();
  const [api] = useState(() => createAccountApi(services, userId));
  return (
    <ApiContext value={api}>
      {userId ? (
        <SignedInData userId={userId}>{children}</SignedInData>
      ) : (
        <SignedOutData>{children}</SignedOutData>
      )}
    </ApiContext>
  );
}

/** Gives each account its own API client, cache, outbox and screens, so that nothing passes from one to the next. */
export function AccountProvider({ children }: { children: ReactNode }): ReactNode {
  const userId = useOptionalUser()?.id;
  return (
    <AccountScope key={userId} userId={userId}>
      {children}
    </AccountScope>
  );
}
