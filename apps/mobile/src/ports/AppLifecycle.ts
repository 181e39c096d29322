export interface AppLifecycle {
  isForeground: () => boolean;
  /** Returns the function that unsubscribes. */
  subscribe: (listener: (isForeground: boolean) => void) => () => void;
}
