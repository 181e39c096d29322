// SCAFFOLD
import type { ReactNode } from 'react';

export function DeepLinkProvider({ children }: { children: ReactNode }): ReactNode {
  return children;
}
