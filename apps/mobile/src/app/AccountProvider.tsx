import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { ApiContext, createAccountApi } from '../data/api';
import { OutboxContext } from '../data/outbox';
import { createOutboxStore } from '../data/outboxStore';
import { createQueryClient } from '../data/queryClient';
import { useServices } from '../data/services';
import { useOptionalUser } from '../data/session';
import { usePorts } from '../ports/Ports';

function AccountScope({ userId, children }: { userId: string | undefined; children: ReactNode }): ReactNode {
  const services = useServices();
  const [api] = useState(() => createAccountApi(services, userId));
  const [queryClient] = useState(createQueryClient);
  const { storage } = usePorts();
  const [outboxStore] = useState(() => (userId ? createOutboxStore(storage, userId) : null));
  useEffect(() => () => queryClient.clear(), [queryClient]);

  return (
    <ApiContext value={api}>
      <QueryClientProvider client={queryClient}>
        <OutboxContext value={outboxStore}>{children}</OutboxContext>
      </QueryClientProvider>
    </ApiContext>
  );
}

/** Gives each account its own API client, cache and screens, so that nothing passes from one to the next. */
export function AccountProvider({ children }: { children: ReactNode }): ReactNode {
  const userId = useOptionalUser()?.id;
  return (
    <AccountScope key={userId} userId={userId}>
      {children}
    </AccountScope>
  );
}
