import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { ApiContext, createAccountApi } from '../data/api';
import { createQueryClient } from '../data/queryClient';
import { useServices } from '../data/services';
import { useOptionalUser } from '../data/session';

function AccountScope({ userId, children }: { userId: string | undefined; children: ReactNode }): ReactNode {
  const services = useServices();
  const [api] = useState(() => createAccountApi(services, userId));
  const [queryClient] = useState(createQueryClient);
  useEffect(() => () => queryClient.clear(), [queryClient]);

  return (
    <ApiContext value={api}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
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
