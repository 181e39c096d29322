import { createContext, use } from 'react';

export const ReconnectingContext = createContext(false);

/** Returns whether the event socket is down, and has been for long enough to tell the user. */
export function useIsReconnecting(): boolean {
  return use(ReconnectingContext);
}
